import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { accountDeleted, removeUserEntry } from './accountDeletionSlice';
import { sessionStarted, userReceived } from './currentUserSlice';

/** What the sign-in screens need, and nothing else: they show it to whoever holds the device. */
function storeAccount(state, { payload: user }) {
  const { id, accountType, displayName, defaultHeroIndex, hero, loginCode } =
    user;
  if (accountType === 'class') {
    state[id] = { id, displayName, defaultHeroIndex, hero, loginCode };
  } else {
    delete state[id];
  }
}

/** The class accounts that have used this device, by user id. */
export const deviceAccountsSlice = createSlice({
  name: 'deviceAccounts',
  initialState: {},
  reducers: {
    deviceAccountCreated: storeAccount,
    deviceAccountRemoved: removeUserEntry,
  },
  extraReducers: builder =>
    builder
      .addCase(accountDeleted, removeUserEntry)
      .addMatcher(isAnyOf(sessionStarted, userReceived), storeAccount),
});

export const { deviceAccountCreated, deviceAccountRemoved } =
  deviceAccountsSlice.actions;

/** Sorted by name, so that an account keeps its position from one lesson to the next. */
export const selectDeviceAccounts = createSelector(
  state => state.deviceAccounts,
  accountsById =>
    Object.values(accountsById).sort((first, second) =>
      first.displayName.localeCompare(second.displayName),
    ),
);
