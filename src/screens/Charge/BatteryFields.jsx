import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/common/Card';
import { FieldError, NumberField } from '../../components/common/FormField';
import { Glyph } from '../../components/common/Glyph';
import { WarningNotice } from '../../components/common/Notice';
import { Fill, Row } from '../../components/common/Row';
import { Caption, Typography } from '../../components/common/Typography';
import { getCycleWarning } from '../../domain/chargeWarnings';
import { selectRangeEstimate } from '../../store/selectors';

export function BatteryFields({ draft, previousRecord, focusesAfter }) {
  const { fullRangeKm } = useSelector(selectRangeEstimate);
  const hasCycle = previousRecord !== null && draft.odometerKm !== null;

  return (
    <>
      <Card style={styles.card}>
        <Row gap={6}>
          <Glyph icon="battery-charging-70" />
          <Fill>
            <Typography variant="bodyStrong" role="heading">
              Battery levels (for range)
            </Typography>
          </Fill>
        </Row>
        <Caption>
          Optional. The drop from one charge to the next shows how far a full
          battery takes you.
        </Caption>
        <View style={styles.fields}>
          <Row gap={10}>
            <Fill>
              <NumberField
                isOnCard
                name="socBefore"
                label="Before"
                aria-label="Battery % before"
                unit="%"
                nextName="socAfter"
              />
            </Fill>
            <Fill>
              <NumberField
                isOnCard
                name="socAfter"
                label="After"
                aria-label="Battery % after"
                unit="%"
                autoFocus={focusesAfter}
              />
            </Fill>
          </Row>
          <FieldError name="socBefore" />
          <FieldError name="socAfter" />
        </View>
      </Card>
      {hasCycle && (
        <WarningNotice
          message={getCycleWarning(previousRecord, draft, fullRangeKm)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  fields: { marginTop: 3 },
});
