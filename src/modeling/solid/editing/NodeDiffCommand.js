/** A node's index and the reference to it; the nodes themselves are shared with the document. */
const ENTRY_BYTES = 16;

function listMissingEntries(nodes, otherNodes) {
  const otherNodeSet = new Set(otherNodes);
  return nodes
    .map((node, index) => ({ node, index }))
    .filter(({ node }) => !otherNodeSet.has(node));
}

function replaceEntries(nodes, removedEntries, insertedEntries) {
  const removedNodes = new Set(removedEntries.map(({ node }) => node));
  const result = nodes.filter(node => !removedNodes.has(node));
  insertedEntries.forEach(({ node, index }) => result.splice(index, 0, node));
  return result;
}

/**
 * One undo step: the top-level nodes that an edit removed and inserted, and the selection on each
 * side of it. The edit must keep the order of the other nodes.
 */
export class NodeDiffCommand {
  /**
   * @param {import('./ShaperDocument').ShaperDocument} document
   * @param {import('./ShaperDocument').EditState} before
   * @param {import('./ShaperDocument').EditState} after
   */
  constructor(document, before, after) {
    this.document = document;
    this.removedEntries = listMissingEntries(before.nodes, after.nodes);
    this.insertedEntries = listMissingEntries(after.nodes, before.nodes);
    this.selectedIdsBefore = before.selectedIds;
    this.selectedIdsAfter = after.selectedIds;
    this.byteLength =
      (this.removedEntries.length + this.insertedEntries.length) * ENTRY_BYTES;
  }

  hasChanges() {
    const serializeEntries = entries => JSON.stringify(entries);
    return (
      serializeEntries(this.removedEntries) !==
      serializeEntries(this.insertedEntries)
    );
  }

  execute() {
    const { document, removedEntries, insertedEntries } = this;
    document.setState({
      nodes: replaceEntries(document.nodes, removedEntries, insertedEntries),
      selectedIds: this.selectedIdsAfter,
    });
  }

  undo() {
    const { document, removedEntries, insertedEntries } = this;
    document.setState({
      nodes: replaceEntries(document.nodes, insertedEntries, removedEntries),
      selectedIds: this.selectedIdsBefore,
    });
  }
}
