import { createKeyedLock } from '../../storage/keyedLock';
import { strings } from '../../translations';
import {
  convertError,
  DesignError,
  requireListed,
} from '../designs/DesignError';
import { getVersion, hasVolume } from '../designs/designRecord';
import { enqueuePendingSubmissions } from './submissionMutations';

const NO_REFLECTION = { presetIds: [], text: '' };

/** The submission that the server is expected to store. */
function predictSubmission(
  { challenge, designId, results, ideaId, reflection },
  nowMs,
) {
  const metIds = results
    .filter(({ isMet }) => isMet)
    .map(({ criterionId }) => criterionId);
  return {
    challengeId: challenge.id,
    designId,
    results: results.map(({ criterionId, isMet }) => ({ criterionId, isMet })),
    hasStar: challenge.criteria.every(({ id }) => metIds.includes(id)),
    ideaId: ideaId ?? null,
    reflection: { ...NO_REFLECTION, ...reflection },
    submittedAt: new Date(nowMs).toISOString(),
  };
}

/** What screens do with challenges. Both actions finish on the device, or reject with `DesignError`. */
export function createChallengeActions({
  submissions,
  repository,
  queue,
  loadData,
  requestSync,
  getNowMs,
}) {
  const runExclusive = createKeyedLock();

  async function changeSubmission(challengeId, writeRecord) {
    try {
      await loadData();
      await runExclusive(challengeId, () =>
        writeRecord(submissions.getRecord(challengeId)),
      );
    } catch (error) {
      throw convertError(error);
    }
    // The record is the submission, so the next sync repairs a failure here.
    await Promise.allSettled([
      enqueuePendingSubmissions({ submissions, repository, queue }),
    ]);
    requestSync();
  }

  /** Hands in the design as it was last saved. Does nothing if a submission is queued or stored. */
  function submitChallenge(request) {
    const { challenge, designId } = request;
    return changeSubmission(challenge.id, async previousRecord => {
      if (previousRecord && previousRecord.state !== 'failed') {
        return;
      }
      await repository.withDesign(designId, design => {
        if (!hasVolume(requireListed(designId, design).boundsMm)) {
          throw new DesignError({
            code: 'design_empty',
            message: `design id=${designId} has no volume`,
            userMessage: strings.sync.designEmpty,
          });
        }
        const { id, title, illustrationPath, xpReward } = challenge;
        return submissions.putRecord({
          id,
          state: 'pending',
          submission: predictSubmission(request, getNowMs()),
          designId,
          version: getVersion(design),
          title,
          illustrationPath,
          xpReward,
          failureMessage: null,
        });
      });
    });
  }

  /** Sends a refused submission again. */
  function retrySubmission(challengeId) {
    return changeSubmission(challengeId, async record => {
      if (record?.state === 'failed') {
        await repository.withDesign(record.designId, design => {
          requireListed(record.designId, design);
          return submissions.putRecord({
            ...record,
            state: 'pending',
            failureMessage: null,
          });
        });
      }
    });
  }

  return { submitChallenge, retrySubmission };
}
