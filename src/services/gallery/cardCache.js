import { replaceEqualDeep } from '@tanstack/react-query';

const CARD_QUERY_KINDS = ['list', 'pages', 'detail'];

/** Whether `query` holds gallery cards. A shared design's detail is a card with more fields. */
export const isCardQuery = ({ queryKey: [, resource, kind] }) =>
  resource === 'gallery' && CARD_QUERY_KINDS.includes(kind);

/** Whether a query cache event reports data from the server, as opposed to a local write. */
export const isFetchSuccess = ({ type, action }) =>
  type === 'updated' && action.type === 'success' && !action.manual;

function mapCards(data, transformCards) {
  const transformPage = page => ({
    ...page,
    designs: transformCards(page.designs),
  });
  if (data.pages) {
    return { ...data, pages: data.pages.map(transformPage) };
  }
  return data.designs ? transformPage(data) : transformCards([data])[0] ?? data;
}

/** Rewrites one query's cards without making it fresh. */
export function transformQuery(query, transformCards) {
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  if (data === undefined) {
    return;
  }
  const newData = replaceEqualDeep(data, mapCards(data, transformCards));
  if (newData !== data) {
    query.setData(newData, { manual: true, updatedAt: dataUpdatedAt });
    if (isInvalidated) {
      query.invalidate();
    }
  }
}

/** A request in flight may predate a local change, which its reply would then undo. */
function transformAfterFetch(queryCache, query, transformCards) {
  const unsubscribe = queryCache.subscribe(event => {
    const hasEnded =
      event.type === 'removed' || query.state.fetchStatus === 'idle';
    if (event.query === query && hasEnded) {
      unsubscribe();
      if (isFetchSuccess(event)) {
        transformQuery(query, transformCards);
      }
    }
  });
}

function transformCachedCards(queryClient, transformCards, transformLateCards) {
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.findAll({ predicate: isCardQuery })) {
    transformQuery(query, transformCards);
    if (query.state.fetchStatus !== 'idle') {
      transformAfterFetch(queryCache, query, transformLateCards);
    }
  }
}

/** @param {object | ((card: object) => object)} changes */
export const createCardUpdate = (id, changes) => cards =>
  cards.map(card =>
    card.id === id
      ? {
          ...card,
          ...(typeof changes === 'function' ? changes(card) : changes),
        }
      : card,
  );

/**
 * Changes a design in every cached list and in its detail. `changes` holds fields, or computes
 * them from the card. `lateChanges` is applied to the replies of requests that are now in flight.
 */
export function updateCachedCards(
  queryClient,
  id,
  changes,
  lateChanges = changes,
) {
  transformCachedCards(
    queryClient,
    createCardUpdate(id, changes),
    createCardUpdate(id, lateChanges),
  );
}

/** Removes the cards that match `predicate` from every cached list. Details are left as they are. */
export function removeCachedCards(queryClient, predicate) {
  const removeCards = cards => cards.filter(card => !predicate(card));
  transformCachedCards(queryClient, removeCards, removeCards);
}
