import { placePath, placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  ...repeatStrokes(0, 10, y =>
    placeRectangle(y < 9 ? 'white' : 'blue', [-1, -1], [1, 1], y),
  ),
  ...repeatStrokes(11, 13, y => placePath('blue', [[0, y, 0]])),
  // Each pair of fins is one line through the body.
  ...repeatStrokes(0, 2, y => [
    placePath('red', [
      [y - 4, y, 0],
      [4 - y, y, 0],
    ]),
    placePath('red', [
      [0, y, y - 4],
      [0, y, 4 - y],
    ]),
  ]),
];

export function drawIllustration(sketch) {
  sketch.fillCylinder('yellow', [0, 0, 0], 12.4, 1);
  sketch.fillCylinder('darkGrey', [0, 0, 0], 11, 1);
  sketch.fillDiscs('orange', [0, 1, 0], [3.4, 2.4, 2.4]);
  sketch.fillDiscs(
    (x, y) => (y > 22 || y === 6 || y === 7 ? 'blue' : 'white'),
    [0, 4, 0],
    [
      3.6,
      4.6,
      ...new Array(17).fill(5.4),
      4.6,
      4.6,
      3.6,
      3.6,
      2.4,
      2.4,
      1.5,
      1,
      0,
    ],
  );
  const finRows = [
    'r.....',
    'rr....',
    'rrr...',
    'rrrr..',
    'rrrrr.',
    'rrrrrr',
    'rrrrrr',
    '.rrrrr',
    '..rrrr',
    '...rrr',
    '....rr',
    '....rr',
    '....rr',
  ];
  sketch.extrudeBitmap([6, 13], [0, 1], finRows);
  sketch.extrudeBitmap(
    [-11, 13],
    [0, 1],
    finRows.map(row => [...row].reverse().join('')),
  );
  sketch.extrudeBitmap(
    [-2, 19],
    [5, 5],
    ['.ooo.', 'owsso', 'ossso', 'ossso', '.ooo.'],
  );
  sketch.paintBitmap([-1, 12], ['rrr', '...', 'rrr']);
  sketch.fillRoundedBox(
    (x, y) => (y === 24 || y === 27 ? 'red' : 'orange'),
    [10, 22, -6],
    [17, 29, 1],
    2,
  );
  [
    [-12, 27],
    [-15, 19],
  ].forEach(topLeft =>
    sketch.extrudeBitmap(topLeft, [2, 2], ['.y.', 'yyy', '.y.']),
  );
}
