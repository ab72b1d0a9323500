/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

const PAGE_SIZE = 50;

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {components['schemas']['SaveDesignRequest']} body
 * @returns {Promise<components['schemas']['SaveDesignResponse']>}
 */
export async function putDesign(client, id, body) {
  const response = await client.put(`/designs/${id}`, body, {
    requiredField: 'outcome',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {components['schemas']['SaveThumbnailRequest']} body
 * @returns {Promise<components['schemas']['SaveThumbnailResponse']>}
 */
export async function putDesignThumbnail(client, id, body) {
  const response = await client.put(`/designs/${id}/thumbnail`, body, {
    requiredField: 'outcome',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {{ mutationId: string, baseRevision: number }} params
 * @returns {Promise<components['schemas']['DeleteDesignResponse']>}
 */
export async function deleteDesign(client, id, params) {
  const response = await client.delete(`/designs/${id}`, {
    params,
    requiredField: 'outcome',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string | null} cursor Null starts from the first change.
 * @returns {Promise<components['schemas']['DesignChangesResponse']>}
 */
export async function fetchDesignChanges(client, cursor) {
  const response = await client.get('/designs/changes', {
    params: { cursor, limit: PAGE_SIZE },
    requiredField: 'designs',
  });
  return response.data;
}
