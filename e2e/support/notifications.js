import { randomUUID } from 'node:crypto';

import { requestApi } from './api';

export function sendLike(account, designId) {
  return requestApi('PUT', `/gallery/${designId}/like`, { account });
}

/** Returns the comment's id. */
export async function sendComment(account, designId, body) {
  const route = `/gallery/${designId}/comments/${randomUUID()}`;
  return (await requestApi('PUT', route, { account, body: { body } })).id;
}

export function sendRemix(account, designId) {
  const body = { mutationId: randomUUID(), designId: randomUUID() };
  return requestApi('POST', `/gallery/${designId}/remix`, { account, body });
}

export function sendDecision(account, targetType, targetId, action) {
  const body = { targetType, targetId, action };
  return requestApi('POST', '/moderation/decisions', { account, body });
}

/** Opens the notifications from the World. */
export async function openNotifications(page) {
  await page.getByRole('button', { name: /^Notifications/ }).tap();
  await page.getByRole('heading', { name: 'Notifications' }).waitFor();
}

/** Closes each socket that the app opens. Call it before the app starts. */
export function refuseSockets(page) {
  return page.routeWebSocket(/socket\.io/, socket => socket.close());
}
