import { computeChangePct, roundRatio } from './fixedPoint';
import { deriveMetrics, sumRecords } from './metrics';
import { findPeriodBounds, shiftPeriodKey } from './periods';
import { roundPricePerKwh } from './prices';
import { estimateRange } from './range';

// For each compared metric, the sums that form its numerator and denominator.
const COMPARED_RATIOS = {
  totalAmount: ['amountHundredths'],
  totalEnergyKwh: ['energyHundredths'],
  distanceKm: ['distanceTenths'],
  costPer100Km: ['measuredAmountHundredths', 'distanceTenths'],
  energyPer100Km: ['measuredEnergyHundredths', 'distanceTenths'],
};

function sumPeriod(sortedRecords, periodKey) {
  const { startIndex, endIndex } = findPeriodBounds(sortedRecords, periodKey);
  return sumRecords(sortedRecords, startIndex, endIndex);
}

function computeChanges(sums, previousSums) {
  const toRatio = (source, [numeratorName, denominatorName]) => ({
    numerator: source[numeratorName],
    denominator: denominatorName ? source[denominatorName] : 1,
  });
  return Object.fromEntries(
    Object.entries(COMPARED_RATIOS).map(([metricName, sumNames]) => [
      metricName,
      computeChangePct(
        toRatio(sums, sumNames),
        toRatio(previousSums, sumNames),
      ),
    ]),
  );
}

/**
 * Returns the metrics of `periodKey` (null for all time) and the range estimate
 * from all records up to its end.
 */
export function summarizePeriod(sortedRecords, periodKey) {
  const { startIndex, endIndex } =
    periodKey === null
      ? { startIndex: 0, endIndex: sortedRecords.length }
      : findPeriodBounds(sortedRecords, periodKey);
  const sums = sumRecords(sortedRecords, startIndex, endIndex);
  const computeAverage = (hundredths, decimals) =>
    roundRatio(hundredths, sums.chargeCount * 100, decimals);

  return {
    sums,
    metrics: {
      ...deriveMetrics(sums),
      pricePerKwh: roundPricePerKwh(sums),
      costPerCharge: computeAverage(sums.amountHundredths, 2),
      energyPerCharge: computeAverage(sums.energyHundredths, 1),
    },
    range: estimateRange(sortedRecords.slice(0, endIndex)),
  };
}

/** `changes` maps metric names to percent changes, or is null when the previous period has no charges. */
export function buildReport(sortedRecords, periodKey) {
  const { sums, metrics, range } = summarizePeriod(sortedRecords, periodKey);
  const previousPeriodKey = shiftPeriodKey(periodKey, -1);
  const previousSums = sumPeriod(sortedRecords, previousPeriodKey);
  return {
    metrics,
    range,
    previousPeriodKey,
    changes:
      previousSums.chargeCount === 0
        ? null
        : computeChanges(sums, previousSums),
  };
}
