import { QueryObserver } from '@tanstack/react-query';

import {
  flattenChallenges,
  getChallengeQuery,
  getChallengesQuery,
} from '../../api/challenges';

// A clock that is ahead asks for tomorrow's challenge before the server serves it.
const ROLLOVER_POLL_INTERVAL_MS = 5 * 60 * 1000;

const listImagePaths = challenges =>
  challenges.flatMap(({ illustrationPath, person }) => [
    illustrationPath,
    person.portraitPath,
  ]);

/**
 * Keeps the challenge list, its pictures and every challenge that has a design on the device,
 * whichever screens are open. Returns a stop function.
 */
export function watchChallenges({ services, queryClient }) {
  const observer = new QueryObserver(queryClient, {
    ...getChallengesQuery(services),
    refetchInterval: ({ state: { data } }) =>
      data?.today.date < data?.localDate && ROLLOVER_POLL_INTERVAL_MS,
  });
  let linkedIds = new Set();
  let observedDesigns = null;
  let lastUpdatedAt = 0;
  let isStopped = false;

  function listChallenges() {
    const { data } = observer.getCurrentResult();
    return data ? flattenChallenges(data) : [];
  }

  /** A challenge leaves the list when its template is used again, so it gets its own entry. */
  async function storeLinkedChallenge(id) {
    const query = getChallengeQuery(services, id);
    const listed = listChallenges().find(challenge => challenge.id === id);
    if (listed) {
      queryClient.setQueryData(query.queryKey, listed);
    } else if (lastUpdatedAt > 0) {
      await queryClient.prefetchQuery({
        ...query,
        staleTime: Infinity,
        retry: false,
      });
    }
    return queryClient.getQueryData(query.queryKey) ?? [];
  }

  async function prefetchData() {
    const linkedChallenges = [];
    for (const id of linkedIds) {
      if (!isStopped) {
        linkedChallenges.push(await storeLinkedChallenge(id));
      }
    }
    // The user's own work gets the connection first.
    await services.waitUntilIdle();
    if (!isStopped) {
      const [first = [], ...others] = listChallenges();
      const paths = listImagePaths(
        [first, ...linkedChallenges, ...others].flat(),
      );
      services.images.pinImages('challenges', paths);
      await services.images.prefetchImages(paths);
    }
  }

  function handleDesignsChange() {
    const designs = services.listDesigns();
    if (designs === observedDesigns) {
      return;
    }
    observedDesigns = designs;
    const previousIds = linkedIds;
    linkedIds = new Set(
      designs.map(design => design.challengeId).filter(Boolean),
    );
    if ([...linkedIds].some(id => !previousIds.has(id))) {
      prefetchData();
    }
  }

  const unsubscribeFromQuery = observer.subscribe(
    ({ dataUpdatedAt, isFetching, isSuccess }) => {
      if (isSuccess && !isFetching && dataUpdatedAt !== lastUpdatedAt) {
        lastUpdatedAt = dataUpdatedAt;
        prefetchData();
      }
    },
  );
  const unsubscribeFromDesigns = services.subscribe(handleDesignsChange);
  handleDesignsChange();

  return () => {
    isStopped = true;
    unsubscribeFromQuery();
    unsubscribeFromDesigns();
  };
}
