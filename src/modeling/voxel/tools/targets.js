import { getBuildPlateBounds } from '../buildPlate';
import { getRayPoint, raycastGrid } from '../raycast';

/**
 * Finds the face under a ray: a voxel's, or else the build plate's, seen from above.
 * The plate counts as the top of the cells at y = -1.
 * @returns {import('../raycast').Hit | null}
 */
export function findTarget(grid, ray) {
  const hit = raycastGrid(grid, ray);
  if (hit || !(ray.origin[1] > 0 && ray.direction[1] < 0)) {
    return hit;
  }
  const distance = -ray.origin[1] / ray.direction[1];
  const [x, , z] = getRayPoint(ray, distance);
  const { min, max } = getBuildPlateBounds(grid);
  const isOnPlate = x >= min[0] && x < max[0] && z >= min[1] && z < max[1];
  return isOnPlate
    ? { cell: [Math.floor(x), -1, Math.floor(z)], axis: 1, sign: 1, distance }
    : null;
}

/** Returns the cell in front of the face that was hit. */
export function getAdjacentCell({ cell, axis, sign }) {
  return cell.map((value, index) => (index === axis ? value + sign : value));
}
