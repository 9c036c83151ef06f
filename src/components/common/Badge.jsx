import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../config/palette';
import { RADII } from '../../config/tokens';
import { Glyph } from './Glyph';
import { Row } from './Row';
import { Typography } from './Typography';

export function Badge({ label, icon, tone = 'info' }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <Row
      gap={4}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <Glyph icon={icon} size={14} color={color} />}
      <Typography variant="badge" color={color} style={styles.label}>
        {label}
      </Typography>
    </Row>
  );
}

export function BadgeRow({ children }) {
  return (
    <Row gap={6} rowGap={6} isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
