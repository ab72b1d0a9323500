import { writeShadedFaceKeys } from './ambientOcclusion';
import { FACE_DIRECTIONS, findChunkFaces, ROW_STRIDE_Z } from './chunkFaces';
import { BIT_INDICES, CELL_COUNT, CHUNK_SIZE } from './gridLayout';

/** One face for each cell boundary of a chunk. Its vertices still fit 16-bit indices. */
export const MAX_CHUNK_QUADS = 3 * CHUNK_SIZE * CHUNK_SIZE * (CHUNK_SIZE + 1);
export const BYTES_PER_QUAD = 16;
/** Set in a coordinate's byte where the vertex is at the quad's upper end on that axis. */
export const UPPER_END_FLAG = 128;

const vertexScratch = new Int32Array(MAX_CHUNK_QUADS * 4);
const faceKeyScratch = new Uint16Array(CELL_COUNT);

/**
 * Merges the faces of one direction into rectangles of equal key, and appends their vertices.
 * It is one function, with its constants in locals, because Hermes inlines little.
 * @returns {number} the new vertex count
 */
function appendQuads(
  firstVertex,
  keys,
  { surfaceRows, surfaceCells },
  faceRows,
  direction,
) {
  const { axis, sign, axisU, axisV, isReversed } = direction;
  const vertices = vertexScratch;
  const bitIndices = BIT_INDICES;
  const isAlongRow = axisU === 0;
  const cellStrideU = isAlongRow ? 1 : 64;
  const cellStrideV = axisV === 1 ? 64 : 4096;
  const rowStrideV = axisV === 1 ? 1 : ROW_STRIDE_Z;
  const unitU = 1 << (8 * axisU);
  const unitV = 1 << (8 * axisV);
  const firstSizeU = unitU * (1 + UPPER_END_FLAG);
  const firstSizeV = unitV * (1 + UPPER_END_FLAG);
  const directionBits =
    (sign > 0 ? 1 << (8 * axis) : 0) + (axis << 28) - (1 << 24);
  const secondSlot = isReversed ? 3 : 1;
  const fourthSlot = isReversed ? 1 : 3;
  let vertexCount = firstVertex;

  for (let index = 0, count = surfaceRows.length; index < count; index++) {
    const row = surfaceRows[index];
    let bits = faceRows[row];
    if (bits === 0) {
      continue;
    }
    const firstCell = surfaceCells[index];
    const rowVertex =
      directionBits +
      ((firstCell & 63) |
        ((firstCell & 0xfc0) << 2) |
        ((firstCell >> 12) << 16));
    // A face with no neighbour in its plane skips the search for a larger rectangle.
    const bitsBeside = isAlongRow ? bits >> 1 : faceRows[row + 1];
    const mergeableBits = bitsBeside | faceRows[row + rowStrideV];

    while (bits !== 0) {
      let mask = bits & -bits;
      const x = bitIndices[mask];
      const cell = firstCell + x;
      const key = keys[cell];
      let sizeU = firstSizeU;
      let sizeV = firstSizeV;

      if (mergeableBits & mask) {
        let width = 1;
        let rowSpan = 1;
        if (isAlongRow) {
          for (
            let bit = mask << 1;
            bits & bit && keys[cell + width] === key;
            bit <<= 1
          ) {
            mask |= bit;
            width++;
          }
        } else {
          while (
            faceRows[row + width] & mask &&
            keys[cell + width * 64] === key
          ) {
            faceRows[row + width++] ^= mask;
          }
          rowSpan = width;
        }
        sizeU += unitU * (width - 1);

        let nextRow = row + rowStrideV;
        let nextCell = cell + cellStrideV;
        while ((faceRows[nextRow] & mask) === mask) {
          let u = 0;
          while (
            u < width &&
            keys[nextCell + u * cellStrideU] === key &&
            (isAlongRow || faceRows[nextRow + u] & mask)
          ) {
            u++;
          }
          if (u < width) {
            break;
          }
          for (u = 0; u < rowSpan; u++) {
            faceRows[nextRow + u] ^= mask;
          }
          sizeV += unitV;
          nextRow += rowStrideV;
          nextCell += cellStrideV;
        }
      }
      bits ^= mask;

      const vertex = rowVertex + x + (key << 24);
      if (key < 256) {
        vertices[vertexCount] = vertex;
        vertices[vertexCount + secondSlot] = vertex + sizeU;
        vertices[vertexCount + 2] = vertex + sizeU + sizeV;
        vertices[vertexCount + fourthSlot] = vertex + sizeV;
      } else {
        const level0 = (key >> 8) & 3;
        const level1 = (key >> 10) & 3;
        const level2 = (key >> 12) & 3;
        const level3 = key >> 14;
        // Rotating the corners puts the diagonal between the lighter pair, so shadows stay round.
        const rotation = level0 + level2 > level1 + level3 ? 1 : 0;
        vertices[vertexCount + rotation] = vertex | (level0 << 30);
        vertices[vertexCount + ((secondSlot + rotation) & 3)] =
          (vertex + sizeU) | (level1 << 30);
        vertices[vertexCount + 2 + rotation] =
          (vertex + sizeU + sizeV) | (level2 << 30);
        vertices[vertexCount + ((fourthSlot + rotation) & 3)] =
          (vertex + sizeV) | (level3 << 30);
      }
      vertexCount += 4;
    }
  }
  return vertexCount;
}

/**
 * Builds the greedy display mesh of one chunk. It has T-junctions, so it is not for export.
 *
 * A quad is four vertices, anticlockwise from outside. A vertex is four bytes: x, y and z in the
 * grid, each with its UPPER_END_FLAG, then `(colorIndex - 1) | normalAxis << 4 | occlusionLevel << 6`.
 * @returns {Uint8Array} the vertices; empty if the chunk has no exposed face
 */
export function meshChunk(grid, chunkIndex, { isShaded = true } = {}) {
  if (grid.chunkVoxelCounts[chunkIndex] === 0) {
    return new Uint8Array(0);
  }
  const chunkFaces = findChunkFaces(grid, chunkIndex);
  const keys = isShaded ? faceKeyScratch : grid.cells;
  let vertexCount = 0;
  FACE_DIRECTIONS.forEach((direction, directionIndex) => {
    const faceRows = chunkFaces.faceRows[directionIndex];
    if (isShaded) {
      writeShadedFaceKeys(keys, grid.cells, chunkFaces, faceRows, direction);
    }
    vertexCount = appendQuads(
      vertexCount,
      keys,
      chunkFaces,
      faceRows,
      direction,
    );
  });
  return new Uint8Array(vertexScratch.buffer.slice(0, vertexCount * 4));
}

let quadIndices = new Uint16Array(0);

/** Returns the triangle indices of `quadCount` quads, as a view of one shared array. */
export function getQuadIndices(quadCount) {
  if (quadIndices.length < quadCount * 6) {
    const pattern = [0, 1, 2, 0, 2, 3];
    const capacity = Math.min(quadCount * 2, MAX_CHUNK_QUADS);
    quadIndices = new Uint16Array(capacity * 6);
    for (let index = 0; index < capacity * 6; index++) {
      quadIndices[index] = ((index / 6) << 2) + pattern[index % 6];
    }
  }
  return quadIndices.subarray(0, quadCount * 6);
}
