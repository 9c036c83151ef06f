import fc from 'fast-check';
import {
  formatNumberInput,
  parseNumberInput,
} from '../../src/domain/numberInput';
import inputCases from '../fixtures/number-input.json';

const acceptedCases = inputCases.filter(({ expected }) => expected !== null);
const refusedCases = inputCases.filter(({ expected }) => expected === null);

describe('parseNumberInput', () => {
  it.each(acceptedCases)(
    'reads $field "$text" as $expected',
    ({ field, text, expected }) => {
      expect(parseNumberInput(text, field)).toEqual({ value: expected });
    },
  );

  it.each(refusedCases)('refuses $field "$text"', ({ field, text }) => {
    expect(parseNumberInput(text, field)).toEqual({
      error: expect.any(String),
    });
  });

  it('names the cause for an ambiguous amount', () => {
    expect(parseNumberInput('1,250', 'amount').error).toMatch(
      /without a thousands separator/,
    );
  });

  it('reads a blank optional field as null', () => {
    expect(parseNumberInput(' ', 'socAfter')).toEqual({ value: null });
  });

  it('reads a battery level of 0 as a value', () => {
    expect(parseNumberInput('0', 'socBefore')).toEqual({ value: 0 });
  });

  it('refuses a fractional battery level', () => {
    expect(parseNumberInput('80.5', 'socAfter').error).toMatch(/whole number/);
  });

  it('refuses a decimal mark without digits', () => {
    expect(parseNumberInput('.', 'amount')).toHaveProperty('error');
  });

  it.each([
    ['odometerKm', '9999999', '9999999.1'],
    ['energyKwh', '300', '300.01'],
    ['energyKwh', '0.01', '0.004'],
    ['amount', '10000', '10000.01'],
    ['socAfter', '100', '101'],
    ['batteryKwh', '10', '9.99'],
    ['batteryKwh', '200', '200.01'],
  ])(
    'accepts %s up to the limit %s and refuses %s',
    (field, limit, outside) => {
      expect(parseNumberInput(limit, field)).toEqual({ value: Number(limit) });
      expect(parseNumberInput(outside, field)).toHaveProperty('error');
    },
  );

  it('reads back every amount that formatNumberInput writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1_000_000 }), hundredths => {
        const text = formatNumberInput(hundredths / 100, 'amount');

        expect(parseNumberInput(text, 'amount')).toEqual({
          value: hundredths / 100,
        });
      }),
    );
  });
});
