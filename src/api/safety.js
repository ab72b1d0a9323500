/** @import { AxiosInstance } from 'axios' */
import { createPagedQueryOptions } from './queryOptions';

export const getBlockedMakersQuery = services =>
  createPagedQueryOptions(services, ['blockedMakers'], fetchBlockedMakers);

/** @param {AxiosInstance} client */
export async function fetchBlockedMakers(client, cursor) {
  const response = await client.get('/me/blocks', {
    params: { cursor },
    requiredField: 'makers',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function createReport(client, { targetType, targetId, reason }) {
  await client.post('/reports', { targetType, targetId, reason });
}

/** @param {AxiosInstance} client */
export async function blockMaker(client, makerId) {
  await client.put(`/makers/${makerId}/block`);
}

/** @param {AxiosInstance} client */
export async function unblockMaker(client, makerId) {
  await client.delete(`/makers/${makerId}/block`);
}
