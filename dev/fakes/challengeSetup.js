import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { act } from '@testing-library/react-native';

import { createEmptyScene } from '../../src/modeling/scene';

/** Runs `action` and waits for the syncing and the queries that it starts. */
export function runUntilIdle(services, action) {
  return act(async () => {
    await action();
    await setImmediate();
    await services.waitUntilIdle();
    await setImmediate();
  });
}

/** Saves a design that is linked to `challenge`, and returns its id. */
export async function saveChallengeDesign(services, challenge) {
  const id = randomUUID();
  const scene = { ...createEmptyScene('blocker'), voxelRuns: [[3, 10]] };
  const { id: challengeId, module, title } = challenge;
  await runUntilIdle(services, () =>
    services.library.saveDesign({ id, module, title, scene, challengeId }),
  );
  return id;
}

/** Saves a design for `challenge` and hands it in with every goal met, unless `fields` differ. */
export async function submitChallengeDesign(services, challenge, fields) {
  const designId = await saveChallengeDesign(services, challenge);
  const results = challenge.criteria.map(({ id }) => ({
    criterionId: id,
    isMet: true,
  }));
  await runUntilIdle(services, () =>
    services.challengeActions.submitChallenge({
      challenge,
      designId,
      results,
      ...fields,
    }),
  );
  return designId;
}
