import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/query-persist-client-core';

import { getMeQueryKey } from '../../api/me';
import { limitStoredQueries } from './limitStoredQueries';

// Change this when a stored reply no longer has the shape that the screens expect.
const CACHE_VERSION = '1';

function hasSameData(queries, otherQueries) {
  return (
    queries.length === otherQueries?.length &&
    queries.every(
      ({ state }, index) => state.data === otherQueries[index].state.data,
    )
  );
}

/** A failed refetch keeps its data, and its error must not outlive the process. */
function removeFailure(query) {
  const state = {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureCount: 0,
    fetchFailureReason: null,
  };
  return { ...query, state };
}

function createPersister(files) {
  let writtenQueries = null;
  return {
    restoreClient: files.readValue,
    removeClient: files.removeValue,
    async persistClient(persistedClient) {
      const { queries } = persistedClient.clientState;
      // Structural sharing keeps the identity of data that a refetch has not changed.
      if (!hasSameData(queries, writtenQueries)) {
        writtenQueries = queries;
        const clientState = {
          mutations: [],
          queries: limitStoredQueries(queries).map(removeFailure),
        };
        await files
          .writeValue({ ...persistedClient, clientState })
          .catch(() => {
            writtenQueries = null;
          });
      }
    },
  };
}

/**
 * Fills `queryClient` with the user's stored queries, and stores every later change. Resolves
 * with a function that stops storing, to be called before the cache is cleared. Never rejects.
 */
export async function restoreQueryCache(
  queryClient,
  { userId, queryCacheFiles },
) {
  const [, meKeyName] = getMeQueryKey(userId);
  const options = {
    queryClient,
    persister: createPersister(queryCacheFiles),
    buster: CACHE_VERSION,
  };
  // Old data is better than none after a school holiday, and the clock may be wrong.
  await Promise.allSettled([
    persistQueryClientRestore({ ...options, maxAge: Infinity }),
  ]);
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The Redux store keeps the user.
      shouldDehydrateQuery: ({ queryKey: [ownerId, name], meta, state }) =>
        ownerId === userId &&
        name !== meKeyName &&
        meta?.isPersisted !== false &&
        state.data !== undefined,
    },
  });
}
