import {
  isNodeSubtractive,
  listPrimitives,
} from '../../../../modeling/solid/nodeTransform';
import { getPrimitiveMesh } from '../../../../modeling/solid/primitiveMeshes';

/** Nodes are immutable, so a drag recomputes the matrices of the dragged nodes only. */
const uncutPartsByNode = new WeakMap();

function getUncutParts(node) {
  if (!uncutPartsByNode.has(node)) {
    const parts = listPrimitives([node]).map(primitive => ({
      color: primitive.node.color,
      matrix: primitive.matrix,
      mesh: getPrimitiveMesh(primitive.node),
      isSubtractive: primitive.isSubtractive,
    }));
    uncutPartsByNode.set(node, parts);
  }
  return uncutPartsByNode.get(node);
}

/**
 * Returns the display parts to draw. While the whole cut is shown, only selected holes are drawn;
 * during a drag, or until that cut is ready, all of them are.
 * @returns {{ solids: object[], holes: object[] }}
 */
export function listEditorParts(document, cuts, { isSelectionVisible }) {
  const nodes = document.getVisibleNodes();
  const sceneParts = cuts.isSceneCutEnabled && cuts.getParts(nodes);
  if (sceneParts?.length) {
    const selectedNodes = isSelectionVisible ? document.getSelectedNodes() : [];
    return {
      solids: sceneParts,
      holes: selectedNodes.filter(isNodeSubtractive).flatMap(getUncutParts),
    };
  }
  const parts = nodes.flatMap(
    node => cuts.getGroupParts(node) ?? getUncutParts(node),
  );
  return {
    solids: parts.filter(part => !part.isSubtractive),
    holes: parts.filter(part => part.isSubtractive),
  };
}
