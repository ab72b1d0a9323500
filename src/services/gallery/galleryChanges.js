import { removeCachedCards } from './cardCache';

export const MAX_REFETCH_JITTER_MS = 300;
export const MIN_REFETCH_INTERVAL_MS = 500;
export const MAX_REFETCH_INTERVAL_MS = 8000;

const throttlesByClient = new WeakMap();

const isListQuery = ({ queryKey: [, resource, kind] }) =>
  resource === 'gallery' && kind === 'list';

const sleep = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

async function refetchLists(queryClient) {
  // A request in flight may predate the event. Cancelling it would starve a slow connection.
  await queryClient.refetchQueries(
    { predicate: isListQuery, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries({ predicate: isListQuery });
}

async function refetchWhileDue(queryClient, throttle) {
  let intervalMs = MIN_REFETCH_INTERVAL_MS;
  while (throttle.isRefetchDue) {
    // Every device receives an event at the same moment.
    await sleep(Math.random() * MAX_REFETCH_JITTER_MS);
    throttle.isRefetchDue = false;
    await refetchLists(queryClient);
    await sleep(intervalMs);
    intervalMs = Math.min(2 * intervalMs, MAX_REFETCH_INTERVAL_MS);
  }
  throttlesByClient.delete(queryClient);
}

/**
 * Handles the socket's `gallery` event. Only lists on screen are refetched, and only their first
 * page. The interval between refetches doubles for as long as events keep arriving.
 *
 * @param {string | null} removedId The design that has left the gallery, if one has.
 */
export function handleGalleryChange(queryClient, removedId) {
  if (removedId) {
    removeCachedCards(queryClient, card => card.id === removedId);
  }
  if (throttlesByClient.has(queryClient)) {
    throttlesByClient.get(queryClient).isRefetchDue = true;
    return;
  }
  const throttle = { isRefetchDue: true };
  throttlesByClient.set(queryClient, throttle);
  refetchWhileDue(queryClient, throttle);
}
