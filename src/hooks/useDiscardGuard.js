import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before the screen closes while `hasChanges`. Pass `dialogProps` to a
 * ConfirmDialog, and call `closeScreen()` after saving to skip the question.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function closeScreen(action = CommonActions.goBack()) {
    // A second tap during the exit animation must not close the screen below.
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      navigation.dispatch(action);
    }
  }

  return {
    closeScreen,
    dialogProps: {
      isVisible: blockedAction !== null,
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: () => closeScreen(blockedAction),
      onCancel: () => setBlockedAction(null),
    },
  };
}
