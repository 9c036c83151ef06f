import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../config/tokens';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

// Footer buttons stay above the keyboard, where larger ones would hide the form.
const MAX_LABEL_SCALE = 1.5;

const VARIANTS = {
  filled: { color: 'onPrimary', background: 'primary' },
  accent: { color: 'onAccent', background: 'accent' },
  tonal: { color: 'primary', background: 'chip' },
  text: { color: 'primary' },
  destructive: { color: 'onError', background: 'error' },
  destructiveOutlined: { color: 'error', border: 'outline' },
};

export function Button({
  label,
  icon,
  variant = 'filled',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { color, background, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'text' && styles.tall,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },

        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Glyph icon={icon} color={color} />}
      <Typography
        variant="button"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isDisabled = false,
  onPress,
  style,
}) {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, style]}
    >
      <Glyph icon={icon} size={24} color={color} />
    </Touchable>
  );
}

export function LinkButton({ label, icon, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      {icon && <Glyph icon={icon} size={18} />}
      <Typography variant="label" color="primary" style={styles.linkLabel}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  tall: { minHeight: 54 },

  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
  },
  linkLabel: { flexShrink: 1 },
});
