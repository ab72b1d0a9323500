import { randomUUID } from 'node:crypto';

import { createErrorReply } from '../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { createScene } from '../../../dev/fakes/createTestDevice';
import { getTimeZone } from '../../config/localDate';
import { useBadges } from '../useBadges';
import { useCurrentUser } from '../useCurrentUser';
import { useLevelCelebration } from '../useLevelCelebration';
import { useXpHistory } from '../useXpHistory';
import {
  renderDataHook,
  returnToForeground,
  runAndFlush,
} from './renderDataHook';

const RISEN_USER = { level: 3, xp: 300, celebratedLevel: 1 };

const getServerUser = ({ fakeApi, user }) =>
  fakeApi.database.users.get(user.id);

function saveDesign(app) {
  const design = {
    id: randomUUID(),
    module: 'blocker',
    title: 'Rocket',
    scene: createScene(1),
  };
  return runAndFlush(() => app.getServices().library.saveDesign(design));
}

describe('useLevelCelebration', () => {
  test('several levels are one celebration, which the server then knows about', async () => {
    const app = await renderDataHook(useLevelCelebration, { user: RISEN_USER });
    expect(app.current).toMatchObject({ fromLevel: 1, toLevel: 3 });
    await runAndFlush(app.current.markCelebrated);
    expect(app.current).toBeNull();
    expect(getServerUser(app).celebratedLevel).toBe(3);
  });

  test('an offline celebration is not repeated after a restart, and is sent later', async () => {
    const app = await renderDataHook(useLevelCelebration, { user: RISEN_USER });
    app.fakeApi.isOffline = true;
    await runAndFlush(app.current.markCelebrated);
    await app.restart();
    expect(app.current).toBeNull();
    app.fakeApi.isOffline = false;
    await app.restart();
    expect(app.current).toBeNull();
    expect(getServerUser(app).celebratedLevel).toBe(3);
  });

  test('a level that another device has celebrated is not celebrated again', async () => {
    const app = await renderDataHook(useLevelCelebration);
    app.fakeApi.database.addUser({
      ...app.user,
      ...RISEN_USER,
      celebratedLevel: 2,
    });
    await saveDesign(app);
    expect(app.current).toMatchObject({ fromLevel: 2, toLevel: 3 });
  });
});

describe('the account’s time zone', () => {
  const user = { ...RISEN_USER, timeZone: 'Pacific/Chatham' };

  test('follows the device, with one request', async () => {
    const app = await renderDataHook(useCurrentUser, { user });
    await returnToForeground();
    expect(app.current.timeZone).toBe(getTimeZone());
    expect(
      app.fakeApi.listRequests('PATCH /me').map(({ body }) => body),
    ).toEqual([{ timeZone: getTimeZone() }]);
  });

  test('holds back nothing else when it is refused', async () => {
    const fakeApi = createFakeApi();
    fakeApi.override('PATCH /me', ({ body }, runRoute) =>
      body.timeZone ? createErrorReply(422, 'validation_failed') : runRoute(),
    );
    const app = await renderDataHook(useLevelCelebration, { fakeApi, user });
    await runAndFlush(app.current.markCelebrated);
    expect(getServerUser(app).celebratedLevel).toBe(3);
  });
});

test('badges refresh after a save that pays no XP, and open offline', async () => {
  const app = await renderDataHook(useBadges);
  app.fakeApi.database.getProgress(app.user.id).badges = {
    rainbow: { progress: 3 },
  };
  await saveDesign(app);
  app.fakeApi.isOffline = true;
  await app.restart();
  expect(app.current.badges).toContainEqual(
    expect.objectContaining({ id: 'rainbow', progress: 3 }),
  );
});

test('the XP history refreshes after an award', async () => {
  const app = await renderDataHook(useXpHistory);
  app.fakeApi.override('PUT /designs/{id}', (request, runRoute) => {
    app.fakeApi.database.addXpEntry(app.user.id);
    return { body: { ...runRoute().body, xpAwarded: 10 } };
  });
  await saveDesign(app);
  expect(app.current.items).toMatchObject([{ amount: 10 }]);
});

test('the XP history loads further pages, and keeps them offline', async () => {
  const fakeApi = createFakeApi();
  const user = { id: randomUUID() };
  fakeApi.database.pageSize = 2;
  [1, 2, 3].forEach(amount => fakeApi.database.addXpEntry(user.id, { amount }));
  const app = await renderDataHook(useXpHistory, { fakeApi, user });
  expect(app.current).toMatchObject({
    hasMore: true,
    firstSaves: { dailyCap: 5 },
  });
  await runAndFlush(app.current.loadMore);
  fakeApi.isOffline = true;
  await app.restart();
  expect(app.current.items.map(({ amount }) => amount)).toEqual([3, 2, 1]);
});
