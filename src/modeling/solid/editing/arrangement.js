import { Vector3 } from 'three';
import { getNodesBox } from './selectionBox';
import { createAxisVector, mirrorNode, translateNode } from './transforms';

/** Mirrors the nodes together, about the centre of their bounds. */
export function flipNodes(nodes, axis) {
  const center = getNodesBox(nodes).getCenter(new Vector3());
  return nodes.map(node => mirrorNode(node, axis, center));
}

/** Rests each node on the workplane. */
export function dropNodes(nodes) {
  return nodes.map(node =>
    translateNode(node, createAxisVector(1, -getNodesBox([node]).min.y)),
  );
}

/**
 * Lines the nodes up with the largest of them, which stays where it is.
 * @param {0 | 0.5 | 1} fraction selects the lower side, the centre or the upper side along `axis`
 */
export function alignNodes(nodes, axis, fraction) {
  const boxes = nodes.map(node => getNodesBox([node]));
  const getCoordinate = ({ min, max }) =>
    min.clone().lerp(max, fraction).getComponent(axis);
  const diagonals = boxes.map(({ min, max }) => min.distanceTo(max));
  const target = getCoordinate(
    boxes[diagonals.indexOf(Math.max(...diagonals))],
  );
  return nodes.map((node, index) =>
    translateNode(
      node,
      createAxisVector(axis, target - getCoordinate(boxes[index])),
    ),
  );
}
