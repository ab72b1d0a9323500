import { validateTriangleCount } from '../export/ExportError';
import { doBoundsOverlap, getBoundsSize, mergeBounds } from './bounds';
import { getContactMatrix } from './contactMatrix';
import { ManifoldSession } from './ManifoldSession';
import { splitShells } from './shells';
import { listLeaves } from './solidExpression';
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

/** Halves `expressions` along the longest axis, so that neighbours are joined first. */
function splitSpatially(expressions) {
  const size = getBoundsSize(
    mergeBounds(expressions.map(({ bounds }) => bounds)),
  );
  const axis = size.indexOf(Math.max(...size));
  const getCenter = ({ bounds }) => bounds.min[axis] + bounds.max[axis];
  const sorted = [...expressions].sort((a, b) => getCenter(a) - getCenter(b));
  const middle = sorted.length >> 1;
  return [sorted.slice(0, middle), sorted.slice(middle)];
}

class Evaluation {
  constructor(expression) {
    const leaves = listLeaves(expression);
    const triangleCount = leaves.reduce(
      (count, { surface }) => count + surface.indices.length / 3,
      0,
    );
    validateTriangleCount(triangleCount);
    this.session = new ManifoldSession();
    // A triangle passes through about one operation on each level of a balanced tree.
    this.expectedWork = triangleCount * (1 + Math.log2(leaves.length));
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
        expression.surface,
        getContactMatrix(expression, holeDepth),
        { hasSeams: !expression.node },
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

  *evaluateUnion(operands, holeDepth) {
    if (operands.length === 1) {
      return yield* this.evaluate(operands[0], holeDepth);
    }
    const [firstHalf, secondHalf] = splitSpatially(operands);
    const first = yield* this.evaluateUnion(firstHalf, holeDepth);
    const second = yield* this.evaluateUnion(secondHalf, holeDepth);
    const progress = this.addWork(first.numTri() + second.numTri());
    const solid = this.session.unionSolids([first, second]);
    yield progress;
    return solid;
  }

  /** A primitive that touches nothing needs no boolean operation. */
  *evaluateCluster(cluster) {
    const [first] = cluster;
    if (cluster.length === 1 && first.node) {
      yield this.addWork(first.surface.indices.length / 3);
      return transformSurface(first.surface, first.matrix.elements);
    }
    return this.session.extractSurface(yield* this.evaluateUnion(cluster, 0));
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
