import { validateTriangleCount } from '../export/ExportError';
import { doBoundsOverlap, mergeBounds } from './bounds';
import { getContactMatrix } from './contactMatrix';
import { ManifoldSession } from './ManifoldSession';
import { splitShells } from './shells';
import { countTriangles, listLeaves } from './solidExpression';
import { concatenateSurfaces, transformSurface } from './surfaces';

/**
 * A closed surface whose shells do not overlap. Vertices may coincide where shells touch.
 * @typedef {object} Solid
 * @property {Float64Array} positions
 * @property {Uint32Array} indices
 * @property {number} volume
 * @property {number} connectedComponentCount a cavity is not a component
 * @property {ReturnType<typeof splitShells>} shells
 */

/** Groups the expressions whose bounds are connected by overlaps. */
function findClusters(expressions) {
  let remaining = expressions;
  const clusters = [];
  while (remaining.length > 0) {
    const cluster = [remaining[0]];
    remaining = remaining.slice(1);
    for (let index = 0; index < cluster.length; index++) {
      const { bounds } = cluster[index];
      const isNear = other => doBoundsOverlap(bounds, other.bounds);
      cluster.push(...remaining.filter(isNear));
      remaining = remaining.filter(other => !isNear(other));
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Removes and returns the part with the fewest triangles among those that `isEligible`. */
function takeSmallest(parts, isEligible = () => true) {
  const smallest = parts
    .filter(isEligible)
    .reduce((best, part) =>
      part.triangleCount < best.triangleCount ? part : best,
    );
  return parts.splice(parts.indexOf(smallest), 1)[0];
}

function createPart(solid, bounds) {
  return { solid, bounds, triangleCount: solid.numTri() };
}

class Evaluation {
  constructor(expression) {
    const triangleCount = countTriangles(expression);
    validateTriangleCount(triangleCount);
    this.session = new ManifoldSession();
    // A triangle passes through about one operation on each level of a balanced tree.
    this.expectedWork =
      triangleCount * (1 + Math.log2(listLeaves(expression).length));
    this.completedWork = 0;
  }

  addWork(triangleCount) {
    this.completedWork += triangleCount;
    return Math.min(this.completedWork / this.expectedWork, 0.99);
  }

  *evaluate(expression, holeDepth) {
    if (expression.type === 'union') {
      return yield* this.evaluateUnion(expression.operands, holeDepth);
    }
    if (expression.type === 'leaf') {
      const solid = this.session.createSolid(
        expression,
        getContactMatrix(expression, holeDepth),
      );
      yield this.addWork(solid.numTri());
      return solid;
    }
    const base = yield* this.evaluate(expression.operands[0], holeDepth);
    const cutter = yield* this.evaluate(expression.operands[1], holeDepth + 1);
    const progress = this.addWork(base.numTri() + cutter.numTri());
    const solid = this.session.subtractSolids(base, cutter);
    yield progress;
    return solid;
  }

  /**
   * An operation takes time in proportion to both operands, so the smallest neighbours are joined
   * first, which passes large meshes through the fewest operations.
   */
  *joinCluster(cluster, holeDepth) {
    const parts = [];
    for (const expression of cluster) {
      const solid = yield* this.evaluate(expression, holeDepth);
      parts.push(createPart(solid, expression.bounds));
    }
    while (parts.length > 1) {
      const first = takeSmallest(parts);
      const second = takeSmallest(parts, ({ bounds }) =>
        doBoundsOverlap(first.bounds, bounds),
      );
      const solid = this.session.unionSolids([first.solid, second.solid]);
      parts.push(createPart(solid, mergeBounds([first.bounds, second.bounds])));
      yield this.addWork(first.triangleCount + second.triangleCount);
    }
    return parts[0].solid;
  }

  /** Manifold joins any number of separate solids in one pass, without intersecting them. */
  *evaluateUnion(operands, holeDepth) {
    const solids = [];
    for (const cluster of findClusters(operands)) {
      solids.push(yield* this.joinCluster(cluster, holeDepth));
    }
    const solid = this.session.unionSolids(solids);
    yield this.addWork(solids.length > 1 ? solid.numTri() : 0);
    return solid;
  }

  /** A primitive that touches nothing needs no boolean operation. */
  *evaluateCluster(cluster) {
    const [first] = cluster;
    if (cluster.length === 1 && first.node) {
      yield this.addWork(first.surface.indices.length / 3);
      return transformSurface(first.surface, first.matrix.elements);
    }
    return this.session.extractSurface(yield* this.joinCluster(cluster, 0));
  }
}

/**
 * Runs one boolean operation per step. `return()` cancels it and frees Manifold's memory.
 * @param {import('./solidExpression').SolidExpression} expression
 * @returns {Generator<number, Solid>} the solid has no triangles if holes remove everything
 * @throws {import('../export/ExportError').ExportError} if the inputs exceed the triangle limit
 */
export function* evaluateExpression(expression) {
  const evaluation = new Evaluation(expression);
  const shells = [];
  try {
    yield 0;
    const operands =
      expression.type === 'union' ? expression.operands : [expression];
    for (const cluster of findClusters(operands)) {
      shells.push(...splitShells(yield* evaluation.evaluateCluster(cluster)));
    }
  } finally {
    evaluation.session.close();
  }
  const { positions, indices } = concatenateSurfaces(shells);
  return {
    positions,
    indices,
    shells,
    volume: shells.reduce((sum, { volume }) => sum + volume, 0),
    connectedComponentCount: shells.filter(({ volume }) => volume > 0).length,
  };
}
