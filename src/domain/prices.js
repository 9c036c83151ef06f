import { greatest, groups } from 'd3-array';
import { roundRatio, toHundredths } from './fixedPoint';
import { sumRecords } from './metrics';

const SAMPLE_SIZE = 20;

export const FREE_PRICE = { amountHundredths: 0, energyHundredths: 1 };

/** A price is the exact ratio `amountHundredths / energyHundredths`. */
export function roundPricePerKwh({ amountHundredths, energyHundredths }) {
  return roundRatio(amountHundredths, energyHundredths, 2);
}

export function computeAmount(price, energyKwh) {
  return roundRatio(
    toHundredths(energyKwh) * price.amountHundredths,
    price.energyHundredths * 100,
    2,
  );
}

function listRecentPaidRecords(sortedRecords) {
  const paidRecords = [];
  for (
    let index = sortedRecords.length - 1;
    index >= 0 && paidRecords.length < SAMPLE_SIZE;
    index -= 1
  ) {
    if (sortedRecords[index].amount > 0) {
      paidRecords.push(sortedRecords[index]);
    }
  }
  return paidRecords;
}

/**
 * Returns up to two prices from the recent paid charges: the most frequent,
 * then the latest that differs. Charges are grouped at 2 decimals, and each
 * returned price pools its group.
 */
export function suggestPrices(sortedRecords) {
  // Groups are ordered by their latest charge, so a tie picks the latest.
  const priceGroups = groups(listRecentPaidRecords(sortedRecords), record =>
    roundPricePerKwh(sumRecords([record])),
  ).map(([, records]) => records);
  const mostFrequent = greatest(priceGroups, records => records.length);
  const latestOther = priceGroups.find(records => records !== mostFrequent);

  return [mostFrequent, latestOther].filter(Boolean).map(records => {
    const { amountHundredths, energyHundredths } = sumRecords(records);
    return { amountHundredths, energyHundredths };
  });
}
