/** @import { AxiosInstance } from 'axios' */
import { createQueryOptions } from './queryOptions';

const TAG_STALE_TIME_MS = 5 * 60 * 1000;

export const getTagSuggestionsQuery = (services, searchText) => ({
  ...createQueryOptions(services, ['tagSuggestions', searchText], client =>
    fetchTagSuggestions(client, searchText),
  ),
  staleTime: TAG_STALE_TIME_MS,
  gcTime: TAG_STALE_TIME_MS,
  retry: false,
  meta: { isPersisted: false },
});

/**
 * @param {AxiosInstance} client
 * @returns {Promise<string[]>}
 */
export async function fetchTagSuggestions(client, searchText) {
  const response = await client.get('/gallery/tags', {
    params: { q: searchText || null },
    requiredField: 'tags',
  });
  return response.data.tags;
}

/**
 * Publishes the design at `body.revision`, or replaces its shared version.
 *
 * @param {AxiosInstance} client
 */
export async function putShare(client, id, body) {
  const response = await client.put(`/designs/${id}/share`, body, {
    requiredField: 'design',
  });
  return response.data.design;
}

/**
 * @param {AxiosInstance} client
 * @param {'hide' | 'unhide'} action
 */
export async function postVisibilityAction(client, id, action, body) {
  const response = await client.post(`/designs/${id}/${action}`, body, {
    requiredField: 'design',
  });
  return response.data.design;
}

/**
 * @param {AxiosInstance} client
 * @param {{ mutationId: string, designId: string }} body `designId` is the new design's.
 */
export async function postRemix(client, sourceId, body) {
  const response = await client.post(`/gallery/${sourceId}/remix`, body, {
    requiredField: 'design',
  });
  return response.data.design;
}
