import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Glyph } from './Glyph';

export function IconTile({
  icon,
  size = 40,
  isAccent = false,
  isRound = false,
}) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: isAccent ? colors.accent : colors.chip,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Glyph
        icon={icon}
        size={Math.round(size * 0.53)}
        color={isAccent ? 'onAccent' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
