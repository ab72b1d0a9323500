import { friendKeys } from '../../api/friends';
import { getMazesQueryKey } from '../../api/mazeQueries';

/** Refetches best times and maze challenges after each accepted run. Returns a function that stops. */
export function watchMazeRuns({ services: { userId, mazeRuns }, queryClient }) {
  return mazeRuns.subscribeToResults(() =>
    [getMazesQueryKey(userId), friendKeys.all(userId)].forEach(queryKey =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
