import { createKeyedLock } from './keyedLock';

function hashId(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65521;
  }
  return hash;
}

function parseShard(text) {
  try {
    const entries = JSON.parse(text ?? '[]');
    return Array.isArray(entries) ? entries : null;
  } catch {
    return null;
  }
}

/**
 * A persistent collection of immutable `{ id, ... }` records, read from memory. The records are
 * spread over `shardCount` keys, so that a write stays small and a corrupt value affects few.
 * Memory changes only after the write has succeeded. `shardCount` is part of the stored format.
 */
export function createRecordStore({
  keyValueStore,
  keyPrefix,
  shardCount,
  isValidRecord,
}) {
  const shards = Array.from({ length: shardCount }, () => new Map());
  const listeners = new Set();
  const runExclusive = createKeyedLock();
  const getShardIndex = id => hashId(id) % shardCount;

  async function loadShard(shardIndex) {
    const entries = parseShard(
      await keyValueStore.getItem(`${keyPrefix}/${shardIndex}`),
    );
    const records = (entries ?? []).filter(
      entry => typeof entry?.id === 'string' && isValidRecord(entry),
    );
    shards[shardIndex] = new Map(records.map(record => [record.id, record]));
    return records.length === entries?.length;
  }

  /** Skips corrupt records. Rejects if a key is unreadable, as a write would then replace it. */
  async function loadRecords() {
    const intactFlags = await Promise.all(
      shards.map((_, shardIndex) => loadShard(shardIndex)),
    );
    return { hasCorruptRecords: intactFlags.includes(false) };
  }

  function writeRecord(id, record) {
    const shardIndex = getShardIndex(id);
    return runExclusive(shardIndex, async () => {
      const previousRecord = shards[shardIndex].get(id);
      const shard = new Map(shards[shardIndex]);
      if (record) {
        shard.set(id, record);
      } else {
        shard.delete(id);
      }
      await keyValueStore.setItem(
        `${keyPrefix}/${shardIndex}`,
        JSON.stringify([...shard.values()]),
      );
      shards[shardIndex] = shard;
      listeners.forEach(listener => listener(id, previousRecord));
      return record;
    });
  }

  return {
    loadRecords,
    getRecord: id => shards[getShardIndex(id)].get(id),
    listRecords: () => shards.flatMap(shard => [...shard.values()]),
    putRecord: record => writeRecord(record.id, record),
    removeRecord: id => writeRecord(id, null),
    /** `listener(id, previousRecord)` runs after each successful write. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
