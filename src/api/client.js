import axios from 'axios';

import { strings } from '../translations';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15000;

const MAX_ERROR_BODY_BYTES = 4096;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const PROXY_AUTHENTICATION_STATUS = 511;

function createNetworkFailure(code, status) {
  const userMessage = strings.sync.networkFailure;
  return new ApiError({ code, status, userMessage, isNetworkFailure: true });
}

/** Returns the API's `{code, message}` body, or null if another server wrote the response. */
function parseErrorBody(data) {
  try {
    // Media downloads receive their error bodies as text or bytes. The API's JSON is ASCII.
    const text =
      data?.byteLength <= MAX_ERROR_BODY_BYTES
        ? String.fromCharCode(...new Uint8Array(data))
        : data;
    const body = typeof text === 'string' ? JSON.parse(text) : text;
    return typeof body?.code === 'string' && typeof body.message === 'string'
      ? body
      : null;
  } catch {
    return null;
  }
}

/**
 * React Native on Android sets OkHttp's call timeout, but flags only a socket timeout as one, so
 * there the elapsed time is the only sign.
 */
function isTimeout({ code, config }) {
  return (
    TIMEOUT_CODES.includes(code) ||
    Date.now() - config.startedAtMs >= config.timeout
  );
}

function convertError(error) {
  if (!error.response?.status) {
    return createNetworkFailure(
      isTimeout(error) ? 'timeout' : 'network_failure',
    );
  }
  const { status, data } = error.response;
  const body = parseErrorBody(data);
  if (status >= 500 && status !== PROXY_AUTHENTICATION_STATUS) {
    const code = body?.code ?? 'server_failure';
    return new ApiError({
      code,
      status,
      userMessage: strings.sync.serverFailure,
    });
  }
  if (body) {
    const { code, message, fieldErrors } = body;
    return new ApiError({ code, status, userMessage: message, fieldErrors });
  }
  if (status === 413) {
    const userMessage = strings.sync.uploadTooLarge;
    return new ApiError({ code: 'payload_too_large', status, userMessage });
  }
  // A captive portal's or a web filter's 401 or 403 must not end the session or fail a write.
  return createNetworkFailure('unexpected_response', status);
}

function isApiResponse({ config, data, headers }) {
  const isHtml = String(headers['content-type']).includes('text/html');
  return config.requiredField
    ? data?.[config.requiredField] !== undefined
    : !isHtml;
}

/**
 * Creates an axios instance that rejects with `ApiError`. A request may name a `requiredField`:
 * a 2xx body without it did not come from the API and counts as a network failure.
 *
 * @param {object} options
 * @param {{ apiBaseUrl: string, httpAdapter?: import('axios').AxiosAdapter }} options.platform
 * @param {() => string | null} [options.getToken] Makes every call authenticated. While it
 *   returns null, calls reject without being sent.
 * @param {(token: string, error: ApiError) => void} [options.onUnauthorized]
 * @param {(isReachable: boolean) => void} [options.onReachabilityChange]
 */
export function createApiClient({
  platform,
  getToken,
  onUnauthorized,
  onReachabilityChange,
}) {
  const client = axios.create({
    baseURL: platform.apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: platform.httpAdapter,
  });

  client.interceptors.request.use(config => {
    config.startedAtMs = Date.now();
    if (getToken) {
      config.bearerToken = getToken();
      if (!config.bearerToken) {
        throw new ApiError({
          code: 'signed_out',
          userMessage: strings.sync.signedOut,
        });
      }
      config.headers.Authorization = `Bearer ${config.bearerToken}`;
    }
    return config;
  });

  client.interceptors.response.use(
    response => {
      const isReachable = isApiResponse(response);
      onReachabilityChange?.(isReachable);
      if (!isReachable) {
        throw createNetworkFailure('unexpected_response', response.status);
      }
      return response;
    },
    error => {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      const apiError = convertError(error);
      onReachabilityChange?.(!apiError.isNetworkFailure);
      if (apiError.status === 401 && !apiError.isNetworkFailure) {
        onUnauthorized?.(error.config.bearerToken, apiError);
      }
      throw apiError;
    },
  );

  return client;
}
