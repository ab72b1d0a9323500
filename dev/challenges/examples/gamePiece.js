import { placePath, placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('red', [-1, -1], [1, 1], 0),
  ...repeatStrokes(1, 3, y => placePath('red', [[0, y, 0]])),
  placePath('yellow', [
    [0, 4, 0],
    [1, 4, 0],
    [-1, 4, 0],
  ]),
  placePath('yellow', [[-1, 5, 0]]),
  placePath('yellow', [[1, 5, 0]]),
];

export function drawIllustration(sketch) {
  sketch.fillBox(
    (x, y, z) =>
      (Math.floor((x + 11) / 7) + Math.floor((z + 7) / 7)) % 2
        ? 'white'
        : 'teal',
    [-11, 0, -7],
    [16, 0, 6],
  );
  sketch.fillDiscs(
    'red',
    [-4, 1, 0],
    [6.4, 6.4, 5.4, 4.4, 4.4, 3.6, 3.6, 3.2, 3.2],
  );
  sketch.fillCylinder('white', [-4, 10, 0], 4.6, 1);
  sketch.fillRoundedBox('tan', [-8, 11, -4], [0, 19, 4], 1);
  sketch.fillBox('yellow', [-8, 19, -4], [0, 20, 4]);
  [-8, -4, 0].forEach(x =>
    [-4, 0, 4].forEach(z => sketch.fillBox('yellow', [x, 21, z], [x, 22, z])),
  );
  sketch.fillBox('purple', [-6, 21, -2], [-2, 22, 2]);
  sketch.paintBitmap(
    [-7, 17],
    ['.n...n.', '.n...n.', 'k.....k', '.m...m.', '..mmm..'],
  );
  sketch.paintBitmap([-4, 8], ['y', '.', 'y', '.', 'y']);
  sketch.fillBox('blue', [7, 1, -2], [13, 7, 4]);
  [
    [8, 2, 4],
    [10, 4, 4],
    [12, 6, 4],
    [13, 2, 3],
    [13, 6, -1],
    [10, 7, 1],
  ].forEach(cell => sketch.fillBox('white', cell));
}
