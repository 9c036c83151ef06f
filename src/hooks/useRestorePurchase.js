import { useDispatch } from 'react-redux';
import { bannerShown } from '../store/slices/bannerSlice';
import { restorePurchase } from '../store/thunks/purchase';
import { describeBillingError } from './billingMessages';
import { useAsyncTask } from './useAsyncTask';

const RESTORED_BANNER = {
  tone: 'success',
  title: 'Purchase restored',
  message: 'Lifetime Pro is yours on this phone.',
};
const NOT_OWNED_BANNER = {
  tone: 'info',
  title: 'Nothing to restore',
  message: "This store account hasn't bought Lifetime Pro.",
};
const OFFLINE_BANNER = {
  tone: 'error',
  title: 'Connect to the internet to restore your purchase',
};

/** Returns the "Restore purchase" task, which reports its outcome in the banner. */
export function useRestorePurchase() {
  const dispatch = useDispatch();
  return useAsyncTask(async () => {
    try {
      const isOwned = await dispatch(restorePurchase());
      dispatch(bannerShown(isOwned ? RESTORED_BANNER : NOT_OWNED_BANNER));
    } catch (error) {
      dispatch(
        bannerShown(
          error.code === 'offline'
            ? OFFLINE_BANNER
            : describeBillingError(error),
        ),
      );
    }
  });
}
