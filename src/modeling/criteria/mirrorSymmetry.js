import {
  countBits,
  FULL_WORD_MASK,
  WORD_STRIDE_Y,
  WORD_STRIDE_Z,
} from '../voxel/gridLayout';

const REVERSED_BYTES = new Uint8Array(256);
for (let byte = 1; byte < 256; byte++) {
  REVERSED_BYTES[byte] = (REVERSED_BYTES[byte >> 1] >> 1) | ((byte & 1) << 7);
}

/** Counts the voxels whose reflection in the bounds' z centre plane is empty. */
function countUnmatchedInZ(occupancy, { min, max }) {
  const firstWord = min[0] >> 4;
  const lastWord = (max[0] - 1) >> 4;
  const endOffset = max[1] * WORD_STRIDE_Y;
  let unmatchedCount = 0;
  for (let near = min[2], far = max[2] - 1; near < far; near++, far--) {
    const nearSlice = near * WORD_STRIDE_Z;
    const farSlice = far * WORD_STRIDE_Z;
    for (let word = firstWord; word <= lastWord; word++) {
      for (
        let offset = min[1] * WORD_STRIDE_Y + word;
        offset < endOffset;
        offset += WORD_STRIDE_Y
      ) {
        const difference =
          occupancy[nearSlice + offset] ^ occupancy[farSlice + offset];
        if (difference !== 0) {
          unmatchedCount += countBits(difference);
        }
      }
    }
  }
  return unmatchedCount;
}

/** The same for the x centre plane. Stops counting once `limit` is reached. */
function countUnmatchedInX(occupancy, { min, max }, limit) {
  const minY = min[1];
  const maxY = max[1];
  let unmatchedCount = 0;
  for (let word = min[0] >> 4; word <= (max[0] - 1) >> 4; word++) {
    // The word's reflection is the 16 cells from `mirrorX`, which may straddle two words.
    const mirrorX = min[0] + max[0] - 16 * (word + 1);
    const lowWord = mirrorX >> 4;
    const shift = mirrorX & 15;
    for (let z = min[2]; z < max[2] && unmatchedCount < limit; z++) {
      for (let y = minY; y < maxY; y++) {
        const rowOffset = y * WORD_STRIDE_Y + z * WORD_STRIDE_Z;
        const mask = occupancy[rowOffset + word];
        if (mask !== 0) {
          const low = lowWord >= 0 ? occupancy[rowOffset + lowWord] : 0;
          const high = lowWord < 3 ? occupancy[rowOffset + lowWord + 1] : 0;
          const mirrorMask = (((high << 16) | low) >> shift) & FULL_WORD_MASK;
          const reflection =
            (REVERSED_BYTES[mirrorMask & 255] << 8) |
            REVERSED_BYTES[mirrorMask >> 8];
          if (mask !== reflection) {
            unmatchedCount += countBits(mask & ~reflection);
          }
        }
      }
    }
  }
  return unmatchedCount;
}

/** The shortfall's amount is the number of voxels to add, about the plane that needs fewer. */
export function checkMirrorSymmetry(_, { grid, bounds }) {
  const countInZ = countUnmatchedInZ(grid.occupancy, bounds);
  const amount = Math.min(
    countInZ,
    countUnmatchedInX(grid.occupancy, bounds, countInZ),
  );
  return amount === 0 ? null : { type: 'asymmetric', amount };
}
