import { getChallengesQuery } from '../../api/challenges';
import { getMeQueryKey } from '../../api/me';
import {
  getBadgesQuery,
  getSubmissionsQuery,
  getXpHistoryQuery,
} from '../../api/progress';
import { watchOwnHero } from '../hero/watchOwnHero';
import { watchMazeRuns } from '../mazeRuns/watchMazeRuns';
import { createRetryingTask } from '../sync/retryingTask';
import { watchAccount } from './watchAccount';
import { watchChallenges } from './watchChallenges';
import { watchGallery } from './watchGallery';

/** A task that refetches `query`. A backlog of uploads causes one request at a time, not one each. */
function createRefetchTask(queryClient, query) {
  const task = createRetryingTask(async () => {
    // A request that a screen has in flight may predate the change.
    queryClient.cancelQueries({ queryKey: query.queryKey });
    await (query.getNextPageParam
      ? queryClient.prefetchInfiniteQuery({ ...query, pages: 1 })
      : queryClient.prefetchQuery(query));
  });
  task.enable();
  return task;
}

/** Keeps the signed-in user's server data current, so that any screen can later open offline. */
export function startUserQueries({ services, store, queryClient }) {
  const tasks = {
    challenges: createRefetchTask(queryClient, getChallengesQuery(services)),
    badges: createRefetchTask(queryClient, getBadgesQuery(services)),
    xpHistory: createRefetchTask(queryClient, getXpHistoryQuery(services)),
    submissions: createRefetchTask(queryClient, getSubmissionsQuery(services)),
  };
  const stopFunctions = [
    watchAccount({
      services,
      store,
      queryClient,
      onTimeZoneChange: tasks.challenges.run,
    }),
    watchChallenges({ services, queryClient }),
    watchGallery({ services, queryClient }),
    watchMazeRuns({ services, queryClient }),
    watchOwnHero({ services, store, queryClient }),
    // The owner sees a publish or a hide in the gallery even with no socket.
    services.subscribeToSharing(() =>
      queryClient.invalidateQueries({ queryKey: [services.userId, 'gallery'] }),
    ),
    ...Object.values(tasks).map(task => task.disable),
  ];
  tasks.badges.run();
  tasks.xpHistory.run();
  tasks.submissions.run();

  return {
    /** Refetches what an accepted save or submission has changed. */
    refreshProgress({ reason, xpAwarded }) {
      const isSubmission = reason === 'challenge';
      tasks.badges.run();
      if (isSubmission || xpAwarded > 0) {
        tasks.xpHistory.run();
      }
      if (isSubmission) {
        tasks.submissions.run();
        tasks.challenges.run();
        // The reply has no user if another device submitted first.
        queryClient.invalidateQueries({
          queryKey: getMeQueryKey(services.userId),
        });
      }
    },
    stop: () => stopFunctions.forEach(stopFunction => stopFunction()),
  };
}
