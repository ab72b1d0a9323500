import fc from 'fast-check';

import { assertForRandomGrids } from '../../../../dev/modeling/gridArbitraries';
import {
  inspectStl,
  readStlTriangles,
} from '../../../../dev/modeling/inspectStl';
import {
  createCheckerboardGrid,
  createGrid,
  createGridFromCells,
  createLetterFGrid,
  createScene,
  createTerrainGrid,
  getHardCases,
} from '../../../../dev/modeling/sampleGrids';
import { createStlExport, runAllSteps } from '..';

const exportGrid = (grid, scale) =>
  runAllSteps(createStlExport(createScene(grid, scale)));

function expectWatertightExport(grid, scale = 1) {
  const { defects, volume } = inspectStl(exportGrid(grid, scale));
  expect(defects).toEqual([]);
  expect(Math.abs(volume / (grid.voxelCount * scale ** 3) - 1)).toBeLessThan(
    0.04,
  );
}

test('random models are watertight, with their volume within 4%, at any scale', () => {
  const scale = fc.oneof(
    fc.constantFrom(0.01, 1, 500),
    fc.double({ min: 0.01, max: 500, noNaN: true }),
  );
  assertForRandomGrids(expectWatertightExport, {
    runCount: 120,
    extraArbitrary: scale,
  });
});

test('contacts stay apart in float32 at the far corner of a grid-sized model', () => {
  assertForRandomGrids(
    (grid, scale) => {
      grid.setVoxel(0, 0, 0, 1);
      grid.setVoxel(63, 63, 63, 1);
      expectWatertightExport(grid, scale);
    },
    { runCount: 30, extraArbitrary: fc.constantFrom(0.01, 0.37, 500) },
  );
});

test('all 255 arrangements of eight voxels around a point are watertight', () => {
  const grid = createGrid((x, y, z) => {
    const configuration = (x >> 2) + 16 * (z >> 2);
    const isInBlock = y < 2 && x % 4 < 2 && z % 4 < 2;
    return isInBlock
      ? (configuration >> ((x % 4) + 2 * y + 4 * (z % 4))) & 1
      : 0;
  });
  expectWatertightExport(grid);
});

test.each(Object.entries(getHardCases()))(
  '%s is watertight',
  (_, createModel) => {
    expectWatertightExport(createModel());
  },
);

test('without contacts, the volume equals the voxel count', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 8 }), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(heights, columnHeights => {
      const grid = createGrid(
        (x, y) => (y < columnHeights[x] ? 1 : 0),
        8,
        [12, 0, 44],
      );
      expect(inspectStl(exportGrid(grid)).volume).toBeCloseTo(
        grid.voxelCount,
        6,
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('ten voxels measure 10 mm, centred and resting on Z = 0', () => {
  const grid = createGrid(
    (x, y, z) => (y === 0 && z === 0 ? 1 : 0),
    10,
    [3, 7, 50],
  );
  expect(inspectStl(exportGrid(grid))).toMatchObject({
    min: [-5, -0.5, 0],
    max: [5, 0.5, 1],
  });
});

test('a letter F is upright and unmirrored from the printer front', () => {
  const rows = Array.from({ length: 5 }, () => ['.', '.', '.']);
  readStlTriangles(exportGrid(createLetterFGrid()))
    .filter(({ normal }) => normal[1] === -1)
    .forEach(({ vertices }) => {
      const getMin = axis => Math.min(...vertices.map(vertex => vertex[axis]));
      rows[4 - getMin(2)][getMin(0) + 1.5] = '#';
    });
  expect(rows.map(row => row.join(''))).toEqual([
    '###',
    '#..',
    '##.',
    '#..',
    '#..',
  ]);
});

test('the side toward the viewer faces -Y', () => {
  const grid = createGridFromCells([
    [0, 0, 0],
    [0, 0, 1],
    [0, 1, 1],
  ]);
  const vertices = readStlTriangles(exportGrid(grid)).flatMap(
    triangle => triangle.vertices,
  );
  expect(
    new Set(
      vertices.filter(vertex => vertex[2] === 2).map(vertex => vertex[1]),
    ),
  ).toEqual(new Set([-1, 0]));
});

test('the header does not begin with "solid"', () => {
  expect(
    String.fromCharCode(...exportGrid(createLetterFGrid()).subarray(0, 5)),
  ).not.toBe('solid');
});

test('a large export reports rising progress in many steps', () => {
  const progress = [...createStlExport(createScene(createTerrainGrid()))];
  expect(progress.length).toBeGreaterThan(10);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect([progress[0], progress[progress.length - 1]]).toEqual([0, 1]);
});

test.each([
  ['design_empty', () => createGridFromCells([])],
  ['too_many_triangles', () => createCheckerboardGrid()],
])('the first step throws %s', (code, createModel) => {
  const steps = createStlExport(createScene(createModel()));
  expect(() => steps.next()).toThrow(
    expect.objectContaining({ name: 'ExportError', code }),
  );
});
