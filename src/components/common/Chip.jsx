import { MIN_TOUCH_SIZE, RADII } from '../../config/tokens';
import { createUseStyles } from '../../hooks/createUseStyles';
import { Glyph } from './Glyph';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A pill-shaped control. A compact one is drawn smaller than its touch target. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isCompact = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <Row
        gap={6}
        style={[
          styles.pill,
          isCompact && styles.compact,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Glyph icon={icon} size={18} color={color} />}
        <Typography
          variant={isCompact ? 'badge' : 'label'}
          color={color}
          style={styles.label}
        >
          {label}
        </Typography>
        {trailingIcon && <Glyph icon={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  target: { flexShrink: 1, maxWidth: '100%' },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.chip,
  },
  compact: { minHeight: 32, paddingHorizontal: 11 },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
