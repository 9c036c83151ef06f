import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Row } from '../../components/common/Row';
import { Caption, Typography } from '../../components/common/Typography';
import { formatMetric } from '../../components/ledger/metricFormats';
import { formatCount } from '../../domain/format';
import { formatPeriod } from '../../domain/periods';
import { selectCurrency } from '../../store/selectors';

export function MonthHeader({ month }) {
  const currency = useSelector(selectCurrency);
  const subtotals = [
    formatCount(month.chargeCount, 'charge'),
    formatMetric('totalEnergyKwh', month),
    formatMetric('distanceKm', month),
  ];
  return (
    <View accessible role="heading" style={styles.header}>
      <Row isSpread isWrapping>
        <Typography variant="section">
          {formatPeriod(month.periodKey)}
        </Typography>
        <Typography variant="smallFigure">
          {formatMetric('totalAmount', month, currency)}
        </Typography>
      </Row>
      <Caption>{subtotals.join(' · ')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 14, paddingBottom: 10 },
});
