const FILE_WRITE_METHODS = [
  'makeDirectory',
  'copyFile',
  'writeText',
  'writeBytes',
  'appendBytes',
];
const KEY_VALUE_WRITE_METHODS = ['setItem'];

/**
 * Wraps the platform's storage for one user. Once `revokeWrites` has resolved, no write is running
 * and every later one rejects, so a slow download cannot recreate the files of a deleted account.
 */
export function createRevocableStorage({ fileSystem, keyValueStore }) {
  const pendingWrites = new Set();
  let isRevoked = false;

  function guardMethods(adapter, methodNames) {
    const guardedAdapter = Object.create(adapter);
    for (const name of methodNames) {
      guardedAdapter[name] = (...parameters) => {
        if (isRevoked) {
          return Promise.reject(
            new Error(`${name} was called after revokeWrites`),
          );
        }
        const write = adapter[name](...parameters);
        const removeWrite = () => pendingWrites.delete(write);
        pendingWrites.add(write);
        write.then(removeWrite, removeWrite);
        return write;
      };
    }
    return guardedAdapter;
  }

  return {
    fileSystem: guardMethods(fileSystem, FILE_WRITE_METHODS),
    keyValueStore: guardMethods(keyValueStore, KEY_VALUE_WRITE_METHODS),
    async revokeWrites() {
      isRevoked = true;
      await Promise.allSettled([...pendingWrites]);
    },
  };
}
