import { skipToken, useQuery } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { fetchMe, getMeQueryKey } from '../api/me';
import { userReceived } from '../state/currentUserSlice';
import { useUserServices } from './useUserServices';

/** Refreshes the stored user from GET /me at start, on foreground and on reconnect. */
export function useCurrentUserRefresh() {
  const dispatch = useDispatch();
  const services = useUserServices();

  async function refreshUser({ signal }) {
    const user = await fetchMe(services.client);
    if (!signal.aborted) {
      dispatch(userReceived(user));
    }
    return user;
  }

  useQuery({
    queryKey: getMeQueryKey(services?.userId),
    queryFn: services ? refreshUser : skipToken,
    // Screens read the user from the store.
    notifyOnChangeProps: [],
  });
}
