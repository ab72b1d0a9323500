import { getCompetitionsKey } from '../../api/competitions';
import { ApiError } from '../../api/ApiError';
import { friendKeys } from '../../api/friends';
import { galleryKeys } from '../../api/gallery';
import { getMazesQueryKey } from '../../api/mazeQueries';
import { getBlockedMakersQuery } from '../../api/safety';
import { removeCachedCards } from './cardCache';

/** Leaves a detail query as a 404 would leave a new one, so an open screen needs no request. */
function clearDetail(queryClient, services, query) {
  const { id, thumbnailPath } = query.state.data;
  query.cancel({ silent: true });
  query.setState({
    data: undefined,
    dataUpdatedAt: 0,
    fetchStatus: 'idle',
    status: 'error',
    error: new ApiError({ code: 'not_found', status: 404 }),
  });
  queryClient.removeQueries({
    queryKey: galleryKeys.comments(services.userId, id),
  });
  if (thumbnailPath) {
    services.images.removeImage(thumbnailPath).catch(() => {});
  }
}

function evictDesigns(queryClient, services, predicate) {
  removeCachedCards(queryClient, predicate);
  queryClient
    .getQueryCache()
    .findAll({ queryKey: galleryKeys.detail(services.userId) })
    .filter(({ state }) => state.data && predicate(state.data))
    .forEach(query => clearDetail(queryClient, services, query));
}

/** Notifications quote titles, names and comments, and are grouped by the server. */
function resetNotifications(queryClient, { userId }) {
  queryClient.resetQueries({ queryKey: [userId, 'notifications'] });
}

function removeComments({ pages, pageParams }, predicate) {
  const removedCount = pages
    .flatMap(page => page.comments)
    .filter(predicate).length;
  return {
    pageParams,
    pages: pages.map(page => ({
      ...page,
      comments: page.comments.filter(comment => !predicate(comment)),
      commentCount: page.commentCount - removedCount,
    })),
  };
}

/** Drops a design's card from every list, and its detail, comments and thumbnail. */
export function evictDesign(queryClient, services, designId) {
  evictDesigns(queryClient, services, ({ id }) => id === designId);
  resetNotifications(queryClient, services);
}

/** Drops the matching comments of every design, and refetches the lists that are on screen. */
export function evictComments(queryClient, services, predicate) {
  const filters = { queryKey: galleryKeys.comments(services.userId) };
  // A reply in flight may still contain the comments.
  queryClient.cancelQueries(filters);
  queryClient.setQueriesData(
    filters,
    data => data && removeComments(data, predicate),
  );
  queryClient.invalidateQueries(filters);
  resetNotifications(queryClient, services);
}

/** Drops every published maze, leaderboard, friend and maze challenge, and refetches those on screen. */
export function evictMazes(queryClient, { userId }) {
  [getMazesQueryKey(userId), friendKeys.all(userId)].forEach(queryKey =>
    queryClient.resetQueries({ queryKey }),
  );
}

/** Refetches the competitions on screen, without waiting: an open entry's refetch is now a 404. */
export function evictEntries(queryClient, { userId }) {
  queryClient.invalidateQueries({ queryKey: getCompetitionsKey(userId) });
}

/** Drops everything by a maker who has just been blocked. */
export function evictMaker(queryClient, services, makerId) {
  const { userId } = services;
  const isByMaker = ({ author }) => author.id === makerId;
  evictDesigns(queryClient, services, isByMaker);
  evictComments(queryClient, services, isByMaker);
  evictEntries(queryClient, services);
  evictMazes(queryClient, services);
  queryClient.resetQueries({ queryKey: galleryKeys.maker(userId, makerId) });
  // Other details may credit the maker, or count their remixes.
  queryClient.invalidateQueries({
    queryKey: galleryKeys.detail(userId),
    predicate: ({ state }) => state.data !== undefined,
  });
  queryClient.invalidateQueries({
    queryKey: getBlockedMakersQuery(services).queryKey,
  });
}

/** Takes an unblocked maker off the blocked list, and lets their work be fetched again. */
export function restoreMaker(queryClient, services, makerId) {
  const { queryKey } = getBlockedMakersQuery(services);
  const removeMaker = page => ({
    ...page,
    makers: page.makers.filter(({ id }) => id !== makerId),
  });
  queryClient.setQueryData(
    queryKey,
    data => data && { ...data, pages: data.pages.map(removeMaker) },
  );
  queryClient.invalidateQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey: galleryKeys.all(services.userId) });
  queryClient.invalidateQueries({
    queryKey: getMazesQueryKey(services.userId),
  });
  resetNotifications(queryClient, services);
}
