import { EMPTY } from '../../art/VoxelSketch';
import { createStripes } from '../IllustrationSketch';
import { drawWater } from '../props';
import {
  placePath,
  placeRectangle,
  placeRing,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  // The bottom, the bow and the sides.
  placeRectangle('blue', [-6, -2], [-1, 2], 0),
  placeRectangle('blue', [0, -2], [3, 2], 0),
  ...repeatStrokes(0, 2, y => [
    placeRectangle('red', [4, -1], [4, 1], y),
    placePath('red', [[5, y, 0]]),
  ]),
  ...repeatStrokes(1, 2, y => placeRing('red', [-6, -2], [3, 2], y)),
];

function drawDuck(sketch) {
  sketch.fillRoundedBox('yellow', [-4, 0, -3], [3, 5, 3], 2);
  sketch.fillBox('yellow', [-5, 4, -1], [-4, 6, 1]);
  sketch.fillRoundedBox('yellow', [-1, 5, -3], [5, 11, 3], 1);
  sketch.fillBox('orange', [6, 7, -1], [8, 7, 1]);
  sketch.fillBox('orange', [6, 8, -1], [6, 8, 1]);
  sketch.fillBox('navy', [3, 8, 3], [3, 9, 3]);
}

export function drawIllustration(sketch) {
  sketch.addProp(drawWater, [0, 0, 0], 19.4, 11.4);
  const isInsideHull = (x, y, z, inset) =>
    x >= -12 - y / 3 + inset &&
    Math.abs(z) <= Math.min(4 + y / 2, (13 + y * 0.8 - x) * 0.75) - inset;
  sketch.fillRegion(
    (x, y) => (y === 6 ? 'white' : y < 3 ? 'blue' : 'red'),
    [-15, 1, -8],
    [18, 6, 8],
    (x, y, z) => isInsideHull(x, y, z, 0),
  );
  sketch.fillRegion(
    (x, y) => (y === 4 ? 'tan' : EMPTY),
    [-15, 4, -8],
    [18, 6, 8],
    (x, y, z) => isInsideHull(x, y, z, 1.3),
  );
  sketch.fillBox('brown', [-2, 5, 0], [-2, 28, 0]);
  sketch.fillRegion(
    createStripes(['white', 'teal'], 1, 3),
    [-15, 9, 0],
    [-3, 25, 0],
    (x, y) => -3 - x <= (25 - y) * 0.72,
  );
  sketch.extrudeBitmap([-1, 28], [0, 0], ['rrr..', 'rrrrr', 'rrr..']);
  sketch.addProp(drawDuck, [5, 5, 0]);
}
