import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns the factor by which the system enlarges the app's text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, useTheme().maxFontScale);
}
