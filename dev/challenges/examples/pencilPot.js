import { EMPTY } from '../../art/VoxelSketch';
import { createStripes } from '../IllustrationSketch';
import { placeRectangle, placeRing, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('purple', [-2, -2], [2, 2], 0),
  ...repeatStrokes(1, 6, y =>
    placeRing(y % 2 ? 'teal' : 'purple', [-2, -2], [2, 2], y),
  ),
];

function drawPencil(sketch, color, length) {
  sketch.fillBox(color, [-1, 0, -1], [1, length, 1]);
  sketch.fillDiscs('tan', [0, length + 1, 0], [1.5, 1]);
  sketch.fillBox(color, [0, length + 3, 0], [0, length + 4, 0]);
}

export function drawIllustration(sketch) {
  sketch.fillCylinder(
    createStripes(['purple', 'teal', 'purple', 'white'], 1, 2),
    [0, 0, 0],
    8.4,
    14,
  );
  sketch.fillCylinder(EMPTY, [0, 1, 0], 6.9, 13);
  sketch.addProp(drawPencil, [-4, 1, 1], 'red', 19);
  sketch.addProp(drawPencil, [-1, 1, -4], 'yellow', 22);
  sketch.addProp(drawPencil, [4, 1, -2], 'blue', 18);
  sketch.addProp(drawPencil, [1, 1, 3], 'green', 14);
  sketch.fillBox('pink', [7, 0, 7], [10, 1, 9]);
  sketch.fillBox('skyBlue', [11, 0, 7], [12, 1, 9]);
}
