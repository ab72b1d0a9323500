import { randomUUID } from 'node:crypto';

import { createScene } from '../../../../dev/fakes/createTestDevice';
import { setUpDevice } from './setUpDevice';

/** Repeats a scenario, killing the process in each storage or network call of `act` in turn. */
async function killAtEveryStep(createScenario) {
  let isFinished = false;
  let stepIndex = 0;
  for (; !isFinished; stepIndex += 1) {
    const context = await setUpDevice();
    const { act, verify } = await createScenario(context);
    const { services } = context.device;
    isFinished = await Promise.race([
      context.device.killAtStep(stepIndex).then(() => false),
      act()
        .then(services.waitUntilIdle)
        .then(() => true),
    ]);
    const filesAtKill = [...context.device.platform.files.values()];
    await context.device.start();
    await verify(filesAtKill);
  }
  expect(stepIndex).toBeGreaterThan(5);
}

function expectNoConflict(saveBodies) {
  const baseRevisions = [
    ...new Map(saveBodies.map(body => [body.mutationId, body])).values(),
  ].map(body => body.baseRevision);
  expect(baseRevisions).toEqual(baseRevisions.map((_, index) => index));
}

function hasSceneFile(files, voxelCount) {
  const text = JSON.stringify(createScene(voxelCount));
  return files.some(bytes => bytes.toString() === text);
}

test('a first save is either absent or complete and uploaded', () =>
  killAtEveryStep(async ({ device, fakeApi, listSaveBodies }) => {
    const id = randomUUID();
    return {
      act: () => device.saveScene(id, 1),
      async verify(files) {
        const wasWritten = hasSceneFile(files, 1);
        expect(await device.describeDesigns()).toEqual(
          wasWritten ? ['Rocket: 1'] : [],
        );
        expect(fakeApi.database.getDesign(id) !== null).toBe(wasWritten);
        expectNoConflict(listSaveBodies());
      },
    };
  }));

test('a later save keeps the newest whole file and uploads it', () =>
  killAtEveryStep(async ({ device, readServerVoxelCount, listSaveBodies }) => {
    const id = await device.createDesign(1);
    await device.editDesign(id, 2);
    await device.library.openDesign(id);
    return {
      act: () => device.saveScene(id, 3),
      async verify(files) {
        const expectedCount = hasSceneFile(files, 3) ? 3 : 2;
        expect(readServerVoxelCount(id)).toBe(expectedCount);
        expect(await device.readVoxelCount(id)).toBe(expectedCount);
        expectNoConflict(listSaveBodies());
      },
    };
  }));

test('a download completes and is not taken for a local edit', () =>
  killAtEveryStep(async ({ device, putServerDesign, listSaveBodies }) => {
    const id = await device.createDesign(1);
    putServerDesign({ id, voxelCount: 2 });
    return {
      act: device.synchronize,
      async verify() {
        expect(await device.describeDesigns()).toEqual(['Boat: 2']);
        await device.synchronize();
        expect(listSaveBodies()).toHaveLength(1);
      },
    };
  }));

test('a delete takes effect on both sides or on neither', () =>
  killAtEveryStep(async ({ device, fakeApi }) => {
    const id = await device.createDesign(1);
    return {
      act: () => device.library.deleteDesign(id),
      async verify() {
        const isOnServer = fakeApi.database.getDesign(id) !== null;
        expect(await device.describeDesigns()).toEqual(
          isOnServer ? ['Rocket: 1'] : [],
        );
        expect(device.platform.files.size).toBe(isOnServer ? 1 : 0);
      },
    };
  }));
