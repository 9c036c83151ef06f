import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { SaveErrorNotice } from './Notice';
import { Row } from './Row';

/**
 * A form's Save button and the error of its last write. `deletion` adds a Delete
 * button: it holds the `task` to run and the text of its ConfirmDialog.
 */
export function FormActions({ saveLabel, saveTask, deletion }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SaveErrorNotice error={saveTask.error ?? deletion?.task.error} />
      <Row gap={10} rowGap={8} isWrapping>
        {deletion && (
          <Button
            variant="destructiveOutlined"
            icon="trash-can-outline"
            label="Delete"
            isBusy={deletion.task.isRunning}
            onPress={() => setIsConfirming(true)}
          />
        )}
        <Button
          label={saveLabel}
          isBusy={saveTask.isRunning}
          onPress={saveTask.run}
          style={styles.save}
        />
      </Row>
      {deletion && (
        <ConfirmDialog
          isVisible={isConfirming}
          title={deletion.title}
          message={deletion.message}
          confirmLabel={deletion.confirmLabel}
          onConfirm={deletion.task.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1 },
});
