/** @import { AxiosInstance } from 'axios' */
import { createPagedQueryOptions, createQueryOptions } from './queryOptions';

const PAGE_SIZE = 20;

export const getNotificationsQuery = services =>
  createPagedQueryOptions(
    services,
    ['notifications', 'list'],
    fetchNotifications,
  );

export const getUnreadCountQuery = services =>
  createQueryOptions(
    services,
    ['notifications', 'unreadCount'],
    fetchUnreadCount,
  );

/** @param {AxiosInstance} client */
export async function fetchNotifications(client, cursor) {
  const response = await client.get('/notifications', {
    params: { cursor, limit: PAGE_SIZE },
    requiredField: 'notifications',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchUnreadCount(client) {
  const response = await client.get('/notifications/unread-count', {
    requiredField: 'unreadCount',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function postNotificationsRead(client, ids) {
  const response = await client.post(
    '/notifications/read',
    { ids },
    { requiredField: 'unreadCount' },
  );
  return response.data;
}
