import { setUpDevice } from '../../designs/__tests__/setUpDevice';

export const PUT_SUBMISSION = 'PUT /challenges/{id}/submission';

/** A device with a saved design of 2 voxels for a challenge. */
export async function setUpChallenge({ isOffline = true } = {}) {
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

export const listChallengeXp = device =>
  device.progressEvents
    .filter(({ reason }) => reason === 'challenge')
    .map(({ xpAwarded }) => xpAwarded);
