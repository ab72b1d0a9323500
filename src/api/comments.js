/** @import { AxiosInstance } from 'axios' */
import { createPagedQueryOptions } from './queryOptions';

const GARBAGE_COLLECTION_TIME_MS = 30 * 60 * 1000;

export const getCommentsQuery = (services, designId) => ({
  ...createPagedQueryOptions(
    services,
    ['gallery', 'comments', designId],
    (client, cursor) => fetchComments(client, designId, cursor),
  ),
  gcTime: GARBAGE_COLLECTION_TIME_MS,
});

/** @param {AxiosInstance} client */
export async function fetchComments(client, designId, cursor) {
  const response = await client.get(`/gallery/${designId}/comments`, {
    params: { cursor },
    requiredField: 'comments',
  });
  return response.data;
}

/**
 * Idempotent on `commentId`.
 *
 * @param {AxiosInstance} client
 * @param {{ presetId: string } | { body: string }} content
 */
export async function putComment(client, designId, commentId, content) {
  const response = await client.put(
    `/gallery/${designId}/comments/${commentId}`,
    content,
    { requiredField: 'id' },
  );
  return response.data;
}

/** @param {AxiosInstance} client */
export async function deleteComment(client, designId, commentId) {
  await client.delete(`/gallery/${designId}/comments/${commentId}`);
}
