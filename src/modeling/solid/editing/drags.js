import { MathUtils, Plane, Quaternion, Vector2, Vector3 } from 'three';
import { clampNumber } from '../../camera/orbitCamera';
import { MAX_POSITION_MM, MAX_SIZE_MM, MIN_SIZE_MM } from '../limits';
import { UNIFORM_HANDLE_INDEX } from './handles';
import { canStretchNodes, getBasePoint, getSelectionBox } from './selectionBox';
import {
  AXES,
  createAxisVector,
  rotateNode,
  roundCoordinate,
  scaleNode,
  translateNode,
} from './transforms';

/**
 * Each factory takes the state at the start of a drag, and returns a function from the finger to
 * the changed nodes, or to null where the finger gives no position.
 *
 * @typedef {{ ray: import('three').Ray, point: { x: number, y: number } }} Pointer
 * @typedef {{ nodes: object[], start: Pointer, steps: { lengthMm: number, angleDeg: number } }} DragStart
 */

export const SNAPPED_STEPS = { lengthMm: 1, angleDeg: 15 };
export const FREE_STEPS = { lengthMm: 0.01, angleDeg: 0.1 };

/** Below this cosine a plane is nearly edge-on, and a small movement would jump a long way. */
const MIN_PLANE_FACING = 0.2;

function snapValue(value, step) {
  return roundCoordinate(Math.round(value / step) * step);
}

/** Returns the finger's travel along the handle, in the handle's unit. */
function measureTravel(handle, start, pointer) {
  return (
    new Vector2()
      .subVectors(pointer.point, start.point)
      .dot(handle.screenDirection) / handle.pointsPerUnit
  );
}

/** The height above the workplane snaps; across it the distance does, which keeps alignments. */
function moveNodes(nodes, offset, step) {
  const basePoint = getBasePoint(nodes);
  const target = new Vector3(
    basePoint.x + snapValue(offset.x, step),
    offset.y === 0 ? basePoint.y : snapValue(basePoint.y + offset.y, step),
    basePoint.z + snapValue(offset.z, step),
  ).clampScalar(-MAX_POSITION_MM, MAX_POSITION_MM);
  const snappedOffset = target.sub(basePoint);
  return nodes.map(node => translateNode(node, snappedOffset));
}

/** Slides along the workplane, or up and across in a side view, where the workplane is edge-on. */
export function createBodyDrag({ nodes, start, steps }, grabPoint) {
  const { x, y, z } = start.ray.direction;
  const horizontalAxis = Math.abs(x) > Math.abs(z) ? 0 : 2;
  const normalAxis = Math.abs(y) > MIN_PLANE_FACING ? 1 : horizontalAxis;
  const plane = new Plane().setFromNormalAndCoplanarPoint(
    createAxisVector(normalAxis),
    grabPoint,
  );
  return ({ ray }) => {
    const hit = ray.intersectPlane(plane, new Vector3());
    const offset = hit?.sub(grabPoint).setComponent(normalAxis, 0);
    return offset ? moveNodes(nodes, offset, steps.lengthMm) : null;
  };
}

function createMoveDrag({ nodes, start, steps }, handle) {
  return pointer => {
    const travelMm = measureTravel(handle, start, pointer);
    const offset = handle.direction.clone().multiplyScalar(travelMm);
    return moveNodes(nodes, offset, steps.lengthMm);
  };
}

/** An axis handle keeps the opposite face still, and the uniform handle the base point. */
function createResizeDrag({ nodes, start, steps }, handle) {
  const { edges } = getSelectionBox(nodes);
  const lengths = edges.map(edge => edge.lengthMm);
  const isUniform = handle.index === UNIFORM_HANDLE_INDEX;
  const startLength = isUniform ? Math.max(...lengths) : lengths[handle.index];
  const basePoint = getBasePoint(nodes);
  const minLength = Math.max(
    Math.min(steps.lengthMm, startLength),
    MIN_SIZE_MM,
  );
  return pointer => {
    const travelMm = measureTravel(handle, start, pointer);
    const length = clampNumber(
      snapValue(startLength + travelMm, steps.lengthMm),
      minLength,
      MAX_SIZE_MM,
    );
    if (isUniform || !canStretchNodes(nodes)) {
      const factor = clampNumber(
        length / startLength,
        Math.min(MIN_SIZE_MM / Math.min(...lengths), 1),
        MAX_SIZE_MM / Math.max(...lengths),
      );
      return nodes.map(node => scaleNode(node, factor, basePoint));
    }
    const [node] = nodes;
    const { localAxis } = edges[handle.index];
    const sizeMm = AXES.map(axis =>
      axis === localAxis ? length : node.sizeMm[axis],
    );
    const offset = handle.direction
      .clone()
      .multiplyScalar((length - startLength) / 2);
    return [translateNode({ ...node, sizeMm }, offset)];
  };
}

/** Follows the finger round the ring, or along the handle's tangent if the ring is edge-on. */
function createRotateDrag({ nodes, start, steps }, handle) {
  const axis = handle.direction;
  const { center } = getSelectionBox(nodes);
  const plane = new Plane().setFromNormalAndCoplanarPoint(axis, center);
  const getRadial = ({ ray }) =>
    ray.intersectPlane(plane, new Vector3())?.sub(center);
  const startRadial =
    Math.abs(start.ray.direction.dot(axis)) > MIN_PLANE_FACING &&
    getRadial(start);

  function measureAngle(pointer) {
    if (!startRadial) {
      return measureTravel(handle, start, pointer);
    }
    const radial = getRadial(pointer);
    return radial
      ? Math.atan2(
          startRadial.clone().cross(radial).dot(axis),
          startRadial.dot(radial),
        )
      : null;
  }

  return pointer => {
    const angle = measureAngle(pointer);
    if (angle === null) {
      return null;
    }
    const angleDeg = snapValue(MathUtils.radToDeg(angle), steps.angleDeg);
    const rotation = new Quaternion().setFromAxisAngle(
      axis,
      MathUtils.degToRad(angleDeg),
    );
    return angleDeg === 0
      ? nodes
      : nodes.map(node => rotateNode(node, rotation, center));
  };
}

export const HANDLE_DRAG_FACTORIES = {
  move: createMoveDrag,
  resize: createResizeDrag,
  rotate: createRotateDrag,
};
