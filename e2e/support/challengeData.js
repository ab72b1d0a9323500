import { randomUUID } from 'node:crypto';

import { createSolutionScene } from '../../dev/challenges/solutions';
import blockerScene from '../../dev/seed/designs/tiny-house.json';
import {
  createShaperScene,
  createSnowmanNodes,
} from '../../dev/modeling/sampleSolids';
import { createEmptyScene } from '../../src/modeling/scene';
import { requestApi } from './api';
import { uploadDesign } from './designs';

const SAMPLE_SCENES = {
  blocker: blockerScene,
  shaper: createShaperScene(createSnowmanNodes()),
  character: createEmptyScene('character'),
};

/** Returns `{ today, past }` as the server lists them for `account`. */
export function fetchChallenges(account) {
  return requestApi('GET', '/challenges?limit=50', { account });
}

/**
 * Puts `challenge` in progress for `account`, and returns the design's id. The design is the
 * reference solution if `isSolved`, and otherwise an unrelated sample of its module.
 */
export function uploadChallengeDesign(
  account,
  challenge,
  { isSolved = false } = {},
) {
  const scene = isSolved
    ? createSolutionScene(challenge.slug)
    : SAMPLE_SCENES[challenge.module];
  return uploadDesign(account, challenge.title, scene, {
    challengeId: challenge.id,
  });
}

/**
 * Hands in a design for `challenge`, with its last goal unmet unless `hasStar`. A level that
 * this reaches is marked as celebrated, so that no celebration covers the screen under test.
 */
export async function completeChallenge(
  account,
  challenge,
  { hasStar = false, reflection = { presetIds: [], text: '' } } = {},
) {
  const { criteria, ideas } = challenge;
  const { user } = await requestApi(
    'PUT',
    `/challenges/${challenge.id}/submission`,
    {
      account,
      body: {
        mutationId: randomUUID(),
        designId: await uploadChallengeDesign(account, challenge, {
          isSolved: true,
        }),
        results: criteria.map(({ id }, index) => ({
          criterionId: id,
          isMet: hasStar || index < criteria.length - 1,
        })),
        ideaId: ideas[0].id,
        reflection,
      },
    },
  );
  await requestApi('PATCH', '/me', {
    account,
    body: { celebratedLevel: user.level },
  });
}
