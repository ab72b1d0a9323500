import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useLayoutEffect } from 'react';
import { releaseGpuResources } from '../viewport/releaseGpuResources';

/** Draws `scene`, from `createRunScene`. `coveredHeights` is `{ top, bottom }` in points. */
export function RunScene({ controller, scene, coveredHeights, ...view }) {
  const setRootState = useThree(state => state.set);

  useLayoutEffect(
    () => setRootState({ camera: scene.camera }),
    [scene, setRootState],
  );

  useEffect(() => () => releaseGpuResources(scene.root), [scene]);

  useFrame(({ size: { width, height } }, deltaSeconds) => {
    controller.updateRun();
    scene.update({
      ...view,
      deltaSeconds,
      viewport: { width, height, ...coveredHeights },
    });
  });

  return <primitive object={scene.root} />;
}
