// One font file per weight. Never set `fontWeight`: Android would fall back to
// the system font.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const fontVariant = ['tabular-nums'];

export const TEXT_VARIANTS = {
  headlineFigure: {
    fontFamily: FONTS.bold,
    fontSize: 52,
    lineHeight: 60,
    letterSpacing: -1,
    fontVariant,
  },
  largeFigure: {
    fontFamily: FONTS.bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -0.5,
    fontVariant,
  },
  figure: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, fontVariant },
  smallFigure: {
    fontFamily: FONTS.semiBold,
    fontSize: 16,
    lineHeight: 22,
    fontVariant,
  },
  display: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
};

export const SPACING = { margin: 20, gap: 12, padding: 16 };
export const RADII = { hero: 30, card: 20, button: 16, input: 12, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;
export const FLOATING_SHADOW = '0 6px 16px rgba(0, 12, 41, 0.25)';
