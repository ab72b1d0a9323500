import { EMPTY } from '../../art/VoxelSketch';
import { createStripes } from '../IllustrationSketch';
import {
  placePath,
  placeRectangle,
  placeRing,
  removePath,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  // Two towers, the wall above the gateway, and battlements.
  ...repeatStrokes(0, 10, y => [
    placeRing('lightGrey', [-3, -2], [-7, 2], y),
    placeRing('lightGrey', [2, -2], [6, 2], y),
  ]),
  placeRectangle('red', [-7, -2], [-3, 2], 11),
  placeRectangle('red', [2, -2], [6, 2], 11),
  ...repeatStrokes(7, 9, y =>
    placePath(
      'darkGrey',
      [
        [-3, y, 3],
        [2, y, 3],
      ],
      'front',
    ),
  ),
  ...[-7, -3, 2, 6].flatMap(x => [
    placePath('red', [[x, 12, -2]]),
    placePath('red', [[x, 12, 2]]),
  ]),
  removePath(
    [
      [-5, 8, 2],
      [-5, 7, 2],
    ],
    'front',
  ),
  removePath(
    [
      [4, 8, 2],
      [4, 7, 2],
    ],
    'front',
  ),
];

export function drawIllustration(sketch) {
  sketch.fillRoundedBox('lime', [-18, 0, -6], [18, 0, 11], 2);
  sketch.fillBox('skyBlue', [-18, 0, 6], [18, 0, 9]);
  sketch.fillBox('lightGrey', [-9, 1, -2], [9, 16, 2]);
  [-5, -1, 3].forEach(x =>
    sketch.fillBox('lightGrey', [x, 17, 2], [x + 2, 18, 2]),
  );
  sketch.fillUprightDisc('darkGrey', [0, 7], [2, 2], 5.6);
  sketch.fillBox('darkGrey', [-5, 1, 2], [5, 7, 2]);
  sketch.fillUprightDisc(EMPTY, [0, 7], [-2, 2], 4.4);
  sketch.fillBox(EMPTY, [-4, 1, -2], [4, 7, 2]);
  sketch.fillBox(createStripes(['brown', 'tan'], 2), [-4, 1, -2], [4, 1, 10]);
  [-3, -1, 1, 3].forEach(x => sketch.fillBox('navy', [x, 8, 1], [x, 11, 1]));
  [-12, 12].forEach(x => {
    sketch.fillBox('lightGrey', [x - 4, 1, -4], [x + 4, 19, 4]);
    sketch.fillBox('white', [x - 5, 19, -5], [x + 5, 20, 5]);
    sketch.fillDiscs('red', [x, 21, 0], [5.4, 4.6, 3.8, 3.2, 2.4, 1.5, 1]);
    sketch.extrudeBitmap(
      [x, 32],
      [0, 0],
      ['myyyy', 'myyy.', 'myyyy', 'm....', 'm....'],
    );
    sketch.paintBitmap([x, 17], ['n', 'n', 'n']);
    sketch.extrudeBitmap(
      [x - 2, 12],
      [5, 5],
      ['bbbbb', 'bbybb', 'byyyb', 'bbybb', 'bbbbb', '.bbb.', '..b..'],
    );
  });
}
