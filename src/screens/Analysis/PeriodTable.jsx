import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card, Divider } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import {
  Caption,
  Footnote,
  Typography,
} from '../../components/common/Typography';
import { BaselineFootnote } from '../../components/ledger/BaselineFootnote';
import { formatMetric, METRICS } from '../../components/ledger/metricFormats';
import { SPACING } from '../../config/tokens';
import { formatPeriodToDate, isCurrentPeriod } from '../../domain/periods';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectCurrency } from '../../store/selectors';
import { COLUMNS, fitGrid, formatCells, getFootnoteMarker } from './periodGrid';

const ROWS_PER_PAGE = 12;
const NARROW_PADDING = 10;

function GridHeader({ grid: { headers, widths, headerFontSize } }) {
  return (
    <Row aria-hidden gap={0} align="flex-end" style={styles.header}>
      {headers.map((header, index) => (
        <Footnote
          key={header}
          style={[
            { flex: widths[index], fontSize: headerFontSize },
            index > 0 && styles.number,
          ]}
        >
          {header}
        </Footnote>
      ))}
    </Row>
  );
}

function GridRow({ period, currency, today, grid }) {
  const { widths, fontSize, headerFontSize } = grid;
  const [label, ...values] = formatCells(period, currency);
  return (
    <Row gap={0}>
      <View style={{ flex: widths[0] }}>
        <Typography variant="captionStrong" style={{ fontSize }}>
          {label}
        </Typography>
        {isCurrentPeriod(period.periodKey, today) && (
          <Footnote style={{ fontSize: headerFontSize }}>so far</Footnote>
        )}
      </View>
      {values.map((value, index) => (
        <Typography
          key={COLUMNS[index].metricName}
          variant="caption"
          style={[styles.number, { flex: widths[index + 1], fontSize }]}
        >
          {value}
        </Typography>
      ))}
    </Row>
  );
}

function StackedRow({ period, currency, today }) {
  const format = metricName => formatMetric(metricName, period, currency);
  return (
    <>
      <Row isSpread isWrapping>
        <Typography variant="label">
          {formatPeriodToDate(period.periodKey, today, 'medium') +
            getFootnoteMarker(period)}
        </Typography>
        <Typography variant="label">{format('totalAmount')}</Typography>
      </Row>
      <Caption>
        {format('totalEnergyKwh')} · {format('distanceKm')}
      </Caption>
      {period.costPer100Km !== null && (
        <Caption>
          {format('costPer100Km')} · {format('energyPer100Km')} per 100 km
        </Caption>
      )}
    </>
  );
}

function describePeriod(period, currency, today) {
  const figures = COLUMNS.map(
    ({ metricName }) =>
      `${METRICS[metricName].label} ${formatMetric(metricName, period, currency)}`,
  );
  return `${formatPeriodToDate(period.periodKey, today)}: ${figures.join(', ')}`;
}

/** The newest `periods` as a grid, or as stacked rows when six columns would be illegible. */
export function PeriodTable({ periods, unitLabel, today }) {
  const currency = useSelector(selectCurrency);
  const padding = useIsNarrow() ? NARROW_PADDING : SPACING.padding;
  const contentWidth = useCardContentWidth() + 2 * (SPACING.padding - padding);
  const availableWidth = contentWidth / useFontScale();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const shownPeriods = periods.slice(-rowCount).reverse();

  const grid = fitGrid({
    periods: shownPeriods,
    unitLabel,
    currency,
    availableWidth,
  });
  const PeriodRow = grid ? GridRow : StackedRow;

  return (
    <Card style={[styles.card, { paddingHorizontal: padding }]}>
      {grid && <GridHeader grid={grid} />}
      {shownPeriods.map((period, index) => (
        <Fragment key={period.periodKey}>
          {(grid || index > 0) && <Divider />}
          <View
            accessible
            aria-label={describePeriod(period, currency, today)}
            style={styles.row}
          >
            <PeriodRow
              period={period}
              currency={currency}
              today={today}
              grid={grid}
            />
          </View>
        </Fragment>
      ))}
      <BaselineFootnote
        metricsList={shownPeriods}
        marker="* "
        style={styles.footnote}
      />
      {rowCount < periods.length && (
        <Button
          variant="text"
          label="Show earlier"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  header: { paddingVertical: 8 },
  row: { paddingVertical: 9 },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  footnote: { paddingTop: 2, paddingBottom: 10 },
});
