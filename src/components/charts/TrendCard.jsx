import { greatest, least } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { formatPeriod, formatPeriodToDate } from '../../domain/periods';
import { selectCurrency, selectMetrics } from '../../store/selectors';
import { Card } from '../common/Card';
import { Fill, Row } from '../common/Row';
import { Footnote, SectionTitle, Typography } from '../common/Typography';
import { formatMetric, METRICS } from '../ledger/metricFormats';
import { PeriodChart } from './PeriodChart';

function summarizeTrend(trend, getValue, formatValue) {
  const points = trend.filter(point => getValue(point) !== null);
  if (points.length === 0) {
    return 'No values yet.';
  }
  const describePoint = point =>
    `${formatValue(point.metrics)} in ${formatPeriod(point.periodKey)}`;
  return `Lowest ${describePoint(least(points, getValue))}. Highest ${describePoint(greatest(points, getValue))}.`;
}

function AverageLegend({ text }) {
  const { colors } = useTheme();
  return (
    <Row gap={6}>
      <Svg width={20} height={2}>
        <Line
          x1={0}
          x2={20}
          y1={1}
          y2={1}
          stroke={colors.outline}
          strokeDasharray="4 4"
        />
      </Svg>
      <Fill>
        <Footnote>Lifetime average {text}</Footnote>
      </Fill>
    </Row>
  );
}

/**
 * A card that charts `metricName` over `trend` (see `buildTrend`) and reads out
 * the period `selectedKey`. A line chart also shows the lifetime average.
 * `children` go above the title.
 */
export function TrendCard({
  type,
  metricName,
  title = METRICS[metricName].label,
  trend,
  selectedKey,
  today,
  width,
  onSelect,
  children,
}) {
  const currency = useSelector(selectCurrency);
  const lifetimeMetrics = useSelector(selectMetrics);
  const getValue = ({ metrics }) => metrics?.[metricName] ?? null;
  const formatValue = metrics => formatMetric(metricName, metrics, currency);

  const average = type === 'line' ? lifetimeMetrics[metricName] : null;
  const { metrics: selectedMetrics } = trend.find(
    ({ periodKey }) => periodKey === selectedKey,
  );
  const selectedValue = selectedMetrics
    ? formatValue(selectedMetrics)
    : 'No charges';
  const selectedLabel = formatPeriodToDate(selectedKey, today, 'medium');

  return (
    <Card style={styles.card}>
      {children}
      <Row align="flex-start">
        <Fill>
          <SectionTitle>{title}</SectionTitle>
        </Fill>
        <View style={styles.selection}>
          <Typography variant="smallFigure">{selectedValue}</Typography>
          <Footnote>{selectedLabel}</Footnote>
        </View>
      </Row>
      <PeriodChart
        type={type}
        width={width}
        periodKeys={trend.map(({ periodKey }) => periodKey)}
        values={trend.map(getValue)}
        average={average}
        selectedKey={selectedKey}
        summary={`${title} chart. ${summarizeTrend(trend, getValue, formatValue)}`}
        selectionText={`${selectedLabel}: ${selectedValue}`}
        onSelect={onSelect}
      />
      {average !== null && (
        <AverageLegend text={formatValue(lifetimeMetrics)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  selection: { maxWidth: '60%', alignItems: 'flex-end' },
});
