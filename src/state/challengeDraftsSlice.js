import { createSlice } from '@reduxjs/toolkit';

import { accountDeleted, removeUserEntry } from './accountDeletionSlice';

export const EMPTY_CHALLENGE_DRAFT = { ideaId: null, checkedCriterionIds: [] };

/** The choices made while building for a challenge, by user id and then by design id. */
export const challengeDraftsSlice = createSlice({
  name: 'challengeDrafts',
  initialState: {},
  reducers: {
    challengeDraftChanged(state, { payload: { userId, designId, changes } }) {
      const draft = state[userId]?.[designId] ?? EMPTY_CHALLENGE_DRAFT;
      state[userId] = {
        ...state[userId],
        [designId]: { ...draft, ...changes },
      };
    },
    challengeDraftsPruned(state, { payload: { userId, keptDesignIds } }) {
      for (const designId of Object.keys(state[userId] ?? {})) {
        if (!keptDesignIds.includes(designId)) {
          delete state[userId][designId];
        }
      }
    },
  },
  extraReducers: builder => builder.addCase(accountDeleted, removeUserEntry),
});

export const { challengeDraftChanged, challengeDraftsPruned } =
  challengeDraftsSlice.actions;
