import { removeUnreferencedKeys } from '../../services/ledgerStorage';
import { selectLedger } from '../selectors';
import { ledgerCommitted } from '../slices/ledgerSlice';

/**
 * Queues `write(state, storage)`, which stores a change and resolves with the
 * next ledger. The store changes only after the write succeeds, and each write
 * sees the state that the previous one left.
 */
export const commitLedger =
  write =>
  (dispatch, getState, { storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      dispatch(ledgerCommitted(await write(getState(), storage)));
    });

/** Call only once the ledger is ready. A failure is retried after the next load. */
export const cleanUpStorage =
  () =>
  (_, getState, { storage, enqueueWrite }) =>
    enqueueWrite(() =>
      removeUnreferencedKeys(storage, selectLedger(getState())),
    ).catch(() => {});
