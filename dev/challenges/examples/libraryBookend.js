import { drawBook } from '../props';
import { placePath, placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('purple', [-3, -2], [2, 2], 0),
  ...repeatStrokes(1, 7, y =>
    placePath('purple', [
      [-3, y, -2],
      [-3, y, 2],
    ]),
  ),
  // A buttress behind the wall.
  ...repeatStrokes(1, 3, y =>
    placePath('orange', [
      [-2, y, 0],
      [2 - y, y, 0],
    ]),
  ),
];

export function drawIllustration(sketch) {
  sketch.fillBox('purple', [-14, 0, -5], [13, 1, 5]);
  sketch.fillBox('purple', [-1, 2, -5], [0, 19, 5]);
  [
    ['red', 17],
    ['yellow', 20],
    ['teal', 16],
    ['blue', 18],
  ].forEach(([color, height], index) =>
    sketch.addProp(drawBook, [-12 + 3 * index, 2, 4], color, height),
  );
  sketch.fillRoundedBox('orange', [2, 2, -3], [12, 16, 4], 1);
  [2, 11].forEach(x => sketch.fillBox('orange', [x, 16, 1], [x + 1, 18, 3]));
  [1, 13].forEach(x =>
    sketch.fillRoundedBox('brown', [x, 4, -2], [x, 10, 3], 1),
  );
  sketch.paintBitmap(
    [2, 15],
    [
      '.wwww.wwww.',
      '.wnnw.wnnw.',
      '.wnnw.wnnw.',
      '.wwww.wwww.',
      '...........',
      '...........',
      '...aaaaa...',
      '..amaaama..',
      '..aaamaaa..',
      '..amaaama..',
      '...aaaaa...',
    ],
  );
  sketch.fillBox('yellow', [7, 11, 5], [7, 12, 5]);
  [4, 9].forEach(x => sketch.fillBox('yellow', [x, 2, 4], [x + 1, 2, 5]));
}
