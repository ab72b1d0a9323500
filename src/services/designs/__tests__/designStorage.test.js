import { randomUUID } from 'node:crypto';

import { createPng } from '../../../../dev/fakes/createPng';
import {
  countVoxels,
  createScene,
} from '../../../../dev/fakes/createTestDevice';
import { MAX_DESIGN_COUNT } from '../../../config/limits';
import {
  corruptValues,
  listFileNames,
  setUpDevice,
  writeSceneFile,
} from './setUpDevice';

const NEWER_VERSION_TEXT = JSON.stringify({
  ...createScene(9),
  formatVersion: 2,
});

describe('offline', () => {
  let device;
  let id;

  beforeEach(async () => {
    ({ device } = await setUpDevice({ isOffline: true }));
    id = await device.createDesign(1);
  });

  test('a saved design is listed and opens after a restart', async () => {
    await device.start();
    expect(device.services.getDesign(id)).toMatchObject({
      status: 'draft',
      syncState: 'pending',
    });
    expect(await device.library.openDesign(id)).toEqual({
      scene: createScene(1),
      title: 'Rocket',
      wasRecovered: false,
    });
  });

  test('each save writes a new file and the newest two are kept', async () => {
    await device.editDesign(id, 2);
    await device.editDesign(id, 3);
    expect(await listFileNames(device, id)).toEqual(['2.json', '3.json']);
  });

  test('a save without changes writes nothing', async () => {
    const summary = device.services.getDesign(id);
    await device.editDesign(id, 1);
    expect(device.services.getDesign(id)).toBe(summary);
  });

  test('saves that are not awaited take effect in call order', async () => {
    await device.library.openDesign(id);
    device.saveScene(id, 2);
    device.saveScene(id, 3);
    await device.library.closeDesign(id);
    expect(await device.readVoxelCount(id)).toBe(3);
  });

  test('opening falls back past a truncated file', async () => {
    await device.editDesign(id, 2);
    await writeSceneFile(device, id, 2, '{"formatVersion":1,"mod');
    expect(await device.library.openDesign(id)).toMatchObject({
      scene: createScene(1),
      wasRecovered: true,
    });
  });

  test('a truncated file does not count as one of the two kept', async () => {
    await writeSceneFile(device, id, 2, '{');
    await device.editDesign(id, 3);
    expect(await listFileNames(device, id)).toEqual(['1.json', '3.json']);
  });

  test('a design without a valid file is refused and can be deleted', async () => {
    await writeSceneFile(device, id, 1, '');
    await expect(device.library.openDesign(id)).rejects.toMatchObject({
      code: 'scene_invalid',
    });
    await device.library.deleteDesign(id);
    expect(device.services.listDesigns()).toEqual([]);
  });

  test('a newer-version file is refused', async () => {
    await writeSceneFile(device, id, 2, NEWER_VERSION_TEXT);
    await expect(device.library.openDesign(id)).rejects.toMatchObject({
      code: 'scene_version_unsupported',
    });
  });

  test('a newer-version file is never overwritten or pruned', async () => {
    await writeSceneFile(device, id, 2, NEWER_VERSION_TEXT);
    for (const voxelCount of [3, 4, 5]) {
      await device.saveScene(id, voxelCount);
    }
    const path = `${device.getDesignPath(id)}/2.json`;
    expect(await device.platform.fileSystem.readText(path)).toBe(
      NEWER_VERSION_TEXT,
    );
  });

  test('an oversized scene is refused and the last copy survives', async () => {
    const scene = { ...createScene(2), notes: 'x'.repeat(6e6) };
    await expect(
      device.library.saveDesign({ id, title: 'Rocket', scene }),
    ).rejects.toMatchObject({
      code: 'scene_too_large',
    });
    expect(await device.readVoxelCount(id)).toBe(1);
  });

  test.each(['isDiskFull', 'isKeyValueStoreFull'])(
    'a save rejects while %s, keeps the last copy and succeeds later',
    async faultName => {
      await device.library.openDesign(id);
      device.platform.faults[faultName] = true;
      await expect(device.saveScene(id, 2)).rejects.toMatchObject({
        code: 'storage_failed',
      });
      device.platform.faults[faultName] = false;
      expect(await device.readVoxelCount(id)).toBe(1);
      await device.saveScene(id, 2);
      expect(await device.readVoxelCount(id)).toBe(2);
    },
  );

  test('a failed first save lists no design', async () => {
    device.platform.faults.isDiskFull = true;
    await expect(device.createDesign(2)).rejects.toMatchObject({
      code: 'storage_failed',
    });
    device.platform.faults.isDiskFull = false;
    await device.start();
    expect(await device.describeDesigns()).toEqual(['Rocket: 1']);
  });

  test('a scene file without an index entry is recovered', async () => {
    const unindexedId = randomUUID();
    await device.platform.fileSystem.makeDirectory(
      device.getDesignPath(unindexedId),
    );
    await writeSceneFile(
      device,
      unindexedId,
      1,
      JSON.stringify(createScene(7)),
    );
    await device.start();
    expect(await device.describeDesigns()).toEqual([
      'Rescued design: 7',
      'Rocket: 1',
    ]);
  });

  test('a corrupt index loses no scene', async () => {
    corruptValues(device, '/designs/');
    await device.start();
    expect(await device.readVoxelCount(id)).toBe(1);
  });

  test('an unreadable index is reported and not replaced', async () => {
    jest
      .spyOn(device.platform.keyValueStore, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await device.start();
    expect(device.services.getLoadState().error.code).toBe('storage_failed');
    device.platform.keyValueStore.getItem.mockRestore();
    await device.synchronize();
    expect(await device.describeDesigns()).toEqual(['Rocket: 1']);
  });

  test('a title is trimmed and cut to 40 code points', async () => {
    await device.library.renameDesign(id, ` ${'🚀'.repeat(45)} `);
    expect(device.services.getDesign(id).title).toBe('🚀'.repeat(40));
  });

  test('an edit moves its design first and leaves other summaries identical', async () => {
    const otherId = await device.createDesign(2, 'Boat');
    const otherSummary = device.services.getDesign(otherId);
    await new Promise(resolve => setTimeout(resolve, 3));
    await device.editDesign(id, 3);
    const [first, second] = device.services.listDesigns();
    expect(first.id).toBe(id);
    expect(second).toBe(otherSummary);
  });

  test('a duplicate has the scene and the picture, and is independent', async () => {
    await device.library.saveThumbnail(id, 1, createPng());
    const copyId = await device.library.duplicateDesign(id, 'Rocket copy');
    await device.library.deleteDesign(id);
    expect(await device.describeDesigns()).toEqual(['Rocket copy: 1']);
    expect(device.services.getDesign(copyId).isThumbnailStale).toBe(false);
  });

  test('a deleted design does not return after a restart', async () => {
    await device.library.deleteDesign(id);
    await device.start();
    expect(device.services.listDesigns()).toEqual([]);
    expect(device.platform.files.size).toBe(0);
  });
});

test('a corrupt uploaded file is replaced by the server’s scene', async () => {
  const { device } = await setUpDevice();
  const id = await device.createDesign(1);
  await device.editDesign(id, 2);
  await writeSceneFile(device, id, 2, '{');
  expect(countVoxels((await device.library.openDesign(id)).scene)).toBe(2);
});

test('a corrupt index is rebuilt from the server without an upload', async () => {
  const { device, listSaveBodies } = await setUpDevice();
  const id = await device.createDesign(1);
  corruptValues(device, '/designs/');
  await device.start();
  expect(device.services.getDesign(id)).toMatchObject({
    title: 'Rocket',
    syncState: 'synced',
  });
  expect(listSaveBodies()).toHaveLength(1);
});

test('an unsent scene behind a corrupt index is uploaded as a conflict', async () => {
  const { device, fakeApi, listSaveBodies } = await setUpDevice();
  const id = await device.createDesign(1);
  fakeApi.isOffline = true;
  await device.editDesign(id, 2);
  corruptValues(device, '/designs/');
  corruptValues(device, '/syncQueue/');
  fakeApi.isOffline = false;
  await device.start();
  expect(listSaveBodies()[1]).toMatchObject({
    baseRevision: 0,
    title: 'Rocket',
  });
});

test('with 2,000 designs a save stays small and a new design is refused', async () => {
  const { device, putServerDesign } = await setUpDevice();
  const designs = Array.from({ length: MAX_DESIGN_COUNT }, () =>
    putServerDesign({ voxelCount: 1 }),
  );
  await device.synchronize();
  const hasPath = jest.spyOn(device.platform.fileSystem, 'hasPath');
  const setItem = jest.spyOn(device.platform.keyValueStore, 'setItem');

  await device.start();
  await device.library.openDesign(designs[0].id);
  await device.saveScene(designs[0].id, 2, { shouldUpload: false });

  expect(hasPath.mock.calls.length).toBeLessThan(10);
  expect(
    setItem.mock.calls.map(([, value]) => value).join('').length,
  ).toBeLessThan(80000);
  await expect(device.createDesign(1)).rejects.toMatchObject({
    code: 'design_limit_reached',
    userMessage: expect.stringContaining('2,000'),
  });
});
