import { max } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_VARIANTS } from '../../config/tokens';
import { NO_VALUE } from '../../domain/format';
import { useFontScale } from '../../hooks/useFontScale';
import { estimateTextWidth } from './estimateTextWidth';
import { Typography } from './Typography';

const CAPTION_FONT_SIZE = TEXT_VARIANTS.caption.fontSize;
// A label that would need to be smaller than this wraps instead.
const MIN_LABEL_SCALE = 0.82;
const MAX_FONT_SCALE_FOR_COLUMNS = 1.4;

function formatUnit({ value, unit }) {
  return unit && value !== NO_VALUE ? `\u00A0${unit}` : '';
}

/** Returns the factors by which the labels and values of `figures` shrink to fit `width`. */
function computeScales(figures, fontSize, width) {
  const labelWidth = max(figures, ({ label }) =>
    estimateTextWidth(label, CAPTION_FONT_SIZE),
  );
  const valueWidth = max(
    figures,
    figure =>
      estimateTextWidth(figure.value, fontSize) +
      estimateTextWidth(formatUnit(figure), CAPTION_FONT_SIZE),
  );
  return {
    labelScale: Math.max(MIN_LABEL_SCALE, Math.min(1, width / labelWidth)),
    valueScale: Math.min(1, width / valueWidth),
  };
}

/**
 * A labelled number with a smaller unit. It shrinks to the width that its parent
 * gives it, in step with `siblings`: the figures of its row, itself included.
 */
export function Figure({
  label,
  value,
  unit,
  siblings = [{ label, value, unit }],
  variant = 'figure',
  isOnHero = false,
  style,
}) {
  const [width, setWidth] = useState(Infinity);
  const { fontSize } = TEXT_VARIANTS[variant];
  const availableWidth = width / useFontScale();
  const { labelScale, valueScale } = computeScales(
    siblings,
    fontSize,
    availableWidth,
  );
  // The unit shrinks only for its own figure, so that it stays legible.
  const unitScale = computeScales(
    [{ label, value, unit }],
    fontSize,
    availableWidth,
  ).valueScale;
  const unitText = formatUnit({ value, unit });
  const secondaryColor = isOnHero ? 'onHeroSecondary' : 'textSecondary';

  return (
    <View
      accessible
      aria-label={`${label}: ${value === NO_VALUE ? 'none yet' : value}${unitText}`}
      // A hidden screen reports a width of 0, which gives no usable font size.
      onLayout={event => setWidth(event.nativeEvent.layout.width || Infinity)}
      style={[styles.figure, style]}
    >
      <Typography
        variant={isOnHero ? 'captionStrong' : 'caption'}
        color={secondaryColor}
        style={{ fontSize: CAPTION_FONT_SIZE * labelScale }}
      >
        {label}
      </Typography>
      <Typography
        variant={variant}
        color={isOnHero ? 'onHero' : 'text'}
        style={{ fontSize: fontSize * valueScale }}
      >
        {value}
        <Typography
          variant="captionStrong"
          color={secondaryColor}
          style={[styles.unit, { fontSize: CAPTION_FONT_SIZE * unitScale }]}
        >
          {unitText}
        </Typography>
      </Typography>
    </View>
  );
}

/** Shows `figures`, the props of each Figure, in equal columns, or one per line under large system text. */
export function FigureRow({ figures, isOnHero }) {
  const hasColumns = useFontScale() <= MAX_FONT_SCALE_FOR_COLUMNS;
  return (
    <View style={[styles.group, hasColumns && styles.row]}>
      {figures.map(figure => (
        <Figure
          key={figure.label}
          siblings={figures}
          isOnHero={isOnHero}
          style={hasColumns && styles.column}
          {...figure}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'space-between' },
  // Inherits the value's line height, which its own would otherwise replace.
  unit: { lineHeight: undefined },
  group: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
