import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { loadStoredData } from '../store/thunks/launch';
import { refreshOwnership } from '../store/thunks/purchase';
import { useForegroundEffect } from './useForegroundEffect';

/** Loads the ledger at launch, and checks for a purchase then and on each foreground. */
export function useStartup() {
  const dispatch = useDispatch();

  const checkOwnership = useCallback(
    () => dispatch(refreshOwnership()),
    [dispatch],
  );

  useEffect(() => {
    dispatch(loadStoredData()).then(checkOwnership);
  }, [checkOwnership, dispatch]);

  useForegroundEffect(checkOwnership);
}
