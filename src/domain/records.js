import { bisector } from 'd3-array';
import { toTenths } from './fixedPoint';
import { formatOdometer } from './format';
import { NUMBER_LIMITS } from './limits';

function compareStrings(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

function compareRecords(left, right) {
  return (
    compareStrings(left.chargedAt, right.chargedAt) ||
    left.odometerKm - right.odometerKm ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

const recordBisector = bisector(compareRecords);
const timeBisector = bisector(record => record.chargedAt);

export function sortRecords(records) {
  return [...records].sort(compareRecords);
}

/** Returns the first index whose `chargedAt` is not before `timestamp`. */
export function findIndexAtTime(sortedRecords, timestamp) {
  return timeBisector.left(sortedRecords, timestamp);
}

export function insertRecord(sortedRecords, record) {
  const index = recordBisector.left(sortedRecords, record);
  return sortedRecords.toSpliced(index, 0, record);
}

export function omitRecord(sortedRecords, recordId) {
  return sortedRecords.filter(record => record.id !== recordId);
}

/** Returns the records around `record` in `otherRecords`, which is sorted and excludes it. */
export function findNeighbors(otherRecords, record) {
  const index = recordBisector.left(otherRecords, record);
  return {
    previous: otherRecords[index - 1] ?? null,
    next: otherRecords[index] ?? null,
  };
}

export function computeDistanceTenths(fromRecord, toRecord) {
  return toTenths(toRecord.odometerKm - fromRecord.odometerKm);
}

export function computeDistanceKm(fromRecord, toRecord) {
  return computeDistanceTenths(fromRecord, toRecord) / 10;
}

/**
 * Returns `{ message, neighbor }` when the odometer of `record` is out of order
 * with a neighbor in `otherRecords`, and null otherwise.
 */
export function findOdometerConflict(otherRecords, record) {
  const { previous, next } = findNeighbors(otherRecords, record);
  const minKm = previous?.odometerKm ?? NUMBER_LIMITS.odometerKm.min;
  const maxKm = next?.odometerKm ?? NUMBER_LIMITS.odometerKm.max;
  if (record.odometerKm >= minKm && record.odometerKm <= maxKm) {
    return null;
  }
  return {
    message: `Odometer must be between ${formatOdometer(minKm)} and ${formatOdometer(maxKm)} km`,
    neighbor: record.odometerKm < minKm ? previous : next,
  };
}

/** Returns each vehicle's sorted records by id. Every record must belong to one of `vehicles`. */
export function groupRecordsByVehicle(vehicles, records) {
  const recordsByVehicleId = Object.fromEntries(
    vehicles.map(vehicle => [vehicle.id, []]),
  );
  for (const record of records) {
    recordsByVehicleId[record.vehicleId].push(record);
  }
  for (const vehicleRecords of Object.values(recordsByVehicleId)) {
    vehicleRecords.sort(compareRecords);
  }
  return recordsByVehicleId;
}

export function listRecords(vehicles, recordsByVehicleId) {
  return [].concat(...vehicles.map(({ id }) => recordsByVehicleId[id]));
}

export function countRecords(vehicles, recordsByVehicleId) {
  return vehicles.reduce(
    (recordCount, { id }) => recordCount + recordsByVehicleId[id].length,
    0,
  );
}
