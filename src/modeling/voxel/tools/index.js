import { validateColorIndex } from '../palette';
import { BlockerTool } from './BlockerTool';
import { mirrorCell } from './boxes';
import { BoxFillTool } from './BoxFillTool';
import { FillStroke } from './FillStroke';
import { PlaceStroke } from './PlaceStroke';
import { SurfaceStroke } from './SurfaceStroke';

export { getBuildPlateBounds } from '../buildPlate';

const createPlaceStroke = ({ target }, editCell) =>
  new PlaceStroke(target, editCell);
const createFillStroke = ({ transaction, ray }, editCell) =>
  new FillStroke(transaction.grid, ray, editCell);
const createSurfaceStroke = ({ transaction, target, ray }, editCell) =>
  new SurfaceStroke(transaction.grid, target, ray, editCell);

/** A cell tool pairs a way to choose cells with what to do to each. */
const CELL_TOOLS = {
  place: {
    createStroke: createPlaceStroke,
    editCell: (transaction, cell, colorIndex) =>
      transaction.addVoxel(cell, colorIndex),
  },
  remove: {
    createStroke: createSurfaceStroke,
    editCell: (transaction, cell) => transaction.removeVoxel(cell),
  },
  paint: {
    createStroke: createSurfaceStroke,
    editCell: (transaction, cell, colorIndex) =>
      transaction.paintVoxel(cell, colorIndex),
  },
  fill: {
    createStroke: createFillStroke,
    editCell: (transaction, cell, colorIndex) =>
      transaction.floodFillRegion(cell, colorIndex),
  },
};

export const BLOCKER_TOOL_IDS = [...Object.keys(CELL_TOOLS), 'boxFill'];

/**
 * @param {'place' | 'remove' | 'paint' | 'fill' | 'boxFill'} toolId
 * @param {import('../VoxelDocument').VoxelDocument} document
 * @param {{ colorIndex?: number, isMirrored?: boolean }} [options] `colorIndex` is in [1, 16]
 * @returns {BlockerTool}
 */
export function createBlockerTool(
  toolId,
  document,
  { colorIndex = 1, isMirrored = false } = {},
) {
  if (!BLOCKER_TOOL_IDS.includes(toolId)) {
    throw new RangeError(
      `toolId must be one of ${BLOCKER_TOOL_IDS}, got ${toolId}`,
    );
  }
  validateColorIndex(colorIndex, 1);
  if (toolId === 'boxFill') {
    return new BoxFillTool(document, isMirrored, colorIndex);
  }
  const { createStroke, editCell } = CELL_TOOLS[toolId];
  return new BlockerTool(document, isMirrored, start =>
    createStroke(start, cell => {
      editCell(start.transaction, cell, colorIndex);
      if (isMirrored) {
        editCell(start.transaction, mirrorCell(cell), colorIndex);
      }
    }),
  );
}
