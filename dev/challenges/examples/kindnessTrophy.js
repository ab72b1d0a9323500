import { EMPTY } from '../../art/VoxelSketch';
import {
  paintPath,
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  ...repeatStrokes(0, 1, y => placeRectangle('purple', [-2, -2], [2, 2], y)),
  ...repeatStrokes(2, 4, y => placeRectangle('yellow', [-1, -1], [1, 1], y)),
  // The floor of the cup starts on the stem and overhangs it.
  placePath('yellow', [
    [0, 5, 0],
    [1, 5, 0],
    [1, 5, 1],
    [-1, 5, 1],
    [-1, 5, -1],
    [2, 5, -1],
    [2, 5, 2],
    [-2, 5, 2],
    [-2, 5, -2],
    [2, 5, -2],
  ]),
  ...repeatStrokes(6, 9, y => placeRing('yellow', [-2, -2], [2, 2], y)),
  paintPath(
    'red',
    [
      [-1, 8, 2],
      [-1, 7, 2],
      [1, 7, 2],
      [1, 8, 2],
    ],
    'front',
  ),
];

export function drawIllustration(sketch) {
  sketch.fillBox('purple', [-6, 0, -6], [6, 3, 6]);
  sketch.fillBox('white', [-3, 1, 6], [3, 2, 6]);
  [-1, 1].forEach(side => {
    sketch.fillUprightDisc('orange', [side * 9, 17], [0, 1], 5.2);
    sketch.fillUprightDisc(EMPTY, [side * 9, 17], [0, 1], 3.3);
  });
  sketch.fillDiscs(
    'yellow',
    [0, 4, 0],
    [
      4.4, 3.2, 1.6, 1.6, 2.4, 1.6, 3.2, 4.6, 5.6, 6.4, 6.4, 7.4, 7.4, 7.4, 7.4,
      7.4, 7.4, 7.4, 8.4,
    ],
  );
  sketch.fillCylinder(EMPTY, [0, 18, 0], 6.2, 5);
  sketch.paintBitmap(
    [-2, 20],
    ['.rr.rr.', 'rrrrrrr', 'rrrrrrr', '.rrrrr.', '..rrr..', '...r...'],
  );
  sketch.extrudeBitmap(
    [-5, 27],
    [-1, -1],
    ['wwwww', 'wbbbw', 'wwwww', 'wbbww', 'wwwww', 'wwwww', 'wwwww', 'wwwww'],
  );
  sketch.extrudeBitmap(
    [0, 30],
    [-3, -2],
    [
      '.kk.kk.',
      'kkkkkkk',
      'kkkkkkk',
      '.kkkkk.',
      '..kkk..',
      '...k...',
      '...g...',
      '...g...',
      '...g...',
      '...g...',
    ],
  );
}
