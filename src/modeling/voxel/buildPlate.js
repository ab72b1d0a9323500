import { GRID_SIZE } from './gridLayout';

const INITIAL_PLATE_SIZE = 12;
const MODEL_MARGIN = 3;

/**
 * Returns the part of the floor on which a stroke can start: the centre of the grid, grown to keep
 * a margin around the model. The whole floor would fill the screen and leave nowhere to orbit.
 * @returns {{ min: number[], max: number[] }} [x, z] in cells, `max` exclusive
 */
export function getBuildPlateBounds(grid) {
  const initialMin = (GRID_SIZE - INITIAL_PLATE_SIZE) / 2;
  const initialMax = initialMin + INITIAL_PLATE_SIZE;
  const bounds = grid.getBounds();
  if (!bounds) {
    return { min: [initialMin, initialMin], max: [initialMax, initialMax] };
  }
  const getMin = axis =>
    Math.max(0, Math.min(initialMin, bounds.min[axis] - MODEL_MARGIN));
  const getMax = axis =>
    Math.min(GRID_SIZE, Math.max(initialMax, bounds.max[axis] + MODEL_MARGIN));
  return { min: [getMin(0), getMin(2)], max: [getMax(0), getMax(2)] };
}
