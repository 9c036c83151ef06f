import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/tokens';
import { Badge } from './Badge';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import { Fill, Row } from './Row';
import { Touchable } from './Touchable';
import { Caption, Typography } from './Typography';

/** An optional icon tile, a title with an optional subtitle, then `children`. */
export function InfoRow({ icon, title, subtitle, children }) {
  return (
    <Row gap={SPACING.gap} style={styles.row}>
      {icon && <IconTile icon={icon} />}
      <Fill>
        <Typography variant="bodyStrong">{title}</Typography>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Fill>
      {children}
    </Row>
  );
}

function Accessory({ isBusy, isLocked, isChecked }) {
  const { colors } = useTheme();
  if (isBusy) {
    return <ActivityIndicator color={colors.primary} />;
  }
  if (isLocked) {
    return <Badge icon="lock" label="Pro" />;
  }
  if (isChecked === undefined) {
    return <Glyph icon="chevron-right" color="textSecondary" />;
  }
  return isChecked ? (
    <Glyph icon="radiobox-marked" size={22} />
  ) : (
    <Glyph icon="radiobox-blank" size={22} color="outline" />
  );
}

/** A pressable InfoRow. Passing `isChecked` makes it a radio option. */
export function ListRow({
  icon,
  title,
  subtitle,
  isBusy,
  isLocked,
  isChecked,
  onPress,
}) {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={[title, subtitle, isLocked && 'needs Pro']
        .filter(Boolean)
        .join(', ')}
      aria-checked={isChecked}
      aria-busy={isBusy}
      onPress={onPress}
    >
      <InfoRow icon={icon} title={title} subtitle={subtitle}>
        <Accessory isBusy={isBusy} isLocked={isLocked} isChecked={isChecked} />
      </InfoRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
});
