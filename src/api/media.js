/** @import { AxiosInstance } from 'axios' */
import { REQUEST_TIMEOUT_MS } from './client';

// An upload gets extra time for its size, or a large scene would never finish on a slow link.
const MIN_UPLOAD_BYTES_PER_MS = 20;
const IMAGE_TIMEOUT_MS = 60000;

/**
 * @param {AxiosInstance} client
 * @param {{ kind: 'scene' | 'thumbnail', filePart: unknown, byteCount?: number }} upload
 *   `filePart` comes from `fileSystem.createUploadPart`.
 * @returns {Promise<string>} The media key.
 */
export async function uploadMedia(client, { kind, filePart, byteCount = 0 }) {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', filePart);
  const response = await client.post('/media', form, {
    // Without this header axios labels React Native's FormData as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout:
      REQUEST_TIMEOUT_MS + Math.floor(byteCount / MIN_UPLOAD_BYTES_PER_MS),
    requiredField: 'key',
  });
  return response.data.key;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<string>}
 */
export async function downloadMediaText(
  client,
  key,
  { timeoutMs = REQUEST_TIMEOUT_MS } = {},
) {
  const response = await client.get(`/media/${key}`, {
    responseType: 'text',
    timeout: timeoutMs,
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<Uint8Array>}
 */
export async function downloadMediaBytes(client, key) {
  const response = await client.get(`/media/${key}`, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}

/**
 * @param {AxiosInstance} client
 * @param {string} path Relative to the API's address.
 * @returns {Promise<Uint8Array>}
 */
export async function downloadImage(client, path) {
  const response = await client.get(path, {
    // The request carries the token, so `path` must not be able to name another host.
    allowAbsoluteUrls: false,
    responseType: 'arraybuffer',
    timeout: IMAGE_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
