/**
 * @typedef {{ x: number, y: number }} Cell `y` increases downwards.
 *
 * @typedef {object} MazeLayout Treated as immutable.
 * @property {number} width
 * @property {number} height
 * @property {string} cells Row-major, one `OPEN` or `WALL` character per cell.
 * @property {Cell} start
 * @property {Cell} exit
 * @property {Cell[]} coins
 * @property {'hedge' | 'castle' | 'space'} theme
 */

export const OPEN = '0';
export const WALL = '1';

export const MIN_SIDE_LENGTH = 5;
export const MAX_SIDE_LENGTH = 25;
export const MAX_COIN_COUNT = 50;

/** The cell offset of each move. */
export const DIRECTIONS = {
  up: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  down: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
};

export const getCellIndex = ({ width }, { x, y }) => x + width * y;

export const getCellAt = ({ width }, index) => ({
  x: index % width,
  y: Math.floor(index / width),
});

export const isSameCell = (first, second) =>
  first.x === second.x && first.y === second.y;

export const isInside = ({ width, height }, { x, y }) =>
  x >= 0 && y >= 0 && x < width && y < height;

/** False for a wall and for a cell outside the grid. */
export const isOpen = (layout, cell) =>
  isInside(layout, cell) && layout.cells[getCellIndex(layout, cell)] === OPEN;

/** The result may be a wall or lie outside the grid. */
export function getNeighbor({ x, y }, direction) {
  const offset = DIRECTIONS[direction];
  return { x: x + offset.x, y: y + offset.y };
}

export const listCells = size =>
  Array.from({ length: size.width * size.height }, (_, index) =>
    getCellAt(size, index),
  );

/** Compares by value, as a layout that has been to the server has another key order. */
export const isSameLayout = (first, second) =>
  ['width', 'cells', 'theme'].every(key => first[key] === second[key]) &&
  isSameCell(first.start, second.start) &&
  isSameCell(first.exit, second.exit) &&
  first.coins.length === second.coins.length &&
  first.coins.every(coin => second.coins.some(each => isSameCell(coin, each)));
