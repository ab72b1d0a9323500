import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCurrentUser } from '../state/currentUserSlice';
import { settingChanged } from '../state/settingsSlice';

/** Returns `[value, setValue]` of a setting that is stored on this device for the current user. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const userId = useSelector(state => selectCurrentUser(state)?.id);
  const value = useSelector(state => state.settings[userId]?.[name]);
  const setValue = useCallback(
    newValue => {
      if (userId) {
        dispatch(settingChanged({ userId, name, value: newValue }));
      }
    },
    [dispatch, name, userId],
  );
  return [value, setValue];
}
