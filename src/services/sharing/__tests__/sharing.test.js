import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createPng } from '../../../../dev/fakes/createPng';
import {
  corruptValues,
  dropReply,
  listFileNames,
  PUT_DESIGN,
  setUpDevice,
} from '../../designs/__tests__/setUpDevice';

const PUT_SHARE = 'PUT /designs/{id}/share';
const COVER = { angleId: 'top', pngBytes: createPng() };

/** A device with one uploaded design of one voxel. `sharedCounts` lists what each publish exposed. */
async function setUpDesign() {
  const context = await setUpDevice();
  const { device, fakeApi, readServerVoxelCount } = context;
  const id = await device.createDesign(1);
  const sharedCounts = [];
  const removeRecorder = fakeApi.override(PUT_SHARE, (request, runRoute) => {
    sharedCounts.push(readServerVoxelCount(request.params.id));
    return runRoute();
  });
  return {
    ...context,
    id,
    sharedCounts,
    getSharing: () => device.services.getDesign(id).sharing,
    getServerStatus: () => fakeApi.database.getDesign(id).status,
    overrideShareOnce(handler) {
      removeRecorder();
      fakeApi.overrideOnce(PUT_SHARE, handler);
    },
    async reconnect() {
      fakeApi.isOffline = false;
      await device.synchronize();
    },
  };
}

describe('publishing', () => {
  test('sends the revision and the uploaded cover, then removes the cover file', async () => {
    const { device, fakeApi, id, getSharing } = await setUpDesign();
    await device.publishDesign(id, {}, COVER);
    const [{ body }] = fakeApi.listRequests(PUT_SHARE);
    expect(body.revision).toBe(1);
    expect(fakeApi.database.media.get(body.coverKey).type).toBe('image/png');
    expect(getSharing().state).toBe('shared');
    expect(await listFileNames(device, id)).toEqual(['1.json']);
  });

  test('goes ahead without a cover that the server refuses', async () => {
    const { device, fakeApi, id, getSharing } = await setUpDesign();
    fakeApi.overrideOnce('POST /media', () =>
      createErrorReply(422, 'media_invalid'),
    );
    await device.publishDesign(id, {}, COVER);
    expect(fakeApi.listRequests(PUT_SHARE)[0].body.coverKey).toBeNull();
    expect(getSharing().state).toBe('shared');
  });

  test('keeps a queued cover when a new thumbnail is stored', async () => {
    const { device, fakeApi, id, reconnect } = await setUpDesign();
    fakeApi.isOffline = true;
    await device.publishDesign(id, {}, COVER);
    await device.library.saveThumbnail(id, 1, createPng());
    await reconnect();
    expect(fakeApi.listRequests(PUT_SHARE)[0].body.coverKey).not.toBeNull();
  });

  test('rejects an empty design', async () => {
    const { device } = await setUpDevice();
    await expect(
      device.publishDesign(await device.createDesign(0)),
    ).rejects.toMatchObject({ code: 'design_empty' });
  });

  test('exposes no later edit, across a restart and a lost queue', async () => {
    const context = await setUpDesign();
    const { device, fakeApi, id } = context;
    fakeApi.isOffline = true;
    await device.editDesign(id, 2);
    await device.publishDesign(id);
    for (const voxelCount of [3, 4, 5]) {
      await device.editDesign(id, voxelCount);
    }
    corruptValues(device, 'syncQueue');
    await device.start();
    expect(context.getSharing().state).toBe('waiting');
    await context.reconnect();
    expect(context.sharedCounts).toEqual([2]);
    expect(context.readServerVoxelCount(id)).toBe(5);
    expect(context.getSharing()).toMatchObject({
      state: 'shared',
      hasUnsharedChanges: true,
    });
  });

  test('and a submission each keep their own version', async () => {
    const context = await setUpDesign();
    const { device, fakeApi, id } = context;
    const challenge = fakeApi.database.addChallenge();
    const submittedCounts = [];
    const operation = fakeApi.operations.find(name =>
      /^PUT .*submission/.test(name),
    );
    fakeApi.override(operation, (_, runRoute) => {
      submittedCounts.push(context.readServerVoxelCount(id));
      return runRoute();
    });
    fakeApi.isOffline = true;
    await device.editDesign(id, 2);
    await device.publishDesign(id);
    await device.editDesign(id, 3);
    await device.submitDesign(challenge, id);
    for (const voxelCount of [4, 5, 6]) {
      await device.editDesign(id, voxelCount);
    }
    await context.reconnect();
    expect(context.sharedCounts).toEqual([2]);
    expect(submittedCounts).toEqual([3]);
    expect(context.readServerVoxelCount(id)).toBe(6);
  });

  test('repeats the same request after a lost reply', async () => {
    const { device, fakeApi, id, overrideShareOnce } = await setUpDesign();
    overrideShareOnce(dropReply);
    await device.publishDesign(id);
    await device.synchronize();
    const [first, second] = fakeApi.listRequests(PUT_SHARE);
    expect(second.body).toEqual(first.body);
  });

  test('is cancelled by deleting the design', async () => {
    const { device, fakeApi, id, reconnect, sharedCounts } =
      await setUpDesign();
    fakeApi.isOffline = true;
    await device.publishDesign(id);
    await device.library.deleteDesign(id);
    await reconnect();
    expect(sharedCounts).toEqual([]);
    expect(fakeApi.database.getDesign(id)).toBeNull();
  });
});

describe('a failed publish', () => {
  test('keeps its text and field errors across a restart, and releases later edits', async () => {
    const context = await setUpDesign();
    const { device, fakeApi, id } = context;
    const fieldErrors = { title: 'Change it' };
    context.overrideShareOnce(() => ({
      status: 422,
      body: { code: 'text_rejected', message: 'Change it', fieldErrors },
    }));
    fakeApi.isOffline = true;
    await device.publishDesign(id, { title: 'Refused words' });
    await device.editDesign(id, 2);
    await context.reconnect();
    await device.start();
    expect(context.getSharing()).toMatchObject({
      state: 'draft',
      failure: { fieldErrors },
    });
    expect(device.services.shareActions.getFormState(id).fields.title).toBe(
      'Refused words',
    );
    expect(context.readServerVoxelCount(id)).toBe(2);
  });

  test('follows from a refused save', async () => {
    const { device, fakeApi, id, getSharing, sharedCounts } =
      await setUpDesign();
    fakeApi.override(PUT_DESIGN, () =>
      createErrorReply(409, 'design_limit_reached'),
    );
    await device.editDesign(id, 2);
    await device.publishDesign(id);
    expect(sharedCounts).toEqual([]);
    expect(getSharing().failure.code).toBe('design_limit_reached');
  });

  test('follows from a lost conflict, so the other device’s scene stays private', async () => {
    const context = await setUpDesign();
    const { device, fakeApi, id, putServerDesign } = context;
    fakeApi.isOffline = true;
    await device.editDesign(id, 2);
    await device.publishDesign(id);
    const design = putServerDesign({ id, voxelCount: 9 });
    const conflictCopy = putServerDesign({ voxelCount: 2 });
    fakeApi.overrideOnce(PUT_DESIGN, ({ user }) => ({
      body: {
        outcome: 'conflict_lost',
        design,
        conflictCopy,
        xpAwarded: 0,
        user,
      },
    }));
    await context.reconnect();
    expect(context.sharedCounts).toEqual([]);
    expect(context.getSharing().failure.code).toBe('design_changed');
    expect(await device.readVoxelCount(id)).toBe(9);
  });

  test('is never repeated with another device’s revision', async () => {
    const context = await setUpDesign();
    const { device, fakeApi, id } = context;
    context.overrideShareOnce(() => createErrorReply(409, 'design_changed'));
    fakeApi.isOffline = true;
    await device.publishDesign(id);
    context.putServerDesign({ id, voxelCount: 9 });
    await context.reconnect();
    expect(
      fakeApi.listRequests(PUT_SHARE).map(({ body }) => body.revision),
    ).toEqual([1]);
    expect(context.getSharing().failure.code).toBe('design_changed');
  });
});

describe('hiding', () => {
  test('cancels a queued publish and keeps its text', async () => {
    const context = await setUpDesign();
    const { device, fakeApi, id } = context;
    fakeApi.isOffline = true;
    await device.publishDesign(id, { description: 'Typed text' });
    await device.hideDesign(id);
    await context.reconnect();
    expect(context.sharedCounts).toEqual([]);
    expect(context.getSharing()).toMatchObject({
      state: 'draft',
      failure: null,
    });
    expect(
      device.services.shareActions.getFormState(id).fields.description,
    ).toBe('Typed text');
  });

  test('undoes a publish whose reply was lost', async () => {
    const { device, id, overrideShareOnce, getServerStatus } =
      await setUpDesign();
    overrideShareOnce(dropReply);
    await device.publishDesign(id);
    await device.hideDesign(id);
    expect(getServerStatus()).toBe('hidden');
  });

  test('does not wait behind a refused save', async () => {
    const { device, fakeApi, id, getServerStatus } = await setUpDesign();
    await device.publishDesign(id);
    fakeApi.override(PUT_DESIGN, () => createErrorReply(413, 'too_large'));
    await device.editDesign(id, 2);
    await device.hideDesign(id);
    expect(getServerStatus()).toBe('hidden');
  });

  test('is reported as pending until the server has answered', async () => {
    const { device, fakeApi, id, getSharing, reconnect } = await setUpDesign();
    await device.publishDesign(id);
    fakeApi.isOffline = true;
    await device.hideDesign(id);
    expect(getSharing().state).toBe('hiding');
    expect(await device.services.listUnsentTitles()).toEqual(['Rocket']);
    await reconnect();
    expect(getSharing().state).toBe('hidden');
  });
});

test('a removal reaches an open design, which still saves but cannot be shared', async () => {
  const { device, fakeApi, id, user, getSharing, readServerVoxelCount } =
    await setUpDesign();
  await device.publishDesign(id);
  await device.library.openDesign(id);
  const { database } = fakeApi;
  database.putDesign(user.id, id, {
    ...database.getDesign(id),
    status: 'removed',
  });
  await device.services.requestPull();
  expect(getSharing().state).toBe('removed');
  await device.saveScene(id, 2);
  await expect(device.publishDesign(id)).rejects.toMatchObject({
    code: 'design_removed',
  });
  await device.synchronize();
  expect(readServerVoxelCount(id)).toBe(2);
});

test('a remix that is retried after a lost reply makes one design', async () => {
  const { device, fakeApi, id } = await setUpDesign();
  fakeApi.overrideOnce('POST /gallery/{id}/remix', dropReply);
  await expect(device.services.createRemix(id)).rejects.toMatchObject({
    isNetworkFailure: true,
  });
  const remix = await device.services.createRemix(id);
  await device.synchronize();
  expect(device.services.listDesigns()).toHaveLength(2);
  expect(await device.readVoxelCount(remix.id)).toBe(1);
});
