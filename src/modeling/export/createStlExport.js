import { decodeVoxelRuns } from '../voxel/voxelRuns';
import { buildVoxelSurface } from './buildVoxelSurface';
import { writeStl } from './writeStl';

const SURFACE_PROGRESS_SHARE = 0.6;

function* scaleProgress(steps, start, end) {
  let step = steps.next();
  while (!step.done) {
    yield start + (end - start) * step.value;
    step = steps.next();
  }
  return step.value;
}

/**
 * Exports a scene as binary STL in short steps. To cancel, stop calling `next()`.
 * @returns {Generator<number, Uint8Array>} yields progress from 0 to 1, and returns the file
 * @throws {import('./ExportError').ExportError} from `next()`
 */
export function* createStlExport(scene) {
  const surfaceSteps = buildVoxelSurface(
    decodeVoxelRuns(scene.voxelRuns),
    scene.exportScale ?? 1,
  );
  const mesh = yield* scaleProgress(surfaceSteps, 0, SURFACE_PROGRESS_SHARE);
  return yield* scaleProgress(writeStl(mesh), SURFACE_PROGRESS_SHARE, 1);
}

/** Runs a generator to its end without pausing, for callers that have no screen to update. */
export function runAllSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
