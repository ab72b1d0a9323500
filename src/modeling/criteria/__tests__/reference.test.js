import {
  createNoiseGrid,
  listVoxels,
} from '../../../../dev/modeling/sampleGrids';
import { getGridShortfall } from './shapes';

/* Compares the word-parallel rules with cell-by-cell definitions, on seeded random grids. */

const SIZE = 6;
const RANGE = Array.from({ length: SIZE }, (_, index) => index);
const ORIGINS = [
  [0, 0, 0],
  [13, 0, 29],
  [58, 0, 58],
];

/** Whether the empty cell (column, row) has no path out of the square. */
function isEnclosed(isSolid, column, row, visited = new Set()) {
  if (isSolid(column, row) || visited.has(`${column},${row}`)) {
    return true;
  }
  visited.add(`${column},${row}`);
  return (
    RANGE.includes(column) &&
    RANGE.includes(row) &&
    [
      [1, 0],
      [-1, 0],
      [0, 1],
      [0, -1],
    ].every(([columnStep, rowStep]) =>
      isEnclosed(isSolid, column + columnStep, row + rowStep, visited),
    )
  );
}

/** Whether some rectangle's cells, as [column, row] pairs, satisfy `isMatch`. */
function hasRectangle(columnCount, rowCount, isMatch) {
  return RANGE.some(column =>
    RANGE.some(row =>
      isMatch(
        RANGE.slice(0, columnCount).flatMap(columnOffset =>
          RANGE.slice(0, rowCount).map(rowOffset => [
            column + columnOffset,
            row + rowOffset,
          ]),
        ),
      ),
    ),
  );
}

function hasEnclosedRectangle(isSolid, columnCount, rowCount) {
  return hasRectangle(columnCount, rowCount, cells =>
    cells.every(cell => !isSolid(...cell) && isEnclosed(isSolid, ...cell)),
  );
}

function getSilhouettes(hasVoxel) {
  return [
    (x, y) => RANGE.some(z => hasVoxel(x, y, z)),
    (z, y) => RANGE.some(x => hasVoxel(x, y, z)),
    (x, z) => RANGE.some(y => hasVoxel(x, y, z)),
  ];
}

function hasThroughHole({ minSize }, hasVoxel) {
  return getSilhouettes(hasVoxel).some(isSolid =>
    hasEnclosedRectangle(isSolid, minSize, minSize),
  );
}

function hasClearSpan({ minLength, minHeight }, hasVoxel) {
  return (
    RANGE.some(x => RANGE.some(z => hasVoxel(x, 0, z))) &&
    getSilhouettes(hasVoxel)
      .slice(0, 2)
      .some(isSolid =>
        hasEnclosedRectangle(
          (column, y) => y < 0 || isSolid(column, y),
          minLength,
          minHeight,
        ),
      )
  );
}

function hasOpenCavity({ minWidth, minDepth }, hasVoxel) {
  const getHeight = ([x, z]) => RANGE.findLastIndex(y => hasVoxel(x, y, z)) + 1;
  const isWalled = (cell, y) =>
    isEnclosed((x, z) => hasVoxel(x, y, z), ...cell);
  return hasRectangle(minWidth, minWidth, cells => {
    const rimY = Math.max(...cells.map(getHeight)) + minDepth;
    return (
      rimY <= SIZE &&
      cells.every(
        cell =>
          getHeight(cell) > 0 &&
          RANGE.slice(getHeight(cell), rimY).every(y => isWalled(cell, y)),
      )
    );
  });
}

function hasMirrorSymmetry(_, hasVoxel, grid) {
  const { min, max } = grid.getBounds();
  return [0, 2].some(axis =>
    listVoxels(grid).every(voxel => {
      const reflection = voxel.slice(0, 3);
      reflection[axis] = min[axis] + max[axis] - 1 - voxel[axis];
      return grid.getVoxel(...reflection) !== 0;
    }),
  );
}

test.each([
  [{ type: 'throughHole', minSize: 1 }, { density: 0.12 }, hasThroughHole],
  [{ type: 'throughHole', minSize: 2 }, { density: 0.17 }, hasThroughHole],
  [
    { type: 'clearSpan', minLength: 2, minHeight: 1 },
    { density: 0.15 },
    hasClearSpan,
  ],
  [
    { type: 'clearSpan', minLength: 2, minHeight: 2 },
    { density: 0.15 },
    hasClearSpan,
  ],
  [
    { type: 'openCavity', minWidth: 1, minDepth: 2 },
    { density: 0.65 },
    hasOpenCavity,
  ],
  [
    { type: 'openCavity', minWidth: 2, minDepth: 1 },
    { density: 0.6 },
    hasOpenCavity,
  ],
  [{ type: 'mirrorSymmetry' }, { density: 0.015 }, hasMirrorSymmetry],
])(
  '%j agrees with its cell-by-cell definition',
  (rule, noiseOptions, isRuleMet) => {
    const outcomes = new Set();
    for (let seed = 0; seed < 300; seed++) {
      const origin = ORIGINS[seed % ORIGINS.length];
      const grid = createNoiseGrid({
        seed,
        size: SIZE,
        origin,
        ...noiseOptions,
      });
      const hasVoxel = (x, y, z) =>
        grid.getVoxel(origin[0] + x, y, origin[2] + z) !== 0;
      const expected = grid.voxelCount > 0 && isRuleMet(rule, hasVoxel, grid);
      expect({ seed, isMet: getGridShortfall(rule, grid) === null }).toEqual({
        seed,
        isMet: expected,
      });
      outcomes.add(expected);
    }
    expect(outcomes.size).toBe(2);
  },
);
