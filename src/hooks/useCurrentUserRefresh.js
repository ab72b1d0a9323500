import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { fetchMe, getMeQueryKey } from '../api/me';
import { userReceived } from '../state/currentUserSlice';
import { useUserServices } from './useUserServices';

/** Refreshes the stored user from GET /me at start, on foreground and on reconnect. */
export function useCurrentUserRefresh() {
  const dispatch = useDispatch();
  const services = useUserServices();
  const { data: user, dataUpdatedAt } = useQuery({
    queryKey: getMeQueryKey(services?.userId),
    queryFn: services ? () => fetchMe(services.client) : skipToken,
  });

  useEffect(() => {
    if (user) {
      dispatch(userReceived(user));
    }
  }, [dispatch, user, dataUpdatedAt]);
}
