/** @import { AxiosInstance } from 'axios' */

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
