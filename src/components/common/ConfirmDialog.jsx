import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../config/tokens';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Typography } from './Typography';

/** Asks before a destructive action. Both buttons call `onCancel` to hide it. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  useAnnouncement(isVisible && `${title} ${message}`);

  function handleConfirm() {
    onCancel();
    onConfirm();
  }

  return (
    <Overlay
      isVisible={isVisible}
      onDismiss={onCancel}
      wrapperStyle={styles.wrapper}
      style={styles.dialog}
    >
      <ScrollView
        style={{ maxHeight: height * 0.75 }}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <Typography variant="heading" role="heading">
          {title}
        </Typography>
        <Typography color="textSecondary">{message}</Typography>
        <View style={styles.actions}>
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={handleConfirm}
          />
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createUseStyles(colors => ({
  wrapper: { padding: 28 },
  dialog: {
    borderRadius: 28,
    backgroundColor: colors.overlay,
  },
  content: { gap: 8, padding: 24, paddingBottom: SPACING.gap },
  actions: { gap: 6, marginTop: SPACING.gap },
}));
