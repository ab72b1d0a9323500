import { MathUtils, PerspectiveCamera } from 'three';
import { COUNTDOWN_STEP_MS } from '../../../maze/run/RunController';
import { BACKDROP_RADIUS } from './createSurroundings';
import { dampAngle, dampValue, getHeadingYaw, wrapAngle } from './motion';

const { clamp, degToRad, lerp, radToDeg } = MathUtils;

const TOP_DOWN = { pitch: degToRad(60), fov: 30 };
const FIRST_PERSON = { pitch: 0, distance: 0.3, eyeY: 0.58 };
const HORIZONTAL_FOV = degToRad(70);
/** Points per cell. A maze that does not fit at the minimum is followed. */
const MIN_CELL_SIZE = 33;
const FOLLOWING_CELL_SIZE = 44;
const MAX_CELL_SIZE = 84;
/** The border and a margin, in cells. */
const PADDING_CELLS = 2.5;

/** Keeps a view of `visibleLength` cells inside the padded grid, centred on `coordinate` if it can be. */
function clampToGrid(coordinate, gridLength, visibleLength) {
  const center = (gridLength - 1) / 2;
  const slack = Math.max(0, (gridLength + PADDING_CELLS - visibleLength) / 2);
  return clamp(coordinate, center - slack, center + slack);
}

/**
 * Shows the whole maze during the countdown, and then follows the hero from above or from the
 * hero's eyes. `frame.viewport` is `{ width, height, top, bottom }`, where `top` and `bottom` are
 * the heights that the controls cover.
 */
export class RunCamera {
  constructor(layout) {
    this.layout = layout;
    this.camera = new PerspectiveCamera();
    // `manual` stops the Canvas from recomputing the projection when it is resized.
    this.camera.manual = true;
    this.topDownView = null;
    this.firstPersonWeight = 0;
    this.headingYaw = 0;
    this.yaw = 0;
  }

  getTopDownView(
    { viewport, position, finishedSeconds, motionScale },
    isOverview,
  ) {
    const { width, height } = this.layout;
    const freeDepth =
      (viewport.height - viewport.top - viewport.bottom) /
      Math.sin(TOP_DOWN.pitch);
    const fittedSize = Math.min(
      viewport.width / (width + PADDING_CELLS),
      freeDepth / (height + PADDING_CELLS),
      MAX_CELL_SIZE,
    );
    if (finishedSeconds !== null && motionScale > 0) {
      return { ...position, cellSize: MAX_CELL_SIZE };
    }
    const cellSize =
      isOverview || fittedSize >= MIN_CELL_SIZE
        ? Math.max(fittedSize, 1)
        : FOLLOWING_CELL_SIZE;
    return {
      x: clampToGrid(position.x, width, viewport.width / cellSize),
      y: clampToGrid(position.y, height, freeDepth / cellSize),
      cellSize,
    };
  }

  update(frame) {
    const { timeMs, finishedSeconds, isFirstPerson, simulation } = frame;
    const isOverview = timeMs < -COUNTDOWN_STEP_MS;
    const target = this.getTopDownView(frame, isOverview);
    const view = this.topDownView ?? target;
    this.topDownView = {
      x: dampValue(view.x, target.x, 7, frame),
      y: dampValue(view.y, target.y, 7, frame),
      cellSize: dampValue(view.cellSize, target.cellSize, 5, frame),
    };
    const isAtEyeLevel =
      isFirstPerson && !isOverview && finishedSeconds === null;
    this.firstPersonWeight = dampValue(
      this.firstPersonWeight,
      Number(isAtEyeLevel),
      8,
      frame,
    );
    // A camera looks along its -Z axis.
    const headingYaw = getHeadingYaw(simulation.heading) + Math.PI;
    this.headingYaw = dampAngle(this.headingYaw, headingYaw, 13, frame);
    this.yaw = wrapAngle(this.headingYaw) * this.firstPersonWeight;
    this.applyPose(frame);
  }

  applyPose({ viewport, position }) {
    const { camera, topDownView, firstPersonWeight: weight } = this;
    const { width, height, top, bottom } = viewport;
    const topDownDistance =
      height / topDownView.cellSize / 2 / Math.tan(degToRad(TOP_DOWN.fov / 2));
    const distance =
      topDownDistance ** (1 - weight) * FIRST_PERSON.distance ** weight;
    const firstPersonFov = radToDeg(
      2 * Math.atan((Math.tan(HORIZONTAL_FOV / 2) * height) / width),
    );
    // The pitch changes last and the target first, so that the camera descends between the walls.
    const targetWeight = 1 - (1 - weight) ** 3;
    camera.position.set(
      lerp(topDownView.x, position.x, targetWeight),
      FIRST_PERSON.eyeY * weight,
      lerp(topDownView.y, position.y, targetWeight),
    );
    camera.rotation.set(
      -lerp(TOP_DOWN.pitch, FIRST_PERSON.pitch, weight ** 4),
      this.yaw,
      0,
      'YXZ',
    );
    camera.translateZ(distance);
    camera.fov = lerp(TOP_DOWN.fov, clamp(firstPersonFov, 70, 108), weight);
    // Android's depth buffer has 16 bits, so the near plane is as far away as it can be.
    camera.near = distance * lerp(0.6, 0.25, weight);
    camera.far = distance + 2 * BACKDROP_RADIUS;
    camera.setViewOffset(
      width,
      height,
      0,
      ((bottom - top) / 2) * (1 - weight),
      width,
      height,
    );
  }
}
