/** Whether the challenge was handed in, including a submission that is still queued. */
export function isChallengeCompleted({ status }) {
  return status === 'done' || status === 'starred';
}

/** The challenge's `status`, or `failed` or `pending` while its submission is unsent. */
export function getChallengeState(challenge) {
  if (challenge.submissionFailureMessage) {
    return 'failed';
  }
  return challenge.isSubmissionPending ? 'pending' : challenge.status;
}
