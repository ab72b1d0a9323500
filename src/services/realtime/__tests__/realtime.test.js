import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createFakeSocketServer } from '../../../../dev/fakes/createFakeSocketServer';
import { createMemoryPlatform } from '../../../../dev/fakes/createMemoryPlatform';
import { COALESCING_INTERVAL_MS } from '../createInvalidator';
import { createRealtime } from '../createRealtime';

const USER_ID = 'user';
const DESIGN_ID = 'design';
const MAX_BACKOFF_MS = 60000;
const advanceTime = jest.advanceTimersByTimeAsync;

let server, platform, queryClient, realtime, services, socket;

/** Mounts a query whose requests take `latencyMs`, and returns its mock query function. */
async function observeQuery(key, latencyMs = 0) {
  const queryFn = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, latencyMs, {})),
  );
  new QueryObserver(queryClient, {
    queryKey: [USER_ID, ...key],
    queryFn,
  }).subscribe(() => {});
  await advanceTime(latencyMs);
  queryFn.mockClear();
  return queryFn;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeSocketServer();
  platform = createMemoryPlatform({ createSocket: server.createSocket });
  queryClient = new QueryClient();
  services = { userId: USER_ID, requestPull: jest.fn() };
  realtime = createRealtime({ platform, queryClient });
  realtime.start(services, 'token');
  [socket] = server.sockets;
  await advanceTime(MAX_BACKOFF_MS);
  services.requestPull.mockClear();
});

afterEach(() => {
  realtime.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('events', () => {
  test.each([
    ['notification', ['notifications', 'list']],
    ['notification', ['notifications', 'unreadCount']],
    ['moderation', ['moderation', 'queue']],
    ['gallery', ['gallery', 'list', { tab: 'new' }]],
    ['gallery', ['gallery', 'maker', 'maker']],
  ])('%s refetches %j', async (type, key) => {
    const queryFn = await observeQuery(key);
    server.emitChange(type);
    await advanceTime(COALESCING_INTERVAL_MS);
    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  test('a closed notification list survives a reconnect but not an event', async () => {
    const queryKey = [USER_ID, 'notifications', 'list'];
    queryClient.setQueryData(queryKey, { pages: [] });
    server.dropConnections();
    await advanceTime(MAX_BACKOFF_MS);
    expect(queryClient.getQueryData(queryKey)).toBeDefined();

    server.emitChange('notification');
    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  test.each(['challenges', 'me'])(
    'a reconnect refetches %s, which a teacher may have changed',
    async name => {
      const queryFn = await observeQuery([name]);
      server.dropConnections();
      await advanceTime(MAX_BACKOFF_MS);
      expect(queryFn).toHaveBeenCalledTimes(1);
    },
  );

  test('own_design pulls the change feed', () => {
    server.emitChange('own_design', DESIGN_ID);
    expect(services.requestPull).toHaveBeenCalledTimes(1);
  });

  test('an unknown type is ignored', () => {
    expect(() => server.emitChange('maze')).not.toThrow();
  });

  test('a burst causes one refetch at once and one after the interval', async () => {
    const queryFn = await observeQuery(['notifications']);
    for (let index = 0; index < 50; index += 1) {
      server.emitChange('notification');
      await advanceTime(1);
    }
    expect(queryFn).toHaveBeenCalledTimes(1);
    await advanceTime(MAX_BACKOFF_MS);
    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  test('an event during a request causes another request after it', async () => {
    const queryFn = await observeQuery(['notifications'], 2000);
    queryClient.refetchQueries();
    server.emitChange('notification');
    await advanceTime(1999);
    expect(queryFn).toHaveBeenCalledTimes(1);
    await advanceTime(2);
    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  test('stop cancels a coalesced refetch', async () => {
    const queryFn = await observeQuery(['notifications']);
    server.emitChange('notification');
    await advanceTime(1);
    server.emitChange('notification');
    realtime.stop();
    await advanceTime(MAX_BACKOFF_MS);
    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});

describe('subscriptions', () => {
  test('a design event refetches that design only', async () => {
    realtime.subscribeToDesign(DESIGN_ID);
    await advanceTime(MAX_BACKOFF_MS);
    const queryFns = [
      await observeQuery(['gallery', 'detail', DESIGN_ID]),
      await observeQuery(['gallery', 'comments', DESIGN_ID]),
      await observeQuery(['gallery', 'detail', 'other']),
    ];
    server.emitChange('design', DESIGN_ID);
    await advanceTime(1);
    expect(queryFns.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 0]);
  });

  test('a subscription lasts until its last subscriber has left', () => {
    const unsubscribeFirst = realtime.subscribeToDesign(DESIGN_ID);
    const unsubscribeSecond = realtime.subscribeToDesign(DESIGN_ID);
    unsubscribeFirst();
    expect([...socket.designIds]).toEqual([DESIGN_ID]);
    unsubscribeSecond();
    expect([...socket.designIds]).toEqual([]);
  });

  test('a reconnect resubscribes and refetches what it may have missed', async () => {
    realtime.subscribeToDesign(DESIGN_ID);
    await advanceTime(MAX_BACKOFF_MS);
    const fetchDetail = await observeQuery(['gallery', 'detail', DESIGN_ID]);
    const fetchNotifications = await observeQuery(['notifications']);

    server.dropConnections();
    await advanceTime(MAX_BACKOFF_MS);

    expect([...socket.designIds]).toEqual([DESIGN_ID]);
    expect(fetchDetail).toHaveBeenCalledTimes(1);
    expect(fetchNotifications).toHaveBeenCalledTimes(1);
    expect(services.requestPull).toHaveBeenCalledTimes(1);
  });
});

describe('connection', () => {
  test.each([
    [0, [500, 1000, 2000]],
    [1, [1000, 2000, 4000]],
  ])(
    'with a random value of %d, retries wait %j ms',
    async (random, delaysMs) => {
      jest.spyOn(Math, 'random').mockReturnValue(random);
      server.connectError = new Error('websocket error');
      server.dropConnections();
      for (const delayMs of delaysMs) {
        const { attemptCount } = socket;
        await advanceTime(delayMs - 1);
        expect(socket.attemptCount).toBe(attemptCount);
        await advanceTime(1);
        expect(socket.attemptCount).toBe(attemptCount + 1);
      }
    },
  );

  test('a refused token refetches the account', async () => {
    const fetchMe = await observeQuery(['me']);
    server.connectError = new Error('unauthorized');
    server.dropConnections();
    await advanceTime(1001);
    expect(fetchMe).toHaveBeenCalledTimes(1);
  });

  test('the return of the network skips the backoff', async () => {
    server.dropConnections();
    platform.setReachable(true);
    await advanceTime(0);
    expect(socket.connected).toBe(true);
  });

  test('stays closed in the background and reopens in the foreground', async () => {
    realtime.setIsInBackground(true);
    platform.setReachable(true);
    await advanceTime(MAX_BACKOFF_MS);
    expect(socket.connected).toBe(false);

    realtime.setIsInBackground(false);
    await advanceTime(0);
    expect(socket.connected).toBe(true);
  });

  test('stop cancels a scheduled retry', async () => {
    server.dropConnections();
    realtime.stop();
    await advanceTime(MAX_BACKOFF_MS);
    expect(socket.attemptCount).toBe(1);
  });

  test("another user's start replaces the socket", async () => {
    realtime.start({ ...services, userId: 'other' }, 'other-token');
    await advanceTime(0);
    expect(server.sockets).toMatchObject([
      { token: 'token', connected: false },
      { token: 'other-token', connected: true },
    ]);
  });
});
