import { useCallback, useEffect, useRef, useState } from 'react';
import { useUserServices } from '../../hooks/useUserServices';
import { usePlatform } from '../../platform/PlatformContext';
import { writeClassZip } from '../../services/classExport/writeClassZip';
import { strings } from '../../translations';
import { showToast } from '../toast';

const { errors } = strings.exportSheet;

/** `progress` is null unless a ZIP is being written. `archive` is the result of `writeClassZip`. */
export function useClassZip(title, models) {
  const { fileSystem, shareFile } = usePlatform();
  const services = useUserServices();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [archive, setArchive] = useState(null);
  const [isSharing, setIsSharing] = useState(false);

  const resetExport = useCallback(() => {
    abortControllerRef.current?.abort();
    setProgress(null);
    setArchive(null);
  }, []);

  useEffect(() => resetExport, [resetExport]);

  async function startExport(maxSizeMm) {
    resetExport();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    // `models` can change during the export, so the count is stored with the progress.
    const onProgress = doneCount =>
      !signal.aborted && setProgress({ doneCount, modelCount: models.length });
    onProgress(0);
    try {
      const result = await writeClassZip({
        fileSystem,
        services,
        title,
        models,
        maxSizeMm,
        signal,
        onProgress,
      });
      if (!signal.aborted) {
        setArchive(result);
        setProgress(null);
      }
    } catch (error) {
      if (!signal.aborted) {
        setProgress(null);
        showToast({
          type: 'error',
          message: errors[error.code] ?? errors.unknown,
        });
      }
    }
  }

  async function shareArchive() {
    const { path, fileName } = archive;
    setIsSharing(true);
    try {
      await shareFile({ path, fileName, mimeType: 'application/zip' });
    } catch {
      showToast({
        type: 'error',
        message: strings.insights.printing.shareFailed,
      });
    } finally {
      setIsSharing(false);
    }
  }

  return {
    progress,
    archive,
    isSharing,
    startExport,
    resetExport,
    shareArchive,
  };
}
