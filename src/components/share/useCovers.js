import { fromByteArray } from 'base64-js';
import { useEffect, useMemo, useState } from 'react';
import { useDesignLibrary } from '../../hooks/useDesignLibrary';
import { waitAtMost } from '../../services/sync/waitAtMost';
import { THREE_QUARTER_DIRECTION } from '../viewport/createThumbnailCamera';

/** From the model to the camera, by angle id. */
export const COVER_DIRECTIONS = {
  frontRight: THREE_QUARTER_DIRECTION,
  frontLeft: [-0.62, 0.5, 1],
  back: [0.62, 0.5, -1],
  top: [0, 1, 0.35],
};
export const COVER_ANGLE_IDS = Object.keys(COVER_DIRECTIONS);

// A canvas that fails to start reports nothing.
export const CAPTURE_TIMEOUT_MS = 8000;

/** The captures of one scene. `promises` settle with the PNG bytes, or with null on failure. */
function createBatch(scene) {
  const resolvers = {};
  const promises = Object.fromEntries(
    COVER_ANGLE_IDS.map(angleId => [
      angleId,
      new Promise(resolve => {
        resolvers[angleId] = resolve;
      }),
    ]),
  );
  return { scene, promises, resolvers };
}

/**
 * Captures a design from each cover angle in turn, starting with `firstAngleId`. Render
 * `captureProps`, while it is set, with `SceneCapture`.
 *
 * In `urisByAngleId`, undefined means pending and null means failed.
 */
export function useCovers(design, firstAngleId, isEnabled) {
  const library = useDesignLibrary();
  const [{ batch, urisByAngleId }, setState] = useState({
    batch: null,
    urisByAngleId: {},
  });
  const { id, sequence } = design ?? {};

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    function startBatch(scene) {
      if (isCurrent) {
        setState({ batch: createBatch(scene), urisByAngleId: {} });
      }
    }
    library.readScene(id).then(
      ({ scene }) => startBatch(scene),
      () => startBatch(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [id, sequence, isEnabled, library]);

  const nextAngleId = [firstAngleId, ...COVER_ANGLE_IDS].find(
    angleId => urisByAngleId[angleId] === undefined,
  );

  const job = useMemo(() => {
    if (!batch || !nextAngleId) {
      return null;
    }
    function storeCovers(angleIds, pngBytes) {
      const uri =
        pngBytes && `data:image/png;base64,${fromByteArray(pngBytes)}`;
      angleIds.forEach(angleId => batch.resolvers[angleId](pngBytes));
      setState(state =>
        state.batch === batch
          ? {
              batch,
              urisByAngleId: {
                ...Object.fromEntries(angleIds.map(angleId => [angleId, uri])),
                ...state.urisByAngleId,
              },
            }
          : state,
      );
    }
    return {
      abandonBatch: () => storeCovers(COVER_ANGLE_IDS, null),
      captureProps: batch.scene && {
        scene: batch.scene,
        direction: COVER_DIRECTIONS[nextAngleId],
        onCapture: async pngPromise =>
          storeCovers([nextAngleId], await pngPromise.catch(() => null)),
      },
    };
  }, [batch, nextAngleId]);

  useEffect(() => {
    if (!job) {
      return undefined;
    }
    const timeoutMs = job.captureProps ? CAPTURE_TIMEOUT_MS : 0;
    const timeoutId = setTimeout(job.abandonBatch, timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [job]);

  return {
    urisByAngleId,
    isCapturing: isEnabled && Boolean(nextAngleId),
    captureProps: job?.captureProps,
    /** Resolves with the PNG bytes, or with null. Never rejects. */
    waitForCover: async angleId =>
      (batch &&
        (await waitAtMost(batch.promises[angleId], CAPTURE_TIMEOUT_MS))) ??
      null,
  };
}
