import { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '../api/ApiError';
import { createSession } from '../services/createSession';
import { createStore } from './createStore';

const MAX_QUERY_RETRY_COUNT = 2;

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The network status may be wrong, so it starts refetches and never holds one back.
        networkMode: 'always',
        refetchOnReconnect: true,
        // The cache is cleared when the user changes.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          !isRefusal(error) && failureCount < MAX_QUERY_RETRY_COUNT,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Creates everything that `DataProvider` provides. */
export function createDataLayer(platform) {
  const { store, persistor, rehydration } = createStore(platform.keyValueStore);
  const queryClient = createQueryClient();
  const session = createSession({ platform, store, persistor, queryClient });
  return { store, persistor, rehydration, queryClient, session };
}
