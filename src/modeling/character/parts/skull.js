import { Vector3 } from 'three';

// Head parts are modelled about the centre of the skull, facing +Z.
export const SKULL_SIZE = [1.56, 1.34, 1.3];
export const SKULL_RADIUS = 0.6;
export const INK = '#1E1024';
export const EYE_X = 0.32;

export const EYE_Y = -0.06;
export const SIDES = [-1, 1];

/** Returns the transform of the point (x, y) on the face, with +Z along the normal. */
export function getFaceTransform(x, y) {
  const core = new Vector3(...SKULL_SIZE)
    .divideScalar(2)
    .subScalar(SKULL_RADIUS);
  const normal = new Vector3(x, y, 0).sub(
    new Vector3(x, y, 0).clamp(core.clone().negate(), core),
  );
  normal.z = Math.sqrt(SKULL_RADIUS ** 2 - normal.lengthSq());
  return {
    position: [x, y, core.z + normal.z],
    rotation: [
      -Math.asin(normal.y / SKULL_RADIUS),
      Math.atan2(normal.x, normal.z),
      0,
    ],
  };
}
