import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useServices } from '../../hooks/useServices';
import { createRawDataFile } from '../../store/thunks/exports';
import { loadStoredData } from '../../store/thunks/launch';

export function RecoveryScreen({ navigation }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { files } = useServices();
  const retryTask = useAsyncTask(() => dispatch(loadStoredData()));
  const saveTask = useAsyncTask(async () =>
    files.saveFile(await dispatch(createRawDataFile())),
  );

  return (
    <ScreenFrame
      footer={
        <>
          <Button
            label="Retry"
            isBusy={retryTask.isRunning}
            onPress={retryTask.run}
          />
          <Button
            variant="tonal"
            label="Save the raw data to a file"
            isBusy={saveTask.isRunning}
            onPress={saveTask.run}
          />
          <Button
            variant="text"
            label="Restore from a backup"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <View style={{ height: insets.top }} />
      <ScrollContent>
        <EmptyState
          icon="database-alert-outline"
          title="Couldn't open your data"
          message="Nothing has been changed or deleted. If Retry doesn't help, save the raw data before you restore a backup."
        />
        {retryTask.result === false && (
          <Notice
            tone="error"
            title="Still can't open it"
            message="Restarting your phone may help."
          />
        )}
        {saveTask.result && <Notice tone="success" title="Raw data saved" />}
        {saveTask.error && (
          <Notice
            tone="error"
            title="Couldn't save the file"
            message="Please try again."
          />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
