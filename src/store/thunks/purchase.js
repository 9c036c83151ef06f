import { v4 as createUuid } from 'uuid';
import { UserFacingError } from '../../domain/errors';
import { BillingError } from '../../services/billing';
import { writeEntitlement } from '../../services/entitlementStorage';
import {
  selectEntitlement,
  selectIsPro,
  selectLedgerStatus,
  selectUnsavedOrder,
} from '../selectors';
import { entitlementCommitted, orderReceived } from '../slices/purchaseSlice';

const BILLING_TIMEOUT_MS = 30_000;

export function assertPro(state) {
  if (!selectIsPro(state)) {
    throw new UserFacingError('This needs Lifetime Pro.');
  }
}

/** Rejects after the timeout. `promise` keeps running, so a late purchase still unlocks. */
function withTimeout(promise) {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new BillingError('timeout')),
      BILLING_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}

/** Writes the entitlement for a paid order, then unlocks Pro. Idempotent. */
const grantPro =
  ({ orderId }) =>
  (dispatch, getState, { storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      if (selectIsPro(getState())) {
        return;
      }
      dispatch(orderReceived({ orderId }));
      const entitlement = {
        pro: true,
        orderId,
        purchasedAt: new Date().toISOString(),
        installId: selectEntitlement(getState()).installId ?? createUuid(),
      };
      try {
        await writeEntitlement(storage, entitlement);
      } catch (cause) {
        throw new BillingError('unsaved', { cause });
      }
      dispatch(entitlementCommitted(entitlement));
    });

async function requestOrder(billing) {
  try {
    return { orderId: await billing.buyPro(), wasAlreadyOwned: false };
  } catch (error) {
    if (error.code === 'alreadyOwned') {
      return { orderId: null, wasAlreadyOwned: true };
    }
    throw error;
  }
}

/** Resolves with `{ wasAlreadyOwned }`. An order that is paid but unsaved is not bought again. */
export const buyPro =
  () =>
  (dispatch, getState, { billing }) => {
    const completePurchase = async () => {
      const order =
        selectUnsavedOrder(getState()) ?? (await requestOrder(billing));
      await dispatch(grantPro(order));
      return { wasAlreadyOwned: order.wasAlreadyOwned === true };
    };
    return withTimeout(completePurchase());
  };

/** Resolves with whether the store account owns Pro. */
export const restorePurchase =
  () =>
  (dispatch, _, { billing }) => {
    const completeRestore = async () => {
      const product = await billing.restorePurchases();
      if (product) {
        await dispatch(grantPro(product));
      }
      return Boolean(product);
    };
    return withTimeout(completeRestore());
  };

export const fetchPrice =
  () =>
  (_dispatch, _getState, { billing }) =>
    withTimeout(billing.getPrice());

/** Grants Pro that was bought while the app was away. Never revokes it. */
export const refreshOwnership =
  () =>
  async (dispatch, getState, { billing }) => {
    // Until the stored data is loaded, an existing entitlement is unknown.
    const needsCheck =
      selectLedgerStatus(getState()) === 'ready' && !selectIsPro(getState());
    try {
      if (needsCheck && (await billing.isPro())) {
        await dispatch(
          grantPro(selectUnsavedOrder(getState()) ?? { orderId: null }),
        );
      }
    } catch {
      // The owner did not start this check, and it repeats on each foreground.
    }
  };
