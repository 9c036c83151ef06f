import { SCHEMA_VERSION } from '../domain/ledger';

// Stored values were validated before they were written. These parsers check
// only the structure that the app dereferences, and throw when it is damaged.

function isStoredVehicle(vehicle) {
  return typeof vehicle.id === 'string' && typeof vehicle.name === 'string';
}

function isStoredRecord(record) {
  return (
    typeof record.id === 'string' &&
    typeof record.chargedAt === 'string' &&
    typeof record.odometerKm === 'number' &&
    typeof record.energyKwh === 'number' &&
    typeof record.amount === 'number' &&
    (record.socBefore === null || typeof record.socBefore === 'number') &&
    (record.socAfter === null || typeof record.socAfter === 'number')
  );
}

export function parseManifest(value) {
  const { generation, vehicles, settings } = JSON.parse(value);
  const isValid =
    typeof generation === 'string' &&
    vehicles.every(isStoredVehicle) &&
    settings.schemaVersion === SCHEMA_VERSION &&
    typeof settings.currency === 'string';
  if (!isValid) {
    throw new Error(
      `The manifest does not match schemaVersion ${SCHEMA_VERSION}`,
    );
  }
  return { generation, vehicles, settings };
}

export function parsePartition(key, value) {
  const records = JSON.parse(value);
  if (!records.every(isStoredRecord)) {
    throw new Error(`Partition ${key} holds a malformed record`);
  }
  return records;
}
