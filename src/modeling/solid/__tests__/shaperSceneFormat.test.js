import { Vector3 } from 'three';
import {
  createGroup,
  createHole,
  createKeyringNodes,
  createShape,
  createShaperScene,
} from '../../../../dev/modeling/sampleSolids';
import { getSceneBoundsMm, parseScene, serializeScene } from '../../scene';
import { MAX_GROUP_DEPTH, MAX_NODE_COUNT, MAX_TEXT_LENGTH } from '../limits';
import { getNodeMatrix } from '../nodeTransform';

const createCube = fields => createShape('cube', [0, 0, 0], [2, 4, 6], fields);
const createCubes = count => Array.from({ length: count }, () => createCube());
const createText = text => createCube({ type: 'text', text });
const nestCube = depth =>
  depth === 0 ? createCube() : createGroup([nestCube(depth - 1)]);
const parseNodes = nodes =>
  parseScene(JSON.stringify(createShaperScene(nodes)));

test('a scene survives a round trip', () => {
  const scene = createShaperScene([createGroup(createKeyringNodes())]);
  expect(parseScene(serializeScene(scene))).toEqual(scene);
});

test.each([
  ['nodes', createCubes(MAX_NODE_COUNT)],
  ['group depth', [nestCube(MAX_GROUP_DEPTH)]],
  ['text length', [createText('😀'.repeat(MAX_TEXT_LENGTH))]],
])('accepts the limit on %s', (_, nodes) => {
  expect(parseNodes(nodes).nodes).toEqual(nodes);
});

test.each([
  ['nodes must', null],
  ['nodes[0] must', [null]],
  ['nodes[1].id', [createCube({ id: 'a' }), createCube({ id: 'a' })]],
  ['nodes[0].type', [createCube({ type: 'pyramid' })]],
  ['nodes[0].positionMm', [createCube({ positionMm: [0, 0] })]],
  ['nodes[0].rotationDeg', [createCube({ rotationDeg: [0, '9', 0] })]],
  ['nodes[0].sizeMm', [createCube({ sizeMm: [1, 0, 1] })]],
  ['nodes[0].color', [createCube({ color: 'red' })]],
  ['nodes[0].isMirrored', [createCube({ isMirrored: [1, 0, 0] })]],
  ['nodes[0].isSubtractive', [createCube({ isSubtractive: 'yes' })]],
  ['nodes[0].text', [createText(' ')]],
  ['nodes[0].text', [createText('a\nb')]],
  ['nodes[0].text', [createText('a'.repeat(MAX_TEXT_LENGTH + 1))]],
  ['nodes[0].scale', [createGroup([createCube()], { scale: 0 })]],
  ['nodes[0].children', [createGroup([])]],
  ['children[0].sizeMm', [createGroup([createCube()], { scale: 1e6 })]],
  ['node count', [createGroup(createCubes(MAX_NODE_COUNT))]],
  ['group depth', [nestCube(MAX_GROUP_DEPTH + 1)]],
])('names "%s" in its error', (messagePart, nodes) => {
  expect(() => parseNodes(nodes)).toThrow(messagePart);
});

test('a matrix mirrors and scales, then rotates about Z, Y and X, then translates', () => {
  const matrix = getNodeMatrix(
    createCube({
      positionMm: [10, 20, 30],
      rotationDeg: [90, 0, 90],
      isMirrored: [true, false, false],
    }),
  );
  expect(new Vector3(0.5, 0, 0).applyMatrix4(matrix).toArray()).toEqual([
    10, 20, 29,
  ]);
});

test('the bounds follow group transforms and ignore holes', () => {
  const scene = createShaperScene([
    createGroup([createCube()], { scale: 2, rotationDeg: [0, 0, 90] }),
    createGroup([createHole('cube', [50, 0, 0], [9, 9, 9])]),
  ]);
  expect(getSceneBoundsMm(scene)).toEqual({ x: 8, y: 4, z: 12 });
});
