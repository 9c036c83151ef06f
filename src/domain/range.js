import { least } from 'd3-array';
import { computeChangePct, roundRatio, toTenths } from './fixedPoint';
import { formatCount } from './format';
import { computeDistanceKm, computeDistanceTenths } from './records';

export const MIN_CYCLE_KM = 10;
export const MIN_CYCLE_SOC_PCT = 5;
export const TRUSTED_TARGETS = { cycleCount: 3, distanceKm: 300, socPct: 100 };

const STAGE_NAMES = ['Starting point', 'Preliminary', 'Trusted'];
const PRACTICAL_SOC_PCT = 70;
const RECENT_CYCLE_COUNT = 3;
const MIN_CYCLE_COUNT_FOR_CHANGE = 6;

export function getStageName(stage) {
  return STAGE_NAMES[stage - 1];
}

export function formatStage(stage) {
  return `Stage ${stage} · ${getStageName(stage)}`;
}

function findInvalidReason(fromRecord, toRecord, distanceKm) {
  if (toRecord.followsMissedCharge) return 'missedCharge';
  if (fromRecord.socAfter === null) return 'missingAfter';
  if (toRecord.socBefore === null) return 'missingBefore';
  if (distanceKm <= 0) return 'noDistance';
  if (toRecord.socBefore >= fromRecord.socAfter) return 'socNotDropped';
  const socUsedPct = fromRecord.socAfter - toRecord.socBefore;
  return socUsedPct < MIN_CYCLE_SOC_PCT || distanceKm < MIN_CYCLE_KM
    ? 'tooSmall'
    : null;
}

export function buildCycle(fromRecord, toRecord) {
  const distanceKm = computeDistanceKm(fromRecord, toRecord);
  const invalidReason = findInvalidReason(fromRecord, toRecord, distanceKm);
  const hasLevels = fromRecord.socAfter !== null && toRecord.socBefore !== null;
  return {
    fromRecordId: fromRecord.id,
    toRecordId: toRecord.id,
    distanceKm,
    socUsedPct: hasLevels ? fromRecord.socAfter - toRecord.socBefore : null,
    valid: invalidReason === null,
    invalidReason,
  };
}

/** Cycle `i` runs from `sortedRecords[i]` to `sortedRecords[i + 1]`. */
export function buildCycles(sortedRecords) {
  return sortedRecords
    .slice(1)
    .map((toRecord, index) => buildCycle(sortedRecords[index], toRecord));
}

/** Returns the whole km that `batteryPct` of the battery covers at the given consumption. */
function computeRangeKm({ distanceTenths, socPct }, batteryPct) {
  return roundRatio(distanceTenths * batteryPct, socPct * 10, 0);
}

export function computeImpliedRangeKm({ distanceKm, socUsedPct }) {
  const coverage = { distanceTenths: toTenths(distanceKm), socPct: socUsedPct };
  return computeRangeKm(coverage, 100);
}

/** Sums the latest valid cycles, at most `maxCycleCount`, without allocating them. */
function sumValidCycles(sortedRecords, maxCycleCount = Infinity) {
  let cycleCount = 0;
  let distanceTenths = 0;
  let socPct = 0;
  for (
    let index = sortedRecords.length - 1;
    index > 0 && cycleCount < maxCycleCount;
    index -= 1
  ) {
    const fromRecord = sortedRecords[index - 1];
    const toRecord = sortedRecords[index];
    const cycleTenths = computeDistanceTenths(fromRecord, toRecord);
    if (findInvalidReason(fromRecord, toRecord, cycleTenths / 10) === null) {
      cycleCount += 1;
      distanceTenths += cycleTenths;
      socPct += fromRecord.socAfter - toRecord.socBefore;
    }
  }
  return { cycleCount, distanceTenths, socPct };
}

function computeRecentChangePct(sortedRecords, coverage) {
  if (coverage.cycleCount < MIN_CYCLE_COUNT_FOR_CHANGE) {
    return null;
  }
  const recent = sumValidCycles(sortedRecords, RECENT_CYCLE_COUNT);
  return computeChangePct(
    { numerator: recent.distanceTenths, denominator: recent.socPct },
    {
      numerator: coverage.distanceTenths - recent.distanceTenths,
      denominator: coverage.socPct - recent.socPct,
    },
  );
}

/** Returns the stage 3 target with the lowest fraction reached; the first wins a tie. */
function findLargestShortfall({ cycleCount, distanceTenths, socPct }) {
  const targetTenths = toTenths(TRUSTED_TARGETS.distanceKm);
  const missingCycleCount = TRUSTED_TARGETS.cycleCount - cycleCount;
  const shortfalls = [
    {
      fraction: cycleCount / TRUSTED_TARGETS.cycleCount,
      text: formatCount(missingCycleCount, 'more valid cycle'),
    },
    {
      fraction: distanceTenths / targetTenths,
      text: `${Math.ceil((targetTenths - distanceTenths) / 10)} km more`,
    },
    {
      fraction: socPct / TRUSTED_TARGETS.socPct,
      text: `${TRUSTED_TARGETS.socPct - socPct}% more battery use`,
    },
  ];
  return least(shortfalls, shortfall => shortfall.fraction);
}

/** `progress` holds the filled fraction of each of the three progress bar segments. */
function resolveStage(sortedRecords, coverage) {
  if (coverage.cycleCount === 0) {
    const hasSocAfter = sortedRecords.some(record => record.socAfter !== null);
    return {
      stage: 1,
      progress: [hasSocAfter ? 1 : 0, 0, 0],
      nextStep: hasSocAfter
        ? 'Next time, record battery % before charging'
        : 'Record battery % after this charge',
    };
  }

  const { fraction, text } = findLargestShortfall(coverage);
  if (fraction < 1) {
    return { stage: 2, progress: [1, 1, fraction], nextStep: text };
  }

  const missingCycleCount = MIN_CYCLE_COUNT_FOR_CHANGE - coverage.cycleCount;
  return {
    stage: 3,
    progress: [1, 1, 1],
    nextStep:
      missingCycleCount > 0
        ? `${formatCount(missingCycleCount, 'more valid cycle')} to see recent change`
        : 'Keep recording battery % to track changes',
  };
}

export function estimateRange(sortedRecords) {
  const coverage = sumValidCycles(sortedRecords);
  return {
    ...resolveStage(sortedRecords, coverage),
    validCycles: coverage.cycleCount,
    coveredKm: coverage.distanceTenths / 10,
    coveredSocPct: coverage.socPct,
    fullRangeKm: computeRangeKm(coverage, 100),
    practicalRangeKm: computeRangeKm(coverage, PRACTICAL_SOC_PCT),
    recentChangePct: computeRecentChangePct(sortedRecords, coverage),
  };
}

/**
 * Returns the latest record when it lacks the after level that the next cycle
 * needs although the owner does record battery levels, and null otherwise.
 */
export function findRecordMissingSocAfter(sortedRecords) {
  const latestRecord = sortedRecords.at(-1);
  const hasLevel = record =>
    record.socBefore !== null || record.socAfter !== null;
  return latestRecord?.socAfter === null && sortedRecords.some(hasLevel)
    ? latestRecord
    : null;
}
