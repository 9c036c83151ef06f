import { resolvePickedTimestamp } from '../../src/domain/dates';
import { findOdometerConflict, sortRecords } from '../../src/domain/records';
import { buildRecord, buildRecords } from '../support/builders';

describe('sortRecords', () => {
  it('breaks a tie in time and odometer by createdAt, then id', () => {
    const records = [
      buildRecord({ id: 'a', createdAt: '2026-12-02T00:00:00.000Z' }),
      buildRecord({ id: 'c' }),
      buildRecord({ id: 'b' }),
    ];

    expect(sortRecords(records).map(({ id }) => id)).toEqual(['b', 'c', 'a']);
  });
});

describe('findOdometerConflict', () => {
  const [earlier, later] = buildRecords([
    { odometerKm: 1000 },
    { odometerKm: 1300.5 },
  ]);
  const findConflict = (chargedAt, odometerKm) =>
    findOdometerConflict(
      [earlier, later],
      buildRecord({ id: 'new', chargedAt, odometerKm }),
    );

  it('allows the reading of a neighbor', () => {
    expect(findConflict('2026-12-01T12:00:00.000Z', 1300.5)).toBeNull();
  });

  it('names the later charge when the reading is above it', () => {
    expect(findConflict('2026-12-01T12:00:00.000Z', 1301)).toEqual({
      message: 'Odometer must be between 1,000 and 1,300.5 km',
      neighbor: later,
    });
  });

  it('names the earlier charge when the reading is below it', () => {
    expect(findConflict('2026-12-01T12:00:00.000Z', 999).neighbor).toBe(
      earlier,
    );
  });

  it('uses 0 as the lower bound before the first charge', () => {
    expect(findConflict('2026-01-01T00:00:00.000Z', 1001).message).toBe(
      'Odometer must be between 0 and 1,000 km',
    );
  });
});

describe('resolvePickedTimestamp', () => {
  const initialTimestamp = '2027-01-10T01:41:27.345Z';

  it('keeps the seconds when the same minute is picked', () => {
    expect(
      resolvePickedTimestamp(
        initialTimestamp,
        new Date('2027-01-10T01:41:00Z'),
      ),
    ).toBe(initialTimestamp);
  });

  it('stores the start of another picked minute', () => {
    expect(
      resolvePickedTimestamp(
        initialTimestamp,
        new Date('2027-01-10T01:40:27Z'),
      ),
    ).toBe('2027-01-10T01:40:00.000Z');
  });
});
