import { Box3, Vector3 } from 'three';
import {
  BIT_INDICES,
  CHUNK_SIZE,
  getCellIndex,
  GRID_SIZE,
} from '../../modeling/voxel/gridLayout';

/**
 * A convex hull, described by its support function.
 *
 * @typedef {object} ConvexHull
 * @property {{ min: number[], max: number[] }} bounds
 * @property {(direction: Vector3) => number} getSupportDistance
 *   Returns the largest dot product of `direction` with a point of the hull.
 */

const LAST_WORD_OFFSET = GRID_SIZE / CHUNK_SIZE - 1;

/**
 * @param {import('../../modeling/voxel/VoxelGrid').VoxelGrid} grid not empty
 * @returns {ConvexHull}
 */
export function createVoxelHull(grid) {
  const rows = listRowExtents(grid);
  return {
    bounds: grid.getBounds(),
    getSupportDistance: direction => getRowSupportDistance(rows, direction),
  };
}

/**
 * @param {import('three').Object3D} object has at least one mesh
 * @returns {ConvexHull}
 */
export function createObjectHull(object) {
  const points = [];
  object.updateWorldMatrix(true, true);
  object.traverseVisible(({ geometry, matrixWorld }) => {
    const positions = geometry?.attributes.position;
    for (let index = 0; index < positions?.count; index++) {
      points.push(
        new Vector3()
          .fromBufferAttribute(positions, index)
          .applyMatrix4(matrixWorld),
      );
    }
  });
  const { min, max } = new Box3().setFromPoints(points);
  return {
    bounds: { min: min.toArray(), max: max.toArray() },
    getSupportDistance: direction =>
      points.reduce(
        (largest, point) => Math.max(largest, point.dot(direction)),
        -Infinity,
      ),
  };
}

/** Returns minX, maxX, y and z of each occupied row along x, flattened: at most 4,096 rows. */
function listRowExtents(grid) {
  const { occupancy } = grid;
  const { min, max } = grid.getBounds();
  const rows = [];
  for (let z = min[2]; z < max[2]; z++) {
    for (let y = min[1]; y < max[1]; y++) {
      const rowStart = getCellIndex(0, y, z) / CHUNK_SIZE;
      let first = 0;
      while (first <= LAST_WORD_OFFSET && occupancy[rowStart + first] === 0) {
        first += 1;
      }
      if (first > LAST_WORD_OFFSET) {
        continue;
      }
      let last = LAST_WORD_OFFSET;
      while (occupancy[rowStart + last] === 0) {
        last -= 1;
      }
      const firstMask = occupancy[rowStart + first];
      rows.push(
        first * CHUNK_SIZE + BIT_INDICES[firstMask & -firstMask],
        last * CHUNK_SIZE + 31 - Math.clz32(occupancy[rowStart + last]),
        y,
        z,
      );
    }
  }
  return rows;
}

/** Returns the largest dot product of `direction` with a corner of any voxel. */
function getRowSupportDistance(rows, { x, y, z }) {
  const endOffset = x > 0 ? 1 : 0;
  let largest = -Infinity;
  for (let offset = 0; offset < rows.length; offset += 4) {
    const value =
      rows[offset + endOffset] * x +
      rows[offset + 2] * y +
      rows[offset + 3] * z;
    largest = value > largest ? value : largest;
  }
  return largest + Math.max(x, 0) + Math.max(y, 0) + Math.max(z, 0);
}
