import { MAX_TITLE_LENGTH } from '../../config/limits';

/** Trims and shortens rather than rejects: a title must never cost a save. */
export function normalizeTitle(title, fallbackTitle) {
  const codePoints = [...(title ?? '').normalize('NFC').trim()];
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('').trim() || fallbackTitle;
}

export const hasUnsentEdits = record =>
  record.editCount > record.uploadedEditCount;

/** Counts an edit, dated after `record` and `serverVersion` even if the clock is behind. */
export function getEditStamp(record, serverVersion, nowMs) {
  const knownTimes = [record.updatedAt, serverVersion?.updatedAt].filter(
    Boolean,
  );
  const updatedAtMs = Math.max(
    nowMs,
    ...knownTimes.map(time => Date.parse(time) + 1),
  );
  return {
    editCount: record.editCount + 1,
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
}

export function compareNewestFirst(first, second) {
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt < second.updatedAt ? 1 : -1;
  }
  return first.id < second.id ? -1 : 1;
}

/** A summary's `syncState` and `failureMessage`, from its entity's queued `mutations`. */
export function describeSyncState(mutations, hasUnsentChanges) {
  const failure = mutations.find(mutation => mutation.failure)?.failure;
  const unfailedState =
    hasUnsentChanges || mutations.length > 0 ? 'pending' : 'synced';
  return {
    syncState: failure ? 'failed' : unfailedState,
    failureMessage: failure?.userMessage ?? null,
  };
}
