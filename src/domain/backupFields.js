import { formatDate, normalizeTimestamp } from './dates';
import { InvalidBackupError } from './errors';
import { roundDigits } from './fixedPoint';
import { formatNumber } from './format';
import { buildSettings, DEFAULT_CURRENCY } from './ledger';
import {
  fitsTextLimit,
  isSocOrderValid,
  isWithinLimits,
  NUMBER_LIMITS,
  TEXT_LIMITS,
} from './limits';

// Readers for the untrusted entries of a backup file. Each returns only the
// known fields, normalized, or throws InvalidBackupError.

// A vehicle id becomes part of a storage key.
const VEHICLE_ID_PATTERN = /^[A-Za-z0-9][\w.-]{0,63}$/;
const MAX_RECORD_ID_LENGTH = 64;

const FIELD_LABELS = {
  odometerKm: 'the odometer',
  energyKwh: 'the energy',
  amount: 'the amount',
  socBefore: 'the battery % before',
  socAfter: 'the battery % after',
  batteryKwh: 'the usable battery',
  name: 'the name',
  note: 'the note',
  currency: 'the currency symbol',
  chargedAt: 'the date',
  createdAt: 'the creation date',
  updatedAt: 'the last-edited date',
  archived: 'the archived mark',
  followsMissedCharge: 'the missed-charge mark',
};

function rejectField(field, problem) {
  throw new InvalidBackupError(`${FIELD_LABELS[field]} ${problem}`);
}

function readNumber(value = null, field) {
  const { min, max, decimals, isRequired } = NUMBER_LIMITS[field];
  if (value === null) {
    return isRequired ? rejectField(field, 'is missing') : null;
  }
  if (typeof value !== 'number') {
    rejectField(field, "isn't a number");
  }
  if (!isWithinLimits(value, field)) {
    rejectField(field, `must be between ${min} and ${formatNumber(max)}`);
  }
  const scale = 10 ** decimals;
  if (Math.round(value * scale) / scale === value) {
    return value;
  }
  return decimals === 0
    ? rejectField(field, 'must be a whole number')
    : roundDigits(...value.toFixed(8).split('.'), decimals);
}

function readText(value = null, field) {
  if (value !== null && typeof value !== 'string') {
    rejectField(field, "isn't text");
  }
  if (value !== null && !fitsTextLimit(value, field)) {
    rejectField(field, `is longer than ${TEXT_LIMITS[field]} characters`);
  }
  return value;
}

function readRequiredText(value, field) {
  const trimmedValue = typeof value === 'string' ? value.trim() : value;
  return readText(trimmedValue, field) || rejectField(field, 'is missing');
}

function readTimestamp(value, field) {
  return (
    normalizeTimestamp(value) ??
    rejectField(field, "isn't a real date and time with a time zone")
  );
}

function readBoolean(value, field) {
  const flag = value ?? false;
  return typeof flag === 'boolean'
    ? flag
    : rejectField(field, 'must be true or false');
}

function readVehicle(entry) {
  if (typeof entry.id !== 'string' || !VEHICLE_ID_PATTERN.test(entry.id)) {
    throw new InvalidBackupError('the id is missing or damaged');
  }
  return {
    id: entry.id,
    name: readRequiredText(entry.name, 'name'),
    batteryKwh: readNumber(entry.batteryKwh, 'batteryKwh'),
    note: readText(entry.note, 'note'),
    createdAt: readTimestamp(entry.createdAt, 'createdAt'),
    archived: readBoolean(entry.archived, 'archived'),
  };
}

function readRecord(entry) {
  const { id } = entry;
  if (typeof id !== 'string' || id === '' || id.length > MAX_RECORD_ID_LENGTH) {
    throw new InvalidBackupError('the id is missing or damaged');
  }
  const record = {
    id,
    vehicleId: entry.vehicleId,
    chargedAt: readTimestamp(entry.chargedAt, 'chargedAt'),
    odometerKm: readNumber(entry.odometerKm, 'odometerKm'),
    energyKwh: readNumber(entry.energyKwh, 'energyKwh'),
    amount: readNumber(entry.amount, 'amount'),
    socBefore: readNumber(entry.socBefore, 'socBefore'),
    socAfter: readNumber(entry.socAfter, 'socAfter'),
    note: readText(entry.note, 'note'),
    createdAt: readTimestamp(entry.createdAt, 'createdAt'),
    updatedAt: readTimestamp(entry.updatedAt, 'updatedAt'),
  };
  if (!isSocOrderValid(record.socBefore, record.socAfter)) {
    rejectField('socAfter', 'must be higher than before');
  }
  if (entry.followsMissedCharge !== undefined) {
    record.followsMissedCharge = readBoolean(
      entry.followsMissedCharge,
      'followsMissedCharge',
    );
  }
  return record;
}

/** Maps `entries` with `readEntry`, prefixing an error with the entry that caused it. */
function readEntries(entries, readEntry, describeEntry) {
  return entries.map((entry, index) => {
    try {
      return readEntry(entry ?? {});
    } catch (error) {
      throw new InvalidBackupError(
        `In ${describeEntry(entry, index)}, ${error.message}.`,
      );
    }
  });
}

export function readVehicles(entries) {
  return readEntries(
    entries,
    readVehicle,
    (_, index) => `vehicle ${index + 1}`,
  );
}

export function readRecords(entries) {
  return readEntries(entries, readRecord, (entry, index) => {
    const chargedAt = normalizeTimestamp(entry?.chargedAt);
    return chargedAt
      ? `the charge of ${formatDate(chargedAt)}`
      : `charge ${formatNumber(index + 1)}`;
  });
}

export function readSettings(settingsEntry, vehicles) {
  const readEntry = ({ currency, selectedVehicleId }) =>
    buildSettings(vehicles, {
      currency: readRequiredText(currency ?? DEFAULT_CURRENCY, 'currency'),
      selectedVehicleId,
    });
  return readEntries([settingsEntry], readEntry, () => 'the settings')[0];
}
