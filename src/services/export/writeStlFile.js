import { createStlExport } from '../../modeling/export';
import { runSteps } from '../runSteps';
import { writeExportFile } from './writeExportFile';

/** Bounds the base64 copy that each native write makes. */
export const WRITE_CHUNK_BYTES = 512 * 1024;

/** The share of the reported progress that meshing takes; writing takes the rest. */
const MESHING_FRACTION = 0.6;

async function writeChunks(writeBytes, bytes, signal, onProgress) {
  for (
    let offset = 0;
    offset < bytes.length && !signal.aborted;
    offset += WRITE_CHUNK_BYTES
  ) {
    onProgress(
      MESHING_FRACTION + (offset / bytes.length) * (1 - MESHING_FRACTION),
    );
    await writeBytes(bytes.subarray(offset, offset + WRITE_CHUNK_BYTES));
  }
}

/**
 * Exports `scene` through `writeExportFile`. Rejects with an ExportError, or with code 'write_failed'.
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

  return writeExportFile({ fileSystem, userId, fileName, signal }, writeBytes =>
    writeChunks(writeBytes, bytes, signal, onProgress),
  );
}
