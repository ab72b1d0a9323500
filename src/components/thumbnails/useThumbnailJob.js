import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDesignLibrary } from '../../hooks/useDesignLibrary';

function getVersionKey({ id, sequence }) {
  return `${id}/${sequence}`;
}

/**
 * Loads the scenes whose thumbnails are out of date, one at a time. Each version
 * is attempted once; after a failure the design keeps its old thumbnail.
 *
 * @returns {{ scene: object, finish: (png: Promise<Uint8Array>) => void } | null}
 */
export function useThumbnailJob(designs) {
  const library = useDesignLibrary();
  const isFocused = useIsFocused();
  const [attemptedKeys, setAttemptedKeys] = useState(() => new Set());
  const [job, setJob] = useState(null);

  const nextDesign = designs.find(
    design =>
      design.isThumbnailStale &&
      design.boundsMm.y > 0 &&
      !attemptedKeys.has(getVersionKey(design)),
  );
  const designId = isFocused ? nextDesign?.id : undefined;
  const versionKey = nextDesign && getVersionKey(nextDesign);

  useEffect(() => {
    if (!designId) {
      setJob(null);
      return undefined;
    }
    let isCurrent = true;

    function markAttempted() {
      if (isCurrent) {
        setAttemptedKeys(keys => new Set(keys).add(versionKey));
      }
    }

    async function storeThumbnail(sequence, pngPromise) {
      const pngBytes = await pngPromise;
      // The canvas may have moved on to another design during the capture.
      if (isCurrent) {
        await library.saveThumbnail(designId, sequence, pngBytes);
      }
    }

    library.readScene(designId).then(({ scene, sequence }) => {
      if (isCurrent) {
        setJob({
          scene,
          finish: pngPromise =>
            storeThumbnail(sequence, pngPromise).then(
              markAttempted,
              markAttempted,
            ),
        });
      }
    }, markAttempted);

    return () => {
      isCurrent = false;
    };
  }, [designId, versionKey, library]);

  return job;
}
