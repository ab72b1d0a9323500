import { isInside, isOpen, listCells } from '../../maze/grid';

// All coordinates are in SVG units. One path per layer keeps the node count independent of the size.
export const CELL_SIZE = 20;
const CORNER_RADIUS = 4;

/** One tile of each theme's wall texture, relative to the top left of its cell. */
const WALL_TEXTURES = {
  hedge: 'm4 9q1-5 6-4q-1 5-6 4m7 6q0-4 5-4q0 4-5 4',
  castle: 'm3 4h8v5h-8zm9.5 0h4.5v5h-4.5zm-9.5 6.5h4.5v5h-4.5zm6 0h8v5h-8z',
  space: 'm10 5q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5',
};

const isWall = (layout, cell) =>
  isInside(layout, cell) && !isOpen(layout, cell);

const moveTo = ({ x, y }) => `M${x * CELL_SIZE} ${y * CELL_SIZE}`;

function drawRoundedRect(cell, columnCount, rowCount) {
  const r = CORNER_RADIUS;
  const width = columnCount * CELL_SIZE - 2 * r;
  const height = rowCount * CELL_SIZE - 2 * r;
  return (
    `${moveTo(
      cell,
    )}m${r} 0h${width}q${r} 0 ${r} ${r}v${height}q0 ${r}-${r} ${r}` +
    `h-${width}q-${r} 0-${r}-${r}v-${height}q0-${r} ${r}-${r}z`
  );
}

/** The number of walls in the run that starts at `cell`; 0 if none starts there. */
function measureRun(layout, { x, y }, stepX, stepY) {
  let length = 0;
  if (!isWall(layout, { x: x - stepX, y: y - stepY })) {
    while (isWall(layout, { x: x + length * stepX, y: y + length * stepY })) {
      length += 1;
    }
  }
  return length;
}

/** The union of the horizontal and vertical runs, so that only outer corners are rounded. */
export function drawWalls(layout) {
  return listCells(layout)
    .map(cell => {
      const columnCount = measureRun(layout, cell, 1, 0);
      const rowCount = measureRun(layout, cell, 0, 1);
      return (
        (columnCount > 0 ? drawRoundedRect(cell, columnCount, 1) : '') +
        (rowCount > 1 ? drawRoundedRect(cell, 1, rowCount) : '')
      );
    })
    .join('');
}

/** Repeats `shape`, a relative path, at the top left of each of `cells`. */
export const drawAtCells = (cells, shape) =>
  cells.map(cell => moveTo(cell) + shape).join('');

export const drawWallTexture = layout =>
  drawAtCells(
    listCells(layout).filter(cell => !isOpen(layout, cell)),
    WALL_TEXTURES[layout.theme],
  );

export function drawDiscs(cells, radius, offsetY = 0) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return drawAtCells(
    cells,
    `m${CELL_SIZE / 2 - radius} ${CELL_SIZE / 2 + offsetY}` +
      `${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
  );
}

export function drawGridLines({ width, height }) {
  const columns = Array.from(
    { length: width - 1 },
    (_, index) => `${moveTo({ x: index + 1, y: 0 })}v${height * CELL_SIZE}`,
  );
  const rows = Array.from(
    { length: height - 1 },
    (_, index) => `${moveTo({ x: 0, y: index + 1 })}h${width * CELL_SIZE}`,
  );
  return [...columns, ...rows].join('');
}
