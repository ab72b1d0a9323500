import { createErrorReply } from '../../../../dev/fakes/fakeRoutes';
import {
  corruptValues,
  dropReply,
  PUT_DESIGN,
  setUpDevice,
} from './setUpDevice';

const DELETE_DESIGN = 'DELETE /designs/{id}';

test('a save uploads the scene and then the design', async () => {
  const { device, readServerVoxelCount, listSaveBodies } = await setUpDevice();
  const id = await device.createDesign(3);
  expect(listSaveBodies()).toMatchObject([
    {
      baseRevision: 0,
      title: 'Rocket',
      boundsMm: { x: 3, y: 1, z: 1 },
      duplicateOfId: null,
    },
  ]);
  expect(readServerVoxelCount(id)).toBe(3);
  expect(device.services.getDesign(id).syncState).toBe('synced');
});

test('offline saves become one upload per design, in order, on reconnect', async () => {
  const { device, fakeApi, listSaveBodies } = await setUpDevice({
    isOffline: true,
  });
  const id = await device.createDesign(1, 'First');
  await device.createDesign(2, 'Second');
  await device.editDesign(id, 3);
  expect(device.services.queue.listMutations(id)).toHaveLength(1);

  fakeApi.isOffline = false;
  device.platform.setReachable(true);
  await device.services.waitUntilIdle();

  expect(listSaveBodies().map(body => [body.title, body.boundsMm.x])).toEqual([
    ['First', 3],
    ['Second', 2],
  ]);
});

test('a network status of unreachable does not hold an upload back', async () => {
  const { device } = await setUpDevice();
  device.platform.setReachable(false);
  await device.createDesign(1);
  expect(device.services.getSyncStatus()).toMatchObject({
    isOffline: false,
    pendingCount: 0,
  });
});

test('an autosave is uploaded at the next start and not before', async () => {
  const { device, readServerVoxelCount } = await setUpDevice();
  const id = await device.createDesign(1);
  await device.library.openDesign(id);
  await device.saveScene(id, 2, { shouldUpload: false });
  await device.synchronize();
  expect(readServerVoxelCount(id)).toBe(1);
  await device.start();
  expect(readServerVoxelCount(id)).toBe(2);
});

test('a save whose reply was lost is repeated unchanged before a later save', async () => {
  const { device, fakeApi, listSaveBodies, readServerVoxelCount } =
    await setUpDevice();
  const removeOverride = fakeApi.override(PUT_DESIGN, dropReply);
  const id = await device.createDesign(1);
  await device.editDesign(id, 2);
  removeOverride();
  await device.start();

  const bodies = listSaveBodies();
  const laterBody = bodies.pop();
  expect(bodies.length).toBeGreaterThan(1);
  expect(bodies).toEqual(bodies.map(() => bodies[0]));
  expect(laterBody.baseRevision).toBe(1);
  expect(laterBody.mutationId).not.toBe(bodies[0].mutationId);
  expect(readServerVoxelCount(id)).toBe(2);
});

test('a save during an upload is not marked as uploaded by it', async () => {
  const { device, fakeApi, readServerVoxelCount } = await setUpDevice();
  const id = await device.createDesign(1);
  await device.library.openDesign(id);
  fakeApi.overrideOnce('POST /media', async (request, runRoute) => {
    await device.saveScene(id, 3);
    return runRoute();
  });
  await device.saveScene(id, 2);
  await device.services.waitUntilIdle();
  expect(readServerVoxelCount(id)).toBe(3);
});

test('a corrupt queue is rebuilt from the index', async () => {
  const { device, fakeApi, readServerVoxelCount } = await setUpDevice({
    isOffline: true,
  });
  const id = await device.createDesign(4);
  corruptValues(device, '/syncQueue/');
  fakeApi.isOffline = false;
  await device.start();
  expect(readServerVoxelCount(id)).toBe(4);
});

test('a rename uploads no scene', async () => {
  const { device, fakeApi } = await setUpDevice();
  const id = await device.createDesign(1);
  await device.library.renameDesign(id, 'Comet');
  await device.services.waitUntilIdle();
  expect(fakeApi.database.getDesign(id).title).toBe('Comet');
  expect(fakeApi.listRequests('POST /media')).toHaveLength(1);
});

test('media_not_found uploads the scene again', async () => {
  const { device, fakeApi } = await setUpDevice();
  const id = await device.createDesign(1);
  fakeApi.overrideOnce(PUT_DESIGN, () =>
    createErrorReply(422, 'media_not_found'),
  );
  await device.library.renameDesign(id, 'Comet');
  await device.services.waitUntilIdle();
  expect(fakeApi.listRequests('POST /media')).toHaveLength(2);
  expect(device.services.getDesign(id)).toMatchObject({
    title: 'Comet',
    syncState: 'synced',
  });
});

test('a refused save shows the server’s message until a retry succeeds', async () => {
  const { device, fakeApi } = await setUpDevice();
  const removeOverride = fakeApi.override(PUT_DESIGN, () =>
    createErrorReply(409, 'full', 'Full!'),
  );
  const id = await device.createDesign(1);
  removeOverride();
  await device.start();
  expect(device.services.getDesign(id)).toMatchObject({
    syncState: 'failed',
    failureMessage: 'Full!',
  });

  await device.library.retryUpload(id);
  await device.services.waitUntilIdle();
  expect(device.services.getDesign(id)).toMatchObject({
    syncState: 'synced',
    failureMessage: null,
  });
});

test('a design that never reached the server is deleted without a request', async () => {
  const { device, fakeApi } = await setUpDevice({ isOffline: true });
  await device.library.deleteDesign(await device.createDesign(1));
  fakeApi.isOffline = false;
  await device.synchronize();
  expect(fakeApi.requests.map(request => request.operation).sort()).toEqual([
    'GET /designs/changes',
    'GET /mazes/changes',
  ]);
});

test('a delete follows a save whose reply was lost', async () => {
  const { device, fakeApi } = await setUpDevice();
  const removeOverride = fakeApi.override(PUT_DESIGN, dropReply);
  const id = await device.createDesign(1);
  await device.library.deleteDesign(id);
  removeOverride();
  await device.synchronize();
  expect(fakeApi.listRequests(DELETE_DESIGN)).toMatchObject([
    { query: { baseRevision: 1 } },
  ]);
  expect(device.services.listDesigns()).toEqual([]);
});

test('an ignored delete brings the newer version back', async () => {
  const { device, fakeApi, putServerDesign } = await setUpDevice();
  const id = await device.createDesign(1);
  const design = putServerDesign({ id, voxelCount: 5 });
  fakeApi.override(DELETE_DESIGN, () => ({
    body: { outcome: 'ignored', design },
  }));
  await device.library.deleteDesign(id);
  await device.services.waitUntilIdle();
  fakeApi.isOffline = true;
  expect(await device.describeDesigns()).toEqual(['Boat: 5']);
});

test('an edit is dated after the known version when the clock is behind', async () => {
  const { device, putServerDesign, listSaveBodies } = await setUpDevice({
    getNowMs: () => 1e9,
  });
  const { id, updatedAt } = putServerDesign({ voxelCount: 1 });
  await device.synchronize();
  await device.editDesign(id, 2);
  expect(Date.parse(listSaveBodies()[0].updatedAt)).toBeGreaterThan(
    Date.parse(updatedAt),
  );
});

describe('pending XP', () => {
  test('counts non-empty new designs and no duplicates', async () => {
    const { device } = await setUpDevice({ isOffline: true });
    await device.createDesign(0);
    await device.library.duplicateDesign(await device.createDesign(1), 'Copy');
    expect(device.services.getSyncStatus().pendingXp).toBe(10);
  });

  test('includes a design that was empty at its first upload', async () => {
    const { device, fakeApi } = await setUpDevice();
    const emptyId = await device.createDesign(0);
    const paidId = await device.createDesign(1);
    fakeApi.isOffline = true;
    await device.editDesign(emptyId, 1);
    await device.editDesign(paidId, 2);
    expect(device.services.getSyncStatus().pendingXp).toBe(10);
  });

  test('stops at what the daily cap has left', async () => {
    const { device, fakeApi } = await setUpDevice();
    fakeApi.override(PUT_DESIGN, (request, runRoute) => ({
      body: { ...runRoute().body, xpAwarded: 10 },
    }));
    await device.createDesign(1);
    fakeApi.isOffline = true;
    for (let index = 0; index < 6; index += 1) {
      await device.createDesign(1);
    }
    await device.start();
    expect(device.services.getSyncStatus().pendingXp).toBe(40);
  });
});
