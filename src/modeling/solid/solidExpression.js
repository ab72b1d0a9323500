import { doBoundsOverlap, measurePositions, mergeBounds } from './bounds';
import { getNodeMatrix, isNodeSubtractive } from './nodeTransform';
import { getPrimitiveKey, getPrimitiveSurface } from './primitiveMeshes';

/**
 * An immutable tree of boolean operations in one frame. A `leaf` is a `surface` under a `matrix`,
 * a `union` joins its `operands`, and a `difference` cuts its second operand from its first.
 * @typedef {object} SolidExpression
 * @property {'leaf' | 'union' | 'difference'} type
 * @property {import('./bounds').Bounds} bounds encloses the result
 * @property {SolidExpression[]} [operands]
 * @property {import('./primitiveMeshes').Surface} [surface]
 * @property {import('three').Matrix4} [matrix]
 * @property {object} [node] the primitive that a leaf comes from, if any
 */

export function createLeaf(surface, matrix, node) {
  const bounds = measurePositions(surface.positions, matrix.elements);
  return { type: 'leaf', surface, matrix, node, bounds };
}

/** Returns null for no operands. */
export function createUnion(expressions) {
  const operands = expressions.flatMap(expression =>
    expression.type === 'union' ? expression.operands : [expression],
  );
  if (operands.length <= 1) {
    return operands[0] ?? null;
  }
  const bounds = mergeBounds(operands.map(operand => operand.bounds));
  return { type: 'union', operands, bounds };
}

function listOperands(expression) {
  return expression.type === 'union' ? expression.operands : [expression];
}

function filterOverlapping(expressions, others) {
  return expressions.filter(({ bounds }) =>
    others.some(other => doBoundsOverlap(bounds, other.bounds)),
  );
}

export function countTriangles(expression) {
  return listLeaves(expression).reduce(
    (count, { surface }) => count + surface.indices.length / 3,
    0,
  );
}

/**
 * Returns `base` itself if no hole is near it. If the holes are near only a small share of its
 * triangles, it cuts that share first and joins the rest afterwards, which is less work.
 */
export function createDifference(base, holes) {
  const operands = listOperands(base);
  const nearHoles = filterOverlapping(holes.flatMap(listOperands), operands);
  if (nearHoles.length === 0) {
    return base;
  }
  const subtractHoles = target => ({
    type: 'difference',
    operands: [target, createUnion(nearHoles)],
    bounds: target.bounds,
  });
  const nearOperands = filterOverlapping(operands, nearHoles);
  const nearBase = createUnion(nearOperands);
  return countTriangles(nearBase) * 2 > countTriangles(base)
    ? subtractHoles(base)
    : createUnion([
        subtractHoles(nearBase),
        ...operands.filter(operand => !nearOperands.includes(operand)),
      ]);
}

export function transformExpression(expression, matrix) {
  if (expression.type === 'leaf') {
    return createLeaf(
      expression.surface,
      matrix.clone().multiply(expression.matrix),
      expression.node,
    );
  }
  const operands = expression.operands.map(operand =>
    transformExpression(operand, matrix),
  );
  return expression.type === 'union'
    ? createUnion(operands)
    : createDifference(operands[0], [operands[1]]);
}

/** Returns the volume that a node adds or, if it is subtractive, removes. */
export function createNodeExpression(node, parentMatrix) {
  const matrix = getNodeMatrix(node);
  if (parentMatrix) {
    matrix.premultiply(parentMatrix);
  }
  if (node.type !== 'group') {
    return createLeaf(getPrimitiveSurface(node), matrix, node);
  }
  return (
    createSceneExpression(node.children, matrix) ??
    createUnion(node.children.map(child => createNodeExpression(child, matrix)))
  );
}

/**
 * Returns the union of the solid `nodes` minus the subtractive ones.
 * @returns {SolidExpression | null} null if no node is solid
 */
export function createSceneExpression(nodes, parentMatrix) {
  const createExpressions = isSubtractive =>
    nodes
      .filter(node => isNodeSubtractive(node) === isSubtractive)
      .map(node => createNodeExpression(node, parentMatrix));
  const base = createUnion(createExpressions(false));
  return base && createDifference(base, createExpressions(true));
}

export function listLeaves(expression) {
  return expression.type === 'leaf'
    ? [expression]
    : expression.operands.flatMap(listLeaves);
}

/** Expressions over primitives have equal keys only if they have the same geometry. */
export function getExpressionKey(expression) {
  const describe = ({ type, operands, node, matrix }) =>
    type === 'leaf'
      ? [getPrimitiveKey(node), matrix.elements]
      : [type, operands.map(describe)];
  return JSON.stringify(describe(expression));
}
