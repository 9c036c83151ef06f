import { useTheme } from 'react-native-paper';
import { Rect } from 'react-native-svg';

const MAX_BAR_WIDTH = 32;
// A value of 0 keeps a visible bar, unlike a null value, which is an empty slot.
const MIN_BAR_HEIGHT = 2;

export function BarSeries({ layout, values, selectedIndex }) {
  const { colors } = useTheme();
  const width = Math.min(layout.slotWidth * 0.68, MAX_BAR_WIDTH);

  return values.map((value, index) => {
    if (value === null) {
      return null;
    }
    const height = Math.max(
      layout.bottom - layout.scaleY(value),
      MIN_BAR_HEIGHT,
    );
    return (
      <Rect
        key={index}
        x={layout.getCenterX(index) - width / 2}
        y={layout.bottom - height}
        width={width}
        height={height}
        rx={Math.min(4, height / 2)}
        fill={colors.chart}
        opacity={index === selectedIndex ? 1 : 0.45}
      />
    );
  });
}
