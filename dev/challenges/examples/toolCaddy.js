import { EMPTY } from '../../art/VoxelSketch';
import {
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  // The floor and two pockets.
  ...[-3, -1, 1].map(z => placeRectangle('red', [-6, z], [8, z + 1], 0)),
  ...repeatStrokes(1, 3, y => [
    placeRing('red', [-6, -3], [1, 2], y),
    placeRing('red', [8, -3], [1, 2], y),
  ]),
  // The handle stands on the divider.
  ...repeatStrokes(4, 6, y => [
    placePath('lightGrey', [[1, y, -3]]),
    placePath('lightGrey', [[1, y, 2]]),
  ]),
  placePath('navy', [
    [1, 7, -3],
    [1, 7, 2],
  ]),
];

export function drawIllustration(sketch) {
  sketch.fillBox('red', [-14, 0, -7], [14, 8, 7]);
  sketch.fillBox('white', [-14, 8, -7], [14, 8, 7]);
  [
    [-13, -1],
    [1, 13],
  ].forEach(([left, right]) =>
    [1, -6].forEach(z =>
      sketch.fillBox(EMPTY, [left, 3, z], [right, 8, z + 5]),
    ),
  );
  [-14, 13].forEach(x =>
    sketch.fillRegion(
      'red',
      [x, 9, -6],
      [x + 1, 22, 6],
      (_, y, z) => Math.abs(z) <= Math.max(1, 14 - y),
    ),
  );
  sketch.fillBox(
    x => (Math.abs(x) < 5 ? 'navy' : 'lightGrey'),
    [-12, 21, -1],
    [12, 22, 1],
  );
  sketch.extrudeBitmap(
    [-12, 18],
    [3, 5],
    [
      'dd.....',
      'ddddddd',
      '.dddddd',
      '...aa.d',
      '...aa..',
      '...aa..',
      '...aa..',
      '...aa..',
      '...aa..',
      '...aa..',
      '...aa..',
      '...aa..',
      '...aa..',
    ],
  );
  sketch.extrudeBitmap(
    [-3, 17],
    [3, 4],
    [
      'll.ll',
      'll.ll',
      'lllll',
      '.lll.',
      '..ll.',
      '..ll.',
      '..ll.',
      '..ll.',
      '..ll.',
      '..ll.',
      '..ll.',
    ],
  );
  sketch.extrudeBitmap(
    [5, 16],
    [3, 5],
    [
      '.y.',
      'yyy',
      'yyy',
      'bbb',
      'yyy',
      'yyy',
      '.l.',
      '.l.',
      '.l.',
      '.l.',
      '.l.',
    ],
  );
  sketch.fillBox('green', [9, 3, 3], [10, 13, 4]);
  sketch.fillBox('yellow', [-3, 3, 8], [3, 5, 8]);
}
