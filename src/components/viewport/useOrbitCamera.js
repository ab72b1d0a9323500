import { useCallback, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  CameraController,
  TRANSITION_DURATION_MS,
} from '../../modeling/camera/CameraController';

const TIMING = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.inOut(Easing.quad),
};

/**
 * Creates a CameraController whose transitions Reanimated times. The scene is
 * rendered on the JavaScript thread, so each progress value is sent there.
 *
 * @param {{ sceneBounds: object, minDistance: number, maxDistance: number }} limits
 */
export function useOrbitCamera(limits) {
  const transitionId = useSharedValue(0);
  const progress = useSharedValue(0);
  const [camera] = useState(
    () =>
      new CameraController({
        ...limits,
        onTransitionStart: id => {
          // The reset precedes the id, so the new transition never sees the old progress.
          progress.set(0);
          transitionId.set(id);
          progress.set(withTiming(1, TIMING));
        },
      }),
  );

  // A worklet must not capture `camera`: it would be copied to the UI runtime.
  const applyProgress = useCallback(
    (id, value) => camera.setTransitionProgress(id, value),
    [camera],
  );
  useAnimatedReaction(
    () => ({ id: transitionId.get(), value: progress.get() }),
    ({ id, value }) => scheduleOnRN(applyProgress, id, value),
    [applyProgress],
  );

  return camera;
}
