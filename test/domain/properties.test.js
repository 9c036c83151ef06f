import dayjs from 'dayjs';
import fc from 'fast-check';
import {
  computeMetrics,
  projectMetrics,
  sumRecords,
} from '../../src/domain/metrics';
import { groupByPeriod } from '../../src/domain/periods';
import { estimateRange } from '../../src/domain/range';
import {
  findNeighbors,
  omitRecord,
  sortRecords,
} from '../../src/domain/records';
import { ledgerArbitrary, timeZoneArbitrary } from '../support/arbitraries';

const unitArbitrary = fc.constantFrom('month', 'quarter', 'year');

function sumBigInt(items, getValue) {
  return items.reduce((total, item) => total + BigInt(getValue(item)), 0n);
}

/** The reference division: compares the remainder instead of adding a half. */
function divideHalfUp(dividend, divisor, scale) {
  if (divisor === 0n) {
    return null;
  }
  const carry = 2n * (dividend % divisor) >= divisor ? 1n : 0n;
  return Number(dividend / divisor + carry) / scale;
}

describe('for any ledger', () => {
  it('the metrics equal BigInt arithmetic', () => {
    fc.assert(
      fc.property(ledgerArbitrary, ({ steps, records }) => {
        const measuredSteps = steps.slice(1).filter(step => !step.isMissed);
        const distance = sumBigInt(measuredSteps, step => step.distanceTenths);
        const amount = sumBigInt(measuredSteps, step => step.amountHundredths);
        const energy = sumBigInt(measuredSteps, step => step.energyHundredths);

        expect(computeMetrics(records)).toMatchObject({
          totalAmount:
            Number(sumBigInt(steps, step => step.amountHundredths)) / 100,
          distanceKm: Number(distance) / 10,
          costPer100Km: divideHalfUp(amount * 1000n, distance, 100),
          energyPer100Km: divideHalfUp(energy * 100n, distance, 10),
        });
      }),
    );
  });

  it('the full range equals BigInt arithmetic', () => {
    fc.assert(
      fc.property(ledgerArbitrary, ({ steps, records }) => {
        const validCycles = steps
          .slice(1)
          .map((step, index) => ({ ...step, startSoc: steps[index].socAfter }))
          .filter(cycle => cycle.startSoc !== null && cycle.socBefore !== null)
          .filter(cycle => cycle.startSoc - cycle.socBefore >= 5)
          .filter(cycle => cycle.distanceTenths >= 100 && !cycle.isMissed);
        const distance = sumBigInt(validCycles, cycle => cycle.distanceTenths);
        const socUsed = sumBigInt(
          validCycles,
          cycle => cycle.startSoc - cycle.socBefore,
        );

        expect(estimateRange(records).fullRangeKm).toBe(
          divideHalfUp(distance * 10n, socUsed, 1),
        );
      }),
    );
  });

  it('period totals and distances add up to the lifetime ones', () => {
    fc.assert(
      fc.property(ledgerArbitrary, unitArbitrary, ({ records }, unit) => {
        const periods = groupByPeriod(records, unit);
        const lifetime = computeMetrics(records);

        for (const name of [
          'chargeCount',
          'totalAmount',
          'totalEnergyKwh',
          'distanceKm',
        ]) {
          const total = sumBigInt(periods, period =>
            Math.round(period[name] * 100),
          );
          expect(Number(total) / 100).toBe(lifetime[name]);
        }
      }),
    );
  });

  it('each record is grouped into its local calendar month', () => {
    fc.assert(
      fc.property(
        ledgerArbitrary,
        timeZoneArbitrary,
        ({ records }, timeZone) => {
          setTimeZone(timeZone);

          const keysByRecord = groupByPeriod(records, 'month').flatMap(period =>
            Array(period.chargeCount).fill(period.periodKey),
          );

          expect(keysByRecord).toEqual(
            records.map(record => dayjs(record.chargedAt).format('YYYY-MM')),
          );
        },
      ),
    );
  });

  it('input order does not change the sorted records', () => {
    const shuffledArbitrary = ledgerArbitrary.chain(({ records }) =>
      fc.tuple(
        fc.constant(records),
        fc.shuffledSubarray(records, { minLength: records.length }),
      ),
    );

    fc.assert(
      fc.property(shuffledArbitrary, ([records, shuffledRecords]) => {
        expect(sortRecords(shuffledRecords)).toEqual(records);
      }),
    );
  });

  it('projected metrics equal the metrics after saving', () => {
    fc.assert(
      fc.property(ledgerArbitrary, fc.nat(), ({ records }, seed) => {
        fc.pre(records.length > 0);
        const record = records[seed % records.length];
        const otherRecords = omitRecord(records, record.id);

        const projected = projectMetrics(sumRecords(otherRecords), {
          ...findNeighbors(otherRecords, record),
          record,
        });

        expect(projected).toEqual(computeMetrics(records));
      }),
    );
  });
});
