/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

/**
 * @param {AxiosInstance} client
 * @param {string} joinCode
 * @returns {Promise<components['schemas']['JoinPreview']>}
 */
export async function postJoinPreview(client, joinCode) {
  const response = await client.post(
    '/auth/join-class/preview',
    { joinCode },
    { requiredField: 'nameOptions' },
  );
  return response.data;
}

/**
 * Creates a class account. A retry must have the same `mutationId` and `pictureIds`.
 *
 * @param {AxiosInstance} client
 * @param {components['schemas']['JoinClassRequest']} body
 * @returns {Promise<components['schemas']['AuthResponse']>}
 */
export async function postJoinClass(client, body) {
  const response = await client.post('/auth/join-class', body, {
    requiredField: 'token',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['ClassLoginRequest']} body
 * @returns {Promise<components['schemas']['AuthResponse']>}
 */
export async function postClassLogin(client, body) {
  const response = await client.post('/auth/class-login', body, {
    requiredField: 'token',
  });
  return response.data;
}

/**
 * Adds the signed-in user to a class.
 *
 * @param {AxiosInstance} client
 * @param {string} joinCode
 * @returns {Promise<components['schemas']['User']>}
 */
export async function postMyClass(client, joinCode) {
  const response = await client.post(
    '/me/classes',
    { joinCode },
    { requiredField: 'id' },
  );
  return response.data;
}
