import {
  createGridFromCells,
  listVoxels,
} from '../../../../dev/modeling/sampleGrids';
import { evaluateCriteria } from '..';

/** Lists the cells of a box, from its lowest corner and its size. */
export function listBox([x, y, z], [sizeX, sizeY, sizeZ], colorIndex = 1) {
  return Array.from({ length: sizeX * sizeY * sizeZ }, (_, index) => [
    x + (index % sizeX),
    y + (Math.floor(index / sizeX) % sizeY),
    z + Math.floor(index / (sizeX * sizeY)),
    colorIndex,
  ]);
}

export const clearBox = (origin, size) => listBox(origin, size, 0);

/** Draws a front view, top row first, and extrudes it along z. */
export function extrudeDrawing(rows, depth = 2) {
  return rows.flatMap((row, rowIndex) =>
    [...row].flatMap((character, x) =>
      character === '#'
        ? listBox([x, rows.length - 1 - rowIndex, 0], [1, 1, depth])
        : [],
    ),
  );
}

export function getGridShortfall(rule, grid) {
  const [result] = evaluateCriteria([{ id: 'goal', rule }], grid);
  expect(result.isMet).toBe(result.shortfall === null);
  return result.shortfall;
}

/** Asserts the shortfall in both orientations, at both grid corners and across a word boundary. */
export function expectShortfall(rule, cells, expected) {
  const voxels = listVoxels(createGridFromCells(cells));
  [voxels, voxels.map(([x, y, z, color]) => [z, y, x, color])].forEach(
    oriented => {
      const { max } = createGridFromCells(oriented).getBounds();
      [
        [0, 0],
        [30, 14],
        [64 - max[0], 64 - max[2]],
      ].forEach(([offsetX, offsetZ]) => {
        const grid = createGridFromCells(
          oriented.map(([x, y, z, color]) => [
            x + offsetX,
            y,
            z + offsetZ,
            color,
          ]),
        );
        expect(getGridShortfall(rule, grid)).toEqual(expected);
      });
    },
  );
}

export const expectMet = (rule, cells) => expectShortfall(rule, cells, null);
