import { randomUUID } from 'node:crypto';

import { getTimeZone } from '../../src/config/localDate';
import { createErrorReply } from './createErrorReply';
import {
  createFakeChallengeRoutes,
  createFakeChallengeTables,
} from './fakeChallengeRoutes';
import {
  createFakeGalleryRoutes,
  createFakeGalleryTables,
} from './fakeGalleryRoutes';
import {
  createFakeCommentRoutes,
  createFakeCommentTables,
} from './fakeCommentRoutes';
import {
  createFakeInboxRoutes,
  createFakeInboxTables,
} from './fakeInboxRoutes';
import {
  createFakeClassRoutes,
  createFakeClassTables,
} from './fakeClassRoutes';
import {
  createFakeClassAccountRoutes,
  createFakeClassAccountTables,
} from './fakeClassAccountRoutes';
import {
  createFakeAssignmentRoutes,
  createFakeAssignmentTables,
} from './fakeAssignmentRoutes';
import {
  createFakeDashboardRoutes,
  createFakeDashboardTables,
} from './fakeDashboardRoutes';
import {
  createFakeInsightRoutes,
  createFakeInsightTables,
} from './fakeInsightRoutes';
import { createFakeHeroRoutes } from './fakeHeroRoutes';
import { createFakePasswordResetRoutes } from './fakePasswordResetRoutes';
import {
  createFakePrivacyRoutes,
  createFakePrivacyTables,
} from './fakePrivacyRoutes';
import { createFakeMazeRoutes, createFakeMazeTables } from './fakeMazeRoutes';
import {
  createFakeFriendRoutes,
  createFakeFriendTables,
} from './fakeFriendRoutes';
import {
  createFakeCompetitionRoutes,
  createFakeCompetitionTables,
} from './fakeCompetitionRoutes';
import {
  createFakeAdminRoutes,
  createFakeAdminTables,
} from './fakeAdminRoutes';
import {
  createFakeSettingsRoutes,
  createFakeSettingsTables,
} from './fakeSettingsRoutes';
import { createFakeSharingRoutes } from './fakeSharingRoutes';

export { createErrorReply };

export function createFakeUser(fields = {}) {
  return {
    id: randomUUID(),
    displayName: 'Robin',
    accountType: 'email',
    email: 'robin@example.com',
    loginCode: null,
    classes: [],
    hero: null,
    heroDesignId: null,
    role: 'maker',
    isMinor: false,
    emailEligibility: 'none',
    isPushAllowed: !fields.isMinor,
    level: 1,
    xp: 0,
    xpIntoLevel: 0,
    xpForNextLevel: 100,
    celebratedLevel: fields.level ?? 1,
    timeZone: getTimeZone(),
    defaultHeroIndex: 0,
    friendCode: 'ABCD2345',
    createdAt: '2026-01-01T00:00:00Z',
    ...fields,
  };
}

/** The fake API's data, with the helpers that tests use to fill it. */
export function createFakeDatabase() {
  const database = {
    ...createFakeChallengeTables(),
    ...createFakeGalleryTables(),
    ...createFakeInboxTables(),
    ...createFakeCommentTables(),
    ...createFakeClassTables(),
    ...createFakeClassAccountTables(),
    ...createFakeAssignmentTables(),
    ...createFakeDashboardTables(),
    ...createFakeInsightTables(),
    ...createFakeMazeTables(),
    ...createFakePrivacyTables(),
    ...createFakeFriendTables(),
    ...createFakeCompetitionTables(),
    ...createFakeAdminTables(),
    ...createFakeSettingsTables(),
    users: new Map(),
    userIdsByToken: new Map(),
    media: new Map(),
    /** By design id: `{ ownerId, design, changeNumber }`. A null `design` is a tombstone. */
    designRows: new Map(),
    lastChangeNumber: 0,

    addUser(fields) {
      const user = createFakeUser(fields);
      database.users.set(user.id, user);
      return user;
    },
    addToken(userId) {
      const token = randomUUID();
      database.userIdsByToken.set(token, userId);
      return token;
    },
    addMedia(content, type = 'application/json') {
      const key = randomUUID();
      database.media.set(key, { bytes: Buffer.from(content), type });
      return key;
    },
    getDesign: id => database.designRows.get(id)?.design ?? null,
    putDesign(ownerId, id, design) {
      database.lastChangeNumber += 1;
      database.designRows.set(id, {
        ownerId,
        design,
        changeNumber: database.lastChangeNumber,
      });
      return design;
    },
  };
  return database;
}

/** Handlers by OpenAPI operation. They store and return; tests script every other outcome. */
export function createFakeRoutes(database) {
  const createSessionBody = user => ({
    token: database.addToken(user.id),
    user,
  });

  return {
    ...createFakeGalleryRoutes(database),
    ...createFakeChallengeRoutes(database),
    ...createFakeSharingRoutes(database),
    ...createFakeClassRoutes(database),
    ...createFakeClassAccountRoutes(database),
    ...createFakeAssignmentRoutes(database),
    ...createFakeDashboardRoutes(database),
    ...createFakeInsightRoutes(database),
    ...createFakeHeroRoutes(database),
    ...createFakeSettingsRoutes(database),
    ...createFakePasswordResetRoutes(database),
    ...createFakeMazeRoutes(database),
    ...createFakePrivacyRoutes(database),
    ...createFakeFriendRoutes(database),
    ...createFakeCompetitionRoutes(database),
    ...createFakeAdminRoutes(database),
    ...createFakeInboxRoutes(database),
    ...createFakeCommentRoutes(database),

    'GET /health': () => ({ body: { status: 'ok' } }),

    'POST /auth/signup': ({ body: { email, displayName, role } }) => ({
      status: 201,
      body: createSessionBody(database.addUser({ email, displayName, role })),
    }),

    'POST /auth/login': ({ body }) => {
      const user = [...database.users.values()].find(
        ({ email }) => email === body.email,
      );
      return user
        ? { body: createSessionBody(user) }
        : createErrorReply(
            401,
            'invalid_credentials',
            "That email or password isn't right.",
          );
    },

    'POST /auth/logout': ({ token }) => {
      database.userIdsByToken.delete(token);
      return { status: 204 };
    },

    'GET /me': ({ user }) => ({ body: user }),

    'PATCH /me': ({ user, body }) => ({
      body: database.addUser({
        ...user,
        ...body,
        ...('defaultHeroIndex' in body && { heroDesignId: null, hero: null }),
      }),
    }),

    'POST /media': async ({ body }) => {
      const file = body.get('file');
      return {
        status: 201,
        body: { key: database.addMedia(await file.arrayBuffer(), file.type) },
      };
    },

    'GET /media/{key}': ({ params }) => {
      const media = database.media.get(params.key);
      return media
        ? { body: media.bytes, contentType: media.type }
        : createErrorReply(404, 'not_found');
    },

    'GET /designs/changes': ({ user, query }) => {
      const cursor = Number(query.cursor ?? 0);
      const rows = [...database.designRows]
        .map(([id, row]) => ({ id, ...row }))
        .filter(row => row.ownerId === user.id && row.changeNumber > cursor)
        .sort((first, second) => first.changeNumber - second.changeNumber);
      const page = rows.slice(0, query.limit);
      return {
        body: {
          designs: page.map(row => row.design).filter(Boolean),
          deletedIds: page.filter(row => !row.design).map(row => row.id),
          nextCursor: String(page.at(-1)?.changeNumber ?? cursor),
          hasMore: rows.length > page.length,
        },
      };
    },

    'PUT /designs/{id}': ({ user, params: { id }, body }) => {
      const { module, title, sceneFileKey, boundsMm, updatedAt, baseRevision } =
        body;
      const stored = database.getDesign(id);
      const design = database.putDesign(user.id, id, {
        id,
        module,
        title,
        status: stored?.status ?? 'draft',
        remixOfId: stored?.remixOfId ?? null,
        requiredClassId: stored?.requiredClassId ?? null,
        share: stored?.share
          ? {
              ...stored.share,
              hasUnsharedChanges:
                stored.share.hasUnsharedChanges ||
                stored.sceneFileKey !== sceneFileKey,
            }
          : null,
        challengeId: body.challengeId ?? null,
        revision: baseRevision + 1,
        sceneFileKey,
        thumbnailKey:
          stored?.sceneFileKey === sceneFileKey ? stored.thumbnailKey : null,
        boundsMm,
        createdAt: stored?.createdAt ?? updatedAt,
        updatedAt,
      });
      return {
        body: {
          outcome: 'saved',
          design,
          conflictCopy: null,
          xpAwarded: 0,
          user,
        },
      };
    },

    'PUT /designs/{id}/thumbnail': ({
      user,
      params: { id },
      body: { thumbnailKey },
    }) => {
      const stored = database.getDesign(id);
      if (stored) {
        database.putDesign(user.id, id, { ...stored, thumbnailKey });
      }
      return { body: { outcome: stored ? 'saved' : 'ignored' } };
    },

    'DELETE /designs/{id}': ({ user, params: { id } }) => ({
      body: {
        outcome: 'deleted',
        design: database.putDesign(user.id, id, null),
      },
    }),
  };
}
