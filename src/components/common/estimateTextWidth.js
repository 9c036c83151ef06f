import { sum } from 'd3-array';

// Advance widths of Inter's bold and tabular glyphs, as a fraction of the font
// size. The first matching pattern applies; any other character is wide.
const CHARACTER_WIDTHS = [
  [/[\s.,’fijlrt/]/, 0.31],
  [/[a-ln-vx-z]/, 0.6],
  [/[\d¥$£+−*]/, 0.66],
  [/[A-LN-VX-Z€]/, 0.74],
];
const WIDE_CHARACTER_WIDTH = 1.02;

function getCharacterWidth(character) {
  const [, width] =
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character)) ?? [];
  return width ?? WIDE_CHARACTER_WIDTH;
}

/** Estimates the width in points of a figure or short label before it is laid out. */
export function estimateTextWidth(text, fontSize) {
  return sum(text, getCharacterWidth) * fontSize;
}
