import { createKeyedLock } from '../../storage/keyedLock';

/**
 * The records of one kind of synced entity, with a lock and an open count per entity and the
 * position in the server's change feed.
 */
export function createEntityIndex(
  userStorage,
  { name, cursorName, shardCount, isValidRecord },
) {
  const store = userStorage.createRecordStore(name, {
    shardCount,
    isValidRecord,
  });
  const openCountsById = new Map();
  const removedIds = new Set();
  const writeCursor = cursor => userStorage.writeValue(cursorName, cursor);
  const addOpenCount = (id, delta) =>
    openCountsById.set(id, Math.max(0, (openCountsById.get(id) ?? 0) + delta));

  return {
    ...store,
    /** A corrupt record resets the cursor, so that the next pull restores it. */
    async loadRecords() {
      const { hasCorruptRecords } = await store.loadRecords();
      if (hasCorruptRecords) {
        await writeCursor(null);
      }
    },
    updateRecord: (record, changes) =>
      store.putRecord({ ...record, ...changes }),
    /** As `removeRecord`, and `wasRemoved(id)` is true until the app restarts. */
    async removeEntity(id) {
      await store.removeRecord(id);
      removedIds.add(id);
    },
    wasRemoved: id => removedIds.has(id),
    runExclusive: createKeyedLock(),
    readCursor: () => userStorage.readValue(cursorName),
    writeCursor,
    isOpen: id => openCountsById.get(id) > 0,
    markOpen: id => addOpenCount(id, 1),
    markClosed: id => addOpenCount(id, -1),
  };
}
