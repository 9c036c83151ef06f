import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../config/tokens';

/** Returns the height that the tab bar covers at the bottom of a tab screen. */
export function useTabBarInset() {
  return TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
}
