import { createSlice } from '@reduxjs/toolkit';

/** `unsavedOrder` is a paid order whose entitlement has not been written yet. */
export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState: {
    entitlement: {
      pro: false,
      orderId: null,
      purchasedAt: null,
      installId: null,
    },
    unsavedOrder: null,
  },
  reducers: {
    orderReceived(state, action) {
      state.unsavedOrder = action.payload;
    },
    entitlementCommitted(state, action) {
      state.entitlement = action.payload;
      state.unsavedOrder = null;
    },
  },
});

export const { orderReceived, entitlementCommitted } = purchaseSlice.actions;
