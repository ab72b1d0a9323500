import { GRID_SIZE } from '../../../modeling/voxel/gridLayout';

export const CAMERA_LIMITS = {
  sceneBounds: { min: [0, 0, 0], max: [GRID_SIZE, GRID_SIZE, GRID_SIZE] },
  minDistance: 12,
  maxDistance: 700,
};

/** With the frame's own margin, this shows about 10 × 10 cells. */
const MIN_FRAMED_SIZE = [9, 2, 9];
const GRID_CENTER = [GRID_SIZE / 2, 0, GRID_SIZE / 2];

/** Returns the model's bounds, enlarged around a small model to leave room for building. */
export function getFramingBounds(document) {
  const { min, max } = document.getBounds() ?? {
    min: GRID_CENTER,
    max: GRID_CENTER,
  };
  const margins = MIN_FRAMED_SIZE.map(
    (size, axis) => Math.max(0, size - max[axis] + min[axis]) / 2,
  );
  return {
    min: min.map((value, axis) => value - margins[axis]),
    max: max.map((value, axis) => value + margins[axis]),
  };
}
