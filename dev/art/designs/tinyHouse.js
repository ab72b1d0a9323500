import { EMPTY } from '../VoxelSketch';

export function drawTinyHouse(sketch) {
  sketch.fillBox('lime', [-9, 0, -7], [9, 0, 8]);
  sketch.fillBox('yellow', [-6, 1, -5], [6, 8, 3]);
  for (let step = 0; step <= 7; step++) {
    const [halfWidth, y] = [7 - step, 8 + step];
    sketch.fillBox('red', [-halfWidth, y, -6], [halfWidth, y + 1, 4]);
  }
  sketch.fillRegion(
    EMPTY,
    [-6, 8, -6],
    [6, 14, 4],
    (x, y) => Math.abs(x) + y < 15,
  );
  sketch.fillRegion(
    'yellow',
    [-6, 8, -5],
    [6, 14, 3],
    (x, y) => Math.abs(x) + y < 15,
  );
  sketch.fillBox('lightGrey', [3, 11, -3], [4, 16, -2]);

  sketch.paintFront(
    [-5, 11],
    [
      '     w     ',
      '    wsw    ',
      '     w     ',
      '',
      '',
      '    ddd    ',
      'sss ddd sss',
      'sss ddd sss',
      'sss ddw sss',
      '    ddd    ',
      '    ddd    ',
    ],
    { d: 'blue', s: 'skyBlue', w: 'white' },
  );
  sketch.fillBox('skyBlue', [6, 3, -3], [6, 5, 1]);
  sketch.fillBox('white', [6, 3, -1], [6, 5, -1]);
  sketch.fillBox('white', [7, 2, -3], [7, 2, 1]);
  sketch.fillBox('tan', [-1, 0, 4], [1, 0, 8]);
  [-1, 1].forEach(side => {
    sketch.fillBox('green', [side * 3, 1, 4], [side * 5, 1, 5]);
    sketch.fillBox('pink', [side * 3, 2, 5]);
    sketch.fillBox('white', [side * 5, 2, 4]);
    sketch.fillBox('white', [side * 3, 1, 8], [side * 9, 1, 8]);
    [3, 5, 7, 9].forEach(x => sketch.fillBox('white', [side * x, 2, 8]));
  });
}
