import { createMemoryPlatform } from '../../../dev/fakes/createMemoryPlatform';
import { createRecordStore } from '../recordStore';

let platform;

function createStore() {
  return createRecordStore({
    keyValueStore: platform.keyValueStore,
    keyPrefix: 'items',
    shardCount: 1,
    isValidRecord: record => record.count > 0,
  });
}

beforeEach(() => {
  platform = createMemoryPlatform();
});

test('concurrent writes to one shard all persist', async () => {
  const store = createStore();
  await Promise.all(
    ['a', 'b', 'c'].map(id => store.putRecord({ id, count: 1 })),
  );
  const reloadedStore = createStore();
  expect(await reloadedStore.loadRecords()).toEqual({
    hasCorruptRecords: false,
  });
  expect(reloadedStore.listRecords()).toHaveLength(3);
});

test('a failed write changes nothing in memory', async () => {
  const store = createStore();
  await store.putRecord({ id: 'a', count: 1 });
  platform.faults.isKeyValueStoreFull = true;
  await expect(store.putRecord({ id: 'a', count: 2 })).rejects.toThrow('full');
  expect(store.getRecord('a').count).toBe(1);
});

test('a corrupt record is skipped and its neighbours load', async () => {
  platform.values.set(
    'items/0',
    JSON.stringify([null, { id: 'a' }, { id: 'b', count: 1 }]),
  );
  const store = createStore();
  expect(await store.loadRecords()).toEqual({ hasCorruptRecords: true });
  expect(store.listRecords()).toEqual([{ id: 'b', count: 1 }]);
});
