import { ExportError } from '../export/ExportError';
import { evaluateExpression } from './evaluateExpression';
import { createSceneExpression, getExpressionKey } from './solidExpression';

/** The export sheet analyses a design and then exports it, which needs the same solid twice. */
let lastResult = null;

/**
 * Builds the union of the solid `nodes`, with the holes cut, in scene millimetres.
 * @returns {Generator<number, import('./evaluateExpression').Solid>} shared; do not modify
 * @throws {ExportError}
 */
export function* buildShaperSolid(nodes) {
  const expression = createSceneExpression(nodes);
  if (!expression) {
    throw new ExportError(
      nodes.length === 0 ? 'design_empty' : 'holes_remove_everything',
      `nodes must include a solid, got ${nodes.length} subtractive nodes`,
    );
  }
  const key = getExpressionKey(expression);
  if (lastResult?.key !== key) {
    const solid = yield* evaluateExpression(expression);
    lastResult = { key, solid };
  }
  if (lastResult.solid.connectedComponentCount === 0) {
    throw new ExportError(
      'holes_remove_everything',
      'volume must be positive after subtractive nodes are cut, got 0',
    );
  }
  return lastResult.solid;
}
