import { EMPTY } from '../../art/VoxelSketch';
import { paintPath, placeRectangle } from '../strokes';

export const SOLUTION_STROKES = [
  // Two stepped piers.
  placeRectangle('orange', [-6, -1], [-4, 1], 0),
  placeRectangle('orange', [3, -1], [5, 1], 0),
  placeRectangle('orange', [-5, -1], [-4, 1], 1),
  placeRectangle('orange', [3, -1], [4, 1], 1),
  // The deck and its centre line.
  placeRectangle('darkGrey', [-4, -1], [3, 1], 2),
  paintPath('yellow', [
    [-3, 2, 0],
    [2, 2, 0],
  ]),
];

function drawFlower(sketch, petalColor, stemHeight = 3) {
  sketch.fillBox('green', [0, 0, 0], [0, stemHeight, 0]);
  sketch.fillBox(petalColor, [-1, stemHeight + 1, 0], [1, stemHeight + 1, 0]);
  sketch.fillBox(petalColor, [0, stemHeight, 0], [0, stemHeight + 2, 0]);
  sketch.fillBox('yellow', [0, stemHeight + 1, 0]);
}

function drawCar(sketch) {
  sketch.extrudeBitmap(
    [-6, 8],
    [-2, 2],
    [
      '...rrrrrr....',
      '...rssrssr...',
      '..rrssrsssr..',
      'rrrrrrrrrrrrr',
      'rrrrrrrrrrrrr',
      'rrrrrrrrrrrrr',
      'lrrrrrrrrrrrl',
    ],
  );
  sketch.fillBox('skyBlue', [3, 7, -1], [3, 7, 1]);
  sketch.fillBox('skyBlue', [4, 6, -1], [4, 6, 1]);
  [-2, 2].forEach(z => sketch.fillBox('yellow', [6, 4, z], [6, 5, z]));
  [-3, 2].forEach(z =>
    [-5, 2].forEach(x =>
      sketch.extrudeBitmap(
        [x, 3],
        [z, z + 1],
        ['.nn.', 'nwwn', 'nwwn', '.nn.'],
      ),
    ),
  );
}

export function drawIllustration(sketch) {
  sketch.fillRoundedBox('tan', [-16, 0, -7], [16, 0, 11], 2);
  sketch.fillBox(
    (x, y, z) => (z % 3 === 0 && (x + z + 30) % 7 < 2 ? 'white' : 'skyBlue'),
    [-8, 0, -7],
    [8, 0, 11],
  );
  sketch.fillBox('orange', [-14, 1, -5], [14, 10, 5]);
  sketch.fillUprightDisc('yellow', [0, 1], [-5, 5], 9.6);
  sketch.fillRegion(
    EMPTY,
    [-9, 1, -5],
    [9, 9, 5],
    (x, y) => Math.hypot(x, y - 1) < 8.3,
  );
  sketch.fillBox('skyBlue', [-9, 0, -5], [9, 0, 5]);
  sketch.fillBox('white', [-15, 11, -6], [15, 11, 6]);
  sketch.fillBox('darkGrey', [-15, 11, -5], [15, 11, 5]);
  for (let x = -15; x <= 15; x += 5) {
    sketch.fillBox('white', [x, 12, -6], [x, 15, -6]);
    sketch.fillBox('white', [x, 12, 6]);
    sketch.fillBox(
      'yellow',
      [Math.max(x - 1, -15), 11, 0],
      [Math.min(x + 1, 15), 11, 0],
    );
  }
  sketch.fillBox('white', [-15, 15, -6], [15, 15, -6]);
  sketch.addProp(drawCar, [-2, 12, 1]);
  sketch.addProp(drawFlower, [-12, 1, 9], 'pink', 2);
  sketch.fillRoundedBox('green', [11, 1, 7], [14, 3, 10], 1);
}
