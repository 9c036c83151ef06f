import { object } from 'yup';
import { formatNumberInput } from '../../domain/numberInput';
import {
  createNumberSchema,
  createTextSchema,
  toNumberOrNull,
  toTextOrNull,
} from '../../hooks/fieldSchemas';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const schema = object({
  name: createTextSchema('name', 'Give your vehicle a name'),
  batteryKwh: createNumberSchema('batteryKwh'),
  note: createTextSchema('note'),
});

/** `vehicle` is null for a new one. `saveTask` validates, then awaits `onSave(fields)`. */
export function useVehicleForm(vehicle, onSave) {
  const { form } = useValidatedForm({
    schema,
    defaultValues: {
      name: vehicle?.name ?? '',
      batteryKwh: formatNumberInput(vehicle?.batteryKwh ?? null, 'batteryKwh'),
      note: vehicle?.note ?? '',
    },
  });
  const saveTask = useAsyncTask(
    form.handleSubmit(values =>
      onSave({
        name: values.name.trim(),
        batteryKwh: toNumberOrNull(values.batteryKwh, 'batteryKwh'),
        note: toTextOrNull(values.note),
      }),
    ),
  );
  return { form, saveTask };
}
