export const NUMBER_LIMITS = {
  odometerKm: { min: 0, max: 9_999_999, decimals: 1, isRequired: true },
  energyKwh: { min: 0.01, max: 300, decimals: 2, isRequired: true },
  amount: { min: 0, max: 10_000, decimals: 2, isRequired: true },
  socBefore: { min: 0, max: 100, decimals: 0, isRequired: false },
  socAfter: { min: 0, max: 100, decimals: 0, isRequired: false },
  batteryKwh: { min: 10, max: 200, decimals: 2, isRequired: false },
};

/** Maximum lengths in Unicode code points. */
export const TEXT_LIMITS = { name: 30, note: 500, currency: 4 };

export const MAX_RECORD_COUNT = 100_000;
export const MAX_VEHICLE_COUNT = 100;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export function isWithinLimits(value, field) {
  const { min, max } = NUMBER_LIMITS[field];
  return value >= min && value <= max;
}

export function fitsTextLimit(text, field) {
  const maxLength = TEXT_LIMITS[field];
  // A code point takes one or two UTF-16 units, which bounds the count.
  return (
    text.length <= maxLength ||
    (text.length <= 2 * maxLength && [...text].length <= maxLength)
  );
}

export function isSocOrderValid(socBefore, socAfter) {
  return socBefore === null || socAfter === null || socAfter > socBefore;
}
