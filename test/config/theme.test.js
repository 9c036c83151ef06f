import { DARK_COLORS, LIGHT_COLORS, TONES } from '../../src/config/palette';

const SURFACES = ['background', 'card', 'overlay'];
const TEXT_PAIRS = [
  ...SURFACES.flatMap(surface =>
    ['text', 'textSecondary', 'primary', 'error', 'warning'].map(color => [
      color,
      surface,
    ]),
  ),
  ...Object.values(TONES).flatMap(({ color, background }) => [
    [color, background],
    ['primary', background],
  ]),
  ['textSecondary', 'tabBar'],
  ['primary', 'tabBar'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onError', 'error'],
  ['onHero', 'hero'],
  ['onHeroSecondary', 'hero'],
];

/** The WCAG 2 relative luminance of a #RRGGBB color. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_, colors) => {
  it.each(TEXT_PAIRS)(
    'has 4.5:1 contrast for %s on %s',
    (color, background) => {
      expect(
        computeContrast(colors[color], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('has 3:1 contrast for chart marks and outlines on a card', () => {
    for (const color of [colors.chart, colors.outline, ...colors.series]) {
      expect(computeContrast(color, colors.card)).toBeGreaterThanOrEqual(3);
    }
  });
});
