import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './currentUserSlice';

const initialState = {
  isOffline: false,
  pendingCount: 0,
  failedCount: 0,
  pendingXp: 0,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStatusChanged: (state, { payload }) => payload,
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { syncStatusChanged } = syncStatusSlice.actions;
