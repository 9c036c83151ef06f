import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { Row } from '../../components/common/Row';
import { Typography } from '../../components/common/Typography';
import { formatMetric, METRICS } from '../../components/ledger/metricFormats';
import { formatChange } from '../../domain/format';
import { selectCurrency } from '../../store/selectors';

function getChangeTone(changePct, isLowerBetter) {
  if (!isLowerBetter || changePct === null || changePct === 0) {
    return 'info';
  }
  return changePct < 0 ? 'success' : 'warning';
}

/** A metric's label and value, with its percent change when `changes` is given. */
export function MetricRow({
  metricName,
  metrics,
  changes,
  isLowerBetter = false,
}) {
  const currency = useSelector(selectCurrency);
  return (
    <Row accessible isWrapping style={styles.row}>
      <Typography>{METRICS[metricName].label}</Typography>
      <Row style={styles.values}>
        <Typography variant="smallFigure">
          {formatMetric(metricName, metrics, currency)}
        </Typography>
        {changes && (
          <View style={styles.change}>
            <Badge
              label={formatChange(changes[metricName])}
              tone={getChangeTone(changes[metricName], isLowerBetter)}
            />
          </View>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  values: { flexGrow: 1, justifyContent: 'flex-end' },
  change: { minWidth: 64, alignItems: 'flex-end' },
});
