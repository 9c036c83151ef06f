// A ledger is `{ generation, vehicles, settings, recordsByVehicleId }`. Each
// vehicle has an entry in `recordsByVehicleId`, sorted by `sortRecords`.

export const SCHEMA_VERSION = 1;
export const DEFAULT_CURRENCY = '¥';

/** Selects the first vehicle when `selectedVehicleId` matches none of `vehicles`. */
export function buildSettings(vehicles, { currency, selectedVehicleId }) {
  const selectedVehicle =
    vehicles.find(({ id }) => id === selectedVehicleId) ?? vehicles[0];
  return {
    currency,
    selectedVehicleId: selectedVehicle?.id ?? null,
    schemaVersion: SCHEMA_VERSION,
  };
}

export function createEmptyLedger(generation) {
  return {
    generation,
    vehicles: [],
    settings: buildSettings([], { currency: DEFAULT_CURRENCY }),
    recordsByVehicleId: {},
  };
}

export function withSettings(ledger, changes) {
  return {
    ...ledger,
    settings: buildSettings(ledger.vehicles, {
      ...ledger.settings,
      ...changes,
    }),
  };
}

/** Replaces the vehicle list. Records of vehicles that are not in `vehicles` are dropped. */
export function withVehicles(ledger, vehicles) {
  return {
    ...ledger,
    vehicles,
    settings: buildSettings(vehicles, ledger.settings),
    recordsByVehicleId: Object.fromEntries(
      vehicles.map(({ id }) => [id, ledger.recordsByVehicleId[id] ?? []]),
    ),
  };
}

export function withRecords(ledger, vehicleId, sortedRecords) {
  return {
    ...ledger,
    recordsByVehicleId: {
      ...ledger.recordsByVehicleId,
      [vehicleId]: sortedRecords,
    },
  };
}
