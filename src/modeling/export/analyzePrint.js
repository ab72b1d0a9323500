import { measurePositions } from '../solid/bounds';
import { decodeVoxelRuns } from '../voxel/voxelRuns';
import { buildSceneSolid } from './buildSceneSolid';
import { validateVoxelCount } from './buildVoxelSurface';
import { listLooseParts, findLooseParts } from './looseParts';

function analyzeVoxels(grid) {
  validateVoxelCount(grid);
  const { connectedComponentCount, looseGrid } = findLooseParts(grid);
  return {
    bounds: grid.getBounds(),
    connectedComponentCount,
    looseParts: looseGrid,
  };
}

/**
 * Measures what `createStlExport` would print, in the scene's axes at scale 1, after holes are cut.
 * `looseParts` is everything but the main body: a VoxelGrid for Blocker, display parts for
 * the other modules, or null. It does not yield for Blocker.
 * @returns {Generator<number, { bounds: import('../solid/bounds').Bounds,
 *   connectedComponentCount: number, looseParts: object | null }>}
 * @throws {import('./ExportError').ExportError} from `next()`
 */
export function* analyzePrint(scene) {
  if (scene.module === 'blocker') {
    return analyzeVoxels(decodeVoxelRuns(scene.voxelRuns));
  }
  const solid = yield* buildSceneSolid(scene);
  return {
    bounds: measurePositions(solid.positions),
    connectedComponentCount: solid.connectedComponentCount,
    looseParts: listLooseParts(solid),
  };
}
