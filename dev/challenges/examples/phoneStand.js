import { placePath, placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('orange', [-3, -3], [3, 0], 0),
  placeRectangle('orange', [-3, 1], [3, 3], 0),
  ...repeatStrokes(1, 8, y =>
    placePath('orange', [
      [-3, y, -1],
      [3, y, -1],
    ]),
  ),
  placePath('yellow', [
    [-3, 1, 2],
    [3, 1, 2],
  ]),
];

export function drawIllustration(sketch) {
  sketch.fillRoundedBox('orange', [-10, 0, -10], [10, 1, 7], 2);
  sketch.fillBox('orange', [-9, 2, 5], [9, 3, 6]);
  sketch.fillRegion(
    'orange',
    [-9, 2, -9],
    [9, 18, 0],
    (x, y, z) => y <= 2 * (z + 9),
  );
  sketch.fillRoundedBox('navy', [-7, 2, 1], [7, 27, 2], 1);
  sketch.fillBox('skyBlue', [-6, 5, 2], [6, 25, 2]);
  sketch.paintBitmap(
    [-6, 23],
    [
      '....mmmmm....',
      '..mmmmmmmmm..',
      '.wmwwmmmwwmw.',
      '.wmmmmmmmmmw.',
      '.wmmnmmmnmmw.',
      '.mmmnmmmnmmm.',
      '.mkmmmmmmmkm.',
      '..mmwwwwwmm..',
      '..mwwrrrwwm..',
      '...mmmrmmm...',
      '....mmmmm....',
      '..ggwwgwwgg..',
      '.ggggggggggg.',
      '.ggggggggggg.',
      'wwwwwwwwwwwww',
      'wwggwwwwwrrww',
      'wwggwwwwwrrww',
    ],
  );
  sketch.paintBitmap([-9, 3], ['.y.y.y.y.y.y.y.y.y.']);
  sketch.extrudeBitmap(
    [10, 27],
    [1, 2],
    ['.kk.kk.', 'kkkkkkk', 'kkkkkkk', '.kkkkk.', '..kkk..', '...k...'],
  );
}
