import {
  createGroup,
  createHole,
  createShape,
  createShaperScene,
} from '../../../../dev/modeling/sampleSolids';
import { runAllSteps } from '../../export';
import { createEmptyScene } from '../../scene';
import { evaluateSceneCriteria, resolveSceneCriteria } from '../sceneCriteria';

const SIZE = [20, 20, 20];
const CUBE = createShape('cube', [0, 10, 0], SIZE);
const TOP_HOLE = createHole('cube', [0, 20, 0], [30, 10, 30]);
const TEXT = createShape('text', [0, 20, 0], [10, 5, 2], { text: 'Hi' });
const HEIGHT_RULE = { type: 'size', axis: 'height', min: 20 };
const STABILITY_RULE = { type: 'staticStability' };

const createCriteria = rule => [{ id: 'goal', text: 'A goal', rule }];
const getShortfall = (rule, scene) =>
  runAllSteps(resolveSceneCriteria(createCriteria(rule), scene))[0].shortfall;

describe('Shaper', () => {
  test.each([
    ['no shapes', HEIGHT_RULE, [], { type: 'empty' }],
    ['only holes', HEIGHT_RULE, [TOP_HOLE], { type: 'empty' }],
    ['a size at its limit', HEIGHT_RULE, [CUBE], null],
    [
      'a size shortfall is rounded up',
      HEIGHT_RULE,
      [createShape('cube', [0, 0, 0], [5, 18.8, 5])],
      { type: 'tooSmallMm', axis: 'height', amount: 2 },
    ],
    [
      'size is measured after the cut',
      HEIGHT_RULE,
      [CUBE, TOP_HOLE],
      { type: 'tooSmallMm', axis: 'height', amount: 5 },
    ],
    [
      'groups and holes are not counted as shapes',
      { type: 'shapeCount', min: 3 },
      [createGroup([CUBE, TEXT, TOP_HOLE])],
      { type: 'tooFewShapes', amount: 1 },
    ],
    [
      'a missing shape',
      { type: 'shapeUsed', shape: 'cube', min: 3 },
      [CUBE, TEXT],
      { type: 'shapeMissing', shape: 'cube', amount: 2, hasSome: true },
    ],
    [
      'kinds are distinct types',
      { type: 'shapeKindCount', min: 3 },
      [CUBE, CUBE, TEXT],
      { type: 'tooFewShapeKinds', amount: 1 },
    ],
    [
      'colours ignore case',
      { type: 'colorCount', min: 2 },
      [CUBE, { ...TEXT, color: CUBE.color.toLowerCase() }],
      { type: 'tooFewColors', amount: 1 },
    ],
    ['no text', { type: 'hasText' }, [CUBE], { type: 'textMissing' }],
    [
      'engraved text',
      { type: 'hasText' },
      [CUBE, { ...TEXT, isSubtractive: true }],
      null,
    ],
    [
      'a hole that splits a shape',
      { type: 'connected' },
      [CUBE, createHole('cube', [0, 10, 0], [2, 30, 30])],
      { type: 'disconnected', amount: 2 },
    ],
    [
      'a hole that removes everything',
      { type: 'connected' },
      [CUBE, createHole('cube', [0, 10, 0], [30, 30, 30])],
      { type: 'nothingLeft' },
    ],
    [
      'a cube stands above the workplane too',
      STABILITY_RULE,
      [createShape('cube', [40, 50, -7], SIZE)],
      null,
    ],
    [
      'a flat torus stands',
      STABILITY_RULE,
      [createShape('torus', [0, 2.5, 0], [20, 5, 20])],
      null,
    ],
    [
      'a sphere rolls',
      STABILITY_RULE,
      [createShape('sphere', [0, 10, 0], SIZE)],
      { type: 'unbalanced' },
    ],
    [
      'a cylinder on its side rolls',
      STABILITY_RULE,
      [createShape('cylinder', [0, 10, 0], SIZE, { rotationDeg: [90, 0, 0] })],
      { type: 'unbalanced' },
    ],
    [
      'an overhang tips',
      STABILITY_RULE,
      [CUBE, createShape('cube', [25, 25, 0], [50, 10, 20])],
      { type: 'unbalanced' },
    ],
    [
      'a hollow overhang stands',
      STABILITY_RULE,
      [
        CUBE,
        createShape('cube', [25, 25, 0], [50, 10, 20]),
        createHole('cube', [25, 25, 0], [48, 8, 18]),
      ],
      null,
    ],
    [
      'a piece in mid-air',
      STABILITY_RULE,
      [CUBE, createShape('cube', [0, 50, 0], SIZE)],
      { type: 'floating', amount: 1 },
    ],
  ])('%s', (_, rule, nodes, expected) => {
    expect(getShortfall(rule, createShaperScene(nodes))).toEqual(expected);
  });

  test.each([
    [HEIGHT_RULE, [CUBE], false],
    [HEIGHT_RULE, [CUBE, TOP_HOLE], true],
    [STABILITY_RULE, [CUBE], true],
    [STABILITY_RULE, [], false],
  ])('%j is pending only if it needs a boolean', (rule, nodes, isPending) => {
    expect(
      evaluateSceneCriteria(createCriteria(rule), createShaperScene(nodes)),
    ).toMatchObject([{ isPending }]);
  });

  test("another module's rule has no result", () => {
    const criteria = createCriteria({ type: 'voxelCount', min: 1 });
    expect(evaluateSceneCriteria(criteria, createShaperScene([CUBE]))).toEqual(
      [],
    );
  });
});

describe('Character', () => {
  const scene = createEmptyScene('character');
  scene.partIds.accessories = ['glasses', 'cape'];

  test.each([
    [{ type: 'partUsed', kind: 'outfit', partIds: ['tunic', 'hoodie'] }, null],
    [{ type: 'partUsed', kind: 'accessories', partIds: ['cape'] }, null],
    [
      { type: 'partUsed', kind: 'accessories', partIds: ['cap'] },
      { type: 'partMissing', kind: 'accessories', partIds: ['cap'] },
    ],
    [{ type: 'colorUsed', kind: 'outfit', colorIds: ['red', 'teal'] }, null],
    [
      { type: 'colorUsed', kind: 'hair', colorIds: ['teal'] },
      { type: 'colorMissing', colorIds: ['teal'] },
    ],
    [
      { type: 'accessoryCount', min: 3 },
      { type: 'tooFewAccessories', amount: 1 },
    ],
    [{ type: 'size', axis: 'height', min: 55, max: 65 }, null],
  ])('%j gives %j', (rule, expected) => {
    expect(getShortfall(rule, scene)).toEqual(expected);
  });
});
