import dayjs from 'dayjs';

const TIMESTAMP_PATTERN =
  /^[12]\d\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])[T ](?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-](?:[01]\d|2[0-3]):?[0-5]\d)$/;
const STORED_TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

function hasExistingDay(timestamp) {
  const dayDigits = timestamp.slice(8, 10);
  if (dayDigits <= '28') {
    return true;
  }
  const year = Number(timestamp.slice(0, 4));
  const month = Number(timestamp.slice(5, 7));
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return Number(dayDigits) <= dayCount;
}

/**
 * Converts an ISO 8601 date-time with an offset to the stored UTC form, whose
 * string order is chronological. Returns null for any other `value`. Field
 * ranges are checked here because the Hermes date parser does not check them.
 */
export function normalizeTimestamp(value) {
  if (
    typeof value !== 'string' ||
    !TIMESTAMP_PATTERN.test(value) ||
    !hasExistingDay(value)
  ) {
    return null;
  }
  const isStoredForm =
    value.length === STORED_TIMESTAMP_LENGTH &&
    value[10] === 'T' &&
    value.endsWith('Z');
  if (isStoredForm) {
    return value;
  }
  const strictText = value
    .replace(' ', 'T')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return new Date(strictText).toISOString();
}

/**
 * Returns the timestamp to store for `pickedDate`. Pickers drop seconds, so
 * picking the minute of `initialTimestamp` keeps it and with it the record order.
 */
export function resolvePickedTimestamp(initialTimestamp, pickedDate) {
  const toMinute = date => Math.floor(date.getTime() / 60_000);
  const pickedMinute = toMinute(pickedDate);
  return pickedMinute === toMinute(new Date(initialTimestamp))
    ? initialTimestamp
    : new Date(pickedMinute * 60_000).toISOString();
}

export function formatDate(timestamp) {
  return dayjs(timestamp).format('MMM D, YYYY');
}

export function formatDateRange(startTimestamp, endTimestamp) {
  const start = dayjs(startTimestamp);
  const startText = start.isSame(endTimestamp, 'year')
    ? start.format('MMM D')
    : formatDate(start);
  return `${startText} – ${formatDate(endTimestamp)}`;
}

export function formatRelativeDate(timestamp, now) {
  const date = dayjs(timestamp);
  if (date.isSame(now, 'day')) {
    return date.format('[Today], MMM D');
  }
  return date.isSame(now, 'year')
    ? date.format('ddd, MMM D')
    : formatDate(date);
}

export function formatTime(timestamp, uses24HourClock) {
  return dayjs(timestamp).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}
