import { randomUUID } from 'node:crypto';

import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createFakeOwnMaze } from '../../../../dev/fakes/fakeMazeRoutes';
import { buildSolution, MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import {
  corruptValues,
  dropReply,
  setUpDevice,
} from '../../designs/__tests__/setUpDevice';

const PUT_MAZE = 'PUT /mazes/{id}';
const PUT_PUBLICATION = 'PUT /mazes/{id}/publication';
const SPACE_LAYOUT = { ...MAZE_LAYOUT, theme: 'space' };
const TEST_RUN = { moves: buildSolution(MAZE_LAYOUT, 4000), timeMs: 4000 };

/** A device whose user has the draft "Hedges". */
async function setUpMaze(options) {
  const context = await setUpDevice(options);
  const { device, fakeApi, user } = context;
  const id = randomUUID();
  async function runAction(name, ...parameters) {
    await device.services.mazes.library[name](...parameters);
    await device.services.waitUntilIdle();
  }
  const saveLayout = (layout, saveOptions) =>
    runAction('saveMaze', { id, title: 'Hedges', layout }, saveOptions);
  await saveLayout(MAZE_LAYOUT);
  return {
    ...context,
    id,
    runAction,
    saveLayout,
    getMaze: () => device.services.mazes.getSummary(id),
    getServerMaze: () => fakeApi.database.getMaze(id),
    updateServerMaze: changes =>
      fakeApi.database.putMaze(user.id, id, {
        ...fakeApi.database.getMaze(id),
        ...changes,
      }),
    async publishMaze(fields) {
      await runAction('saveTestRun', id, MAZE_LAYOUT, TEST_RUN);
      await runAction('publishMaze', id, {
        title: 'Twisty',
        classId: null,
        ...fields,
      });
    },
    async reconnect() {
      fakeApi.isOffline = false;
      await device.synchronize();
    },
  };
}

const describeMazes = device =>
  device.services.mazes
    .listSummaries()
    .map(({ title, layout }) => `${title}: ${layout.theme}`)
    .sort();

test('an offline draft survives a restart, is named at sign-out, and reaches another device', async () => {
  const { device, addDevice, getMaze, reconnect } = await setUpMaze({
    isOffline: true,
  });
  await device.start();
  expect(getMaze().syncState).toBe('pending');
  expect(await device.services.listUnsentTitles()).toEqual(['Hedges']);

  await reconnect();
  expect(await device.services.listUnsentTitles()).toEqual([]);
  expect(describeMazes(await addDevice())).toEqual(['Hedges: hedge']);
});

test('an autosave of an open maze uploads after a restart', async () => {
  const { device, id, runAction, saveLayout, getServerMaze } =
    await setUpMaze();
  await runAction('openMaze', id);
  await saveLayout(SPACE_LAYOUT, { shouldUpload: false });
  await device.synchronize();
  expect(getServerMaze().layout).toEqual(MAZE_LAYOUT);

  await device.start();
  expect(getServerMaze()).toMatchObject({ layout: SPACE_LAYOUT, revision: 2 });
});

test("another device's edit waits until the open maze is closed", async () => {
  const { device, id, runAction, getMaze, updateServerMaze } =
    await setUpMaze();
  await runAction('openMaze', id);
  updateServerMaze({ layout: SPACE_LAYOUT, revision: 2 });
  await device.synchronize();
  expect(getMaze().layout).toEqual(MAZE_LAYOUT);

  await runAction('closeMaze', id);
  expect(getMaze().layout).toEqual(SPACE_LAYOUT);
});

test.each([
  ['conflict_lost', ['Hedges copy: space', 'Hedges: castle']],
  ['saved_as_copy', ['Hedges copy: space']],
])('after %s the local version is a copy', async (outcome, expectedMazes) => {
  const { device, fakeApi, saveLayout, getServerMaze } = await setUpMaze();
  const winner = {
    ...getServerMaze(),
    revision: 2,
    layout: { ...MAZE_LAYOUT, theme: 'castle' },
  };
  fakeApi.overrideOnce(PUT_MAZE, ({ body }) => ({
    body: {
      outcome,
      maze: outcome === 'conflict_lost' ? winner : null,
      conflictCopy: createFakeOwnMaze({
        title: 'Hedges copy',
        layout: body.layout,
      }),
    },
  }));
  await saveLayout(SPACE_LAYOUT);
  expect(describeMazes(device)).toEqual(expectedMazes);
});

test('a refused upload waits for a retry', async () => {
  const { fakeApi, id, runAction, saveLayout, getMaze, getServerMaze } =
    await setUpMaze();
  fakeApi.overrideOnce(PUT_MAZE, () =>
    createErrorReply(409, 'maze_limit_reached', 'Full!'),
  );
  await saveLayout(SPACE_LAYOUT);
  expect(getMaze()).toMatchObject({
    syncState: 'failed',
    failureMessage: 'Full!',
  });

  await runAction('retryUpload', id);
  expect(getServerMaze().layout).toEqual(SPACE_LAYOUT);
});

test('an offline publish follows its save, and reports its XP once', async () => {
  const { device, fakeApi, getMaze, publishMaze, reconnect } = await setUpMaze({
    isOffline: true,
  });
  await publishMaze({ classId: 'class-1' });
  await device.start();
  expect(getMaze()).toMatchObject({
    isEditable: false,
    sharing: { state: 'waiting' },
  });
  expect(device.services.getSyncStatus().pendingXp).toBe(30);

  await reconnect();
  expect(fakeApi.listRequests(PUT_PUBLICATION)).toMatchObject([
    {
      body: {
        title: 'Twisty',
        visibility: 'class',
        classId: 'class-1',
        moves: TEST_RUN.moves,
        revision: 1,
      },
    },
  ]);
  expect(getMaze()).toMatchObject({
    title: 'Twisty',
    syncState: 'synced',
    sharing: { state: 'shared' },
  });
  expect(device.progressEvents).toMatchObject([
    { reason: 'maze', xpAwarded: 30 },
  ]);
});

test('a publish whose reply was lost is repeated unchanged', async () => {
  const { fakeApi, publishMaze, reconnect } = await setUpMaze();
  fakeApi.overrideOnce(PUT_PUBLICATION, dropReply);
  await publishMaze();
  await reconnect();
  const [first, second] = fakeApi.listRequests(PUT_PUBLICATION);
  expect(second.body).toEqual(first.body);
});

test('a layout edit voids the test run, and a rename does not', async () => {
  const { id, runAction, saveLayout, getMaze } = await setUpMaze();
  await runAction('saveTestRun', id, MAZE_LAYOUT, TEST_RUN);
  await runAction('renameMaze', id, 'Bushes');
  expect(getMaze().testRun).toEqual(TEST_RUN);

  await saveLayout(SPACE_LAYOUT);
  await expect(
    runAction('publishMaze', id, { title: 'Twisty' }),
  ).rejects.toMatchObject({ code: 'test_run_missing' });
});

test('a refused save fails the publish behind it, and a new publish sends both again', async () => {
  const { fakeApi, getMaze, publishMaze, reconnect } = await setUpMaze({
    isOffline: true,
  });
  await publishMaze();
  fakeApi.overrideOnce(PUT_MAZE, () =>
    createErrorReply(409, 'maze_limit_reached', 'Full!'),
  );
  await reconnect();
  expect(getMaze().sharing).toMatchObject({
    state: 'draft',
    failure: { userMessage: 'Full!' },
  });

  await publishMaze();
  expect(getMaze()).toMatchObject({ status: 'published', syncState: 'synced' });
});

test('a cancelled publish is never sent', async () => {
  const { fakeApi, id, runAction, getMaze, publishMaze, reconnect } =
    await setUpMaze({ isOffline: true });
  await publishMaze();
  await runAction('hideMaze', id);
  expect(getMaze().isEditable).toBe(true);

  await reconnect();
  expect(fakeApi.listRequests(PUT_PUBLICATION)).toEqual([]);
});

test('a published maze can be hidden offline and shown again', async () => {
  const {
    fakeApi,
    id,
    runAction,
    getMaze,
    getServerMaze,
    publishMaze,
    reconnect,
  } = await setUpMaze();
  await publishMaze();
  fakeApi.isOffline = true;
  await runAction('hideMaze', id);
  expect(getMaze().sharing.state).toBe('hiding');

  await reconnect();
  expect(getMaze().sharing).toMatchObject({ state: 'hidden', canUnhide: true });
  await runAction('unhideMaze', id);
  expect(getServerMaze().status).toBe('published');
});

test("a deletion names the published revision and reaches the user's other device", async () => {
  const { fakeApi, addDevice, id, runAction, publishMaze } = await setUpMaze();
  await publishMaze();
  const otherDevice = await addDevice();
  await runAction('deleteMaze', id);
  await otherDevice.synchronize();

  expect(fakeApi.listRequests('DELETE /mazes/{id}')).toMatchObject([
    { query: { baseRevision: 2 } },
  ]);
  expect(describeMazes(otherDevice)).toEqual([]);
});

test('a deletion removes a maze whose publish reply was lost', async () => {
  const {
    device,
    fakeApi,
    id,
    runAction,
    getServerMaze,
    publishMaze,
    reconnect,
  } = await setUpMaze();
  fakeApi.overrideOnce(PUT_PUBLICATION, dropReply);
  await publishMaze();
  fakeApi.isOffline = true;
  await runAction('deleteMaze', id);

  await reconnect();
  expect(describeMazes(device)).toEqual([]);
  expect(getServerMaze()).toBeFalsy();
});

test('a deletion spares a maze that another device published', async () => {
  const { id, runAction, getMaze, updateServerMaze } = await setUpMaze();
  updateServerMaze({ status: 'published', revision: 2 });
  await runAction('deleteMaze', id);
  expect(getMaze().status).toBe('published');
});

test('a deletion that the server ignores restores its version', async () => {
  const { device, fakeApi, id, runAction, getServerMaze } = await setUpMaze();
  fakeApi.overrideOnce('DELETE /mazes/{id}', () => ({
    body: {
      outcome: 'ignored',
      maze: { ...getServerMaze(), revision: 2, layout: SPACE_LAYOUT },
    },
  }));
  await runAction('deleteMaze', id);
  expect(describeMazes(device)).toEqual(['Hedges: space']);
});

test('a corrupt record is restored from the server', async () => {
  const { device } = await setUpMaze();
  await device.synchronize();
  corruptValues(device, '/mazes/');
  await device.start();
  expect(describeMazes(device)).toEqual(['Hedges: hedge']);
});

test('refreshTotals pulls play counts that the feed does not report', async () => {
  const { device, getMaze, getServerMaze, publishMaze } = await setUpMaze();
  await publishMaze();
  await device.synchronize();
  getServerMaze().playCount = 7;
  await device.services.mazes.refreshTotals();
  expect(getMaze().playCount).toBe(7);
});
