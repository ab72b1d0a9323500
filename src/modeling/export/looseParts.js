import { addNormals } from '../solid/addNormals';
import { visitConnectedComponents } from '../voxel/connectedComponents';
import { findConnectedRegion } from '../voxel/connectedRegion';

/**
 * Counts the face-connected parts. The largest is the main body; a cavity is not a part.
 * @returns {{ connectedComponentCount: number, looseGrid: import('../voxel/VoxelGrid').VoxelGrid | null }}
 *   `looseGrid` holds the voxels outside the main body, or is null if there are none
 */
export function findLooseParts(grid) {
  let connectedComponentCount = 0;
  let mainSeed = 0;
  let mainSize = 0;
  visitConnectedComponents(grid, ({ seedCellIndex, voxelCount }) => {
    connectedComponentCount += 1;
    if (voxelCount > mainSize) {
      mainSize = voxelCount;
      mainSeed = seedCellIndex;
    }
  });
  if (connectedComponentCount <= 1) {
    return { connectedComponentCount, looseGrid: null };
  }
  const looseGrid = grid.clone();
  findConnectedRegion(grid.occupancy.slice(), mainSeed, (wordIndex, mask) =>
    looseGrid.writeWord(wordIndex, mask, 0),
  );
  return { connectedComponentCount, looseGrid };
}

/**
 * Returns the components of a solid other than the largest, or null if there are none.
 * @param {import('../solid/evaluateExpression').Solid} solid
 * @returns {{ matrix: null, mesh: import('../solid/primitiveMeshes').ShadedMesh }[] | null} display parts
 */
export function listLooseParts({ shells }) {
  const looseShells = shells
    .filter(({ volume }) => volume > 0)
    .sort((a, b) => b.volume - a.volume)
    .slice(1);
  return looseShells.length > 0
    ? looseShells.map(shell => ({ matrix: null, mesh: addNormals(shell) }))
    : null;
}
