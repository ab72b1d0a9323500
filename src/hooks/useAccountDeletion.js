import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { SessionContext } from '../state/SessionContext';
import { useUserServices } from './useUserServices';

const POLL_INTERVAL_MS = 1000;

/** Returns `deleteAccount(credentials)` for `student`, or else for the signed-in user. */
export function useDeleteAccount(student) {
  const { accountDeletion } = useContext(SessionContext);
  const services = useUserServices();
  return credentials =>
    accountDeletion.deleteAccount(services, credentials, student);
}

/** Polls a deletion until it is complete. It needs no session. */
export function useDeletionProgress(userId) {
  const { accountDeletion } = useContext(SessionContext);
  const { data, failureCount } = useQuery({
    queryKey: [userId, 'deletion'],
    queryFn: () => accountDeletion.findDeletion(userId),
    refetchInterval: query =>
      query.state.data?.isComplete ? false : POLL_INTERVAL_MS,
    retry: true,
    meta: { isPersisted: false },
    gcTime: 0,
  });
  return {
    percent: data?.percent ?? 0,
    isComplete: data?.isComplete ?? false,
    isUnreachable: failureCount > 0,
  };
}
