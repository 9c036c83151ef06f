import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, SPACING } from '../../config/tokens';
import { useFontScale } from '../../hooks/useFontScale';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { Button } from '../common/Button';

/** Returns the height that the tab bar and the floating button cover together. */
export function useFloatingButtonInset() {
  return useTabBarInset() + SPACING.padding + 32 + 22 * useFontScale();
}

export function AddChargeButton({ style }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="accent"
      icon="plus"
      label="Add charge"
      onPress={() => navigation.navigate('Charge')}
      style={style}
    />
  );
}

export function FloatingAddChargeButton() {
  const bottom = useTabBarInset() + SPACING.padding;
  return <AddChargeButton style={[styles.floating, { bottom }]} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: SPACING.margin,
    paddingRight: SPACING.margin,
    boxShadow: FLOATING_SHADOW,
  },
});
