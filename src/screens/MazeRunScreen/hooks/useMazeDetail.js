import { useQuery } from '@tanstack/react-query';
import { getMazeChallengeQuery } from '../../../api/friends';
import { getMazeQuery } from '../../../api/mazeQueries';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useUserServices } from '../../../hooks/useUserServices';

const isNotFound = query => query.error?.code === 'not_found';

/** A published maze and, if `mazeChallengeId` is set, that challenge. One that is gone is left out. */
export function useMazeDetail(mazeId, mazeChallengeId) {
  const services = useUserServices();
  const mazeQuery = useQuery(getMazeQuery(services, mazeId));
  const challengeQuery = useQuery({
    ...getMazeChallengeQuery(services, mazeChallengeId),
    enabled: Boolean(mazeChallengeId),
  });
  const mazeStatus = useQueryStatus(mazeQuery);
  const challengeStatus = useQueryStatus(challengeQuery);
  const hasChallenge = Boolean(mazeChallengeId) && !isNotFound(challengeQuery);
  const isReady =
    !isNotFound(mazeQuery) && (!hasChallenge || challengeQuery.data);

  return {
    maze: isReady ? mazeQuery.data : undefined,
    challenge: hasChallenge ? challengeQuery.data : undefined,
    isUnavailable: isNotFound(mazeQuery),
    error: mazeStatus.error ?? (hasChallenge ? challengeStatus.error : null),
    refresh() {
      mazeStatus.refresh();
      if (hasChallenge) {
        challengeStatus.refresh();
      }
    },
  };
}
