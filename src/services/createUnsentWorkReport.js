import { waitAtMost } from './sync/waitAtMost';

const SIGN_OUT_UPLOAD_WAIT_MS = 5000;

/** Describes the writes that the server does not have yet. */
export function createUnsentWorkReport({
  summaries,
  submissions,
  xpEstimator,
  requestSync,
}) {
  async function listUnsentTitles() {
    await waitAtMost(requestSync(), SIGN_OUT_UPLOAD_WAIT_MS);
    const unsentDesigns = summaries
      .listSummaries()
      .filter(summary => summary.syncState !== 'synced');
    // A submission whose design has been deleted is listed by its challenge's title.
    const otherSubmissions = submissions
      .listPending()
      .filter(
        ({ designId }) => !unsentDesigns.some(({ id }) => id === designId),
      );
    return [...unsentDesigns, ...otherSubmissions].map(({ title }) => title);
  }

  function getPendingCounts() {
    const { pendingCount, failedCount, pendingXpDesignCount } =
      summaries.getCounts();
    const pendingXp = submissions
      .listPending()
      .reduce(
        (sum, { xpReward }) => sum + xpReward,
        xpEstimator.getPendingXp(pendingXpDesignCount),
      );
    return { pendingCount, failedCount, pendingXp };
  }

  return { listUnsentTitles, getPendingCounts };
}
