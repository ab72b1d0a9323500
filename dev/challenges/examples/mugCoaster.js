import { EMPTY } from '../../art/VoxelSketch';
import { fillRegion, paintPath, placeRectangle } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('teal', [-3, -3], [2, -1], 0),
  placeRectangle('teal', [-3, 0], [2, 2], 0),
  paintPath('pink', [
    [-2, 0, -2],
    [1, 0, -2],
    [1, 0, 1],
    [-2, 0, 1],
    [-2, 0, -2],
  ]),
  fillRegion('yellow', [0, 0, 0]),
];

export function drawIllustration(sketch) {
  const getPetalColor = (x, y, z) => {
    const radius = Math.hypot(x, z);
    if (radius < 9.4) {
      return 'yellow';
    }
    return Math.round(Math.atan2(z, x) / (Math.PI / 4)) % 2 ? 'pink' : 'purple';
  };
  sketch.fillRegion(
    getPetalColor,
    [-16, 0, -16],
    [16, 1, 16],
    (x, y, z) =>
      Math.hypot(x, z) <
      11 + 4.5 * Math.abs(Math.cos(4 * Math.atan2(z, x))) ** 0.6,
  );
  sketch.fillUprightDisc('teal', [7, 8], [-1, 0], 4.2);
  sketch.fillUprightDisc(EMPTY, [7, 8], [-1, 0], 2.3);
  sketch.fillDiscs(
    (x, y) => (y === 12 ? 'white' : 'teal'),
    [0, 2, 0],
    [4.4, 5.4, ...new Array(9).fill(6.4)],
  );
  sketch.fillCylinder(EMPTY, [0, 12, 0], 5.2, 1);
  sketch.fillCylinder('brown', [0, 11, 0], 5.2, 1);
  sketch.paintBitmap([-1, 9], ['ww.ww', 'wwwww', '.www.', '..w..']);
  [-3, 2].forEach(x =>
    sketch.extrudeBitmap([x, 20], [0, 0], ['.w', 'ww', 'w.', 'ww', '.w']),
  );
}
