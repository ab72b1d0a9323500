import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getUnreadCountQuery } from '../api/notifications';
import { useUserServices } from './useUserServices';

/** Refetches whenever the screen regains focus, so that it is current without a socket too. */
export function useUnreadCount() {
  const { data } = useQuery({
    ...getUnreadCountQuery(useUserServices()),
    subscribed: useIsFocused(),
  });
  return data?.unreadCount ?? 0;
}
