import { isNotFound } from '../../api/ApiError';
import {
  GALLERY_TABS,
  getGalleryListQuery,
  isTabQuery,
} from '../../api/gallery';
import {
  createCardUpdate,
  isCardQuery,
  isFetchSuccess,
  removeCachedCards,
  transformQuery,
} from '../gallery/cardCache';

/**
 * Keeps the thumbnails of each Gallery tab's first page on the device, and copies what a design's
 * detail reveals into the cached lists. Returns a stop function.
 */
export function watchGallery({ services, queryClient }) {
  const queryCache = queryClient.getQueryCache();
  const tabQueries = GALLERY_TABS.map(tab =>
    getGalleryListQuery(services, { tab }),
  );
  let isStopped = false;

  function pinThumbnails() {
    const paths = tabQueries
      .flatMap(query => queryClient.getQueryData(query.queryKey)?.designs ?? [])
      .map(card => card.thumbnailPath)
      .filter(Boolean);
    services.images.pinImages('gallery', paths);
    return paths;
  }

  async function prefetchThumbnails() {
    const paths = pinThumbnails();
    // The user's own work gets the connection first.
    await services.waitUntilIdle();
    if (!isStopped) {
      await services.images.prefetchImages(paths);
    }
  }

  function copyLikesToLists(detailQuery) {
    const { id, likeCount, isLiked } = detailQuery.state.data ?? {};
    for (const query of queryCache.findAll({ predicate: isCardQuery })) {
      transformQuery(query, createCardUpdate(id, { likeCount, isLiked }));
    }
  }

  const unsubscribe = queryCache.subscribe(event => {
    const { query, action } = event;
    if (event.type !== 'updated' || !isCardQuery(query)) {
      return;
    }
    const [, , kind, id] = query.queryKey;
    if (kind === 'detail' && isFetchSuccess(event)) {
      // Other subscribers first reapply a like that the reply predates.
      Promise.resolve().then(() => copyLikesToLists(query));
    } else if (kind === 'detail' && isNotFound(action.error)) {
      removeCachedCards(queryClient, card => card.id === id);
    } else if (isTabQuery(query) && isFetchSuccess(event)) {
      prefetchThumbnails();
    }
  });
  pinThumbnails();
  // The Gallery opens on this tab, which therefore works offline even if it was never visited.
  queryClient.prefetchQuery({
    ...getGalleryListQuery(services, { tab: 'featured' }),
    staleTime: Infinity,
    retry: false,
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
