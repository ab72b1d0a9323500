import {
  DIRECTIONS,
  getCellIndex,
  getNeighbor,
  isInside,
  isOpen,
  isSameCell,
  listCells,
  OPEN,
  WALL,
} from './grid';
import { findReachableCells } from './solver';

const CELLS_PER_COIN = 30;
// A pure depth-first search makes one long corridor; resuming at a random cell adds junctions.
const BRANCH_PROBABILITY = 0.2;

const pickIndex = (length, getRandom) => Math.floor(getRandom() * length);

/** Growing-tree algorithm over the cells with even coordinates. Both sides of `size` are odd. */
function carveSpanningTree(size, root, getRandom) {
  const cells = Array(size.width * size.height).fill(WALL);
  const activeCells = [root];
  cells[getCellIndex(size, root)] = OPEN;
  while (activeCells.length > 0) {
    const activeIndex =
      getRandom() < BRANCH_PROBABILITY
        ? pickIndex(activeCells.length, getRandom)
        : activeCells.length - 1;
    const edges = Object.keys(DIRECTIONS)
      .map(direction => {
        const passage = getNeighbor(activeCells[activeIndex], direction);
        return { passage, target: getNeighbor(passage, direction) };
      })
      .filter(
        ({ target }) =>
          isInside(size, target) && cells[getCellIndex(size, target)] === WALL,
      );
    if (edges.length === 0) {
      activeCells.splice(activeIndex, 1);
    } else {
      const { passage, target } = edges[pickIndex(edges.length, getRandom)];
      cells[getCellIndex(size, passage)] = OPEN;
      cells[getCellIndex(size, target)] = OPEN;
      activeCells.push(target);
    }
  }
  return cells;
}

const roundDownToOdd = length => length - 1 + (length % 2);

/** Maps a coordinate to the odd-sized tree. An even `length` repeats the central line of walls. */
const getTreeCoordinate = (coordinate, length) =>
  length % 2 === 0 && coordinate > roundDownToOdd(length / 2)
    ? coordinate - 1
    : coordinate;

const isDeadEnd = (layout, cell) =>
  Object.keys(DIRECTIONS).filter(direction =>
    isOpen(layout, getNeighbor(cell, direction)),
  ).length === 1;

function pickCoins(layout, getRandom) {
  const candidates = findReachableCells(layout).filter(
    cell =>
      isDeadEnd(layout, cell) &&
      !isSameCell(cell, layout.start) &&
      !isSameCell(cell, layout.exit),
  );
  const coinCount = Math.min(
    candidates.length,
    Math.ceil(layout.cells.length / CELLS_PER_COIN),
  );
  return Array.from(
    { length: coinCount },
    () => candidates.splice(pickIndex(candidates.length, getRandom), 1)[0],
  );
}

/**
 * Returns a layout in which every open cell is reachable. The start is at the bottom left, the
 * exit is the farthest cell from it, and the coins are in dead ends.
 *
 * @param {{ width: number, height: number, theme: string }} options
 * @param {() => number} [getRandom] Returns a number in [0, 1).
 * @returns {import('./grid').MazeLayout}
 */
export function generateMaze(
  { width, height, theme },
  getRandom = Math.random,
) {
  const treeSize = {
    width: roundDownToOdd(width),
    height: roundDownToOdd(height),
  };
  const root = { x: 0, y: treeSize.height - 1 };
  const tree = carveSpanningTree(treeSize, root, getRandom);
  const cells = listCells({ width, height })
    .map(({ x, y }) => ({
      x: getTreeCoordinate(x, width),
      y: getTreeCoordinate(y, height),
    }))
    .map(cell => tree[getCellIndex(treeSize, cell)])
    .join('');
  const start = { x: 0, y: height - 1 };
  const grid = { width, height, cells, start, theme };
  const exit = findReachableCells({ ...grid, exit: { x: -1, y: -1 } }).pop();
  return { ...grid, exit, coins: pickCoins({ ...grid, exit }, getRandom) };
}
