import { randomUUID } from 'node:crypto';

import { createErrorReply } from './createErrorReply';

export const FAKE_WRONG_PASSWORD = 'not my password';
const STUDENT_PATH = '/classes/{id}/students/{userId}';
const EXPORT_LIFETIME_MS = 2 * 24 * 60 * 60 * 1000;

/** No job runs: a test advances an export or a deletion itself. */
export function createFakePrivacyTables() {
  const tables = {
    /** By user id. `bytes` is the archive. */
    dataExports: new Map(),
    /** `{ percent, isComplete }` by user id. */
    accountDeletions: new Map(),

    putDataExport(userId, fields) {
      tables.dataExports.set(userId, {
        id: randomUUID(),
        status: 'preparing',
        percent: 0,
        expiresAt: new Date(Date.now() + EXPORT_LIFETIME_MS).toISOString(),
        ...tables.dataExports.get(userId),
        ...fields,
      });
    },
    finishDataExport: (userId, bytes) =>
      tables.putDataExport(userId, { status: 'ready', percent: 100, bytes }),
  };
  return tables;
}

function removeItems(items, isRemoved) {
  items.splice(0, items.length, ...items.filter(item => !isRemoved(item)));
}

export function createFakePrivacyRoutes(database) {
  const { dataExports, accountDeletions } = database;
  const getSubjectId = ({ params, user }) => params.userId ?? user.id;

  function getExport(request) {
    const stored = dataExports.get(getSubjectId(request));
    if (!stored) {
      return { body: { dataExport: null } };
    }
    const { bytes, ...fields } = stored;
    return {
      body: { dataExport: { ...fields, byteCount: bytes?.length ?? null } },
    };
  }

  function requestExport(request) {
    dataExports.delete(getSubjectId(request));
    database.putDataExport(getSubjectId(request));
    return { ...getExport(request), status: 202 };
  }

  function downloadExport(request) {
    const stored = dataExports.get(getSubjectId(request));
    if (stored?.id !== request.params.exportId) {
      return createErrorReply(404, 'not_found', "We couldn't find that.");
    }
    const [first, last] = request.headers.Range.match(/\d+/g).map(Number);
    return {
      status: 206,
      body: stored.bytes.subarray(first, last + 1),
      contentType: 'application/zip',
    };
  }

  function deleteAccount(request) {
    if (request.body.password === FAKE_WRONG_PASSWORD) {
      const message = "That isn't your password. Nothing was deleted.";
      const reply = createErrorReply(403, 'invalid_credentials', message);
      reply.body.fieldErrors = { password: message };
      return reply;
    }
    const userId = getSubjectId(request);
    database.users.delete(userId);
    removeItems(database.classMembers, ({ student }) => student.id === userId);
    accountDeletions.set(userId, { percent: 0, isComplete: false });
    return { status: 204 };
  }

  return {
    'GET /me/data-export': getExport,
    'POST /me/data-export': requestExport,
    'GET /me/data-export/{exportId}': downloadExport,
    'POST /me/deletion': deleteAccount,
    [`GET ${STUDENT_PATH}/data-export`]: getExport,
    [`POST ${STUDENT_PATH}/data-export`]: requestExport,
    [`GET ${STUDENT_PATH}/data-export/{exportId}`]: downloadExport,
    [`POST ${STUDENT_PATH}/deletion`]: deleteAccount,

    'POST /account-deletions/lookup': ({ body }) => ({
      body: {
        deletions: body.userIds
          .filter(userId => accountDeletions.has(userId))
          .map(userId => ({ userId, ...accountDeletions.get(userId) })),
      },
    }),
    'DELETE /classes/{id}'({ params }) {
      removeItems(database.classes, ({ id }) => id === params.id);
      return { status: 204 };
    },
  };
}
