/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

/**
 * @param {AxiosInstance} client
 * @param {string} designId
 * @returns {Promise<components['schemas']['User']>}
 */
export async function putHero(client, designId) {
  const response = await client.put(
    '/me/hero',
    { designId },
    { requiredField: 'id' },
  );
  return response.data;
}
