import { Box3, Quaternion, Vector3 } from 'three';
import { getNodesBounds } from '../nodeTransform';
import { AXES, createAxisVector, createQuaternion } from './transforms';

/** @returns {Box3} the axis-aligned bounds of a non-empty list */
export function getNodesBox(nodes) {
  const { min, max } = getNodesBounds(nodes);
  return new Box3(new Vector3(...min), new Vector3(...max));
}

/** Returns the centre of the lower face of the nodes' bounds. */
export function getBasePoint(nodes) {
  const box = getNodesBox(nodes);
  return box.getCenter(new Vector3()).setY(box.min.y);
}

/** Only a single primitive can change its proportions, since a group has one scale. */
export function canStretchNodes(nodes) {
  return nodes.length === 1 && nodes[0].type !== 'group';
}

/** Returns, for each scene axis, the index of the nearest of `directions`. */
function matchSceneAxes(directions) {
  const remainingAxes = [...AXES];
  const takeNearest = sceneAxis => {
    const getAlignment = axis =>
      Math.abs(directions[axis].getComponent(sceneAxis));
    remainingAxes.sort((a, b) => getAlignment(b) - getAlignment(a) || a - b);
    return remainingAxes.shift();
  };
  const verticalAxis = takeNearest(1);
  return [takeNearest(0), verticalAxis, remainingAxes[0]];
}

/**
 * The box that handles and size fields act on. It turns with a single primitive, and is otherwise
 * axis-aligned. `edges` are its width, height and depth as they now lie in the scene, so the
 * thickness of flat text is its height.
 *
 * @typedef {object} SelectionBox
 * @property {Vector3} center
 * @property {Quaternion} rotation
 * @property {number[]} sizeMm along the box's own axes
 * @property {{ localAxis: number, direction: Vector3, lengthMm: number }[]} edges
 *
 * @returns {SelectionBox}
 */
export function getSelectionBox(nodes) {
  let box;
  if (canStretchNodes(nodes)) {
    const [{ positionMm, rotationDeg, sizeMm }] = nodes;
    const rotation = createQuaternion(rotationDeg);
    box = { center: new Vector3(...positionMm), rotation, sizeMm };
  } else {
    const bounds = getNodesBox(nodes);
    box = {
      center: bounds.getCenter(new Vector3()),
      rotation: new Quaternion(),
      sizeMm: bounds.getSize(new Vector3()).toArray(),
    };
  }
  const directions = AXES.map(axis =>
    createAxisVector(axis).applyQuaternion(box.rotation),
  );
  const edges = matchSceneAxes(directions).map(localAxis => ({
    localAxis,
    direction: directions[localAxis],
    lengthMm: box.sizeMm[localAxis],
  }));
  return { ...box, edges };
}
