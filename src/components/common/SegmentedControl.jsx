import { View } from 'react-native';
import { RADII } from '../../config/tokens';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useServices } from '../../hooks/useServices';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** `options` are `{ value, label }`. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isOnCard = false,
}) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnCard && styles.trackOnCard]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => {
              haptics.signalSelection();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Typography
                variant="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADII.button,
    backgroundColor: colors.card,
  },
  trackOnCard: { backgroundColor: colors.background },
  target: { flex: 1 },
  segment: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.primary },
}));
