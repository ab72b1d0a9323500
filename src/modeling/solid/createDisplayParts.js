import { Matrix4 } from 'three';
import { scaleProgress } from '../steps';
import { addNormals } from './addNormals';
import { measurePositions, mergeBounds } from './bounds';
import { evaluateExpression } from './evaluateExpression';
import {
  getNodeMatrix,
  isNodeSubtractive,
  listPrimitives,
} from './nodeTransform';
import { getPrimitiveMesh, getPrimitiveSurface } from './primitiveMeshes';
import {
  createDifference,
  createLeaf,
  createNodeExpression,
  getExpressionKey,
  transformExpression,
} from './solidExpression';

/** Cuts that the latest call did not use stay cached up to this count, for undo. */
const MAX_UNUSED_CUT_COUNT = 64;

/** The editor, the viewer and thumbnails reuse each other's cuts, and a cancelled call's. */
const sharedCache = new Map();

/**
 * Lists the solid primitives. `cut` is null or what remains of one, in the frame of the outermost
 * group whose holes reach it, so moving that group changes only `matrix`.
 */
function planParts(nodes) {
  const holes = nodes
    .filter(isNodeSubtractive)
    .map(node => createNodeExpression(node));
  return nodes
    .filter(node => !isNodeSubtractive(node))
    .flatMap(root => {
      const matrix = getNodeMatrix(root);
      return root.type === 'group'
        ? planParts(root.children).map(plan => ({
            ...plan,
            rootId: root.id,
            matrix: plan.matrix.premultiply(matrix),
          }))
        : [{ node: root, rootId: root.id, matrix, cut: null }];
    })
    .map(plan => (holes.length > 0 ? applyHoles(plan, holes) : plan));
}

function applyHoles(plan, holes) {
  const base = plan.cut
    ? transformExpression(plan.cut, plan.matrix)
    : createLeaf(getPrimitiveSurface(plan.node), plan.matrix, plan.node);
  const cut = createDifference(base, holes);
  return cut === base ? plan : { ...plan, matrix: new Matrix4(), cut };
}

/** A Map iterates in insertion order, so the entries that were not reinserted come first. */
function trimCache(cache, usedKeys) {
  usedKeys.forEach(key => {
    const mesh = cache.get(key);
    if (cache.delete(key)) {
      cache.set(key, mesh);
    }
  });
  Array.from(cache.keys())
    .slice(0, -(usedKeys.size + MAX_UNUSED_CUT_COUNT))
    .forEach(key => cache.delete(key));
}

/**
 * Lists what to draw: each solid primitive in its own colour, cut only if a hole's bounds overlap
 * it. A primitive that holes remove entirely is omitted. It does not yield if every cut is cached.
 * @param {object[]} nodes
 * @param {Map} [cache] keeps cut meshes between calls, so an unchanged part keeps its `mesh`
 * @returns {Generator<number, { nodeId: string, rootId: string, color: string, matrix: Matrix4,
 *   mesh: import('./primitiveMeshes').ShadedMesh }[]>}
 */
export function* createDisplayParts(nodes, cache = sharedCache) {
  const plans = planParts(nodes).map(plan => {
    const key = plan.cut && getExpressionKey(plan.cut);
    const mesh = plan.cut ? cache.get(key) : getPrimitiveMesh(plan.node);
    return { ...plan, key, mesh };
  });
  const pendingPlans = plans.filter(plan => !plan.mesh);
  for (let index = 0; index < pendingPlans.length; index++) {
    const plan = pendingPlans[index];
    if (!cache.has(plan.key)) {
      const solid = yield* scaleProgress(
        evaluateExpression(plan.cut),
        index / pendingPlans.length,
        (index + 1) / pendingPlans.length,
      );
      cache.set(plan.key, addNormals(solid));
    }
    plan.mesh = cache.get(plan.key);
  }
  trimCache(cache, new Set(plans.map(plan => plan.key).filter(Boolean)));
  return plans
    .filter(({ mesh }) => mesh.indices.length > 0)
    .map(({ node, rootId, matrix, mesh }) => ({
      nodeId: node.id,
      rootId,
      color: node.color,
      matrix,
      mesh,
    }));
}

/**
 * Returns the display parts of the solids with no hole cut, building one mesh per step.
 * @returns {Generator<number, object[]>}
 */
export function* createUncutParts(nodes) {
  const parts = [];
  for (const { node, matrix, isSubtractive } of listPrimitives(nodes)) {
    if (!isSubtractive) {
      parts.push({ color: node.color, matrix, mesh: getPrimitiveMesh(node) });
      yield 0;
    }
  }
  return parts;
}

/** @returns {import('./bounds').Bounds | null} null for no parts */
export function measureDisplayParts(parts) {
  return mergeBounds(
    parts.map(({ mesh, matrix }) =>
      measurePositions(mesh.positions, matrix.elements),
    ),
  );
}
