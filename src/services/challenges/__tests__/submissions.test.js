import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import {
  corruptValues,
  dropReply,
  PUT_DESIGN,
  setUpDevice,
} from '../../designs/__tests__/setUpDevice';

const PUT_SUBMISSION = 'PUT /challenges/{id}/submission';

/** A device with a saved design of 2 voxels for a challenge. */
async function setUpChallenge({ isOffline = true } = {}) {
  const context = await setUpDevice({ isOffline });
  const { device, fakeApi, readServerVoxelCount } = context;
  const challenge = fakeApi.database.addChallenge();
  const designId = await device.createDesign(2, 'Bookend', challenge.id);
  // The scene that the server would snapshot for each submission request.
  const submittedVoxelCounts = [];
  const stopRecording = fakeApi.override(
    PUT_SUBMISSION,
    (request, runRoute) => {
      submittedVoxelCounts.push(readServerVoxelCount(request.body.designId));
      const { body } = runRoute();
      return { body: { ...body, xpAwarded: challenge.xpReward } };
    },
  );
  return {
    ...context,
    challenge,
    designId,
    submittedVoxelCounts,
    stopRecording,
    submit: fields => device.submitDesign(challenge, designId, fields),
    getView: () => device.getChallengeView(challenge),
    async reconnect() {
      fakeApi.isOffline = false;
      await device.synchronize();
    },
  };
}

async function setUpRefusal() {
  const context = await setUpChallenge();
  context.stopRecording();
  context.fakeApi.overrideOnce(PUT_SUBMISSION, () =>
    createErrorReply(409, 'challenge_not_open', 'Not yet!'),
  );
  await context.submit();
  return context;
}

const listChallengeXp = device =>
  device.progressEvents
    .filter(({ reason }) => reason === 'challenge')
    .map(({ xpAwarded }) => xpAwarded);

test('a design’s challenge reaches another device, and its duplicate has none', async () => {
  const { device, addDevice, challenge, designId } = await setUpChallenge({
    isOffline: false,
  });
  const duplicateId = await device.library.duplicateDesign(designId, 'Twin');
  await device.synchronize();
  const other = await addDevice();
  expect(other.getChallengeView(challenge)).toMatchObject({
    status: 'in_progress',
    designId,
  });
  expect(other.services.getDesign(duplicateId).challengeId).toBeNull();
});

test('an offline submission shows at once, with its XP pending, also after a restart', async () => {
  const { device, submit, getView } = await setUpChallenge();
  await submit();
  await device.start();
  expect(getView()).toMatchObject({
    status: 'starred',
    isSubmissionPending: true,
  });
  expect(device.services.getSyncStatus().pendingXp).toBe(60);
});

test('an unmet goal earns no star', async () => {
  const { challenge, submit, getView } = await setUpChallenge();
  await submit({
    results: challenge.criteria.map(({ id }, index) => ({
      criterionId: id,
      isMet: index > 0,
    })),
  });
  expect(getView().status).toBe('done');
});

test('a submission follows its save and then stops being pending', async () => {
  const { device, submit, reconnect, getView, submittedVoxelCounts } =
    await setUpChallenge();
  await submit();
  await reconnect();
  expect(submittedVoxelCounts).toEqual([2]);
  expect(getView()).toMatchObject({
    status: 'starred',
    isSubmissionPending: false,
  });
  expect(device.services.getSyncStatus()).toMatchObject({
    pendingCount: 0,
    pendingXp: 0,
  });
  expect(listChallengeXp(device)).toEqual([50]);
});

test('a double tap submits once', async () => {
  const { submit, submittedVoxelCounts } = await setUpChallenge({
    isOffline: false,
  });
  await Promise.all([submit(), submit()]);
  expect(submittedVoxelCounts).toEqual([2]);
});

test('a lost reply is repeated with the same mutationId after a restart', async () => {
  const { device, fakeApi, submit, stopRecording } = await setUpChallenge({
    isOffline: false,
  });
  stopRecording();
  const stopDropping = fakeApi.override(PUT_SUBMISSION, dropReply);
  await submit();
  stopDropping();
  await device.start();
  const bodies = fakeApi.listRequests(PUT_SUBMISSION).map(({ body }) => body);
  expect(bodies).toEqual([bodies[0], bodies[0]]);
});

test('later edits and a rename upload after the version that was handed in', async () => {
  const context = await setUpChallenge();
  const { device, designId } = context;
  await context.submit();
  for (const voxelCount of [3, 4, 5, 0, 6]) {
    await device.editDesign(designId, voxelCount);
  }
  await device.library.renameDesign(designId, 'Tower');
  await device.start();
  await context.reconnect();
  expect(context.submittedVoxelCounts).toEqual([2]);
  expect(context.readServerVoxelCount(designId)).toBe(6);
  expect(context.listSaveBodies()).toMatchObject([
    { title: 'Bookend', baseRevision: 0 },
    { title: 'Tower', baseRevision: 1 },
  ]);
});

test('the newest scene is handed in if the pinned file is lost', async () => {
  const { device, designId, submit, reconnect, submittedVoxelCounts } =
    await setUpChallenge();
  await submit();
  await device.editDesign(designId, 3);
  await device.platform.fileSystem.removePath(
    `${device.getDesignPath(designId)}/1.json`,
  );
  await reconnect();
  expect(submittedVoxelCounts).toEqual([3]);
});

test('a design that is deleted offline is handed in first', async () => {
  const {
    device,
    fakeApi,
    designId,
    submit,
    reconnect,
    getView,
    submittedVoxelCounts,
  } = await setUpChallenge();
  await submit();
  await device.library.deleteDesign(designId);
  await device.start();
  expect(device.services.listDesigns()).toEqual([]);
  await reconnect();
  expect(submittedVoxelCounts).toEqual([2]);
  expect(fakeApi.database.getDesign(designId)).toBeNull();
  expect(device.platform.files.size).toBe(0);
  expect(getView()).toMatchObject({ status: 'starred', designId: null });
});

test('sign-out names a queued submission, also once its design is deleted', async () => {
  const { device, fakeApi, designId, submit } = await setUpChallenge({
    isOffline: false,
  });
  fakeApi.isOffline = true;
  await submit();
  expect(await device.services.listUnsentTitles()).toEqual(['Bookend']);
  await device.library.deleteDesign(designId);
  expect(await device.services.listUnsentTitles()).toEqual(['A bookend']);
});

test('a save that loses a conflict is handed in as its copy', async () => {
  const {
    fakeApi,
    designId,
    putServerDesign,
    submit,
    reconnect,
    submittedVoxelCounts,
  } = await setUpChallenge();
  const design = putServerDesign({ id: designId, voxelCount: 9 });
  fakeApi.overrideOnce(PUT_DESIGN, ({ user }) => ({
    body: {
      outcome: 'conflict_lost',
      design,
      conflictCopy: putServerDesign({ voxelCount: 2 }),
      xpAwarded: 0,
      user,
    },
  }));
  await submit();
  await reconnect();
  expect(submittedVoxelCounts).toEqual([2]);
});

test('a refused save fails the submission, and a later edit can be handed in', async () => {
  const {
    device,
    fakeApi,
    designId,
    submit,
    reconnect,
    getView,
    submittedVoxelCounts,
  } = await setUpChallenge();
  fakeApi.overrideOnce(PUT_DESIGN, () =>
    createErrorReply(413, 'payload_too_large', 'Too big.'),
  );
  await submit();
  await reconnect();
  expect(getView()).toMatchObject({
    status: 'in_progress',
    submissionFailureMessage: 'Too big.',
  });
  expect(device.services.getSyncStatus().pendingXp).toBe(10);

  await device.editDesign(designId, 1);
  await submit();
  expect(submittedVoxelCounts).toEqual([1]);
});

test('a retry repeats a refused save and then the submission', async () => {
  const {
    device,
    fakeApi,
    challenge,
    submit,
    reconnect,
    submittedVoxelCounts,
  } = await setUpChallenge();
  fakeApi.overrideOnce(PUT_DESIGN, () =>
    createErrorReply(409, 'design_limit_reached'),
  );
  await submit();
  await reconnect();
  await device.services.challengeActions.retrySubmission(challenge.id);
  await device.services.waitUntilIdle();
  expect(submittedVoxelCounts).toEqual([2]);
});

test('a refused submission shows its message and holds back no later save', async () => {
  const { device, designId, reconnect, getView, readServerVoxelCount } =
    await setUpRefusal();
  await device.editDesign(designId, 3);
  await reconnect();
  expect(getView()).toMatchObject({
    status: 'in_progress',
    isSubmissionPending: false,
    submissionFailureMessage: 'Not yet!',
  });
  expect(readServerVoxelCount(designId)).toBe(3);
  expect(device.services.getDesign(designId).syncState).toBe('synced');
});

test('a refused submission can be retried', async () => {
  const { device, challenge, reconnect, getView } = await setUpRefusal();
  await reconnect();
  await device.services.challengeActions.retrySubmission(challenge.id);
  await device.services.waitUntilIdle();
  expect(getView()).toMatchObject({
    status: 'starred',
    isSubmissionPending: false,
    submissionFailureMessage: null,
  });
});

test('another device’s submission replaces this one without a message', async () => {
  const {
    device,
    fakeApi,
    user,
    challenge,
    submit,
    stopRecording,
    reconnect,
    getView,
  } = await setUpChallenge();
  await submit();
  fakeApi.database.addSubmission(user.id, challenge, { hasStar: false });
  stopRecording();
  fakeApi.override(PUT_SUBMISSION, () =>
    createErrorReply(409, 'already_submitted'),
  );
  await reconnect();
  expect(getView()).toMatchObject({
    status: 'done',
    isSubmissionPending: false,
    submissionFailureMessage: null,
  });
  expect(listChallengeXp(device)).toEqual([0]);
});

test('an empty design is refused on the device', async () => {
  const { device, designId, submit, getView } = await setUpChallenge();
  await device.editDesign(designId, 0);
  await expect(submit()).rejects.toMatchObject({
    code: 'design_empty',
    userMessage: expect.any(String),
  });
  expect(getView().status).toBe('in_progress');
});

test('a submission that cannot be stored rejects and is not shown as done', async () => {
  const { device, submit, getView } = await setUpChallenge();
  device.platform.faults.isKeyValueStoreFull = true;
  await expect(submit()).rejects.toMatchObject({ code: 'storage_failed' });
  expect(getView().status).toBe('in_progress');
});

test.each(['syncQueue', 'designs/'])(
  'a submission survives corrupt %s values',
  async keyPart => {
    const { device, submit, reconnect, submittedVoxelCounts } =
      await setUpChallenge();
    await submit();
    corruptValues(device, keyPart);
    await device.start();
    await reconnect();
    expect(submittedVoxelCounts).toEqual([2]);
    expect(device.services.getSyncStatus().pendingCount).toBe(0);
  },
);

test('a kill at any step submits the handed-in version once and keeps the later edit', async () => {
  let isFinished = false;
  let stepIndex = 0;
  for (; !isFinished; stepIndex += 1) {
    const context = await setUpChallenge();
    const { device, fakeApi, designId } = context;
    await context.submit();
    await device.editDesign(designId, 3);
    isFinished = await Promise.race([
      device.killAtStep(stepIndex).then(() => false),
      context.reconnect().then(() => true),
    ]);
    await device.start();
    const requests = fakeApi.listRequests(PUT_SUBMISSION);
    expect(new Set(requests.map(({ body }) => body.mutationId)).size).toBe(1);
    expect(context.submittedVoxelCounts[0]).toBe(2);
    expect(context.readServerVoxelCount(designId)).toBe(3);
    expect(context.getView().isSubmissionPending).toBe(false);
    expect(device.services.getSyncStatus().pendingCount).toBe(0);
  }
  expect(stepIndex).toBeGreaterThan(10);
});
