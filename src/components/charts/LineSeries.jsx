import { area, line } from 'd3-shape';
import { useTheme } from 'react-native-paper';
import { Circle, Line, Path } from 'react-native-svg';

/** A null value is a gap in the line. `average` is drawn dashed unless it is null. */
export function LineSeries({ layout, values, selectedIndex, average }) {
  const { colors } = useTheme();
  const { scaleY, getCenterX } = layout;
  const getX = (_, index) => getCenterX(index);
  const isDefined = value => value !== null;
  const selectedX = getCenterX(selectedIndex);

  return (
    <>
      <Path
        d={area(getX, layout.bottom, scaleY).defined(isDefined)(values) ?? ''}
        fill={colors.chart}
        opacity={0.12}
      />

      <Line
        x1={selectedX}
        x2={selectedX}
        y1={layout.top}
        y2={layout.bottom}
        stroke={colors.chart}
        opacity={0.35}
      />
      {average !== null && (
        <Line
          x1={layout.left}
          x2={layout.right}
          y1={scaleY(average)}
          y2={scaleY(average)}
          stroke={colors.outline}
          strokeDasharray="4 4"
        />
      )}
      <Path
        d={line(getX, scaleY).defined(isDefined)(values) ?? ''}
        fill="none"
        stroke={colors.chart}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {values.map(
        (value, index) =>
          isDefined(value) && (
            <Circle
              key={index}
              cx={getCenterX(index)}
              cy={scaleY(value)}
              r={index === selectedIndex ? 6 : 3}
              fill={colors.chart}
              stroke={colors.card}
              strokeWidth={index === selectedIndex ? 2 : 0}
            />
          ),
      )}
    </>
  );
}
