import { v4 as createUuid } from 'uuid';

class FileWriteError extends Error {
  code = 'write_failed';
}

/**
 * Creates `fileName` in the user's cache directory, from which Android can share it, and deletes
 * the user's previous export. A cancelled or failed export leaves no partial file.
 *
 * Rejects with code 'write_failed'. That code covers a full disk, which iOS's file module reports
 * as ENOENT like any other failed write.
 *
 * @param {{ fileSystem: object, userId: string, fileName: string, signal?: AbortSignal }} options
 * @param {(writeBytes: (bytes: Uint8Array) => Promise<void>) => Promise<void>} writeContents
 * @returns {Promise<string | null>} The file's path, or null if `signal` was aborted.
 */
export async function writeExportFile(
  { fileSystem, userId, fileName, signal },
  writeContents,
) {
  const userDirectory = `${fileSystem.cacheDirectory}/exports/${userId}`;
  // A cancelled export can still be writing, so each one has a directory of its own.
  const outputDirectory = `${userDirectory}/${createUuid()}`;
  const path = `${outputDirectory}/${fileName}`;
  let isCreated = false;

  async function writeBytes(bytes) {
    await (isCreated
      ? fileSystem.appendBytes(path, bytes)
      : fileSystem.writeBytes(path, bytes));
    isCreated = true;
  }

  try {
    await fileSystem.removePath(userDirectory);
    await fileSystem.makeDirectory(outputDirectory);
    await writeContents(writeBytes);
    if (!signal?.aborted) {
      return path;
    }
    await fileSystem.removePath(outputDirectory);
    return null;
  } catch (cause) {
    // If this fails too, the next export removes the directory.
    await fileSystem.removePath(outputDirectory).catch(() => {});
    throw new FileWriteError(`Cannot write path=${path}`, { cause });
  }
}
