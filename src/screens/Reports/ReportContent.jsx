import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TrendCard } from '../../components/charts/TrendCard';
import { Card, ListCard } from '../../components/common/Card';
import { Figure, FigureRow } from '../../components/common/Figure';
import { HeroCard } from '../../components/common/HeroCard';
import { Caption, SectionTitle } from '../../components/common/Typography';
import { BaselineFootnote } from '../../components/ledger/BaselineFootnote';
import { toFigure } from '../../components/ledger/metricFormats';
import {
  RangeDisclaimer,
  RangeSummary,
} from '../../components/ledger/RangeSummary';
import { formatCount } from '../../domain/format';
import {
  formatPeriod,
  isCurrentPeriod,
  listPeriodKeys,
} from '../../domain/periods';
import { buildTrend } from '../../domain/trends';
import {
  selectCurrency,
  selectPeriods,
  selectReport,
  selectVehicle,
} from '../../store/selectors';
import { MetricRow } from './MetricRow';

const RANGE_TITLES = { month: 'Month-end range', year: 'Year-end range' };

function CardHeading({ title, caption }) {
  return (
    <View style={styles.heading}>
      <SectionTitle>{title}</SectionTitle>
      {caption && <Caption>{caption}</Caption>}
    </View>
  );
}

function TotalsCard({ metrics }) {
  const currency = useSelector(selectCurrency);
  const { name } = useSelector(selectVehicle);
  return (
    <HeroCard>
      <Figure
        isOnHero
        variant="largeFigure"
        {...toFigure('totalAmount', metrics, currency)}
        label={`${name} · ${formatCount(metrics.chargeCount, 'charge')}`}
      />
      <FigureRow
        isOnHero
        figures={[
          toFigure('distanceKm', metrics),
          toFigure('totalEnergyKwh', metrics),
        ]}
      />
    </HeroCard>
  );
}

function ComparisonCard({
  report: { metrics, changes, previousPeriodKey },
  isUnfinished,
}) {
  const previousLabel = formatPeriod(previousPeriodKey);
  const rowProps = { metrics, changes };
  const heading = changes
    ? {
        title: `Compared with ${previousLabel}`,
        caption: isUnfinished
          ? `So far, against all of ${previousLabel}`
          : null,
      }
    : {
        title: 'Running cost',
        caption: `No charges in ${previousLabel} to compare with`,
      };
  return (
    <ListCard>
      <CardHeading {...heading} />
      <MetricRow metricName="costPer100Km" isLowerBetter {...rowProps} />
      <MetricRow metricName="energyPer100Km" isLowerBetter {...rowProps} />
      {changes &&
        ['totalAmount', 'totalEnergyKwh', 'distanceKm'].map(metricName => (
          <MetricRow key={metricName} metricName={metricName} {...rowProps} />
        ))}
    </ListCard>
  );
}

/** Charts a year's twelve months, or the half year that ends with a month. */
function MonthlyCostCard({ unit, periodKey, today, width }) {
  const months = useSelector(state => selectPeriods(state, 'month'));
  const monthKeys =
    unit === 'year'
      ? listPeriodKeys(`${periodKey}-12`, 12)
      : listPeriodKeys(periodKey, 6);
  const trend = buildTrend(months, monthKeys);
  const [selectedKey, setSelectedKey] = useState(
    trend.findLast(point => point.metrics).periodKey,
  );
  return (
    <TrendCard
      type="bar"
      metricName="totalAmount"
      title="Cost by month"
      trend={trend}
      selectedKey={selectedKey}
      today={today}
      width={width}
      onSelect={setSelectedKey}
    />
  );
}

/** The cards of a report, shared by the screen and the image. `periodKey` must have records. */
export function ReportContent({ unit, periodKey, today, chartWidth }) {
  const report = useSelector(state => selectReport(state, periodKey));
  const { metrics, range } = report;
  const isUnfinished = isCurrentPeriod(periodKey, today);

  return (
    <>
      <TotalsCard metrics={metrics} />
      <ComparisonCard report={report} isUnfinished={isUnfinished} />
      <MonthlyCostCard
        key={periodKey}
        unit={unit}
        periodKey={periodKey}
        today={today}
        width={chartWidth}
      />
      <ListCard>
        <CardHeading title="Averages" />
        {['pricePerKwh', 'costPerCharge', 'energyPerCharge'].map(metricName => (
          <MetricRow
            key={metricName}
            metricName={metricName}
            metrics={metrics}
          />
        ))}
      </ListCard>
      <Card>
        <RangeSummary
          title={isUnfinished ? 'Range so far' : RANGE_TITLES[unit]}
          range={range}
        />
        {range.stage === 1 && (
          <Caption>
            No valid driving cycle by then, so there's no estimate.
          </Caption>
        )}
        <RangeDisclaimer />
      </Card>
      <BaselineFootnote metricsList={[metrics]} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: 10 },
});
