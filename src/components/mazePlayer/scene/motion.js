import { MathUtils } from 'three';
import { DIRECTIONS } from '../../../maze/grid';

/** The rotation about Y that turns a model's +Z axis to the grid direction `heading`. */
export const getHeadingYaw = heading =>
  Math.atan2(DIRECTIONS[heading].x, DIRECTIONS[heading].y);

/** Returns the equivalent of `angle` in [-π, π). */
export const wrapAngle = angle =>
  MathUtils.euclideanModulo(angle + Math.PI, 2 * Math.PI) - Math.PI;

/** Eases `value` towards `target` at `rate` per second, or jumps there under reduced motion. */
export const dampValue = (value, target, rate, frame) =>
  frame.isMotionReduced
    ? target
    : MathUtils.damp(value, target, rate, frame.deltaSeconds);

/** As `dampValue`, along the shorter arc. */
export const dampAngle = (angle, target, rate, frame) =>
  dampValue(angle, angle + wrapAngle(target - angle), rate, frame);
