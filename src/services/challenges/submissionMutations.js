import { fetchChallenge, putSubmission } from '../../api/challenges';
import { SAVE_DESIGN } from '../designs/designMutations';
import { isVersionUnsent } from '../designs/designRecord';

export const SUBMIT_CHALLENGE = 'submitChallenge';

/**
 * A submission's `entityId` is its design's id, so that it follows that design's save.
 *
 * @returns {import('../sync/syncQueue').MutationHandler}
 */
export function createSubmissionHandler({
  client,
  submissions,
  repository,
  requestSync,
  onProgress,
}) {
  return {
    isCoalesced: true,
    isDiscardedOnFailure: true,

    async prepareRequest({ entityId }) {
      const record = submissions.findPendingOfDesign(entityId);
      if (!record) {
        return null;
      }
      const design = repository.getRecord(entityId);
      if (isVersionUnsent(design, record.version)) {
        // This entry is ahead of its save. The next push queues it behind.
        requestSync();
        return null;
      }
      const { results, ideaId, reflection, submittedAt } = record.submission;
      const designId = design?.conflictCopyId ?? entityId;
      return {
        challengeId: record.id,
        body: { designId, results, ideaId, reflection, submittedAt },
      };
    },

    async sendRequest({ request: { mutationId, content } }) {
      const { challengeId, body } = content;
      try {
        return await putSubmission(client, challengeId, {
          mutationId,
          ...body,
        });
      } catch (error) {
        const submission =
          error.code === 'already_submitted' &&
          (await fetchChallenge(client, challengeId)).submission;
        if (!submission) {
          throw error;
        }
        return { submission, xpAwarded: 0, user: null };
      }
    },

    async applyReply({ request }, { submission, xpAwarded, user }) {
      const record = submissions.getRecord(request.content.challengeId);
      const isRepeated = record?.state === 'confirmed';
      if (record && !isRepeated) {
        await submissions.putRecord({
          ...record,
          state: 'confirmed',
          submission,
          failureMessage: null,
        });
      }
      // Edits and a deletion that waited for the submission can now be queued.
      requestSync();
      onProgress?.({
        reason: 'challenge',
        xpAwarded: isRepeated ? 0 : xpAwarded,
        user,
      });
    },

    async handleFailure({ entityId }, failure) {
      await submissions.failSubmissionOfDesign(entityId, failure);
      requestSync();
    },
  };
}

/** Queues each pending submission that has no queue entry, behind the save that it refers to. */
export async function enqueuePendingSubmissions({
  submissions,
  repository,
  queue,
}) {
  for (const { designId: entityId, version } of submissions.listPending()) {
    const design = repository.getRecord(entityId);
    const mutations = queue.listMutations(entityId);
    if (mutations.some(({ failure }) => failure)) {
      // A refusal from before the submission. If it is repeated, it fails the submission.
      await queue.clearFailures(entityId);
    }
    // A recovered design waits for the pull that compares it with the server's.
    if (
      !design?.isRecovered &&
      !mutations.some(({ type }) => type === SUBMIT_CHALLENGE)
    ) {
      if (isVersionUnsent(design, version)) {
        await queue.enqueueMutation({ type: SAVE_DESIGN, entityId });
      }
      await queue.enqueueMutation({ type: SUBMIT_CHALLENGE, entityId });
    }
  }
}
