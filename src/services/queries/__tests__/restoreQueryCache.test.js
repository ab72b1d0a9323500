import { QueryClient } from '@tanstack/react-query';

import { galleryKeys } from '../../../api/gallery';
import { MAX_STORED_GALLERY_QUERY_COUNT } from '../limitStoredQueries';
import { restoreQueryCache } from '../restoreQueryCache';

const userId = 'user';

/** Runs `fillCache` on one query client, and returns a second that was restored from it. */
async function restartWith(fillCache) {
  let storedValue;
  const queryCacheFiles = {
    readValue: async () => storedValue,
    async writeValue(value) {
      storedValue = value;
    },
  };
  const [firstClient, secondClient] = [0, 1].map(
    () =>
      new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  );
  await restoreQueryCache(firstClient, { userId, queryCacheFiles });
  await fillCache(firstClient);
  await restoreQueryCache(secondClient, { userId, queryCacheFiles });
  return secondClient;
}

test('the tabs and only the most recent other gallery queries are stored', async () => {
  const tabKey = galleryKeys.list(userId, { tab: 'new' });
  const restoredClient = await restartWith(queryClient => {
    queryClient.setQueryData(tabKey, { designs: [] }, { updatedAt: 1 });
    for (let id = 1; id <= 100; id += 1) {
      const key = galleryKeys.detail(userId, id);
      queryClient.setQueryData(key, { id }, { updatedAt: 1 + id });
    }
  });
  const storedIds = restoredClient
    .getQueriesData({ queryKey: galleryKeys.detail(userId) })
    .map(([, { id }]) => id);
  expect(restoredClient.getQueryData(tabKey)).toEqual({ designs: [] });
  expect(storedIds).toHaveLength(MAX_STORED_GALLERY_QUERY_COUNT);
  expect(Math.min(...storedIds)).toBe(101 - MAX_STORED_GALLERY_QUERY_COUNT);
});

test('a paged gallery query is stored with one page', async () => {
  const key = galleryKeys.comments(userId, 'design');
  const restoredClient = await restartWith(queryClient =>
    queryClient.setQueryData(key, { pages: [1, 2], pageParams: [null, 'b'] }),
  );
  expect(restoredClient.getQueryData(key)).toEqual({
    pages: [1],
    pageParams: [null],
  });
});

test('a query with isPersisted=false is not stored', async () => {
  const restoredClient = await restartWith(queryClient =>
    queryClient.prefetchQuery({
      queryKey: [userId, 'private'],
      queryFn: () => 1,
      meta: { isPersisted: false },
    }),
  );
  expect(restoredClient.getQueryCache().getAll()).toEqual([]);
});
