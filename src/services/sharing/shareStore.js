/**
 * What this device holds about sharing one design, beyond the server's `status` and `share`.
 *
 * @typedef {object} ShareRecord
 * @property {string} id The design's id.
 * @property {ShareIntent | null} intent The latest action that the server has not answered.
 * @property {object | null} draft Form values that have not been published.
 * @property {string | null} coverAngleId The angle of the last cover that was chosen.
 * @property {{ action: string, code: string, userMessage: string, fieldErrors: object } | null} failure
 *
 * @typedef {object} ShareIntent
 * @property {string} id
 * @property {'publish' | 'hide' | 'unhide'} action
 * @property {object} [fields] For `publish`: the form values, as are the next two.
 * @property {object} [version] The pinned version; see `getVersion`.
 * @property {string | null} [coverName] A file in the design's directory.
 */

const SHARD_COUNT = 4;
const EMPTY_RECORD = {
  intent: null,
  draft: null,
  coverAngleId: null,
  failure: null,
};

function isValidRecord({ intent }) {
  return (
    intent === null ||
    (typeof intent?.id === 'string' &&
      (intent.action !== 'publish' ||
        Number.isInteger(intent.version?.editCount)))
  );
}

/** The changes that end a record's intent unpublished. Its text becomes the draft again. */
export function getReleaseChanges(record) {
  return {
    intent: null,
    draft: record?.draft ?? record?.intent?.fields ?? null,
  };
}

/**
 * The record is the source of truth, and its queue entry can be rebuilt from it. Write inside
 * `repository.withDesign`.
 */
export function createShareStore(userStorage) {
  const store = userStorage.createRecordStore('shares', {
    shardCount: SHARD_COUNT,
    isValidRecord,
  });

  return {
    loadShares: store.loadRecords,
    getRecord: store.getRecord,
    subscribe: store.subscribe,
    listPending: () => store.listRecords().filter(({ intent }) => intent),
    getPinnedVersion: id => store.getRecord(id)?.intent?.version,

    updateRecord: (id, changes) =>
      store.putRecord({
        ...EMPTY_RECORD,
        ...store.getRecord(id),
        ...changes,
        id,
      }),

    async removeRecord(id) {
      if (store.getRecord(id)) {
        await store.removeRecord(id);
      }
    },
  };
}
