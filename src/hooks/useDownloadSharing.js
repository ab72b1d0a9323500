import { useState } from 'react';
import { ApiError } from '../api/ApiError';
import { describeRequestFailure } from '../api/describeRequestFailure';
import { showToast } from '../components/toast';
import { usePlatform } from '../platform/PlatformContext';
import { writeExportFile } from '../services/export/writeExportFile';
import { useUserServices } from './useUserServices';

/**
 * `shareDownload` stores the result of `downloadBytes(client)` as `fileName` and opens the system
 * share sheet. It never rejects, and does nothing while `isSharing`.
 */
export function useDownloadSharing({
  downloadBytes,
  fileName,
  mimeType,
  failureMessage,
}) {
  const { fileSystem, shareFile } = usePlatform();
  const services = useUserServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareDownload() {
    if (isSharing) {
      return;
    }
    setIsSharing(true);
    try {
      const bytes = await downloadBytes(services.client);
      const path = await writeExportFile(
        { fileSystem, userId: services.userId, fileName },
        writeBytes => writeBytes(bytes),
      );
      await shareFile({ path, fileName, mimeType });
    } catch (error) {
      showToast({
        type: 'error',
        message:
          error instanceof ApiError
            ? describeRequestFailure(error)
            : failureMessage,
      });
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, shareDownload };
}
