import { randomUUID } from 'node:crypto';

import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import {
  createScene,
  createTestDevice,
} from '../../../../dev/fakes/createTestDevice';

export const PUT_DESIGN = 'PUT /designs/{id}';

const devices = [];

afterEach(() => devices.splice(0).forEach(device => device.stop()));

/** Starts one device of a new user against a new fake API. */
export async function setUpDevice({ isOffline = false, getNowMs } = {}) {
  const fakeApi = createFakeApi();
  const { database, httpAdapter } = fakeApi;
  const user = database.addUser();
  fakeApi.isOffline = isOffline;

  async function addDevice() {
    const token = database.addToken(user.id);
    const device = createTestDevice({
      userId: user.id,
      token,
      httpAdapter,
      getNowMs,
    });
    devices.push(device);
    await device.start();
    return device;
  }

  /** Stores the next revision of a design, as another device would. */
  function putServerDesign({
    id = randomUUID(),
    voxelCount,
    sceneText,
    ...fields
  }) {
    const text = sceneText ?? JSON.stringify(createScene(voxelCount));
    const now = new Date().toISOString();
    return database.putDesign(user.id, id, {
      id,
      module: 'blocker',
      title: 'Boat',
      status: 'draft',
      revision: (database.getDesign(id)?.revision ?? 0) + 1,
      sceneFileKey: database.addMedia(text),
      thumbnailKey: null,
      boundsMm: { x: 1, y: 1, z: 1 },
      createdAt: now,
      updatedAt: now,
      ...fields,
    });
  }

  return {
    fakeApi,
    user,
    device: await addDevice(),
    addDevice,
    putServerDesign,
    deleteServerDesign: id => database.putDesign(user.id, id, null),
    listSaveBodies: () =>
      fakeApi.listRequests(PUT_DESIGN).map(request => request.body),
    readServerVoxelCount: id =>
      JSON.parse(database.media.get(database.getDesign(id).sceneFileKey).bytes)
        .voxelRuns[0][1],
  };
}

export async function dropReply(request, runRoute) {
  await runRoute();
  return null;
}

export async function listFileNames(device, id) {
  return (
    await device.platform.fileSystem.listDirectory(device.getDesignPath(id))
  ).sort();
}

export function writeSceneFile(device, id, sequence, text) {
  return device.platform.fileSystem.writeText(
    `${device.getDesignPath(id)}/${sequence}.json`,
    text,
  );
}

export function corruptValues(device, keyPart) {
  for (const [key, value] of device.platform.values) {
    if (key.includes(keyPart)) {
      device.platform.values.set(key, value.slice(0, -20));
    }
  }
}
