export const VEHICLE_ID = 'vehicle-1';

const FIRST_CHARGE_TIME = Date.parse('2026-12-01T04:00:00.000Z');
const DAY_MS = 24 * 60 * 60 * 1000;

export function buildVehicle(overrides) {
  return {
    id: VEHICLE_ID,
    name: 'My car',
    batteryKwh: null,
    note: null,
    createdAt: '2026-11-01T00:00:00.000Z',
    archived: false,
    ...overrides,
  };
}

export function buildRecord(overrides) {
  const chargedAt =
    overrides?.chargedAt ?? new Date(FIRST_CHARGE_TIME).toISOString();
  return {
    id: 'record-1',
    vehicleId: VEHICLE_ID,
    chargedAt,
    odometerKm: 1000,
    energyKwh: 40,
    amount: 50,
    socBefore: null,
    socAfter: null,
    note: null,
    createdAt: chargedAt,
    updatedAt: chargedAt,
    ...overrides,
  };
}

/** Builds one record per entry of `overridesList`: a day and 100 km apart from December 1, 2026. */
export function buildRecords(overridesList, vehicleId = VEHICLE_ID) {
  return overridesList.map((overrides, index) =>
    buildRecord({
      id: `${vehicleId}-record-${index + 1}`,
      vehicleId,
      chargedAt: new Date(FIRST_CHARGE_TIME + index * DAY_MS).toISOString(),
      odometerKm: 1000 + index * 100,
      ...overrides,
    }),
  );
}

export function buildBackup({
  vehicles = [buildVehicle()],
  records = [],
  ...overrides
} = {}) {
  return {
    schemaVersion: 1,
    exportedAt: '2027-01-10T04:00:00.000Z',
    vehicles,
    records,
    settings: {
      currency: '¥',
      selectedVehicleId: vehicles[0]?.id,
      schemaVersion: 1,
    },
    ...overrides,
  };
}

/** A backup of one vehicle with a record per entry of `overridesList` (see `buildRecords`). */
export function buildBackupOf(overridesList, vehicleOverrides) {
  return buildBackup({
    vehicles: [buildVehicle(vehicleOverrides)],
    records: buildRecords(overridesList),
  });
}

/** The spec's example on December 1 and 2: ¥20.00 and 15.0 kWh per 100 km, ¥110 in total. */
export const TWO_CHARGES = [
  { odometerKm: 1000, energyKwh: 40, amount: 50 },
  { odometerKm: 1300, energyKwh: 45, amount: 60 },
];
