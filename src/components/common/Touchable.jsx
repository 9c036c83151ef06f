import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/tokens';

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      // Without the event, which a handler could mistake for its own argument.
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  pressed: { opacity: 0.65 },
});
