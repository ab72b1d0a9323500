/** @import { AxiosInstance } from 'axios' */
import { createPagedQueryOptions, createQueryOptions } from './queryOptions';

export const getSubmissionsQuery = services =>
  createPagedQueryOptions(services, ['submissions'], fetchSubmissions);

export const getXpHistoryQuery = services =>
  createPagedQueryOptions(services, ['xpHistory'], fetchXpHistory);

export const getBadgesQuery = services =>
  createQueryOptions(services, ['badges'], fetchBadges);

/** @param {AxiosInstance} client */
export async function fetchSubmissions(client, cursor) {
  const response = await client.get('/me/submissions', {
    params: { cursor },
    requiredField: 'submissions',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchXpHistory(client, cursor) {
  const response = await client.get('/me/xp-history', {
    params: { cursor },
    requiredField: 'entries',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchBadges(client) {
  const response = await client.get('/me/badges', { requiredField: 'badges' });
  return response.data;
}
