import {
  computeAmount,
  roundPricePerKwh,
  suggestPrices,
} from '../../src/domain/prices';
import { buildRecords } from '../support/builders';

function suggestForAmounts(amounts) {
  const records = buildRecords(
    amounts.map(amount => ({ energyKwh: 100, amount })),
  );
  return suggestPrices(records);
}

describe('suggestPrices', () => {
  it('offers the most frequent price, then the latest that differs', () => {
    expect(
      suggestForAmounts([58, 58, 120, 167, 58]).map(roundPricePerKwh),
    ).toEqual([0.58, 1.67]);
  });

  it('prefers the latest of equally frequent prices', () => {
    expect(suggestForAmounts([58, 167]).map(roundPricePerKwh)).toEqual([
      1.67, 0.58,
    ]);
  });

  it('ignores free charges', () => {
    expect(suggestForAmounts([0, 0])).toEqual([]);
  });

  it('considers only the last 20 paid charges', () => {
    const amounts = [...Array(30).fill(58), ...Array(20).fill(70)];

    expect(suggestForAmounts(amounts).map(roundPricePerKwh)).toEqual([0.7]);
  });

  it('multiplies by the exact price, not the rounded one', () => {
    const [price] = suggestForAmounts([7.9, 7.9]);

    expect(computeAmount(price, 50)).toBe(3.95);
  });
});
