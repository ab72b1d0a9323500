import { getShareSummary } from '../sharing/getShareSummary';
import {
  compareNewestFirst,
  describeSyncState,
  hasUnsentEdits,
} from '../sync/localEdits';
import { isListed, isThumbnailStale, isXpPending } from './designRecord';

/**
 * @typedef {object} DesignSummary
 * @property {string} id
 * @property {string} module
 * @property {string} title
 * @property {string} status
 * @property {import('../sharing/getShareSummary').ShareSummary} sharing
 * @property {string | null} challengeId
 * @property {string} updatedAt
 * @property {{ x: number, y: number, z: number }} boundsMm
 * @property {number} sequence
 * @property {'synced' | 'pending' | 'failed'} syncState
 * @property {string | null} failureMessage
 * @property {string | null} thumbnailUri
 * @property {boolean} isThumbnailStale
 */

function setMembership(set, value, isMember) {
  if (isMember) {
    set.add(value);
  } else {
    set.delete(value);
  }
}

/** The screens' view of the designs. A change rebuilds one summary; the rest keep identity. */
export function createDesignSummaries({ repository, queue, shares, onChange }) {
  const summariesById = new Map();
  const thumbnailsById = new Map();
  const pendingIds = new Set();
  const failedIds = new Set();
  const pendingXpIds = new Set();
  let sortedSummaries = [];

  function buildSummary(record) {
    const shareRecord = shares.getRecord(record.id);
    return {
      id: record.id,
      module: record.module,
      title: record.title,
      status: record.status,
      sharing: getShareSummary(record, shareRecord),
      challengeId: record.challengeId ?? null,
      updatedAt: record.updatedAt,
      boundsMm: record.boundsMm,
      sequence: record.sequence,
      ...describeSyncState(
        queue.listMutations(record.id),
        hasUnsentEdits(record) || Boolean(shareRecord?.intent),
      ),
      thumbnailUri: thumbnailsById.get(record.id)?.uri ?? null,
      isThumbnailStale: isThumbnailStale(record),
    };
  }

  function storeSummary(id) {
    const record = repository.getRecord(id);
    const summary =
      record && isListed(record) ? buildSummary(record) : undefined;
    setMembership(pendingIds, id, summary?.syncState === 'pending');
    setMembership(failedIds, id, summary?.syncState === 'failed');
    setMembership(pendingXpIds, id, summary && isXpPending(record));
    if (!summary) {
      thumbnailsById.delete(id);
      summariesById.delete(id);
    } else if (
      JSON.stringify(summary) !== JSON.stringify(summariesById.get(id))
    ) {
      summariesById.set(id, summary);
    }
    return summariesById.get(id);
  }

  function refreshSummary(id) {
    const previousSummary = summariesById.get(id);
    const summary = storeSummary(id);
    if (summary !== previousSummary) {
      sortedSummaries = sortedSummaries.filter(
        other => other !== previousSummary,
      );
      if (summary) {
        const nextIndex = sortedSummaries.findIndex(
          each => compareNewestFirst(summary, each) < 0,
        );
        sortedSummaries.splice(
          nextIndex < 0 ? sortedSummaries.length : nextIndex,
          0,
          summary,
        );
      }
    }
    onChange();
  }

  /** The previous picture stays until the new one's URI is known. Resolves with "changed". */
  async function resolveThumbnail(id) {
    const name = repository.getRecord(id)?.thumbnail?.name;
    if (!name || name === thumbnailsById.get(id)?.name) {
      return false;
    }
    const uri = await repository.files
      .getThumbnailUri(id, name)
      .catch(() => null);
    const isCurrent = repository.getRecord(id)?.thumbnail?.name === name;
    if (isCurrent) {
      thumbnailsById.set(id, { name, uri });
    }
    return isCurrent;
  }

  async function handleRecordChange(id) {
    refreshSummary(id);
    if (await resolveThumbnail(id)) {
      refreshSummary(id);
    }
  }

  /** Call once, after the repository, the queue and the shares have loaded. */
  async function loadSummaries() {
    const ids = repository.listRecords().map(record => record.id);
    await Promise.all(ids.map(resolveThumbnail));
    sortedSummaries = ids
      .map(storeSummary)
      .filter(Boolean)
      .sort(compareNewestFirst);
    repository.subscribe(handleRecordChange);
    queue.subscribe(refreshSummary);
    shares.subscribe(refreshSummary);
  }

  return {
    loadSummaries,
    listSummaries: () => sortedSummaries,
    getSummary: id => summariesById.get(id),
    getCounts: () => ({
      pendingCount: pendingIds.size,
      failedCount: failedIds.size,
      pendingXpDesignCount: pendingXpIds.size,
    }),
  };
}
