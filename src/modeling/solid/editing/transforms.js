import { Euler, MathUtils, Quaternion, Vector3 } from 'three';
import { getNodeMatrix } from '../nodeTransform';

export const AXES = [0, 1, 2];
const UNMIRRORED = [false, false, false];

/** Removes floating-point noise, so that faces which should be flush stay flush. */
export function roundCoordinate(value) {
  return Math.round(value * 1e6) / 1e6 + 0;
}

export function createAxisVector(axis, length = 1) {
  return new Vector3().setComponent(axis, length);
}

export function createQuaternion(anglesDeg, order = 'XYZ') {
  return new Quaternion().setFromEuler(
    new Euler(...anglesDeg.map(MathUtils.degToRad), order),
  );
}

export function getAnglesDeg(quaternion, order = 'XYZ') {
  const { x, y, z } = new Euler().setFromQuaternion(quaternion, order);
  // asin amplifies rounding error near ±90°, so angles keep fewer digits than lengths.
  return [x, y, z].map(
    angle => Math.round(MathUtils.radToDeg(angle) * 1e5) / 1e5 + 0,
  );
}

function getPosition(node) {
  return new Vector3(...node.positionMm);
}

function setPosition(node, position) {
  return { ...node, positionMm: position.toArray().map(roundCoordinate) };
}

/** @param {Vector3} offset */
export function translateNode(node, offset) {
  return setPosition(node, getPosition(node).add(offset));
}

/** Rotates by `quaternion` about `pivot`, both in the parent's frame. */
export function rotateNode(node, quaternion, pivot) {
  return {
    ...setPosition(
      node,
      getPosition(node).sub(pivot).applyQuaternion(quaternion).add(pivot),
    ),
    rotationDeg: getAnglesDeg(
      createQuaternion(node.rotationDeg).premultiply(quaternion),
    ),
  };
}

/** Scales uniformly about `pivot`. */
export function scaleNode(node, factor, pivot) {
  return {
    ...setPosition(
      node,
      getPosition(node).sub(pivot).multiplyScalar(factor).add(pivot),
    ),
    ...(node.type === 'group'
      ? { scale: node.scale * factor }
      : { sizeMm: node.sizeMm.map(size => roundCoordinate(size * factor)) }),
  };
}

/** Reflects across the plane through `pivot` that is normal to `mirrorAxis`. */
export function mirrorNode(node, mirrorAxis, pivot) {
  const position = getPosition(node);
  position.setComponent(
    mirrorAxis,
    2 * pivot.getComponent(mirrorAxis) - position.getComponent(mirrorAxis),
  );
  // For a reflection F, F · R = (F R F) · F, and F R F negates the angles about the other axes.
  return {
    ...setPosition(node, position),
    rotationDeg: node.rotationDeg.map((angle, axis) =>
      axis === mirrorAxis ? angle : 0 - angle,
    ),
    isMirrored: (node.isMirrored ?? UNMIRRORED).map(
      (isMirrored, axis) => isMirrored !== (axis === mirrorAxis),
    ),
  };
}

/** Returns the children of `group` in its parent's frame, each with an unchanged world matrix. */
export function extractChildren(group) {
  const origin = new Vector3();
  const matrix = getNodeMatrix(group);
  const rotation = createQuaternion(group.rotationDeg);
  const mirroredAxes = AXES.filter(axis => group.isMirrored?.[axis]);
  return group.children.map(child => {
    const mirrored = mirroredAxes.reduce(
      (node, axis) => mirrorNode(node, axis, origin),
      child,
    );
    return setPosition(
      rotateNode(scaleNode(mirrored, group.scale, origin), rotation, origin),
      getPosition(child).applyMatrix4(matrix),
    );
  });
}
