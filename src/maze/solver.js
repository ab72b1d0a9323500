import {
  DIRECTIONS,
  getCellAt,
  getCellIndex,
  getNeighbor,
  isOpen,
  isSameCell,
} from './grid';

/**
 * Breadth-first search from the start. It does not continue past the exit, which ends a run.
 * Returns, in order of distance, the move into each reached cell by that cell's index.
 */
function searchFromStart(layout) {
  const movesByIndex = new Map([[getCellIndex(layout, layout.start), null]]);
  const queue = [layout.start];
  for (let head = 0; head < queue.length; head += 1) {
    const from = queue[head];
    if (isSameCell(from, layout.exit)) {
      continue;
    }
    for (const direction of Object.keys(DIRECTIONS)) {
      const cell = getNeighbor(from, direction);
      const index = getCellIndex(layout, cell);
      if (isOpen(layout, cell) && !movesByIndex.has(index)) {
        movesByIndex.set(index, { direction, from });
        queue.push(cell);
      }
    }
  }
  return movesByIndex;
}

/** Returns the directions of a shortest path from the start to the exit, or null if there is none. */
export function findShortestPath(layout) {
  const movesByIndex = searchFromStart(layout);
  let move = movesByIndex.get(getCellIndex(layout, layout.exit));
  if (!move) {
    return null;
  }
  const directions = [];
  while (move) {
    directions.push(move.direction);
    move = movesByIndex.get(getCellIndex(layout, move.from));
  }
  return directions.reverse();
}

/** Returns the cells that a run can visit, nearest first. */
export const findReachableCells = layout =>
  [...searchFromStart(layout).keys()].map(index => getCellAt(layout, index));

export function findUnreachableCoins(layout) {
  const movesByIndex = searchFromStart(layout);
  return layout.coins.filter(
    coin => !movesByIndex.has(getCellIndex(layout, coin)),
  );
}
