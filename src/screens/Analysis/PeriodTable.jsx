import { max, sum } from 'd3-array';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card, Divider } from '../../components/common/Card';
import { estimateTextWidth } from '../../components/common/estimateTextWidth';
import { Row } from '../../components/common/Row';
import {
  Caption,
  Footnote,
  Typography,
} from '../../components/common/Typography';
import { BaselineFootnote } from '../../components/ledger/BaselineFootnote';
import {
  formatMetric,
  METRICS,
  toFigure,
} from '../../components/ledger/metricFormats';
import { SPACING } from '../../config/tokens';
import {
  formatPeriod,
  formatPeriodToDate,
  isCurrentPeriod,
} from '../../domain/periods';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectCurrency } from '../../store/selectors';

const ROWS_PER_PAGE = 12;
const FONT_SIZE_RANGE = { min: 10.5, max: 13 };
const NARROW_PADDING = 10;
const COLUMN_GAP_EM = 0.5;
const HEADER_FONT_RATIO = 0.88;
const COLUMNS = [
  { metricName: 'totalAmount', header: 'Cost' },
  { metricName: 'totalEnergyKwh', header: 'kWh' },
  { metricName: 'distanceKm', header: 'km' },
  { metricName: 'costPer100Km', header: 'Cost/\n100 km' },
  { metricName: 'energyPer100Km', header: 'kWh/\n100 km' },
];

function getMarker(period) {
  return period.baselineCount > 0 ? '*' : '';
}

function formatRowLabel(period) {
  return formatPeriod(period.periodKey, 'short') + getMarker(period);
}

/** Returns the widths, in em, of the period column and of each of `COLUMNS`. */
function measureColumns(periods, unitLabel, currency) {
  const measure = (header, getText) =>
    Math.max(
      max(header.split('\n'), line =>
        estimateTextWidth(line, HEADER_FONT_RATIO),
      ),
      max(periods, period => estimateTextWidth(getText(period), 1)),
    );
  return [
    measure(unitLabel, formatRowLabel),
    ...COLUMNS.map(
      ({ metricName, header }) =>
        COLUMN_GAP_EM +
        measure(header, period => toFigure(metricName, period, currency).value),
    ),
  ];
}

function GridHeader({ unitLabel, grid }) {
  return (
    <Row aria-hidden gap={0} align="flex-end" style={styles.header}>
      {[unitLabel, ...COLUMNS.map(({ header }) => header)].map(
        (header, index) => (
          <Footnote
            key={header}
            style={[
              {
                flex: grid.widths[index],
                fontSize: grid.fontSize * HEADER_FONT_RATIO,
              },
              index > 0 && styles.number,
            ]}
          >
            {header}
          </Footnote>
        ),
      )}
    </Row>
  );
}

function GridRow({ period, currency, today, grid: { widths, fontSize } }) {
  return (
    <Row gap={0}>
      <View style={{ flex: widths[0] }}>
        <Typography variant="captionStrong" style={{ fontSize }}>
          {formatRowLabel(period)}
        </Typography>
        {isCurrentPeriod(period.periodKey, today) && (
          <Footnote style={{ fontSize: fontSize * HEADER_FONT_RATIO }}>
            so far
          </Footnote>
        )}
      </View>
      {COLUMNS.map(({ metricName }, index) => (
        <Typography
          key={metricName}
          variant="caption"
          style={[styles.number, { flex: widths[index + 1], fontSize }]}
        >
          {toFigure(metricName, period, currency).value}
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
            getMarker(period)}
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

  const widths = measureColumns(shownPeriods, unitLabel, currency);
  const fontSize = Math.min(FONT_SIZE_RANGE.max, availableWidth / sum(widths));
  const grid = fontSize >= FONT_SIZE_RANGE.min ? { widths, fontSize } : null;
  const PeriodRow = grid ? GridRow : StackedRow;

  return (
    <Card style={[styles.card, { paddingHorizontal: padding }]}>
      {grid && <GridHeader unitLabel={unitLabel} grid={grid} />}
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
