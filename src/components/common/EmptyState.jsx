import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/tokens';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

/** Centers an icon and a message in the free space. `children` are its actions. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={80} isRound />
      <View style={styles.textGroup}>
        <Typography variant="section" role="heading" style={styles.text}>
          {title}
        </Typography>
        {message && (
          <Typography color="textSecondary" style={styles.text}>
            {message}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.margin,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 28,
  },
  textGroup: { gap: 6, maxWidth: 320 },
  text: { textAlign: 'center' },
});
