import {
  createGrid,
  createGridFromCells,
} from '../../../../dev/modeling/sampleGrids';
import { VoxelGrid } from '../../voxel/VoxelGrid';
import { evaluateCriteria, isMeasurable } from '..';
import {
  expectMet,
  expectShortfall,
  extrudeDrawing,
  getGridShortfall,
  listBox,
} from './shapes';

const RULES = [
  { type: 'size', axis: 'height', max: 64 },
  { type: 'voxelCount', max: 300000 },
  { type: 'colorCount', max: 3 },
  { type: 'connected' },
  { type: 'flatBase', minArea: 1 },
  { type: 'staticStability' },
  { type: 'mirrorSymmetry' },
  { type: 'throughHole', minSize: 1 },
  { type: 'openCavity', minWidth: 1, minDepth: 1 },
  { type: 'clearSpan', minLength: 1, minHeight: 1 },
];
const CRITERIA = RULES.map(rule => ({ id: rule.type, rule }));

describe('evaluateCriteria', () => {
  test('an empty grid meets nothing, not even a maximum', () => {
    expect(evaluateCriteria(CRITERIA, new VoxelGrid())).toEqual(
      RULES.map(({ type }) => ({
        id: type,
        isMet: false,
        shortfall: { type: 'empty' },
      })),
    );
  });

  test('a full grid fails only the rules that need a gap', () => {
    const results = evaluateCriteria(
      CRITERIA,
      createGrid(() => 16),
    );
    expect(results.filter(({ isMet }) => !isMet).map(({ id }) => id)).toEqual([
      'throughHole',
      'openCavity',
      'clearSpan',
    ]);
  });

  test('criteria with no rule or an unknown rule type are left to the user', () => {
    const criteria = [
      { id: 'judged', rule: null },
      { id: 'newer', rule: { type: 'overhangAngle' } },
      { id: 'measured', rule: { type: 'connected' } },
    ];
    expect(criteria.map(isMeasurable)).toEqual([false, false, true]);
    expect(
      evaluateCriteria(criteria, createGridFromCells([[1, 0, 1]])),
    ).toEqual([{ id: 'measured', isMet: true, shortfall: null }]);
  });

  test('the grid is not changed', () => {
    const grid = createGridFromCells(extrudeDrawing(['###', '#.#']));
    const expectedOccupancy = grid.occupancy.slice();
    evaluateCriteria(CRITERIA, grid);
    expect(grid.occupancy).toEqual(expectedOccupancy);
  });
});

describe('size', () => {
  const box = listBox([0, 0, 0], [7, 4, 3]);

  test.each([
    ['length', 7],
    ['height', 4],
    ['width', 3],
  ])('%s has inclusive limits', (axis, value) => {
    expectMet({ type: 'size', axis, min: value, max: value }, box);
    expectShortfall({ type: 'size', axis, min: value + 3 }, box, {
      type: 'sizeTooSmall',
      axis,
      amount: 3,
    });
    expectShortfall({ type: 'size', axis, max: value - 1 }, box, {
      type: 'sizeTooLarge',
      axis,
      amount: 1,
    });
  });

  test('a null limit is no limit', () => {
    expectMet({ type: 'size', axis: 'height', min: null, max: null }, box);
  });

  test('the air under a floating model is not height', () => {
    expectMet({ type: 'size', axis: 'height', max: 1 }, [[0, 9, 0]]);
  });
});

describe('counts', () => {
  const stripes = [1, 16, 5, 5].flatMap((colorIndex, y) =>
    listBox([0, y, 0], [3, 1, 2], colorIndex),
  );

  test('voxelCount reports the difference from the nearer limit', () => {
    expectMet({ type: 'voxelCount', min: 24, max: 24 }, stripes);
    expectShortfall({ type: 'voxelCount', min: 30 }, stripes, {
      type: 'tooFewVoxels',
      amount: 6,
    });
    expectShortfall({ type: 'voxelCount', max: 20 }, stripes, {
      type: 'tooManyVoxels',
      amount: 4,
    });
  });

  test('colorCount counts distinct colours, and not empty cells', () => {
    expectMet({ type: 'colorCount', min: 3, max: 3 }, stripes);
    expectShortfall({ type: 'colorCount', min: 5 }, stripes, {
      type: 'tooFewColors',
      amount: 2,
    });
    expectShortfall({ type: 'colorCount', max: 2 }, stripes, {
      type: 'tooManyColors',
      amount: 1,
    });
  });

  test('flatBase counts only the voxels on the floor', () => {
    const rule = { type: 'flatBase', minArea: 6 };
    expectMet(rule, stripes);
    expectShortfall(rule, extrudeDrawing(['#####', '..#..']), {
      type: 'baseTooSmall',
      amount: 4,
    });
    expectShortfall(rule, listBox([0, 1, 0], [5, 1, 5]), {
      type: 'baseTooSmall',
      amount: 6,
    });
  });
});

describe('connected', () => {
  const rule = { type: 'connected' };

  test('a winding piece is connected', () => {
    expectMet(rule, extrudeDrawing(['#.###', '#.#.#', '###.#']));
  });

  test('contact at an edge or a corner does not join', () => {
    expectShortfall(
      rule,
      [
        [0, 0, 0],
        [1, 1, 0],
        [2, 2, 1],
      ],
      { type: 'disconnected', amount: 3 },
    );
  });

  test('opposite sides of the grid do not join', () => {
    const grid = createGridFromCells([
      [63, 0, 0],
      [0, 1, 0],
    ]);
    expect(getGridShortfall(rule, grid)).toEqual({
      type: 'disconnected',
      amount: 2,
    });
  });
});

describe('staticStability', () => {
  const rule = { type: 'staticStability' };
  const unbalanced = { type: 'unbalanced' };

  test('a thin tower and a balanced T stand', () => {
    expectMet(rule, listBox([0, 0, 0], [1, 30, 1]));
    expectMet(rule, extrudeDrawing(['#####', '..#..']));
  });

  test('a centre of mass between the legs is supported', () => {
    expectMet(rule, extrudeDrawing(['#######', '#.....#']));
  });

  test('a long overhang topples', () => {
    expectShortfall(rule, extrudeDrawing(['#####', '#....']), unbalanced);
    expectShortfall(rule, extrudeDrawing(['#####', '....#']), unbalanced);
  });

  test('a centre of mass exactly on the edge of the hull topples', () => {
    expectShortfall(
      rule,
      extrudeDrawing(['###', '#..', '#..', '#..']),
      unbalanced,
    );
    expectMet(rule, extrudeDrawing(['###', '#..', '#..', '#..', '#..']));
  });

  test('the hull of two diagonal legs is not their bounding box', () => {
    const table = [[0, 0, 0], [6, 0, 6], ...listBox([0, 1, 0], [7, 1, 7])];
    expectMet(rule, table);
    expectShortfall(
      rule,
      [...table, ...listBox([5, 2, 0], [2, 6, 2])],
      unbalanced,
    );
  });

  test('floating pieces are counted', () => {
    expectShortfall(
      rule,
      [
        [0, 0, 0],
        [0, 2, 0],
        [0, 4, 0],
      ],
      { type: 'floating', amount: 2 },
    );
  });

  test('each piece must stand on its own footprint', () => {
    expectMet(rule, extrudeDrawing(['#.#']));
    expectShortfall(rule, extrudeDrawing(['#####.#', '#.....#']), unbalanced);
  });
});

describe('mirrorSymmetry', () => {
  const rule = { type: 'mirrorSymmetry' };
  const addBackMarker = cells => [
    ...cells,
    ...cells.filter(([, y, z]) => y === 0 && z === 0).map(([x]) => [x, 0, 2]),
  ];

  test.each([[['.#.', '###']], [['#..#', '####']]])(
    'one plane is enough: %j',
    rows => {
      expectMet(rule, addBackMarker(extrudeDrawing(rows)));
    },
  );

  test('colour is ignored', () => {
    expectMet(rule, [
      [0, 0, 0, 1],
      [1, 0, 0, 2],
      [0, 0, 1, 3],
      [1, 0, 1, 4],
    ]);
  });

  test('the shortfall is the fewest voxels that complete a reflection', () => {
    expectShortfall(rule, addBackMarker(extrudeDrawing(['##..#', '#####'])), {
      type: 'asymmetric',
      amount: 2,
    });
  });

  test('rotational symmetry is not mirror symmetry', () => {
    expectShortfall(
      rule,
      [
        [0, 0, 0],
        [1, 0, 0],
        [1, 0, 1],
        [2, 0, 1],
      ],
      { type: 'asymmetric', amount: 2 },
    );
  });
});
