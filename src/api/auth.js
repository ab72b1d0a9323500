/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['SignUpRequest']} body
 * @returns {Promise<components['schemas']['AuthResponse']>}
 */
export async function postSignUp(client, body) {
  const response = await client.post('/auth/signup', body, {
    requiredField: 'token',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['LoginRequest']} body
 * @returns {Promise<components['schemas']['AuthResponse']>}
 */
export async function postLogin(client, body) {
  const response = await client.post('/auth/login', body, {
    requiredField: 'token',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function postLogout(client) {
  await client.post('/auth/logout');
}
