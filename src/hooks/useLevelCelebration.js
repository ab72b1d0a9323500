import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getMeQueryKey } from '../api/me';
import { CELEBRATED_LEVEL_SETTING } from '../state/settingsSlice';
import { useCurrentUser } from './useCurrentUser';
import { useSetting } from './useSetting';

/**
 * `{ fromLevel, toLevel, markCelebrated }` while the user has levels that no device has
 * celebrated, or else null. `markCelebrated` takes effect at once, also offline.
 */
export function useLevelCelebration() {
  const queryClient = useQueryClient();
  const { id: userId, level, celebratedLevel = level } = useCurrentUser() ?? {};
  const [localLevel = 1, setLocalLevel] = useSetting(CELEBRATED_LEVEL_SETTING);
  const fromLevel = Math.max(celebratedLevel, localLevel);

  return useMemo(() => {
    function markCelebrated() {
      setLocalLevel(level);
      // The refresh sends the setting, and is repeated on foreground and on reconnect.
      queryClient.invalidateQueries({ queryKey: getMeQueryKey(userId) });
    }
    return level > fromLevel
      ? { fromLevel, toLevel: level, markCelebrated }
      : null;
  }, [fromLevel, level, queryClient, setLocalLevel, userId]);
}
