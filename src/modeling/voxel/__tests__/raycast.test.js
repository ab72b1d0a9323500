import fc from 'fast-check';
import { Box3, Ray, Vector3 } from 'three';

import { assertForRandomGrids } from '../../../../dev/modeling/gridArbitraries';
import {
  createGridFromCells,
  createRandom,
  listVoxels,
} from '../../../../dev/modeling/sampleGrids';
import { raycastGrid } from '../raycast';

test('the hit is the nearest box that the ray crosses', () => {
  assertForRandomGrids(
    (grid, seed) => {
      const getRandom = createRandom(seed);
      const cells = listVoxels(grid).map(voxel => voxel.slice(0, 3));
      const target = new Vector3(...cells[0].map(value => value + getRandom()));
      const direction = new Vector3(getRandom(), getRandom(), getRandom())
        .subScalar(0.5)
        .normalize();
      const ray = new Ray(
        target.addScaledVector(direction, -15 - 80 * getRandom()),
        direction,
      );
      const distances = cells.map(cell => {
        const box = new Box3(
          new Vector3(...cell),
          new Vector3(...cell).addScalar(1),
        );
        return (
          ray.intersectBox(box, new Vector3())?.distanceTo(ray.origin) ??
          Infinity
        );
      });
      const hit = raycastGrid(grid, {
        origin: ray.origin.toArray(),
        direction: direction.toArray(),
      });
      expect(hit.distance).toBeCloseTo(Math.min(...distances), 6);
      expect(hit.cell).toEqual(
        cells[distances.indexOf(Math.min(...distances))],
      );
    },
    { extraArbitrary: fc.nat(100000) },
  );
});

test('a voxel at the border reports its outer face', () => {
  const hit = raycastGrid(createGridFromCells([[63, 0, 0]]), {
    origin: [70, 0.5, 0.5],
    direction: [-1, 0, 0],
  });
  expect(hit).toEqual({ cell: [63, 0, 0], axis: 0, sign: 1, distance: 6 });
});

test('a ray that starts inside a voxel hits the next visible face', () => {
  const grid = createGridFromCells([
    [1, 0, 0],
    [2, 0, 0],
    [5, 0, 0],
  ]);
  expect(
    raycastGrid(grid, { origin: [1.5, 0.5, 0.5], direction: [1, 0, 0] }).cell,
  ).toEqual([5, 0, 0]);
});

test.each([[[0, 0, 0]], [[NaN, -1, 0]], [[0, 1, 0]]])(
  'direction %j hits nothing',
  direction => {
    expect(
      raycastGrid(createGridFromCells([[0, 0, 0]]), {
        origin: [0.5, 5, 0.5],
        direction,
      }),
    ).toBeNull();
  },
);
