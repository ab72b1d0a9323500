import {
  replaceEqualDeep,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { getGalleryPagesQuery } from '../api/gallery';
import {
  createPagesData,
  hasNewCards,
  hasSameFirstPage,
  listUniqueCards,
  mergeFirstPage,
} from '../services/gallery/listPages';
import { useUserServices } from './useUserServices';

/**
 * The cards that one mounted list shows. A newer `firstPage` replaces them only while the list
 * is at its top; further down it updates them in place, and sets `hasNewDesigns`.
 *
 * @param {object} filters Must keep its identity between renders.
 */
export function useGalleryPages({ filters, firstPage, isAtTop }) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const isOffline = useSelector(state => state.syncStatus.isOffline);
  const listId = useId();
  const options = useMemo(
    () => getGalleryPagesQuery(services, filters, listId),
    [services, filters, listId],
  );
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      ...options,
      initialData: () => createPagesData(firstPage),
    });
  const cards = useMemo(() => listUniqueCards(data), [data]);
  const hasNextPageFailed = Boolean(error) && !isFetchingNextPage;
  const isNetworkFailure = Boolean(error?.isNetworkFailure);

  useEffect(() => {
    const { queryKey } = options;
    const shownData = queryClient.getQueryData(queryKey);
    if (shownData && isAtTop && !hasSameFirstPage(shownData, firstPage)) {
      queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, createPagesData(firstPage));
    } else if (shownData) {
      const mergedData = mergeFirstPage(shownData, firstPage, filters);
      // A write clears the error of a failed next page, so an unchanged list is left alone.
      if (replaceEqualDeep(shownData, mergedData) !== shownData) {
        queryClient.setQueryData(queryKey, mergedData);
      }
    }
  }, [filters, firstPage, isAtTop, options, queryClient]);

  const retryAfterReconnect = useEffectEvent(() => {
    if (isNetworkFailure) {
      fetchNextPage({ cancelRefetch: false });
    }
  });
  useEffect(() => {
    if (!isOffline) {
      retryAfterReconnect();
    }
  }, [isOffline]);

  return {
    cards,
    hasNewDesigns: !isAtTop && hasNewCards(cards, firstPage, filters),
    hasNextPage,
    hasNextPageFailed,
    loadNextPage: () => hasNextPage && fetchNextPage({ cancelRefetch: false }),
  };
}
