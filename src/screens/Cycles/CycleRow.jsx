import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Row } from '../../components/common/Row';
import { Touchable } from '../../components/common/Touchable';
import { Caption, Typography } from '../../components/common/Typography';
import { SPACING } from '../../config/tokens';
import { formatDateRange } from '../../domain/dates';
import { formatNumber, formatOdometer } from '../../domain/format';
import { computeImpliedRangeKm } from '../../domain/range';
import { INVALID_REASON_MESSAGES } from './cycleMessages';

/** One cycle. It opens the record that holds, or lacks, the value to correct. */
export function CycleRow({ cycle, fromRecord, toRecord }) {
  const navigation = useNavigation();
  const recordId =
    cycle.invalidReason === 'missingAfter' ? fromRecord.id : toRecord.id;
  const distance = `${formatOdometer(cycle.distanceKm)} km`;

  return (
    <Touchable
      style={styles.row}
      accessibilityHint="Opens the charge"
      onPress={() => navigation.navigate('Charge', { recordId })}
    >
      <Row isSpread isWrapping>
        <Typography variant="smallFigure">
          {cycle.socUsedPct > 0
            ? `${distance} on ${cycle.socUsedPct}%`
            : distance}
        </Typography>
        {cycle.valid ? (
          <Badge
            tone="success"
            label={`${formatNumber(computeImpliedRangeKm(cycle))} km range`}
          />
        ) : (
          <Badge tone="warning" label="Didn't count" />
        )}
      </Row>
      <Row isSpread isWrapping>
        <Caption>
          {formatDateRange(fromRecord.chargedAt, toRecord.chargedAt)}
        </Caption>
        {cycle.socUsedPct !== null && (
          <Caption>
            {fromRecord.socAfter}% → {toRecord.socBefore}%
          </Caption>
        )}
      </Row>
      {!cycle.valid && (
        <Typography variant="captionStrong" color="warning">
          {INVALID_REASON_MESSAGES[cycle.invalidReason].cause}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: SPACING.gap },
});
