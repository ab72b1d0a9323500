import { removeCachedCards } from './cardCache';

export const MAX_REFETCH_JITTER_MS = 300;
export const MIN_REFETCH_INTERVAL_MS = 2000;

const throttlesByClient = new WeakMap();

const isListQuery = ({ queryKey: [, resource, kind] }) =>
  resource === 'gallery' && kind === 'list';

/** Every device receives an event at the same moment, so each waits for a random time. */
function scheduleRefetch(queryClient) {
  const throttle = { isRefetchDue: true };
  throttlesByClient.set(queryClient, throttle);

  function refetchLists() {
    throttle.isRefetchDue = false;
    queryClient.invalidateQueries({ predicate: isListQuery });
    setTimeout(endInterval, MIN_REFETCH_INTERVAL_MS);
  }

  function endInterval() {
    throttlesByClient.delete(queryClient);
    if (throttle.isRefetchDue) {
      scheduleRefetch(queryClient);
    }
  }

  setTimeout(refetchLists, Math.random() * MAX_REFETCH_JITTER_MS);
}

/**
 * Handles the socket's `gallery` event. Only lists on screen are refetched, only their first
 * page, and at most once per interval however many events arrive.
 *
 * @param {string | null} removedId The design that has left the gallery, if one has.
 */
export function handleGalleryChange(queryClient, removedId) {
  if (removedId) {
    removeCachedCards(queryClient, card => card.id === removedId);
  }
  const throttle = throttlesByClient.get(queryClient);
  if (throttle) {
    throttle.isRefetchDue = true;
  } else {
    scheduleRefetch(queryClient);
  }
}
