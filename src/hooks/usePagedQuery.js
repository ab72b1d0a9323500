import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useQueryStatus } from './useQueryStatus';

/** Joins the `itemsField` of a list's pages into `items`, beside the first page's other fields. */
export function usePagedQuery(options, itemsField) {
  const query = useInfiniteQuery(options);
  const { data, hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  const items = useMemo(
    () => data?.pages.flatMap(page => page[itemsField]) ?? [],
    [data, itemsField],
  );
  const loadMore = useCallback(async () => {
    if (hasNextPage) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, hasNextPage]);

  return {
    ...data?.pages[0],
    items,
    nextCursor: data?.pages[data.pages.length - 1].nextCursor ?? null,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore,
    ...useQueryStatus(query),
  };
}
