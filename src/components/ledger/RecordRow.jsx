import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADII, SPACING } from '../../config/tokens';
import { formatDate } from '../../domain/dates';
import { formatMoney, formatNumber, formatOdometer } from '../../domain/format';
import { computeDistanceKm } from '../../domain/records';
import { createUseStyles } from '../../hooks/createUseStyles';
import { selectCurrency } from '../../store/selectors';
import { Badge, BadgeRow } from '../common/Badge';
import { Fill, Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { Caption, Typography } from '../common/Typography';

function DateTile({ timestamp }) {
  const styles = useStyles();
  const date = dayjs(timestamp);
  return (
    <View style={styles.dateTile}>
      <Typography variant="section" color="primary" maxFontSizeMultiplier={1.3}>
        {date.date()}
      </Typography>
      <Typography
        variant="badge"
        color="primary"
        maxFontSizeMultiplier={1.3}
        style={styles.month}
      >
        {date.format('MMM')}
      </Typography>
    </View>
  );
}

function describeDistance(record, previousRecord) {
  if (!previousRecord) {
    return 'Starting point';
  }
  return record.followsMissedCharge
    ? 'After a missed charge'
    : `+${formatOdometer(computeDistanceKm(previousRecord, record))} km`;
}

/** One charge, which opens for editing. `previousRecord` is undefined for the first. */
export const RecordRow = memo(function RecordRow({ record, previousRecord }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const amount = formatMoney(record.amount, useSelector(selectCurrency));
  const energy = `${formatNumber(record.energyKwh, 2)} kWh`;
  const odometer = `${formatOdometer(record.odometerKm)} km`;
  const levels = [
    record.socBefore !== null && `Before ${record.socBefore}%`,
    record.socAfter !== null && `After ${record.socAfter}%`,
  ].filter(Boolean);
  const spokenParts = [
    formatDate(record.chargedAt),
    odometer,
    energy,
    amount,
    ...levels,
    record.note,
  ];

  return (
    <Touchable
      aria-label={`Charge of ${spokenParts.filter(Boolean).join(', ')}`}
      onPress={() => navigation.navigate('Charge', { recordId: record.id })}
    >
      <Row gap={SPACING.gap} align="flex-start" style={styles.row}>
        <DateTile timestamp={record.chargedAt} />
        <Fill>
          <Row isSpread isWrapping>
            <Typography variant="smallFigure">{energy}</Typography>
            <Typography variant="smallFigure" style={styles.amount}>
              {amount}
            </Typography>
          </Row>
          <Row isSpread isWrapping>
            <Caption>{odometer}</Caption>
            <Caption>{describeDistance(record, previousRecord)}</Caption>
          </Row>
          {(levels.length > 0 || record.note !== null) && (
            <View style={styles.details}>
              <BadgeRow>
                {levels.map(level => (
                  <Badge key={level} label={level} />
                ))}
                {record.note !== null && (
                  <Caption numberOfLines={1} style={styles.note}>
                    {record.note}
                  </Caption>
                )}
              </BadgeRow>
            </View>
          )}
        </Fill>
      </Row>
    </Touchable>
  );
});

const useStyles = createUseStyles(colors => ({
  row: { paddingVertical: SPACING.gap },
  dateTile: {
    minWidth: 44,
    alignItems: 'center',
    padding: 4,
    borderRadius: RADII.input,
    backgroundColor: colors.chip,
  },
  month: { marginTop: -3, marginBottom: 2 },
  amount: { marginLeft: 'auto' },
  details: { marginTop: 6 },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
}));
