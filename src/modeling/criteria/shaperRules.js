import { measurePositions } from '../solid/bounds';
import { getSolidBounds, listPrimitives } from '../solid/nodeTransform';
import { checkRange, checkSizeMm } from './amounts';
import { checkComponentCount } from './balance';
import { checkSolidStability } from './solidStability';

/** Returned by a check that needs `model.solid` while it is null. */
export const NEEDS_SOLID = Symbol('NEEDS_SOLID');

const countDistinct = values => new Set(values).size;
const countShapes = (shapes, type) =>
  shapes.filter(shape => shape.type === type).length;

function checkSize(rule, { nodes, hasHoles, solid }) {
  if (!hasHoles) {
    return checkSizeMm(rule, getSolidBounds(nodes));
  }
  return solid
    ? checkSizeMm(rule, measurePositions(solid.positions))
    : NEEDS_SOLID;
}

function checkShapeCount(rule, { shapes }) {
  return checkRange(shapes.length, rule, 'tooFewShapes', 'tooManyShapes');
}

function checkShapeUsed({ shape, min }, { shapes }) {
  const count = countShapes(shapes, shape);
  const shortfall = checkRange(count, { min }, 'shapeMissing');
  return shortfall && { ...shortfall, shape, hasSome: count > 0 };
}

function checkShapeKindCount(rule, { shapes }) {
  const count = countDistinct(shapes.map(({ type }) => type));
  return checkRange(count, rule, 'tooFewShapeKinds', 'tooManyShapeKinds');
}

function checkColorCount(rule, { shapes }) {
  const count = countDistinct(shapes.map(({ color }) => color.toUpperCase()));
  return checkRange(count, rule, 'tooFewColors', 'tooManyColors');
}

/** Engraved text counts, as well as raised text. */
function checkHasText(_, { hasText }) {
  return hasText ? null : { type: 'textMissing' };
}

function checkConnected(_, { solid }) {
  return solid
    ? checkComponentCount(solid.connectedComponentCount)
    : NEEDS_SOLID;
}

function checkStaticStability(_, { solid }) {
  return solid ? checkSolidStability(solid) : NEEDS_SOLID;
}

export const shaperRules = {
  /** Returns what the checks measure, or null if the scene has no solid shape. */
  createModel({ nodes }, solid) {
    const primitives = listPrimitives(nodes);
    const shapes = primitives
      .filter(({ isSubtractive }) => !isSubtractive)
      .map(({ node }) => node);
    if (shapes.length === 0) {
      return null;
    }
    return {
      nodes,
      shapes,
      solid,
      hasHoles: shapes.length < primitives.length,
      hasText: primitives.some(({ node }) => node.type === 'text'),
    };
  },

  checksByRuleType: new Map([
    ['size', checkSize],
    ['shapeCount', checkShapeCount],
    ['shapeUsed', checkShapeUsed],
    ['shapeKindCount', checkShapeKindCount],
    ['colorCount', checkColorCount],
    ['hasText', checkHasText],
    ['connected', checkConnected],
    ['staticStability', checkStaticStability],
  ]),
};
