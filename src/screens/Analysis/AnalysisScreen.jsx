import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/common/EmptyState';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabScreen } from '../../components/layout/TabScreen';
import { AddChargeButton } from '../../components/ledger/AddChargeButton';
import { VehicleSwitcher } from '../../components/ledger/VehicleSwitcher';
import { useToday } from '../../hooks/useToday';
import {
  selectPeriods,
  selectRecords,
  selectSelectedVehicleId,
} from '../../store/selectors';
import { LatestMonthCard } from './LatestMonthCard';
import { PeriodTable } from './PeriodTable';
import { ProEntries } from './ProEntries';
import { TrendCharts } from './TrendCharts';

const GROUPINGS = [
  { value: 'month', label: 'Month', adjective: 'Monthly' },
  { value: 'quarter', label: 'Quarter', adjective: 'Quarterly' },
  { value: 'year', label: 'Year', adjective: 'Yearly' },
];

function GroupedAnalysis({ today }) {
  const [unit, setUnit] = useState('month');
  const periods = useSelector(state => selectPeriods(state, unit));
  const { label, adjective } = GROUPINGS.find(({ value }) => value === unit);
  // The keys reset paging and selection when the grouping changes.
  return (
    <>
      <SegmentedControl
        label="Group by"
        options={GROUPINGS}
        value={unit}
        onChange={setUnit}
      />
      <TrendCharts
        key={`charts-${unit}`}
        periods={periods}
        adjective={adjective}
        today={today}
      />
      <PeriodTable
        key={`table-${unit}`}
        periods={periods}
        unitLabel={label}
        today={today}
      />
    </>
  );
}

export function AnalysisScreen() {
  const today = useToday();
  const vehicleId = useSelector(selectSelectedVehicleId);
  const records = useSelector(selectRecords);

  return (
    <TabScreen title="Analysis" accessory={<VehicleSwitcher />}>
      {records.length > 0 && (
        <LatestMonthCard records={records} today={today} />
      )}
      {records.length < 2 ? (
        <EmptyState
          icon="chart-line"
          title="Need at least two charges to compute distance."
        >
          <AddChargeButton />
        </EmptyState>
      ) : (
        <GroupedAnalysis key={vehicleId} today={today} />
      )}
      <ProEntries />
    </TabScreen>
  );
}
