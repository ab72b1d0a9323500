import { EMPTY } from '../../art/VoxelSketch';
import { drawWheel } from '../props';
import {
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  // Four wheels and the chassis.
  ...repeatStrokes(0, 1, y => [
    placeRectangle('navy', [-6, -3], [-4, -3], y),
    placeRectangle('navy', [3, -3], [5, -3], y),
    placeRectangle('navy', [-6, 2], [-4, 2], y),
    placeRectangle('navy', [3, 2], [5, 2], y),
  ]),
  placeRectangle('white', [-6, -3], [5, -2], 2),
  placeRectangle('white', [-6, 2], [5, 1], 2),
  placePath(
    'white',
    [
      [-6, 2, -1],
      [5, 2, -1],
    ],
    'front',
  ),
  placePath(
    'white',
    [
      [-6, 2, 0],
      [5, 2, 0],
    ],
    'front',
  ),
  // The tub, the cab and the solar panel.
  ...repeatStrokes(3, 4, y => placeRing('orange', [-6, -3], [0, 2], y)),
  ...repeatStrokes(3, 5, y => placeRectangle('skyBlue', [2, -2], [5, 1], y)),
  placeRectangle('blue', [2, -2], [5, 1], 6),
];

export function drawIllustration(sketch) {
  sketch.fillRoundedBox('lightGrey', [-14, 1, -8], [14, 1, 11], 3);
  [
    [-5, 10],
    [5, 9],
  ].forEach(([x, z]) =>
    sketch.fillBox('darkGrey', [x, 2, z], [x + 1, 2, z + 1]),
  );
  [-9, 0, 9].forEach(x => {
    sketch.fillBox('darkGrey', [x, 5, -5], [x, 8, 5]);
    [-7, 5].forEach(z =>
      sketch.addProp(drawWheel, [x, 2, z], 3.6, 'orange', 3),
    );
  });
  sketch.fillBox('white', [-12, 9, -5], [12, 10, 5]);
  sketch.fillBox('orange', [-12, 11, -5], [0, 14, 5]);
  sketch.fillBox(EMPTY, [-11, 13, -4], [-1, 14, 4]);
  [
    ['purple', -9, 1],
    ['teal', -4, 2],
    ['darkGrey', -6, -2],
  ].forEach(([color, x, z]) =>
    sketch.fillEllipsoid(color, [x, 15, z], [2.4, 2.8, 2.4]),
  );
  sketch.fillRoundedBox('white', [2, 10, -5], [12, 18, 5], 1);
  sketch.fillBox('skyBlue', [5, 13, 5], [10, 16, 5]);
  sketch.fillBox('skyBlue', [12, 13, -3], [12, 16, 3]);
  [-4, 3].forEach(z => sketch.fillBox('yellow', [13, 10, z], [13, 11, z + 1]));
  sketch.fillBox('darkGrey', [6, 19, 0], [6, 22, 0]);
  sketch.fillBox(
    (x, y, z) => (x % 3 === 0 || z % 4 === 0 ? 'skyBlue' : 'blue'),
    [0, 23, -4],
    [12, 23, 4],
  );
  sketch.fillBox('darkGrey', [-12, 15, -5], [-12, 22, -5]);
  sketch.fillBox('red', [-11, 20, -5], [-8, 22, -5]);
}
