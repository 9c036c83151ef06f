// Upper bounds of Inter's bold advance widths, as a fraction of the font size.
const NARROW_EM = 0.3;
const DIGIT_EM = 0.66;
const WIDE_EM = 1.02;

function getCharacterEm(character) {
  if (/[\s.,’]/.test(character)) {
    return NARROW_EM;
  }
  return /[\da-ln-vx-z¥$£+−/]/.test(character) ? DIGIT_EM : WIDE_EM;
}

/** Estimates the width in points of a figure or short label before it is laid out. */
export function estimateTextWidth(text, fontSize) {
  const totalEm = [...text].reduce(
    (sum, character) => sum + getCharacterEm(character),
    0,
  );
  return totalEm * fontSize;
}
