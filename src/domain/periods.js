import dayjs from 'dayjs';
import { deriveMetrics, sumRecords } from './metrics';
import { findIndexAtTime } from './records';

// A period is a local calendar month, quarter or year. Its key is "2026-12",
// "2026-Q4" or "2026"; keys of one unit sort chronologically as strings.

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

function formatPeriodKey(year, monthIndex, unit) {
  switch (unit) {
    case 'month':
      return `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
    case 'quarter':
      return `${year}-Q${Math.floor(monthIndex / 3) + 1}`;
    default:
      return String(year);
  }
}

function parsePeriodKey(periodKey) {
  const year = Number(periodKey.slice(0, 4));
  const suffix = periodKey.slice(5);
  if (suffix === '') {
    return { unit: 'year', year, monthIndex: 0 };
  }
  return suffix[0] === 'Q'
    ? { unit: 'quarter', year, monthIndex: (Number(suffix[1]) - 1) * 3 }
    : { unit: 'month', year, monthIndex: Number(suffix) - 1 };
}

/** Returns the first instant of the period `offset` periods after `periodKey`. */
function getPeriodStart(periodKey, offset = 0) {
  const { unit, year, monthIndex } = parsePeriodKey(periodKey);
  return new Date(year, monthIndex + offset * MONTH_COUNTS[unit], 1);
}

function getPeriodKey(dateOrTimestamp, unit) {
  const date = dayjs(dateOrTimestamp);
  return formatPeriodKey(date.year(), date.month(), unit);
}

export function shiftPeriodKey(periodKey, offset) {
  const { unit } = parsePeriodKey(periodKey);
  return getPeriodKey(getPeriodStart(periodKey, offset), unit);
}

/** Returns the `count` consecutive keys that end with `lastPeriodKey`. */
export function listPeriodKeys(lastPeriodKey, count) {
  return Array.from({ length: count }, (_, index) =>
    shiftPeriodKey(lastPeriodKey, index + 1 - count),
  );
}

/** Returns the half-open index range of the records in `periodKey`. */
export function findPeriodBounds(sortedRecords, periodKey) {
  const findIndex = offset =>
    findIndexAtTime(
      sortedRecords,
      getPeriodStart(periodKey, offset).toISOString(),
    );
  return { startIndex: findIndex(0), endIndex: findIndex(1) };
}

/**
 * Returns the metrics and record index range of each `unit` period that has
 * records, oldest first. Dates are parsed once per period, not per record.
 */
export function groupByPeriod(sortedRecords, unit) {
  const periods = [];
  let startIndex = 0;
  while (startIndex < sortedRecords.length) {
    const periodKey = getPeriodKey(sortedRecords[startIndex].chargedAt, unit);
    const endTimestamp = getPeriodStart(periodKey, 1).toISOString();
    let endIndex = startIndex + 1;
    while (
      endIndex < sortedRecords.length &&
      sortedRecords[endIndex].chargedAt < endTimestamp
    ) {
      endIndex += 1;
    }
    const metrics = deriveMetrics(
      sumRecords(sortedRecords, startIndex, endIndex),
    );
    periods.push(Object.assign(metrics, { periodKey, startIndex, endIndex }));
    startIndex = endIndex;
  }
  return periods;
}

export function findLatestCompleteMonth(sortedRecords, now) {
  const currentMonthKey = getPeriodKey(now, 'month');
  const { startIndex } = findPeriodBounds(sortedRecords, currentMonthKey);
  return startIndex === 0
    ? null
    : getPeriodKey(sortedRecords[startIndex - 1].chargedAt, 'month');
}

export function isCurrentPeriod(periodKey, now) {
  return periodKey === getPeriodKey(now, parsePeriodKey(periodKey).unit);
}

// In these dayjs templates `#` stands for the quarter number.
const LABEL_TEMPLATES = {
  month: {
    long: 'MMMM YYYY',
    medium: 'MMM YYYY',
    short: 'MMM ’YY',
    axis: 'MMM',
  },
  quarter: {
    long: '[Q#] YYYY',
    medium: '[Q#] YYYY',
    short: '[Q#] ’YY',
    axis: '[Q#] ’YY',
  },
  year: { long: 'YYYY', medium: 'YYYY', short: 'YYYY', axis: 'YYYY' },
};

/** `length` is "long", "medium", "short" or "axis". */
export function formatPeriod(periodKey, length = 'long') {
  const { unit, monthIndex } = parsePeriodKey(periodKey);
  const template = LABEL_TEMPLATES[unit][length].replace(
    '#',
    monthIndex / 3 + 1,
  );
  return dayjs(getPeriodStart(periodKey)).format(template);
}

/** Like `formatPeriod`, but marks the period that contains `now` as unfinished. */
export function formatPeriodToDate(periodKey, now, length) {
  const label = formatPeriod(periodKey, length);
  return isCurrentPeriod(periodKey, now) ? `${label} so far` : label;
}
