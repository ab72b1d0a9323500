import { createStripes } from '../IllustrationSketch';
import { drawWater } from '../props';
import {
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  ...repeatStrokes(0, 9, y =>
    placeRing(y % 4 < 2 ? 'red' : 'white', [-2, -2], [2, 2], y),
  ),
  placeRectangle('navy', [-2, -2], [2, 2], 10),
  // The lamp, four corner posts and the roof.
  placePath('yellow', [[0, 11, 0]]),
  ...repeatStrokes(11, 13, y => [
    placePath('navy', [[-2, y, -2]]),
    placePath('navy', [[2, y, -2]]),
    placePath('navy', [[-2, y, 2]]),
    placePath('navy', [[2, y, 2]]),
  ]),
  placeRectangle('red', [-2, -2], [2, 2], 14),
  placeRectangle('red', [-1, -1], [1, 1], 15),
];

export function drawIllustration(sketch) {
  sketch.addProp(drawWater, [0, 0, 0], 16.4, 13.4);
  sketch.fillDiscs('darkGrey', [0, 1, 0], [10.4, 9.4]);
  sketch.fillCylinder('lime', [0, 3, 0], 8.6, 1);
  sketch.fillDiscs(
    createStripes(['white', 'red'], 1, 4),
    [0, 4, 0],
    Array.from({ length: 20 }, (_, index) => 5.6 - Math.floor(index / 4) * 0.5),
  );
  sketch.fillCylinder('navy', [0, 24, 0], 5.4, 1);
  sketch.fillCylinder('yellow', [0, 25, 0], 3.2, 5);
  sketch.fillDiscs('red', [0, 30, 0], [4.6, 3.4, 2.3, 1, 0]);
  sketch.paintBitmap(
    [0, 18],
    [
      'bb',
      'bb',
      '..',
      '..',
      '..',
      '..',
      '..',
      '..',
      '..',
      '..',
      '..',
      'bbb',
      'bbb',
      'bbb',
      'bbb',
    ],
  );
  [-1, 1].forEach(side =>
    [-1, 0, 1].forEach(slope =>
      sketch.fillPolyline('yellow', [
        [side * 7, 28 + slope * 2, 0],
        [side * 11, 28 + slope * 4, 0],
      ]),
    ),
  );
  sketch.extrudeBitmap(
    [9, 9],
    [6, 7],
    [
      '...m...',
      '...mw..',
      '..wmww.',
      '.wwmwww',
      'wwwmwww',
      '...m...',
      'ooooooo',
      '.ooooo.',
      '.ooooo.',
    ],
  );
}
