import { ApiError } from '../../api/ApiError';
import { downloadExportRange } from '../../api/privacy';
import { writeExportFile } from '../export/writeExportFile';

export const RANGE_BYTE_COUNT = 1024 * 1024;

/**
 * Appends a ready export to a file one range at a time, so that memory use does not depend on
 * its size. Rejects with an ApiError, or with code 'write_failed'.
 *
 * @returns {Promise<string | null>} The file's path, or null if `signal` was aborted.
 */
export function downloadArchive({
  fileSystem,
  services: { client, userId },
  student,
  dataExport: { id: exportId, byteCount },
  fileName,
  signal,
  onProgress,
}) {
  async function writeRanges(writeBytes) {
    let start = 0;
    while (start < byteCount && !signal.aborted) {
      const end = Math.min(start + RANGE_BYTE_COUNT, byteCount);
      const range = { student, exportId, start, end };
      const bytes = await downloadExportRange(client, range);
      if (bytes.length !== end - start) {
        throw new ApiError({
          code: 'unexpected_response',
          isNetworkFailure: true,
        });
      }
      await writeBytes(bytes);
      start = end;
      onProgress(end / byteCount);
    }
  }

  return writeExportFile(
    { fileSystem, userId, fileName, signal },
    writeRanges,
  ).catch(error => {
    throw error.cause instanceof ApiError ? error.cause : error;
  });
}
