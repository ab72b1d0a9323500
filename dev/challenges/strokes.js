/**
 * Constructors for the strokes of a reference solution. Cells are [x, y, z], as in VoxelSketch:
 * x = z = 0 is the centre of the grid, y = 0 the floor and +Z the front.
 *
 * @typedef {object} Stroke one drag of one finger
 * @property {'place' | 'remove' | 'paint' | 'fill'} toolId
 * @property {string} [color] a palette colour name
 * @property {number[][]} path the cells at which the finger starts, turns and stops
 * @property {'top' | 'front' | 'back' | 'left' | 'right'} face the face that the finger touches first
 */

/** The first cell of `path` lies against `face` of an existing voxel, or on the build plate. */
export function placePath(color, path, face = 'top') {
  return { toolId: 'place', color, path, face };
}

export function removePath(path, face = 'top') {
  return { toolId: 'remove', path, face };
}

export function paintPath(color, path, face = 'top') {
  return { toolId: 'paint', color, path, face };
}

export function fillRegion(color, cell, face = 'top') {
  return { toolId: 'fill', color, path: [cell], face };
}

/** Traces the outline of a rectangle on layer `y`. Corners are [x, z]. */
export function placeRing(color, [startX, startZ], [endX, endZ], y) {
  return placePath(color, [
    [startX, y, startZ],
    [endX, y, startZ],
    [endX, y, endZ],
    [startX, y, endZ],
    [startX, y, startZ],
  ]);
}

/** Covers a rectangle on layer `y`, going back and forth along x. Corners are [x, z]. */
export function placeRectangle(color, [startX, startZ], [endX, endZ], y) {
  const path = [];
  for (let row = 0; row <= Math.abs(endZ - startZ); row++) {
    const z = startZ + row * Math.sign(endZ - startZ);
    const rowEnds = row % 2 === 0 ? [startX, endX] : [endX, startX];
    path.push(...rowEnds.map(x => [x, y, z]));
  }
  return placePath(color, path);
}

/** Lists the stroke or strokes of `createStrokes(index)` for each index from `first` to `last`. */
export function repeatStrokes(first, last, createStrokes) {
  return Array.from({ length: last - first + 1 }, (_, offset) =>
    createStrokes(first + offset),
  ).flat();
}
