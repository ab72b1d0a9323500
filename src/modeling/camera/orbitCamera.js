/**
 * Pure functions over an orbit camera. Scene coordinates are millimetres with Y up. Screen
 * coordinates are points from the viewport's top left corner.
 *
 * @typedef {[number, number, number]} Vector
 * @typedef {{ min: Vector, max: Vector }} Bounds
 * @typedef {{ width: number, height: number }} Size
 * @typedef {object} Pose
 * @property {Vector} target The orbit centre.
 * @property {number} yaw Radians about Y; 0 views from +Z (Front), π/2 from +X (Right).
 * @property {number} pitch Radians above the horizon, in [-π/2, π/2].
 * @property {number} distance From the camera to `target`.
 * @property {number} screenOffsetY Points by which `target` appears below the viewport's centre.
 */

const HALF_FIELD_OF_VIEW_TANGENT = Math.tan((12 * Math.PI) / 180);
const ORBIT_RADIANS_PER_POINT = 0.009;
const FRAME_FILL_FRACTION = 0.88;
const MIN_NEAR_FRACTION = 0.1;

export const THREE_QUARTER_ANGLES = { yaw: 0.56, pitch: 0.6 };

export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Returns the equivalent of `angle` in [-π, π]. */
export function normalizeAngle(angle) {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

export function getDotProduct(a, b) {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function addScaledVector(base, vector, scale) {
  return base.map((value, axis) => value + vector[axis] * scale);
}

function getCorners({ min, max }) {
  return [0, 1, 2, 3, 4, 5, 6, 7].map(index => [
    index % 2 === 0 ? min[0] : max[0],
    index % 4 < 2 ? min[1] : max[1],
    index < 4 ? min[2] : max[2],
  ]);
}

/** The field of view spans the shorter side, so a phone and a tablet show the same content. */
function getFocalLength({ width, height }) {
  return Math.min(width, height) / 2 / HALF_FIELD_OF_VIEW_TANGENT;
}

/** Derives the axes from the angles alone, so they stay defined when looking straight down. */
export function getCameraBasis({ yaw, pitch }) {
  const sinYaw = Math.sin(yaw);
  const cosYaw = Math.cos(yaw);
  const sinPitch = Math.sin(pitch);
  const cosPitch = Math.cos(pitch);
  return {
    right: [cosYaw, 0, -sinYaw],
    up: [-sinYaw * sinPitch, cosPitch, -cosYaw * sinPitch],
    backward: [sinYaw * cosPitch, sinPitch, cosYaw * cosPitch],
  };
}

export function getCameraPosition(pose) {
  return addScaledVector(
    pose.target,
    getCameraBasis(pose).backward,
    pose.distance,
  );
}

/** Returns `point` relative to `pose.target`, along the camera's right, up and backward axes. */
function toViewSpace(pose, point) {
  const { right, up, backward } = getCameraBasis(pose);
  const offset = addScaledVector(point, pose.target, -1);
  return [right, up, backward].map(axis => getDotProduct(offset, axis));
}

function getOffsetFromTarget(pose, size, { x, y }) {
  return { x: x - size.width / 2, y: y - size.height / 2 - pose.screenOffsetY };
}

/** Returns the ray through a screen point, with a unit direction. */
export function getRay(pose, size, screenPoint) {
  const { right, up, backward } = getCameraBasis(pose);
  const { x, y } = getOffsetFromTarget(pose, size, screenPoint);
  const focalLength = getFocalLength(size);
  const length = Math.hypot(x, y, focalLength);
  return {
    origin: getCameraPosition(pose),
    direction: right.map(
      (_, axis) =>
        (right[axis] * x - up[axis] * y - backward[axis] * focalLength) /
        length,
    ),
  };
}

/** Returns the screen point of a scene point; the inverse of `getRay`. */
export function projectPoint(pose, size, point) {
  const [x, y, z] = toViewSpace(pose, point);
  const scale = getFocalLength(size) / (pose.distance - z);
  return {
    x: size.width / 2 + x * scale,
    y: size.height / 2 + pose.screenOffsetY - y * scale,
  };
}

/** Returns a frustum whose near and far planes enclose `bounds` tightly, for 16-bit depth buffers. */
export function getFrustum(pose, size, bounds) {
  const depths = getCorners(bounds).map(
    corner => pose.distance - toViewSpace(pose, corner)[2],
  );
  const near = Math.max(
    Math.min(...depths) - 1,
    pose.distance * MIN_NEAR_FRACTION,
  );
  const scale = near / getFocalLength(size);
  return {
    left: (-size.width / 2) * scale,
    right: (size.width / 2) * scale,
    top: (size.height / 2 + pose.screenOffsetY) * scale,
    bottom: (-size.height / 2 + pose.screenOffsetY) * scale,
    near,
    far: Math.max(...depths, near) + 1,
  };
}

/** Orbits so that the near side of the model follows a drag of (`deltaX`, `deltaY`) points. */
export function orbitPose(pose, deltaX, deltaY) {
  return {
    ...pose,
    yaw: pose.yaw - deltaX * ORBIT_RADIANS_PER_POINT,
    pitch: clampNumber(
      pose.pitch + deltaY * ORBIT_RADIANS_PER_POINT,
      -Math.PI / 2,
      Math.PI / 2,
    ),
  };
}

/** Moves the scene by (`deltaX`, `deltaY`) points, measured at the target's depth. */
export function panPose(pose, size, deltaX, deltaY) {
  const { right, up } = getCameraBasis(pose);
  const scale = pose.distance / getFocalLength(size);
  const target = addScaledVector(pose.target, right, -deltaX * scale);
  return { ...pose, target: addScaledVector(target, up, deltaY * scale) };
}

/** Magnifies by `factor`, keeping the scene under `anchorPoint` stationary. */
export function zoomPose(pose, size, factor, anchorPoint) {
  const { x, y } = getOffsetFromTarget(pose, size, anchorPoint);
  const centered = panPose(pose, size, -x, -y);
  return panPose({ ...centered, distance: pose.distance / factor }, size, x, y);
}

/**
 * Keeps the angles and fits `bounds` between `insets.top` and `insets.bottom`. The optional
 * `insets.corner` is the size of a top corner to keep clear, by whichever fit is larger.
 */
export function framePose(pose, size, { top, bottom, corner }, bounds) {
  if (!corner) {
    return fitPose(pose, size, { top, bottom, side: 0 }, bounds);
  }
  const [below, beside] = [
    { top: top + corner.height, bottom, side: 0 },
    { top, bottom, side: corner.width },
  ].map(insets => fitPose(pose, size, insets, bounds));
  return below.distance < beside.distance ? below : beside;
}

function fitPose(pose, size, insets, bounds) {
  const centered = {
    ...pose,
    target: bounds.min.map((value, axis) => (value + bounds.max[axis]) / 2),
    screenOffsetY: (insets.top - insets.bottom) / 2,
  };
  const visibleHeight = Math.max(
    size.height - insets.top - insets.bottom,
    size.height / 8,
  );
  const visibleWidth = Math.max(size.width - 2 * insets.side, size.width / 8);
  const scale = (2 * getFocalLength(size)) / FRAME_FILL_FRACTION;
  const distances = getCorners(bounds).map(corner => {
    const [x, y, z] = toViewSpace(centered, corner);
    return (
      z +
      scale * Math.max(Math.abs(x) / visibleWidth, Math.abs(y) / visibleHeight)
    );
  });
  return { ...centered, distance: Math.max(...distances) };
}

/** Interpolates yaw along the shorter arc, and distance geometrically. */
export function interpolatePose(start, end, progress) {
  const interpolate = (from, to) => from + (to - from) * progress;
  return {
    target: start.target.map((value, axis) =>
      interpolate(value, end.target[axis]),
    ),
    yaw: start.yaw + normalizeAngle(end.yaw - start.yaw) * progress,
    pitch: interpolate(start.pitch, end.pitch),
    distance: start.distance * (end.distance / start.distance) ** progress,
    screenOffsetY: interpolate(start.screenOffsetY, end.screenOffsetY),
  };
}
