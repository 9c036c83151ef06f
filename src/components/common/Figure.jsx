import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_VARIANTS } from '../../config/tokens';
import { NO_VALUE } from '../../domain/format';
import { useFontScale } from '../../hooks/useFontScale';
import { estimateTextWidth } from './estimateTextWidth';
import { Typography } from './Typography';

const UNIT_FONT_SIZE = TEXT_VARIANTS.captionStrong.fontSize;

/** A labelled number with a smaller unit. It shrinks to the width that its parent gives it. */
export function Figure({
  label,
  value,
  unit,
  variant = 'figure',
  isOnHero = false,
  style,
}) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const { fontSize } = TEXT_VARIANTS[variant];
  const unitText = unit && value !== NO_VALUE ? `\u00A0${unit}` : '';
  const naturalWidth =
    fontScale *
    (estimateTextWidth(value, fontSize) +
      estimateTextWidth(unitText, UNIT_FONT_SIZE));
  const scale = Math.min(1, availableWidth / naturalWidth);
  const secondaryColor = isOnHero ? 'onHeroSecondary' : 'textSecondary';

  return (
    <View
      accessible
      aria-label={`${label}: ${value === NO_VALUE ? 'none yet' : value}${unitText}`}
      // A hidden screen reports a width of 0, which is not a font size.
      onLayout={event =>
        setAvailableWidth(event.nativeEvent.layout.width || Infinity)
      }
      style={[styles.figure, style]}
    >
      <Typography
        variant={isOnHero ? 'captionStrong' : 'caption'}
        color={secondaryColor}
      >
        {label}
      </Typography>
      <Typography
        variant={variant}
        color={isOnHero ? 'onHero' : 'text'}
        style={{ fontSize: fontSize * scale }}
      >
        {value}
        <Typography
          variant="captionStrong"
          color={secondaryColor}
          style={{ fontSize: UNIT_FONT_SIZE * scale, lineHeight: undefined }}
        >
          {unitText}
        </Typography>
      </Typography>
    </View>
  );
}

/** Shows `figures`, the props of each Figure, in equal columns; one per line under large system text. */
export function FigureRow({ figures, isOnHero }) {
  const isStacked = useFontScale() > 1.4;
  return (
    <View style={[styles.group, !isStacked && styles.row]}>
      {figures.map(figure => (
        <Figure
          key={figure.label}
          isOnHero={isOnHero}
          style={!isStacked && styles.column}
          {...figure}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'space-between' },
  group: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
