import { useTheme } from 'react-native-paper';
import Svg, { Path, Rect } from 'react-native-svg';

/** The app icon. The native projects hold the same shapes. */
export function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={28} fill={colors.accent} />
      <Path d="M54,18L29,54H45L41,78L67,41H51Z" fill={colors.onAccent} />
    </Svg>
  );
}
