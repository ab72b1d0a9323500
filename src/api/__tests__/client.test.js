import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { createErrorReply } from '../../../dev/fakes/fakeRoutes';
import { isRefusal } from '../ApiError';
import { createApiClient } from '../client';
import { fetchMe } from '../me';
import { downloadImage, downloadMediaBytes, downloadMediaText } from '../media';

const PORTAL_PAGE = {
  body: '<html>Log in to the school Wi-Fi</html>',
  contentType: 'text/html',
};

let fakeApi;
let token;
let onUnauthorized;
let client;

function fetchError(reply) {
  fakeApi.overrideOnce('GET /me', () => reply);
  return fetchMe(client).catch(error => error);
}

beforeEach(() => {
  fakeApi = createFakeApi();
  token = fakeApi.database.addToken(fakeApi.database.addUser().id);
  onUnauthorized = jest.fn();
  client = createApiClient({
    platform: fakeApi,
    getToken: () => token,
    onUnauthorized,
  });
});

test('sends the Bearer token with a 15 s timeout', async () => {
  const { config } = await client.get('/me');
  expect(config).toMatchObject({
    timeout: 15000,
    headers: { Authorization: `Bearer ${token}` },
  });
});

test('sends nothing without a token', async () => {
  token = null;
  await expect(fetchMe(client)).rejects.toMatchObject({ code: 'signed_out' });
  expect(fakeApi.requests).toEqual([]);
});

test('a 4xx carries the server’s message and field errors', async () => {
  const body = {
    code: 'validation_failed',
    message: 'Check it.',
    fieldErrors: { email: 'No.' },
  };
  const error = await fetchError({ status: 422, body });
  expect(error).toMatchObject({
    userMessage: 'Check it.',
    fieldErrors: { email: 'No.' },
  });
  expect(isRefusal(error)).toBe(true);
});

test('a 401 reports the token that was refused', async () => {
  await fetchError(createErrorReply(401, 'unauthorized'));
  expect(onUnauthorized).toHaveBeenCalledWith(
    token,
    expect.objectContaining({ status: 401 }),
  );
});

test.each([
  ['a dropped connection', null],
  ['a timeout', { isTimeout: true }],
  ['a portal page', PORTAL_PAGE],
  ['a portal’s JSON', { body: { captive: true } }],
  ['a proxy’s 401', { ...PORTAL_PAGE, status: 401 }],
  ['a web filter’s 403', { ...PORTAL_PAGE, status: 403 }],
  ['a portal’s 511', { ...PORTAL_PAGE, status: 511 }],
])('%s is a network failure', async (description, reply) => {
  const error = await fetchError(reply);
  expect(error.isNetworkFailure).toBe(true);
  expect(isRefusal(error)).toBe(false);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a gateway’s 502 is retryable but not offline', async () => {
  const error = await fetchError({ ...PORTAL_PAGE, status: 502 });
  expect([error.isNetworkFailure, isRefusal(error)]).toEqual([false, false]);
});

describe.each([downloadMediaText, downloadMediaBytes])('%p', download => {
  test('decodes an error body', async () => {
    await expect(download(client, 'missing')).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('does not accept a portal page as media', async () => {
    fakeApi.overrideOnce('GET /media/{key}', () => PORTAL_PAGE);
    await expect(download(client, 'key')).rejects.toMatchObject({
      isNetworkFailure: true,
    });
  });
});

test('a network error after the whole timeout is a timeout, as Android reports it', async () => {
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
  fakeApi.overrideOnce('GET /me', () => {
    dateSpy.mockReturnValue(15000);
    return null;
  });
  const error = await fetchMe(client).catch(reason => reason);
  dateSpy.mockRestore();
  expect(error.code).toBe('timeout');
});

test('an image path cannot send the token to another host', async () => {
  const adapter = jest.fn(async config => ({
    status: 200,
    headers: {},
    config,
  }));
  const imageClient = createApiClient({
    platform: {
      apiBaseUrl: 'https://api.shapeshore.test',
      httpAdapter: adapter,
    },
    getToken: () => token,
  });
  await downloadImage(imageClient, 'https://other.test/a.png');
  expect(imageClient.getUri(adapter.mock.lastCall[0])).toMatch(
    /^https:\/\/api\.shapeshore\.test\//,
  );
});
