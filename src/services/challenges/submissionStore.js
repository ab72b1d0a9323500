/**
 * What this device knows about its user's submission to one challenge.
 *
 * @typedef {object} SubmissionRecord
 * @property {string} id The challenge's id.
 * @property {'pending' | 'failed' | 'confirmed'} state
 * @property {object} submission In the API's shape: predicted, or the server's once confirmed.
 * @property {string} designId The local design that was handed in.
 * @property {object} version That design's version at the time; see `getVersion`.
 * @property {string} title The challenge's, as are `illustrationPath` and `xpReward`.
 * @property {string} [failureCode] The refusal's code, while `state` is `failed`.
 * @property {string | null} failureMessage
 */

const SHARD_COUNT = 4;

function isValidRecord({ state, submission, designId, version, xpReward }) {
  return (
    typeof state === 'string' &&
    typeof designId === 'string' &&
    Array.isArray(submission?.results) &&
    Number.isInteger(version?.editCount) &&
    Number.isInteger(xpReward)
  );
}

/** The record is the submission's source of truth. Its queue entry can be rebuilt from it. */
export function createSubmissionStore(userStorage, onChange) {
  const store = userStorage.createRecordStore('submissions', {
    shardCount: SHARD_COUNT,
    isValidRecord,
  });
  let recordsById = new Map();
  let pendingRecords = [];

  function indexRecords() {
    const records = store.listRecords();
    recordsById = new Map(records.map(record => [record.id, record]));
    pendingRecords = records.filter(({ state }) => state === 'pending');
    onChange();
  }
  store.subscribe(indexRecords);

  const findPendingOfDesign = designId =>
    pendingRecords.find(record => record.designId === designId);

  return {
    loadSubmissions: () => store.loadRecords().then(indexRecords),
    getRecord: store.getRecord,
    putRecord: store.putRecord,
    /** A new map after each change. */
    getRecordsById: () => recordsById,
    listPending: () => pendingRecords,
    findPendingOfDesign,
    getPinnedVersion: designId => findPendingOfDesign(designId)?.version,

    /** Releases the design's pinned version, so that its later edits can upload. */
    async failSubmissionOfDesign(designId, { code, userMessage }) {
      const record = findPendingOfDesign(designId);
      if (record) {
        await store.putRecord({
          ...record,
          state: 'failed',
          failureCode: code,
          failureMessage: userMessage,
        });
      }
    },
  };
}
