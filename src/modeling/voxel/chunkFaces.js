import { CHUNK_SIZE, getChunkOrigin, GRID_SIZE } from './gridLayout';

/** Rows run along x and include one cell around the chunk. Row index: (y + 1) + 18 (z + 1). */
export const ROW_STRIDE_Z = CHUNK_SIZE + 2;
export const ROW_COUNT = ROW_STRIDE_Z * ROW_STRIDE_Z;

/**
 * The six face directions. A face spans `axisU` and `axisV`. Its corners (0,0), (1,0), (1,1), (0,1)
 * run anticlockwise seen from outside, unless `isReversed`.
 */
export const FACE_DIRECTIONS = [
  { axis: 0, sign: -1, axisU: 1, axisV: 2, isReversed: true },
  { axis: 0, sign: 1, axisU: 1, axisV: 2, isReversed: false },
  { axis: 1, sign: -1, axisU: 0, axisV: 2, isReversed: false },
  { axis: 1, sign: 1, axisU: 0, axisV: 2, isReversed: true },
  { axis: 2, sign: -1, axisU: 0, axisV: 1, isReversed: true },
  { axis: 2, sign: 1, axisU: 0, axisV: 1, isReversed: false },
];

function readSolidRows(occupancy, originX, originY, originZ) {
  const solidRows = new Int32Array(ROW_COUNT);
  const hasLeft = originX > 0;
  const hasRight = originX + CHUNK_SIZE < GRID_SIZE;
  const minY = Math.max(originY - 1, 0);
  const maxY = Math.min(originY + CHUNK_SIZE, GRID_SIZE - 1);
  const maxZ = Math.min(originZ + CHUNK_SIZE, GRID_SIZE - 1);
  for (let z = Math.max(originZ - 1, 0); z <= maxZ; z++) {
    let row = minY - originY + 1 + (z - originZ + 1) * ROW_STRIDE_Z;
    let wordIndex = (originX >> 4) + 4 * minY + 256 * z;
    for (
      const lastRow = row + maxY - minY;
      row <= lastRow;
      row++, wordIndex += 4
    ) {
      solidRows[row] =
        (occupancy[wordIndex] << 1) |
        (hasLeft ? occupancy[wordIndex - 1] >> 15 : 0) |
        (hasRight ? (occupancy[wordIndex + 1] & 1) << 17 : 0);
    }
  }
  return solidRows;
}

/**
 * Finds the exposed faces of one chunk, for both the display mesher and the exporter.
 * @returns {{ solidRows: Int32Array, faceRows: Int32Array[], surfaceRows: number[], surfaceCells: number[] }}
 *   `solidRows` has bit x + 1 set for a voxel. `faceRows` has, for each of FACE_DIRECTIONS, bit x
 *   set for an exposed face. `surfaceRows` lists the rows with any such face, in ascending order,
 *   and `surfaceCells` the index of each one's first cell.
 */
export function findChunkFaces(grid, chunkIndex) {
  const origin = getChunkOrigin(chunkIndex);
  const solidRows = readSolidRows(
    grid.occupancy,
    origin[0],
    origin[1],
    origin[2],
  );
  const leftRows = new Int32Array(ROW_COUNT);
  const rightRows = new Int32Array(ROW_COUNT);
  const bottomRows = new Int32Array(ROW_COUNT);
  const topRows = new Int32Array(ROW_COUNT);
  const backRows = new Int32Array(ROW_COUNT);
  const frontRows = new Int32Array(ROW_COUNT);
  const surfaceRows = [];
  const surfaceCells = [];
  const strideZ = ROW_STRIDE_Z;
  let surfaceCount = 0;
  for (let z = 0; z < 16; z++) {
    let row = 1 + (z + 1) * strideZ;
    let cellIndex = origin[0] + 64 * origin[1] + 4096 * (origin[2] + z);
    for (const endRow = row + 16; row < endRow; row++, cellIndex += 64) {
      const paddedSolid = solidRows[row];
      const solid = paddedSolid & 0x1fffe;
      if (solid === 0) {
        continue;
      }
      const left = solid & ~(paddedSolid << 1);
      const right = solid & ~(paddedSolid >> 1);
      const bottom = solid & ~solidRows[row - 1];
      const top = solid & ~solidRows[row + 1];
      const back = solid & ~solidRows[row - strideZ];
      const front = solid & ~solidRows[row + strideZ];
      if ((left | right | bottom | top | back | front) !== 0) {
        leftRows[row] = left >> 1;
        rightRows[row] = right >> 1;
        bottomRows[row] = bottom >> 1;
        topRows[row] = top >> 1;
        backRows[row] = back >> 1;
        frontRows[row] = front >> 1;
        surfaceRows[surfaceCount] = row;
        surfaceCells[surfaceCount++] = cellIndex;
      }
    }
  }
  const faceRows = [
    leftRows,
    rightRows,
    bottomRows,
    topRows,
    backRows,
    frontRows,
  ];
  return { solidRows, faceRows, surfaceRows, surfaceCells };
}
