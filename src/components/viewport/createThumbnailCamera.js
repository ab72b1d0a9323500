import { MathUtils, Matrix4, PerspectiveCamera, Vector3 } from 'three';
import {
  BIT_INDICES,
  CHUNK_SIZE,
  getCellIndex,
  GRID_SIZE,
} from '../../modeling/voxel/gridLayout';

const FIELD_OF_VIEW_DEG = 20;
const FILL_FRACTION = 0.84;
const MAX_SLOPE =
  Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEG / 2)) * FILL_FRACTION;
const LAST_WORD_OFFSET = GRID_SIZE / CHUNK_SIZE - 1;

export const THREE_QUARTER_DIRECTION = [0.62, 0.5, 1];

/**
 * The square view of a thumbnail or a cover. The voxels are centred and
 * span FILL_FRACTION of the frame's width or height, whichever they reach first.
 *
 * @param {import('../../modeling/voxel/VoxelGrid').VoxelGrid} grid not empty
 * @param {number[]} [direction] From the model to the camera; not vertical.
 */
export function createThumbnailCamera(
  grid,
  direction = THREE_QUARTER_DIRECTION,
) {
  const rotation = new Matrix4().lookAt(
    new Vector3(...direction),
    new Vector3(),
    new Vector3(0, 1, 0),
  );
  const [right, up, backward] = [0, 1, 2].map(column =>
    new Vector3().setFromMatrixColumn(rotation, column),
  );
  const rows = listRowExtents(grid);
  const { min, max } = grid.getBounds();
  const [nearDepth, farDepth] = [1, -1].map(sign =>
    new Vector3(
      ...direction.map((value, axis) => (value * sign > 0 ? max : min)[axis]),
    ).dot(backward),
  );
  const centerDepth = (nearDepth + farDepth) / 2;
  const axes = [right, up];
  const distances = axes.map(
    axis => fitViewAxis(rows, axis, backward, MAX_SLOPE).distance,
  );
  const distance = Math.max(...distances);

  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG, 1);
  camera.quaternion.setFromRotationMatrix(rotation);
  camera.position.addScaledVector(backward, distance);
  axes.forEach((axis, index) => {
    // From `distance`, the shorter axis subtends a smaller slope, which shifts its centre.
    const slope =
      (MAX_SLOPE * (distances[index] - centerDepth)) / (distance - centerDepth);
    camera.position.addScaledVector(
      axis,
      fitViewAxis(rows, axis, backward, slope).offset,
    );
  });
  camera.near = distance - nearDepth - 1;
  camera.far = distance - farDepth + 1;
  camera.updateProjectionMatrix();
  return camera;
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
function getSupportDistance(rows, { x, y, z }) {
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

/**
 * Moves two planes, inclined by ±`slope` along `axis`, inward until each touches a voxel.
 * They meet at the camera position: `offset` along `axis` and `distance` along `backward`.
 */
function fitViewAxis(rows, axis, backward, slope) {
  const [positive, negative] = [1, -1].map(sign =>
    getSupportDistance(
      rows,
      backward.clone().multiplyScalar(slope).addScaledVector(axis, sign),
    ),
  );
  return {
    offset: (positive - negative) / 2,
    distance: (positive + negative) / (2 * slope),
  };
}
