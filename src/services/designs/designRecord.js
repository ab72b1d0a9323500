import { getEditStamp, hasUnsentEdits } from '../sync/localEdits';

/**
 * The index entry of one design.
 *
 * @typedef {object} DesignRecord
 * @property {number} sequence The current scene file; 0 if the scene is not on this device.
 * @property {number} uploadedSequence The highest scene file that the server has.
 * @property {number} editCount Number of local edits to the scene or the title.
 * @property {number} uploadedEditCount The `editCount` that the server has acknowledged.
 * @property {number} revision The server revision that the title and keys come from; 0 if none.
 * @property {number} sceneRevision The server revision that the local scene descends from.
 * @property {string | null} sceneFileKey The server's scene at `revision`.
 * @property {string | null} thumbnailKey The server's picture at `revision`.
 * @property {{ name: string, sequence: number | null, key: string | null } | null} thumbnail
 *   The local picture, with the scene file that it shows or the key that it was downloaded from.
 * @property {{ design: object | null } | null} deferredChange A server change that waits until
 *   the design is closed and uploaded. A null `design` is a tombstone.
 * @property {{ sequence: number, changes: object } | null} pendingWrite Write-ahead entry: the
 *   changes take effect if that scene file is valid.
 * @property {string | null} challengeId The challenge that the design was started for.
 * @property {object | null} share The server's description of the shared version, if there is one.
 * @property {string | null} [requiredClassId] For a remix of a class-only design, the only class that it may be shared with.
 * @property {string | null} conflictCopyId The server's design that holds the uploaded scene, if
 *   that upload lost a conflict.
 * @property {boolean} isXpSettled No first-save XP is to come.
 * @property {boolean} isRecovered Rebuilt from files and not yet compared with the server.
 * @property {boolean} isDeleted Deleted here; the server has not acknowledged it yet.
 */

const COUNTER_FIELDS = [
  'sequence',
  'uploadedSequence',
  'editCount',
  'uploadedEditCount',
  'revision',
  'sceneRevision',
];
const TEXT_FIELDS = ['module', 'title', 'status', 'updatedAt'];

/** @returns {DesignRecord} */
export function createRecord(fields) {
  return {
    status: 'draft',
    share: null,
    boundsMm: { x: 0, y: 0, z: 0 },
    ...Object.fromEntries(COUNTER_FIELDS.map(field => [field, 0])),
    sceneFileKey: null,
    thumbnailKey: null,
    thumbnail: null,
    deferredChange: null,
    pendingWrite: null,
    challengeId: null,
    conflictCopyId: null,
    duplicateOfId: null,
    isXpSettled: false,
    isRecovered: false,
    isDeleted: false,
    ...fields,
  };
}

export function isValidRecord(record) {
  return (
    COUNTER_FIELDS.every(field => Number.isInteger(record[field])) &&
    TEXT_FIELDS.every(field => typeof record[field] === 'string') &&
    !Number.isNaN(Date.parse(record.updatedAt)) &&
    typeof record.boundsMm?.x === 'number'
  );
}

export const hasVolume = boundsMm =>
  boundsMm.x > 0 && boundsMm.y > 0 && boundsMm.z > 0;

export const hasUnsentScene = record =>
  record.sequence > record.uploadedSequence;

/** Whether the server has a scene that should replace the local one. */
export const isSceneOutdated = record =>
  record.sceneRevision < record.revision && !hasUnsentScene(record);

export const isListed = record =>
  !record.isDeleted && (record.sequence > 0 || record.revision > 0);

export const isXpPending = record =>
  !record.isXpSettled && hasUnsentEdits(record) && hasVolume(record.boundsMm);

const hasCurrentScene = record =>
  record.sequence > 0 && !isSceneOutdated(record);

const hasRenderedThumbnail = record =>
  hasCurrentScene(record) && record.thumbnail?.sequence === record.sequence;

const hasServerThumbnail = record =>
  record.thumbnailKey !== null && !hasUnsentScene(record);

export const isThumbnailStale = record =>
  hasCurrentScene(record) &&
  !hasRenderedThumbnail(record) &&
  !hasServerThumbnail(record);

export const needsThumbnailDownload = record =>
  hasServerThumbnail(record) &&
  !hasRenderedThumbnail(record) &&
  record.thumbnail?.key !== record.thumbnailKey;

export const needsThumbnailUpload = record =>
  hasRenderedThumbnail(record) &&
  record.revision > 0 &&
  record.thumbnailKey === null &&
  !record.deferredChange &&
  !hasUnsentEdits(record);

/** The changes that mark a local edit. */
export function getEditChanges(record, nowMs) {
  return {
    ...getEditStamp(record, record.deferredChange?.design, nowMs),
    isRecovered: false,
  };
}

/** The fields that identify the current version, for uploading it after later edits. */
export function getVersion({
  sequence,
  editCount,
  title,
  boundsMm,
  updatedAt,
}) {
  return { sequence, editCount, title, boundsMm, updatedAt };
}

/** Returns `record` as it was at `version`, unless the record has been rebuilt since. */
export function getRecordAtVersion(record, version) {
  return version?.editCount <= record.editCount &&
    version.sequence <= record.sequence
    ? { ...record, ...version }
    : record;
}

export const isVersionUnsent = (record, version) =>
  Boolean(record) && hasUnsentEdits(getRecordAtVersion(record, version));

/** The fields that change without a new revision. A removal is final, whatever a late reply says. */
export function getSharingFields(record, design) {
  return {
    status: record?.status === 'removed' ? 'removed' : design.status,
    share: design.share ?? null,
    requiredClassId: design.requiredClassId ?? null,
  };
}

/** Takes over the server's version of a design that has no unsent edits. */
export function mergeServerDesign(record, design) {
  if (record && design.revision < record.revision) {
    return record;
  }
  const hasSameScene =
    record?.sceneRevision === record?.revision &&
    record?.sceneFileKey === design.sceneFileKey;
  return {
    ...(record ?? createRecord({ id: design.id })),
    module: design.module,
    title: design.title,
    ...getSharingFields(record, design),
    challengeId: design.challengeId ?? record?.challengeId ?? null,
    conflictCopyId: null,
    boundsMm: design.boundsMm,
    updatedAt: new Date(design.updatedAt).toISOString(),
    revision: design.revision,
    sceneFileKey: design.sceneFileKey,
    thumbnailKey: design.thumbnailKey,
    isXpSettled: Boolean(record?.isXpSettled) || hasVolume(design.boundsMm),
    ...(hasSameScene && { sceneRevision: design.revision }),
  };
}

/** Returns the later of a record's deferred change and `change`. A tombstone is final. */
export function selectLaterChange(deferredChange, change) {
  if (!deferredChange || !change.design) {
    return change;
  }
  const isLater =
    deferredChange.design &&
    change.design.revision >= deferredChange.design.revision;
  return isLater ? change : deferredChange;
}
