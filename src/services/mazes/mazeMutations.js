import { isNotFound } from '../../api/ApiError';
import {
  deleteMaze,
  putMaze,
  putMazePublication,
  sendMazeHidden,
} from '../../api/mazes';
import {
  createDeletionHandler,
  enqueueUnsentRecords,
} from '../sync/entityMutations';
import { hasUnsentEdits } from '../sync/localEdits';
import { isOwnPublication, isPublishPending } from './mazeRecord';

export const SAVE_MAZE = 'saveMaze';
export const DELETE_MAZE = 'deleteMaze';
const SHARE_MAZE = 'shareMaze';

/** Ends the record's intent with `failure`. Hiding a maze that the server lacks is no failure. */
function failIntent(repository, record, { code, userMessage }, error) {
  const { intent } = record;
  const isAlreadyPrivate = intent.action === 'hide' && isNotFound(error);
  return repository.commitRecord({
    ...record,
    intent: null,
    failure: isAlreadyPrivate
      ? null
      : { ...intent, code, userMessage, fieldErrors: error.fieldErrors ?? {} },
  });
}

/** A repeated request returns its first reply, which must not replace what a pull has brought. */
const selectLaterMaze = (storedMaze, repliedMaze) =>
  repliedMaze?.revision > (storedMaze?.revision ?? 0)
    ? repliedMaze
    : storedMaze;

function createSaveHandler({ client, repository }) {
  return {
    isCoalesced: true,

    prepareRequest: ({ entityId }) =>
      repository.withMaze(entityId, record => {
        if (!record || record.isDeleted || !hasUnsentEdits(record)) {
          return null;
        }
        const { editCount, revision, title, layout, updatedAt } = record;
        return {
          editCount,
          body: { baseRevision: revision, title, layout, updatedAt },
        };
      }),

    sendRequest: ({ entityId, request }) =>
      putMaze(client, entityId, {
        mutationId: request.mutationId,
        ...request.content.body,
      }),

    async applyReply({ entityId, request }, { outcome, maze, conflictCopy }) {
      // The copy is stored first, as it may be the only holder of the local version.
      if (conflictCopy) {
        await repository.receiveMaze(conflictCopy);
      }
      const isAccepted = outcome === 'saved' || outcome === 'conflict_won';
      await repository.withMaze(
        entityId,
        record =>
          record &&
          repository.commitRecord({
            ...record,
            uploadedEditCount: Math.max(
              record.uploadedEditCount,
              request.content.editCount,
            ),
            // A stale revision makes a later edit conflict, so it overwrites nothing.
            revision: Math.max(record.revision, isAccepted ? maze.revision : 0),
            serverMaze: selectLaterMaze(record.serverMaze, maze),
            hasTombstone: record.hasTombstone || !maze,
          }),
      );
    },

    handleFailure: ({ entityId }, failure, error) =>
      repository.withMaze(
        entityId,
        record =>
          record &&
          isPublishPending(record) &&
          failIntent(repository, record, failure, error),
      ),
  };
}

function buildPublication({ intent, testRun, revision }) {
  const { title, classId } = intent.fields;
  return {
    title,
    ...(classId ? { visibility: 'class', classId } : { visibility: 'public' }),
    moves: testRun.moves,
    revision,
  };
}

/** Sends a maze's latest `MazeIntent`. */
function createShareHandler({
  client,
  repository,
  requestSync,
  requestPull,
  onProgress,
}) {
  const isCurrent = (id, request) =>
    repository.getRecord(id)?.intent?.id === request.content.intentId;

  return {
    isCoalesced: true,
    isDiscardedOnFailure: true,

    async prepareRequest({ entityId }) {
      const record = repository.getRecord(entityId);
      if (!record?.intent) {
        return null;
      }
      const { id: intentId, action } = record.intent;
      if (action !== 'publish') {
        return { intentId, action, body: {} };
      }
      if (hasUnsentEdits(record)) {
        // This entry is ahead of its save. The next push queues it behind.
        requestSync();
        return null;
      }
      return { intentId, action, body: buildPublication(record) };
    },

    async sendRequest({ entityId, request }) {
      if (!isCurrent(entityId, request)) {
        // Replaced by a later action, which is correct whether or not this one ever arrived.
        return null;
      }
      const { action, body } = request.content;
      const fullBody = { mutationId: request.mutationId, ...body };
      return action === 'publish'
        ? putMazePublication(client, entityId, fullBody)
        : sendMazeHidden(client, entityId, fullBody, action === 'hide');
    },

    async applyReply({ entityId, request }, reply) {
      await repository.withMaze(entityId, async record => {
        if (record && reply) {
          const isRemoved = record.serverMaze?.status === 'removed';
          await repository.commitRecord({
            ...record,
            serverMaze: isRemoved ? record.serverMaze : reply.maze,
            intent: isCurrent(entityId, request) ? null : record.intent,
          });
        }
      });
      if (reply?.user) {
        const { xpAwarded, user } = reply;
        onProgress?.({ reason: 'maze', xpAwarded, user });
      }
      // An intent that replaced this one needs a queue entry.
      requestSync();
    },

    async handleFailure({ entityId, request }, failure, error) {
      await repository.withMaze(
        entityId,
        record =>
          isCurrent(entityId, request) &&
          failIntent(repository, record, failure, error),
      );
      requestSync();
      requestPull();
    },
  };
}

function createDeleteHandler({ client, repository, requestSync }) {
  return createDeletionHandler({
    withRecord: repository.withMaze,
    sendDeletion: (id, params) => deleteMaze(client, id, params),
    async finishDeletion(record, reply) {
      if (reply?.outcome !== 'ignored') {
        await repository.removeEntity(record.id);
      } else if (isOwnPublication(record, reply.maze)) {
        // The next push repeats the deletion, with the published revision.
        await repository.updateRecord(record, {
          revision: reply.maze.revision,
        });
        requestSync();
      } else {
        await repository.restoreMaze(reply.maze);
      }
    },
  });
}

export function registerMazeHandlers(dependencies) {
  const { queue } = dependencies;
  queue.registerHandler(SAVE_MAZE, createSaveHandler(dependencies));
  queue.registerHandler(SHARE_MAZE, createShareHandler(dependencies));
  queue.registerHandler(DELETE_MAZE, createDeleteHandler(dependencies));
}

/** Queues each unsent record and each intent. A publish goes behind its maze's save. */
export async function enqueuePendingMazes({ repository, queue }) {
  await enqueueUnsentRecords({
    records: repository.listRecords(),
    repository,
    queue,
    saveType: SAVE_MAZE,
    deleteType: DELETE_MAZE,
  });
  for (const record of repository.listRecords().filter(each => each.intent)) {
    const entityId = record.id;
    if (isPublishPending(record) && hasUnsentEdits(record)) {
      // Also clears an earlier refusal of the save. If that is repeated, it fails the publish.
      await queue.enqueueMutation({ type: SAVE_MAZE, entityId });
    }
    if (
      !queue.listMutations(entityId).some(({ type }) => type === SHARE_MAZE)
    ) {
      await queue.enqueueMutation({ type: SHARE_MAZE, entityId });
    }
  }
}
