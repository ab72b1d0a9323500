import {
  createDieNodes,
  createGroup,
  createHole,
  createShape,
  createShaperScene,
} from '../../../../dev/modeling/sampleSolids';
import { runAllSteps } from '../../../modeling/export';
import { ManifoldSession } from '../../../modeling/solid/ManifoldSession';
import { createDisplayModel } from '../displayModels';

const cube = createShape('cube', [0, 10, 0], [20, 20, 20]);
const overlappingHoles = Array.from({ length: 499 }, (_, index) =>
  createHole('sphere', [index / 100, 20, 0], [9, 9, 9]),
);

const createModel = (nodes, options) =>
  runAllSteps(createDisplayModel(createShaperScene(nodes), options));

function forbidBooleanOperations() {
  jest
    .spyOn(ManifoldSession.prototype, 'createSolid')
    .mockImplementation(() => {
      throw new Error('createSolid must not be called');
    });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['at the top level', [cube, ...overlappingHoles]],
  ['in a group', [createGroup([cube, ...overlappingHoles.slice(1)])]],
  [
    'over many solids',
    [
      ...Array.from({ length: 100 }, () =>
        createShape('cube', [0, 10, 0], [20, 20, 20]),
      ),
      ...overlappingHoles.slice(0, 10),
    ],
  ],
  ['as a group', [cube, createGroup(overlappingHoles.slice(1))]],
])('too many holes %s are refused before any cut', (_, nodes) => {
  forbidBooleanOperations();

  expect(() => createModel(nodes)).toThrow(
    expect.objectContaining({ code: 'scene_too_complex' }),
  );
});

test('with canSkipCuts, the solids of such a scene are drawn uncut', () => {
  forbidBooleanOperations();

  const { bounds } = createModel([cube, ...overlappingHoles], {
    canSkipCuts: true,
  });

  expect(bounds).toEqual({ min: [-10, 0, -10], max: [10, 20, 10] });
});

test('holes that overlap no solid do not count toward the limit', () => {
  const distantCube = { ...cube, positionMm: [100, 10, 0] };

  expect(createModel([distantCube, ...overlappingHoles]).bounds.min[0]).toBe(
    90,
  );
});

test('more triangles than an export may have are refused', () => {
  const texts = Array.from({ length: 500 }, (_, index) =>
    createShape('text', [0, index, 0], [80, 5, 2], { text: '8'.repeat(40) }),
  );

  expect(() => createModel(texts, { canSkipCuts: true })).toThrow(
    expect.objectContaining({ code: 'scene_too_complex' }),
  );
});

test('a second model of the same scene repeats no cut', () => {
  const { bounds } = createModel(createDieNodes());
  forbidBooleanOperations();

  expect(createModel(createDieNodes()).bounds).toEqual(bounds);
});
