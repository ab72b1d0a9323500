import { useCallback, useState } from 'react';

import { useUserServices, useUserServicesValue } from './useUserServices';

const NO_MAZES = [];
const SIGNED_OUT_STATE = { hasPulled: true, error: null };

/**
 * The user's own mazes, newest first, also offline. `error` is set only if there is nothing to
 * show because the first download failed. `refresh` never rejects.
 */
export function useMazes() {
  const services = useUserServices();
  const mazes = useUserServicesValue(
    each => each.mazes.listSummaries(),
    NO_MAZES,
  );
  const state = useUserServicesValue(
    each => each.mazes.getPullState(),
    SIGNED_OUT_STATE,
  );
  const refresh = useCallback(async () => {
    services?.requestSync();
    await services?.mazes.refreshTotals();
  }, [services]);

  const isIncomplete = !state.hasPulled && mazes.length === 0;
  const error = isIncomplete ? state.error : null;
  return { mazes, isLoading: isIncomplete && !error, error, refresh };
}

/** The summary of one of the user's own mazes, or undefined. */
export function useOwnMaze(id) {
  return useUserServicesValue(({ mazes }) => mazes.getSummary(id));
}

/** The maze operations. They outlive the session, so that a builder closed by a 401 still saves. */
export function useMazeLibrary() {
  const services = useUserServices();
  const [initialLibrary] = useState(services?.mazes.library);
  return services?.mazes.library ?? initialLibrary;
}
