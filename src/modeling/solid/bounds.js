/** @typedef {{ min: number[], max: number[] }} Bounds */

const CONTACT_TOLERANCE_MM = 1e-3;

/** @returns {Bounds | null} null for an empty list */
export function mergeBounds(boundsList) {
  if (boundsList.length === 0) {
    return null;
  }
  const min = [Infinity, Infinity, Infinity];
  const max = [-Infinity, -Infinity, -Infinity];
  for (const bounds of boundsList) {
    for (let axis = 0; axis < 3; axis++) {
      min[axis] = Math.min(min[axis], bounds.min[axis]);
      max[axis] = Math.max(max[axis], bounds.max[axis]);
    }
  }
  return { min, max };
}

/** Boxes that touch, or are within `CONTACT_TOLERANCE_MM` of it, count as overlapping. */
export function doBoundsOverlap(first, second) {
  for (let axis = 0; axis < 3; axis++) {
    if (
      first.min[axis] - second.max[axis] > CONTACT_TOLERANCE_MM ||
      second.min[axis] - first.max[axis] > CONTACT_TOLERANCE_MM
    ) {
      return false;
    }
  }
  return true;
}

export function doBoundsEnclose(outer, inner) {
  return [0, 1, 2].every(
    axis =>
      outer.min[axis] - inner.min[axis] <= CONTACT_TOLERANCE_MM &&
      inner.max[axis] - outer.max[axis] <= CONTACT_TOLERANCE_MM,
  );
}

export function getBoundsSize({ min, max }) {
  return max.map((value, axis) => value - min[axis]);
}

const IDENTITY = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

/**
 * @param {ArrayLike<number>} positions x, y and z of each vertex
 * @param {number[]} [elements] a column-major affine matrix to apply first
 * @returns {Bounds}
 */
export function measurePositions(positions, elements = IDENTITY) {
  const min = [];
  const max = [];
  for (let axis = 0; axis < 3; axis++) {
    const factorX = elements[axis];
    const factorY = elements[axis + 4];
    const factorZ = elements[axis + 8];
    let lowest = Infinity;
    let highest = -Infinity;
    for (let index = 0; index < positions.length; index += 3) {
      const value =
        factorX * positions[index] +
        factorY * positions[index + 1] +
        factorZ * positions[index + 2];
      if (value < lowest) {
        lowest = value;
      }
      if (value > highest) {
        highest = value;
      }
    }
    min.push(lowest + elements[axis + 12]);
    max.push(highest + elements[axis + 12]);
  }
  return { min, max };
}
