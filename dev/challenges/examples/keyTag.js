import { placeRectangle, placeRing } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('orange', [-4, -2], [1, 1], 0),
  placeRing('yellow', [2, -2], [5, 1], 0),
];

export function drawIllustration(sketch) {
  sketch.extrudeBitmap(
    [-6, 19],
    [-1, 1],
    [
      '........rrrr..........',
      '......rrrrrrr.........',
      '....oooowwoooo.....rrr',
      '..oooooowwoooowo..rrrr',
      '.oooooooowwooowworrrr.',
      'ooooowwoowwooowwoorrr.',
      'o..oownoowwooowwoorr..',
      'o..oooooowwooowwoorrr.',
      'oooooooowwoooowworrrr.',
      '.orroooowwoooowo..rrrr',
      '...ooooowwoooo.....rrr',
      '.......rrrr...........',
    ],
  );
  sketch.fillRegion(
    'lightGrey',
    [-14, 11, 0],
    [-4, 23, 0],
    (x, y) => Math.abs(Math.hypot(x + 9, y - 16) - 4.6) < 0.7,
  );
  sketch.extrudeBitmap(
    [-15, 15],
    [1, 2],
    [
      '..yyyy..',
      '.yyyyyy.',
      'yyy..yyy',
      'yyy..yyy',
      '.yyyyyy.',
      '..yyyy..',
      '...yy...',
      '...yy...',
      '...yy...',
      '...yyyy.',
      '...yy...',
      '...yyy..',
      '...yy...',
      '...yyyy.',
      '...yyyy.',
      '...yy...',
    ],
  );
}
