import { EMPTY } from '../../art/VoxelSketch';
import { placePath, placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  // Four storeys: a floor, then walls two blocks high.
  ...repeatStrokes(0, 3, storey => [
    placeRectangle('tan', [-4, -2], [4, 0], 3 * storey),
    placeRectangle('tan', [-4, 1], [4, 1], 3 * storey),
    ...repeatStrokes(3 * storey + 1, 3 * storey + 2, y =>
      [-4, storey % 2 ? -1 : 1, 4].map(x =>
        placePath('brown', [
          [x, y, -2],
          [x, y, 1],
        ]),
      ),
    ),
  ]),
  // The roof.
  placeRectangle('teal', [-4, -2], [4, 0], 12),
  placeRectangle('teal', [-4, 1], [4, 1], 12),
  placeRectangle('teal', [-2, -2], [2, 1], 13),
];

/** A 9 x 7 panel on the front wall, with a grid of openings. */
function drawRoom(
  sketch,
  color,
  [left, bottom],
  [openingWidth, openingHeight],
) {
  const isOpening = (x, y) =>
    (x - left) % (openingWidth + 1) !== 0 &&
    (y - bottom) % (openingHeight + 1) !== 0;
  sketch.fillBox(color, [left, bottom, 3], [left + 8, bottom + 6, 3]);
  sketch.fillRegion(
    (x, y, z) => (z === 3 ? EMPTY : 'brown'),
    [left, bottom, 2],
    [left + 8, bottom + 6, 3],
    isOpening,
  );
}

export function drawIllustration(sketch) {
  sketch.fillRoundedBox('lime', [-14, 0, -6], [14, 0, 9], 2);
  sketch.fillRegion(
    'tan',
    [-10, 1, -4],
    [10, 28, 3],
    (x, y) => y + Math.abs(x) * 0.8 <= 27,
  );
  for (let x = -12; x <= 12; x++) {
    const y = 28 - Math.round(Math.abs(x) * 0.8);
    sketch.fillBox('teal', [x, y - 1, -5], [x, y, 5]);
  }
  drawRoom(sketch, 'orange', [-9, 2], [3, 5]);
  drawRoom(sketch, 'green', [1, 2], [7, 1]);
  drawRoom(sketch, 'yellow', [-9, 10], [1, 1]);
  drawRoom(sketch, 'purple', [1, 10], [3, 2]);
  sketch.fillUprightDisc('brown', [0, 21], [1, 1], 2.4);
  sketch.fillUprightDisc(EMPTY, [0, 21], [2, 3], 2.4);
  sketch.fillRegion(
    'red',
    [7, 1, 4],
    [15, 5, 12],
    (x, y, z) => Math.hypot(x - 11, y - 1, z - 8) < 3.8,
  );
  sketch.fillBox('navy', [5, 1, 7], [7, 3, 9]);
  sketch.fillBox('white', [6, 3, 9]);
  [
    [11, 4, 9],
    [13, 3, 10],
    [10, 2, 11],
    [14, 2, 7],
    [10, 4, 7],
  ].forEach(cell => sketch.fillBox('navy', cell));
  sketch.extrudeBitmap(
    [-19, 19],
    [4, 6],
    ['..ss.ss.', '...sss..', '.ynynyy.', 'nynynyny', '.ynynyyy', '..nyny..'],
  );
}
