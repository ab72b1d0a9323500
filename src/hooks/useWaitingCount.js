import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getModerationSummaryQuery } from '../api/moderation';
import { useUserServices } from './useUserServices';

/** The number of items in the moderation queue, refetched on focus. For moderators only. */
export function useWaitingCount() {
  const { data } = useQuery({
    ...getModerationSummaryQuery(useUserServices()),
    subscribed: useIsFocused(),
  });
  return data?.waitingCount ?? 0;
}
