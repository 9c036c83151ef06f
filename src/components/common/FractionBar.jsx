import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';

/** A rounded bar that is filled to `fraction`, from 0 to 1. */
export function FractionBar({ fraction, height = 6, color }) {
  const { colors } = useTheme();
  const shape = { height, rx: height / 2 };
  return (
    <View style={{ height }}>
      <Svg width="100%" height={height}>
        <Rect {...shape} width="100%" fill={colors.chip} />
        {fraction > 0 && (
          <Rect
            {...shape}
            width={`${fraction * 100}%`}
            fill={color ?? colors.chart}
          />
        )}
      </Svg>
    </View>
  );
}
