import { createStripes } from '../IllustrationSketch';
import { placePath, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  // Feet, posts and crossbar.
  placePath('white', [
    [-4, 0, -3],
    [-4, 0, 1],
  ]),
  placePath('white', [
    [3, 0, -3],
    [3, 0, 1],
  ]),
  ...repeatStrokes(1, 3, y => [
    placePath('white', [[-4, y, 0]]),
    placePath('white', [[3, y, 0]]),
  ]),
  placePath('red', [
    [-4, 4, 0],
    [3, 4, 0],
  ]),
];

export function drawIllustration(sketch) {
  sketch.fillBox(
    createStripes(['green', 'lime'], 0, 4),
    [-16, 0, -9],
    [15, 0, 11],
  );
  sketch.fillBox('white', [-16, 0, 0], [15, 0, 0]);
  const isNet = (x, y, z) =>
    [x % 3, y % 3, z % 3].filter(remainder => remainder === 0).length >= 2;
  // Roof and sides only: a net at the back would close the clear span.
  sketch.fillRegion('white', [-12, 15, -6], [12, 15, 0], isNet);
  [-12, 12].forEach(x => {
    sketch.fillRegion('white', [x, 1, -6], [x, 15, 0], isNet);
    sketch.fillBox(
      createStripes(['red', 'white'], 1, 3),
      [x, 1, 0],
      [x - Math.sign(x), 15, 1],
    );
    sketch.fillBox('darkGrey', [x, 17, 0], [x, 23, 0]);
    sketch.extrudeBitmap(
      [x + 1, 23],
      [0, 0],
      ['yy...', 'yyyyy', 'yyyyy', 'yy...'],
    );
  });
  sketch.fillBox('red', [-12, 15, 0], [12, 16, 1]);
  sketch.fillEllipsoid(
    (x, y, z) =>
      (Math.floor(x / 2) + Math.floor(y / 2) + Math.floor(z / 2)) % 3 === 0
        ? 'navy'
        : 'white',
    [3, 4, 7],
    [3.7, 3.7, 3.7],
  );
}
