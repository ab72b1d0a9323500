import { createSlice } from '@reduxjs/toolkit';

import { accountDeleted } from './accountDeletionSlice';

const initialState = { userId: null, designId: null, hero: null };

/** The signed-in user's hero as this device has it, which can be ahead of the server. */
export const ownHeroSlice = createSlice({
  name: 'ownHero',
  initialState,
  reducers: {
    ownHeroChanged(state, { payload }) {
      const isChanged = JSON.stringify(payload) !== JSON.stringify(state);
      return isChanged ? payload : state;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, { payload: userId }) =>
      state.userId === userId ? initialState : state,
    ),
});

export const { ownHeroChanged } = ownHeroSlice.actions;
