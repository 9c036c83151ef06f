import { roundDigits } from './fixedPoint';
import { formatNumber } from './format';
import { isWithinLimits, NUMBER_LIMITS } from './limits';

const MAX_INPUT_LENGTH = 40;
const DIGIT_SPACING_PATTERN = /(\d)[\s'’]+(?=\d)/g;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Captures the grouped digits, the separator and, after the other mark, the fraction.
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THREE_DIGITS_AFTER_MARK_PATTERN = /^\d+[.,]\d{3}$/;

const SOC_INPUT = {
  example: '80',
  limitMessage: 'Enter a whole number from 0 to 100',
};
const FIELD_INPUTS = {
  odometerKm: {
    example: '12345.6',
    requiredMessage: 'Enter the odometer reading',
    limitMessage: `Odometer must be between 0 and ${formatNumber(NUMBER_LIMITS.odometerKm.max)} km`,
  },
  energyKwh: {
    example: '38.4',
    requiredMessage: 'Enter the energy charged',
    limitMessage: `Energy must be above 0 and at most ${NUMBER_LIMITS.energyKwh.max} kWh`,
  },
  amount: {
    example: '22.50',
    requiredMessage: 'Enter the amount, or 0 if it was free',
    limitMessage: `Amount must be between 0 and ${formatNumber(NUMBER_LIMITS.amount.max)}`,
  },
  socBefore: SOC_INPUT,
  socAfter: SOC_INPUT,
  batteryKwh: {
    example: '62',
    limitMessage: `Usable battery must be between ${NUMBER_LIMITS.batteryKwh.min} and ${NUMBER_LIMITS.batteryKwh.max} kWh`,
  },
};
const AMBIGUOUS_AMOUNT_MESSAGE =
  'Type the amount without a thousands separator and with at most 2 decimals';

function splitUngrouped(text) {
  const match = UNGROUPED_PATTERN.exec(text);
  return match && /\d/.test(text)
    ? { wholeDigits: match[1], fractionDigits: match[2] ?? '' }
    : null;
}

function splitGrouped(text) {
  const match = GROUPED_PATTERN.exec(text);
  return (
    match && {
      wholeDigits: match[1].replaceAll(match[2], ''),
      fractionDigits: match[3] ?? '',
    }
  );
}

/** Returns `{ wholeDigits, fractionDigits }`, or null when `text` is not a number. */
function splitDigits(text, field) {
  if (field === 'odometerKm' && THREE_DIGITS_AFTER_MARK_PATTERN.test(text)) {
    return splitGrouped(text);
  }
  return splitUngrouped(text) ?? splitGrouped(text);
}

/**
 * Parses typed `text` for `field`, a key of `NUMBER_LIMITS`. Returns `{ value }`,
 * where a blank optional field is null, or `{ error }` with the owner's message.
 */
export function parseNumberInput(text, field) {
  const { decimals, isRequired } = NUMBER_LIMITS[field];
  const { example, requiredMessage, limitMessage } = FIELD_INPUTS[field];
  if (text.length > MAX_INPUT_LENGTH) {
    return { error: limitMessage };
  }

  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(DIGIT_SPACING_PATTERN, '$1');
  if (normalizedText === '') {
    return isRequired ? { error: requiredMessage } : { value: null };
  }
  if (
    field === 'amount' &&
    THREE_DIGITS_AFTER_MARK_PATTERN.test(normalizedText)
  ) {
    return { error: AMBIGUOUS_AMOUNT_MESSAGE };
  }

  const digits = splitDigits(normalizedText, field);
  if (!digits) {
    return { error: `Enter just the number, like ${example}` };
  }
  const value = roundDigits(
    digits.wholeDigits,
    digits.fractionDigits,
    decimals,
  );
  const isFractionalInteger =
    decimals === 0 && Number(digits.fractionDigits) !== 0;
  return isWithinLimits(value, field) && !isFractionalInteger
    ? { value }
    : { error: limitMessage };
}

/** Returns the field text that `parseNumberInput` reads back as `value`. */
export function formatNumberInput(value, field) {
  if (value === null) {
    return '';
  }
  return field === 'amount' && !Number.isInteger(value)
    ? value.toFixed(2)
    : String(value);
}
