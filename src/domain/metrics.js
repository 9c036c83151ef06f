import { roundRatio, toHundredths, toTenths } from './fixedPoint';

/**
 * Sums `sortedRecords[startIndex..endIndex)` in integers. A baseline record
 * (the vehicle's first, or one that follows a missed charge) counts in the
 * totals only: the `measured*` sums and the distance exclude it.
 */
export function sumRecords(
  sortedRecords,
  startIndex = 0,
  endIndex = sortedRecords.length,
) {
  let amountHundredths = 0;
  let energyHundredths = 0;
  let measuredAmountHundredths = 0;
  let measuredEnergyHundredths = 0;
  let distanceTenths = 0;
  let baselineCount = 0;
  let previousOdometerTenths = toTenths(
    sortedRecords[startIndex - 1]?.odometerKm ?? 0,
  );

  for (let index = startIndex; index < endIndex; index += 1) {
    const record = sortedRecords[index];
    const amount = toHundredths(record.amount);
    const energy = toHundredths(record.energyKwh);
    const odometerTenths = toTenths(record.odometerKm);
    amountHundredths += amount;
    energyHundredths += energy;
    if (index === 0 || record.followsMissedCharge) {
      baselineCount += 1;
    } else {
      measuredAmountHundredths += amount;
      measuredEnergyHundredths += energy;
      distanceTenths += odometerTenths - previousOdometerTenths;
    }
    previousOdometerTenths = odometerTenths;
  }

  return {
    chargeCount: endIndex - startIndex,
    baselineCount,
    amountHundredths,
    energyHundredths,
    measuredAmountHundredths,
    measuredEnergyHundredths,
    distanceTenths,
  };
}

/** Converts the result of `sumRecords` to displayed figures. */
export function deriveMetrics(sums) {
  // (hundredths / 100) / (tenths / 10) × 100 km = hundredths × 10 / tenths
  const computeRate = (hundredths, decimals) =>
    roundRatio(hundredths * 10, sums.distanceTenths, decimals);

  return {
    chargeCount: sums.chargeCount,
    baselineCount: sums.baselineCount,
    totalAmount: sums.amountHundredths / 100,
    totalEnergyKwh: sums.energyHundredths / 100,
    distanceKm: sums.distanceTenths / 10,
    costPer100Km: computeRate(sums.measuredAmountHundredths, 2),
    energyPer100Km: computeRate(sums.measuredEnergyHundredths, 1),
  };
}

export function computeMetrics(sortedRecords) {
  return deriveMetrics(sumRecords(sortedRecords));
}

/**
 * Returns the lifetime metrics as if `record` were inserted between `previous`
 * and `next` (either may be null) in the ledger that `ledgerSums` describes.
 * Only those three records are read, so the cost is constant.
 */
export function projectMetrics(ledgerSums, { previous, record, next }) {
  const sumsWithout = sumRecords([previous, next].filter(Boolean));
  const sumsWith = sumRecords([previous, record, next].filter(Boolean));
  const projectedEntries = Object.entries(ledgerSums).map(([name, sum]) => [
    name,
    sum - sumsWithout[name] + sumsWith[name],
  ]);
  return deriveMetrics(Object.fromEntries(projectedEntries));
}
