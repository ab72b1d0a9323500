import { v4 as createUuid } from 'uuid';
import { Vector3 } from 'three';
import { clampNumber } from '../../camera/orbitCamera';
import { MAX_SIZE_MM, MIN_SIZE_MM } from '../limits';
import { isNodeSubtractive } from '../nodeTransform';
import { getTextAspectRatio } from '../text';
import { findFreeOffset } from './placement';
import { getNodesBox } from './selectionBox';
import { extractChildren, roundCoordinate, translateNode } from './transforms';

const getIds = nodes => nodes.map(({ id }) => id);

function listUnselectedNodes({ nodes, selectedIds }) {
  return nodes.filter(({ id }) => !selectedIds.includes(id));
}

/** Functions that take the document return the EditState to commit. */
export function appendNodes(document, newNodes) {
  return {
    nodes: [...document.nodes, ...newNodes],
    selectedIds: getIds(newNodes),
  };
}

export function deleteSelection(document) {
  return { nodes: listUnselectedNodes(document), selectedIds: [] };
}

function copyNode(node) {
  return {
    ...node,
    id: createUuid(),
    ...(node.type === 'group' && { children: node.children.map(copyNode) }),
  };
}

/** The copies land beside their originals, where they can be seen. */
export function duplicateSelection(document) {
  const originals = document.getSelectedNodes();
  const offset = findFreeOffset(getNodesBox(originals), originals);
  return appendNodes(
    document,
    originals.map(node => translateNode(copyNode(node), offset)),
  );
}

export function groupSelection(document) {
  const members = document.getSelectedNodes();
  const center = getNodesBox(members).getCenter(new Vector3());
  const positionMm = center.toArray().map(roundCoordinate);
  const offset = new Vector3(...positionMm).negate();
  const group = {
    id: createUuid(),
    type: 'group',
    positionMm,
    rotationDeg: [0, 0, 0],
    scale: 1,
    children: members.map(node => translateNode(node, offset)),
  };
  return appendNodes({ nodes: listUnselectedNodes(document) }, [group]);
}

/** Opens the one selected group. Each child is again the solid or hole that it was. */
export function ungroupSelection(document) {
  const [group] = document.getSelectedNodes();
  const children = extractChildren(group);
  return {
    nodes: document.nodes.flatMap(node => (node === group ? children : [node])),
    selectedIds: getIds(children),
  };
}

export function setNodeColor(node, color) {
  return node.type === 'group'
    ? {
        ...node,
        children: node.children.map(child => setNodeColor(child, color)),
      }
    : { ...node, color };
}

export function setNodeSubtractive(node, isSubtractive) {
  const result = { ...node, isSubtractive };
  // A group of only holes stays subtractive until its children change.
  return isNodeSubtractive(result) === isSubtractive
    ? result
    : {
        ...result,
        children: node.children.map(child => setNodeSubtractive(child, false)),
      };
}

/** Keeps the height and any stretch of the letters, so the width follows the new text. */
export function setNodeText(node, text) {
  const [width, ...otherSizes] = node.sizeMm;
  const factor = getTextAspectRatio(text) / getTextAspectRatio(node.text);
  const newWidth = clampNumber(width * factor, MIN_SIZE_MM, MAX_SIZE_MM);
  return { ...node, text, sizeMm: [roundCoordinate(newWidth), ...otherSizes] };
}
