import { FormProvider } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { FormActions } from '../../components/common/FormActions';
import { NoteField } from '../../components/common/FormField';
import { Row } from '../../components/common/Row';
import { Caption, Typography } from '../../components/common/Typography';
import { StackScreen } from '../../components/layout/StackScreen';
import { formatMetric } from '../../components/ledger/metricFormats';
import { formatDate } from '../../domain/dates';
import { selectCurrency } from '../../store/selectors';
import { BatteryFields } from './BatteryFields';
import { CostFields } from './CostFields';
import { DateTimeField } from './DateTimeField';
import { MissedChargeCheckbox } from './MissedChargeCheckbox';
import { OdometerField } from './OdometerField';
import { useChargeForm } from './useChargeForm';

function NewAverage({ metrics }) {
  const currency = useSelector(selectCurrency);
  if (metrics === null || metrics.costPer100Km === null) {
    return null;
  }
  return (
    <Row accessible isSpread isWrapping>
      <Caption maxFontSizeMultiplier={1.3}>New average</Caption>
      <Typography variant="label" maxFontSizeMultiplier={1.3}>
        {formatMetric('costPer100Km', metrics, currency)} ·{' '}
        {formatMetric('energyPer100Km', metrics)} per 100 km
      </Typography>
    </Row>
  );
}

/** Edits the record of the `recordId` parameter, or adds one. `focusName` names the field to focus. */
export function ChargeScreen({ route }) {
  const { recordId, focusName = 'odometerKm' } = route.params ?? {};
  const {
    form,
    initialRecord,
    draft,
    previousRecord,
    conflictingRecord,
    projectedMetrics,
    saveTask,
    deleteTask,
    discardDialogProps,
  } = useChargeForm(recordId);

  const deletion = recordId && {
    task: deleteTask,
    title: 'Delete this charge?',
    message: `The charge of ${formatDate(initialRecord.chargedAt)} is removed from your figures.`,
    confirmLabel: 'Delete charge',
  };

  return (
    <StackScreen
      isForm
      title={recordId ? 'Edit charge' : 'Add charge'}
      footer={
        <>
          <NewAverage metrics={projectedMetrics} />
          <FormActions
            saveLabel="Save charge"
            saveTask={saveTask}
            deletion={deletion}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <DateTimeField
          initialTimestamp={initialRecord.chargedAt}
          timestamp={draft.chargedAt}
        />
        <OdometerField
          draft={draft}
          previousRecord={previousRecord}
          conflictingRecord={conflictingRecord}
          autoFocus={focusName === 'odometerKm'}
        />
        <CostFields energyKwh={draft.energyKwh} />
        <BatteryFields
          draft={draft}
          previousRecord={previousRecord}
          focusesAfter={focusName === 'socAfter'}
        />
        <NoteField />
        {previousRecord && <MissedChargeCheckbox />}
      </FormProvider>
      <ConfirmDialog {...discardDialogProps} />
    </StackScreen>
  );
}
