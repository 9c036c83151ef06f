import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { FormActions } from '../../components/common/FormActions';
import { StackScreen } from '../../components/layout/StackScreen';
import { formatCount } from '../../domain/format';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  selectRecords,
  selectVehicle,
  selectVehicles,
} from '../../store/selectors';
import {
  addVehicle,
  deleteVehicle,
  updateVehicle,
} from '../../store/thunks/vehicles';
import { useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';

/** Edits the vehicle of the `vehicleId` parameter, or adds one without it. */
export function VehicleScreen({ route }) {
  const vehicleId = route.params?.vehicleId ?? null;
  const dispatch = useDispatch();
  const store = useStore();
  // A snapshot, so the screen stays intact while it closes after a deletion.
  const [openingState] = useState(store.getState);
  const vehicle = selectVehicle(openingState, vehicleId);

  const { form, saveTask } = useVehicleForm(vehicle, saveVehicle);
  const { closeScreen, dialogProps } = useDiscardGuard(form.formState.isDirty);

  async function saveVehicle(fields) {
    if (vehicle) {
      await dispatch(updateVehicle(vehicleId, fields));
      closeScreen();
    } else {
      await dispatch(addVehicle(fields));
      closeScreen(StackActions.popTo('Root', { screen: 'Home' }));
    }
  }

  const deleteTask = useAsyncTask(async () => {
    await dispatch(deleteVehicle(vehicleId));
    // Deleting the last vehicle resets navigation by itself.
    if (selectVehicles(store.getState()).length > 0) {
      closeScreen();
    }
  });

  const deletion = vehicle && {
    task: deleteTask,
    title: `Delete ${vehicle.name}?`,
    message: `This also deletes its ${formatCount(selectRecords(openingState, vehicleId).length, 'charge')}. It can't be undone.`,
    confirmLabel: 'Delete vehicle',
  };

  return (
    <StackScreen
      isForm
      title={vehicle ? 'Edit vehicle' : 'Add vehicle'}
      footer={
        <FormActions
          saveLabel="Save vehicle"
          saveTask={saveTask}
          deletion={deletion}
        />
      }
    >
      <VehicleFields form={form} />
      <ConfirmDialog {...dialogProps} />
    </StackScreen>
  );
}
