import { scaleProgress } from '../steps';
import { decodeVoxelRuns } from '../voxel/voxelRuns';
import { buildSceneSolid } from './buildSceneSolid';
import { buildSolidSurface } from './buildSolidSurface';
import { buildVoxelSurface } from './buildVoxelSurface';
import { writeStl } from './writeStl';

function* exportVoxels(scene, scale) {
  const grid = decodeVoxelRuns(scene.voxelRuns);
  const mesh = yield* scaleProgress(buildVoxelSurface(grid, scale), 0, 0.6);
  return yield* scaleProgress(writeStl(mesh), 0.6, 1);
}

/** @param {Generator<number, import('../solid/evaluateExpression').Solid>} solidSteps */
export function* exportSolid(solidSteps, scale) {
  const solid = yield* scaleProgress(solidSteps, 0, 0.9);
  const mesh = yield* scaleProgress(buildSolidSurface(solid, scale), 0.9, 0.95);
  return yield* scaleProgress(writeStl(mesh), 0.95, 1);
}

/**
 * Exports a scene of any module as binary STL in short steps. To cancel, call `return()`.
 * @returns {Generator<number, Uint8Array>} yields progress from 0 to 1, and returns the file
 * @throws {import('./ExportError').ExportError} from `next()`
 */
export function* createStlExport(scene) {
  const scale = scene.exportScale ?? 1;
  return yield* scene.module === 'blocker'
    ? exportVoxels(scene, scale)
    : exportSolid(buildSceneSolid(scene), scale);
}

/** Runs a generator to its end without pausing, for callers that have no screen to update. */
export function runAllSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
