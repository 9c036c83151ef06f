import {
  estimateRange,
  findRecordMissingSocAfter,
} from '../../src/domain/range';
import { buildRecords } from '../support/builders';

function estimateCycle(distanceKm, socUsedPct) {
  return estimateRange(
    buildRecords([
      { odometerKm: 0, socAfter: 90 },
      { odometerKm: distanceKm, socBefore: 90 - socUsedPct },
    ]),
  );
}

describe('estimateRange', () => {
  it('fills the first segment once an after level exists', () => {
    expect(estimateRange(buildRecords([{ socAfter: 80 }])).progress).toEqual([
      1, 0, 0,
    ]);
  });

  it('fills the third segment with the lowest fraction reached', () => {
    expect(estimateCycle(200, 20).progress).toEqual([1, 1, 0.2]);
  });

  it('names cycles when their fraction ties with distance', () => {
    expect(estimateCycle(100, 50).nextStep).toBe('2 more valid cycles');
  });

  it('rounds the missing distance up', () => {
    expect(estimateCycle(20.9, 50).nextStep).toBe('280 km more');
  });

  it.each([
    [9.9, 5],
    [10, 4],
  ])(
    'does not count a cycle of %s km and %s percent',
    (distanceKm, socUsedPct) => {
      expect(estimateCycle(distanceKm, socUsedPct).validCycles).toBe(0);
    },
  );

  it('has no recent change with five valid cycles', () => {
    const records = buildRecords(
      Array(6).fill({ socBefore: 40, socAfter: 90 }),
    );

    expect(estimateRange(records)).toMatchObject({
      recentChangePct: null,
      nextStep: '1 more valid cycle to see recent change',
    });
  });
});

describe('findRecordMissingSocAfter', () => {
  it('returns the latest record when earlier ones have levels', () => {
    const records = buildRecords([{ socAfter: 80 }, {}]);

    expect(findRecordMissingSocAfter(records)).toBe(records[1]);
  });

  it('returns null for an owner who records no levels', () => {
    expect(findRecordMissingSocAfter(buildRecords([{}, {}]))).toBeNull();
  });
});
