import { EMPTY } from '../../art/VoxelSketch';
import { drawSeedling } from '../props';
import {
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('teal', [-2, -2], [2, 2], 0),
  ...repeatStrokes(1, 5, y => placeRing('teal', [-2, -2], [2, 2], y)),
  // Handle and spout start on the front wall and extend past its ends.
  placePath(
    'orange',
    [
      [-2, 4, 3],
      [-5, 4, 3],
      [-5, 1, 3],
      [-2, 1, 3],
      [-2, 4, 3],
    ],
    'front',
  ),
  placePath(
    'yellow',
    [
      [2, 2, 3],
      [4, 2, 3],
      [4, 4, 3],
      [5, 4, 3],
      [5, 5, 3],
    ],
    'front',
  ),
];

export function drawIllustration(sketch) {
  sketch.fillUprightDisc('orange', [-14, 9], [0, 1], 6.4);
  sketch.fillUprightDisc(EMPTY, [-14, 9], [0, 1], 4.3);
  sketch.fillPolyline(
    'teal',
    [
      [0, 3, -1],
      [9, 14, -1],
    ],
    [3, 3, 3],
  );
  sketch.fillCylinder(
    (x, y) => (y < 2 || y === 15 ? 'orange' : 'teal'),
    [-5, 0, 0],
    6.6,
    16,
  );
  sketch.fillCylinder(EMPTY, [-5, 14, 0], 5.2, 2);
  sketch.fillCylinder('blue', [-5, 13, 0], 5.2, 1);
  sketch.paintBitmap([-6, 10], ['.www.', 'wwyww', 'wyyyw', 'wwyww', '.www.']);
  sketch.fillRoundedBox('yellow', [11, 14, -2], [13, 19, 3], 1);
  [
    [15, 17, 0],
    [17, 14, 2],
    [15, 12, -1],
    [18, 11, -1],
  ].forEach(([x, y, z]) => sketch.fillBox('skyBlue', [x, y, z], [x, y + 1, z]));
  sketch.fillDiscs('red', [15, 0, 2], [2.4, 3.2, 3.2, 4]);
  sketch.fillCylinder('brown', [15, 3, 2], 2.9, 1);
  sketch.addProp(drawSeedling, [15, 3, 2]);
}
