import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getCompetitionListQuery,
  getCompetitionQuery,
  getCompetitionsKey,
  getEntryListQuery,
  getEntryQuery,
} from '../api/competitions';
import { useCurrentUser } from './useCurrentUser';
import { usePagedQuery } from './usePagedQuery';
import { useQueryStatus } from './useQueryStatus';
import { useUserServices } from './useUserServices';

export function useCompetitionList() {
  const options = getCompetitionListQuery(useUserServices());
  return usePagedQuery(options, 'competitions');
}

export function useCompetition(id) {
  const query = useQuery({
    ...getCompetitionQuery(useUserServices(), id),
    enabled: Boolean(id),
  });
  return { competition: query.data, ...useQueryStatus(query) };
}

export function useEntryList(competitionId) {
  const options = getEntryListQuery(useUserServices(), competitionId);
  return usePagedQuery(options, 'entries');
}

/** `isGone` is set once the server answers 404, even if the entry had loaded. */
export function useEntry(id) {
  const query = useQuery(getEntryQuery(useUserServices(), id));
  const isGone = (query.error ?? query.failureReason)?.code === 'not_found';
  return { entry: query.data, isGone, ...useQueryStatus(query) };
}

/** Returns a function that refetches every competition query on screen. It never rejects. */
export function useRefreshCompetitions() {
  const queryClient = useQueryClient();
  const queryKey = getCompetitionsKey(useUserServices()?.userId);
  return () => queryClient.invalidateQueries({ queryKey });
}

export function useIsJudge() {
  return useCurrentUser()?.role === 'moderator';
}
