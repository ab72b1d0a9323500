import { getCellIndex, getNeighbor, isOpen, listCells } from '../grid';
import { findReachableCells, findShortestPath } from '../solver';

/**
 * What the builder shows about `layout`. `pathCells` runs from the start to the exit, both
 * included, and is null if there is no path.
 */
export function analyzeLayout(layout) {
  const reachableIndices = new Set(
    findReachableCells(layout).map(cell => getCellIndex(layout, cell)),
  );
  const isUnreachable = cell =>
    !reachableIndices.has(getCellIndex(layout, cell));
  const directions = findShortestPath(layout);
  const pathCells = [layout.start];
  directions?.forEach((direction, index) =>
    pathCells.push(getNeighbor(pathCells[index], direction)),
  );
  return {
    pathCells: directions && pathCells,
    unreachableCells: listCells(layout).filter(
      cell => isOpen(layout, cell) && isUnreachable(cell),
    ),
    unreachableCoins: layout.coins.filter(isUnreachable),
  };
}
