import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { corruptValues, PUT_DESIGN } from '../../designs/__tests__/setUpDevice';
import {
  listChallengeXp,
  PUT_SUBMISSION,
  setUpChallenge,
} from './setUpChallenge';

async function setUpRefusal() {
  const context = await setUpChallenge();
  context.stopRecording();
  context.fakeApi.overrideOnce(PUT_SUBMISSION, () =>
    createErrorReply(409, 'challenge_not_open', 'Not yet!'),
  );
  await context.submit();
  return context;
}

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
