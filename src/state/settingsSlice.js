import { createSlice } from '@reduxjs/toolkit';

/** Settings by user id, then by name. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {},
  reducers: {
    settingChanged(state, { payload: { userId, name, value } }) {
      state[userId] = { ...state[userId], [name]: value };
    },
  },
});

export const { settingChanged } = settingsSlice.actions;
