import { listPeriodKeys, shiftPeriodKey } from './periods';

const PAGE_SIZE = 12;
// A short history is padded with empty slots, so that one bar is not a block.
const MIN_SLOT_COUNT = 4;

/** Returns `{ periodKey, metrics }` for each key; `metrics` is null for a period without records. */
export function buildTrend(periods, periodKeys) {
  return periodKeys.map(periodKey => ({
    periodKey,
    metrics: periods.find(period => period.periodKey === periodKey) ?? null,
  }));
}

/**
 * Returns the last period key of each chart page, newest page first. Every
 * page ends on a period with records, so a long gap makes no empty pages.
 */
export function listPageEndKeys(periods) {
  const endKeys = [];
  let pageStartKey = null;
  for (const { periodKey } of periods.toReversed()) {
    if (pageStartKey === null || periodKey < pageStartKey) {
      endKeys.push(periodKey);
      pageStartKey = shiftPeriodKey(periodKey, 1 - PAGE_SIZE);
    }
  }
  return endKeys;
}

export function buildTrendPage(periods, endKey) {
  const periodKeys = listPeriodKeys(endKey, PAGE_SIZE).filter(
    (periodKey, index) =>
      periodKey >= periods[0].periodKey || index >= PAGE_SIZE - MIN_SLOT_COUNT,
  );
  return buildTrend(periods, periodKeys);
}
