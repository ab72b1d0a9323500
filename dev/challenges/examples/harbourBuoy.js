import { createStripes } from '../IllustrationSketch';
import { drawWater } from '../props';
import { placePath, placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('red', [-2, -2], [2, 2], 0),
  ...repeatStrokes(1, 4, y =>
    placeRectangle(y % 2 ? 'white' : 'red', [-1, -1], [1, 1], y),
  ),
  ...repeatStrokes(5, 6, y => placePath('yellow', [[0, y, 0]])),
];

export function drawIllustration(sketch) {
  sketch.addProp(drawWater, [0, 0, 0], 15.4, 12.4);
  sketch.fillDiscs(
    createStripes(['red', 'red', 'red', 'white', 'red'], 1),
    [-2, 1, 1],
    [6.4, 7.4, 7.4, 6.4, 5.4],
  );
  [-1, 1].forEach(sideX =>
    [-1, 1].forEach(sideZ =>
      sketch.fillPolyline('red', [
        [sideX * 3 - 2, 6, sideZ * 3 + 1],
        [sideX * 3 - 2, 15, sideZ * 3 + 1],
      ]),
    ),
  );
  sketch.fillDiscs('yellow', [-2, 9, 1], [2.4, 1.6, 1.6, 1.6, 1, 0, 0]);
  sketch.fillDiscs(
    createStripes(['white', 'red'], 1, 2),
    [-2, 16, 1],
    [4.6, 4.6, 3.6, 3.2, 2.4, 2.4],
  );
  sketch.fillDiscs('yellow', [-2, 22, 1], [1.6, 1.6, 1.6, 1]);
  sketch.fillEllipsoid('darkGrey', [10, 1, -2], [3.6, 5.4, 3.6]);
  sketch.fillEllipsoid('lightGrey', [9, 1, 5], [2.6, 2.6, 2.4]);
  sketch.extrudeBitmap(
    [7, 13],
    [-3, -2],
    [
      '..ww....',
      'oonw....',
      '..ww...d',
      '..wllll.',
      '..wwll..',
      '...ww...',
      '...o....',
    ],
  );
}
