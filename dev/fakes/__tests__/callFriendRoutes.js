import { randomUUID } from 'node:crypto';

import {
  acceptFriend,
  fetchFriends,
  fetchMazeChallenge,
  fetchMazeChallenges,
  putMazeChallenge,
  removeFriend,
  requestClassmate,
  requestFriendByCode,
} from '../../../src/api/friends';

export async function callFriendRoutes(client, database) {
  database.addFriend({ listName: null, friendCode: 'PQRS6789' });
  const classmate = database.addFriend({ listName: 'classmates' });
  const friend = database.addFriend({ listName: 'incoming' });
  await requestFriendByCode(client, 'PQRS6789');
  await requestClassmate(client, classmate.id);
  await acceptFriend(client, friend.id);
  await fetchFriends(client);
  await removeFriend(client, classmate.id);

  const challengeId = randomUUID();
  await putMazeChallenge(client, challengeId, {
    mazeId: database.addMaze().id,
    toUserId: friend.id,
    targetMs: 30_000,
  });
  await fetchMazeChallenges(client, null);
  await fetchMazeChallenge(client, challengeId);
}
