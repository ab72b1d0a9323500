import { Euler, MathUtils, Matrix4, Vector3 } from 'three';
import { measurePositions, mergeBounds } from './bounds';
import { getPrimitiveSurface } from './primitiveMeshes';

const ROUNDING_ERROR = 1e-14;

/** Nodes are immutable, so a node's identity keys its bounds. */
const boundsByNode = new WeakMap();
const solidBoundsByNode = new WeakMap();

/** A group of only subtractive nodes is itself subtractive. */
export function isNodeSubtractive(node) {
  return (
    node.isSubtractive === true ||
    (node.type === 'group' && node.children.every(isNodeSubtractive))
  );
}

function createRotationMatrix(rotationDeg) {
  const matrix = new Matrix4().makeRotationFromEuler(
    new Euler(...rotationDeg.map(angle => MathUtils.degToRad(angle % 360))),
  );
  // cos(90°) is 6e-17 in floating point, which would tilt faces that must stay coplanar.
  return matrix.fromArray(
    matrix.elements.map(value =>
      Math.abs(value) < ROUNDING_ERROR ? 0 : value,
    ),
  );
}

/**
 * Returns translation · Rx · Ry · Rz · scale, in the parent's frame.
 * @returns {Matrix4}
 */
export function getNodeMatrix(node) {
  const scale =
    node.type === 'group' ? [node.scale, node.scale, node.scale] : node.sizeMm;
  const signedScale = scale.map((factor, axis) =>
    node.isMirrored?.[axis] ? -factor : factor,
  );
  return createRotationMatrix(node.rotationDeg)
    .scale(new Vector3(...signedScale))
    .setPosition(...node.positionMm);
}

function collectPrimitives(node, parent, primitives) {
  const matrix = getNodeMatrix(node);
  const entry = {
    node,
    matrix: parent.matrix ? matrix.premultiply(parent.matrix) : matrix,
    rootId: parent.rootId,
    isSubtractive: parent.isSubtractive || isNodeSubtractive(node),
  };
  if (node.type === 'group') {
    node.children.forEach(child => collectPrimitives(child, entry, primitives));
  } else {
    primitives.push(entry);
  }
}

/**
 * Flattens groups. `matrix` maps the unit primitive to the frame of `nodes`, `rootId` is the id of
 * its ancestor in `nodes` (or its own), and `isSubtractive` is inherited from every ancestor.
 * @returns {{ node: object, matrix: Matrix4, rootId: string, isSubtractive: boolean }[]}
 */
export function listPrimitives(nodes) {
  const primitives = [];
  for (const node of nodes) {
    collectPrimitives(
      node,
      { matrix: null, rootId: node.id, isSubtractive: false },
      primitives,
    );
  }
  return primitives;
}

/** Returns the tight bounds of an entry of `listPrimitives`. */
export function getPrimitiveBounds({ node, matrix }) {
  return measurePositions(getPrimitiveSurface(node).positions, matrix.elements);
}

/**
 * Returns the tight bounds in the parent's frame, subtractive nodes included.
 * @returns {import('./bounds').Bounds} shared between calls; do not modify
 */
export function getNodeBounds(node) {
  if (!boundsByNode.has(node)) {
    boundsByNode.set(
      node,
      mergeBounds(listPrimitives([node]).map(getPrimitiveBounds)),
    );
  }
  return boundsByNode.get(node);
}

/** Returns the merged `getNodeBounds`, or null for no nodes. */
export function getNodesBounds(nodes) {
  return mergeBounds(nodes.map(getNodeBounds));
}

function getNodeSolidBounds(node) {
  if (!solidBoundsByNode.has(node)) {
    const solids = listPrimitives([node]).filter(
      primitive => !primitive.isSubtractive,
    );
    solidBoundsByNode.set(node, mergeBounds(solids.map(getPrimitiveBounds)));
  }
  return solidBoundsByNode.get(node);
}

/** Returns the bounds of the non-subtractive primitives before any cut, or null if there are none. */
export function getSolidBounds(nodes) {
  return mergeBounds(nodes.map(getNodeSolidBounds).filter(Boolean));
}
