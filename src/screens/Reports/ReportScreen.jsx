import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/layout/StackScreen';
import { AddChargeButton } from '../../components/ledger/AddChargeButton';
import { buildFileName } from '../../domain/fileNames';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useToday } from '../../hooks/useToday';
import { selectPeriods, selectVehicle } from '../../store/selectors';
import { PeriodPicker, resolvePeriodKey } from './PeriodPicker';
import { ReportContent } from './ReportContent';
import { ReportImage } from './ReportImage';
import { useImageShare } from './useImageShare';

const TITLES = { month: 'Monthly report', year: 'Annual report' };

/** The `unit` parameter is "month" or "year". */
export function ReportScreen({ route }) {
  const { unit } = route.params;
  const today = useToday();
  const chartWidth = useCardContentWidth();
  const { name } = useSelector(selectVehicle);
  const periodKeys = useSelector(state => selectPeriods(state, unit)).map(
    period => period.periodKey,
  );
  const [pickedKey, setPickedKey] = useState(null);
  const periodKey = resolvePeriodKey(periodKeys, pickedKey, today);
  const { shareTask, imageProps } = useImageShare(
    buildFileName(['report', name, periodKey], 'png'),
  );

  if (!periodKey) {
    return (
      <StackScreen title={TITLES[unit]}>
        <EmptyState
          icon="calendar-month"
          title="Nothing to report yet"
          message={`Log a charge for ${name} to start its first report.`}
        >
          <AddChargeButton />
        </EmptyState>
      </StackScreen>
    );
  }

  const reportProps = { unit, periodKey, today };
  return (
    <StackScreen
      title={TITLES[unit]}
      footer={
        <>
          {shareTask.error && (
            <Notice
              tone="error"
              title="Couldn't share the image"
              message="Please try again."
            />
          )}
          <Button
            icon="share-variant"
            label="Share"
            isBusy={shareTask.isRunning}
            onPress={shareTask.run}
          />
        </>
      }
    >
      <PeriodPicker
        periodKeys={periodKeys}
        periodKey={periodKey}
        today={today}
        onChange={setPickedKey}
      />
      <ReportContent {...reportProps} chartWidth={chartWidth} />
      {shareTask.isRunning && <ReportImage {...reportProps} {...imageProps} />}
    </StackScreen>
  );
}
