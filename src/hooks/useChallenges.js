import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getChallengesQuery } from '../api/challenges';
import {
  createChallengeView,
  splitChallenges,
} from '../services/challenges/challengeView';
import { mergeClassChallenges } from '../services/challenges/mergeClassChallenges';
import { useDesigns } from './useDesigns';
import { useLocalDate } from './useLocalDate';
import { useQueryStatus } from './useQueryStatus';
import { useSubmissionRecords } from './useSubmissionRecords';
import { useUserServices } from './useUserServices';

/**
 * The `ChallengeView`s in the groups of `mergeClassChallenges`. `today` is null until the list of
 * the current date has arrived, and the last one that was today's then leads `past`.
 */
export function useChallenges() {
  const query = useQuery(getChallengesQuery(useUserServices()));
  const { data: list, refetch } = query;
  const localDate = useLocalDate();
  const { designs } = useDesigns();
  const submissionRecords = useSubmissionRecords();
  const isOutdated = list !== undefined && list.localDate !== localDate;

  useEffect(() => {
    if (isOutdated) {
      refetch({ cancelRefetch: false });
    }
  }, [isOutdated, localDate, refetch]);

  const challenges = useMemo(() => {
    const { today, past } = splitChallenges(list, localDate);
    const createView = challenge =>
      createChallengeView(challenge, { designs, submissionRecords });
    return mergeClassChallenges(
      {
        today: today && createView(today),
        past: past.map(createView),
        classChallenges: list?.classChallenges?.map(createView) ?? [],
      },
      localDate,
    );
  }, [designs, list, localDate, submissionRecords]);

  return { ...challenges, ...useQueryStatus(query) };
}
