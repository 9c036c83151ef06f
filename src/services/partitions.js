import { findIndexAtTime } from '../domain/records';

// Records are stored in partitions of one vehicle and one UTC month. A month
// with more records continues in numbered partitions, which keeps every value
// near 500 kB at worst; Android cannot read a value above 1 to 2 MB.
const MAX_PARTITION_SIZE = 150;

export const RECORD_KEY_PREFIX = 'v1:records:';

export function getUtcMonth(record) {
  return record.chargedAt.slice(0, 'YYYY-MM'.length);
}

function buildKey(generation, vehicleId, utcMonth, partitionIndex) {
  const monthKey = `${RECORD_KEY_PREFIX}${generation}:${vehicleId}:${utcMonth}`;
  // Zero padding makes the string order of keys the order of their records.
  return partitionIndex === 0
    ? monthKey
    : `${monthKey}:${String(partitionIndex).padStart(3, '0')}`;
}

export function parseKey(key) {
  const [generation, vehicleId] = key
    .slice(RECORD_KEY_PREFIX.length)
    .split(':');
  return { generation, vehicleId };
}

function findMonthEndIndex(sortedRecords, utcMonth) {
  return findIndexAtTime(sortedRecords, `${utcMonth}-32`);
}

/** Returns the `[key, records]` partitions of `utcMonth` in one vehicle's `sortedRecords`. */
function partitionMonth(generation, sortedRecords, utcMonth) {
  const endIndex = findMonthEndIndex(sortedRecords, utcMonth);
  const partitions = [];
  for (
    let index = findIndexAtTime(sortedRecords, utcMonth);
    index < endIndex;
    index += MAX_PARTITION_SIZE
  ) {
    const { vehicleId } = sortedRecords[index];
    partitions.push([
      buildKey(generation, vehicleId, utcMonth, partitions.length),
      sortedRecords.slice(
        index,
        Math.min(index + MAX_PARTITION_SIZE, endIndex),
      ),
    ]);
  }
  return partitions;
}

export function partitionLedger({ generation, recordsByVehicleId }) {
  const partitions = [];
  for (const sortedRecords of Object.values(recordsByVehicleId)) {
    let index = 0;
    while (index < sortedRecords.length) {
      const utcMonth = getUtcMonth(sortedRecords[index]);
      partitions.push(...partitionMonth(generation, sortedRecords, utcMonth));
      index = findMonthEndIndex(sortedRecords, utcMonth);
    }
  }
  return partitions;
}

function haveSameItems(left, right) {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

/**
 * Returns the partitions of `utcMonths` that differ between `previousRecords`
 * and `nextRecords`. One that no longer has records is returned empty, because
 * no storage call can both write and delete.
 */
export function diffPartitions(
  generation,
  { previousRecords, nextRecords, utcMonths },
) {
  const partitionMonths = records =>
    new Map(
      utcMonths.flatMap(utcMonth =>
        partitionMonth(generation, records, utcMonth),
      ),
    );
  const previousPartitions = partitionMonths(previousRecords);
  const nextPartitions = partitionMonths(nextRecords);
  const keys = new Set([
    ...previousPartitions.keys(),
    ...nextPartitions.keys(),
  ]);

  return [...keys]
    .map(key => [key, nextPartitions.get(key) ?? []])
    .filter(
      ([key, records]) =>
        !haveSameItems(records, previousPartitions.get(key) ?? []),
    );
}
