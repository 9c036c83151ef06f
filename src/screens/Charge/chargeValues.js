import { v4 as createUuid } from 'uuid';
import { formatNumberInput } from '../../domain/numberInput';
import { toNumberOrNull, toTextOrNull } from '../../hooks/fieldSchemas';

const NUMBER_FIELDS = [
  'odometerKm',
  'energyKwh',
  'amount',
  'socBefore',
  'socAfter',
];

function mapNumberFields(getValue) {
  return Object.fromEntries(
    NUMBER_FIELDS.map(field => [field, getValue(field)]),
  );
}

/** Returns a record dated now, with every entered value blank. */
export function createBlankRecord(vehicleId) {
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    vehicleId,
    chargedAt: now,
    ...mapNumberFields(() => null),
    note: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function toFormValues(record) {
  return {
    chargedAt: record.chargedAt,
    ...mapNumberFields(field => formatNumberInput(record[field], field)),
    note: record.note ?? '',
    followsMissedCharge: record.followsMissedCharge === true,
  };
}

/** Applies the form's `values` to `initialRecord`. A number that does not parse is null. */
export function toDraftRecord(initialRecord, values) {
  const { id, vehicleId, createdAt, updatedAt } = initialRecord;
  return {
    id,
    vehicleId,
    chargedAt: values.chargedAt,
    ...mapNumberFields(field => toNumberOrNull(values[field], field)),
    note: toTextOrNull(values.note),
    createdAt,
    updatedAt,
    ...(values.followsMissedCharge && { followsMissedCharge: true }),
  };
}
