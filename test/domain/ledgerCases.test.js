import { computeMetrics } from '../../src/domain/metrics';
import {
  findLatestCompleteMonth,
  groupByPeriod,
} from '../../src/domain/periods';
import { buildCycles, estimateRange } from '../../src/domain/range';
import { sortRecords } from '../../src/domain/records';
import ledgerCases from '../fixtures/ledgers.json';

describe.each(ledgerCases)(
  'ledger: $name',
  ({ timeZone, now, records, expected }) => {
    const sortedRecords = sortRecords(records);

    beforeEach(() => setTimeZone(timeZone));

    it('has the expected metrics', () => {
      expect(computeMetrics(sortedRecords)).toMatchObject(expected.metrics);
    });

    it.each(['month', 'quarter', 'year'])(
      'has the expected %s groups',
      unit => {
        expect(groupByPeriod(sortedRecords, unit)).toMatchObject(
          expected[unit],
        );
      },
    );

    it('has the expected latest complete month', () => {
      expect(findLatestCompleteMonth(sortedRecords, new Date(now))).toBe(
        expected.latestCompleteMonth,
      );
    });

    it('has the expected invalid reasons', () => {
      const reasons = buildCycles(sortedRecords).map(
        cycle => cycle.invalidReason,
      );

      expect(reasons).toEqual(expected.invalidReasons);
    });

    it('has the expected range estimate', () => {
      expect(estimateRange(sortedRecords)).toMatchObject(expected.range);
    });
  },
);
