import { buildReport } from '../../src/domain/reports';
import { buildRecords } from '../support/builders';

const records = buildRecords([
  { chargedAt: '2026-10-05T04:00:00.000Z', odometerKm: 1000, socAfter: 90 },
  {
    chargedAt: '2026-11-05T04:00:00.000Z',
    odometerKm: 1200,
    amount: 20,
    energyKwh: 30,
    socBefore: 40,
    socAfter: 90,
  },
  {
    chargedAt: '2026-12-05T04:00:00.000Z',
    odometerKm: 1300,
    amount: 10,
    energyKwh: 20,
    socBefore: 40,
  },
  {
    chargedAt: '2026-12-20T04:00:00.000Z',
    odometerKm: 1600,
    amount: 40.01,
    energyKwh: 40,
  },
]);

describe('buildReport', () => {
  it('averages over the charges of the period', () => {
    expect(buildReport(records, '2026-12').metrics).toMatchObject({
      pricePerKwh: 0.83,
      costPerCharge: 25.01,
      energyPerCharge: 30,
    });
  });

  it('compares with the calendar period just before', () => {
    expect(buildReport(records, '2026-12').changes).toEqual({
      totalAmount: 150.1,
      totalEnergyKwh: 100,
      distanceKm: 100,
      costPer100Km: 25,
      energyPer100Km: 0,
    });
  });

  it('has no changes when the previous period has no charges', () => {
    expect(buildReport(records, '2026-10').changes).toBeNull();
  });

  it('has no rate change when the previous period has no distance', () => {
    expect(buildReport(records, '2026-11').changes.costPer100Km).toBeNull();
  });

  it('estimates the range without later records', () => {
    expect(buildReport(records, '2026-11').range.fullRangeKm).toBe(400);
  });
});
