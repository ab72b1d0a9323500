/**
 * A challenge with what this device knows. `submission` includes one that is still queued.
 *
 * @typedef {import('../../api/schema').components['schemas']['Challenge'] & {
 *   status: 'not_started' | 'in_progress' | 'done' | 'starred',
 *   designId: string | null,
 *   isSubmissionPending: boolean,
 *   submissionFailureMessage: string | null,
 *   isReflectionRejected: boolean,
 * }} ChallengeView
 */

/** The design that was handed in, or else the first of `designs` that is linked to the challenge. */
export function findChallengeDesign({ id, submission }, designs) {
  return (
    (submission && designs.find(design => design.id === submission.designId)) ||
    designs.find(design => design.challengeId === id)
  );
}

function getStatus(submission, design) {
  if (submission) {
    return submission.hasStar ? 'starred' : 'done';
  }
  return design ? 'in_progress' : 'not_started';
}

/** @returns {ChallengeView} */
export function createChallengeView(challenge, { designs, submissionRecords }) {
  // The server's submission wins over anything local.
  const record = challenge.submission
    ? undefined
    : submissionRecords.get(challenge.id);
  const isFailed = record?.state === 'failed';
  const submission =
    record && !isFailed ? record.submission : challenge.submission;
  const design = findChallengeDesign({ id: challenge.id, submission }, designs);
  // A refusal no longer matters once the user has started again with another design.
  const isFailureCurrent =
    isFailed && (!design || design.id === record.designId);
  return {
    ...challenge,
    submission,
    status: getStatus(submission, design),
    designId: design?.id ?? null,
    isSubmissionPending: record?.state === 'pending',
    submissionFailureMessage: isFailureCurrent ? record.failureMessage : null,
    isReflectionRejected:
      isFailureCurrent && record.failureCode === 'text_rejected',
  };
}

/**
 * Splits a cached list by the device's date. A list that was requested for this date stays
 * current even if the server served another, because the device's clock may be wrong.
 */
export function splitChallenges(list, localDate) {
  if (!list) {
    return { today: null, past: [] };
  }
  const { today, past } = list;
  return list.localDate === localDate || today.date === localDate
    ? { today, past }
    : { today: null, past: [today, ...past] };
}
