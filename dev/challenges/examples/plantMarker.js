import { drawSeedling } from '../props';
import { placeRectangle } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('tan', [-6, -1], [0, 0], 0),
  placeRectangle('orange', [1, -2], [3, 1], 0),
  placeRectangle('green', [4, -1], [5, 0], 0),
];

export function drawIllustration(sketch) {
  sketch.fillRoundedBox('brown', [-13, 0, -6], [13, 2, 6], 1);
  sketch.fillBox('tan', [-1, 3, -2], [1, 11, -2]);
  sketch.fillRoundedBox('skyBlue', [-7, 11, -2], [7, 29, -1], 2);
  sketch.fillBox('white', [-5, 13, -1], [5, 27, -1]);
  sketch.extrudeBitmap(
    [-3, 27],
    [0, 0],
    [
      'g..g..g',
      'gg.g.gg',
      '.ggggg.',
      '..ggg..',
      '.ooooo.',
      'ooooooo',
      'ooooorr',
      'ooooooo',
      '.rrooo.',
      '.ooooo.',
      '..oor..',
      '..ooo..',
      '...o...',
      '...o...',
    ],
  );
  [
    [-9, 2],
    [-1, 3],
    [8, 1],
  ].forEach(([x, z]) => sketch.addProp(drawSeedling, [x, 3, z]));
}
