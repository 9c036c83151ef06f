import { View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

/** A decorative Material Design icon in the palette color named `color`. */
export function Glyph({ icon, size = 20, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Icon
        source={icon}
        size={size}
        color={colors[color]}
        allowFontScaling={false}
      />
    </View>
  );
}
