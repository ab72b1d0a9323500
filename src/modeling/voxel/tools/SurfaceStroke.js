import { getRayPoint, raycastGrid } from '../raycast';
import { createBox } from './boxes';

const SAMPLE_SPACING_CELLS = 0.4;
const MAX_SAMPLES_PER_MOVE = 256;
/** A pointer that stays this near its first point is a tap, and edits one voxel. */
const TAP_RADIUS_CELLS = 0.25;

function interpolateVector(start, end, fraction) {
  return start.map((value, axis) => value + (end[axis] - value) * fraction);
}

/**
 * Visits the voxels that the pointer passes over. Rays are cast against the model as it was when
 * the stroke began, so removing a voxel never exposes the next one to the same stroke.
 */
export class SurfaceStroke {
  constructor(grid, target, ray, editCell) {
    this.initialSurface = { occupancy: grid.occupancy.slice() };
    this.editCell = editCell;
    this.ray = { origin: [...ray.origin], direction: [...ray.direction] };
    this.distance = target.distance;
    this.isDragging = false;
    this.cell = null;
    this.visitRay(ray);
  }

  moveToRay(ray) {
    const distance = Math.max(
      this.distance,
      raycastGrid(this.initialSurface, ray)?.distance ?? 0,
    );
    const start = getRayPoint(this.ray, distance);
    const travel = Math.hypot(
      ...getRayPoint(ray, distance).map((value, axis) => value - start[axis]),
    );
    if (!(travel > (this.isDragging ? 0 : TAP_RADIUS_CELLS))) {
      return;
    }
    this.isDragging = true;
    const sampleCount = Math.min(
      Math.ceil(travel / SAMPLE_SPACING_CELLS),
      MAX_SAMPLES_PER_MOVE,
    );
    for (let sample = 1; sample <= sampleCount; sample++) {
      this.visitRay({
        origin: interpolateVector(
          this.ray.origin,
          ray.origin,
          sample / sampleCount,
        ),
        direction: interpolateVector(
          this.ray.direction,
          ray.direction,
          sample / sampleCount,
        ),
      });
    }
    this.ray = { origin: [...ray.origin], direction: [...ray.direction] };
  }

  visitRay(ray) {
    const hit = raycastGrid(this.initialSurface, ray);
    this.cell = hit ? hit.cell : null;
    if (hit) {
      this.distance = hit.distance;
      this.editCell(hit.cell);
    }
  }

  getBox() {
    return this.cell && createBox(this.cell);
  }
}
