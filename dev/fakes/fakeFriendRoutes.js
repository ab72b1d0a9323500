import { randomUUID } from 'node:crypto';

import { createErrorReply } from './createErrorReply';
import { createFakeMaker } from './fakeGalleryRoutes';
import { buildSolution } from './mazeFixtures';

const LIST_NAMES = ['friends', 'incoming', 'outgoing', 'classmates'];
const DEFAULT_TARGET_MS = 30_000;

const createNotFoundReply = () =>
  createErrorReply(404, 'not_found', "We couldn't find that.");

/** The rows are the same for every user. */
export function createFakeFriendTables() {
  const tables = {
    /** By maker id: `{ maker, listName, friendCode }`. A null `listName` is an unrelated maker. */
    friendRows: new Map(),
    mazeChallenges: new Map(),

    addFriend({ listName = 'friends', friendCode, ...fields } = {}) {
      const maker = createFakeMaker(fields);
      tables.friendRows.set(maker.id, { maker, listName, friendCode });
      return maker;
    },

    /** `maze` is a card from `addMaze`. */
    addMazeChallenge(maze, fields) {
      const challenge = {
        id: randomUUID(),
        maze,
        friend: fields?.friend ?? tables.addFriend(),
        isIncoming: true,
        targetMs: DEFAULT_TARGET_MS,
        status: 'sent',
        resultMs: null,
        createdAt: new Date().toISOString(),
        ...fields,
      };
      tables.mazeChallenges.set(challenge.id, challenge);
      return challenge;
    },

    /** Returns a copy of the updated challenge, or null if `id` is unknown. */
    settleMazeChallenge(id, timeMs) {
      const challenge = tables.mazeChallenges.get(id);
      if (challenge && challenge.status !== 'beaten') {
        challenge.status = timeMs < challenge.targetMs ? 'beaten' : 'played';
        challenge.resultMs = Math.min(timeMs, challenge.resultMs ?? timeMs);
      }
      return challenge ? { ...challenge } : null;
    },
  };
  return tables;
}

function requestFriendship(row) {
  const isAccepted = ['incoming', 'friends'].includes(row.listName);
  row.listName = isAccepted ? 'friends' : 'outgoing';
  return { body: { friend: row.maker, isAccepted } };
}

export function createFakeFriendRoutes(database) {
  const { friendRows, mazeChallenges } = database;
  const requestById = ({ params: { id } }) =>
    friendRows.has(id)
      ? requestFriendship(friendRows.get(id))
      : createNotFoundReply();
  const listMakers = name =>
    [...friendRows.values()]
      .filter(({ listName }) => listName === name)
      .map(({ maker }) => maker);

  return {
    'GET /friends': () => ({
      body: Object.fromEntries(
        LIST_NAMES.map(name => [name, listMakers(name)]),
      ),
    }),

    'POST /friend-requests': ({ body }) => {
      const row = [...friendRows.values()].find(
        ({ friendCode }) => friendCode === body.friendCode,
      );
      return row
        ? requestFriendship(row)
        : createErrorReply(
            404,
            'friend_code_not_found',
            "We can't find a maker with that code.",
          );
    },

    'PUT /friend-requests/{id}': requestById,
    'PUT /friends/{id}': requestById,

    'DELETE /friends/{id}': ({ params: { id } }) => {
      friendRows.delete(id);
      return { status: 204 };
    },

    'GET /maze-challenges': () => {
      const challenges = [...mazeChallenges.values()].reverse();
      const waitingCount = challenges.filter(
        ({ isIncoming, status }) => isIncoming && status === 'sent',
      ).length;
      return { body: { challenges, nextCursor: null, waitingCount } };
    },

    'GET /maze-challenges/{id}': ({ params: { id } }) => {
      const challenge = mazeChallenges.get(id);
      if (!challenge) {
        return createNotFoundReply();
      }
      const { maze, targetMs } = challenge;
      const senderRun = {
        timeMs: targetMs,
        moves: buildSolution(maze.layout, targetMs),
      };
      return { body: { ...challenge, senderRun } };
    },

    'PUT /maze-challenges/{id}': ({ params: { id }, body }) => ({
      body: database.addMazeChallenge(
        database.publishedMazes.get(body.mazeId).card,
        {
          id,
          friend: friendRows.get(body.toUserId).maker,
          isIncoming: false,
          targetMs: body.targetMs ?? DEFAULT_TARGET_MS,
        },
      ),
    }),
  };
}
