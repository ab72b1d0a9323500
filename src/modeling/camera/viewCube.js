import { getCameraBasis, getDotProduct, normalizeAngle } from './orbitCamera';

const QUARTER_TURN = Math.PI / 2;
const ANGLE_TOLERANCE = 0.001;
const MIN_VISIBLE_COSINE = 0.02;
/** How far outside a face a tap still selects it, in half edge lengths. */
const MAX_TAP_EXTENT = 1.7;
/** The central part of a face-on view that does not select an adjacent face, likewise. */
const FACE_ON_CENTER_EXTENT = 0.88;

/** The camera angles that look straight at each face. */
export const FACE_ANGLES = {
  top: { yaw: 0, pitch: QUARTER_TURN },
  front: { yaw: 0, pitch: 0 },
  right: { yaw: QUARTER_TURN, pitch: 0 },
  back: { yaw: Math.PI, pitch: 0 },
  left: { yaw: -QUARTER_TURN, pitch: 0 },
  bottom: { yaw: 0, pitch: -QUARTER_TURN },
};

export const FACE_NAMES = Object.keys(FACE_ANGLES);

/** The face beyond each screen edge of a face-on view. */
export const ADJACENT_FACES = {
  top: { up: 'back', right: 'right', down: 'front', left: 'left' },
  front: { up: 'top', right: 'right', down: 'bottom', left: 'left' },
  right: { up: 'top', right: 'back', down: 'bottom', left: 'front' },
  back: { up: 'top', right: 'left', down: 'bottom', left: 'right' },
  left: { up: 'top', right: 'front', down: 'bottom', left: 'back' },
  bottom: { up: 'front', right: 'right', down: 'back', left: 'left' },
};

/** Returns the face that the camera looks straight at, or null in an angled view. */
export function getFaceOnName({ yaw, pitch }) {
  const faceName = FACE_NAMES.find(
    name =>
      Math.abs(pitch - FACE_ANGLES[name].pitch) < ANGLE_TOLERANCE &&
      Math.abs(normalizeAngle(yaw - FACE_ANGLES[name].yaw)) < ANGLE_TOLERANCE,
  );
  return faceName ?? null;
}

/**
 * Projects a face of the cube from -1 to 1 orthographically. `matrix` is an SVG matrix
 * [a, b, c, d, e, f] from the face's own coordinates (y down) to the screen's, about the centre.
 */
export function projectFace(faceName, angles) {
  const camera = getCameraBasis(angles);
  const face = getCameraBasis(FACE_ANGLES[faceName]);
  const projectVector = vector => [
    getDotProduct(vector, camera.right),
    -getDotProduct(vector, camera.up),
  ];
  return {
    isVisible:
      getDotProduct(face.backward, camera.backward) > MIN_VISIBLE_COSINE,
    matrix: [face.right, face.up.map(value => -value), face.backward].flatMap(
      projectVector,
    ),
  };
}

/**
 * Factors a face's projection as translate · rotate(outerAngle) · scaleY · rotate(innerAngle).
 * Android drops the skew of a view's transform, but two nested views can each apply one part.
 */
export function decomposeFaceProjection(faceName, angles) {
  const { isVisible, matrix } = projectFace(faceName, angles);
  const [a, b, c, d, x, y] = matrix;
  const scaleY = Math.max(a * d - b * c, MIN_VISIBLE_COSINE);
  const outerAngle = Math.atan2(-x, y);
  const sin = Math.sin(outerAngle);
  const cos = Math.cos(outerAngle);
  const innerAngle = Math.atan2(
    (b * cos - a * sin) / scaleY,
    a * cos + b * sin,
  );
  return { isVisible, x, y, outerAngle, scaleY, innerAngle };
}

/** Returns at most 1 for a point inside the projected face, and more with distance from it. */
function getFaceExtent([a, b, c, d, e, f], { x, y }) {
  const determinant = a * d - b * c;
  const u = (d * (x - e) - c * (y - f)) / determinant;
  const v = (a * (y - f) - b * (x - e)) / determinant;
  return Math.max(Math.abs(u), Math.abs(v));
}

function getDirection({ x, y }) {
  if (Math.abs(x) > Math.abs(y)) {
    return x > 0 ? 'right' : 'left';
  }
  return y > 0 ? 'down' : 'up';
}

/**
 * Returns the face that a tap selects, or null. `point` is relative to the cube's centre, in half
 * edge lengths. In a face-on view, the area around the face selects the adjacent faces.
 */
export function pickFace(angles, point) {
  const faceOnName = getFaceOnName(angles);
  if (faceOnName) {
    const isCentral =
      Math.max(Math.abs(point.x), Math.abs(point.y)) <= FACE_ON_CENTER_EXTENT;
    return isCentral
      ? faceOnName
      : ADJACENT_FACES[faceOnName][getDirection(point)];
  }
  const [nearest] = FACE_NAMES.map(name => ({
    name,
    ...projectFace(name, angles),
  }))
    .filter(face => face.isVisible)
    .map(face => ({
      name: face.name,
      extent: getFaceExtent(face.matrix, point),
    }))
    .sort((first, second) => first.extent - second.extent);
  return nearest.extent <= MAX_TAP_EXTENT ? nearest.name : null;
}
