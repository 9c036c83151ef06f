import { max } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Card } from '../../components/common/Card';
import { FractionBar } from '../../components/common/FractionBar';
import { Fill, Row } from '../../components/common/Row';
import {
  Caption,
  SectionTitle,
  Typography,
} from '../../components/common/Typography';
import { formatMetric, METRICS } from '../../components/ledger/metricFormats';
import { selectCurrency } from '../../store/selectors';

/**
 * One bar of `metricName` per `{ id, label, values }` of `entries`. An entry
 * whose `values` is null has no charges in the period.
 */
export function ComparisonBars({ metricName, entries, children }) {
  const { colors } = useTheme();
  const currency = useSelector(selectCurrency);
  const { label: title } = METRICS[metricName];
  const getValue = ({ values }) => values?.[metricName] ?? 0;
  const maxValue = max(entries, getValue) || 1;

  return (
    <Card style={styles.card}>
      <SectionTitle>{title}</SectionTitle>
      {entries.map((entry, index) => {
        const valueText = entry.values
          ? formatMetric(metricName, entry.values, currency)
          : 'No charges';
        return (
          <View
            key={entry.id}
            accessible
            aria-label={`${title}, ${entry.label}: ${valueText}`}
            style={styles.entry}
          >
            <Row>
              <Fill>
                <Caption>{entry.label}</Caption>
              </Fill>
              {entry.values ? (
                <Typography variant="smallFigure">{valueText}</Typography>
              ) : (
                <Caption>{valueText}</Caption>
              )}
            </Row>
            <FractionBar
              height={10}
              fraction={getValue(entry) / maxValue}
              color={colors.series[index]}
            />
          </View>
        );
      })}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  entry: { gap: 3 },
});
