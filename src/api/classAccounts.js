/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

/**
 * @param {AxiosInstance} client
 * @returns {Promise<{ className: string, teacherName: string, nameOptions: string[] }>}
 */
export async function postJoinPreview(client, joinCode) {
  const response = await client.post(
    '/auth/join-class/preview',
    { joinCode },
    { requiredField: 'className' },
  );
  return response.data;
}

/**
 * Creates a class account.
 *
 * @param {AxiosInstance} client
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
 * @param {{ loginCode: string, pictureIds: string[] }} body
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
