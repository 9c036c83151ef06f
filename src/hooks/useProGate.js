import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectIsPro } from '../store/selectors';

/**
 * `runWithPro(action)` runs `action` for a Pro owner. A free owner gets Upgrade
 * instead, and `action` runs on return if they bought Pro there.
 */
export function useProGate() {
  const navigation = useNavigation();
  const store = useStore();
  const isPro = useSelector(selectIsPro);
  const pendingActionRef = useRef(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const pendingAction = pendingActionRef.current;
        pendingActionRef.current = null;
        if (selectIsPro(store.getState())) {
          pendingAction?.();
        }
      }),
    [navigation, store],
  );

  function runWithPro(action) {
    if (isPro) {
      action();
    } else {
      pendingActionRef.current = action;
      navigation.navigate('Upgrade');
    }
  }

  return { isPro, runWithPro };
}
