import fc from 'fast-check';
import {
  analyzePrint,
  createStlExport,
  MAX_EXPORT_TRIANGLES,
  runAllSteps,
} from '..';
import { PROPERTY_SEED } from '../../../../dev/modeling/gridArbitraries';
import { inspectStl } from '../../../../dev/modeling/inspectStl';
import {
  createLetterFGrid,
  createScene,
} from '../../../../dev/modeling/sampleGrids';
import {
  createGroup,
  createHole,
  createKeyringNodes,
  createShape,
  createShaperScene,
  createSnowmanNodes,
  getHardSolidCases,
} from '../../../../dev/modeling/sampleSolids';
import {
  gridCubesArbitrary,
  nodesArbitrary,
} from '../../../../dev/modeling/solidArbitraries';
import { MAX_EXPORT_SCALE, MIN_EXPORT_SCALE } from '../../scene';
import { measurePositions } from '../../solid/bounds';

const SCALES = [MIN_EXPORT_SCALE, 1, MAX_EXPORT_SCALE];
const SIZE = [10, 10, 10];

const inspectExport = (nodes, scale) =>
  inspectStl(runAllSteps(createStlExport(createShaperScene(nodes, scale))));
const analyzeNodes = nodes =>
  runAllSteps(analyzePrint(createShaperScene(nodes)));

function expectWatertight(nodes, expectedVolume, scale = 1) {
  const { defects, volume } = inspectExport(nodes, scale);
  expect(defects).toEqual([]);
  expect(Math.abs(volume / scale ** 3 / expectedVolume - 1)).toBeLessThan(0.03);
}

function expectErrorCode(nodes, code) {
  expect(() => inspectExport(nodes)).toThrow(
    expect.objectContaining({ name: 'ExportError', code }),
  );
}

function hasVolume(nodes) {
  try {
    return analyzeNodes(nodes).connectedComponentCount > 0;
  } catch (error) {
    if (error.code !== 'holes_remove_everything') {
      throw error;
    }
    return false;
  }
}

describe('watertightness', () => {
  test.each(Object.entries(getHardSolidCases()))(
    '%s has the expected volume and components at any scale',
    (_, { nodes, volume, connectedComponentCount }) => {
      SCALES.forEach(scale => expectWatertight(nodes, volume, scale));
      expect(analyzeNodes(nodes).connectedComponentCount).toBe(
        connectedComponentCount,
      );
    },
  );

  test.each([
    ['cube', 1],
    ['sphere', Math.PI / 6],
    ['cylinder', Math.PI / 4],
    ['cone', Math.PI / 12],
    ['torus', 2 * Math.PI * 0.375 * Math.PI * 0.125 * 0.5],
  ])('a flipped %s has its analytic volume', (type, unitVolume) => {
    const fields = { isMirrored: [false, true, false] };
    expectWatertight(
      [createShape(type, [3, 4, 5], [10, 20, 30], fields)],
      unitVolume * 6000,
    );
  });

  test('engraving letters with counters removes their volume', () => {
    const text = createShape('text', [0, 0, 4], [8, 6, 2], { text: 'eB' });
    const cube = createShape('cube', [0, 0, 0], SIZE);
    const { defects, volume } = inspectExport([
      cube,
      { ...text, isSubtractive: true },
    ]);
    expect(defects).toEqual([]);
    expect(1000 - volume).toBeCloseTo(inspectExport([text]).volume, 1);
  });

  test('random scenes export without defects', () => {
    fc.assert(
      fc.property(
        nodesArbitrary,
        fc.constantFrom(...SCALES),
        (nodes, scale) => {
          fc.pre(hasVolume(nodes));
          const { defects, volume } = inspectExport(nodes, scale);
          expect(defects).toEqual([]);
          expect(volume).toBeGreaterThan(0);
        },
      ),
      { seed: PROPERTY_SEED, numRuns: 40 },
    );
  });

  test('random cubes on a grid have the volume of their cells, also when tilted', () => {
    const countCells = cubes => {
      const cells = new Set();
      const visitCells = (isSubtractive, visitCell) =>
        cubes
          .filter(cube => cube.isSubtractive === isSubtractive)
          .forEach(({ min, size }) => {
            for (let corner = 0; corner < 8; corner++) {
              const cell = min.map(
                (value, axis) => value + (((corner >> axis) & 1) % size[axis]),
              );
              visitCell(String(cell));
            }
          });
      visitCells(false, cell => cells.add(cell));
      visitCells(true, cell => cells.delete(cell));
      return cells.size;
    };
    fc.assert(
      fc.property(
        gridCubesArbitrary,
        fc.constantFrom([0, 0, 0], [0, 15, 0], [15, 30, 45]),
        (cubes, rotationDeg) => {
          fc.pre(countCells(cubes) > 0);
          const children = cubes.map(({ min, size, isSubtractive }) =>
            createShape(
              'cube',
              min.map((value, axis) => 5 * (value + size[axis] / 2)),
              size.map(value => 5 * value),
              { isSubtractive },
            ),
          );
          expectWatertight(
            [createGroup(children, { rotationDeg })],
            125 * countCells(cubes),
          );
        },
      ),
      { seed: PROPERTY_SEED, numRuns: 80 },
    );
  });
});

describe('holes', () => {
  const cube = createShape('cube', [0, 5, 0], SIZE);
  const hole = createHole('cube', [0, 5, 0], [4, 20, 4]);

  test('a hole cuts nothing outside its group', () => {
    const farCube = createShape('cube', [50, 5, 0], SIZE);
    expectWatertight([cube, createGroup([farCube, hole])], 2000);
  });

  test('a subtractive group cuts what its own holes leave of it', () => {
    const tube = createGroup(
      [createShape('cube', [0, 5, 0], [8, 10, 8]), hole],
      { isSubtractive: true },
    );
    expectWatertight([cube, tube], 1000 - 640 + 160);
  });

  test.each([
    ['only a hole', [hole]],
    ['a larger hole', [cube, createHole('sphere', [0, 5, 0], [40, 40, 40])]],
    ...['cube', 'torus'].map(type => {
      const shape = createShape(type, [0.1, 5, 0], SIZE, {
        rotationDeg: [15, 30, 45],
      });
      return [
        `an identical ${type}`,
        [shape, { ...shape, id: 'copy', isSubtractive: true }],
      ];
    }),
  ])('%s leaves nothing to export', (_, nodes) => {
    expectErrorCode(nodes, 'holes_remove_everything');
  });
});

describe('createStlExport', () => {
  test('stands the scaled model on the origin with Z up', () => {
    const { min, max } = inspectExport(
      [createShape('cube', [7, 8, 9], [10, 20, 30])],
      2,
    );
    expect({ min, max }).toEqual({ min: [-10, -30, 0], max: [10, 30, 40] });
  });

  test('refuses an empty scene', () => {
    expectErrorCode([], 'design_empty');
  });

  test(`refuses more than ${MAX_EXPORT_TRIANGLES} triangles`, () => {
    const nodes = Array.from({ length: 120 }, (_, index) =>
      createShape('text', [0, index, 0], SIZE, { text: '@'.repeat(40) }),
    );
    expectErrorCode(nodes, 'too_many_triangles');
  });

  test('yields rising progress, at least once per shape', () => {
    const nodes = createSnowmanNodes();
    const progress = Array.from(createStlExport(createShaperScene(nodes)));
    expect(progress.length).toBeGreaterThan(nodes.length);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
  });
});

describe('analyzePrint', () => {
  test('measures the bounds after holes are cut', () => {
    const { bounds, looseParts } = analyzeNodes([
      createShape('cube', [0, 5, 0], SIZE),
      createHole('cube', [0, 10, 0], [20, 8, 20]),
    ]);
    expect(bounds).toEqual({ min: [-5, 0, -5], max: [5, 6, 5] });
    expect(looseParts).toBeNull();
  });

  test('returns every component but the largest, and no cavity', () => {
    const { looseParts } = analyzeNodes([
      createShape('cube', [30, 1, 0], [2, 2, 2]),
      createShape('cube', [0, 5, 0], SIZE),
      createHole('cube', [0, 5, 0], [4, 4, 4]),
    ]);
    expect(
      looseParts.map(({ mesh }) => measurePositions(mesh.positions)),
    ).toEqual([{ min: [29, 0, -1], max: [31, 2, 1] }]);
  });

  test('reuses the solid while only colours change', () => {
    const nodes = createKeyringNodes();
    analyzeNodes(nodes);
    const recolored = nodes.map(node => ({ ...node, color: '#000000' }));
    expect(analyzePrint(createShaperScene(recolored)).next().done).toBe(true);
  });

  test('measures a Blocker scene', () => {
    expect(runAllSteps(analyzePrint(createScene(createLetterFGrid())))).toEqual(
      {
        bounds: { min: [30, 0, 30], max: [33, 5, 31] },
        connectedComponentCount: 1,
        looseParts: null,
      },
    );
  });
});
