import { randomUUID } from 'node:crypto';

import { createSolutionScene } from '../../dev/challenges/solutions';
import { requestApi } from './api';
import { uploadDesign } from './designs';

/** Returns `{ today, past }` as the server lists them for `account`. */
export function fetchChallenges(account) {
  return requestApi('GET', '/challenges?limit=50', { account });
}

/** Puts `challenge` in progress for `account` with its reference solution. Returns the design's id. */
export function uploadChallengeDesign(account, challenge) {
  const scene = createSolutionScene(challenge.slug);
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
        designId: await uploadChallengeDesign(account, challenge),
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
