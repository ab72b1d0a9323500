import { EMPTY } from '../../art/VoxelSketch';
import { placeRectangle, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  ...repeatStrokes(0, 2, y =>
    placeRectangle('yellow', [4, -1], [3 * y - 4, 1], y),
  ),
];

export function drawIllustration(sketch) {
  sketch.fillRegion(
    'yellow',
    [-13, 0, -4],
    [11, 12, 4],
    (x, y) => y <= (x + 13) / 2.4,
  );
  [
    [-1, 2, 4, 1.6],
    [6, 5, 4, 2.2],
    [11, 3, 0, 2.2],
    [9, 0, 4, 1.6],
  ].forEach(([x, y, z, radius]) => {
    sketch.fillRegion(
      'orange',
      [x - 3, 0, z - 3],
      [x + 3, y + 3, z + 3],
      (...cell) =>
        sketch.hasVoxel(...cell) &&
        Math.hypot(cell[0] - x, cell[1] - y, cell[2] - z) <= radius + 0.9,
    );
    sketch.fillEllipsoid(EMPTY, [x, y, z], [radius, radius, radius]);
  });
  sketch.fillBox('blue', [-12, 3, -9], [-10, 26, 6]);
  [
    [6, 12],
    [16, 23],
  ].forEach(([bottom, top]) =>
    sketch.fillBox('skyBlue', [-10, bottom, -6], [-10, top, 1]),
  );
  sketch.fillBox('yellow', [-9, 14, 3], [-8, 15, 4]);
  sketch.fillRoundedBox('lightGrey', [4, 10, -3], [10, 16, 3], 1);
  [2, 9].forEach(x =>
    sketch.extrudeBitmap([x, 20], [1, 1], ['.ll.', 'lkkl', 'lkkl', '.ll.']),
  );
  sketch.paintBitmap([5, 14], ['n...n', 'n...n']);
  sketch.fillBox('pink', [7, 12, 4]);
  sketch.fillPolyline('pink', [
    [11, 11, -2],
    [13, 11, -2],
    [13, 14, -2],
    [14, 14, -2],
    [14, 16, -2],
  ]);
}
