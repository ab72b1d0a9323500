import { FACE_DIRECTIONS, findChunkFaces } from '../voxel/chunkFaces';
import {
  CHUNK_COUNT,
  countBits,
  WORD_COUNT,
  WORD_STRIDE_Y,
  WORD_STRIDE_Z,
} from '../voxel/gridLayout';
import { ExportError, validateTriangleCount } from './ExportError';
import { VoxelSurfaceBuilder } from './VoxelSurfaceBuilder';

const FACES_PER_STEP = 2000;

/** Every line of voxels has as many exposed faces at its positive ends as at its negative ends. */
export function countExposedFaces({ occupancy }) {
  let negativeFaceCount = 0;
  for (let wordIndex = 0; wordIndex < WORD_COUNT; wordIndex++) {
    const mask = occupancy[wordIndex];
    if (mask !== 0) {
      const left =
        (mask << 1) | (wordIndex & 3 ? occupancy[wordIndex - 1] >> 15 : 0);
      const below =
        (wordIndex >> 2) & 63 ? occupancy[wordIndex - WORD_STRIDE_Y] : 0;
      const behind = wordIndex >> 8 ? occupancy[wordIndex - WORD_STRIDE_Z] : 0;
      negativeFaceCount +=
        countBits(mask & ~left) +
        countBits(mask & ~below) +
        countBits(mask & ~behind);
    }
  }
  return negativeFaceCount * 2;
}

export function validateVoxelCount(grid) {
  if (grid.voxelCount === 0) {
    throw new ExportError(
      'design_empty',
      'scene must contain at least one voxel, got 0',
    );
  }
}

/**
 * Builds the watertight surface of a grid, in print coordinates. Yields progress from 0 to 1.
 * @returns {Generator<number, import('./writeStl').TriangleMesh>}
 * @throws {ExportError}
 */
export function* buildVoxelSurface(grid, scale) {
  validateVoxelCount(grid);
  const faceCount = countExposedFaces(grid);
  validateTriangleCount(faceCount * 2);
  yield 0;

  const builder = new VoxelSurfaceBuilder(grid.getBounds(), scale, faceCount);
  let addedCount = 0;
  let reportedCount = 0;
  for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex++) {
    if (grid.chunkVoxelCounts[chunkIndex] === 0) {
      continue;
    }
    const chunkFaces = findChunkFaces(grid, chunkIndex);
    for (let index = 0; index < FACE_DIRECTIONS.length; index++) {
      addedCount += builder.addFaces(
        chunkFaces,
        chunkFaces.faceRows[index],
        FACE_DIRECTIONS[index],
      );
      if (addedCount - reportedCount >= FACES_PER_STEP) {
        reportedCount = addedCount;
        yield addedCount / faceCount;
      }
    }
  }
  return builder.getMesh();
}
