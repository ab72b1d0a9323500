import { Euler, Matrix4, Quaternion, Vector3 } from 'three';
import {
  getBoxTemplate,
  getCylinderTemplate,
  getLatheTemplate,
  getPrismTemplate,
  getSphereTemplate,
  getTorusTemplate,
} from './shapeTemplates';

const FULL_TURN = 2 * Math.PI;
const ZERO = [0, 0, 0];

const translation = new Vector3();
const scaling = new Vector3();
const euler = new Euler();
const quaternion = new Quaternion();

/** Rotation order is YXZ: roll, then pitch, then yaw. */
function composeMatrix({ position = ZERO, rotation = ZERO, scale = 1 }, size) {
  if (Array.isArray(scale)) {
    scaling.fromArray(scale);
  } else {
    scaling.setScalar(scale);
  }
  if (size) {
    scaling.multiply(translation.fromArray(size));
  }
  euler.set(rotation[0], rotation[1], rotation[2], 'YXZ');
  return new Matrix4().compose(
    translation.fromArray(position),
    quaternion.setFromEuler(euler),
    scaling,
  );
}

/**
 * Collects coloured shapes as `{ template, color, matrix }`, to be drawn or printed.
 * Every `options` accepts `position`, `rotation` (radians) and a positive `scale`.
 * `color` is a hex string or a [bottom, top] gradient. `detail` multiplies segment counts.
 */
export class ShapeList {
  constructor({ detail = 1 } = {}) {
    this.detail = detail;
    this.shapes = [];
    this.groupMatrix = new Matrix4();
  }

  getSegmentCount(radius) {
    return Math.round(Math.max(6, Math.sqrt(radius) * 18) * this.detail);
  }

  getShapeMatrix(options, size) {
    return composeMatrix(options, size).premultiply(this.groupMatrix);
  }

  addTemplate(template, color, options, size) {
    const matrix = this.getShapeMatrix(options, size);
    this.shapes.push({ template, color, matrix });
  }

  /** Applies `transform` to the shapes that `addShapes` adds. */
  addGroup(transform, addShapes) {
    const parentMatrix = this.groupMatrix;
    this.groupMatrix = composeMatrix(transform).premultiply(parentMatrix);
    addShapes();
    this.groupMatrix = parentMatrix;
  }

  /** Centred on `position`; `radius` rounds the edges. */
  addBox(color, options) {
    const { size, radius = Math.min(0.05, Math.min(...size) / 3) } = options;
    const stepCount = Math.ceil(Math.sqrt(radius) * 4 * this.detail);
    this.addTemplate(getBoxTemplate(stepCount, size, radius), color, options);
  }

  /** Centred on `position`. */
  addSphere(color, options) {
    const { radius, isHemisphere = false } = options;
    const template = getSphereTemplate(
      this.getSegmentCount(radius),
      isHemisphere,
    );
    this.addTemplate(template, color, options, [radius, radius, radius]);
  }

  /** Stands on `position`. `taper` is the top radius over `radius`; 0 gives a cone. */
  addCylinder(color, options) {
    const { radius, height, taper = 1 } = options;
    const template = getCylinderTemplate(this.getSegmentCount(radius), taper);
    this.addTemplate(template, color, options, [radius, height, radius]);
  }

  /** A cylinder with a rounded upper edge and no underside, standing on `position`. */
  addDisc(color, options) {
    const { radius, height } = options;
    const bevel = Math.min(0.1, height / 2, radius / 3);
    const profile = [
      [radius, 0],
      [radius, height - bevel],
      [radius - bevel, height],
      [0, height],
    ];
    this.addLathe(color, { ...options, profile });
  }

  /** Revolves `profile`, a bottom-to-top list of [radius, y], about Y. `detail` multiplies its segment count. */
  addLathe(color, options) {
    const { profile, startAngle = 0, arc = FULL_TURN, detail = 1 } = options;
    const radius = Math.max(...profile.map(point => point[0]));
    const count = Math.ceil(
      (this.getSegmentCount(radius) * detail * arc) / FULL_TURN,
    );
    const template = getLatheTemplate(count, profile, startAngle, arc);
    this.addTemplate(template, color, options);
  }

  /** Faces +Z; `arc` sweeps anticlockwise from +X. */
  addTorus(color, options) {
    const { radius, tubeRadius, arc = FULL_TURN } = options;
    const count = (this.getSegmentCount(radius) * 1.3 * arc) / FULL_TURN;
    const template = getTorusTemplate(
      Math.max(4, Math.ceil(count)),
      this.getSegmentCount(tubeRadius),
      tubeRadius / radius,
      arc,
    );
    this.addTemplate(template, color, options, [radius, radius, radius]);
  }

  /** Extrudes the XY polygon `outline` by `depth`, centred in Z. */
  addPrism(color, options) {
    const { outline, depth } = options;
    this.addTemplate(getPrismTemplate(outline), color, options, [1, 1, depth]);
  }

  /** A cylinder between the points `from` and `to`. */
  addRod(color, { from, to, radius, taper }) {
    const [x, y, z] = to.map((value, axis) => value - from[axis]);
    const height = Math.hypot(x, y, z);
    const rotation = [Math.acos(y / height), Math.atan2(x, z), 0];
    this.addCylinder(color, {
      radius,
      height,
      taper,
      position: from,
      rotation,
    });
  }
}
