import fc from 'fast-check';
import { Triangle, Vector3 } from 'three';

import { assertForRandomGrids } from '../../../../dev/modeling/gridArbitraries';
import {
  createCheckerboardGrid,
  createGrid,
  listVoxels,
} from '../../../../dev/modeling/sampleGrids';
import {
  BYTES_PER_QUAD,
  getQuadIndices,
  meshChunk,
  UPPER_END_FLAG,
} from '../meshChunk';

const meshAllChunks = (grid, options) =>
  Array.from({ length: 64 }, (_, chunkIndex) =>
    meshChunk(grid, chunkIndex, options),
  );

function readQuads(vertices) {
  return Array.from(
    { length: vertices.length / BYTES_PER_QUAD },
    (_, quadIndex) => {
      const corners = [0, 4, 8, 12].map(offset => {
        const [x, y, z, bits] = vertices.subarray(
          quadIndex * BYTES_PER_QUAD + offset,
        );
        return {
          point: [x, y, z].map(value => value % UPPER_END_FLAG),
          isUpperEnd: [x, y, z].map(value => value >= UPPER_END_FLAG),
          colorIndex: (bits & 15) + 1,
          axis: (bits >> 4) & 3,
          level: bits >> 6,
        };
      });
      const triangle = new Triangle(
        ...corners.slice(0, 3).map(({ point }) => new Vector3(...point)),
      );
      const { axis, colorIndex } = corners[0];
      const getCoordinates = index => corners.map(({ point }) => point[index]);
      return {
        corners,
        axis,
        colorIndex,
        sign: triangle.getNormal(new Vector3()).getComponent(axis),
        min: [0, 1, 2].map(index => Math.min(...getCoordinates(index))),
        max: [0, 1, 2].map(index => Math.max(...getCoordinates(index))),
      };
    },
  );
}

function listCoveredFaces({ min, max, axis, sign, colorIndex }) {
  const faces = [];
  for (let x = min[0]; x < Math.max(max[0], min[0] + 1); x++) {
    for (let y = min[1]; y < Math.max(max[1], min[1] + 1); y++) {
      for (let z = min[2]; z < Math.max(max[2], min[2] + 1); z++) {
        faces.push(String([x, y, z, axis, sign, colorIndex]));
      }
    }
  }
  return faces;
}

function listExposedFaces(grid) {
  return listVoxels(grid).flatMap(([x, y, z, colorIndex]) =>
    [0, 1, 2].flatMap(axis => {
      const moveCell = step =>
        [x, y, z].map((value, index) => value + (index === axis ? step : 0));
      return [-1, 1]
        .filter(sign => grid.getVoxel(...moveCell(sign)) === 0)
        .map(sign =>
          String([...moveCell(sign > 0 ? 1 : 0), axis, sign, colorIndex]),
        );
    }),
  );
}

test.each([true, false])(
  'quads cover each exposed face once, outward (isShaded %s)',
  isShaded => {
    assertForRandomGrids(
      grid => {
        const faces = meshAllChunks(grid, { isShaded })
          .flatMap(readQuads)
          .flatMap(listCoveredFaces);
        expect(faces.sort()).toEqual(listExposedFaces(grid).sort());
      },
      { runCount: 30 },
    );
  },
);

test('a corner is occluded by the voxels in front of it', () => {
  assertForRandomGrids(
    grid => {
      const quads = meshAllChunks(grid).flatMap(readQuads);
      const expectedLevels = quads.flatMap(({ corners, axis, sign, max }) =>
        corners.map(({ point }) => {
          const [axisU, axisV] = [0, 1, 2].filter(index => index !== axis);
          const countSolid = (...outwardAxes) => {
            const cell = point.map((value, index) => {
              const isPositiveSide =
                index === axis
                  ? sign > 0
                  : (value === max[index]) === outwardAxes.includes(index);
              return isPositiveSide ? value : value - 1;
            });
            return Math.sign(grid.getVoxel(...cell));
          };
          const sideCount = countSolid(axisU) + countSolid(axisV);
          return sideCount === 2 ? 3 : sideCount + countSolid(axisU, axisV);
        }),
      );
      expect(
        quads.flatMap(quad => quad.corners.map(corner => corner.level)),
      ).toEqual(expectedLevels);
    },
    { runCount: 30 },
  );
});

test('a vertex flags the axes on which it is at the upper end of its quad', () => {
  const quads = meshAllChunks(
    createGrid((x, y) => (y <= x ? 1 : 0), 3, [61, 61, 61]),
  ).flatMap(readQuads);
  expect(
    quads.flatMap(({ corners }) => corners.map(corner => corner.isUpperEnd)),
  ).toEqual(
    quads.flatMap(({ corners, min }) =>
      corners.map(({ point }) => point.map((value, axis) => value > min[axis])),
    ),
  );
});

test('a solid chunk of one colour is six quads', () => {
  expect(
    readQuads(
      meshChunk(
        createGrid(() => 4, 16),
        0,
      ),
    ),
  ).toHaveLength(6);
});

test('the densest chunk fits 16-bit indices', () => {
  const vertices = meshChunk(createCheckerboardGrid(16), 0);
  const indices = getQuadIndices(vertices.length / BYTES_PER_QUAD);
  expect(indices).toHaveLength(2048 * 6 * 6);
  expect(indices[indices.length - 1]).toBe(vertices.length / 4 - 1);
});

test('an edit marks every chunk whose mesh it changes', () => {
  assertForRandomGrids(
    (grid, voxelIndex) => {
      const voxels = listVoxels(grid);
      const [x, y, z] = voxels[voxelIndex % voxels.length];
      const previousMeshes = meshAllChunks(grid).map(String);
      const previousVersions = [...grid.chunkVersions];
      grid.setVoxel(x, y, z, 0);
      const staleMeshes = meshAllChunks(grid).filter(
        (vertices, index) =>
          grid.chunkVersions[index] === previousVersions[index] &&
          String(vertices) !== previousMeshes[index],
      );
      expect(staleMeshes).toHaveLength(0);
    },
    { extraArbitrary: fc.nat() },
  );
});
