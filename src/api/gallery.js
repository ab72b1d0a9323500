/** @import { AxiosInstance } from 'axios' */
import { createPagedQueryOptions, createQueryOptions } from './queryOptions';

export const GALLERY_TABS = ['featured', 'new', 'popular', 'class'];

/** An under-13 sees no public design outside Featured, and a moderator has no class. */
export function listGalleryTabs({ isMinor, role }) {
  if (isMinor) {
    return ['featured', 'class'];
  }
  return GALLERY_TABS.filter(tab => tab !== 'class' || role !== 'moderator');
}

const PAGE_SIZE = 24;
const GARBAGE_COLLECTION_TIME_MS = 30 * 60 * 1000;

/** Query keys. Without its last argument, each is the prefix of every key of its kind. */
export const galleryKeys = {
  all: userId => [userId, 'gallery'],
  list: (userId, ...filters) => [userId, 'gallery', 'list', ...filters],
  pages: (userId, ...filters) => [userId, 'gallery', 'pages', ...filters],
  detail: (userId, ...id) => [userId, 'gallery', 'detail', ...id],
  comments: (userId, ...id) => [userId, 'gallery', 'comments', ...id],
  maker: (userId, ...id) => [userId, 'gallery', 'maker', ...id],
};

/** Drops empty filters, so that equal lists have equal keys. */
function normalizeFilters(filters) {
  return Object.fromEntries(
    Object.entries({ tab: 'new', ...filters }).filter(([, value]) => value),
  );
}

/** Whether `filters` selects a whole tab. */
export const isUnfiltered = filters =>
  Object.keys(normalizeFilters(filters)).length === 1;

/** Whether a cached query is the first page of a whole tab. */
export const isTabQuery = ({ queryKey: [, resource, kind, filters] }) =>
  resource === 'gallery' && kind === 'list' && isUnfiltered(filters);

/** A list's first page. It is the only part that is refetched or stored on the device. */
export function getGalleryListQuery(services, filters) {
  const params = normalizeFilters(filters);
  return {
    ...createQueryOptions(services, ['gallery', 'list', params], client =>
      fetchGalleryPage(client, params, null),
    ),
    gcTime: isUnfiltered(params) ? Infinity : GARBAGE_COLLECTION_TIME_MS,
  };
}

/** The pages of the mounted list `listId`. They start as a copy of its first page, and are never refetched. */
export function getGalleryPagesQuery(services, filters, listId) {
  const params = normalizeFilters(filters);
  return {
    ...createPagedQueryOptions(
      services,
      ['gallery', 'pages', params, listId],
      (client, cursor) => fetchGalleryPage(client, params, cursor),
    ),
    enabled: false,
    retry: false,
    gcTime: 0,
    meta: { isPersisted: false },
  };
}

export const getSharedDesignQuery = (services, id) => ({
  ...createQueryOptions(services, ['gallery', 'detail', id], client =>
    fetchSharedDesign(client, id),
  ),
  gcTime: GARBAGE_COLLECTION_TIME_MS,
});

export const getBrowseTagsQuery = services => ({
  ...createQueryOptions(services, ['gallery', 'browseTags'], fetchBrowseTags),
  staleTime: GARBAGE_COLLECTION_TIME_MS,
});

export const getMakerQuery = (services, id) => ({
  ...createQueryOptions(services, ['gallery', 'maker', id], client =>
    fetchMaker(client, id),
  ),
  gcTime: GARBAGE_COLLECTION_TIME_MS,
});

/** @param {AxiosInstance} client */
export async function fetchGalleryPage(client, filters, cursor) {
  const response = await client.get('/gallery', {
    params: { ...filters, cursor, limit: PAGE_SIZE },
    requiredField: 'designs',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchSharedDesign(client, id) {
  const response = await client.get(`/gallery/${id}`, {
    requiredField: 'permissions',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchBrowseTags(client) {
  const response = await client.get('/gallery/tags', { requiredField: 'tags' });
  return response.data.tags;
}

/** @param {AxiosInstance} client */
export async function fetchMaker(client, id) {
  const response = await client.get(`/makers/${id}`, {
    requiredField: 'displayName',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<{ likeCount: number, isLiked: boolean }>}
 */
export async function sendLike(client, id, isLiked) {
  const response = await client.request({
    method: isLiked ? 'put' : 'delete',
    url: `/gallery/${id}/like`,
    requiredField: 'likeCount',
  });
  return response.data;
}
