import {
  clampNumber,
  THREE_QUARTER_ANGLES,
} from '../../../modeling/camera/orbitCamera';

/**
 * A module's `getFrame` maps a loop's progress, 0 to 1, to one frame of a guide picture:
 * `{ pose, voxels: { cell, colorIndex, scale, size? }[], hand: { x, y, lift } }`.
 */

export const PICTURE_SIZE = { width: 300, height: 250 };
export const PLATE_SIDE = 5;

export const POSE = {
  ...THREE_QUARTER_ANGLES,
  target: [2.5, 0.5, 2.5],
  distance: 15.5,
  screenOffsetY: 0,
};

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function getRamp(value, start, end) {
  const fraction = clampNumber((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function interpolatePoint(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

export function getDragLift(progress) {
  return 1 - getRamp(progress, 0.04, 0.12) + getRamp(progress, 0.82, 0.9);
}
