import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { EmptyState } from '../../components/common/EmptyState';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { BaselineFootnote } from '../../components/ledger/BaselineFootnote';
import { RangeDisclaimer } from '../../components/ledger/RangeSummary';
import { getStageName } from '../../domain/range';
import { useToday } from '../../hooks/useToday';
import { selectPeriods, selectPeriodSummary } from '../../store/selectors';
import { ComparisonBars } from './ComparisonBars';
import { PeriodPicker, resolvePeriodKey } from './PeriodPicker';

const SPANS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'allTime', label: 'All time' },
];
const METRIC_NAMES = [
  'costPer100Km',
  'energyPer100Km',
  'distanceKm',
  'totalAmount',
  'totalEnergyKwh',
  'pricePerKwh',
  'chargeCount',
];

function selectCombinedPeriodKeys(state, unit, vehicles) {
  const periods = vehicles.flatMap(({ id }) => selectPeriods(state, unit, id));
  return [...new Set(periods.map(period => period.periodKey))].sort();
}

/** `periodKey` is null for all time. */
function ComparisonCards({ vehicles, periodKey }) {
  const summaries = useSelector(
    state =>
      vehicles.map(({ id }) => selectPeriodSummary(state, periodKey, id)),
    shallowEqual,
  );
  const metricEntries = vehicles.map(({ id, name }, index) => {
    const { metrics } = summaries[index];
    return {
      id,
      label: name,
      values: metrics.chargeCount > 0 ? metrics : null,
    };
  });
  const rangeEntries = vehicles.map(({ id, name }, index) => {
    const { range } = summaries[index];
    const status =
      range.stage === 1 ? 'No estimate yet' : getStageName(range.stage);
    return { id, label: `${name} · ${status}`, values: range };
  });

  return (
    <>
      {METRIC_NAMES.map(metricName => (
        <ComparisonBars
          key={metricName}
          metricName={metricName}
          entries={metricEntries}
        />
      ))}
      <ComparisonBars metricName="fullRangeKm" entries={rangeEntries} />
      <ComparisonBars metricName="practicalRangeKm" entries={rangeEntries}>
        <RangeDisclaimer />
      </ComparisonBars>
      <BaselineFootnote metricsList={summaries.map(({ metrics }) => metrics)} />
    </>
  );
}

export function VehicleComparison({ vehicles }) {
  const today = useToday();
  const [span, setSpan] = useState('year');
  const [pickedKey, setPickedKey] = useState(null);
  const isAllTime = span === 'allTime';
  const periodKeys = useSelector(
    state =>
      selectCombinedPeriodKeys(state, isAllTime ? 'year' : span, vehicles),
    shallowEqual,
  );
  if (periodKeys.length === 0) {
    return (
      <EmptyState
        icon="ev-station"
        title="No charges to compare yet"
        message="Log charges for these vehicles first."
      />
    );
  }

  const periodKey = isAllTime
    ? null
    : resolvePeriodKey(periodKeys, pickedKey, today);
  return (
    <>
      <SegmentedControl
        label="Time span"
        options={SPANS}
        value={span}
        onChange={setSpan}
      />
      {!isAllTime && (
        <PeriodPicker
          periodKeys={periodKeys}
          periodKey={periodKey}
          today={today}
          onChange={setPickedKey}
        />
      )}
      <ComparisonCards vehicles={vehicles} periodKey={periodKey} />
    </>
  );
}
