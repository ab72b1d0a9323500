import { SHAPE_COLORS } from '../../../src/screens/EditorScreen/shaper/shapeCatalog';
import { addFillLight } from '../addFillLight';
import { buildShapeGroup } from '../buildScenePicture';
import { frameObject } from '../frameObject';

const TILE_SIZE = 144;

function createNode(type, fields) {
  return {
    id: type,
    type,
    color: SHAPE_COLORS[type],
    positionMm: [0, 0, 0],
    rotationDeg: [0, 0, 0],
    sizeMm: [20, 20, 20],
    ...fields,
  };
}

const NODES_BY_TILE = {
  cube: [createNode('cube')],
  sphere: [createNode('sphere')],
  cylinder: [createNode('cylinder')],
  cone: [createNode('cone')],
  torus: [
    createNode('torus', { sizeMm: [20, 5, 20], rotationDeg: [22, 0, 0] }),
  ],
  text: [
    createNode('text', {
      text: 'A',
      sizeMm: [20, 20, 6],
      rotationDeg: [-10, 8, 0],
    }),
  ],
  group: [
    createNode('cube', { positionMm: [-8, 0, 0] }),
    createNode('sphere', { positionMm: [9, -1, 6] }),
    createNode('cone', { positionMm: [-8, 18, 0], sizeMm: [18, 16, 18] }),
  ],
};

function buildTile(nodes, artwork) {
  const root = buildShapeGroup(nodes);
  addFillLight(root, 0.25);
  return frameObject(root, artwork, { direction: [0.55, 0.55, 1], fill: 0.94 });
}

export const SHAPE_ARTWORKS = Object.entries(NODES_BY_TILE).map(
  ([name, nodes]) => ({
    name: `shape-${name}`,
    directory: 'src/assets/shapes',
    width: TILE_SIZE,
    height: TILE_SIZE,
    build: artwork => buildTile(nodes, artwork),
  }),
);
