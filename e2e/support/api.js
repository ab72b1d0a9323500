import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

/**
 * Calls the real server, as `account` if one is given, and returns the parsed response body.
 * Throws unless the status is 2xx.
 */
export async function requestApi(method, route, { account, body } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${API_URL}${route}`, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** Returns an email address and password that no account has yet. */
export function createCredentials() {
  return {
    email: `maker-${randomUUID()}@example.com`,
    password: 'sandcastle-bucket-42',
  };
}

/** Signs up an adult maker through the API. Returns `{ email, password, token, user }`. */
export async function createAccount(overrides = {}) {
  const body = {
    ...createCredentials(),
    displayName: 'Robin',
    birthYear: 1990,
    role: 'maker',
    timeZone: 'Europe/London',
    ...overrides,
  };
  const { token, user } = await requestApi('POST', '/auth/signup', { body });
  return { email: body.email, password: body.password, token, user };
}
