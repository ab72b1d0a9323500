import { isTabQuery } from '../../api/gallery';
import { isMazeDetailQuery } from '../../api/mazeQueries';

export const MAX_STORED_GALLERY_QUERY_COUNT = 30;

// Browsing creates these without limit: one for each search, design, maker and maze.
const isUnboundedQuery = query =>
  (query.queryKey[1] === 'gallery' && !isTabQuery(query)) ||
  isMazeDetailQuery(query);

function keepFirstPage(query) {
  const { data } = query.state;
  if (!data.pages) {
    return query;
  }
  const firstPageData = {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
  return { ...query, state: { ...query.state, data: firstPageData } };
}

/** Of the gallery's and the mazes' queries, keeps the tabs and the first page of the most recently fetched others. */
export function limitStoredQueries(queries) {
  const recentQueries = queries
    .filter(isUnboundedQuery)
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(0, MAX_STORED_GALLERY_QUERY_COUNT)
    .map(keepFirstPage);
  return [
    ...queries.filter(query => !isUnboundedQuery(query)),
    ...recentQueries,
  ];
}
