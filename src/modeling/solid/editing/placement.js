import { Vector3 } from 'three';
import { v4 as createUuid } from 'uuid';
import { roundMeasurement } from '../../parseMeasurement';
import { MAX_POSITION_MM } from '../limits';
import { getTextAspectRatio } from '../text';
import { getNodesBox, getSelectionBox } from './selectionBox';
import { translateNode } from './transforms';

const GAP_MM = 5;
const MAX_RING_INDEX = 12;
const DEFAULT_SIZE_MM = [20, 20, 20];
/** At this height the tube is round. */
const TORUS_SIZE_MM = [20, 5, 20];
const FLAT_ROTATION_DEG = [-90, 0, 0];
const TEXT_THICKNESS_MM = 2;
const LETTER_HEIGHT_RANGE_MM = { min: 3, default: 12 };
/** The fraction of a plate's width and depth that text may cover, by the plate's type. */
const TEXT_COVERAGE = { cube: 0.8, cylinder: 0.68 };

/** Grid cells by distance from the origin. Ties go right, then to the front, where they show. */
const SEARCH_CELLS = (() => {
  const indices = Array.from(
    { length: 2 * MAX_RING_INDEX + 1 },
    (_, index) => MAX_RING_INDEX - index,
  );
  return indices
    .flatMap(x => indices.map(z => ({ x, z, cost: x * x + 1.1 * z * z })))
    .sort((a, b) => a.cost - b.cost || b.x - a.x || b.z - a.z);
})();

/** Returns the shortest horizontal offset that clears `box` of `nodes`, or zero if none does. */
export function findFreeOffset(box, nodes) {
  const obstacles = nodes.map(node =>
    getNodesBox([node]).expandByScalar(GAP_MM - 0.01),
  );
  const size = box.getSize(new Vector3());
  const stepX = Math.ceil((size.x + GAP_MM) / 2);
  const stepZ = Math.ceil((size.z + GAP_MM) / 2);
  for (const { x, z } of SEARCH_CELLS) {
    const offset = new Vector3(x * stepX, 0, z * stepZ);
    const candidate = box.clone().translate(offset);
    const center = candidate.getCenter(new Vector3());
    if (
      Math.max(Math.abs(center.x), Math.abs(center.z)) <= MAX_POSITION_MM &&
      !obstacles.some(obstacle => obstacle.intersectsBox(candidate))
    ) {
      return offset;
    }
  }
  return new Vector3();
}

function createNode(type, fields) {
  return {
    id: createUuid(),
    type,
    positionMm: [0, 0, 0],
    rotationDeg: [0, 0, 0],
    isSubtractive: false,
    ...fields,
  };
}

function placeOnWorkplane(node, nodes, [x, , z]) {
  const height = -getNodesBox([node]).min.y;
  const resting = translateNode(
    node,
    new Vector3(Math.round(x), height, Math.round(z)),
  );
  return translateNode(resting, findFreeOffset(getNodesBox([resting]), nodes));
}

/** Returns a new shape that rests on the free part of the workplane nearest to `focusPoint`. */
export function createShapeNode({ type, color }, nodes, focusPoint) {
  const sizeMm = type === 'torus' ? TORUS_SIZE_MM : DEFAULT_SIZE_MM;
  return placeOnWorkplane(
    createNode(type, { sizeMm, color }),
    nodes,
    focusPoint,
  );
}

function hasLevelTop(node) {
  if (!(node.type in TEXT_COVERAGE) || node.isSubtractive) {
    return false;
  }
  const { direction, localAxis } = getSelectionBox([node]).edges[1];
  return (
    Math.abs(direction.y) > 0.9999 && (node.type === 'cube' || localAxis === 1)
  );
}

function getTopArea(node) {
  const [width, , depth] = getSelectionBox([node]).edges;
  return width.lengthMm * depth.lengthMm;
}

/** Returns the solid with a level top that new text lies on: a selected one, or the widest. */
export function findTextPlate({ nodes, selectedIds }) {
  const plates = nodes
    .filter(hasLevelTop)
    .sort((a, b) => getTopArea(b) - getTopArea(a));
  return plates.find(({ id }) => selectedIds.includes(id)) ?? plates[0] ?? null;
}

/** Returns text that lies flat: centred on and fitted to `plate`, or else on the workplane. */
export function createTextNode({ text, color, plate }, nodes, focusPoint) {
  const aspectRatio = getTextAspectRatio(text);
  const createText = letterHeight =>
    createNode('text', {
      text,
      color,
      rotationDeg: FLAT_ROTATION_DEG,
      sizeMm: [
        roundMeasurement(letterHeight * aspectRatio),
        letterHeight,
        TEXT_THICKNESS_MM,
      ],
    });
  if (!plate) {
    const node = createText(LETTER_HEIGHT_RANGE_MM.default);
    return placeOnWorkplane(node, nodes, focusPoint);
  }
  const box = getNodesBox([plate]);
  const area = box
    .getSize(new Vector3())
    .multiplyScalar(TEXT_COVERAGE[plate.type]);
  const fittedHeight = Math.floor(Math.min(area.z, area.x / aspectRatio));
  return translateNode(
    createText(Math.max(fittedHeight, LETTER_HEIGHT_RANGE_MM.min)),
    box.getCenter(new Vector3()).setY(box.max.y + TEXT_THICKNESS_MM / 2),
  );
}
