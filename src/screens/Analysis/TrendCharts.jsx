import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TrendCard } from '../../components/charts/TrendCard';
import { Pager } from '../../components/common/Pager';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Typography } from '../../components/common/Typography';
import { METRICS } from '../../components/ledger/metricFormats';
import { formatPeriod } from '../../domain/periods';
import { buildTrendPage, listPageEndKeys } from '../../domain/trends';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';

const BAR_METRICS = [
  { value: 'totalAmount', label: 'Cost' },
  { value: 'totalEnergyKwh', label: 'kWh' },
  { value: 'distanceKm', label: 'km' },
];

/** The rate lines and the totals bars of one page of `periods`, with one shared selection. */
export function TrendCharts({ periods, adjective, today }) {
  const width = useCardContentWidth();
  const [barMetricName, setBarMetricName] = useState('totalAmount');
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [touchedKey, setTouchedKey] = useState(null);

  const pageEndKeys = useMemo(() => listPageEndKeys(periods), [periods]);
  // A deletion can remove the requested page or the touched period.
  const pageIndex = Math.min(requestedPageIndex, pageEndKeys.length - 1);
  const endKey = pageEndKeys[pageIndex];
  const trend = buildTrendPage(periods, endKey);
  const selectedKey = trend.some(({ periodKey }) => periodKey === touchedKey)
    ? touchedKey
    : endKey;
  const chartProps = {
    trend,
    selectedKey,
    today,
    width,
    onSelect: setTouchedKey,
  };

  return (
    <>
      {pageEndKeys.length > 1 && (
        <Pager
          style={styles.pager}
          onEarlier={
            pageIndex < pageEndKeys.length - 1
              ? () => setRequestedPageIndex(pageIndex + 1)
              : null
          }
          onLater={
            pageIndex > 0 ? () => setRequestedPageIndex(pageIndex - 1) : null
          }
        >
          <Typography variant="label" style={styles.pageLabel}>
            {formatPeriod(trend[0].periodKey, 'medium')} –{' '}
            {formatPeriod(endKey, 'medium')}
          </Typography>
        </Pager>
      )}
      <TrendCard type="line" metricName="costPer100Km" {...chartProps} />
      <TrendCard type="line" metricName="energyPer100Km" {...chartProps} />
      <TrendCard
        type="bar"
        metricName={barMetricName}
        title={`${adjective} ${METRICS[barMetricName].label.toLowerCase()}`}
        {...chartProps}
      >
        <SegmentedControl
          isOnCard
          label="Total to chart"
          options={BAR_METRICS}
          value={barMetricName}
          onChange={setBarMetricName}
        />
      </TrendCard>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { marginVertical: -8 },
  pageLabel: { flexShrink: 1, textAlign: 'center' },
});
