/** @import { AxiosInstance } from 'axios' */
import { createPagedQueryOptions, createQueryOptions } from './queryOptions';

const PAGE_SIZE = 20;

export const getModerationQueueQuery = services => ({
  ...createPagedQueryOptions(
    services,
    ['moderation', 'queue'],
    fetchModerationQueue,
  ),
  // Reported text is neither stored on the device nor kept once the screen has closed.
  gcTime: 0,
  meta: { isPersisted: false },
});

export const getModerationSummaryQuery = services =>
  createQueryOptions(
    services,
    ['moderation', 'summary'],
    fetchModerationSummary,
  );

/** @param {AxiosInstance} client */
export async function fetchModerationQueue(client, cursor) {
  const response = await client.get('/moderation/queue', {
    params: { cursor, limit: PAGE_SIZE },
    requiredField: 'items',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchModerationSummary(client) {
  const response = await client.get('/moderation/summary', {
    requiredField: 'waitingCount',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {{ targetType: string, targetId: string, action: string, reportId?: string }} decision
 * @returns {Promise<{ outcome: 'applied' | 'already_decided' }>}
 */
export async function postDecision(client, decision) {
  const response = await client.post('/moderation/decisions', decision, {
    requiredField: 'outcome',
  });
  return response.data;
}
