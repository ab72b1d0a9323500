import {
  createGroup,
  createHole,
  createShape,
} from '../../../../dev/modeling/sampleSolids';
import { runAllSteps } from '../../export';
import { measurePositions } from '../bounds';
import { createDisplayParts } from '../createDisplayParts';
import { getPrimitiveMesh } from '../primitiveMeshes';

const SIZE = [10, 10, 10];
const red = createShape('cube', [0, 5, 0], SIZE, { color: '#FF0000' });
const blue = createShape('cube', [10, 5, 0], SIZE, { color: '#0000FF' });
/** Removes everything above y = 6 from both cubes. */
const topHole = createHole('cube', [5, 11, 0], [40, 10, 40]);

const createParts = (nodes, cache) =>
  runAllSteps(createDisplayParts(nodes, cache));
const measurePart = ({ mesh, matrix }) =>
  measurePositions(mesh.positions, matrix.elements);

test('a solid that no hole reaches shares the unit mesh, without a step', () => {
  const { done, value } = createDisplayParts([
    red,
    createHole('cube', [50, 5, 0], SIZE),
  ]).next();
  expect(done).toBe(true);
  expect(value).toHaveLength(1);
  expect(value[0].mesh).toBe(getPrimitiveMesh(red));
});

test('a cut keeps the colour of each solid', () => {
  const parts = createParts([red, blue, topHole]);
  expect(parts.map(part => [part.color, measurePart(part)])).toEqual([
    ['#FF0000', { min: [-5, 0, -5], max: [5, 6, 5] }],
    ['#0000FF', { min: [5, 0, -5], max: [15, 6, 5] }],
  ]);
});

test('a hole cuts nothing outside its group', () => {
  const group = createGroup([red, topHole]);
  const parts = createParts([group, blue]);
  expect(parts.map(part => [part.rootId, measurePart(part).max[1]])).toEqual([
    [group.id, 6],
    [blue.id, 10],
  ]);
});

test('holes inside and outside a transformed group both cut', () => {
  const group = createGroup([red, topHole], {
    scale: 2,
    positionMm: [100, 0, 0],
  });
  const [part] = createParts([
    group,
    createHole('cube', [110, 0, 0], [10, 50, 50]),
  ]);
  expect(measurePart(part)).toEqual({ min: [90, 0, -10], max: [105, 12, 10] });
});

test('a solid that a hole removes entirely is omitted', () => {
  const parts = createParts([red, blue, createHole('cube', [0, 5, 0], SIZE)]);
  expect(parts.map(part => part.nodeId)).toEqual([blue.id]);
});

test('moving or recolouring a group reuses its cut', () => {
  const cache = new Map();
  const [before] = createParts([createGroup([red, topHole])], cache);
  const moved = createGroup([{ ...red, color: '#00FF00' }, topHole], {
    positionMm: [0, 7, 0],
  });
  const { done, value } = createDisplayParts([moved], cache).next();
  expect(done).toBe(true);
  expect(value[0].mesh).toBe(before.mesh);
  expect(measurePart(value[0]).max[1]).toBe(13);
});

test('the cache drops the oldest cuts that are no longer used', () => {
  const cache = new Map();
  for (let index = 0; index < 80; index++) {
    createParts([{ ...red, positionMm: [index / 10, 5, 0] }, topHole], cache);
  }
  expect(cache.size).toBe(65);
});
