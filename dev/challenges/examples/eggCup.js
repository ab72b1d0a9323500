import { EMPTY } from '../../art/VoxelSketch';
import { placeRectangle, placeRing, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('orange', [-2, -2], [2, 2], 0),
  ...repeatStrokes(1, 2, y => placeRing('yellow', [-2, -2], [2, 2], y)),
];

export function drawIllustration(sketch) {
  sketch.fillEllipsoid('white', [0, 15, 0], [5.8, 10.4, 5.8]);
  sketch.fillBox(EMPTY, [-6, 23, -6], [6, 26, 6]);
  sketch.fillDiscs('orange', [0, 22, 0], [2.4, 1.5]);
  sketch.fillBox('orange', [-2, 0, -2], [2, 1, 2]);
  sketch.fillRoundedBox('yellow', [-7, 2, -7], [7, 14, 7], 2);
  sketch.paintBitmap(
    [-5, 11],
    ['.wn.....wn.', '.nn.....nn.', '...........', 'kk.......kk'],
  );
  sketch.fillBox('orange', [-1, 8, 8], [1, 9, 9]);
  [-1, 1].forEach(side => {
    sketch.fillRoundedBox(
      'yellow',
      [side * 8.5 - 0.5, 6, -4],
      [side * 8.5 + 0.5, 11, 2],
      1,
    );
    sketch.fillBox('orange', [side * 2, 0, 2], [side * 5, 0, 9]);
  });
  sketch.extrudeFloorBitmap(
    [11, -7],
    [0, 0],
    [
      '.lll.',
      'lwlll',
      'lwlll',
      'lllll',
      'lllll',
      '.lll.',
      '..l..',
      '..l..',
      '..l..',
      '.ttt.',
      '.ttt.',
      '.ttt.',
      '.ttt.',
      '.ttt.',
      '.ttt.',
      '.ttt.',
      '.ttt.',
    ],
  );
}
