import { findShortestPath } from '../../src/maze/solver';

/** The shortest path is right four times, then down four times, and passes the first coin. */
export const MAZE_LAYOUT = {
  width: 5,
  height: 5,
  cells: ['00000', '01110', '01010', '01010', '01000'].join(''),
  start: { x: 0, y: 0 },
  exit: { x: 4, y: 4 },
  coins: [
    { x: 2, y: 0 },
    { x: 2, y: 2 },
  ],
  theme: 'hedge',
};

/** Returns the moves of the shortest path, at an even pace that ends at `timeMs`. */
export const buildSolution = (layout, timeMs) =>
  findShortestPath(layout).map((direction, index, path) => [
    direction,
    Math.floor((timeMs * (index + 1)) / path.length),
  ]);
