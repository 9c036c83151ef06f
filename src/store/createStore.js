import { configureStore } from '@reduxjs/toolkit';
import { createTaskQueue } from '../services/taskQueue';
import { bannerSlice } from './slices/bannerSlice';
import { ledgerSlice } from './slices/ledgerSlice';
import { purchaseSlice } from './slices/purchaseSlice';

/** Thunks receive `services` and the one write queue as their extra argument. */
export function createStore(services) {
  return configureStore({
    reducer: {
      ledger: ledgerSlice.reducer,
      purchase: purchaseSlice.reducer,
      banner: bannerSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: { ...services, enqueueWrite: createTaskQueue() },
        },
        // Both checks would traverse every record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
