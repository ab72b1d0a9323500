import { waitAtMost } from './sync/waitAtMost';

const SIGN_OUT_UPLOAD_WAIT_MS = 5000;
const MAZE_PUBLISH_XP = 30;

/** Describes the writes that the server does not have yet. */
export function createUnsentWorkReport({
  summaries,
  mazes,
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
    const unsentMazes = mazes
      .listSummaries()
      .filter(maze => maze.syncState !== 'synced');
    return [...unsentDesigns, ...unsentMazes, ...otherSubmissions].map(
      ({ title }) => title,
    );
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
    const countMazes = predicate =>
      mazes.listSummaries().filter(predicate).length;
    return {
      pendingCount:
        pendingCount + countMazes(maze => maze.syncState === 'pending'),
      failedCount:
        failedCount + countMazes(maze => maze.syncState === 'failed'),
      pendingXp:
        pendingXp + MAZE_PUBLISH_XP * countMazes(maze => maze.isPublishPending),
    };
  }

  return { listUnsentTitles, getPendingCounts };
}
