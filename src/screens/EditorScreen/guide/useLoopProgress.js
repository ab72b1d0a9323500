import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FRAME_INTERVAL_MS = 33;
/** The frame that stands for the whole loop when motion is reduced. */
const STILL_PROGRESS = 0.75;

/** Returns a value that runs from 0 to 1 repeatedly. Each frame renders the caller. */
export function useLoopProgress(durationMs) {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const startMs = Date.now();
    const intervalId = setInterval(
      () => setProgress(((Date.now() - startMs) % durationMs) / durationMs),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [durationMs, isMotionReduced]);

  return isMotionReduced ? STILL_PROGRESS : progress;
}
