import { placeRing, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  ...repeatStrokes(0, 2, y =>
    placeRing(y === 1 ? 'yellow' : 'purple', [-2, -2], [2, 2], y),
  ),
];

export function drawIllustration(sketch) {
  const getDistanceFromAxis = (y, z) => Math.hypot(y - 6, z);
  sketch.fillRegion(
    x => ([9, 11].includes(Math.abs(x)) ? 'skyBlue' : 'white'),
    [-14, 0, -5],
    [14, 12, 5],
    (x, y, z) => getDistanceFromAxis(y, z) < 4.6,
  );
  sketch.fillRegion(
    'skyBlue',
    [14, 0, -5],
    [14, 12, 5],
    (x, y, z) => Math.abs(getDistanceFromAxis(y, z) - 2.5) < 0.6,
  );
  sketch.fillRegion(
    x => (Math.abs(x) === 4 ? 'yellow' : 'purple'),
    [-4, 0, -7],
    [4, 13, 7],
    (x, y, z) => getDistanceFromAxis(y, z) < 6.6,
  );
  sketch.extrudeBitmap(
    [-7, 23],
    [0, 1],
    [
      '.....n...n.....',
      '.kkk..n.n..kkk.',
      'kkkkk..n..kkkkk',
      'kyykkk.n.kkkyyk',
      'kyykkkknkkkkyyk',
      '.kkkkkknkkkkkk.',
      '..ooooonooooo..',
      '.oowooonooowoo.',
      '.ooooo.n.ooooo.',
      '..ooo..n..ooo..',
      '.......n.......',
    ],
  );
}
