import { object, string } from 'yup';
import { isSocOrderValid } from '../../domain/limits';
import { findOdometerConflict } from '../../domain/records';
import { createNumberSchema, createTextSchema } from '../../hooks/fieldSchemas';
import { toDraftRecord } from './chargeValues';

function isAllowedTime(chargedAt, { options }) {
  const isUnchanged = chargedAt === options.context.initialRecord.chargedAt;
  return isUnchanged || chargedAt <= new Date().toISOString();
}

function getOdometerOrderError(values, { initialRecord, otherRecords }) {
  return findOdometerConflict(
    otherRecords,
    toDraftRecord(initialRecord, values),
  )?.message;
}

function getSocOrderError(values, { initialRecord }) {
  const { socBefore, socAfter } = toDraftRecord(initialRecord, values);
  return (
    !isSocOrderValid(socBefore, socAfter) && 'After must be higher than before'
  );
}

/** Validate with the context `{ initialRecord, otherRecords }`. */
export const chargeSchema = object({
  chargedAt: string().test(
    'notInFuture',
    "Date can't be in the future",
    isAllowedTime,
  ),
  odometerKm: createNumberSchema('odometerKm', getOdometerOrderError),
  energyKwh: createNumberSchema('energyKwh'),
  amount: createNumberSchema('amount'),
  socBefore: createNumberSchema('socBefore'),
  socAfter: createNumberSchema('socAfter', getSocOrderError),
  note: createTextSchema('note'),
});
