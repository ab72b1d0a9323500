import { createAction, createSlice } from '@reduxjs/toolkit';

/** Its payload is a user's id. Each slice that holds data by user removes that user's. */
export const accountDeleted = createAction('accountDeleted');

export function removeUserEntry(state, { payload: userId }) {
  delete state[userId];
}

/** The deleted account whose progress covers the signed-out screens. */
export const accountDeletionSlice = createSlice({
  name: 'accountDeletion',
  initialState: { userId: null },
  reducers: {
    deletionAnnounced: (state, { payload: userId }) => ({ userId }),
    deletionDismissed: () => ({ userId: null }),
  },
});

export const { deletionAnnounced, deletionDismissed } =
  accountDeletionSlice.actions;

export const selectDeletedUserId = state =>
  state.currentUser.user ? null : state.accountDeletion.userId;
