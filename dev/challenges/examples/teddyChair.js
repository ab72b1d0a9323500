import { placePath, placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  ...repeatStrokes(0, 1, y => [
    placePath('blue', [[-3, y, -3]]),
    placePath('blue', [[2, y, -3]]),
    placePath('blue', [[-3, y, 2]]),
    placePath('blue', [[2, y, 2]]),
  ]),
  placeRectangle('yellow', [-3, -3], [2, -1], 2),
  placeRectangle('yellow', [-3, 2], [2, 0], 2),
  ...repeatStrokes(3, 8, y =>
    placePath('blue', [
      [-3, y, -3],
      [2, y, -3],
    ]),
  ),
];

export function drawIllustration(sketch) {
  [-8, 7].forEach(x => {
    sketch.fillBox('blue', [x, 0, 4], [x + 1, 11, 5]);
    sketch.fillBox('blue', [x, 0, -6], [x + 1, 26, -5]);
    sketch.fillBox('yellow', [x, 27, -6], [x + 1, 28, -5]);
    sketch.fillBox('yellow', [x, 12, -4], [x + 1, 12, 5]);
  });
  sketch.fillBox('blue', [-8, 6, -6], [8, 7, 5]);
  [14, 19, 24].forEach(y =>
    sketch.fillBox('skyBlue', [-6, y, -6], [6, y + 1, -6]),
  );
  sketch.fillRoundedBox('brown', [-4, 8, -4], [4, 16, 2], 1);
  sketch.fillRoundedBox('brown', [-5, 17, -4], [5, 25, 3], 1);
  [-1, 1].forEach(side => {
    sketch.fillBox('brown', [side * 2, 8, 1], [side * 5, 11, 7]);
    sketch.fillBox('tan', [side * 3, 9, 7], [side * 4, 10, 7]);
    sketch.fillBox('brown', [side * 5, 13, -2], [side * 6, 15, 3]);
    sketch.extrudeBitmap(
      [side * 4.5 - 1.5, 28],
      [0, 1],
      ['.mm.', 'maam', 'maam', 'mmmm'],
    );
  });
  sketch.paintBitmap([-3, 23], ['wn...nw', 'nn...nn']);
  sketch.extrudeBitmap([-2, 21], [4, 4], ['.ana.', 'aanaa', 'aaaaa', '.aaa.']);
  sketch.extrudeBitmap([-2, 17], [3, 3], ['rr.rr', 'rrrrr', 'rr.rr']);
  sketch.paintBitmap([-1, 13], ['aaa', 'aaa', 'aaa', 'aaa']);
}
