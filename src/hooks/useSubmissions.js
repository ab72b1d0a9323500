import { useMemo } from 'react';

import { getSubmissionsQuery } from '../api/progress';
import { usePagedQuery } from './usePagedQuery';
import { useSubmissionRecords } from './useSubmissionRecords';
import { useUserServices } from './useUserServices';

/**
 * The completed challenges, newest first, with `completedCount` and `starCount`. Submissions
 * that the cached list lacks come first and are counted; a queued one has `isPending`.
 */
export function useSubmissions() {
  const result = usePagedQuery(
    getSubmissionsQuery(useUserServices()),
    'submissions',
  );
  const records = useSubmissionRecords();
  const { items: serverItems, completedCount = 0, starCount = 0 } = result;

  const merged = useMemo(() => {
    const listedIds = new Set(serverItems.map(item => item.challengeId));
    const newestTimeMs = Date.parse(serverItems[0]?.submittedAt) || 0;
    // An older confirmed submission is on a later page, and already counted.
    const isMissing = ({ id, state, submission }) =>
      !listedIds.has(id) &&
      (state === 'pending' ||
        (state === 'confirmed' &&
          Date.parse(submission.submittedAt) > newestTimeMs));
    const localItems = [...records.values()]
      .filter(isMissing)
      .map(({ submission, title, illustrationPath, xpReward, state }) => ({
        ...submission,
        title,
        illustrationPath,
        xpReward,
        isPending: state === 'pending',
      }))
      .sort(
        (first, second) =>
          Date.parse(second.submittedAt) - Date.parse(first.submittedAt),
      );
    return {
      items: [...localItems, ...serverItems],
      completedCount: completedCount + localItems.length,
      starCount: starCount + localItems.filter(item => item.hasStar).length,
    };
  }, [completedCount, records, serverItems, starCount]);

  return { ...result, ...merged };
}
