import { ROW_STRIDE_Z } from './chunkFaces';
import { BIT_INDICES } from './gridLayout';

const CORNER_SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/**
 * Maps the 3 x 3 cells in front of a face (bit (u + 1) + 3 (v + 1)) to the occlusion of its four
 * corners: two bits each, from 0 (open) to 3 (enclosed).
 */
const CORNER_OCCLUSION = new Uint8Array(512).map((_, neighborhood) => {
  const getSolidBit = (u, v) => (neighborhood >> (u + 1 + 3 * (v + 1))) & 1;
  return CORNER_SIGNS.reduce((levels, signs, corner) => {
    const sideCount = getSolidBit(signs[0], 0) + getSolidBit(0, signs[1]);
    const level =
      sideCount === 2 ? 3 : sideCount + getSolidBit(signs[0], signs[1]);
    return levels | (level << (2 * corner));
  }, 0);
});

/**
 * Writes `colorIndex | cornerOcclusion << 8` to `faceKeys`, by cell index, for each exposed face
 * of a chunk in one direction. Faces with equal keys can be merged.
 */
export function writeShadedFaceKeys(
  faceKeys,
  cells,
  chunkFaces,
  faceRows,
  { axis, sign },
) {
  const { solidRows, surfaceRows, surfaceCells } = chunkFaces;
  const bitIndices = BIT_INDICES;
  const cornerOcclusion = CORNER_OCCLUSION;
  const strideZ = ROW_STRIDE_Z;
  const frontOffset = axis === 1 ? sign : sign * strideZ;
  const strideV = axis === 1 ? strideZ : 1;
  for (let index = 0, count = surfaceRows.length; index < count; index++) {
    const row = surfaceRows[index];
    let bits = faceRows[row];
    if (bits === 0) {
      continue;
    }
    const firstCell = surfaceCells[index];
    if (axis === 0) {
      const back0 = solidRows[row - strideZ - 1];
      const back1 = solidRows[row - strideZ];
      const back2 = solidRows[row - strideZ + 1];
      const below = solidRows[row - 1];
      const above = solidRows[row + 1];
      const front0 = solidRows[row + strideZ - 1];
      const front1 = solidRows[row + strideZ];
      const front2 = solidRows[row + strideZ + 1];
      for (; bits !== 0; bits &= bits - 1) {
        const x = bitIndices[bits & -bits];
        const frontBit = 1 << (x + 1 + sign);
        const neighborhood =
          (back0 & frontBit ? 1 : 0) |
          (back1 & frontBit ? 2 : 0) |
          (back2 & frontBit ? 4 : 0) |
          (below & frontBit ? 8 : 0) |
          (above & frontBit ? 32 : 0) |
          (front0 & frontBit ? 64 : 0) |
          (front1 & frontBit ? 128 : 0) |
          (front2 & frontBit ? 256 : 0);
        faceKeys[firstCell + x] =
          cells[firstCell + x] | (cornerOcclusion[neighborhood] << 8);
      }
    } else {
      const lower = solidRows[row + frontOffset - strideV];
      const middle = solidRows[row + frontOffset] << 3;
      const upper = solidRows[row + frontOffset + strideV] << 6;
      for (; bits !== 0; bits &= bits - 1) {
        const x = bitIndices[bits & -bits];
        const neighborhood =
          ((lower >> x) & 0o7) |
          ((middle >> x) & 0o70) |
          ((upper >> x) & 0o700);
        faceKeys[firstCell + x] =
          cells[firstCell + x] | (cornerOcclusion[neighborhood] << 8);
      }
    }
  }
}
