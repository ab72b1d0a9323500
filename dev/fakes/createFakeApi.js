import { AxiosError } from 'axios';

import {
  createErrorReply,
  createFakeDatabase,
  createFakeRoutes,
} from './fakeRoutes';

const PUBLIC_OPERATIONS = [
  'GET /health',
  'POST /account-deletions/lookup',
  'POST /auth/signup',
  'GET /contact',
  'POST /auth/login',
  'POST /auth/class-login',
  'POST /auth/join-class',
  'POST /auth/join-class/preview',
  'POST /auth/password-reset',
  'POST /auth/password-reset/confirm',
];

function matchOperation(operations, method, path) {
  for (const operation of operations) {
    const pattern = new RegExp(
      `^${operation.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`,
    );
    const match = pattern.exec(`${method.toUpperCase()} ${path}`);
    if (match) {
      return { operation, params: { ...match.groups } };
    }
  }
  throw new Error(`the fake API has no route for ${method} ${path}`);
}

function encodeBody(body, responseType) {
  const bytes = Buffer.from(
    Buffer.isBuffer(body) || typeof body === 'string'
      ? body
      : JSON.stringify(body) ?? '',
  );
  return responseType === 'arraybuffer'
    ? new Uint8Array(bytes).buffer
    : bytes.toString('utf8');
}

/**
 * An in-memory API, handed to the app as `platform.httpAdapter`. It has no business rules.
 *
 * - `database` holds the data, with `addUser`, `addToken`, `addMedia` and `putDesign`.
 * - `requests` lists what arrived, each with its `reply`. `listRequests(operation)` filters it.
 * - `isOffline = true` makes every request fail before it arrives.
 * - `override('PUT /designs/{id}', handler)` and `overrideOnce` script an operation.
 *   `handler(request, runRoute)` returns `{ status, body, contentType }`, or null for a dropped
 *   connection, or `{ isTimeout: true }`. `override` returns a function that removes the handler.
 */
export function createFakeApi() {
  const database = createFakeDatabase();
  const routes = createFakeRoutes(database);
  const overrides = [];

  function runRoute(request) {
    return request.user || PUBLIC_OPERATIONS.includes(request.operation)
      ? routes[request.operation](request)
      : createErrorReply(401, 'unauthorized', 'Please sign in again.');
  }

  function addOverride(override) {
    overrides.push(override);
    return () => overrides.splice(overrides.indexOf(override), 1);
  }

  function handleRequest(request) {
    const override = overrides.find(
      ({ operation }) => operation === request.operation,
    );
    if (override?.isOnce) {
      overrides.splice(overrides.indexOf(override), 1);
    }
    return override
      ? override.handler(request, () => runRoute(request))
      : runRoute(request);
  }

  function parseRequest({ method, url, headers, params, data }) {
    const token = headers.Authorization?.replace('Bearer ', '');
    return {
      ...matchOperation(Object.keys(routes), method, url),
      query: params ?? {},
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      token,
      user: database.users.get(database.userIdsByToken.get(token)),
    };
  }

  async function httpAdapter(config) {
    const request = parseRequest(config);
    if (!fakeApi.isOffline) {
      fakeApi.requests.push(request);
      request.reply = await handleRequest(request);
    }
    if (!request.reply || request.reply.isTimeout) {
      const code = request.reply
        ? AxiosError.ECONNABORTED
        : AxiosError.ERR_NETWORK;
      throw new AxiosError('Network Error', code, config);
    }
    const {
      status = 200,
      body,
      contentType = 'application/json',
    } = request.reply;
    const data = encodeBody(body, config.responseType);
    const response = {
      status,
      data,
      headers: { 'content-type': contentType },
      config,
    };
    if (!config.validateStatus(status)) {
      throw new AxiosError(
        `status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  }

  const fakeApi = {
    httpAdapter,
    database,
    operations: Object.keys(routes),
    requests: [],
    isOffline: false,
    listRequests: operation =>
      fakeApi.requests.filter(request => request.operation === operation),
    override: (operation, handler) => addOverride({ operation, handler }),
    overrideOnce(operation, handler) {
      addOverride({ operation, handler, isOnce: true });
    },
  };
  return fakeApi;
}
