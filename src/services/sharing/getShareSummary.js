import { hasUnsentScene } from '../designs/designRecord';

/**
 * @typedef {object} ShareSummary
 * @property {'draft' | 'shared' | 'hidden' | 'removed' | 'waiting' | 'hiding'} state The status,
 *   or what a queued action is about to make of it.
 * @property {boolean} hasSharedVersion The server holds a snapshot, with its likes and comments.
 * @property {boolean} hasUnsharedChanges
 * @property {boolean} canUnhide
 * @property {string | null} classId The class of a class-only shared version.
 * @property {string | null} requiredClassId
 * @property {import('./shareStore').ShareRecord['failure']} failure
 */

function getState(status, action) {
  if (!action || status === 'removed') {
    return status;
  }
  if (action === 'hide') {
    return status === 'shared' ? 'hiding' : status;
  }
  return 'waiting';
}

/** @returns {ShareSummary} */
export function getShareSummary(design, shareRecord) {
  const { status, share } = design;
  const { intent, failure = null } = shareRecord ?? {};
  return {
    state: getState(status, intent?.action),
    hasSharedVersion: Boolean(share) && status !== 'removed',
    hasUnsharedChanges: intent?.version
      ? design.sequence > intent.version.sequence
      : Boolean(share && (share.hasUnsharedChanges || hasUnsentScene(design))),
    canUnhide: Boolean(share) && (status === 'shared' || share.canUnhide),
    classId: share?.classId ?? null,
    requiredClassId: design.requiredClassId ?? null,
    failure: status === 'removed' ? null : failure,
  };
}
