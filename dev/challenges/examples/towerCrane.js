import { EMPTY } from '../../art/VoxelSketch';
import { placePath, placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('darkGrey', [-3, -3], [2, -1], 0),
  placeRectangle('darkGrey', [-3, 0], [2, 2], 0),
  ...repeatStrokes(1, 16, y => placeRectangle('yellow', [-1, -1], [0, 0], y)),
  // The jib, its counterweight and the hook.
  placePath('yellow', [
    [0, 17, 0],
    [11, 17, 0],
    [-5, 17, 0],
  ]),
  ...repeatStrokes(18, 19, y =>
    placeRectangle('darkGrey', [-5, 0], [-3, 0], y),
  ),
  placePath(
    'navy',
    [
      [10, 17, 1],
      [10, 12, 1],
      [9, 12, 1],
      [9, 13, 1],
    ],
    'front',
  ),
];

export function drawIllustration(sketch) {
  sketch.fillBox('darkGrey', [-12, 0, -5], [-2, 1, 5]);
  sketch.fillRegion(
    'yellow',
    [-9, 2, -2],
    [-5, 26, 2],
    (x, y, z) =>
      [Math.abs(x + 7) === 2, Math.abs(z) === 2, y % 4 === 2].filter(Boolean)
        .length >= 2,
  );
  sketch.fillRegion(
    'yellow',
    [-17, 26, -1],
    [16, 29, 1],
    (x, y) => y === 26 || y === 29 || (x + 17) % 3 === 0,
  );
  sketch.fillBox('darkGrey', [-17, 22, -2], [-13, 27, 2]);
  sketch.fillBox('red', [-6, 20, -1], [-1, 25, 4]);
  sketch.fillBox('skyBlue', [-4, 22, 1], [-1, 24, 4]);
  sketch.fillBox('yellow', [-8, 30, -1], [-6, 33, 1]);
  sketch.fillBox('red', [-7, 34, 0]);
  sketch.fillBox('navy', [12, 19, 0], [12, 25, 0]);
  sketch.fillBox('red', [11, 18, -1], [13, 19, 1]);
  sketch.fillBox('navy', [12, 16, 0], [12, 17, 0]);
  sketch.fillBox('brown', [8, 12, -3], [16, 12, 3]);
  [9, 13].forEach(x => sketch.fillBox('orange', [x, 13, -2], [x + 2, 14, 2]));
  sketch.fillBox('orange', [11, 15, -2], [13, 15, 2]);
  sketch.fillBox('orange', [4, 0, -3], [16, 6, 4]);
  sketch.fillBox('orange', [4, 7, -3], [8, 7, 4]);
  sketch.fillBox(EMPTY, [5, 5, -2], [15, 7, 3]);
  sketch.fillBox('tan', [5, 4, -2], [15, 4, 3]);
  sketch.paintBitmap(
    [5, 4],
    ['www.bbb.www', 'wsw.bbb.wsw', 'www.bby.www', '....bbb....', '....bbb....'],
  );
}
