import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, BadgeRow } from '../../components/common/Badge';
import { LinkButton } from '../../components/common/Button';
import { Card, Divider } from '../../components/common/Card';
import { FractionBar } from '../../components/common/FractionBar';
import { Glyph } from '../../components/common/Glyph';
import { Fill, Row } from '../../components/common/Row';
import { Touchable } from '../../components/common/Touchable';
import { Footnote, Typography } from '../../components/common/Typography';
import {
  RangeDisclaimer,
  RangeSummary,
} from '../../components/ledger/RangeSummary';
import { SPACING } from '../../config/tokens';
import { formatNumber } from '../../domain/format';
import {
  findRecordMissingSocAfter,
  getStageName,
  TRUSTED_TARGETS,
} from '../../domain/range';
import { selectRangeEstimate } from '../../store/selectors';

// Keeps each stage name on one line on a narrow phone.
const MIN_SEGMENT_WIDTHS = [90, 80, 60];

function StageProgress({ progress }) {
  return (
    <Row gap={6} align="flex-start">
      {progress.map((fraction, index) => (
        <Fill
          key={getStageName(index + 1)}
          style={[styles.segment, { minWidth: MIN_SEGMENT_WIDTHS[index] }]}
        >
          <FractionBar fraction={fraction} />
          <Footnote maxFontSizeMultiplier={1}>
            {index + 1} {getStageName(index + 1)}
          </Footnote>
        </Fill>
      ))}
    </Row>
  );
}

function TargetBadges({ range }) {
  const targets = [
    [range.validCycles, TRUSTED_TARGETS.cycleCount, ' cycles'],
    [Math.floor(range.coveredKm), TRUSTED_TARGETS.distanceKm, ' km'],
    [range.coveredSocPct, TRUSTED_TARGETS.socPct, '%'],
  ];
  return (
    <BadgeRow>
      {targets.map(([value, target, unit]) =>
        value >= target ? (
          <Badge
            key={unit}
            tone="success"
            icon="check"
            label={formatNumber(value) + unit}
          />
        ) : (
          <Badge key={unit} label={`${value} of ${target}${unit}`} />
        ),
      )}
    </BadgeRow>
  );
}

export function RangeCard({ records }) {
  const navigation = useNavigation();
  const range = useSelector(selectRangeEstimate);
  const incompleteRecord = findRecordMissingSocAfter(records);

  return (
    <Card>
      <Touchable
        accessibilityHint="Opens your driving cycles"
        style={styles.content}
        onPress={() => navigation.navigate('Cycles')}
      >
        <RangeSummary title="Real range" range={range} />
        <StageProgress progress={range.progress} />
        <Row>
          <Glyph icon="arrow-right-circle" size={18} />
          <Fill>
            <Typography variant="label" color="primary">
              {range.nextStep}
            </Typography>
          </Fill>
        </Row>
        {range.stage < 3 && records.length > 0 && (
          <TargetBadges range={range} />
        )}
        {range.stage > 1 && <RangeDisclaimer />}
      </Touchable>
      {incompleteRecord && (
        <View style={styles.prompt}>
          <Divider />
          <LinkButton
            icon="battery-plus-outline"
            label="Add battery % after your last charge"
            onPress={() =>
              navigation.navigate('Charge', {
                recordId: incompleteRecord.id,
                focusName: 'socAfter',
              })
            }
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap },
  segment: { gap: 5 },

  prompt: { marginBottom: -SPACING.gap, gap: 2 },
});
