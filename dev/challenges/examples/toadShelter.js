import { EMPTY } from '../../art/VoxelSketch';
import {
  paintPath,
  placePath,
  placeRectangle,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  ...repeatStrokes(0, 2, y => [
    placePath('tan', [
      [-3, y, -3],
      [-3, y, 3],
    ]),
    placePath('tan', [
      [3, y, -3],
      [3, y, 3],
    ]),
  ]),
  placeRectangle('red', [-3, -3], [3, 0], 3),
  placeRectangle('red', [-3, 1], [3, 3], 3),
  placeRectangle('red', [-2, -2], [2, 2], 4),
  paintPath('white', [[0, 4, 0]]),
];

function drawToadstool(sketch) {
  sketch.fillBox('white', [0, 0, 0], [0, 2, 0]);
  sketch.fillDiscs('red', [0, 3, 0], [2.3, 1.5]);
  sketch.fillBox('white', [1, 4, 1]);
  sketch.fillBox('white', [-1, 3, 2]);
}

function drawToad(sketch) {
  sketch.fillRoundedBox('green', [-4, 0, -3], [4, 5, 3], 1);
  [-1, 1].forEach(side => {
    sketch.fillBox('green', [side * 2, 5, 1], [side * 4, 7, 3]);
    sketch.fillBox('green', [side * 4, 0, -2], [side * 6, 2, 1]);
    sketch.fillBox('green', [side * 3, 0, 2], [side * 5, 0, 4]);
    sketch.fillBox('white', [side * 2, 6, 4], [side * 3, 7, 4]);
    sketch.fillBox('navy', [side * 2, 6, 4]);
  });
  sketch.paintBitmap([-3, 3], ['n.....n', '.nnnnn.', '..yyy..']);
}

export function drawIllustration(sketch) {
  sketch.fillRoundedBox('lime', [-11, 0, -8], [17, 0, 13], 3);
  sketch.fillRoundedBox('tan', [-7, 1, -7], [7, 16, 5], 1);
  sketch.fillUprightDisc('brown', [0, 6], [-7, 5], 5.4);
  sketch.fillBox('brown', [-5, 1, -7], [5, 6, 5]);
  sketch.fillUprightDisc(EMPTY, [0, 6], [-7, 5], 4.2);
  sketch.fillBox(EMPTY, [-4, 1, -7], [4, 6, 5]);
  sketch.fillDiscs(
    'red',
    [0, 16, -1],
    [11.4, 11.4, 11.4, 10.4, 10.4, 8.6, 8.6, 5.4],
  );
  [
    [0, 23, -1],
    [-5, 18, 9],
    [4, 19, 8],
    [10, 18, 2],
    [7, 21, -4],
    [-6, 22, 2],
  ].forEach(center =>
    sketch.fillRegion(
      'white',
      center.map(value => value - 3),
      center.map(value => value + 3),
      (...cell) =>
        sketch.hasVoxel(...cell) &&
        Math.hypot(...cell.map((value, axis) => value - center[axis])) < 2.4,
    ),
  );
  sketch.addProp(drawToad, [11, 1, 9]);
  sketch.addProp(drawToadstool, [-9, 1, 10]);
}
