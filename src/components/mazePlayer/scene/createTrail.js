import { MAZE_MARKER_COLORS } from '../../../config/mazeThemes';
import { getCellIndex, getNeighbor } from '../../../maze/grid';
import { buildMesh } from '../../viewport/shapes/ShapeBatch';
import { createInstances, setInstance } from './createInstances';

const START_SCALE = 4;

/** A dot on each visited cell, and a large one on the start. */
export function createTrail(layout) {
  const dot = buildMesh(
    batch =>
      batch.addSphere(MAZE_MARKER_COLORS.start, {
        radius: 0.085,
        scale: [1, 0.12, 1],
        isHemisphere: true,
        position: [0, 0.008, 0],
      }),
    { detail: 3 },
  );
  const root = createInstances(dot, layout.cells.length);
  const visitedIndices = new Set();
  let cell = layout.start;
  let moveCount = 0;

  function markCell(scale) {
    if (!visitedIndices.has(getCellIndex(layout, cell))) {
      setInstance(root, visitedIndices.size, { x: cell.x, z: cell.y, scale });
      root.count = visitedIndices.add(getCellIndex(layout, cell)).size;
    }
  }

  function update({ simulation: { moves } }) {
    for (; moveCount < moves.length; moveCount += 1) {
      cell = getNeighbor(cell, moves[moveCount][0]);
      markCell(1);
    }
  }

  markCell(START_SCALE);
  return { root, update };
}
