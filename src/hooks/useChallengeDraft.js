import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  challengeDraftChanged,
  EMPTY_CHALLENGE_DRAFT,
} from '../state/challengeDraftsSlice';
import { selectCurrentUser } from '../state/currentUserSlice';

/** Returns `[{ ideaId, checkedCriterionIds }, updateDraft(changes)]`, stored for the current user. */
export function useChallengeDraft(designId) {
  const dispatch = useDispatch();
  const userId = useSelector(state => selectCurrentUser(state)?.id);
  const draft = useSelector(
    state => state.challengeDrafts[userId]?.[designId] ?? EMPTY_CHALLENGE_DRAFT,
  );
  const updateDraft = useCallback(
    changes => {
      if (userId && designId) {
        dispatch(challengeDraftChanged({ userId, designId, changes }));
      }
    },
    [designId, dispatch, userId],
  );
  return [draft, updateDraft];
}
