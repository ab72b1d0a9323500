import { EMPTY } from '../../art/VoxelSketch';
import { drawBook, drawWheel } from '../props';
import {
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  // Four wheels, the floor and the box.
  placeRectangle('navy', [-4, -3], [-3, -3], 0),
  placeRectangle('navy', [3, -3], [4, -3], 0),
  placeRectangle('navy', [-4, 3], [-3, 3], 0),
  placeRectangle('navy', [3, 3], [4, 3], 0),
  placeRectangle('teal', [-4, -3], [4, -1], 1),
  placeRectangle('teal', [-4, 3], [4, 1], 1),
  placePath(
    'teal',
    [
      [-4, 1, 0],
      [4, 1, 0],
    ],
    'front',
  ),
  ...repeatStrokes(2, 4, y => placeRing('teal', [-4, -3], [4, 3], y)),
  // The handle.
  ...repeatStrokes(5, 7, y => [
    placePath('lightGrey', [[-4, y, -3]]),
    placePath('lightGrey', [[-4, y, 3]]),
  ]),
  placePath('red', [
    [-4, 8, -3],
    [-4, 8, 3],
  ]),
];

export function drawIllustration(sketch) {
  [-7, 8].forEach(x =>
    [-7, 6].forEach(z => sketch.addProp(drawWheel, [x, 0, z], 3.6, 'yellow')),
  );
  sketch.fillBox(
    (x, y) => (y === 11 ? 'white' : 'teal'),
    [-11, 4, -5],
    [12, 11, 5],
  );
  sketch.fillBox(EMPTY, [-10, 6, -4], [11, 11, 4]);
  [
    ['red', 14],
    ['yellow', 16],
    ['purple', 13],
    ['orange', 17],
    ['blue', 15],
    ['pink', 13],
    ['green', 15],
  ].forEach(([color, height], index) =>
    sketch.addProp(drawBook, [-8 + 3 * index, 6, 3], color, height, 7),
  );
  [-5, 5].forEach(z =>
    sketch.fillPolyline(
      'lightGrey',
      [
        [-13, 9, z],
        [-17, 18, z],
      ],
      [2, 2, 1],
    ),
  );
  sketch.fillBox('red', [-18, 19, -5], [-16, 20, 5]);
  sketch.paintBitmap([-2, 10], ['rr.rr', 'rrrrr', 'rrrrr', '.rrr.', '..r..']);
}
