/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['ResetCodeRequest']} body
 */
export async function postResetCodeRequest(client, body) {
  await client.post('/auth/password-reset', body);
}

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['PasswordResetRequest']} body
 */
export async function postPasswordReset(client, body) {
  await client.post('/auth/password-reset/confirm', body);
}
