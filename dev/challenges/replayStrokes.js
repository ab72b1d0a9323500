import { createEmptyScene } from '../../src/modeling/scene';
import { GRID_SIZE } from '../../src/modeling/voxel/gridLayout';
import { PALETTE_COLOR_NAMES } from '../../src/modeling/voxel/palette';
import { createBlockerTool } from '../../src/modeling/voxel/tools';
import { findTarget } from '../../src/modeling/voxel/tools/targets';
import { VoxelDocument } from '../../src/modeling/voxel/VoxelDocument';
import { createRay, dragRays } from '../modeling/toolStrokes';

const GRID_OFFSET = [GRID_SIZE / 2, 0, GRID_SIZE / 2];

const NORMALS_BY_FACE = {
  top: [0, 1, 0],
  front: [0, 0, 1],
  back: [0, 0, -1],
  right: [1, 0, 0],
  left: [-1, 0, 0],
};

/** A three-quarter view from each corner, then a steep view from above. */
const CAMERA_POSITIONS = [
  [56, 40, 72],
  [8, 40, 72],
  [56, 40, -8],
  [8, 40, -8],
  [32, 70, 40],
];

const addVectors = (first, second, scale = 1) =>
  first.map((value, axis) => value + second[axis] * scale);

/** Lists the distinct cells of a stroke, whose segments must each run along one axis. */
export function listStrokeCells({ path }) {
  const cellsByKey = new Map([[String(path[0]), path[0]]]);
  path.slice(1).forEach((end, index) => {
    const offsets = addVectors(end, path[index], -1);
    if (offsets.filter(Boolean).length > 1) {
      throw new RangeError(
        `path segment must run along one axis, got [${path[index]}] to [${end}]`,
      );
    }
    for (let step = 1; step <= Math.hypot(...offsets); step++) {
      const cell = addVectors(path[index], offsets.map(Math.sign), step);
      cellsByKey.set(String(cell), cell);
    }
  });
  return [...cellsByKey.values()];
}

/** Returns one ray per path cell, all from the first camera that sees the stroke's starting face. */
function createStrokeRays(grid, { toolId, path, face }) {
  const normal = NORMALS_BY_FACE[face];
  // Place touches the voxel behind each cell; the other tools touch the cell itself.
  const touchedCells = path.map(cell =>
    addVectors(
      addVectors(cell, GRID_OFFSET),
      normal,
      toolId === 'place' ? -1 : 0,
    ),
  );
  const points = touchedCells.map(cell =>
    addVectors(addVectors(cell, [0.5, 0.5, 0.5]), normal, 0.5),
  );
  const cameraPosition = CAMERA_POSITIONS.find(position => {
    const target = findTarget(grid, createRay(points[0], position));
    return (
      target !== null &&
      String(target.cell) === String(touchedCells[0]) &&
      normal[target.axis] === target.sign
    );
  });
  if (!cameraPosition) {
    throw new RangeError(
      `${toolId} stroke must start on a visible ${face} face or on the build plate, got [${path[0]}]`,
    );
  }
  return points.map(point => createRay(point, cameraPosition));
}

/** Throws unless each cell of the stroke holds `colorIndex`. Place keeps the colour of an occupied cell. */
function verifyStrokeResult(grid, stroke, colorIndex) {
  const missedCell = listStrokeCells(stroke).find(cell => {
    const actualIndex = grid.getVoxel(...addVectors(cell, GRID_OFFSET));
    return stroke.toolId === 'place'
      ? actualIndex === 0
      : actualIndex !== colorIndex;
  });
  if (missedCell) {
    throw new Error(
      `${stroke.toolId} stroke from [${stroke.path[0]}] did not edit cell [${missedCell}]`,
    );
  }
}

/**
 * Drags the editor's tools through `strokes` with pointer rays, starting from an empty design.
 * @param {import('./strokes').Stroke[]} strokes
 * @returns {VoxelDocument}
 */
export function replayStrokes(strokes) {
  const document = new VoxelDocument(createEmptyScene('blocker'));
  strokes.forEach(stroke => {
    const colorIndex = PALETTE_COLOR_NAMES.indexOf(stroke.color) + 1;
    const options = stroke.toolId === 'remove' ? {} : { colorIndex };
    dragRays(
      createBlockerTool(stroke.toolId, document, options),
      createStrokeRays(document.grid, stroke),
    );
    verifyStrokeResult(document.grid, stroke, colorIndex);
  });
  return document;
}
