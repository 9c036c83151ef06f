import { useWindowDimensions } from 'react-native';
import { SPACING } from '../config/tokens';

export function getCardContentWidth(screenWidth) {
  return screenWidth - 2 * (SPACING.margin + SPACING.padding);
}

export function useCardContentWidth() {
  return getCardContentWidth(useWindowDimensions().width);
}
