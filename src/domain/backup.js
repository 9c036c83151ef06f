import { readRecords, readSettings, readVehicles } from './backupFields';
import { formatDate, normalizeTimestamp } from './dates';
import { InvalidBackupError, UserFacingError } from './errors';
import { formatNumber, formatOdometer } from './format';
import { buildSettings, SCHEMA_VERSION } from './ledger';
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  MAX_RECORD_COUNT,
  MAX_VEHICLE_COUNT,
} from './limits';
import { groupRecordsByVehicle, listRecords } from './records';

// A UTF-8 decoder substitutes this character for bytes of another encoding.
const REPLACEMENT_CHARACTER = '\uFFFD';

function exceedsSizeLimit(text) {
  // A UTF-16 unit takes at most 3 bytes, so a short text needs no encoding.
  return (
    text.length * 3 > MAX_BACKUP_BYTES &&
    new TextEncoder().encode(text).length > MAX_BACKUP_BYTES
  );
}

/** Returns the backup file text for `vehicles`, a subset of `ledger.vehicles`. */
export function formatBackup(ledger, vehicles, now) {
  const text = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    vehicles,
    records: listRecords(vehicles, ledger.recordsByVehicleId),
    settings: buildSettings(vehicles, ledger.settings),
  })
    // Escaped, so that parseBackup does not take it for a decoding error.
    .replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');

  if (exceedsSizeLimit(text)) {
    throw new UserFacingError(
      `This backup would be over ${MAX_BACKUP_MEGABYTES} MB, which is too large to restore. Export a CSV instead.`,
    );
  }
  return text;
}

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new InvalidBackupError(
      `It's larger than ${MAX_BACKUP_MEGABYTES} MB.`,
    );
  }
}

function parseJson(text) {
  // UTF-16 without a byte order mark decodes as UTF-8 with NUL characters.
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
    throw new InvalidBackupError(
      "It isn't UTF-8 text. If you edited it, save it again as UTF-8.",
    );
  }
  const trimmedText = text.trim(); // Also removes a byte order mark.
  if (trimmedText === '') {
    throw new InvalidBackupError("It's empty.");
  }
  try {
    return JSON.parse(trimmedText);
  } catch {
    throw new InvalidBackupError(
      "It isn't a JSON file, or it was cut short or damaged by an edit. A CSV export can't be restored.",
    );
  }
}

function assertSchemaVersion(schemaVersion) {
  if (schemaVersion === undefined) {
    throw new InvalidBackupError("It wasn't made by Kilotally's Back up.");
  }
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    throw new InvalidBackupError(
      'It was made by a newer version of Kilotally. Update the app, then try again.',
    );
  }
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new InvalidBackupError(
      "Its format version isn't one that Kilotally knows.",
    );
  }
}

function assertEntryCounts({ vehicles, records }) {
  if (!Array.isArray(vehicles) || vehicles.length === 0) {
    throw new InvalidBackupError('It has no vehicle.');
  }
  if (vehicles.length > MAX_VEHICLE_COUNT) {
    throw new InvalidBackupError(
      `It has more than ${MAX_VEHICLE_COUNT} vehicles.`,
    );
  }
  if (!Array.isArray(records)) {
    throw new InvalidBackupError('Its list of charges is missing.');
  }
  if (records.length > MAX_RECORD_COUNT) {
    throw new InvalidBackupError(
      `It has more than ${formatNumber(MAX_RECORD_COUNT)} charges.`,
    );
  }
}

function findRepeatedEntry(entries) {
  const seenIds = new Set();
  for (const entry of entries) {
    if (seenIds.has(entry.id)) {
      return entry;
    }
    seenIds.add(entry.id);
  }
  return null;
}

function assertReferences(vehicles, records) {
  const repeatedVehicle = findRepeatedEntry(vehicles);
  if (repeatedVehicle) {
    throw new InvalidBackupError(
      `The vehicle “${repeatedVehicle.name}” has the same id as another vehicle.`,
    );
  }
  const repeatedRecord = findRepeatedEntry(records);
  if (repeatedRecord) {
    throw new InvalidBackupError(
      `The charge of ${formatDate(repeatedRecord.chargedAt)} has the same id as another charge.`,
    );
  }
  const vehicleIds = new Set(vehicles.map(({ id }) => id));
  const orphanedRecord = records.find(
    ({ vehicleId }) => !vehicleIds.has(vehicleId),
  );
  if (orphanedRecord) {
    throw new InvalidBackupError(
      `The charge of ${formatDate(orphanedRecord.chargedAt)} belongs to a vehicle that isn't in the file.`,
    );
  }
}

function assertOdometerOrder(sortedRecords) {
  for (let index = 1; index < sortedRecords.length; index += 1) {
    const { odometerKm, chargedAt } = sortedRecords[index];
    const previousKm = sortedRecords[index - 1].odometerKm;
    if (odometerKm < previousKm) {
      throw new InvalidBackupError(
        `The odometer goes down from ${formatOdometer(previousKm)} to ${formatOdometer(odometerKm)} km at the charge of ${formatDate(chargedAt)}.`,
      );
    }
  }
}

/**
 * Parses and validates the `text` of a backup file. Throws InvalidBackupError
 * with the first cause found. `exportedAt` is null when the file lacks it.
 */
export function parseBackup(text) {
  assertBackupSize(text.length);
  const content = parseJson(text);
  assertSchemaVersion(content?.schemaVersion);
  assertEntryCounts(content);

  const vehicles = readVehicles(content.vehicles);
  const records = readRecords(content.records);
  assertReferences(vehicles, records);
  const recordsByVehicleId = groupRecordsByVehicle(vehicles, records);
  Object.values(recordsByVehicleId).forEach(assertOdometerOrder);

  return {
    vehicles,
    records,
    recordsByVehicleId,
    settings: readSettings(content.settings, vehicles),
    exportedAt: normalizeTimestamp(content.exportedAt),
  };
}
