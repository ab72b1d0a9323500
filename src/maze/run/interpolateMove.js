import { DIRECTIONS } from '../grid';

/** Returns the position `progress` (0 to 1) of the way through a move from `cell`. */
export function interpolateMove(cell, direction, progress) {
  const offset = DIRECTIONS[direction];
  return { x: cell.x + offset.x * progress, y: cell.y + offset.y * progress };
}
