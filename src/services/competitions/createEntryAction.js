import { putEntry } from '../../api/competitions';
import { strings } from '../../translations';
import { DesignError } from '../designs/DesignError';

/**
 * Returns `enterCompetition(competitionId, { designId, title })`. It waits for the design's queued
 * save, but is not queued itself: a late delivery would miss the deadline unnoticed.
 */
export function createEntryAction({
  client,
  summaries,
  scheduler,
  onProgress,
}) {
  const isSynced = id => summaries.getSummary(id)?.syncState === 'synced';

  return async function enterCompetition(competitionId, fields) {
    const { designId } = fields;
    if (!isSynced(designId)) {
      await scheduler.synchronize();
      await scheduler.waitUntilIdle();
    }
    if (!isSynced(designId)) {
      throw new DesignError({
        code: 'design_not_uploaded',
        message: `design id=${designId} has unsent changes`,
        userMessage:
          summaries.getSummary(designId)?.failureMessage ??
          strings.competitions.enter.notUploaded,
      });
    }
    const result = await putEntry(client, competitionId, fields);
    const { xpAwarded, user } = result;
    onProgress?.({ reason: 'competition', xpAwarded, user });
    return result;
  };
}
