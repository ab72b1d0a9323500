import {
  createGridFromCells,
  getHardCases,
  listVoxels,
} from '../../../../dev/modeling/sampleGrids';
import { findLooseParts, getPrintabilityWarnings } from '..';

test.each([
  [[2, 250, 10], 1, []],
  [[(250 / 15) * 15, 2, 2], 1, []],
  [[1.9, 10, 10], 1, ['too_small']],
  [[10, 10, 300], 1, ['too_large']],
  [[1, 10, 300], 2, ['too_small', 'too_large', 'loose_parts']],
])(
  'size %j in %i parts warns %j',
  (sizeMm, connectedComponentCount, expected) => {
    expect(
      getPrintabilityWarnings({ sizeMm, connectedComponentCount }),
    ).toEqual(expected);
  },
);

test.each([
  ['edge contact', 2],
  ['corner contact', 2],
  ['enclosed cavity', 1],
  ['grid corners', 8],
  ['checkerboard at the border', 256],
  ['full grid', 1],
])('%s has %i parts', (name, expectedCount) => {
  expect(findLooseParts(getHardCases()[name]()).connectedComponentCount).toBe(
    expectedCount,
  );
});

test('the largest part is the main body, whatever its colours', () => {
  const grid = createGridFromCells([
    [0, 0, 0, 7],
    [15, 4, 4, 1],
    [16, 4, 4, 2],
  ]);
  expect(listVoxels(findLooseParts(grid).looseGrid)).toEqual([[0, 0, 0, 7]]);
});

test('opposite borders of the grid do not touch', () => {
  const grid = createGridFromCells([
    [63, 0, 0],
    [0, 1, 0],
    [5, 63, 5],
    [5, 0, 6],
  ]);
  expect(findLooseParts(grid).connectedComponentCount).toBe(4);
});

test('an empty grid has no parts', () => {
  expect(findLooseParts(createGridFromCells([]))).toEqual({
    connectedComponentCount: 0,
    looseGrid: null,
  });
});
