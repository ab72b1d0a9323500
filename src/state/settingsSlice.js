import { createSlice } from '@reduxjs/toolkit';

import { accountDeleted, removeUserEntry } from './accountDeletionSlice';

/** The highest level celebrated on this device, which the server may not know yet. */
export const CELEBRATED_LEVEL_SETTING = 'celebratedLevel';

/** Settings by user id, then by name. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {},
  reducers: {
    settingChanged(state, { payload: { userId, name, value } }) {
      state[userId] = { ...state[userId], [name]: value };
    },
  },
  extraReducers: builder => builder.addCase(accountDeleted, removeUserEntry),
});

export const { settingChanged } = settingsSlice.actions;
