import { v4 as createUuid } from 'uuid';
import { createStlExport } from '../../modeling/export';
import { runSteps } from '../runSteps';

/** Bounds the base64 copy that each native write makes. */
export const WRITE_CHUNK_BYTES = 512 * 1024;

/** The share of the reported progress that meshing takes; writing takes the rest. */
const MESHING_FRACTION = 0.6;

class FileWriteError extends Error {
  code = 'write_failed';
}

async function writeChunks(fileSystem, path, bytes, signal, onProgress) {
  for (
    let offset = 0;
    offset < bytes.length && !signal.aborted;
    offset += WRITE_CHUNK_BYTES
  ) {
    onProgress(
      MESHING_FRACTION + (offset / bytes.length) * (1 - MESHING_FRACTION),
    );
    const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
    await (offset === 0
      ? fileSystem.writeBytes(path, chunk)
      : fileSystem.appendBytes(path, chunk));
  }
}

/**
 * Exports `scene` into the user's cache directory, from which Android can share it, and deletes
 * the user's previous export. A cancelled or failed export leaves no partial file.
 *
 * Rejects with an ExportError, or with code 'write_failed'. That code covers a full disk, which
 * iOS's file module reports as ENOENT like any other failed write.
 *
 * @returns {Promise<string | null>} The file's path, or null if `signal` was aborted.
 */
export async function writeStlFile({
  fileSystem,
  userId,
  scene,
  fileName,
  signal,
  onProgress,
}) {
  const bytes = await runSteps(createStlExport(scene), {
    signal,
    onProgress: fraction => onProgress(fraction * MESHING_FRACTION),
  });
  if (!bytes) {
    return null;
  }

  const userDirectory = `${fileSystem.cacheDirectory}/exports/${userId}`;
  // A cancelled export can still be writing, so each one has a directory of its own.
  const outputDirectory = `${userDirectory}/${createUuid()}`;
  const path = `${outputDirectory}/${fileName}`;
  try {
    await fileSystem.removePath(userDirectory);
    await fileSystem.makeDirectory(outputDirectory);
    await writeChunks(fileSystem, path, bytes, signal, onProgress);
    if (!signal.aborted) {
      return path;
    }
    await fileSystem.removePath(outputDirectory);
    return null;
  } catch (cause) {
    // If this fails too, the next export removes the directory.
    await fileSystem.removePath(outputDirectory).catch(() => {});
    throw new FileWriteError(`Cannot write ${bytes.length} bytes to ${path}`, {
      cause,
    });
  }
}
