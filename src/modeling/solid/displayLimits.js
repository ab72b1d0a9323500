import { MAX_EXPORT_TRIANGLES } from '../export/ExportError';
import { doBoundsOverlap } from './bounds';
import {
  getPrimitiveBounds,
  isNodeSubtractive,
  listPrimitives,
} from './nodeTransform';
import { getPrimitiveSurface } from './primitiveMeshes';

/** Input triangles of one solid and its holes. Hermes takes about 0.2 ms for each. */
const MAX_SINGLE_CUT_TRIANGLES = 50000;
const MAX_TOTAL_CUT_TRIANGLES = 150000;

const sumTriangles = entries =>
  entries.reduce((sum, { triangleCount }) => sum + triangleCount, 0);

/** Counts an upper bound: a hole is assumed to reach every solid of its top-level group. */
function* hasTooManyCutTriangles(nodes, entries) {
  const subtractiveRootIds = new Set(
    nodes.filter(isNodeSubtractive).map(({ id }) => id),
  );
  const holes = entries.filter(({ isSubtractive }) => isSubtractive);
  let totalTriangleCount = 0;
  for (const solid of entries.filter(({ isSubtractive }) => !isSubtractive)) {
    const nearHoles = holes.filter(
      ({ rootId, bounds }) =>
        (rootId === solid.rootId || subtractiveRootIds.has(rootId)) &&
        doBoundsOverlap(bounds, solid.bounds),
    );
    const triangleCount =
      nearHoles.length > 0 ? sumTriangles([solid, ...nearHoles]) : 0;
    totalTriangleCount += triangleCount;
    if (
      triangleCount > MAX_SINGLE_CUT_TRIANGLES ||
      totalTriangleCount > MAX_TOTAL_CUT_TRIANGLES
    ) {
      return true;
    }
    yield 0;
  }
  return false;
}

/**
 * Returns the limit that drawing `nodes` would exceed. It runs no boolean operation.
 * @returns {Generator<number, 'too_many_triangles' | 'too_many_cut_triangles' | null>}
 */
export function* findExceededDisplayLimit(nodes) {
  const entries = [];
  let totalTriangleCount = 0;
  for (const primitive of listPrimitives(nodes)) {
    const triangleCount =
      getPrimitiveSurface(primitive.node).indices.length / 3;
    totalTriangleCount += triangleCount;
    if (totalTriangleCount > MAX_EXPORT_TRIANGLES) {
      return 'too_many_triangles';
    }
    const bounds = getPrimitiveBounds(primitive);
    entries.push({ ...primitive, triangleCount, bounds });
    yield 0;
  }
  return (yield* hasTooManyCutTriangles(nodes, entries))
    ? 'too_many_cut_triangles'
    : null;
}
