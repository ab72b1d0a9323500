import { EMPTY } from '../../art/VoxelSketch';
import {
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('blue', [-3, -3], [2, -1], 0),
  placeRectangle('blue', [-3, 0], [2, 2], 0),
  ...repeatStrokes(1, 6, y => placeRing('blue', [-3, -3], [2, 2], y)),
  // The handle starts on the front wall and extends past its end.
  placePath(
    'yellow',
    [
      [2, 5, 3],
      [6, 5, 3],
      [6, 1, 3],
      [2, 1, 3],
      [2, 5, 3],
    ],
    'front',
  ),
];

export function drawIllustration(sketch) {
  [-1, 1].forEach(side => {
    sketch.fillUprightDisc('yellow', [side * 10, 9], [-1, 1], 6.6);
    sketch.fillUprightDisc(EMPTY, [side * 10, 9], [-1, 1], 4.3);
  });
  sketch.fillCylinder(
    (x, y) => (y === 16 || y < 2 ? 'white' : 'blue'),
    [0, 0, 0],
    8.4,
    17,
  );
  sketch.fillCylinder(EMPTY, [0, 15, 0], 7, 2);
  sketch.fillCylinder('brown', [0, 14, 0], 7, 1);
  [
    [-3, -2, 'pink'],
    [1, -4, 'white'],
    [1, 1, 'pink'],
  ].forEach(([x, z, color]) =>
    sketch.fillBox(color, [x, 15, z], [x + 1, 16, z + 1]),
  );
  sketch.paintBitmap(
    [-3, 12],
    [
      '.kkk.kkk.',
      'kwkkkkkkk',
      'kkkkkkkkk',
      '.kkkkkkk.',
      '..kkkkk..',
      '...kkk...',
      '....k....',
    ],
  );
  [-4, 2].forEach(x =>
    sketch.extrudeBitmap([x, 25], [-1, -1], ['.w', 'ww', 'w.', 'ww', '.w']),
  );
}
