import fc from 'fast-check';
import { buildRecords } from './builders';

const START_TIME = Date.parse('2024-01-01T00:00:00.000Z');
const MAX_GAP_MS = 70 * 24 * 60 * 60 * 1000;

const noteArbitrary = fc.string({
  unit: fc.constantFrom(...'a ,;"\'\\\n\r\t=+-@充电桩🔋é\uFFFD\u2028'),
  maxLength: 20,
});

/** A charge in exact integer units, relative to the previous charge. */
const stepArbitrary = fc.record({
  gapMs: fc.integer({ min: 1, max: MAX_GAP_MS }),
  distanceTenths: fc.integer({ min: 0, max: 6000 }),
  energyHundredths: fc.integer({ min: 1, max: 30_000 }),
  amountHundredths: fc.integer({ min: 0, max: 1_000_000 }),
  socBefore: fc.option(fc.integer({ min: 0, max: 59 })),
  socAfter: fc.option(fc.integer({ min: 60, max: 100 })),
  note: fc.option(noteArbitrary),
  isMissed: fc.integer({ min: 0, max: 9 }).map(value => value === 0),
});

/** Yields sorted `records` and the integer `steps` that they were built from. */
export const ledgerArbitrary = fc
  .array(stepArbitrary, { maxLength: 40, size: 'max' })
  .map(steps => {
    let time = START_TIME;
    let odometerTenths = 10_141;
    const overridesList = steps.map(step => {
      time += step.gapMs;
      odometerTenths += step.distanceTenths;
      return {
        chargedAt: new Date(time).toISOString(),
        odometerKm: odometerTenths / 10,
        energyKwh: step.energyHundredths / 100,
        amount: step.amountHundredths / 100,
        socBefore: step.socBefore,
        socAfter: step.socAfter,
        note: step.note,
        ...(step.isMissed && { followsMissedCharge: true }),
      };
    });
    return { steps, records: buildRecords(overridesList) };
  });

export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Asia/Shanghai',
  'Asia/Kathmandu',
  'America/Los_Angeles',
  'Pacific/Auckland',
);
