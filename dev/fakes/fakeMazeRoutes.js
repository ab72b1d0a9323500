import { randomUUID } from 'node:crypto';

import { createErrorReply } from './createErrorReply';
import { createFakeMaker } from './fakeGalleryRoutes';
import { MAZE_LAYOUT } from './mazeFixtures';

const PUBLISH_XP = 30;
const CREATOR_BEST_MS = 40_000;

const createSummary = () => ({
  id: randomUUID(),
  title: 'Twisty Garden',
  layout: MAZE_LAYOUT,
  isFeatured: false,
  ratingAverage: null,
  ratingCount: 0,
  playCount: 0,
  completionRate: null,
  bestMs: null,
});

export function createFakeOwnMaze(fields) {
  const now = new Date().toISOString();
  return {
    ...createSummary(),
    status: 'draft',
    revision: 1,
    visibility: null,
    classId: null,
    canUnhide: false,
    creatorBestMs: null,
    publishedAt: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

export function createFakeMazeCard(fields) {
  return {
    ...createSummary(),
    bestMs: CREATOR_BEST_MS,
    author: createFakeMaker(),
    isOwn: false,
    myBestMs: null,
    ...fields,
  };
}

export function createFakeMazeTables() {
  let lastChangeNumber = 0;
  const tables = {
    /** By maze id: `{ ownerId, maze, changeNumber }`. A null `maze` is a tombstone. */
    mazeRows: new Map(),
    /** By maze id: `{ card, details, tabs, entries }`, the same for every user. */
    publishedMazes: new Map(),
    mazeResultsByRunId: new Map(),

    getMaze: id => tables.mazeRows.get(id)?.maze ?? null,
    putMaze(ownerId, id, maze) {
      lastChangeNumber += 1;
      tables.mazeRows.set(id, {
        ownerId,
        maze,
        changeNumber: lastChangeNumber,
      });
      return maze;
    },

    /** Lists a maze on `tabs` and returns its card. Takes the fields of a card and of its detail. */
    addMaze({
      tabs = ['featured', 'new'],
      visibility = 'public',
      creatorBestMs = CREATOR_BEST_MS,
      myStars = null,
      myBestRun = null,
      permissions,
      ...fields
    } = {}) {
      const card = createFakeMazeCard({
        myBestMs: myBestRun?.timeMs ?? null,
        ...fields,
      });
      const details = {
        visibility,
        creatorBestMs,
        myStars,
        myBestRun,
        permissions: {
          canRate: !card.isOwn,
          canReport: !card.isOwn,
          canModerate: false,
          canFeature: false,
          hideClassId: null,
          ...permissions,
        },
      };
      const entries = [
        { maker: card.author, timeMs: creatorBestMs, isMe: card.isOwn },
      ];
      tables.publishedMazes.set(card.id, { card, details, tabs, entries });
      return card;
    },

    addLeaderboardEntry(mazeId, fields) {
      const entry = { maker: createFakeMaker(), isMe: false, ...fields };
      tables.publishedMazes.get(mazeId).entries.push(entry);
      return entry;
    },
  };
  return tables;
}

const toMaker = ({ id, displayName, defaultHeroIndex, hero, level }) => ({
  id,
  displayName,
  defaultHeroIndex,
  hero,
  level,
});

function buildLeaderboard(entries) {
  const rankedEntries = [...entries]
    .sort((first, second) => first.timeMs - second.timeMs)
    .map((entry, index) => ({ ...entry, rank: index + 1 }));
  return {
    entries: rankedEntries.slice(0, 20),
    myEntry: rankedEntries.find(({ isMe }) => isMe) ?? null,
  };
}

function recordRun(row, user, moves) {
  const [, timeMs] = moves.at(-1);
  const isPersonalBest = timeMs < (row.card.myBestMs ?? Infinity);
  if (isPersonalBest) {
    row.card.myBestMs = timeMs;
    row.card.bestMs = Math.min(row.card.bestMs, timeMs);
    row.details.myBestRun = { timeMs, moves };
    row.entries = [
      ...row.entries.filter(({ isMe }) => !isMe),
      { maker: toMaker(user), timeMs, isMe: true },
    ];
  }
  return {
    timeMs,
    coinsCollected: 0,
    isPersonalBest,
    personalBestMs: row.card.myBestMs,
    rank: buildLeaderboard(row.entries).myEntry?.rank ?? 1,
  };
}

export function createFakeMazeRoutes(database) {
  const { mazeRows, publishedMazes, mazeResultsByRunId } = database;

  const updateMaze = (user, id, changes) =>
    database.putMaze(user.id, id, { ...database.getMaze(id), ...changes });

  const withPublishedMaze = handler => request => {
    const row = publishedMazes.get(request.params.id);
    return row
      ? handler(row, request)
      : createErrorReply(404, 'not_found', "We couldn't find that.");
  };

  const setHidden =
    isHidden =>
    ({ user, params: { id } }) => ({
      body: {
        maze: updateMaze(user, id, {
          status: isHidden ? 'hidden' : 'published',
          canUnhide: isHidden,
        }),
      },
    });

  const setFeatured = isFeatured =>
    withPublishedMaze(({ card }) => {
      card.isFeatured = isFeatured;
      return { status: 204 };
    });

  return {
    'GET /mazes/changes': ({ user, query }) => {
      const cursor = Number(query.cursor ?? 0);
      const rows = [...mazeRows]
        .map(([id, row]) => ({ id, ...row }))
        .filter(row => row.ownerId === user.id && row.changeNumber > cursor)
        .sort((first, second) => first.changeNumber - second.changeNumber);
      const page = rows.slice(0, query.limit);
      return {
        body: {
          mazes: page.map(row => row.maze).filter(Boolean),
          deletedIds: page.filter(row => !row.maze).map(row => row.id),
          nextCursor: String(page.at(-1)?.changeNumber ?? cursor),
          hasMore: rows.length > page.length,
        },
      };
    },

    'PUT /mazes/{id}': ({ user, params: { id }, body }) => {
      const { title, layout, updatedAt, baseRevision } = body;
      const maze = createFakeOwnMaze({
        createdAt: updatedAt,
        ...database.getMaze(id),
        id,
        title,
        layout,
        updatedAt,
        revision: baseRevision + 1,
      });
      database.putMaze(user.id, id, maze);
      return { body: { outcome: 'saved', maze, conflictCopy: null } };
    },

    'DELETE /mazes/{id}': ({ user, params: { id }, query }) => {
      const maze = database.getMaze(id);
      if (maze && maze.revision !== query.baseRevision) {
        return { body: { outcome: 'ignored', maze } };
      }
      publishedMazes.delete(id);
      return {
        body: { outcome: 'deleted', maze: database.putMaze(user.id, id, null) },
      };
    },

    'PUT /mazes/{id}/publication': ({ user, params: { id }, body }) => {
      const { title, visibility, classId = null, moves } = body;
      const [, timeMs] = moves.at(-1);
      const fields = {
        title,
        visibility,
        bestMs: timeMs,
        creatorBestMs: timeMs,
      };
      const maze = updateMaze(user, id, {
        ...fields,
        classId,
        status: 'published',
        revision: database.getMaze(id).revision + 1,
        publishedAt: new Date().toISOString(),
      });
      database.addMaze({
        ...fields,
        id,
        layout: maze.layout,
        author: toMaker(user),
        isOwn: true,
        myBestRun: { timeMs, moves },
        tabs: [visibility === 'class' ? 'class' : 'new'],
      });
      const paidUser = database.addUser({
        ...user,
        xp: user.xp + PUBLISH_XP,
        xpIntoLevel: user.xpIntoLevel + PUBLISH_XP,
      });
      return { body: { maze, xpAwarded: PUBLISH_XP, user: paidUser } };
    },

    'POST /mazes/{id}/hide': setHidden(true),
    'POST /mazes/{id}/unhide': setHidden(false),

    'GET /mazes': ({ query }) => {
      const cards = [...publishedMazes.values()]
        .filter(({ tabs }) => tabs.includes(query.tab))
        .map(({ card }) => card);
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + database.pageSize;
      return {
        body: {
          mazes: cards.slice(startIndex, endIndex),
          nextCursor: endIndex < cards.length ? String(endIndex) : null,
        },
      };
    },

    'GET /mazes/{id}': withPublishedMaze(({ card, details }) => ({
      body: { ...card, ...details },
    })),

    'PUT /mazes/{id}/runs/{runId}': withPublishedMaze(() => ({ status: 204 })),

    'PUT /mazes/{id}/runs/{runId}/result': withPublishedMaze(
      (row, { user, params: { runId }, body }) => {
        if (!mazeResultsByRunId.has(runId)) {
          const result = recordRun(row, user, body.moves);
          const mazeChallenge = database.settleMazeChallenge(
            body.mazeChallengeId,
            result.timeMs,
          );
          mazeResultsByRunId.set(runId, { ...result, mazeChallenge });
        }
        return { body: mazeResultsByRunId.get(runId) };
      },
    ),

    'GET /mazes/{id}/leaderboard': withPublishedMaze(({ entries }) => ({
      body: buildLeaderboard(entries),
    })),

    'PUT /mazes/{id}/rating': withPublishedMaze(
      ({ card, details }, { body: { stars } }) => {
        const ratingSum =
          card.ratingAverage * card.ratingCount + stars - details.myStars;
        card.ratingCount += details.myStars ? 0 : 1;
        card.ratingAverage = ratingSum / card.ratingCount;
        details.myStars = stars;
        const { ratingAverage, ratingCount } = card;
        return { body: { myStars: stars, ratingAverage, ratingCount } };
      },
    ),

    'PUT /moderation/mazes/{id}/feature': setFeatured(true),
    'DELETE /moderation/mazes/{id}/feature': setFeatured(false),
  };
}
