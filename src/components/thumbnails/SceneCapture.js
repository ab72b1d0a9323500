import { useFrame, useThree } from '@react-three/fiber';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { createVoxelHull } from '../viewport/convexHulls';
import { createThumbnailCamera } from '../viewport/createThumbnailCamera';
import { Viewport } from '../viewport/Viewport';
import { VoxelModel } from '../viewport/VoxelModel';
import { decodeVoxelRuns } from '../../modeling/voxel/voxelRuns';
import { usePlatform } from '../../platform/PlatformContext';

const THUMBNAIL_SIZE_PX = 512;
// Above 2x the canvas has more pixels than the thumbnail, which smooths its edges.
const CANVAS_SIZE_PT = Math.max(256, THUMBNAIL_SIZE_PX / PixelRatio.get());
// The compositor receives a finished frame asynchronously and reports no event for it.
const PRESENTATION_DELAY_MS = 100;
const GL_OPTIONS = { preserveDrawingBuffer: true };
// A priority above 0 replaces fiber's own render call.
const RENDER_PRIORITY = 1;

/**
 * Renders `scene` from `direction` and calls `onCapture` with a promise of the PNG, again whenever
 * a prop changes. It must be on screen, under an opaque view, and be the only canvas.
 */
export function SceneCapture({ scene, direction, onCapture }) {
  const { captureView } = usePlatform();
  const viewRef = useRef(null);

  const captureScene = useCallback(
    () => onCapture(captureView(viewRef, { sizePx: THUMBNAIL_SIZE_PX })),
    [captureView, onCapture],
  );

  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={styles.canvas}>
      <Viewport gl={GL_OPTIONS}>
        <ThumbnailScene
          designScene={scene}
          direction={direction}
          onPresented={captureScene}
        />
      </Viewport>
    </View>
  );
}

function ThumbnailScene({ designScene, direction, onPresented }) {
  const invalidate = useThree(state => state.invalidate);
  const grid = useMemo(
    () => decodeVoxelRuns(designScene.voxelRuns),
    [designScene],
  );
  const camera = useMemo(
    () => createThumbnailCamera(createVoxelHull(grid), direction),
    [grid, direction],
  );
  const timerRef = useRef(null);

  useFrame(({ gl, scene }) => {
    gl.render(scene, camera);
    // expo-gl queues its calls; getError blocks until the queue has run.
    gl.getContext().getError();
    timerRef.current ??= setTimeout(onPresented, PRESENTATION_DELAY_MS);
  }, RENDER_PRIORITY);

  useEffect(() => {
    invalidate();
    return () => {
      clearTimeout(timerRef.current);
      timerRef.current = null;
    };
  }, [camera, onPresented, invalidate]);

  return <VoxelModel grid={grid} palette={designScene.palette} />;
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    zIndex: -1,
    width: CANVAS_SIZE_PT,
    height: CANVAS_SIZE_PT,
  },
});
