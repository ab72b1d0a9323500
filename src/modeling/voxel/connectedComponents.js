import { findConnectedRegion } from './connectedRegion';
import { BIT_INDICES, countBits, WORD_STRIDE_Z } from './gridLayout';

/**
 * Walks a grid's face-connected components, one after another.
 * @param {(component: { seedCellIndex: number, voxelCount: number }) => void} finishComponent
 * @param {(wordIndex: number, mask: number, bitCount: number) => void} [visitCells] gets each cell
 *   of a component once, before `finishComponent` is called for it
 */
export function visitConnectedComponents(grid, finishComponent, visitCells) {
  const unvisited = grid.occupancy.slice();
  let remainingCount = grid.voxelCount;
  let voxelCount = 0;
  const countCells = (wordIndex, mask) => {
    const bitCount = countBits(mask);
    voxelCount += bitCount;
    visitCells?.(wordIndex, mask, bitCount);
  };
  let wordIndex = (grid.getBounds()?.min[2] ?? 0) * WORD_STRIDE_Z;
  while (remainingCount > 0) {
    const bits = unvisited[wordIndex];
    if (bits === 0) {
      wordIndex += 1;
    } else {
      const seedCellIndex = wordIndex * 16 + BIT_INDICES[bits & -bits];
      voxelCount = 0;
      findConnectedRegion(unvisited, seedCellIndex, countCells);
      remainingCount -= voxelCount;
      finishComponent({ seedCellIndex, voxelCount });
    }
  }
}
