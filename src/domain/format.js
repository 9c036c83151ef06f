import { roundRatio, toHundredths } from './fixedPoint';

export const NO_VALUE = '—';

/** Formats `value`, which has at most 2 decimals, with thousands separators. */
export function formatNumber(value, decimals = 0) {
  if (value === null) {
    return NO_VALUE;
  }
  const rounded = roundRatio(toHundredths(value), 100, decimals);
  const [wholeDigits, fractionDigits] = rounded.toFixed(decimals).split('.');
  const groupedDigits = wholeDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return decimals === 0 ? groupedDigits : `${groupedDigits}.${fractionDigits}`;
}

export function formatMoney(value, currency, decimals = 2) {
  if (value === null) {
    return NO_VALUE;
  }
  // A symbol that ends in a letter or digit, such as CHF, needs a gap.
  const separator = /[a-zł\d]$/i.test(currency) ? '\u00A0' : '';
  return currency + separator + formatNumber(value, decimals);
}

export function formatCompactMoney(value, currency) {
  return formatMoney(value, currency, Number.isInteger(value) ? 0 : 2);
}

export function formatOdometer(valueKm) {
  return formatNumber(valueKm, Number.isInteger(valueKm) ? 0 : 1);
}

export function formatChange(changePct) {
  if (changePct === null) {
    return NO_VALUE;
  }
  const magnitude = `${formatNumber(Math.abs(changePct), 1)}%`;
  if (changePct === 0) {
    return magnitude;
  }
  return (changePct > 0 ? '+' : '−') + magnitude;
}

/** Formats `count` with `noun` or its regular plural: "1 charge", "2 charges". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
