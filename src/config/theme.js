import { DefaultTheme as PaperTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './palette';
import { FONTS } from './tokens';

const PAPER_FONTS = Object.fromEntries(
  Object.entries(PaperTheme.fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily: FONTS.regular,
      fontWeight: undefined,
      letterSpacing: 0,
    },
  ]),
);

/** Builds a Paper theme whose `colors` hold the app's palette. */
function buildTheme(palette, isDark) {
  return {
    ...PaperTheme,
    dark: isDark,
    fonts: PAPER_FONTS,
    maxFontScale: 2,
    colors: {
      ...PaperTheme.colors,
      ...palette,
      // The Material roles that the Paper components in use read.
      surface: palette.background,
      surfaceVariant: palette.chip,
      onSurface: palette.text,
      onSurfaceVariant: palette.textSecondary,
    },
  };
}

export const lightTheme = buildTheme(LIGHT_COLORS, false);
export const darkTheme = buildTheme(DARK_COLORS, true);

/** A shared image looks the same on every phone. */
export const imageTheme = { ...lightTheme, maxFontScale: 1 };

export function buildNavigationTheme({ dark, colors }) {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular },
      medium: { fontFamily: FONTS.medium },
      bold: { fontFamily: FONTS.semiBold },
      heavy: { fontFamily: FONTS.bold },
    },
  };
}
