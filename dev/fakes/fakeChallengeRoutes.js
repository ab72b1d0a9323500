import {
  createFakeBadges,
  createFakeChallenge,
  createFakeSubmission,
  createFakeXpEntry,
} from './challengeFixtures';
import { createErrorReply } from './createErrorReply';
import { createPng } from './createPng';

const DAILY_FIRST_SAVE_CAP = 5;

/** The fake API's challenges and progress. Each helper takes the fields that differ from its fixture. */
export function createFakeChallengeTables() {
  const createUserProgress = () => ({
    submissions: [],
    xpEntries: [],
    badges: {},
    firstSaveCount: 0,
  });
  const tables = {
    challenges: new Map(),
    progressByUserId: new Map(),
    pageSize: 20,

    /** `submissions` and `xpEntries` are newest first. Tests may assign `badges` and `firstSaveCount`. */
    getProgress(userId) {
      if (!tables.progressByUserId.has(userId)) {
        tables.progressByUserId.set(userId, createUserProgress());
      }
      return tables.progressByUserId.get(userId);
    },
    addChallenge(fields) {
      const challenge = createFakeChallenge(fields);
      tables.challenges.set(challenge.id, challenge);
      return challenge;
    },
    addSubmission(userId, challenge, fields) {
      const submission = createFakeSubmission(challenge, fields);
      tables.getProgress(userId).submissions.unshift(submission);
      return submission;
    },
    addXpEntry(userId, fields) {
      const entry = createFakeXpEntry(fields);
      tables.getProgress(userId).xpEntries.unshift(entry);
      return entry;
    },
  };
  return tables;
}

function getPage(items, { cursor, limit }) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function createFakeChallengeRoutes(database) {
  const findSubmission = (user, id) =>
    database
      .getProgress(user.id)
      .submissions.find(({ challengeId }) => challengeId === id);
  const withSubmission = (user, challenge) => ({
    ...challenge,
    submission: findSubmission(user, challenge.id) ?? challenge.submission,
  });

  return {
    'GET /challenges': ({ user, query }) => {
      const allChallenges = [...database.challenges.values()];
      const challenges = allChallenges.filter(({ assignment }) => !assignment);
      const today =
        challenges.findLast(({ date }) => date === query.localDate) ??
        database.addChallenge({ date: query.localDate });
      const past = challenges
        .filter(({ date }) => date < query.localDate)
        .sort((first, second) => second.date.localeCompare(first.date));
      const { items, nextCursor } = getPage(past, query);
      return {
        body: {
          today: withSubmission(user, today),
          past: items.map(challenge => withSubmission(user, challenge)),
          classChallenges: allChallenges
            .filter(({ assignment }) => assignment)
            .map(challenge => withSubmission(user, challenge)),
          nextCursor,
        },
      };
    },

    'GET /challenges/{id}': ({ user, params: { id } }) =>
      database.challenges.has(id)
        ? { body: withSubmission(user, database.challenges.get(id)) }
        : createErrorReply(404, 'not_found'),

    'PUT /challenges/{id}/submission': ({ user, params: { id }, body }) => {
      const { designId, results, ideaId, reflection } = body;
      const submission =
        findSubmission(user, id) ??
        database.addSubmission(user.id, database.challenges.get(id), {
          designId,
          results,
          ideaId,
          reflection,
        });
      return { body: { submission, xpAwarded: 0, user } };
    },

    'GET /challenge-images/{hash}.png': () => ({
      body: Buffer.from(createPng({ sizePx: 4 })),
      contentType: 'image/png',
    }),

    'GET /me/submissions': ({ user, query }) => {
      const { submissions } = database.getProgress(user.id);
      const { items, nextCursor } = getPage(submissions, {
        limit: database.pageSize,
        ...query,
      });
      return {
        body: {
          submissions: items.map(submission => {
            const { title, illustrationPath, xpReward } =
              database.challenges.get(submission.challengeId);
            return { ...submission, title, illustrationPath, xpReward };
          }),
          nextCursor,
          completedCount: submissions.length,
          starCount: submissions.filter(({ hasStar }) => hasStar).length,
        },
      };
    },

    'GET /me/xp-history': ({ user, query }) => {
      const { xpEntries, firstSaveCount } = database.getProgress(user.id);
      const { items, nextCursor } = getPage(xpEntries, {
        limit: database.pageSize,
        ...query,
      });
      const firstSaves = {
        countToday: firstSaveCount,
        dailyCap: DAILY_FIRST_SAVE_CAP,
      };
      return { body: { entries: items, nextCursor, firstSaves } };
    },

    'GET /me/badges': ({ user }) => ({
      body: { badges: createFakeBadges(database.getProgress(user.id).badges) },
    }),
  };
}
