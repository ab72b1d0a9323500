import { isSameLayout } from '../../maze/grid';
import { describeSyncState, hasUnsentEdits } from '../sync/localEdits';

/**
 * One of the user's own mazes. A layout is under 2 kB, so the record holds it.
 *
 * @typedef {object} MazeRecord
 * @property {string} title
 * @property {import('../../maze/grid').MazeLayout} layout
 * @property {string} updatedAt
 * @property {number} revision The server revision that `title` and `layout` descend from; 0 if none.
 * @property {number} editCount Number of local edits.
 * @property {number} uploadedEditCount The `editCount` that the server has acknowledged.
 * @property {object | null} serverMaze The latest `OwnMaze` received. Its content waits here while the record is in use.
 * @property {boolean} hasTombstone Deleted on another device.
 * @property {boolean} isDeleted Deleted here; the server has not acknowledged it yet.
 * @property {{ moves: Array, timeMs: number } | null} testRun A finished run of `layout`.
 * @property {boolean} hasRequestedPublish The server may have published `revision`, which increments it.
 * @property {MazeIntent | null} intent The latest action that the server has not answered.
 * @property {(MazeIntent & { code: string, userMessage: string, fieldErrors: object }) | null} failure
 *
 * @typedef {object} MazeIntent
 * @property {string} id
 * @property {'publish' | 'hide' | 'unhide'} action
 * @property {{ title: string, classId: string | null }} [fields] For `publish`.
 */

const COUNTER_FIELDS = ['revision', 'editCount', 'uploadedEditCount'];

/** @returns {MazeRecord} */
export const createRecord = fields => ({
  ...Object.fromEntries(COUNTER_FIELDS.map(field => [field, 0])),
  updatedAt: new Date(0).toISOString(),
  serverMaze: null,
  hasTombstone: false,
  isDeleted: false,
  testRun: null,
  hasRequestedPublish: false,
  intent: null,
  failure: null,
  ...fields,
});

export const isValidRecord = ({ title, layout, updatedAt, ...record }) =>
  COUNTER_FIELDS.every(field => Number.isInteger(record[field])) &&
  typeof title === 'string' &&
  !Number.isNaN(Date.parse(updatedAt)) &&
  typeof layout?.cells === 'string' &&
  layout.cells.length === layout.width * layout.height &&
  Boolean(layout.start && layout.exit) &&
  Array.isArray(layout.coins);

const getServerStatus = record => record.serverMaze?.status ?? 'draft';

export const isPublishPending = record => record.intent?.action === 'publish';

/** Whether the server would store a save as a new maze, as this one is published or deleted. */
export const isSavedAsCopy = record =>
  record.hasTombstone || getServerStatus(record) !== 'draft';

/** Whether `serverMaze` differs from the record only by this device's unacknowledged publish. */
export const isOwnPublication = (record, serverMaze) =>
  record.hasRequestedPublish &&
  serverMaze.status !== 'draft' &&
  serverMaze.revision === record.revision + 1;

/** The changes that replace the record's content with that of `serverMaze`. */
export function getServerContent(record, serverMaze) {
  const isSame =
    Boolean(record) && isSameLayout(record.layout, serverMaze.layout);
  return {
    title: serverMaze.title,
    layout: serverMaze.layout,
    updatedAt: new Date(serverMaze.updatedAt).toISOString(),
    revision: serverMaze.revision,
    hasRequestedPublish: false,
    testRun: isSame && serverMaze.status === 'draft' ? record.testRun : null,
  };
}

/** The states are those of a design's `ShareSummary`. */
function getSharingState(record) {
  const status = getServerStatus(record);
  const state = status === 'published' ? 'shared' : status;
  if (!record.intent || state === 'removed') {
    return state;
  }
  if (record.intent.action === 'hide') {
    return state === 'shared' ? 'hiding' : state;
  }
  return 'waiting';
}

/** The screens' view of `record`. `mutations` are its queue entries. */
export function buildSummary(record, mutations) {
  const { id, layout, updatedAt, serverMaze, intent, failure, testRun } =
    record;
  const state = getSharingState(record);
  return {
    id,
    title: intent?.fields?.title ?? record.title,
    layout,
    updatedAt,
    testRun,
    status: getServerStatus(record),
    isEditable: state === 'draft',
    isPublishPending: isPublishPending(record),
    sharing: {
      state,
      classId: intent?.fields?.classId ?? serverMaze?.classId ?? null,
      canUnhide: state === 'hiding' || Boolean(serverMaze?.canUnhide),
      failure: state === 'removed' ? null : failure,
    },
    playCount: serverMaze?.playCount ?? 0,
    ratingAverage: serverMaze?.ratingAverage ?? null,
    bestMs: serverMaze?.bestMs ?? null,
    ...describeSyncState(mutations, hasUnsentEdits(record) || Boolean(intent)),
  };
}
