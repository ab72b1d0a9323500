import { v4 as createUuid } from 'uuid';

import { parseScene, SceneError } from '../modeling/scene';

const KEPT_SCENE_COUNT = 2;
const COVER_PREFIX = 'cover-';
const SCENE_NAME_PATTERN = /^([1-9]\d*)\.json$/;

export function isNewerVersionError(error) {
  return error?.code === 'scene_version_unsupported';
}

/**
 * The files of one user's designs: `<sequence>.json`, `<uuid>.png` and `cover-<uuid>.png` in `<designId>/`.
 * No file is ever overwritten or renamed. The caller serialises the calls for one design.
 */
export function createDesignFiles(fileSystem, userDirectory) {
  const rootDirectory = `${userDirectory}/designs`;
  const getDirectory = id => `${rootDirectory}/${id}`;
  const getFilePath = (id, name) => `${getDirectory(id)}/${name}`;
  const getScenePath = (id, sequence) => getFilePath(id, `${sequence}.json`);
  // Scene files that this process has written or parsed, so that pruning need not parse them.
  const validPaths = new Set();

  async function listNames(directory) {
    return (await fileSystem.hasPath(directory))
      ? fileSystem.listDirectory(directory)
      : [];
  }

  /** Resolves with the sequences on disk, highest first. */
  async function listSequences(id) {
    const names = await listNames(getDirectory(id));
    return names
      .filter(name => SCENE_NAME_PATTERN.test(name))
      .map(name => parseInt(name, 10))
      .sort((first, second) => second - first);
  }

  /** Rejects with `SceneError` for bad content, and with the file system's error otherwise. */
  async function readScene(id, sequence) {
    const path = getScenePath(id, sequence);
    validPaths.delete(path);
    const text = await fileSystem.readText(path);
    const scene = parseScene(text);
    validPaths.add(path);
    return { scene, text, sequence };
  }

  /**
   * Resolves with the highest sequence that parses, or with `{ sequence: 0, error }` if none does.
   * Rejects if a file of a newer format version comes first.
   */
  async function readLatestScene(id) {
    let firstError = null;
    for (const sequence of await listSequences(id)) {
      try {
        return {
          ...(await readScene(id, sequence)),
          wasRecovered: firstError !== null,
        };
      } catch (error) {
        if (!(error instanceof SceneError) || isNewerVersionError(error)) {
          throw error;
        }
        firstError = firstError ?? error;
      }
    }
    return { sequence: 0, error: firstError };
  }

  async function writeNewFile(id, path, write) {
    await fileSystem.makeDirectory(getDirectory(id));
    try {
      await write();
    } catch (error) {
      // A full disk leaves a partial file.
      await Promise.allSettled([fileSystem.removePath(path)]);
      throw error;
    }
  }

  /** `text` must be a valid scene, and `sequence` higher than any on disk. */
  async function writeScene(id, sequence, text) {
    const path = getScenePath(id, sequence);
    await writeNewFile(id, path, () => fileSystem.writeText(path, text));
    validPaths.add(path);
  }

  async function classifyScene(id, sequence) {
    try {
      if (!validPaths.has(getScenePath(id, sequence))) {
        await readScene(id, sequence);
      }
      return 'valid';
    } catch (error) {
      return error instanceof SceneError && !isNewerVersionError(error)
        ? 'corrupt'
        : 'unknown';
    }
  }

  /** Keeps the newest two valid scenes, `pinnedSequences`, and every file that this version cannot judge. */
  async function pruneScenes(id, pinnedSequences) {
    let validCount = 0;
    for (const sequence of await listSequences(id)) {
      const state = await classifyScene(id, sequence);
      validCount += state === 'valid' ? 1 : 0;
      if (
        state === 'corrupt' ||
        (state === 'valid' &&
          validCount > KEPT_SCENE_COUNT &&
          !pinnedSequences.includes(sequence))
      ) {
        validPaths.delete(getScenePath(id, sequence));
        await fileSystem.removePath(getScenePath(id, sequence));
      }
    }
  }

  // Each picture gets a new name, because <Image> caches by URI.
  async function addThumbnail(id, write, prefix = '') {
    const name = `${prefix}${createUuid()}.png`;
    const path = getFilePath(id, name);
    await writeNewFile(id, path, () => write(path));
    return name;
  }

  async function removePictures(id, shouldRemove) {
    for (const name of await listNames(getDirectory(id))) {
      if (name.endsWith('.png') && shouldRemove(name)) {
        await fileSystem.removePath(getFilePath(id, name));
      }
    }
  }

  const isCoverName = name => name.startsWith(COVER_PREFIX);

  const createThumbnailPart = (id, name) =>
    fileSystem.createUploadPart(getFilePath(id, name), {
      name: 'thumbnail.png',
      type: 'image/png',
    });

  return {
    listDesignIds: () => listNames(rootDirectory),
    listSequences,
    readScene,
    readLatestScene,
    writeScene,
    pruneScenes,
    writeThumbnail: (id, bytes) =>
      addThumbnail(id, path => fileSystem.writeBytes(path, bytes)),
    copyThumbnail: (sourceId, name, id) =>
      addThumbnail(id, path =>
        fileSystem.copyFile(getFilePath(sourceId, name), path),
      ),
    pruneThumbnails: (id, keptName) =>
      removePictures(id, name => name !== keptName && !isCoverName(name)),
    writeCover: (id, bytes) =>
      addThumbnail(
        id,
        path => fileSystem.writeBytes(path, bytes),
        COVER_PREFIX,
      ),
    pruneCovers: id => removePictures(id, isCoverName),
    getThumbnailUri: async (id, name) =>
      fileSystem.getImageUri(getFilePath(id, name)),
    createScenePart: (id, sequence) =>
      fileSystem.createUploadPart(getScenePath(id, sequence), {
        name: 'scene.json',
        type: 'application/json',
      }),
    createThumbnailPart,
    /** Resolves with null if the file is missing. */
    createCoverPart: async (id, name) =>
      (await fileSystem.hasPath(getFilePath(id, name)))
        ? createThumbnailPart(id, name)
        : null,
    removeDesign: id => fileSystem.removePath(getDirectory(id)),
  };
}
