import {
  getCycleWarning,
  getDistanceWarning,
  getEnergyWarning,
} from '../../src/domain/chargeWarnings';
import { buildRecords } from '../support/builders';

function getWarningForCycle(distanceKm, fullRangeKm) {
  const [fromRecord, toRecord] = buildRecords([
    { odometerKm: 0, socAfter: 90 },
    { odometerKm: distanceKm, socBefore: 40 },
  ]);
  return getCycleWarning(fromRecord, toRecord, fullRangeKm);
}

describe('charge warnings', () => {
  it('warns only above 1,500 km', () => {
    expect(getDistanceWarning(1500)).toBeNull();
    expect(getDistanceWarning(1500.1)).toMatch(/1,500 km/);
  });

  it('warns only above 1.25 times the battery capacity', () => {
    expect(getEnergyWarning(77.5, 62)).toBeNull();
    expect(getEnergyWarning(77.51, 62)).toMatch(/62 kWh battery/);
  });

  it('does not warn about energy without a capacity', () => {
    expect(getEnergyWarning(300, null)).toBeNull();
  });

  it('warns only above 1.5 times the range estimate', () => {
    expect(getWarningForCycle(300, 400)).toBeNull();
    expect(getWarningForCycle(300.1, 400)).toMatch(/600 km range/);
  });

  it('does not warn about a cycle without an estimate', () => {
    expect(getWarningForCycle(900, null)).toBeNull();
  });
});
