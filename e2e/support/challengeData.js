import { randomUUID } from 'node:crypto';

import { requestApi } from './api';
import { uploadSampleDesign } from './designs';

/** Returns `{ today, past }` as the server lists them for `account`. */
export function fetchChallenges(account) {
  return requestApi('GET', '/challenges?limit=50', { account });
}

/** Puts `challenge` in progress for `account`, and returns the design's id. */
export function uploadChallengeDesign(account, challenge) {
  return uploadSampleDesign(account, 'tiny-house', challenge.title, {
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
