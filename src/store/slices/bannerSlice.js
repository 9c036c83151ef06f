import { createSlice } from '@reduxjs/toolkit';

/**
 * The state is null or `{ tone, title, message?, deletedRecord? }`. `tone` is
 * "success", "info" or "error"; `deletedRecord` adds an Undo action.
 */
export const bannerSlice = createSlice({
  name: 'banner',
  initialState: null,
  reducers: {
    bannerShown: (_, action) => action.payload,
    bannerDismissed: () => null,
  },
});

export const { bannerShown, bannerDismissed } = bannerSlice.actions;
