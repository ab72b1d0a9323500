import { createMemoryFileSystem } from './createMemoryFileSystem';
import { createPng } from './createPng';

const TOTAL_MEMORY_BYTES = 4 * 1024 ** 3;

function createMemoryKeyValueStore(values, faults) {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`value must be a string, got ${typeof value}`);
      }
      if (faults.isKeyValueStoreFull) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

function createMemoryTokenStore(faults) {
  let storedToken = null;
  function assertAvailable() {
    if (faults.isKeychainUnavailable) {
      throw new Error('User interaction is not allowed.');
    }
  }
  async function writeToken(token) {
    assertAvailable();
    storedToken = token;
  }
  return {
    async readToken() {
      assertAvailable();
      return storedToken;
    },
    writeToken,
    clearToken: () => writeToken(null),
  };
}

/**
 * The device services in memory, with the native ones' failure modes. Beyond the platform's own
 * members, tests get:
 * - `faults`: set `isDiskFull`, `isKeyValueStoreFull`, `isKeychainUnavailable`, or `shareOutcome`
 *   ('shared', 'cancelled', 'permission_denied' or 'share_failed').
 * - `files` (path to Buffer), `values` (key to string) and `sharedFiles`.
 * - `setReachable(isReachable)`, which only notifies: requests fail through the fake API.
 */
export function createMemoryPlatform(overrides = {}) {
  const faults = {
    isDiskFull: false,
    isKeyValueStoreFull: false,
    isKeychainUnavailable: false,
    shareOutcome: 'shared',
  };
  const { fileSystem, files } = createMemoryFileSystem(faults);
  const values = new Map();
  const sharedFiles = [];
  const networkListeners = new Set();

  async function shareFile({ path, fileName, mimeType }) {
    // Android shares only from the cache directory.
    const isShareable =
      files.has(path) && path.startsWith(`${fileSystem.cacheDirectory}/`);
    const outcome = isShareable ? faults.shareOutcome : 'share_failed';
    if (outcome === 'shared') {
      sharedFiles.push({ path, fileName, mimeType, bytes: files.get(path) });
    } else if (outcome !== 'cancelled') {
      throw Object.assign(new Error(`cannot share path=${path}`), {
        code: outcome,
      });
    }
    return outcome;
  }

  return {
    apiBaseUrl: 'https://api.shapeshore.test',
    fileSystem,
    keyValueStore: createMemoryKeyValueStore(values, faults),
    tokenStore: createMemoryTokenStore(faults),
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    device: { totalMemoryBytes: TOTAL_MEMORY_BYTES },
    shareFile,
    captureView: async (viewRef, { sizePx }) => createPng({ sizePx }),
    // A host component name, so that this module also loads in Node without React Native.
    LinearGradient: 'LinearGradient',
    faults,
    files,
    values,
    sharedFiles,
    setReachable: isReachable =>
      networkListeners.forEach(listener => listener(isReachable)),
    ...overrides,
  };
}
