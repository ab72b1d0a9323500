/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */
import { createPagedQueryOptions, createQueryOptions } from './queryOptions';

const CHALLENGE_PAGE_SIZE = 20;

/** `all` is the prefix of the friend lists and of every maze challenge. */
export const friendKeys = { all: userId => [userId, 'friends'] };

export const getFriendsQuery = services =>
  createQueryOptions(services, ['friends', 'lists'], fetchFriends);

export const getMazeChallengesQuery = services =>
  createPagedQueryOptions(
    services,
    ['friends', 'challenges'],
    fetchMazeChallenges,
  );

export const getMazeChallengeQuery = (services, id) => ({
  ...createQueryOptions(services, ['friends', 'challenge', id], client =>
    fetchMazeChallenge(client, id),
  ),
  gcTime: 0,
});

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['FriendLists']>}
 */
export async function fetchFriends(client) {
  const response = await client.get('/friends', { requiredField: 'friends' });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['Friendship']>}
 */
export async function requestFriendByCode(client, friendCode) {
  const response = await client.post(
    '/friend-requests',
    { friendCode },
    { requiredField: 'friend' },
  );
  return response.data;
}

/** @param {AxiosInstance} client */
export async function requestClassmate(client, userId) {
  await client.put(`/friend-requests/${userId}`);
}

/** @param {AxiosInstance} client */
export async function acceptFriend(client, userId) {
  await client.put(`/friends/${userId}`);
}

/**
 * Also declines or cancels a request.
 *
 * @param {AxiosInstance} client
 */
export async function removeFriend(client, userId) {
  await client.delete(`/friends/${userId}`);
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['MazeChallengePage']>}
 */
export async function fetchMazeChallenges(client, cursor) {
  const response = await client.get('/maze-challenges', {
    params: { cursor, limit: CHALLENGE_PAGE_SIZE },
    requiredField: 'challenges',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['MazeChallengeDetail']>}
 */
export async function fetchMazeChallenge(client, id) {
  const response = await client.get(`/maze-challenges/${id}`, {
    requiredField: 'senderRun',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {components['schemas']['SendMazeChallengeRequest']} body
 * @returns {Promise<components['schemas']['MazeChallenge']>}
 */
export async function putMazeChallenge(client, id, body) {
  const response = await client.put(`/maze-challenges/${id}`, body, {
    requiredField: 'status',
  });
  return response.data;
}
