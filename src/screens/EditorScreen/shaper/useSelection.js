import { useSyncExternalStore } from 'react';
import { getRoundedValues } from './axes';

/** Returns the committed nodes and the selected ones. A drag's preview renders nothing. */
export function useSelection(document) {
  const { subscribeToView } = document;
  const nodes = useSyncExternalStore(subscribeToView, () => document.nodes);
  const selectedIds = useSyncExternalStore(
    subscribeToView,
    () => document.selectedIds,
  );
  return {
    nodes,
    selectedIds,
    selectedNodes: nodes.filter(({ id }) => selectedIds.includes(id)),
  };
}

/** Returns the selection's three values for `mode`, live during a drag, or null. */
export function useSelectionValues(document, mode) {
  // A string compares by value, so only a change that shows renders again.
  const snapshot = useSyncExternalStore(document.subscribeToView, () => {
    const nodes = document.getSelectedNodes();
    return JSON.stringify(
      nodes.length > 0 ? getRoundedValues(mode, nodes) : null,
    );
  });
  return JSON.parse(snapshot);
}
