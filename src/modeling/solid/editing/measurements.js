import { Vector3 } from 'three';
import {
  ANGLE_UNITS,
  LENGTH_UNITS,
  parseMeasurement,
} from '../../parseMeasurement';
import { MAX_POSITION_MM, MAX_SIZE_MM, MIN_SIZE_MM } from '../limits';
import { canStretchNodes, getBasePoint, getSelectionBox } from './selectionBox';
import {
  createQuaternion,
  getAnglesDeg,
  rotateNode,
  scaleNode,
  translateNode,
} from './transforms';

/** With Y outermost, the second angle always turns about the vertical, even for flat text. */
const DISPLAYED_EULER_ORDER = 'YXZ';
const MAX_ANGLE_DEG = 360;

function getSizes(nodes) {
  return getSelectionBox(nodes).edges.map(edge => edge.lengthMm);
}

function setPositions(nodes, values) {
  const offset = new Vector3(...values).sub(getBasePoint(nodes));
  return nodes.map(node => translateNode(node, offset));
}

/** Keeps the base point. Nodes that cannot stretch take their factor from the first value. */
function setSizes(nodes, values) {
  const basePoint = getBasePoint(nodes);
  const { edges } = getSelectionBox(nodes);
  if (!canStretchNodes(nodes)) {
    const factor = values[0] / edges[0].lengthMm;
    return nodes.map(node => scaleNode(node, factor, basePoint));
  }
  const sizeMm = [];
  edges.forEach(({ localAxis }, axis) => {
    sizeMm[localAxis] = values[axis];
  });
  return setPositions([{ ...nodes[0], sizeMm }], basePoint.toArray());
}

/** Several nodes have no common rotation, so their angles count from where they are now. */
function getRotation(nodes) {
  return createQuaternion(
    nodes.length === 1 ? nodes[0].rotationDeg : [0, 0, 0],
  );
}

function setAngles(nodes, values) {
  const change = createQuaternion(values, DISPLAYED_EULER_ORDER).multiply(
    getRotation(nodes).invert(),
  );
  const { center } = getSelectionBox(nodes);
  return nodes.map(node => rotateNode(node, change, center));
}

/**
 * The three numbers, in scene axis order, that each handle mode shows and lets the user type.
 * `getValues(nodes)` reads them, and `setValues(nodes, values)` returns the changed nodes.
 */
export const MEASUREMENTS = {
  move: {
    units: LENGTH_UNITS,
    min: -MAX_POSITION_MM,
    max: MAX_POSITION_MM,
    getValues: nodes => getBasePoint(nodes).toArray(),
    setValues: setPositions,
  },
  resize: {
    units: LENGTH_UNITS,
    min: MIN_SIZE_MM,
    max: MAX_SIZE_MM,
    getValues: getSizes,
    setValues: setSizes,
  },
  rotate: {
    units: ANGLE_UNITS,
    min: -MAX_ANGLE_DEG,
    max: MAX_ANGLE_DEG,
    getValues: nodes => getAnglesDeg(getRotation(nodes), DISPLAYED_EULER_ORDER),
    setValues: setAngles,
  },
};

/** @returns {{ value: number } | { errorCode: 'empty' | 'invalid' | 'too_small' | 'too_large' }} */
export function parseMeasurementField(text, { units, min, max }) {
  if (text.trim() === '') {
    return { errorCode: 'empty' };
  }
  const value = parseMeasurement(text, units);
  if (value === null) {
    return { errorCode: 'invalid' };
  }
  if (value < min || value > max) {
    return { errorCode: value < min ? 'too_small' : 'too_large' };
  }
  return { value };
}
