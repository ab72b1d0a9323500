import { useFrame, useThree } from '@react-three/fiber';
import { useCallback, useEffect, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { createObjectHull, createVoxelHull } from '../viewport/convexHulls';
import { createThumbnailCamera } from '../viewport/createThumbnailCamera';
import { useDisplayModel } from '../viewport/useDisplayModel';
import { Viewport } from '../viewport/Viewport';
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
  const { model, error } = useDisplayModel(scene, { canSkipCuts: true });

  useEffect(() => {
    if (error) {
      onCapture(Promise.reject(error));
    }
  }, [error, onCapture]);

  const captureScene = useCallback(
    () => onCapture(captureView(viewRef, { sizePx: THUMBNAIL_SIZE_PX })),
    [captureView, onCapture],
  );

  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={styles.canvas}>
      <Viewport gl={GL_OPTIONS}>
        {model && (
          <ThumbnailScene
            model={model}
            direction={direction}
            onPresented={captureScene}
          />
        )}
      </Viewport>
    </View>
  );
}

function ThumbnailScene({ model, direction, onPresented }) {
  const invalidate = useThree(state => state.invalidate);
  const groupRef = useRef(null);
  const timerRef = useRef(null);

  useFrame(({ gl, scene }) => {
    const hull = model.grid
      ? createVoxelHull(model.grid)
      : createObjectHull(groupRef.current);
    gl.render(scene, createThumbnailCamera(hull, direction));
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
  }, [model, direction, onPresented, invalidate]);

  return <group ref={groupRef}>{model.element}</group>;
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    zIndex: -1,
    width: CANVAS_SIZE_PT,
    height: CANVAS_SIZE_PT,
  },
});
