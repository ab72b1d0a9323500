import { hasUnsentEdits } from './localEdits';

/**
 * Sends the deletion of a record that has `isDeleted`. The server ignores it if the entity has a
 * later revision.
 *
 * @param {object} options
 * @param {(id: string, task: Function) => Promise<unknown>} options.withRecord Locks the entity.
 * @param {(id: string, params: object) => Promise<object>} options.sendDeletion
 * @param {(record: object, reply: object | null) => Promise<void>} options.finishDeletion `reply`
 *   is null for an entity that was never uploaded.
 * @returns {import('./syncQueue').MutationHandler}
 */
export function createDeletionHandler({
  withRecord,
  sendDeletion,
  finishDeletion,
}) {
  return {
    isCoalesced: true,

    prepareRequest: ({ entityId }) =>
      withRecord(entityId, async record => {
        if (!record?.isDeleted) {
          return null;
        }
        if (record.revision > 0) {
          return { baseRevision: record.revision };
        }
        await finishDeletion(record, null);
        return null;
      }),

    sendRequest: ({ entityId, request }) =>
      sendDeletion(entityId, {
        mutationId: request.mutationId,
        ...request.content,
      }),

    applyReply: ({ entityId }, reply) =>
      withRecord(entityId, async record => {
        if (record?.isDeleted) {
          await finishDeletion(record, reply);
        }
      }),
  };
}

/** Queues each upload or deletion of `records` that an autosave, a kill or a corrupt entry left out. */
export async function enqueueUnsentRecords({
  records,
  repository,
  queue,
  saveType,
  deleteType,
}) {
  const unsentRecords = records
    .filter(
      record =>
        record.isDeleted ||
        (hasUnsentEdits(record) && !repository.isOpen(record.id)),
    )
    .sort(
      (first, second) =>
        Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
    );
  for (const { id, isDeleted } of unsentRecords) {
    const type = isDeleted ? deleteType : saveType;
    const { editCount } = repository.getRecord(id) ?? {};
    const coversRecord = ({ request, ...mutation }) =>
      mutation.type === type &&
      (isDeleted || !request || request.content.editCount === editCount);
    if (!queue.listMutations(id).some(coversRecord)) {
      if (isDeleted) {
        await queue.discardUnsentMutations(id);
      }
      await queue.enqueueMutation({ type, entityId: id });
    }
  }
}
