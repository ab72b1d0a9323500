import { GRID_SIZE } from '../gridLayout';
import { getRayPoint } from '../raycast';
import { getAdjacentCell } from './targets';

/** How far past a cell's edge the pointer must go to leave it, so that a shaky tap stays a tap. */
const HYSTERESIS_CELLS = 0.2;
/** Below this sine of the angle between ray and plane, one pixel would cross many cells. */
const MIN_INCIDENCE = 0.06;

/** Follows a pointer through the layer of cells in front of the face on which a stroke began. */
export class PlaneCursor {
  constructor(target) {
    this.axis = target.axis;
    this.planeCoordinate = target.cell[target.axis] + (target.sign > 0 ? 1 : 0);
    /** The current cell, which may be outside the grid. */
    this.cell = getAdjacentCell(target);
  }

  /** Moves `cell` under the ray. A ray that misses the plane leaves it where it is. */
  moveToRay(ray) {
    const speed = ray.direction[this.axis];
    const distance = (this.planeCoordinate - ray.origin[this.axis]) / speed;
    if (
      !(
        distance > 0 &&
        Math.abs(speed) >= MIN_INCIDENCE * Math.hypot(...ray.direction)
      )
    ) {
      return;
    }
    const point = getRayPoint(ray, distance);
    this.cell = this.cell.map((value, axis) => {
      const isNearCell =
        Math.abs(point[axis] - value - 0.5) < 0.5 + HYSTERESIS_CELLS;
      if (axis === this.axis || isNearCell) {
        return value;
      }
      return Math.max(
        -GRID_SIZE,
        Math.min(2 * GRID_SIZE, Math.floor(point[axis])),
      );
    });
  }
}
