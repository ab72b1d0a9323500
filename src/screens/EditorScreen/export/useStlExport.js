import { useCallback, useEffect, useRef, useState } from 'react';
import { showToast } from '../../../components/toast';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePlatform } from '../../../platform/PlatformContext';
import { writeStlFile } from '../../../services/export/writeStlFile';
import { strings } from '../../../translations';

const STL_MIME_TYPE = 'model/stl';
const text = strings.exportSheet;

/**
 * Writes the document's STL file and opens the system share sheet. The file is kept for sharing
 * again for as long as `fileName`, which includes the size, stays the same.
 */
export function useStlExport(document, fileName) {
  const { fileSystem, shareFile } = usePlatform();
  const userId = useCurrentUser()?.id;
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [isSharing, setIsSharing] = useState(false);
  const [lastFile, setLastFile] = useState(null);
  const currentFile = lastFile?.fileName === fileName ? lastFile : null;

  const cancelExport = useCallback(() => {
    abortControllerRef.current?.abort();
    setProgress(null);
  }, []);

  useEffect(() => cancelExport, [cancelExport]);

  async function prepareFile(signal) {
    // The system may clear the cache directory at any time.
    if (currentFile && (await fileSystem.hasPath(currentFile.path))) {
      return currentFile;
    }
    const reportProgress = fraction => !signal.aborted && setProgress(fraction);
    setLastFile(null);
    reportProgress(0);
    try {
      const scene = document.toScene();
      const options = {
        fileSystem,
        userId,
        scene,
        fileName,
        signal,
        onProgress: reportProgress,
      };
      return { path: await writeStlFile(options), fileName };
    } finally {
      reportProgress(null);
    }
  }

  // The export sheet stays open meanwhile: iOS presents the share sheet from the topmost modal,
  // and would dismiss the two together.
  async function openShareSheet(file) {
    setIsSharing(true);
    try {
      if (
        (await shareFile({ ...file, mimeType: STL_MIME_TYPE })) === 'shared'
      ) {
        showToast({ type: 'success', message: text.shared });
      }
    } finally {
      setIsSharing(false);
    }
  }

  async function exportAndShare() {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      const file = await prepareFile(signal);
      if (!signal.aborted) {
        setLastFile(file);
        await openShareSheet(file);
      }
    } catch (error) {
      if (!signal.aborted) {
        showToast({
          type: 'error',
          message: text.errors[error.code] ?? text.errors.unknown,
        });
      }
    }
  }

  return {
    progress,
    isSharing,
    hasFile: currentFile !== null,
    exportAndShare,
    cancelExport,
  };
}
