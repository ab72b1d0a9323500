import { getRayPoint } from '../raycast';
import { createBox } from './boxes';
import { PlaneCursor } from './PlaneCursor';

/** Below this squared sine between ray and normal, the normal is too foreshortened to drag along. */
const MIN_SQUARED_SINE = 0.1;

/** Drags out a rectangle, one cell thick, on the plane of the first face touched. */
export class RectangleStroke {
  constructor(target) {
    this.cursor = new PlaneCursor(target);
    this.firstCell = this.cursor.cell;
  }

  moveToRay(ray) {
    this.cursor.moveToRay(ray);
  }

  getBox() {
    return createBox(this.firstCell, this.cursor.cell);
  }
}

/** Stretches a rectangle along its normal, by as many cells as the pointer travels that way. */
export class ExtrudeStroke {
  /** @param {{ box: import('./boxes').Box, axis: number, sign: number }} base */
  constructor(base, target, ray) {
    this.base = base;
    this.distance = target.distance;
    this.anchor = getRayPoint(ray, target.distance);
    this.isFaceOn =
      1 - (ray.direction[base.axis] / Math.hypot(...ray.direction)) ** 2 <
      MIN_SQUARED_SINE;
    this.layerCount = 0;
  }

  moveToRay(ray) {
    const travel = this.isFaceOn
      ? this.measureScreenTravel(ray)
      : this.measureNormalTravel(ray);
    if (Number.isFinite(travel)) {
      this.layerCount = Math.max(0, Math.round(travel));
    }
  }

  measureScreenTravel(ray) {
    const point = getRayPoint(ray, this.distance);
    return Math.hypot(...point.map((value, axis) => value - this.anchor[axis]));
  }

  /** Returns the signed offset of the point on the anchor's normal that is nearest to the ray. */
  measureNormalTravel(ray) {
    const { axis: normalAxis, sign } = this.base;
    let projection = 0;
    let squaredSpeed = 0;
    for (let axis = 0; axis < 3; axis++) {
      if (axis !== normalAxis) {
        projection +=
          (this.anchor[axis] - ray.origin[axis]) * ray.direction[axis];
        squaredSpeed += ray.direction[axis] ** 2;
      }
    }
    const point = getRayPoint(ray, projection / squaredSpeed);
    return (point[normalAxis] - this.anchor[normalAxis]) * sign;
  }

  getBox() {
    const { box, axis, sign } = this.base;
    const min = [...box.min];
    const max = [...box.max];
    (sign > 0 ? max : min)[axis] += sign * this.layerCount;
    return { min, max };
  }
}
