import { createKeyedLock } from './keyedLock';

/**
 * The stored form of one user's query cache, as `queryCache/<sequence>.json`. It is a file
 * because Android limits the key-value store's size, and a cache must not displace the design
 * index. The previous file is removed only once the next is whole.
 */
export function createQueryCacheFiles(fileSystem, userDirectory) {
  const directory = `${userDirectory}/queryCache`;
  const getPath = sequence => `${directory}/${sequence}.json`;
  const runExclusive = createKeyedLock();
  let unwrittenValue = null;

  /** Resolves with the sequences on disk, highest first. */
  async function listSequences() {
    const names = (await fileSystem.hasPath(directory))
      ? await fileSystem.listDirectory(directory)
      : [];
    return names
      .map(name => parseInt(name, 10))
      .filter(Number.isInteger)
      .sort((first, second) => second - first);
  }

  async function readNewestValue() {
    for (const sequence of await listSequences()) {
      const value = await fileSystem
        .readText(getPath(sequence))
        .then(JSON.parse)
        .catch(() => null);
      if (value) {
        return value;
      }
    }
    return undefined;
  }

  async function writeNewestValue() {
    if (!unwrittenValue) {
      return;
    }
    const text = JSON.stringify(unwrittenValue);
    unwrittenValue = null;
    const oldSequences = await listSequences();
    const path = getPath((oldSequences[0] ?? 0) + 1);
    await fileSystem.makeDirectory(directory);
    try {
      await fileSystem.writeText(path, text);
    } catch (error) {
      await fileSystem.removePath(path);
      throw error;
    }
    for (const sequence of oldSequences) {
      await fileSystem.removePath(getPath(sequence));
    }
  }

  return {
    readValue: () => runExclusive(directory, readNewestValue),
    /** Of the values that arrive during a write, only the last is written. */
    writeValue(value) {
      unwrittenValue = value;
      return runExclusive(directory, writeNewestValue);
    },
    removeValue: () =>
      runExclusive(directory, () => fileSystem.removePath(directory)),
  };
}
