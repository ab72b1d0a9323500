import { EMPTY } from '../../art/VoxelSketch';
import { createStripes } from '../IllustrationSketch';
import {
  paintPath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  // Feet and legs.
  placeRectangle('orange', [-3, -2], [-2, 4], 0),
  placeRectangle('orange', [1, -2], [2, 4], 0),
  ...repeatStrokes(1, 2, y => [
    placeRectangle('lightGrey', [-3, -1], [-2, 1], y),
    placeRectangle('lightGrey', [1, -1], [2, 1], y),
  ]),
  // The body, with a tray at the front.
  ...repeatStrokes(3, 5, y => placeRectangle('purple', [-3, -1], [2, 1], y)),
  placeRectangle('yellow', [-3, 1], [2, 5], 6),
  placeRectangle('purple', [-3, -1], [2, 0], 6),
  placeRing('yellow', [-3, 1], [2, 5], 7),
  ...repeatStrokes(7, 9, y => placeRectangle('purple', [-3, -1], [2, 0], y)),
  // The head and eyes.
  ...repeatStrokes(10, 13, y => placeRectangle('teal', [-2, -1], [1, 0], y)),
  paintPath('navy', [[-2, 12, 0]], 'front'),
  paintPath('navy', [[1, 12, 0]], 'front'),
];

export function drawIllustration(sketch) {
  [-1, 1].forEach(side => {
    sketch.fillBox('orange', [side * 2, 0, -2], [side * 5, 1, 5]);
    sketch.fillBox('lightGrey', [side * 3, 2, -1], [side * 4, 6, 1]);
    sketch.fillBox('orange', [side * 6, 13, -1], [side * 7, 15, 1]);
    sketch.fillBox('lightGrey', [side * 7, 9, -1], [side * 7, 12, 0]);
    sketch.fillBox('lightGrey', [side * 7, 8, -1], [side * 7, 9, 5]);
    sketch.fillBox('orange', [side * 7, 20, -1], [side * 7, 23, 1]);
  });
  sketch.fillBox('purple', [-5, 7, -3], [5, 15, 2]);
  sketch.fillBox('darkGrey', [-1, 16, -1], [1, 16, 1]);
  sketch.fillRoundedBox('purple', [-6, 17, -4], [6, 27, 3], 1);
  sketch.fillBox('darkGrey', [0, 28, 0], [0, 29, 0]);
  sketch.fillEllipsoid('red', [0, 31, 0], [1.6, 1.6, 1.6]);
  sketch.paintBitmap(
    [-5, 25],
    [
      '.nnnnnnnnn.',
      'nnssnnnssnn',
      'nnssnnnssnn',
      'nnnnnnnnnnn',
      'nknwnnnwnkn',
      'nnnnwwwnnnn',
      '.nnnnnnnnn.',
    ],
  );
  sketch.paintBitmap([-2, 15], ['rr.rr', 'rrrrr', 'rr.rr']);
  sketch.fillBox('yellow', [-8, 8, 4], [8, 9, 11]);
  sketch.fillBox(EMPTY, [-7, 9, 5], [7, 9, 10]);
  sketch.fillBox('white', [3, 9, 6], [6, 12, 9]);
  sketch.fillBox('brown', [4, 12, 7], [5, 12, 8]);
  sketch.fillBox('white', [7, 10, 8], [8, 11, 8]);
  sketch.fillCylinder(createStripes(['brown', 'tan'], 1), [-4, 9, 8], 2.3, 3);
}
