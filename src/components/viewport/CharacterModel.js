import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { buildFigurine } from './hero/buildFigurine';
import { applyHeroPose, getIdlePose, STANDING_POSE } from './hero/poseHero';

const FRAME_INTERVAL_MS = 1000 / 30;

/**
 * Draws a character on its base, in scene millimetres. Unless it is animated it holds the pose
 * that it prints in. `character.partIds` and `.colors` must keep their identity between renders.
 */
export function CharacterModel({
  character: { partIds, colors },
  isAnimated = false,
}) {
  const invalidate = useThree(state => state.invalidate);
  const isMotionReduced = useReducedMotion();
  const isMoving = isAnimated && !isMotionReduced;
  const { root, hero } = useMemo(
    () => buildFigurine({ partIds, colors }),
    [partIds, colors],
  );

  useEffect(
    () => () => root.traverse(({ geometry }) => geometry?.dispose()),
    [root],
  );

  useEffect(() => {
    invalidate();
    if (isMoving) {
      const intervalId = setInterval(() => invalidate(), FRAME_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [invalidate, isMoving, root]);

  useFrame(({ clock }) =>
    applyHeroPose(
      hero,
      isMoving ? getIdlePose(clock.elapsedTime) : STANDING_POSE,
    ),
  );

  return <primitive object={root} />;
}
