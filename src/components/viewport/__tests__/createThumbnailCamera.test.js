import { Box3, Vector3 } from 'three';
import { VoxelGrid } from '../../../modeling/voxel/VoxelGrid';
import { createVoxelHull } from '../convexHulls';
import { createThumbnailCamera } from '../createThumbnailCamera';

function listCells(min, max, isInside = () => true) {
  const cells = [];
  for (let z = min[2]; z < max[2]; z++) {
    for (let y = min[1]; y < max[1]; y++) {
      for (let x = min[0]; x < max[0]; x++) {
        if (isInside(x, y, z)) {
          cells.push([x, y, z]);
        }
      }
    }
  }
  return cells;
}

/** Returns the bounds of every voxel corner in normalised device coordinates. */
function projectCells(cells, direction) {
  const grid = new VoxelGrid();
  cells.forEach(cell => grid.setVoxel(...cell, 1));
  const camera = createThumbnailCamera(createVoxelHull(grid), direction);
  camera.updateMatrixWorld();
  const bounds = new Box3();
  const corner = new Vector3();
  cells.forEach(([x, y, z]) => {
    for (let bits = 0; bits < 8; bits++) {
      corner.set(x + (bits & 1), y + ((bits >> 1) & 1), z + (bits >> 2));
      bounds.expandByPoint(corner.project(camera));
    }
  });
  return bounds;
}

const isInsideSphere = (x, y, z) => Math.hypot(x - 32, y - 10, z - 32) < 10;
const isInsideCorner = (x, y) => x < 2 || y < 2;

describe.each([
  ['one voxel', [32, 0, 32], [33, 1, 33]],
  ['a tower', [0, 0, 0], [1, 64, 1]],
  ['a rod along x', [0, 0, 63], [64, 1, 64]],
  ['a rod along z', [0, 0, 0], [1, 1, 64]],
  ['a sphere', [20, 0, 20], [44, 22, 44], isInsideSphere],
  ['an L shape', [0, 0, 0], [40, 30, 4], isInsideCorner],
  ['the whole grid', [0, 0, 0], [64, 64, 64]],
])('%s', (...[, min, max, isInside]) => {
  let bounds;
  beforeAll(() => {
    bounds = projectCells(listCells(min, max, isInside));
  });

  test('spans 84% of the frame', () => {
    const { x, y } = bounds.getSize(new Vector3());
    expect(Math.max(x, y) / 2).toBeCloseTo(0.84);
  });

  test('is centred to within 1% of the frame', () => {
    const { x, y } = bounds.getCenter(new Vector3());
    expect(Math.hypot(x, y) / 2).toBeLessThan(0.01);
  });

  test('lies between the near and far planes', () => {
    expect(Math.max(-bounds.min.z, bounds.max.z)).toBeLessThan(1);
  });
});

test.each([[[-0.62, 0.5, 1]], [[0.62, 0.5, -1]], [[0, 1, 0.35]]])(
  'from direction %j the model fills the frame and is not clipped',
  direction => {
    const cells = listCells([0, 0, 0], [40, 30, 20], isInsideCorner);
    const bounds = projectCells(cells, direction);
    const { x, y } = bounds.getSize(new Vector3());
    expect(Math.max(x, y) / 2).toBeCloseTo(0.84);
    expect(Math.max(-bounds.min.z, bounds.max.z)).toBeLessThan(1);
  },
);
