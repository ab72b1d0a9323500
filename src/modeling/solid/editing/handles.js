import { Vector2, Vector3 } from 'three';
import { ScreenProjection } from './ScreenProjection';
import { getNodesBox, getSelectionBox } from './selectionBox';
import { AXES, createAxisVector } from './transforms';

/** A handle takes touches within this distance, which makes a target of 52 pt. */
export const HANDLE_RADIUS_PT = 26;
export const RING_RADIUS_PT = 88;
/** The fourth resize handle, after those of the three axes. */
export const UNIFORM_HANDLE_INDEX = 3;

const FACE_CLEARANCE_PT = 30;
const MIN_HANDLE_SPACING_PT = 48;
/** Keeps the handles of a small shape off it and off each other. */
const MIN_CENTER_DISTANCE_PT = 64;
/** An axis that points this nearly at the viewer cannot be dragged along. */
const MAX_VIEW_ALIGNMENT = 0.96;

/**
 * @typedef {object} Handle
 * @property {number} index the scene axis that it changes, or UNIFORM_HANDLE_INDEX
 * @property {Vector2} point its centre on the screen
 * @property {Vector2} screenDirection the unit direction in which a drag increases its value
 * @property {number} pointsPerUnit the drag, in points, of one millimetre or one radian
 * @property {Vector3} direction the scene direction that it moves along or turns about
 */

function createAxisHandle(projection, center, index, edge) {
  const direction = projection.orientDirection(edge.direction);
  if (Math.abs(direction.dot(projection.backward)) > MAX_VIEW_ALIGNMENT) {
    return null;
  }
  const step = projection.projectDirection(center, direction);
  const pointsPerUnit = step.length();
  const screenDirection = step.normalize();
  const distance = Math.max(
    (edge.lengthMm / 2) * pointsPerUnit + FACE_CLEARANCE_PT,
    MIN_CENTER_DISTANCE_PT,
  );
  const point = projection
    .projectPoint(center)
    .addScaledVector(screenDirection, distance);
  return { index, point, screenDirection, pointsPerUnit, direction };
}

function listMoveHandles(projection, nodes) {
  const box = getNodesBox(nodes);
  const center = box.getCenter(new Vector3());
  const size = box.getSize(new Vector3());
  return AXES.map(axis =>
    createAxisHandle(projection, center, axis, {
      direction: createAxisVector(axis),
      lengthMm: size.getComponent(axis),
    }),
  );
}

/** Sits at the upper right. Its unit is one millimetre of the longest edge. */
function createUniformHandle(projection, { center, edges }) {
  const screenDirection = new Vector2(0.8, -0.6);
  const extent = edges.reduce(
    (sum, { direction, lengthMm }) =>
      sum +
      (lengthMm / 2) *
        Math.abs(
          projection.projectDirection(center, direction).dot(screenDirection),
        ),
    0,
  );
  const distance = Math.max(
    extent + FACE_CLEARANCE_PT,
    MIN_CENTER_DISTANCE_PT * 1.4,
  );
  return {
    index: UNIFORM_HANDLE_INDEX,
    point: projection
      .projectPoint(center)
      .addScaledVector(screenDirection, distance),
    screenDirection,
    pointsPerUnit: projection.getPointsPerMm(center) / 2,
  };
}

function listResizeHandles(projection, nodes) {
  const box = getSelectionBox(nodes);
  return [
    ...box.edges.map((edge, axis) =>
      createAxisHandle(projection, box.center, axis, edge),
    ),
    createUniformHandle(projection, box),
  ];
}

/** Each handle sits on its ring, between the two other axes, on the side of the viewer. */
function listRotateHandles(projection, nodes) {
  const { center } = getSelectionBox(nodes);
  const radiusMm = RING_RADIUS_PT / projection.getPointsPerMm(center);
  return AXES.map(axis => {
    const direction = createAxisVector(axis);
    const radial = AXES.filter(other => other !== axis)
      .reduce(
        (sum, other) =>
          sum.add(projection.orientDirection(createAxisVector(other))),
        new Vector3(),
      )
      .normalize();
    const position = center.clone().addScaledVector(radial, radiusMm);
    const tangent = direction.clone().cross(radial);
    return {
      index: axis,
      point: projection.projectPoint(position),
      screenDirection: projection
        .projectDirection(position, tangent)
        .normalize(),
      pointsPerUnit: RING_RADIUS_PT,
      direction,
    };
  });
}

const HANDLE_FACTORIES = {
  move: listMoveHandles,
  resize: listResizeHandles,
  rotate: listRotateHandles,
};

/**
 * A screen rectangle. `corner` is the inner point of a covered region at its upper right.
 * @typedef {{ x: number, y: number }} Point
 * @typedef {{ min: Point, max: Point, corner?: Point }} HandleArea
 */

function constrainPoint(point, { min, max, corner }) {
  point.clamp(min, max);
  if (corner && point.x > corner.x && point.y < corner.y) {
    if (point.x - corner.x < corner.y - point.y) {
      point.setX(corner.x);
    } else {
      point.setY(corner.y);
    }
  }
}

/** Slides `point` sideways, away from the nearer edge, until it is clear of `handles`. */
function separatePoint(point, handles, { min, max }) {
  const step = point.x > (min.x + max.x) / 2 ? -2 : 2;
  const isTooClose = handle =>
    handle.point.distanceTo(point) < MIN_HANDLE_SPACING_PT;
  while (handles.some(isTooClose)) {
    point.x += step;
  }
}

/**
 * Lays out the handles of the selected `nodes`. They keep their size at any zoom, and stay inside
 * `area`, so that they can be reached when the shape is larger than the screen.
 * @param {'move' | 'resize' | 'rotate'} mode
 * @param {HandleArea} area
 * @returns {Handle[]}
 */
export function listHandles(mode, nodes, camera, area) {
  if (nodes.length === 0) {
    return [];
  }
  const projection = new ScreenProjection(camera);
  const handles = HANDLE_FACTORIES[mode](projection, nodes).filter(Boolean);
  handles.forEach(({ point }, index) => {
    constrainPoint(point, area);
    separatePoint(point, handles.slice(0, index), area);
  });
  return handles;
}

export function findHandle(handles, screenPoint) {
  const getDistance = ({ point }) => point.distanceTo(screenPoint);
  return handles
    .filter(handle => getDistance(handle) <= HANDLE_RADIUS_PT)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}
