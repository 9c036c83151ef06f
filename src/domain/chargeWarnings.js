import { toHundredths, toTenths } from './fixedPoint';
import { formatNumber } from './format';
import { buildCycle, computeImpliedRangeKm } from './range';

// Each function returns the owner's message, or null when the value is plausible.

const MAX_PLAUSIBLE_DISTANCE_KM = 1500;
const MAX_CAPACITY_FACTOR = 1.25;
const MAX_RANGE_FACTOR = 1.5;

export function getDistanceWarning(distanceKm) {
  return distanceKm > MAX_PLAUSIBLE_DISTANCE_KM
    ? `That's more than ${formatNumber(MAX_PLAUSIBLE_DISTANCE_KM)} km since the last charge. Check the odometer.`
    : null;
}

export function getEnergyWarning(energyKwh, batteryKwh) {
  return batteryKwh !== null &&
    toHundredths(energyKwh) > MAX_CAPACITY_FACTOR * toHundredths(batteryKwh)
    ? `That's more than this ${batteryKwh} kWh battery holds.`
    : null;
}

export function getCycleWarning(fromRecord, toRecord, fullRangeKm) {
  const cycle = buildCycle(fromRecord, toRecord);
  if (!cycle.valid || fullRangeKm === null) {
    return null;
  }
  // distance / socUsed × 100 > factor × range, multiplied out to stay exact.
  const isImplausible =
    toTenths(cycle.distanceKm) * 10 >
    MAX_RANGE_FACTOR * fullRangeKm * cycle.socUsedPct;
  return isImplausible
    ? `This drive implies a ${formatNumber(computeImpliedRangeKm(cycle))} km range, far above your ${formatNumber(fullRangeKm)} km. If you charged in between, tick “I didn't log a charge before this one” below.`
    : null;
}
