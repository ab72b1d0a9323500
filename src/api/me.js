/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

/** Every query key starts with the user's id, so that no cached data crosses accounts. */
export function getMeQueryKey(userId) {
  return [userId, 'me'];
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['User']>}
 */
export async function fetchMe(client) {
  const response = await client.get('/me', { requiredField: 'id' });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['UpdateUserRequest']} changes
 * @returns {Promise<components['schemas']['User']>}
 */
export async function patchMe(client, changes) {
  const response = await client.patch('/me', changes, { requiredField: 'id' });
  return response.data;
}
