import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/layout/StackScreen';
import { InvalidBackupError } from '../../domain/errors';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { pickBackup } from '../../store/thunks/restore';
import { RestorePreview } from './RestorePreview';
import { ReplaceActions } from './ReplaceActions';

function PickErrorNotice({ error }) {
  return error instanceof InvalidBackupError ? (
    <Notice
      tone="error"
      title="This file isn't a valid backup"
      message={error.message}
    />
  ) : (
    <Notice
      tone="error"
      title="Couldn't read the file"
      message="Check that it's on this phone and isn't empty, then try again."
    />
  );
}

export function RestoreScreen() {
  const dispatch = useDispatch();
  const pickTask = useAsyncTask(() => dispatch(pickBackup()));
  const pickedFile = pickTask.result;

  return (
    <StackScreen
      title="Restore from a backup"
      footer={
        pickedFile ? (
          <ReplaceActions
            backup={pickedFile.backup}
            onPickAnother={pickTask.run}
          />
        ) : (
          <>
            {pickTask.error && <PickErrorNotice error={pickTask.error} />}
            <Button
              icon="folder-open-outline"
              label="Choose a backup file"
              isBusy={pickTask.isRunning}
              onPress={pickTask.run}
            />
          </>
        )
      }
    >
      {pickedFile ? (
        <RestorePreview {...pickedFile} />
      ) : (
        <EmptyState
          icon="backup-restore"
          title="Bring your charges back"
          message="Choose a file that you made with Back up. You'll see what it holds before anything changes."
        />
      )}
    </StackScreen>
  );
}
