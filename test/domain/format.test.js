import { buildFileName } from '../../src/domain/fileNames';
import { computeChangePct, roundRatio } from '../../src/domain/fixedPoint';
import {
  formatChange,
  formatCompactMoney,
  formatMoney,
  formatNumber,
  formatOdometer,
} from '../../src/domain/format';

describe('roundRatio', () => {
  it('rounds a negative half away from zero', () => {
    expect(roundRatio(-105, 100, 1)).toBe(-1.1);
  });

  it('never returns negative zero', () => {
    expect(roundRatio(-1, 100, 1)).toBe(0);
  });
});

describe('computeChangePct', () => {
  it('has no change from a previous value of 0', () => {
    expect(
      computeChangePct(
        { numerator: 5, denominator: 1 },
        { numerator: 0, denominator: 1 },
      ),
    ).toBeNull();
  });
});

describe('figure formats', () => {
  it('rounds a displayed half up although its float is below it', () => {
    expect(formatNumber(1.45, 1)).toBe('1.5');
  });

  it('groups thousands', () => {
    expect(formatMoney(1234567.89, '¥')).toBe('¥1,234,567.89');
  });

  it('separates a letter symbol from the amount', () => {
    expect(formatMoney(5, 'CHF')).toBe('CHF\u00A05.00');
  });

  it('omits the decimals of a whole cumulative cost only', () => {
    expect([110, 3535.1].map(value => formatCompactMoney(value, '¥'))).toEqual([
      '¥110',
      '¥3,535.10',
    ]);
  });

  it('omits the decimal of a whole odometer only', () => {
    expect([1300, 33866.8].map(formatOdometer)).toEqual(['1,300', '33,866.8']);
  });

  it('signs a change unless it is 0', () => {
    expect([-10.7, 0, 2].map(formatChange)).toEqual([
      '−10.7%',
      '0.0%',
      '+2.0%',
    ]);
  });
});

describe('buildFileName', () => {
  it('keeps only URL-safe characters of a vehicle name', () => {
    expect(buildFileName(['../Zoé #1?%'], 'csv')).toBe('kilotally-zoe-1.csv');
  });

  it('omits a name without ASCII letters', () => {
    expect(buildFileName(['backup', '我的车'], 'json')).toBe(
      'kilotally-backup.json',
    );
  });
});
