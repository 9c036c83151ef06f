export function toTenths(value) {
  return Math.round(value * 10);
}

export function toHundredths(value) {
  return Math.round(value * 100);
}

/**
 * Returns `numerator / denominator`, rounded half away from zero to `decimals`
 * digits, or null when `denominator` is 0. Both operands are integers (Number
 * or BigInt), and `denominator` is not negative.
 */
export function roundRatio(numerator, denominator, decimals) {
  const divisor = BigInt(denominator);
  if (divisor === 0n) {
    return null;
  }
  const scale = 10 ** decimals;
  const dividend = BigInt(numerator) * BigInt(scale);
  const signedDivisor = dividend < 0n ? -divisor : divisor;
  // BigInt division truncates toward zero, so adding half a divisor rounds.
  return Number((2n * dividend + signedDivisor) / (2n * divisor)) / scale;
}

/** Rounds the decimal `wholeDigits.fractionDigits` half up to `decimals` digits. */
export function roundDigits(wholeDigits, fractionDigits, decimals) {
  const paddedDigits = fractionDigits.padEnd(decimals + 1, '0');
  const truncated = Number(wholeDigits + paddedDigits.slice(0, decimals));
  const carry = paddedDigits[decimals] >= '5' ? 1 : 0;
  return (truncated + carry) / 10 ** decimals;
}

/**
 * Returns the change from `previous` to `current` in percent with 1 decimal.
 * Each is an integer `{ numerator, denominator }` ratio. The result is null
 * when either ratio is undefined or `previous` is 0.
 */
export function computeChangePct(current, previous) {
  if (previous.denominator === 0) {
    return null;
  }
  const scaledCurrent =
    BigInt(current.numerator) * BigInt(previous.denominator);
  const scaledPrevious =
    BigInt(previous.numerator) * BigInt(current.denominator);
  return roundRatio((scaledCurrent - scaledPrevious) * 100n, scaledPrevious, 1);
}
