import { GRID_SIZE } from './gridLayout';

/**
 * @typedef {{ origin: number[], direction: number[] }} Ray in scene millimetres
 * @typedef {object} Hit
 * @property {number[]} cell the voxel that was hit
 * @property {number} axis the axis of the face's normal: 0, 1 or 2
 * @property {1 | -1} sign the direction of the face's normal along `axis`
 * @property {number} distance from the origin, in multiples of the ray's direction
 */

export function getRayPoint({ origin, direction }, distance) {
  return origin.map((value, axis) => value + direction[axis] * distance);
}

function getStartCell(coordinate) {
  return coordinate <= 0
    ? 0
    : coordinate >= GRID_SIZE
    ? GRID_SIZE - 1
    : coordinate | 0;
}

function getBoundaryDistance(cell, origin, direction) {
  return direction === 0
    ? Infinity
    : (cell + (direction > 0 ? 1 : 0) - origin) / direction;
}

/**
 * Finds the first voxel face that a ray enters from outside, by Amanatides-Woo grid traversal.
 * A ray that starts inside voxels passes through them, as the camera sees through back faces.
 * @param {{ occupancy: Uint16Array }} grid
 * @param {Ray} ray
 * @returns {Hit | null}
 */
export function raycastGrid({ occupancy }, { origin, direction }) {
  let distance = 0;
  let exitDistance = Infinity;
  let axis = -1;
  for (let slabAxis = 0; slabAxis < 3; slabAxis++) {
    const start = origin[slabAxis];
    const speed = direction[slabAxis];
    if (speed === 0) {
      if (!(start >= 0 && start < GRID_SIZE)) {
        return null;
      }
      continue;
    }
    const nearDistance = ((speed > 0 ? 0 : GRID_SIZE) - start) / speed;
    if (nearDistance >= distance) {
      distance = nearDistance;
      axis = slabAxis;
    }
    exitDistance = Math.min(
      exitDistance,
      ((speed > 0 ? GRID_SIZE : 0) - start) / speed,
    );
  }
  // Also refuses a zero direction and NaN, on which the traversal would not advance.
  if (!(distance < exitDistance && exitDistance < Infinity)) {
    return null;
  }

  let x = getStartCell(origin[0] + direction[0] * distance);
  let y = getStartCell(origin[1] + direction[1] * distance);
  let z = getStartCell(origin[2] + direction[2] * distance);
  let nextX = getBoundaryDistance(x, origin[0], direction[0]);
  let nextY = getBoundaryDistance(y, origin[1], direction[1]);
  let nextZ = getBoundaryDistance(z, origin[2], direction[2]);
  const stepX = direction[0] > 0 ? 1 : -1;
  const stepY = direction[1] > 0 ? 1 : -1;
  const stepZ = direction[2] > 0 ? 1 : -1;
  const deltaX = stepX / direction[0];
  const deltaY = stepY / direction[1];
  const deltaZ = stepZ / direction[2];
  let isOutside = axis !== -1;

  while ((x | y | z) >> 6 === 0) {
    if (((occupancy[(x >> 4) | (y << 2) | (z << 8)] >> (x & 15)) & 1) === 0) {
      isOutside = true;
    } else if (isOutside) {
      return {
        cell: [x, y, z],
        axis,
        sign: direction[axis] > 0 ? -1 : 1,
        distance,
      };
    }
    if (nextX <= nextY && nextX <= nextZ) {
      distance = nextX;
      nextX += deltaX;
      x += stepX;
      axis = 0;
    } else if (nextY <= nextZ) {
      distance = nextY;
      nextY += deltaY;
      y += stepY;
      axis = 1;
    } else {
      distance = nextZ;
      nextZ += deltaZ;
      z += stepZ;
      axis = 2;
    }
  }
  return null;
}
