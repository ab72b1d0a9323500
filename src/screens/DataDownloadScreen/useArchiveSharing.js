import { useEffect, useRef, useState } from 'react';
import { ApiError, isNotFound } from '../../api/ApiError';
import { describeRequestFailure } from '../../api/describeRequestFailure';
import { showToast } from '../../components/toast';
import { useUserServices } from '../../hooks/useUserServices';
import { usePlatform } from '../../platform/PlatformContext';
import { downloadArchive } from '../../services/privacy/downloadArchive';
import { strings } from '../../translations';

const text = strings.privacy.download;
const FILE_NAME = 'Shapeshore-data.zip';

function describeFailure(error) {
  if (error instanceof ApiError) {
    return isNotFound(error) ? text.expired : describeRequestFailure(error);
  }
  return error.code === 'write_failed' ? text.saveFailed : text.shareFailed;
}

/** `progress` is a fraction during the download, and otherwise null. Unmounting cancels it. */
export function useArchiveSharing({ student, dataExport, onExpired }) {
  const { fileSystem, shareFile } = usePlatform();
  const services = useUserServices();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareArchive() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const showProgress = value => !signal.aborted && setProgress(value);
    showProgress(0);
    try {
      const path = await downloadArchive({
        fileSystem,
        services,
        student,
        dataExport,
        fileName: FILE_NAME,
        signal,
        onProgress: showProgress,
      });
      if (path) {
        await shareFile({
          path,
          fileName: FILE_NAME,
          mimeType: 'application/zip',
        });
      }
    } catch (error) {
      if (!signal.aborted) {
        showToast({ type: 'error', message: describeFailure(error) });
      }
      if (isNotFound(error)) {
        onExpired();
      }
    } finally {
      showProgress(null);
    }
  }

  function cancelDownload() {
    controllerRef.current.abort();
    setProgress(null);
  }

  return { progress, shareArchive, cancelDownload };
}
