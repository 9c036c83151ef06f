import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { FractionBar } from '../../components/common/FractionBar';
import { SaveErrorNotice } from '../../components/common/Notice';
import { formatCount } from '../../domain/format';
import { countRecords } from '../../domain/records';
import { useAsyncTask, waitForFrame } from '../../hooks/useAsyncTask';
import {
  selectIsPro,
  selectLedger,
  selectLedgerStatus,
} from '../../store/selectors';
import { bannerShown } from '../../store/slices/bannerSlice';
import {
  listRestorableVehicles,
  restoreBackup,
} from '../../store/thunks/restore';

function describeContents(vehicles, recordsByVehicleId) {
  const recordCount = countRecords(vehicles, recordsByVehicleId);
  return `${formatCount(vehicles.length, 'vehicle')} and ${formatCount(recordCount, 'charge')}`;
}

/** Confirms and runs the restore of `backup`. On success navigation resets to Home. */
export function ReplaceActions({ backup, onPickAnother }) {
  const dispatch = useDispatch();
  const ledger = useSelector(selectLedger);
  const isUnreadable = useSelector(selectLedgerStatus) === 'unreadable';
  const keptVehicles = listRestorableVehicles(backup, useSelector(selectIsPro));
  const [isConfirming, setIsConfirming] = useState(false);
  const [progress, setProgress] = useState(0);

  const restoredText = describeContents(
    keptVehicles,
    backup.recordsByVehicleId,
  );
  const deletedText = isUnreadable
    ? "the data that couldn't be opened"
    : describeContents(ledger.vehicles, ledger.recordsByVehicleId);
  const hasDataToDelete = isUnreadable || ledger.vehicles.length > 0;

  const omitsVehicles = keptVehicles.length < backup.vehicles.length;
  const consequences = [
    hasDataToDelete &&
      `This deletes ${deletedText} from this phone and can't be undone.`,
    omitsVehicles && `Without Pro, only ${keptVehicles[0].name} comes back.`,
  ].filter(Boolean);

  const restoreTask = useAsyncTask(async () => {
    setProgress(0);
    await waitForFrame();
    await dispatch(restoreBackup(backup, setProgress));
    dispatch(
      bannerShown({
        tone: 'success',
        title: 'Backup restored',
        message: restoredText,
      }),
    );
  });
  // Leaving would hide the outcome.
  usePreventRemove(restoreTask.isRunning, () => {});

  return (
    <>
      <SaveErrorNotice error={restoreTask.error} />
      {restoreTask.isRunning && (
        <View
          accessible
          role="progressbar"
          aria-label="Restoring"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
        >
          <FractionBar fraction={progress} />
        </View>
      )}
      <Button
        variant={hasDataToDelete ? 'destructive' : 'filled'}
        label="Replace all data"
        isBusy={restoreTask.isRunning}
        onPress={
          consequences.length > 0
            ? () => setIsConfirming(true)
            : restoreTask.run
        }
      />
      <Button
        variant="text"
        label="Choose another file"
        isDisabled={restoreTask.isRunning}
        onPress={onPickAnother}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Replace all data?"
        message={consequences.join(' ')}
        confirmLabel="Replace"
        onConfirm={restoreTask.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
