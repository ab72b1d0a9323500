import { createEmptyScene } from '../../src/modeling/scene';
import {
  CELL_COUNT,
  getCellIndex,
  GRID_SIZE,
} from '../../src/modeling/voxel/gridLayout';
import { VoxelGrid } from '../../src/modeling/voxel/VoxelGrid';
import { encodeVoxelRuns } from '../../src/modeling/voxel/voxelRuns';

/** Returns a seeded generator of numbers in (0, 1), by the Park-Miller recurrence. */
export function createRandom(seed) {
  let state = (seed * 7919 + 104729) % 2147483647;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Fills a cube of `size` cells at `origin` from `getColorIndex(x, y, z)`, relative to `origin`. */
export function createGrid(
  getColorIndex,
  size = GRID_SIZE,
  origin = [0, 0, 0],
) {
  const grid = new VoxelGrid();
  for (let z = 0; z < size; z++) {
    for (let y = 0; y < size; y++) {
      for (let x = 0; x < size; x++) {
        const colorIndex = getColorIndex(x, y, z);
        if (colorIndex !== 0) {
          const cellIndex = getCellIndex(
            origin[0] + x,
            origin[1] + y,
            origin[2] + z,
          );
          grid.writeWord(cellIndex >> 4, 1 << (cellIndex & 15), colorIndex);
        }
      }
    }
  }
  return grid;
}

/** Builds a grid from `[x, y, z]` or `[x, y, z, colorIndex]` entries. */
export function createGridFromCells(cells) {
  const grid = new VoxelGrid();
  cells.forEach(([x, y, z, colorIndex = 1]) =>
    grid.setVoxel(x, y, z, colorIndex),
  );
  return grid;
}

/** Lists the voxels as `[x, y, z, colorIndex]`, in cell order. */
export function listVoxels({ cells }) {
  const voxels = [];
  for (let index = 0, end = CELL_COUNT; index < end; index++) {
    if (cells[index] !== 0) {
      voxels.push([index & 63, (index >> 6) & 63, index >> 12, cells[index]]);
    }
  }
  return voxels;
}

export function createScene(grid, exportScale = 1) {
  return {
    ...createEmptyScene('blocker'),
    exportScale,
    voxelRuns: encodeVoxelRuns(grid),
  };
}

export function createNoiseGrid({
  seed,
  density = 0.5,
  colorCount = 16,
  size,
  origin,
}) {
  const getRandom = createRandom(seed);
  return createGrid(
    () => (getRandom() < density ? Math.ceil(getRandom() * colorCount) : 0),
    size,
    origin,
  );
}

export function createCheckerboardGrid(size, origin) {
  return createGrid((x, y, z) => (x + y + z + 1) % 2, size, origin);
}

/** Hills of grass over soil over rock, across the whole floor. */
export function createTerrainGrid() {
  return createGrid((x, y, z) => {
    const depth =
      Math.floor(
        28 +
          10 * Math.sin(x / 9) * Math.cos(z / 11) +
          4 * Math.sin((x + z) / 5),
      ) - y;
    return depth <= 0 ? 0 : depth === 1 ? 9 : depth <= 4 ? 16 : 3;
  });
}

export function createSphereGrid() {
  return createGrid((x, y, z) =>
    Math.hypot(x - 31.5, y - 31.5, z - 31.5) < 31 ? 12 : 0,
  );
}

/** A letter F, 3 wide and 5 tall, that reads correctly from the front. */
export function createLetterFGrid() {
  const rowsFromBottom = ['#..', '#..', '##.', '#..', '###'];
  return createGrid(
    (x, y, z) => (z === 0 && rowsFromBottom[y]?.[x] === '#' ? 5 : 0),
    5,
    [30, 0, 30],
  );
}

/** Returns the models that break a naive exporter, as functions by name. */
export function getHardCases() {
  const isCenter = (...cell) => cell.every(value => value === 1);
  return {
    'edge contact': () =>
      createGridFromCells([
        [5, 0, 5],
        [6, 1, 5],
      ]),
    'corner contact': () =>
      createGridFromCells([
        [15, 15, 15],
        [16, 16, 16],
      ]),
    'edge contact joined at both ends': () =>
      createGrid(
        (x, y, z) => (x < 2 && z < 2 && (y !== 1 || x === z) ? 1 : 0),
        3,
      ),
    'enclosed cavity': () =>
      createGrid((x, y, z) => (isCenter(x, y, z) ? 0 : 1), 3),
    'cavities that touch at a corner': () =>
      createGrid((x, y, z) => (x === y && y === z && x % 3 !== 0 ? 0 : 1), 4),
    'cavities that touch along an edge': () =>
      createGrid((x, y, z) => (x === z && y === 1 && x % 3 !== 0 ? 0 : 1), 4),
    'grid corners': () =>
      createGrid((x, y, z) =>
        x % 63 === 0 && y % 63 === 0 && z % 63 === 0 ? 1 : 0,
      ),
    'checkerboard at the border': () => createCheckerboardGrid(8, [56, 56, 56]),
    'full grid': () => createGrid(() => 1),
  };
}
