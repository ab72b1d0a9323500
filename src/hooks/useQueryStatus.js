import { useCallback } from 'react';

/**
 * What a screen needs to know about a query result. `error` is set only while there is nothing
 * to show, from the first failed attempt on. `refresh` never rejects.
 */
export function useQueryStatus(query) {
  const { data, refetch } = query;
  const error = data === undefined ? query.error ?? query.failureReason : null;
  const refresh = useCallback(async () => {
    await refetch();
  }, [refetch]);
  return { isLoading: data === undefined && !error, error, refresh };
}
