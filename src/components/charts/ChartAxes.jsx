import { max } from 'd3-array';
import { useTheme } from 'react-native-paper';
import { G, Line, Text } from 'react-native-svg';
import { FONTS } from '../../config/tokens';
import { estimateTextWidth } from '../common/estimateTextWidth';
import { AXIS_FONT_SIZE, CHART_HEIGHT } from './chartLayout';

/** Grid lines with their values, and as many of `labels` as fit, counted back from the last. */
export function ChartAxes({ layout, labels }) {
  const { colors } = useTheme();
  const textProps = {
    fill: colors.textSecondary,
    fontFamily: FONTS.regular,
    fontSize: AXIS_FONT_SIZE,
  };
  const labelWidth = max(labels, label =>
    estimateTextWidth(label, AXIS_FONT_SIZE),
  );
  const labelStep = Math.ceil((labelWidth + 4) / layout.slotWidth);

  return (
    <>
      {layout.ticks.map(({ y, label }) => (
        <G key={label}>
          <Line
            x1={layout.left}
            x2={layout.right}
            y1={y}
            y2={y}
            stroke={colors.divider}
          />
          <Text {...textProps} x={layout.axisWidth} y={y + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {labels.map(
        (label, index) =>
          (labels.length - 1 - index) % labelStep === 0 && (
            <Text
              {...textProps}
              key={label}
              x={Math.min(
                layout.getCenterX(index),
                layout.right - labelWidth * 0.42,
              )}
              y={CHART_HEIGHT - 5}
              textAnchor="middle"
            >
              {label}
            </Text>
          ),
      )}
    </>
  );
}
