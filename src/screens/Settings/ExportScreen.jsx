import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/layout/StackScreen';
import { getUserMessage } from '../../domain/errors';
import { useAsyncTask, waitForFrame } from '../../hooks/useAsyncTask';
import { useProGate } from '../../hooks/useProGate';
import { useServices } from '../../hooks/useServices';
import { selectLedger, selectVehicle } from '../../store/selectors';
import { createExportFile } from '../../store/thunks/exports';
import { EXPORT_PURPOSES, listExportOptions } from './exportOptions';

/** The `purpose` parameter is "csv" or "backup". */
export function ExportScreen({ route }) {
  const { purpose } = route.params;
  const { title, icon, headline, explanation } = EXPORT_PURPOSES[purpose];
  const dispatch = useDispatch();
  const { files } = useServices();
  const { isPro, runWithPro } = useProGate();
  const ledger = useSelector(selectLedger);
  const options = listExportOptions(
    purpose,
    ledger,
    useSelector(selectVehicle),
  );
  // A backup that silently left vehicles out would lose them on restore.
  const defaultsToAllVehicles =
    purpose === 'backup' && isPro && ledger.vehicles.length > 1;
  const [selectedIndex, setSelectedIndex] = useState(
    defaultsToAllVehicles ? 1 : 0,
  );

  const exportTask = useAsyncTask(async destination => {
    await waitForFrame();
    const file = await dispatch(
      createExportFile(options[selectedIndex].request),
    );
    if (destination === 'share') {
      await files.shareFile(file);
      return null;
    }
    return (await files.saveFile(file)) ? file : null;
  });

  function selectOption(index) {
    const select = () => {
      exportTask.reset();
      setSelectedIndex(index);
    };
    if (options[index].request.includesAllVehicles) {
      runWithPro(select);
    } else {
      select();
    }
  }

  const getButtonProps = destination => ({
    isBusy: exportTask.argument === destination,
    onPress: () => exportTask.run(destination),
  });

  return (
    <StackScreen
      title={title}
      footer={
        <>
          {exportTask.result && (
            <Notice
              tone="success"
              title="File saved"
              message={exportTask.result.name}
            />
          )}
          {exportTask.error && (
            <Notice
              tone="error"
              title="Couldn't export the file"
              message={getUserMessage(
                exportTask.error,
                'Check that your phone has free space, then try again.',
              )}
            />
          )}
          <Button
            icon="tray-arrow-down"
            label="Save to files"
            {...getButtonProps('save')}
          />
          <Button
            variant="tonal"
            icon="share-variant"
            label="Share"
            {...getButtonProps('share')}
          />
        </>
      }
    >
      <EmptyState icon={icon} title={headline} message={explanation} />
      <ListCard>
        {options.map((option, index) => (
          <ListRow
            key={option.icon}
            icon={option.icon}
            title={option.title}
            subtitle={option.subtitle}
            isChecked={index === selectedIndex}
            isLocked={option.request.includesAllVehicles && !isPro}
            onPress={() => selectOption(index)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}
