import { openDB } from 'idb';

const STORE_NAME = 'entries';
const DIRECTORY_MARKER = 'directory';
const ROOT_DIRECTORIES = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
};

function getDescendantRange(path) {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

function createMissingPathError(path) {
  return Object.assign(
    new Error(`ENOENT: no such file or directory, path ${path}`),
    { code: 'ENOENT' },
  );
}

/** A file system in IndexedDB: each key is a path, and each value a file's bytes or a directory marker. */
export function createBrowserFileSystem() {
  const databasePromise = openDB('shapeshore-files', 1, {
    upgrade(database) {
      const store = database.createObjectStore(STORE_NAME);
      for (const path of Object.values(ROOT_DIRECTORIES)) {
        store.put(DIRECTORY_MARKER, path);
      }
    },
  });

  async function getEntry(path) {
    const entry = await (await databasePromise).get(STORE_NAME, path);
    if (entry === undefined) {
      throw createMissingPathError(path);
    }
    return entry;
  }

  async function hasPath(path) {
    return (await (await databasePromise).count(STORE_NAME, path)) > 0;
  }

  async function writeBytes(path, bytes) {
    await getEntry(getParentPath(path));
    // slice() stores only these bytes, not the whole buffer that they view.
    await (await databasePromise).put(STORE_NAME, bytes.slice(), path);
  }

  async function appendBytes(path, bytes) {
    const existingBytes = (await hasPath(path)) ? await getEntry(path) : [];
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    joinedBytes.set(existingBytes);
    joinedBytes.set(bytes, existingBytes.length);
    await writeBytes(path, joinedBytes);
  }

  async function makeDirectory(path) {
    if (!(await hasPath(path))) {
      await makeDirectory(getParentPath(path));
      await (await databasePromise).put(STORE_NAME, DIRECTORY_MARKER, path);
    }
  }

  async function listDirectory(path) {
    await getEntry(path);
    const paths = await (
      await databasePromise
    ).getAllKeys(STORE_NAME, getDescendantRange(path));
    return paths
      .filter(childPath => getParentPath(childPath) === path)
      .map(childPath => childPath.slice(path.length + 1));
  }

  async function removePath(path) {
    const database = await databasePromise;
    await database.delete(STORE_NAME, getDescendantRange(path));
    await database.delete(STORE_NAME, path);
  }

  async function readFile(path, { name, type }) {
    return new File([await getEntry(path)], name, { type });
  }

  return {
    ...ROOT_DIRECTORIES,
    appendBytes,
    hasPath,
    listDirectory,
    makeDirectory,
    removePath,
    writeBytes,
    copyFile: async (from, to) => writeBytes(to, await getEntry(from)),
    readText: async path => new TextDecoder().decode(await getEntry(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    getImageUri: async path =>
      URL.createObjectURL(new Blob([await getEntry(path)])),
    createUploadPart: readFile,
  };
}
