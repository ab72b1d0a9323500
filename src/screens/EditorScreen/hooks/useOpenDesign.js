import { useEffect, useState } from 'react';
import { useDesignLibrary } from '../../../hooks/useDesignLibrary';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { createEmptyScene } from '../../../modeling/scene';

/**
 * Reads the design that the route names, and tries again when the network returns.
 * The editor closes a design that was opened, after its last save.
 *
 * @returns {{ opened?: { scene, title, wasRecovered }, error?: Error, retry: () => void }}
 */
export function useOpenDesign({ designId, module, isNew, title }) {
  const library = useDesignLibrary();
  const { isOffline } = useSyncStatus();
  const [result, setResult] = useState(() =>
    isNew
      ? {
          opened: {
            scene: createEmptyScene(module),
            title,
            wasRecovered: false,
          },
        }
      : {},
  );
  const isLoading = !result.opened && !result.error;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    let isCancelled = false;
    library.openDesign(designId).then(
      opened =>
        isCancelled ? library.closeDesign(designId) : setResult({ opened }),
      error => !isCancelled && setResult({ error }),
    );
    return () => {
      isCancelled = true;
    };
  }, [designId, isLoading, library]);

  useEffect(() => {
    if (!isOffline) {
      setResult(current =>
        current.error?.code === 'scene_unavailable' ? {} : current,
      );
    }
  }, [isOffline]);

  return { ...result, retry: () => setResult({}) };
}
