import { GRID_SIZE } from '../gridLayout';

/** @typedef {{ min: number[], max: number[] }} Box in cells, `max` exclusive */

/** Returns the smallest box that holds both cells. */
export function createBox(firstCell, secondCell = firstCell) {
  return {
    min: firstCell.map((value, axis) => Math.min(value, secondCell[axis])),
    max: firstCell.map((value, axis) => Math.max(value, secondCell[axis]) + 1),
  };
}

/** Returns the part of a box that is inside the grid, or null if there is none. */
export function clipBox(box) {
  const min = box.min.map(value => Math.max(value, 0));
  const max = box.max.map(value => Math.min(value, GRID_SIZE));
  return min.every((value, axis) => value < max[axis]) ? { min, max } : null;
}

export function isCellInBox(cell, { min, max }) {
  return cell.every((value, axis) => value >= min[axis] && value < max[axis]);
}

/** Reflects a cell in the plane x = 32. */
export function mirrorCell(cell) {
  return [GRID_SIZE - 1 - cell[0], cell[1], cell[2]];
}

export function mirrorBox({ min, max }) {
  return {
    min: [GRID_SIZE - max[0], min[1], min[2]],
    max: [GRID_SIZE - min[0], max[1], max[2]],
  };
}
