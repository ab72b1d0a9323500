/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

/** @param {AxiosInstance} client */
export async function putDisplayName(client, displayName) {
  const response = await client.put(
    '/me/display-name',
    { displayName },
    { requiredField: 'id' },
  );
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['ChangePasswordRequest']} body
 */
export async function putPassword(client, body) {
  await client.put('/me/password', body);
}

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['AddEmailRequest']} body
 */
export async function putEmail(client, body) {
  const response = await client.put('/me/email', body, { requiredField: 'id' });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchContact(client) {
  const response = await client.get('/contact', { requiredField: 'email' });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function putPushToken(client, token) {
  await client.put('/me/push-token', { token });
}

/** @param {AxiosInstance} client */
export async function deletePushToken(client) {
  await client.delete('/me/push-token');
}
