import { greatest, rollup } from 'd3-array';
import { MIN_CYCLE_KM, MIN_CYCLE_SOC_PCT } from '../../domain/range';

const ADVICE_SAMPLE_SIZE = 10;

/** For each `invalidReason`: why the cycle did not count, and how to avoid it. */
export const INVALID_REASON_MESSAGES = {
  missedCharge: {
    cause: "A charge in between wasn't logged.",
    advice:
      'Log every charge, even a short top-up. A drive with an unlogged charge in it would overstate your range.',
  },
  missingAfter: {
    cause: 'The earlier charge has no battery % after.',
    advice:
      'Note the battery % when you unplug, and enter it as “After”. You can add it to a charge later.',
  },
  missingBefore: {
    cause: 'The later charge has no battery % before.',
    advice: 'Note the battery % when you plug in, and enter it as “Before”.',
  },
  noDistance: {
    cause: "The odometer didn't move.",
    advice: "Enter the car's current total odometer at each charge.",
  },
  socNotDropped: {
    cause: "The battery % didn't go down.",
    advice:
      'Check the battery levels of these charges. If you charged in between, log that charge too.',
  },
  tooSmall: {
    cause: `Too short: a cycle needs ${MIN_CYCLE_KM} km and ${MIN_CYCLE_SOC_PCT}%.`,
    advice: `You charge again before the battery has dropped enough to measure. Skip a night or two now and then, so that you drive at least ${MIN_CYCLE_KM} km and use at least ${MIN_CYCLE_SOC_PCT}% between charges.`,
  },
};

/** Returns advice on the commonest problem when half or more of the latest `cycles` are invalid. */
export function getCycleAdvice(cycles) {
  const recentCycles = cycles.slice(-ADVICE_SAMPLE_SIZE).reverse();
  const invalidCycles = recentCycles.filter(cycle => !cycle.valid);
  if (
    invalidCycles.length === 0 ||
    invalidCycles.length * 2 < recentCycles.length
  ) {
    return null;
  }
  const countsByReason = rollup(
    invalidCycles,
    group => group.length,
    cycle => cycle.invalidReason,
  );
  const [reason] = greatest(countsByReason, ([, count]) => count);
  return INVALID_REASON_MESSAGES[reason].advice;
}
