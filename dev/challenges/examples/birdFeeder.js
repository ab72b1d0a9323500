import { EMPTY } from '../../art/VoxelSketch';
import {
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('teal', [-4, -2], [4, 0], 0),
  placeRectangle('teal', [-4, 1], [4, 2], 0),
  ...repeatStrokes(1, 2, y => placeRing('teal', [-4, -2], [4, 2], y)),
  // The handle crosses the middle, so the tray hangs level.
  ...repeatStrokes(3, 7, y => [
    placePath('white', [[0, y, -2]]),
    placePath('white', [[0, y, 2]]),
  ]),
  placePath('red', [
    [0, 8, -2],
    [0, 8, 2],
  ]),
];

function drawRobin(sketch) {
  sketch.extrudeBitmap(
    [-7, 12],
    [-1, 1],
    [
      '.......mmmm..',
      '......mmmmmm.',
      '......mmmnrr.',
      'm.....mmrrrr.',
      'mm...mmmrrrr.',
      '.mmmmmmmrrrrr',
      '..mmmmmmrrrrr',
      '..mmmmmwwrrr.',
      '...wwwwwwwr..',
      '....wwwwww...',
      '.....wwww....',
    ],
  );
  sketch.extrudeBitmap([-4, 7], [2, 2], ['.mmmm', 'aammm', '.aam.']);
  sketch.fillBox('yellow', [5, 10, 0], [6, 10, 0]);
  [-1, 1].forEach(x => sketch.fillBox('orange', [x, 0, 0], [x, 1, 0]));
}

export function drawIllustration(sketch) {
  sketch.fillBox('teal', [-12, 0, -6], [12, 2, 9]);
  sketch.fillBox(
    (x, y, z) =>
      ['yellow', 'tan', 'yellow', 'orange', 'yellow'][
        (x * x + 3 * z * z + x * z) % 5
      ],
    [-11, 2, -5],
    [11, 2, 8],
  );
  sketch.fillRegion(
    'skyBlue',
    [-9, 3, -6],
    [9, 21, -4],
    (x, y) => y + Math.abs(x) * 0.7 <= 21,
  );
  for (let x = -11; x <= 11; x++) {
    const y = 22 - Math.round(Math.abs(x) * 0.7);
    sketch.fillBox('red', [x, y - 1, -7], [x, y, -1]);
  }
  sketch.fillUprightDisc('yellow', [0, 25], [-4, -3], 3.4);
  sketch.fillUprightDisc(EMPTY, [0, 25], [-4, -3], 1.6);
  sketch.paintBitmap([0, 12], ['ww.ww', 'wwwww', '.www.', '..w..']);
  sketch.addProp(drawRobin, [-5, 3, 7]);
}
