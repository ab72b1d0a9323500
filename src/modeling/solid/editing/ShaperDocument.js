import { DesignDocument } from '../../DesignDocument';
import { getNodesBounds, getSolidBounds } from '../nodeTransform';
import { findExceededLimit } from './editLimits';
import { NodeDiffCommand } from './NodeDiffCommand';

/** @typedef {{ nodes: object[], selectedIds: string[] }} EditState */

/**
 * An open Shaper design. Nodes are immutable, and only top-level nodes can be selected. The
 * selection and a drag's preview are not saved, so they notify `subscribeToView` only.
 */
export class ShaperDocument extends DesignDocument {
  /** @param {object} scene a validated Shaper scene */
  constructor(scene, options) {
    super(scene, options);
    const { nodes, ...otherFields } = scene;
    this.otherFields = otherFields;
    this.viewListeners = new Set();
    this.setState({ nodes, selectedIds: [] });
  }

  /** Calls `listener` after any change to the nodes, the selection or the preview. */
  subscribeToView = listener => {
    this.viewListeners.add(listener);
    return () => this.viewListeners.delete(listener);
  };

  setState({ nodes, selectedIds }) {
    this.nodes = nodes;
    this.selectedIds = selectedIds;
    this.previewNodes = null;
    this.notifyViewListeners();
  }

  selectNodes(selectedIds) {
    this.setState({ nodes: this.nodes, selectedIds });
  }

  toggleSelection(nodeId) {
    const otherIds = this.selectedIds.filter(id => id !== nodeId);
    this.selectNodes(
      this.selectedIds.includes(nodeId) ? otherIds : [...otherIds, nodeId],
    );
  }

  /** Returns the nodes as they are drawn: with a running drag applied. */
  getVisibleNodes() {
    return this.previewNodes ?? this.nodes;
  }

  getSelectedNodes() {
    const selectedIds = new Set(this.selectedIds);
    return this.getVisibleNodes().filter(({ id }) => selectedIds.has(id));
  }

  /** Returns the committed nodes, with those that share an id with `replacements` replaced. */
  mergeNodes(replacements) {
    const replacementsById = new Map(replacements.map(node => [node.id, node]));
    return this.nodes.map(node => replacementsById.get(node.id) ?? node);
  }

  /** Shows `replacements` without changing the design. Null ends the preview. */
  setPreview(replacements) {
    this.previewNodes = replacements && this.mergeNodes(replacements);
    this.notifyViewListeners();
  }

  /**
   * Applies one undo step. An edit that changes nothing, or exceeds a limit, records none.
   * @returns {string | null} the code of the exceeded limit
   */
  commitEdit({ nodes, selectedIds = this.selectedIds }) {
    const exceededLimit = findExceededLimit(nodes);
    const command = new NodeDiffCommand(this, this, { nodes, selectedIds });
    if (exceededLimit || !command.hasChanges()) {
      this.setPreview(null);
    } else {
      command.execute();
      this.commitCommand(command);
    }
    return exceededLimit;
  }

  /** Commits `transformNodes(selectedNodes)`, which keeps their ids. Returns like `commitEdit`. */
  updateSelection(transformNodes) {
    const replacements = transformNodes(this.getSelectedNodes());
    return this.commitEdit({ nodes: this.mergeNodes(replacements) });
  }

  isEmpty() {
    return this.nodes.length === 0;
  }

  /** Returns the bounds of the solids before holes are cut, or null if there is no solid. */
  getBounds() {
    return getSolidBounds(this.nodes);
  }

  /** Returns the bounds of everything that the editor draws, holes included. */
  getVisibleBounds() {
    return getNodesBounds(this.getVisibleNodes());
  }

  toScene() {
    const { otherFields, exportScale, nodes } = this;
    return { ...otherFields, exportScale, nodes };
  }

  notifyViewListeners() {
    this.viewListeners.forEach(listener => listener());
  }
}
