import { EMPTY } from '../../art/VoxelSketch';
import {
  paintPath,
  placePath,
  placeRectangle,
  repeatStrokes,
} from '../strokes';

export const SOLUTION_STROKES = [
  placeRectangle('lightGrey', [-2, -2], [2, 2], 0),
  ...repeatStrokes(1, 9, y => placePath('white', [[0, y, 0]])),
  // The flag is drawn against the front of the pole.
  placePath(
    'purple',
    [
      [0, 9, 1],
      [4, 9, 1],
      [4, 8, 1],
      [0, 8, 1],
      [0, 7, 1],
      [4, 7, 1],
    ],
    'front',
  ),
  paintPath('yellow', [[2, 8, 1]], 'front'),
];

function drawMoonSurface(sketch, radius, craters) {
  sketch.fillDiscs('lightGrey', [0, 0, 0], [radius, radius - 1]);
  craters.forEach(([x, z, craterRadius]) => {
    sketch.fillCylinder('white', [x, 1, z], craterRadius + 1, 2);
    sketch.fillCylinder(EMPTY, [x, 2, z], craterRadius, 1);
    sketch.fillCylinder('darkGrey', [x, 1, z], craterRadius, 1);
  });
}

export function drawIllustration(sketch) {
  sketch.addProp(drawMoonSurface, [0, 0, 0], 13.4, [
    [6, 4, 2.4],
    [-2, 8, 1.6],
    [5, -6, 1.6],
  ]);
  sketch.fillDiscs('orange', [-6, 2, 0], [4.4, 2.4]);
  sketch.fillBox('white', [-7, 4, 0], [-6, 26, 1]);
  sketch.fillEllipsoid('yellow', [-6.5, 27.5, 0.5], [2, 2, 2]);
  sketch.fillBox('purple', [-5, 13, 0], [5, 25, 0]);
  sketch.fillBox('purple', [6, 12, 0], [12, 24, 1]);
  sketch.paintBitmap(
    [-4, 24],
    [
      '................',
      '...sggs.......y.',
      '..ggggss.....yyy',
      '.sgggsssg.....y.',
      '.ssggssgg.......',
      '.sssgssgg..w....',
      '.sssssssg.......',
      '..ssggss......w.',
      '...sggs.........',
      '...........y....',
    ],
  );
}
