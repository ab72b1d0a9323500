import { hashKey } from '@tanstack/react-query';

export const COALESCING_INTERVAL_MS = 500;

/**
 * Invalidates query keys. A key's first request runs at once. All that arrive during its refetch,
 * or in the interval after it, cause one more refetch.
 */
export function createInvalidator(queryClient) {
  const entriesByHash = new Map();

  async function refetchQueries(queryKey, entry) {
    // A request in flight may predate the change. Cancelling it would discard a page that the
    // user is waiting for, so the refetch follows it.
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    entry.isRequested = false;
    if (!entry.isCancelled) {
      await queryClient.invalidateQueries(
        { queryKey },
        { cancelRefetch: false },
      );
    }
  }

  async function invalidateKey(queryKey) {
    const hash = hashKey(queryKey);
    if (entriesByHash.has(hash)) {
      entriesByHash.get(hash).isRequested = true;
      return;
    }
    const entry = { isRequested: false, isCancelled: false, timer: null };
    entriesByHash.set(hash, entry);
    await refetchQueries(queryKey, entry);
    if (!entry.isCancelled) {
      entry.timer = setTimeout(() => {
        entriesByHash.delete(hash);
        if (entry.isRequested) {
          invalidateKey(queryKey);
        }
      }, COALESCING_INTERVAL_MS);
    }
  }

  function cancelPending() {
    entriesByHash.forEach(entry => {
      entry.isCancelled = true;
      clearTimeout(entry.timer);
    });
    entriesByHash.clear();
  }

  return { invalidateKey, cancelPending };
}
