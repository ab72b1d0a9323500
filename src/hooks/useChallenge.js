import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getChallengeQuery, getChallengesQuery } from '../api/challenges';
import { createChallengeView } from '../services/challenges/challengeView';
import { useDesigns } from './useDesigns';
import { useQueryStatus } from './useQueryStatus';
import { useSubmissionRecords } from './useSubmissionRecords';
import { useUserServices } from './useUserServices';

/** `{ challenge, isLoading, error, refresh }`, from the list or else from the challenge's own route. */
export function useChallengeResult(id) {
  const services = useUserServices();
  const { data: listed } = useQuery({
    ...getChallengesQuery(services),
    select: ({ today, past }) =>
      [today, ...past].find(challenge => challenge.id === id),
    refetchOnMount: false,
  });
  const query = useQuery({
    ...getChallengeQuery(services, id),
    enabled: Boolean(id) && !listed,
  });
  const stored = listed ?? query.data;
  const { designs } = useDesigns();
  const submissionRecords = useSubmissionRecords();
  const challenge = useMemo(
    () => stored && createChallengeView(stored, { designs, submissionRecords }),
    [designs, stored, submissionRecords],
  );
  const status = useQueryStatus(query);
  return challenge || !id
    ? { ...status, challenge, isLoading: false, error: null }
    : { ...status, challenge };
}

/**
 * @param {string | null | undefined} id
 * @returns {import('../services/challenges/challengeView').ChallengeView | undefined}
 */
export function useChallenge(id) {
  return useChallengeResult(id).challenge;
}
