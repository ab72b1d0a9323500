import {
  getCellIndex,
  isInside,
  isOpen,
  isSameCell,
  listCells,
  MAX_COIN_COUNT,
  OPEN,
  WALL,
} from '../grid';

// Each edit returns a layout that the server accepts as a draft, and `layout` itself for a no-op.

/** An open grid with the start and the exit in opposite corners. */
export const createBlankLayout = ({ width, height, theme }) => ({
  width,
  height,
  cells: OPEN.repeat(width * height),
  start: { x: 0, y: height - 1 },
  exit: { x: width - 1, y: 0 },
  coins: [],
  theme,
});

export const isBlank = ({ cells, coins }) =>
  !cells.includes(WALL) && coins.length === 0;

export const hasCoin = (layout, cell) =>
  layout.coins.some(coin => isSameCell(coin, cell));

const hasMarker = (layout, cell) =>
  isSameCell(cell, layout.start) || isSameCell(cell, layout.exit);

export const removeCoin = (layout, cell) =>
  hasCoin(layout, cell)
    ? { ...layout, coins: layout.coins.filter(coin => !isSameCell(coin, cell)) }
    : layout;

function writeCell(layout, cell, value) {
  const index = getCellIndex(layout, cell);
  const { cells } = layout;
  return cells[index] === value
    ? layout
    : {
        ...layout,
        cells: cells.slice(0, index) + value + cells.slice(index + 1),
      };
}

/** Replaces a coin, but never the start or the exit. */
export const addWall = (layout, cell) =>
  hasMarker(layout, cell)
    ? layout
    : writeCell(removeCoin(layout, cell), cell, WALL);

export const clearCell = (layout, cell) =>
  writeCell(removeCoin(layout, cell), cell, OPEN);

export const isVacant = (layout, cell) =>
  isOpen(layout, cell) && !hasMarker(layout, cell) && !hasCoin(layout, cell);

export const addCoin = (layout, cell) =>
  isVacant(layout, cell) && layout.coins.length < MAX_COIN_COUNT
    ? { ...layout, coins: [...layout.coins, cell] }
    : layout;

/** Moves `markerName`, 'start' or 'exit', onto `cell`, replacing a wall or a coin. */
export const moveMarker = (layout, markerName, cell) =>
  hasMarker(layout, cell)
    ? layout
    : { ...clearCell(layout, cell), [markerName]: cell };

const listWalls = layout =>
  listCells(layout).filter(cell => !isOpen(layout, cell));

/** The number of walls and coins. */
export const countContent = layout =>
  listWalls(layout).length + layout.coins.length;

/** The start of the window of `newLength` that holds the most `coordinates`; the first in a tie. */
function findCropOffset(coordinates, length, newLength) {
  const counts = Array.from(
    { length: Math.max(length - newLength, 0) + 1 },
    (_, offset) =>
      coordinates.filter(value => value >= offset && value < offset + newLength)
        .length,
  );
  return counts.indexOf(Math.max(...counts));
}

const getDistance = (first, second) =>
  Math.abs(first.x - second.x) + Math.abs(first.y - second.y);

/** The nearest of `candidates` to `cell`, preferring one that replaces no wall or coin. */
function findMarkerCell(layout, cell, candidates) {
  const vacantCells = candidates.filter(
    each => isOpen(layout, each) && !hasCoin(layout, each),
  );
  return (vacantCells.length > 0 ? vacantCells : candidates).reduce(
    (nearest, each) =>
      getDistance(each, cell) < getDistance(nearest, cell) ? each : nearest,
  );
}

/**
 * Growing adds open cells at the right and the bottom. Shrinking crops the rows and columns that
 * hold the least, and moves a cropped start or exit to the nearest vacant cell.
 */
export function resizeLayout(layout, size) {
  if (size.width === layout.width && size.height === layout.height) {
    return layout;
  }
  const { width, height } = size;
  if (isBlank(layout)) {
    return createBlankLayout({ width, height, theme: layout.theme });
  }
  const content = [...listWalls(layout), ...layout.coins];
  const offsetX = findCropOffset(
    content.map(({ x }) => x),
    layout.width,
    width,
  );
  const offsetY = findCropOffset(
    content.map(({ y }) => y),
    layout.height,
    height,
  );
  const translateCell = ({ x, y }) => ({ x: x - offsetX, y: y - offsetY });
  let resized = {
    width,
    height,
    cells: listCells(size)
      .map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }))
      .map(cell =>
        isInside(layout, cell) && !isOpen(layout, cell) ? WALL : OPEN,
      )
      .join(''),
    start: translateCell(layout.start),
    exit: translateCell(layout.exit),
    coins: layout.coins.map(translateCell).filter(coin => isInside(size, coin)),
    theme: layout.theme,
  };
  for (const markerName of ['start', 'exit']) {
    const current = resized;
    if (!isInside(size, current[markerName])) {
      const candidates = listCells(size).filter(
        cell => !hasMarker(current, cell),
      );
      resized = moveMarker(
        current,
        markerName,
        findMarkerCell(current, current[markerName], candidates),
      );
    }
  }
  return resized;
}
