import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useLayoutEffect } from 'react';
import { releaseGpuResources } from '../../../components/viewport/releaseGpuResources';
import { getHubScene } from '../scene/getHubScene';

/** The motion is slow, so half the display's frame rate is enough and saves battery. */
const FRAME_INTERVAL_MS = 1000 / 30;

/** The island with the hero `character` and the decorations of `level`, seen through `camera`. */
export function HubScene({ character, level, camera, isAnimated }) {
  const { root, update } = getHubScene(character, level);
  const setRootState = useThree(state => state.set);
  const invalidate = useThree(state => state.invalidate);

  useLayoutEffect(() => {
    setRootState({ camera });
    invalidate();
  }, [camera, invalidate, setRootState]);

  useEffect(() => () => releaseGpuResources(root), [root]);

  useEffect(() => {
    if (isAnimated) {
      const intervalId = setInterval(() => invalidate(), FRAME_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [invalidate, isAnimated]);

  useFrame(({ clock }) => update(isAnimated ? clock.elapsedTime : 0));

  return <primitive object={root} />;
}
