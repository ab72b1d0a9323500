import { findConnectedRegion } from '../voxel/connectedRegion';
import { BIT_INDICES, countBits, WORD_COUNT } from '../voxel/gridLayout';

/**
 * Counts the face-connected parts. The largest is the main body; a cavity is not a part.
 * @returns {{ connectedComponentCount: number, looseGrid: import('../voxel/VoxelGrid').VoxelGrid | null }}
 *   `looseGrid` holds the voxels outside the main body, or is null if there are none
 */
export function findLooseParts(grid) {
  const unvisited = grid.occupancy.slice();
  let connectedComponentCount = 0;
  let remainingCount = grid.voxelCount;
  let mainSeed = 0;
  let mainSize = 0;
  let size = 0;
  const addToSize = (_, mask) => {
    size += countBits(mask);
  };
  for (
    let wordIndex = 0;
    wordIndex < WORD_COUNT && remainingCount > 0;
    wordIndex++
  ) {
    for (
      let bits = unvisited[wordIndex];
      bits !== 0;
      bits = unvisited[wordIndex]
    ) {
      const seed = wordIndex * 16 + BIT_INDICES[bits & -bits];
      size = 0;
      findConnectedRegion(unvisited, seed, addToSize);
      connectedComponentCount += 1;
      remainingCount -= size;
      if (size > mainSize) {
        mainSize = size;
        mainSeed = seed;
      }
    }
  }
  if (connectedComponentCount <= 1) {
    return { connectedComponentCount, looseGrid: null };
  }
  const looseGrid = grid.clone();
  findConnectedRegion(grid.occupancy.slice(), mainSeed, (wordIndex, mask) =>
    looseGrid.writeWord(wordIndex, mask, 0),
  );
  return { connectedComponentCount, looseGrid };
}
