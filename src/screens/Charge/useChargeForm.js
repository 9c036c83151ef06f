import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { projectMetrics, sumRecords } from '../../domain/metrics';
import {
  findNeighbors,
  findOdometerConflict,
  omitRecord,
} from '../../domain/records';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { selectRecords, selectVehicle } from '../../store/selectors';
import { deleteRecord, saveRecord } from '../../store/thunks/records';
import { chargeSchema } from './chargeSchema';
import { createBlankRecord, toDraftRecord, toFormValues } from './chargeValues';

/**
 * The state of the form for the record `recordId`, or for a new record without
 * it. The ledger is scanned when it changes; a keystroke costs a binary search.
 */
export function useChargeForm(recordId) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const vehicle = useSelector(selectVehicle);
  const records = useSelector(selectRecords);
  const [initialRecord] = useState(() =>
    recordId
      ? records.find(({ id }) => id === recordId)
      : createBlankRecord(vehicle.id),
  );
  const context = useMemo(() => {
    const otherRecords = omitRecord(records, initialRecord.id);
    return { initialRecord, otherRecords, otherSums: sumRecords(otherRecords) };
  }, [initialRecord, records]);

  const { form, values } = useValidatedForm({
    schema: chargeSchema,
    defaultValues: toFormValues(initialRecord),
    context,
  });
  const { closeScreen, dialogProps } = useDiscardGuard(form.formState.isDirty);

  const draft = toDraftRecord(initialRecord, values);
  const { previous, next } = findNeighbors(context.otherRecords, draft);
  const hasOdometer = draft.odometerKm !== null;
  const conflict = hasOdometer
    ? findOdometerConflict(context.otherRecords, draft)
    : null;
  const isComplete =
    hasOdometer &&
    !conflict &&
    draft.energyKwh !== null &&
    draft.amount !== null;

  async function saveValues(validValues) {
    const record = toDraftRecord(initialRecord, validValues);
    await dispatch(
      saveRecord({ ...record, updatedAt: new Date().toISOString() }),
    );
    haptics.signalSuccess();
    closeScreen();
  }

  const saveTask = useAsyncTask(
    form.handleSubmit(saveValues, haptics.signalError),
  );
  const deleteTask = useAsyncTask(async () => {
    await dispatch(deleteRecord(initialRecord));
    closeScreen();
  });

  return {
    form,
    initialRecord,
    draft,
    previousRecord: previous,
    conflictingRecord: conflict?.neighbor ?? null,
    projectedMetrics: isComplete
      ? projectMetrics(context.otherSums, { previous, record: draft, next })
      : null,
    saveTask,
    deleteTask,
    discardDialogProps: dialogProps,
  };
}
