/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */
import { getLocalDate } from '../config/localDate';
import { createQueryOptions } from './queryOptions';

const PAGE_SIZE = 50;

// The date is not part of the key, so that yesterday's list is still there when offline.
export const getChallengesQuery = services =>
  createQueryOptions(services, ['challenges'], client =>
    fetchChallenges(client, getLocalDate()),
  );

export const getChallengeQuery = (services, id) =>
  createQueryOptions(services, ['challenge', id], client =>
    fetchChallenge(client, id),
  );

/**
 * Fetches every page. The past lists each template once, so its length is bounded.
 *
 * @param {AxiosInstance} client
 * @param {string} localDate YYYY-MM-DD
 */
export async function fetchChallenges(client, localDate) {
  const pages = [];
  let cursor = null;
  do {
    const response = await client.get('/challenges', {
      params: {
        localDate,
        cursor,
        limit: PAGE_SIZE,
      },
      requiredField: 'past',
    });
    pages.push(response.data);
    cursor = response.data.nextCursor;
  } while (cursor);
  return {
    localDate,
    today: pages[0].today,
    past: pages.flatMap(page => page.past),
    classChallenges: pages[0].classChallenges,
  };
}

/** Every challenge in a result of `fetchChallenges`, in order of importance. */
export function flattenChallenges({ classChallenges = [], today, past }) {
  return [...classChallenges, today, ...past];
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['Challenge']>}
 */
export async function fetchChallenge(client, id) {
  const response = await client.get(`/challenges/${id}`, {
    requiredField: 'criteria',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<{ submission: object, xpAwarded: number, user: object }>}
 */
export async function putSubmission(client, challengeId, body) {
  const response = await client.put(
    `/challenges/${challengeId}/submission`,
    body,
    { requiredField: 'submission' },
  );
  return response.data;
}
