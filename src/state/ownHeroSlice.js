import { createSlice } from '@reduxjs/toolkit';

/** The signed-in user's hero as this device has it, which can be ahead of the server. */
export const ownHeroSlice = createSlice({
  name: 'ownHero',
  initialState: { userId: null, designId: null, hero: null },
  reducers: {
    ownHeroChanged(state, { payload }) {
      const isChanged = JSON.stringify(payload) !== JSON.stringify(state);
      return isChanged ? payload : state;
    },
  },
});

export const { ownHeroChanged } = ownHeroSlice.actions;
