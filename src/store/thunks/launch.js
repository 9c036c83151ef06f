import { v4 as createUuid } from 'uuid';
import { createEmptyLedger } from '../../domain/ledger';
import { readEntitlement } from '../../services/entitlementStorage';
import { readLedger } from '../../services/ledgerStorage';
import { ledgerLoadFailed } from '../slices/ledgerSlice';
import { entitlementCommitted } from '../slices/purchaseSlice';
import { cleanUpStorage, commitLedger } from './commitLedger';

/** Loads the stored data and resolves with whether it was readable. */
export const loadStoredData = () => async dispatch => {
  try {
    await dispatch(
      commitLedger(async (_, storage) => {
        const entitlement = await readEntitlement(storage);
        if (entitlement) {
          dispatch(entitlementCommitted(entitlement));
        }
        return (await readLedger(storage)) ?? createEmptyLedger(createUuid());
      }),
    );
  } catch {
    dispatch(ledgerLoadFailed());
    return false;
  }
  await dispatch(cleanUpStorage());
  return true;
};
