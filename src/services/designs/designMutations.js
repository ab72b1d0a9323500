import { deleteDesign, putDesign } from '../../api/designs';
import { uploadMedia } from '../../api/media';
import { SceneError } from '../../modeling/scene';
import { isNewerVersionError } from '../../storage/designFiles';
import { strings } from '../../translations';
import {
  createDeletionHandler,
  enqueueUnsentRecords,
} from '../sync/entityMutations';
import { hasUnsentEdits } from '../sync/localEdits';
import { MutationError } from '../sync/syncQueue';
import {
  getRecordAtVersion,
  hasUnsentScene,
  hasVolume,
  isSceneOutdated,
  mergeServerDesign,
  selectLaterChange,
} from './designRecord';

export const SAVE_DESIGN = 'saveDesign';
export const DELETE_DESIGN = 'deleteDesign';

function getSaveReplyChanges(
  record,
  { body, editCount, sequence },
  { outcome, design, conflictCopy },
) {
  const changes = {
    uploadedEditCount: Math.max(record.uploadedEditCount, editCount),
    uploadedSequence: Math.max(record.uploadedSequence, sequence ?? 0),
    isXpSettled: record.isXpSettled || hasVolume(body.boundsMm),
  };
  if (outcome === 'conflict_lost' || outcome === 'saved_as_copy') {
    // The server keeps the local version as a copy. The record stays at its stale revision until
    // that copy has been pulled, so that an edit in the meantime conflicts and overwrites nothing.
    return {
      ...changes,
      // The local scene is now the copy's, and no longer the one of that revision.
      ...(sequence !== null && {
        revision: record.sceneRevision,
        sceneFileKey: body.sceneFileKey,
      }),
      conflictCopyId: conflictCopy?.id ?? null,
      deferredChange: selectLaterChange(record.deferredChange, { design }),
    };
  }
  const isDeferredChangeObsolete =
    record.deferredChange?.design?.revision < design.revision;
  return {
    ...changes,
    conflictCopyId: null,
    // A repeated save returns its first reply, so the status is left to the changes feed.
    ...(record.share &&
      design.share && {
        share: {
          ...record.share,
          hasUnsharedChanges: design.share.hasUnsharedChanges,
        },
      }),
    revision: design.revision,
    sceneFileKey: design.sceneFileKey,
    thumbnailKey: design.thumbnailKey,
    ...(sequence !== null && { sceneRevision: design.revision }),
    ...(isDeferredChangeObsolete && { deferredChange: null }),
  };
}

/** @returns {import('../sync/syncQueue').MutationHandler} */
export function createSaveHandler({
  client,
  repository,
  onSaveReply,
  onSaveFailure,
}) {
  /** Reads the pinned scene file, or the current one if the pinned file is missing or corrupt. */
  async function readDueScene(dueRecord) {
    const { id, sequence } = dueRecord;
    const currentRecord = repository.getRecord(id);
    if (sequence !== currentRecord.sequence) {
      const pinned = await repository.files
        .readScene(id, sequence)
        .catch(() => null);
      if (pinned) {
        return { record: dueRecord, text: pinned.text };
      }
    }
    const { record, text } = await repository.readCurrentScene(currentRecord);
    return { record: record.sequence === sequence ? dueRecord : record, text };
  }

  async function readUnsentState(currentRecord) {
    const pinnedVersion = repository.getPinnedVersion(currentRecord?.id);
    if (!currentRecord || (currentRecord.isDeleted && !pinnedVersion)) {
      return null;
    }
    const dueRecord = getRecordAtVersion(currentRecord, pinnedVersion);
    if (!hasUnsentEdits(dueRecord)) {
      return null;
    }
    if (!hasUnsentScene(dueRecord) && dueRecord.sceneFileKey) {
      return { record: dueRecord };
    }
    const { record, text } = await readDueScene(dueRecord);
    if (!hasUnsentScene(record) && record.sceneFileKey) {
      return { record };
    }
    if (!text) {
      throw new MutationError('scene_invalid', strings.sync.sceneUnreadable);
    }
    const filePart = await repository.files.createScenePart(
      record.id,
      record.sequence,
    );
    return {
      record,
      upload: { kind: 'scene', filePart, byteCount: text.length },
    };
  }

  async function prepareRequest({ entityId }) {
    const state = await repository
      .withDesign(entityId, readUnsentState)
      .catch(error => {
        if (error instanceof SceneError) {
          const { appUpdateRequired, sceneUnreadable } = strings.sync;
          const userMessage = isNewerVersionError(error)
            ? appUpdateRequired
            : sceneUnreadable;
          throw new MutationError(error.code, userMessage);
        }
        throw error;
      });
    if (!state) {
      return null;
    }
    const { record, upload } = state;
    // A rename of a design whose scene is not downloaded yet refers to the server's scene.
    const isLocalScene =
      Boolean(upload) || record.sceneRevision === record.revision;
    return {
      editCount: record.editCount,
      sequence: isLocalScene ? record.sequence : null,
      body: {
        baseRevision: isLocalScene ? record.sceneRevision : record.revision,
        module: record.module,
        title: record.title,
        sceneFileKey: upload
          ? await uploadMedia(client, upload)
          : record.sceneFileKey,
        boundsMm: record.boundsMm,
        updatedAt: record.updatedAt,
        duplicateOfId: record.duplicateOfId,
        challengeId: record.challengeId ?? null,
      },
    };
  }

  return {
    isCoalesced: true,
    prepareRequest,

    sendRequest: ({ entityId, request }) =>
      putDesign(client, entityId, {
        mutationId: request.mutationId,
        ...request.content.body,
      }),

    async applyReply({ entityId, request }, reply) {
      await repository.withDesign(entityId, async record => {
        if (record) {
          const changes = getSaveReplyChanges(record, request.content, reply);
          await repository.updateRecord(record, changes);
        }
      });
      await onSaveReply(reply);
    },

    handleFailure: ({ entityId }, failure) => onSaveFailure(entityId, failure),

    async recoverFromRefusal({ entityId }, error) {
      if (error.code !== 'media_not_found') {
        return false;
      }
      await repository.withDesign(entityId, async record => {
        if (record) {
          // A rename of a scene that neither side still has is dropped. A pull brings its successor.
          const changes = isSceneOutdated(record)
            ? { uploadedEditCount: record.editCount }
            : { sceneFileKey: null };
          await repository.updateRecord(record, changes);
        }
      });
      return true;
    },
  };
}

/** @returns {import('../sync/syncQueue').MutationHandler} */
export function createDeleteHandler({ client, repository, onDesignRestored }) {
  /** `serverDesign` is the version that outlives the deletion, if any. */
  async function finishDeletion(record, serverDesign) {
    if (!serverDesign) {
      await repository.removeDesign(record.id);
      return;
    }
    await repository.files.removeDesign(record.id);
    const { deferredChange } = record;
    await repository.putRecord({
      ...mergeServerDesign(undefined, serverDesign),
      deferredChange,
    });
    onDesignRestored();
  }

  return createDeletionHandler({
    withRecord: repository.withDesign,
    sendDeletion: (id, params) => deleteDesign(client, id, params),
    finishDeletion(record, reply) {
      const survivor = reply?.outcome === 'ignored' ? reply.design : null;
      return finishDeletion(
        record,
        reply ? survivor : record.deferredChange?.design,
      );
    },
  });
}

export function enqueueUnsentDesigns({ repository, queue }) {
  return enqueueUnsentRecords({
    records: repository
      .listRecords()
      .filter(record => !repository.getPinnedVersion(record.id))
      .filter(record => record.isDeleted || !record.isRecovered),
    repository,
    queue,
    saveType: SAVE_DESIGN,
    deleteType: DELETE_DESIGN,
  });
}
