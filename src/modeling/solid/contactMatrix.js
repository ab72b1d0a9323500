/** The local axes along which each unit primitive ends in a flat face. */
const FLAT_FACE_AXES = {
  cube: [0, 1, 2],
  cylinder: [1],
  cone: [1],
  text: [2],
};

/** A power of two, so that the centre and size of two snapped faces are exact. */
const GRID_STEPS_PER_MM = 2 ** 16;
const OVERLAP_MM = 5e-5;

function snapToGrid(value) {
  return Math.round(value * GRID_STEPS_PER_MM) / GRID_STEPS_PER_MM;
}

/**
 * Returns the elements of a leaf's matrix, adjusted so that rounding leaves no gap between faces
 * that touch, and no film over a hole that is flush with a face. Extents along a scene axis are
 * snapped to a grid. Tilted faces cannot be made equal, so they overlap, a hole's by more.
 * @param {import('./solidExpression').SolidExpression} leaf
 * @param {number} holeDepth how many cutters enclose the leaf
 * @returns {number[]}
 */
export function getContactMatrix({ matrix, node }, holeDepth) {
  const elements = [...matrix.elements];
  if (!node) {
    return elements;
  }
  for (let localAxis = 0; localAxis < 3; localAxis++) {
    const offset = localAxis * 4;
    const column = elements.slice(offset, offset + 3);
    const size = Math.hypot(...column);
    const isSignificant = value => Math.abs(value) > size * 1e-9;
    if (column.filter(isSignificant).length === 1) {
      const axis = column.findIndex(isSignificant);
      const start = snapToGrid(elements[12 + axis] - column[axis] / 2);
      const end = snapToGrid(elements[12 + axis] + column[axis] / 2);
      for (let index = 0; index < 3; index++) {
        elements[offset + index] = 0;
        elements[index * 4 + axis] = 0;
      }
      elements[offset + axis] = end - start;
      elements[12 + axis] = (start + end) / 2;
    } else if (FLAT_FACE_AXES[node.type]?.includes(localAxis)) {
      const factor = 1 + (2 * OVERLAP_MM * (1 + holeDepth)) / size;
      for (let index = 0; index < 3; index++) {
        elements[offset + index] *= factor;
      }
    }
  }
  return elements;
}
