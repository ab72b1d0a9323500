import { mixColors } from '../../../shapes/mixColors';
import { SIDES } from '../skull';

const GOLDEN_ANGLE = 2.39996;

export const createSheen = hair => [hair, mixColors(hair, '#E8C8FF', 0.035)];

/** Covers the crown and the back of the skull. */
export function addScalp(batch, color) {
  batch.addBox(color, {
    size: [1.68, 1.3, 1.36],
    radius: 0.62,
    position: [0, 0.17, -0.09],
  });
}

/** An ellipsoid lock of hair at `position`, rolled by `roll` and turned to follow the skull. */
export function addLock(batch, color, position, [width, height], roll) {
  batch.addSphere(color, {
    radius: width,
    scale: [1, height / width, 0.22 / width],
    position,
    rotation: [-0.45, position[0] * 0.85, roll],
  });
}

export function addCentreParting(batch, color) {
  SIDES.forEach(side =>
    addLock(batch, color, [side * 0.37, 0.46, 0.39], [0.47, 0.25], -side * 0.5),
  );
}

export function addSideParting(batch, color) {
  addLock(batch, color, [-0.12, 0.57, 0.42], [0.58, 0.27], 0.22);
  addLock(batch, color, [-0.52, 0.38, 0.36], [0.35, 0.18], 0.9);
  addLock(batch, color, [0.54, 0.42, 0.34], [0.36, 0.19], -0.85);
}

/** Returns `count` evenly spread points on the unit sphere, from its top down to `minY`. */
export function listSpherePoints(count, minY) {
  return Array.from({ length: count }, (_, index) => {
    const y = 1 - ((1 - minY) * (index + 0.5)) / count;
    const ringRadius = Math.sqrt(1 - y * y);
    const angle = index * GOLDEN_ANGLE;
    return [Math.sin(angle) * ringRadius, y, Math.cos(angle) * ringRadius];
  });
}
