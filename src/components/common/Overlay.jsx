import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

/** A modal layer above the navigator, so `children` have no navigation context. */
export function Overlay({
  isVisible,
  onDismiss,
  wrapperStyle,
  style,
  children,
}) {
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={wrapperStyle}
        contentContainerStyle={style}
      >
        {children}
      </Modal>
    </Portal>
  );
}
