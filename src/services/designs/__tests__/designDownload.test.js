import { createPng } from '../../../../dev/fakes/createPng';
import { createScene } from '../../../../dev/fakes/createTestDevice';
import { createErrorReply } from '../../../../dev/fakes/fakeRoutes';
import { listFileNames, PUT_DESIGN, setUpDevice } from './setUpDevice';

const GET_MEDIA = 'GET /media/{key}';
const PUT_THUMBNAIL = 'PUT /designs/{id}/thumbnail';

describe('changes', () => {
  test('a second device downloads every page and then works offline', async () => {
    const { fakeApi, putServerDesign, addDevice } = await setUpDevice();
    for (let voxelCount = 1; voxelCount <= 60; voxelCount += 1) {
      putServerDesign({ voxelCount });
    }
    const device = await addDevice();
    fakeApi.isOffline = true;
    await device.start();
    expect(new Set(await device.describeDesigns()).size).toBe(60);
  });

  test('a design whose scene has not arrived is unavailable', async () => {
    const { device, fakeApi, putServerDesign } = await setUpDevice();
    const { id } = putServerDesign({ voxelCount: 1 });
    fakeApi.override(GET_MEDIA, () => null);
    await device.synchronize();
    await expect(device.library.openDesign(id)).rejects.toMatchObject({
      code: 'scene_unavailable',
    });
  });

  test('an open design is replaced only after it is closed', async () => {
    const { device, putServerDesign } = await setUpDevice();
    const id = await device.createDesign(1);
    await device.library.openDesign(id);
    putServerDesign({ id, voxelCount: 2 });
    await device.synchronize();
    expect(await device.describeDesigns()).toEqual(['Rocket: 1']);

    await device.library.closeDesign(id);
    await device.services.waitUntilIdle();
    expect(await device.describeDesigns()).toEqual(['Boat: 2']);
  });

  test('neither a change nor a tombstone replaces an unsent design', async () => {
    const { device, fakeApi, putServerDesign, deleteServerDesign } =
      await setUpDevice();
    const id = await device.createDesign(1);
    fakeApi.override(PUT_DESIGN, () => createErrorReply(503, 'unavailable'));
    await device.editDesign(id, 2);
    putServerDesign({ id, voxelCount: 3 });
    await device.synchronize();
    deleteServerDesign(id);
    await device.synchronize();
    expect(await device.describeDesigns()).toEqual(['Rocket: 2']);
  });

  test('a tombstone removes the design and its files', async () => {
    const { device, deleteServerDesign } = await setUpDevice();
    deleteServerDesign(await device.createDesign(1));
    await device.synchronize();
    expect(device.services.listDesigns()).toEqual([]);
    expect(device.platform.files.size).toBe(0);
  });

  test('a design that the server no longer lists stays', async () => {
    const { device, fakeApi } = await setUpDevice();
    await device.createDesign(1);
    fakeApi.database.designRows.clear();
    await device.start();
    expect(await device.describeDesigns()).toEqual(['Rocket: 1']);
  });

  test.each([
    ['truncated', '{"formatVersion":1'],
    ['newer-version', JSON.stringify({ ...createScene(2), formatVersion: 2 })],
  ])('a %s download replaces nothing', async (description, sceneText) => {
    const { device, putServerDesign } = await setUpDevice();
    const id = await device.createDesign(1);
    putServerDesign({ id, sceneText });
    await device.synchronize();
    expect(await listFileNames(device, id)).toEqual(['1.json']);
  });

  test('a design that a newer app has edited asks for an update', async () => {
    const { device, putServerDesign } = await setUpDevice();
    const id = await device.createDesign(1);
    putServerDesign({ id, sceneText: JSON.stringify({ formatVersion: 2 }) });
    await device.synchronize();
    await expect(device.library.openDesign(id)).rejects.toMatchObject({
      code: 'scene_version_unsupported',
    });
  });

  test('an edit of an outdated scene is based on that scene’s revision, also after a rename', async () => {
    const { device, fakeApi, putServerDesign, listSaveBodies } =
      await setUpDevice();
    const id = await device.createDesign(1);
    const { sceneFileKey } = putServerDesign({ id, voxelCount: 2 });
    fakeApi.override(GET_MEDIA, () => null);
    await device.synchronize();
    await device.library.renameDesign(id, 'Comet');
    await device.services.waitUntilIdle();
    await device.editDesign(id, 3);
    expect(listSaveBodies().slice(1)).toMatchObject([
      { baseRevision: 2, sceneFileKey },
      { baseRevision: 1 },
    ]);
  });

  test('a lost conflict keeps the local scene until the copy has been pulled', async () => {
    const { device, fakeApi, putServerDesign, user } = await setUpDevice();
    const id = await device.createDesign(1);
    fakeApi.overrideOnce(PUT_DESIGN, ({ body: { sceneFileKey } }) => {
      const design = putServerDesign({ id, voxelCount: 2 });
      const conflictCopy = putServerDesign({
        title: 'Rocket copy',
        voxelCount: 0,
        sceneFileKey,
      });
      fakeApi.isOffline = true;
      return {
        body: {
          outcome: 'conflict_lost',
          design,
          conflictCopy,
          xpAwarded: 0,
          user,
        },
      };
    });
    await device.editDesign(id, 3);
    expect(await device.describeDesigns()).toEqual(['Rocket: 3']);

    fakeApi.isOffline = false;
    await device.synchronize();
    expect(await device.describeDesigns()).toEqual([
      'Boat: 2',
      'Rocket copy: 3',
    ]);
  });
});

describe('thumbnails', () => {
  async function setUpThumbnail() {
    const context = await setUpDevice();
    const id = await context.device.createDesign(1);
    await context.device.library.saveThumbnail(id, 1, createPng());
    await context.device.services.waitUntilIdle();
    return { ...context, id };
  }

  test('a picture is uploaded without another save', async () => {
    const { fakeApi, listSaveBodies } = await setUpThumbnail();
    expect(fakeApi.listRequests(PUT_THUMBNAIL)).toMatchObject([
      { body: { revision: 1 } },
    ]);
    expect(listSaveBodies()).toHaveLength(1);
  });

  test('a second device downloads the picture and need not render it', async () => {
    const { addDevice, id } = await setUpThumbnail();
    const device = await addDevice();
    const { thumbnailUri, isThumbnailStale } = device.services.getDesign(id);
    expect(
      device.platform.files.get(thumbnailUri.replace('file://', '')),
    ).toEqual(Buffer.from(createPng()));
    expect(isThumbnailStale).toBe(false);
  });

  test('the old picture stays, marked stale, until a new one replaces it', async () => {
    const { device, id } = await setUpThumbnail();
    const { thumbnailUri } = device.services.getDesign(id);
    await device.editDesign(id, 2);
    expect(device.services.getDesign(id)).toMatchObject({
      thumbnailUri,
      isThumbnailStale: true,
    });

    await device.library.saveThumbnail(id, 2, createPng({ shade: 1 }));
    await device.services.waitUntilIdle();
    expect(device.services.getDesign(id).thumbnailUri).not.toBe(thumbnailUri);
    expect(
      (await listFileNames(device, id)).filter(name => name.endsWith('.png')),
    ).toHaveLength(1);
  });

  test('a picture of an earlier scene is ignored', async () => {
    const { device, id } = await setUpThumbnail();
    await device.editDesign(id, 2);
    await device.library.saveThumbnail(id, 1, createPng());
    expect(device.services.getDesign(id).isThumbnailStale).toBe(true);
  });

  test('a capture that is not a PNG is refused', async () => {
    const { device, id } = await setUpThumbnail();
    await expect(
      device.library.saveThumbnail(id, 1, new Uint8Array(99)),
    ).rejects.toMatchObject({
      code: 'thumbnail_invalid',
    });
  });

  test('a download that is not a PNG leaves the picture to be rendered', async () => {
    const { device, fakeApi, putServerDesign } = await setUpDevice();
    const thumbnailKey = fakeApi.database.addMedia('GIF89a', 'image/png');
    const { id } = putServerDesign({ voxelCount: 1, thumbnailKey });
    await device.synchronize();
    expect(device.services.getDesign(id)).toMatchObject({
      thumbnailUri: null,
      isThumbnailStale: true,
    });
  });

  test('a refused picture leaves the design synced', async () => {
    const { device, fakeApi } = await setUpDevice();
    fakeApi.override(PUT_THUMBNAIL, () =>
      createErrorReply(422, 'media_not_found'),
    );
    const id = await device.createDesign(1);
    await device.library.saveThumbnail(id, 1, createPng());
    await device.services.waitUntilIdle();
    expect(device.services.getDesign(id).syncState).toBe('synced');
  });
});
