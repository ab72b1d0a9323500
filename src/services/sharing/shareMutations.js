import { isRefusal } from '../../api/ApiError';
import { uploadMedia } from '../../api/media';
import { postVisibilityAction, putShare } from '../../api/sharing';
import { strings } from '../../translations';
import { SAVE_DESIGN } from '../designs/designMutations';
import { getSharingFields, isVersionUnsent } from '../designs/designRecord';
import { getReleaseChanges } from './shareStore';

export const SHARE_DESIGN = 'shareDesign';

const DESIGN_CHANGED_FAILURE = {
  code: 'design_changed',
  userMessage: strings.share.designChanged,
};

// A publish follows its design's saves. Hiding must not wait behind a save that was refused.
const getEntityId = ({ id, intent }) =>
  intent.action === 'publish' ? id : `${id}/visibility`;

/** Whether the server's design is known to hold anything other than `version`. */
function hasDiverged(design, version) {
  const { deferredChange, sceneRevision } = design;
  return (
    Boolean(design.conflictCopyId) ||
    design.revision !== sceneRevision ||
    design.uploadedSequence > version.sequence ||
    design.uploadedEditCount > version.editCount ||
    deferredChange?.design === null ||
    deferredChange?.design.revision > sceneRevision
  );
}

/** Ends the intent `intentId` with `failure`, unless a later action has replaced it. */
export function failShareIntent({ shares, repository }, id, intentId, failure) {
  return repository.withDesign(id, async design => {
    const record = shares.getRecord(id);
    if (!intentId || record?.intent?.id !== intentId) {
      return;
    }
    const { action } = record.intent;
    const { code, userMessage, fieldErrors = {} } = failure;
    const isAlreadyPrivate = action === 'hide' && design?.status !== 'shared';
    await shares.updateRecord(id, {
      ...getReleaseChanges(record),
      failure: isAlreadyPrivate
        ? null
        : {
            action,
            code,
            fieldErrors,
            userMessage:
              code === DESIGN_CHANGED_FAILURE.code
                ? DESIGN_CHANGED_FAILURE.userMessage
                : userMessage,
          },
    });
  });
}

/**
 * Sends a design's latest `ShareIntent`. The payload is `{ designId }`.
 *
 * @returns {import('../sync/syncQueue').MutationHandler}
 */
export function createShareHandler({
  client,
  shares,
  repository,
  requestSync,
  onSettled,
}) {
  const isCurrent = (id, intentId) =>
    shares.getRecord(id)?.intent?.id === intentId;

  /** A cover that is missing or refused never fails the publish. */
  async function uploadCover(id, coverName) {
    const filePart =
      coverName && (await repository.files.createCoverPart(id, coverName));
    if (!filePart) {
      return null;
    }
    return uploadMedia(client, { kind: 'thumbnail', filePart }).catch(error => {
      if (!isRefusal(error)) {
        throw error;
      }
      return null;
    });
  }

  async function preparePublish(design, intent) {
    if (isVersionUnsent(design, intent.version)) {
      // This entry is ahead of its save. The next push queues it behind.
      requestSync();
      return null;
    }
    if (hasDiverged(design, intent.version)) {
      await failShareIntent(
        { shares, repository },
        design.id,
        intent.id,
        DESIGN_CHANGED_FAILURE,
      );
      onSettled();
      return null;
    }
    return {
      ...intent.fields,
      revision: design.sceneRevision,
      coverKey: await uploadCover(design.id, intent.coverName),
    };
  }

  return {
    isCoalesced: true,
    isDiscardedOnFailure: true,

    async prepareRequest({ entityId, payload: { designId } }) {
      const record = shares.getRecord(designId);
      if (!record?.intent || getEntityId(record) !== entityId) {
        return null;
      }
      const design = repository.getRecord(designId);
      if (!design) {
        await shares.removeRecord(designId);
        return null;
      }
      const { id: intentId, action } = record.intent;
      const body =
        action === 'publish' ? await preparePublish(design, record.intent) : {};
      return body && { intentId, action, body };
    },

    async sendRequest({ payload: { designId }, request }) {
      const { intentId, action, body } = request.content;
      if (!isCurrent(designId, intentId)) {
        // Replaced by a later action, which is correct whether or not this one ever arrived.
        return null;
      }
      const fullBody = { mutationId: request.mutationId, ...body };
      return action === 'publish'
        ? putShare(client, designId, fullBody)
        : postVisibilityAction(client, designId, action, fullBody);
    },

    async applyReply({ payload: { designId }, request }, serverDesign) {
      await repository.withDesign(designId, async design => {
        if (design && serverDesign) {
          const changes = getSharingFields(design, serverDesign);
          await repository.updateRecord(design, changes);
        }
        if (isCurrent(designId, request.content.intentId)) {
          await shares.updateRecord(designId, { intent: null });
          await Promise.allSettled([repository.files.pruneCovers(designId)]);
        }
      });
      onSettled();
    },

    // The server has collected a cover that waited too long, so it is uploaded again.
    recoverFromRefusal: async (_, error) => error.code === 'media_not_found',

    async handleFailure({ payload: { designId }, request }, failure, error) {
      await failShareIntent(
        { shares, repository },
        designId,
        request.content.intentId,
        { ...failure, fieldErrors: error.fieldErrors },
      );
      onSettled();
    },
  };
}

/** Queues each intent that has no queue entry. A publish goes behind the save that it refers to. */
export async function enqueuePendingShares({ shares, repository, queue }) {
  for (const record of shares.listPending()) {
    const entityId = getEntityId(record);
    const { version } = record.intent;
    const design = repository.getRecord(record.id);
    const mutations = queue.listMutations(entityId);
    if (mutations.some(({ failure }) => failure)) {
      // A refusal from before the publish. If it is repeated, it fails the publish.
      await queue.clearFailures(entityId);
    }
    // A recovered design waits for the pull that compares it with the server's.
    if (
      !(version && design?.isRecovered) &&
      !mutations.some(({ type }) => type === SHARE_DESIGN)
    ) {
      if (version && isVersionUnsent(design, version)) {
        await queue.enqueueMutation({ type: SAVE_DESIGN, entityId });
      }
      await queue.enqueueMutation({
        type: SHARE_DESIGN,
        entityId,
        payload: { designId: record.id },
      });
    }
  }
}
