import { isRefusal } from '../api/ApiError';
import { downloadImage } from '../api/media';
import { createKeyedLock } from '../storage/keyedLock';
import { isCompletePng } from './designs/isCompletePng';

export const MAX_CACHED_IMAGE_COUNT = 400;
export const MAX_CACHED_BYTE_COUNT = 40 * 1024 * 1024;
const CONCURRENT_DOWNLOAD_COUNT = 3;
const MARKER_PATTERN = /^([^.]+)\.(\d+)(?:\.(\d+))?\.complete$/;

const getFileStem = apiPath => apiPath.replace(/[^A-Za-z0-9-]/g, '_');
const getByteCount = markerName =>
  Number(MARKER_PATTERN.exec(markerName)[3] ?? 0);

/**
 * Keeps the PNGs of immutable API paths in files. An image is `<stem>.png`, and counts only once
 * the empty file `<stem>.<time>.<byteCount>.complete` follows it, because a kill can truncate a
 * write.
 */
export function createImageCache({ fileSystem, client, directory, getNowMs }) {
  const urisByStem = new Map();
  const loadsByStem = new Map();
  const pinnedStemsByGroup = new Map();
  const runExclusive = createKeyedLock();
  // Marker names by stem, oldest first.
  let markersPromise = null;
  let downloadCount = 0;

  const getImagePath = stem => `${directory}/${stem}.png`;

  async function readMarkers() {
    const names = await fileSystem.listDirectory(directory).catch(() => []);
    return new Map(
      names
        .map(name => MARKER_PATTERN.exec(name))
        .filter(Boolean)
        .sort((first, second) => first[2] - second[2])
        .map(([name, stem]) => [stem, name]),
    );
  }

  function getMarkers() {
    markersPromise = markersPromise ?? readMarkers();
    return markersPromise;
  }

  async function removeImage(stem) {
    urisByStem.delete(stem);
    const markers = await getMarkers();
    const markerName = markers.get(stem);
    markers.delete(stem);
    if (markerName) {
      await fileSystem.removePath(`${directory}/${markerName}`);
    }
    await fileSystem.removePath(getImagePath(stem));
  }

  /** Removes the oldest downloads that are not pinned, until the cache is within both limits. */
  async function evictImages(markers) {
    const pinnedStems = new Set([...pinnedStemsByGroup.values()].flat());
    let byteCount = [...markers.values()].reduce(
      (sum, name) => sum + getByteCount(name),
      0,
    );
    for (const [stem, name] of [...markers]) {
      const isFull =
        markers.size > MAX_CACHED_IMAGE_COUNT ||
        byteCount > MAX_CACHED_BYTE_COUNT;
      if (isFull && !pinnedStems.has(stem)) {
        byteCount -= getByteCount(name);
        await removeImage(stem);
      }
    }
  }

  async function storeImage(stem, bytes) {
    const markers = await getMarkers();
    const markerName = `${stem}.${getNowMs()}.${bytes.length}.complete`;
    await removeImage(stem);
    await fileSystem.makeDirectory(directory);
    try {
      await fileSystem.writeBytes(getImagePath(stem), bytes);
    } catch (error) {
      await removeImage(stem);
      throw error;
    }
    await fileSystem.writeText(`${directory}/${markerName}`, '');
    markers.set(stem, markerName);
    await runExclusive('evict', () => evictImages(markers));
  }

  async function readOrDownloadImage(apiPath, stem) {
    const isStored =
      (await getMarkers()).has(stem) &&
      (await fileSystem.hasPath(getImagePath(stem)));
    if (!isStored) {
      downloadCount += 1;
      const bytes = await runExclusive(
        downloadCount % CONCURRENT_DOWNLOAD_COUNT,
        () => downloadImage(client, apiPath),
      );
      if (!isCompletePng(bytes)) {
        throw new Error(
          `apiPath=${apiPath} must be a complete PNG, got ${bytes.length} other bytes`,
        );
      }
      await storeImage(stem, bytes);
    }
    const uri = await fileSystem.getImageUri(getImagePath(stem));
    urisByStem.set(stem, uri);
    return uri;
  }

  /** Resolves with a URI for <Image>. Concurrent calls share one download. */
  async function loadImage(apiPath) {
    const stem = getFileStem(apiPath);
    if (!urisByStem.has(stem) && !loadsByStem.has(stem)) {
      loadsByStem.set(
        stem,
        readOrDownloadImage(apiPath, stem).finally(() =>
          loadsByStem.delete(stem),
        ),
      );
    }
    return urisByStem.get(stem) ?? loadsByStem.get(stem);
  }

  /** Downloads one image at a time, and stops at an outage or a full disk. Never rejects. */
  function prefetchImages(apiPaths) {
    return runExclusive('prefetch', async () => {
      for (const apiPath of apiPaths) {
        try {
          await loadImage(apiPath);
        } catch (error) {
          if (!isRefusal(error)) {
            return;
          }
        }
      }
    });
  }

  return {
    loadImage,
    prefetchImages,
    /** Exempts `apiPaths` from eviction, in place of the paths that `groupName` had before. */
    pinImages(groupName, apiPaths) {
      pinnedStemsByGroup.set(groupName, apiPaths.map(getFileStem));
    },
    /** The URI of an image that this process has loaded, or null. */
    getLoadedUri: apiPath => urisByStem.get(getFileStem(apiPath)) ?? null,
    removeImage: apiPath => removeImage(getFileStem(apiPath)),
  };
}
