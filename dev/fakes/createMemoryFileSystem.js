const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
const getName = path => path.slice(path.lastIndexOf('/') + 1);

function createFileError(code, path) {
  return Object.assign(new Error(`${code}: path ${path}`), { code });
}

/**
 * The platform's file system in memory. As on a phone, a write needs its directory, reading a
 * missing path rejects, and a full disk leaves a partial file.
 */
export function createMemoryFileSystem(faults) {
  const files = new Map();
  const namesByDirectory = new Map([['', new Set()]]);

  function addToParent(path) {
    const names = namesByDirectory.get(getParentPath(path));
    if (!names) {
      throw createFileError('ENOENT', path);
    }
    names.add(getName(path));
  }

  function makeDirectory(path) {
    if (!namesByDirectory.has(path)) {
      makeDirectory(getParentPath(path));
      addToParent(path);
      namesByDirectory.set(path, new Set());
    }
  }

  function readFile(path) {
    if (!files.has(path)) {
      throw createFileError(
        namesByDirectory.has(path) ? 'EISDIR' : 'ENOENT',
        path,
      );
    }
    return files.get(path);
  }

  function writeFile(path, content) {
    const bytes = Buffer.from(content);
    addToParent(path);
    files.set(
      path,
      faults.isDiskFull ? bytes.subarray(0, bytes.length >> 1) : bytes,
    );
    if (faults.isDiskFull) {
      throw createFileError('ENOSPC', path);
    }
  }

  function listDirectory(path) {
    if (!namesByDirectory.has(path)) {
      throw createFileError('ENOENT', path);
    }
    return [...namesByDirectory.get(path)];
  }

  function removePath(path) {
    namesByDirectory.get(path)?.forEach(name => removePath(`${path}/${name}`));
    namesByDirectory.delete(path);
    namesByDirectory.get(getParentPath(path))?.delete(getName(path));
    files.delete(path);
  }

  makeDirectory(DOCUMENT_DIRECTORY);
  makeDirectory(CACHE_DIRECTORY);

  const fileSystem = {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    makeDirectory: async path => makeDirectory(path),
    hasPath: async path => files.has(path) || namesByDirectory.has(path),
    listDirectory: async path => listDirectory(path),
    removePath: async path => removePath(path),
    async copyFile(from, to) {
      // iOS refuses an existing destination.
      if (files.has(to)) {
        throw createFileError('EEXIST', to);
      }
      writeFile(to, readFile(from));
    },
    readText: async path => readFile(path).toString('utf8'),
    writeText: async (path, text) => writeFile(path, text),
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    appendBytes: async (path, bytes) =>
      writeFile(
        path,
        Buffer.concat([files.get(path) ?? Buffer.alloc(0), Buffer.from(bytes)]),
      ),
    getImageUri: async path => `file://${path}`,
    createUploadPart: async (path, { name, type }) =>
      new File([readFile(path)], name, { type }),
  };
  return { fileSystem, files };
}
