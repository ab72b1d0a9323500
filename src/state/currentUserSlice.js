import { createSlice } from '@reduxjs/toolkit';

import { deletionAnnounced } from './accountDeletionSlice';

// XP is never taken back, so a lower figure comes from a late or repeated reply.
function selectLatestProgress(storedUser, receivedUser) {
  const { xp, level, xpIntoLevel, xpForNextLevel } =
    receivedUser.xp >= storedUser.xp ? receivedUser : storedUser;
  const celebratedLevel = Math.max(
    storedUser.celebratedLevel ?? 1,
    receivedUser.celebratedLevel ?? level,
  );
  return { xp, level, xpIntoLevel, xpForNextLevel, celebratedLevel };
}

export const currentUserSlice = createSlice({
  name: 'currentUser',
  initialState: { user: null, wasSessionExpired: false },
  reducers: {
    sessionStarted: (state, { payload: user }) => ({
      user,
      wasSessionExpired: false,
    }),
    sessionEnded: (state, { payload }) => ({
      user: null,
      wasSessionExpired: payload.wasExpired,
      suspensionMessage: payload.suspensionMessage,
    }),
    userReceived(state, { payload: user }) {
      if (state.user?.id === user.id) {
        Object.assign(state.user, user, selectLatestProgress(state.user, user));
      }
    },
    timeZoneChanged(state, { payload: { userId, timeZone } }) {
      if (state.user?.id === userId) {
        state.user.timeZone = timeZone;
      }
    },
    progressReceived(state, { payload: user }) {
      if (state.user?.id === user.id) {
        Object.assign(state.user, selectLatestProgress(state.user, user));
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(deletionAnnounced, state => {
      state.wasSessionExpired = false;
    }),
});

export const {
  sessionStarted,
  sessionEnded,
  userReceived,
  timeZoneChanged,
  progressReceived,
} = currentUserSlice.actions;

export const selectCurrentUser = state => state.currentUser.user ?? null;
export const selectSuspensionMessage = state =>
  state.currentUser.suspensionMessage;
export const selectWasSessionExpired = state =>
  state.currentUser.wasSessionExpired;
