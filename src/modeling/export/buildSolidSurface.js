import { getBoundsSize, measurePositions } from '../solid/bounds';
import { validateTriangleCount } from './ExportError';
import { separateVertices } from './separateVertices';

const SEPARATION_MM = 0.002;
/** Bounds on the separation, as fractions of the longest side. The lower is 16 float32 steps. */
const MIN_RELATIVE_SEPARATION = 2e-6;
const MAX_RELATIVE_SEPARATION = 1e-4;

/**
 * Converts a solid to print coordinates, watertight after welding at float32.
 * @param {import('../solid/evaluateExpression').Solid} solid
 * @returns {Generator<number, import('./writeStl').TriangleMesh>}
 */
export function* buildSolidSurface({ positions, indices }, scale) {
  validateTriangleCount(indices.length / 3);
  const bounds = measurePositions(positions);
  const centerX = (bounds.min[0] + bounds.max[0]) / 2;
  const centerZ = (bounds.min[2] + bounds.max[2]) / 2;
  const floorY = bounds.min[1];
  const printPositions = new Float32Array(positions.length);
  for (let index = 0; index < positions.length; index += 3) {
    printPositions[index] = (positions[index] - centerX) * scale;
    printPositions[index + 1] = (centerZ - positions[index + 2]) * scale;
    printPositions[index + 2] = (positions[index + 1] - floorY) * scale;
  }
  const longestSide = Math.max(...getBoundsSize(bounds)) * scale;
  const mesh = { positions: printPositions, indices };
  yield* separateVertices(
    mesh,
    Math.min(
      Math.max(SEPARATION_MM, longestSide * MIN_RELATIVE_SEPARATION),
      longestSide * MAX_RELATIVE_SEPARATION,
    ),
  );
  return mesh;
}
