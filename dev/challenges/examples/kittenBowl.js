import { EMPTY } from '../../art/VoxelSketch';
import { createStripes } from '../IllustrationSketch';
import { placeRectangle, placeRing, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('teal', [-3, -3], [3, 0], 0),
  placeRectangle('teal', [-3, 1], [3, 3], 0),
  ...repeatStrokes(1, 2, y => placeRing('teal', [-3, -3], [3, 3], y)),
];

export function drawIllustration(sketch) {
  sketch.fillRoundedBox('orange', [-7, 0, -12], [3, 11, -4], 2);
  sketch.fillRoundedBox('orange', [-8, 10, -10], [4, 19, -2], 1);
  sketch.extrudeBitmap(
    [-8, 23],
    [-4, -3],
    [
      '.o.........o.',
      'ooo.......ooo',
      'okko.....okko',
      'okkoo...ookko',
      'ooooo...ooooo',
    ],
  );
  sketch.paintBitmap(
    [-8, 18],
    [
      '....m.m.m....',
      '......m......',
      '..wn.....wn..',
      '..nn.....nn..',
      '.....wkw.....',
      '.k..wwwww..k.',
      '....wwwww....',
    ],
  );
  sketch.paintBitmap([-4, 9], ['wwwww', 'wwwww', 'wwwww', '.www.']);
  sketch.fillPolyline(
    createStripes(['orange', 'orange', 'white'], 1),
    [
      [3, 1, -10],
      [8, 2, -10],
      [10, 6, -10],
      [9, 12, -10],
    ],
    [2, 2, 2],
  );
  sketch.fillDiscs('teal', [0, 0, 6], [9.4, 9.4, 8.6, 8.6]);
  sketch.fillCylinder('white', [0, 4, 6], 8.6, 1);
  sketch.fillCylinder(EMPTY, [0, 3, 6], 7.2, 2);
  sketch.fillCylinder('blue', [0, 2, 6], 7.2, 1);
  sketch.extrudeFloorBitmap(
    [-5, 3],
    [3, 4],
    ['..kkkk...k', '.kkkkkk.kk', 'knkkkkkkkk', '.kkkkkk.kk', '..kkkk...k'],
  );
}
