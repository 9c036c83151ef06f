import { createSlice } from '@reduxjs/toolkit';
import { createEmptyLedger } from '../../domain/ledger';

/** `status` is "loading", "ready" or "unreadable". `data` is empty until ready. */
export const ledgerSlice = createSlice({
  name: 'ledger',
  initialState: { status: 'loading', data: createEmptyLedger(null) },
  reducers: {
    ledgerCommitted(state, action) {
      state.status = 'ready';
      // Immer skips a frozen object instead of freezing each of its records.
      state.data = Object.freeze(action.payload);
    },
    ledgerLoadFailed(state) {
      state.status = 'unreadable';
    },
  },
});

export const { ledgerCommitted, ledgerLoadFailed } = ledgerSlice.actions;
