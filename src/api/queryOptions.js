import { skipToken } from '@tanstack/react-query';

/**
 * The options of a query that is kept on the device. Its key starts with the user's id, so that
 * no cached data crosses accounts.
 *
 * @param {{ userId: string, client: object } | null} services Null disables the query.
 * @param {unknown[]} key
 * @param {(client: object, context: object) => Promise<unknown>} fetchData
 */
export function createQueryOptions(services, key, fetchData) {
  return {
    queryKey: [services?.userId, ...key],
    queryFn: services
      ? context => fetchData(services.client, context)
      : skipToken,
  };
}

/** Like `createQueryOptions`, for a list whose pages have a `nextCursor`. */
export function createPagedQueryOptions(services, key, fetchPage) {
  return {
    ...createQueryOptions(services, key, (client, { pageParam }) =>
      fetchPage(client, pageParam),
    ),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
}
