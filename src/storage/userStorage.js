import { createRecordStore } from './recordStore';

/** The files and key-value data of one user. No other module builds a per-user path or key. */
export function createUserStorage({ fileSystem, keyValueStore }, userId) {
  const getKey = name => `users/${userId}/${name}`;

  return {
    directory: `${fileSystem.documentDirectory}/users/${userId}`,
    /** The system may empty this directory at any time. */
    cacheDirectory: `${fileSystem.cacheDirectory}/users/${userId}`,

    createRecordStore: (name, options) =>
      createRecordStore({ keyValueStore, keyPrefix: getKey(name), ...options }),

    /** Resolves with null if the value is missing or corrupt. */
    async readValue(name) {
      const text = await keyValueStore.getItem(getKey(name));
      try {
        return JSON.parse(text ?? 'null');
      } catch {
        return null;
      }
    },

    writeValue: (name, value) =>
      keyValueStore.setItem(getKey(name), JSON.stringify(value)),
  };
}
