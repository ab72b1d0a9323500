import { dropReply } from '../../designs/__tests__/setUpDevice';
import { createSubmissionHandler } from '../submissionMutations';
import {
  listChallengeXp,
  PUT_SUBMISSION,
  setUpChallenge,
} from './setUpChallenge';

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

test('an offline submission sends the time at which it was handed in', async () => {
  const { fakeApi, submit, reconnect, getView } = await setUpChallenge();
  await submit();
  const { submittedAt } = getView().submission;
  await reconnect();
  expect(fakeApi.listRequests(PUT_SUBMISSION)[0].body.submittedAt).toBe(
    submittedAt,
  );
});

test('a stored request without submittedAt is sent unchanged', async () => {
  const { challenge, designId } = await setUpChallenge();
  const client = { put: jest.fn().mockResolvedValue({ data: {} }) };
  const body = { designId, results: [], ideaId: null, reflection: {} };
  await createSubmissionHandler({ client }).sendRequest({
    request: {
      mutationId: 'stored',
      content: { challengeId: challenge.id, body },
    },
  });
  expect(client.put.mock.calls[0][1]).toEqual({
    mutationId: 'stored',
    ...body,
  });
});
