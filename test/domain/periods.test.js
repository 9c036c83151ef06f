import {
  formatPeriod,
  groupByPeriod,
  listPeriodKeys,
} from '../../src/domain/periods';
import { buildTrendPage, listPageEndKeys } from '../../src/domain/trends';
import { buildRecords } from '../support/builders';

const toPeriods = periodKeys => periodKeys.map(periodKey => ({ periodKey }));

describe('groupByPeriod', () => {
  it('starts a month at local midnight exactly', () => {
    const records = buildRecords([
      { chargedAt: '2026-11-30T15:59:59.999Z' },
      { chargedAt: '2026-11-30T16:00:00.000Z' },
    ]);

    expect(groupByPeriod(records, 'month')).toMatchObject(
      toPeriods(['2026-11', '2026-12']),
    );
  });
});

describe('period keys', () => {
  it('lists quarters across a year boundary', () => {
    expect(listPeriodKeys('2027-Q1', 3)).toEqual([
      '2026-Q3',
      '2026-Q4',
      '2027-Q1',
    ]);
  });

  it('labels each unit', () => {
    expect(
      ['2026-12', '2026-Q4', '2026'].map(key => formatPeriod(key)),
    ).toEqual(['December 2026', 'Q4 2026', '2026']);
  });
});

describe('chart pages', () => {
  it('fit twelve months on one page', () => {
    expect(listPageEndKeys(toPeriods(['2026-01', '2026-12']))).toEqual([
      '2026-12',
    ]);
  });

  it('skip a long gap', () => {
    expect(listPageEndKeys(toPeriods(['2020-05', '2026-12']))).toEqual([
      '2026-12',
      '2020-05',
    ]);
  });

  it('pad a single period with empty slots', () => {
    const trend = buildTrendPage(toPeriods(['2026-12']), '2026-12');

    expect(trend.map(({ metrics }) => metrics !== null)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });
});
