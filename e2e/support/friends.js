import { randomUUID } from 'node:crypto';

import { requestApi } from './api';
import { getButton } from './screens';

export function requestFriend(account, other) {
  return requestApi('POST', '/friend-requests', {
    account,
    body: { friendCode: other.user.friendCode },
  });
}

export async function makeFriends(account, other) {
  await requestFriend(other, account);
  await requestFriend(account, other);
}

/** `account` must have finished the maze. */
export function sendMazeChallenge(account, maze, friend, targetMs) {
  return requestApi('PUT', `/maze-challenges/${randomUUID()}`, {
    account,
    body: { mazeId: maze.id, toUserId: friend.user.id, targetMs },
  });
}

/** Opens the Game Zone's "Play", "My Games" or "Friends’ Challenges", starting from any tab. */
export async function openGameZone(page, tabName = 'Play') {
  await page.getByRole('tab', { name: 'Games', exact: true }).tap();
  await page.getByRole('tab', { name: tabName }).tap();
}

export async function openFriends(page) {
  await openGameZone(page);
  await getButton(page, /^Friends(, \d+ waiting)?$/).tap();
}
