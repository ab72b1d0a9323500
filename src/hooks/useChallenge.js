import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  flattenChallenges,
  getChallengeQuery,
  getChallengesQuery,
} from '../api/challenges';
import { createChallengeView } from '../services/challenges/challengeView';
import { useDesigns } from './useDesigns';
import { useQueryStatus } from './useQueryStatus';
import { useSubmissionRecords } from './useSubmissionRecords';
import { useUserServices } from './useUserServices';

/** An assignment's own challenge id also finds the daily challenge that stands in for it. */
function findChallenge(challenges, id) {
  return (
    challenges.find(challenge => challenge.id === id) ??
    challenges.find(({ assignment }) => id && assignment?.challengeId === id)
  );
}

/** `{ challenge, isLoading, error, refresh }`, from the list or else from the challenge's own route. */
export function useChallengeResult(id) {
  const services = useUserServices();
  const { data: listed } = useQuery({
    ...getChallengesQuery(services),
    select: list => findChallenge(flattenChallenges(list), id),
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
