import { createStripes } from '../../challenges/IllustrationSketch';

export function drawPanda(sketch) {
  sketch.fillRoundedBox('lime', [-10, 0, -7], [12, 0, 11], 4);
  sketch.fillRoundedBox(
    (x, y) => (y >= 9 ? 'navy' : 'white'),
    [-6, 0, -5],
    [6, 12, 4],
    2,
  );
  sketch.fillRoundedBox('white', [-7, 12, -5], [7, 23, 5], 1);
  [-1, 1].forEach(side => {
    sketch.fillRoundedBox(
      'navy',
      [side * 5 - 2, 1, 1],
      [side * 5 + 2, 5, 9],
      1,
    );
    sketch.fillBox('pink', [side * 5 - 1, 2, 9], [side * 5 + 1, 3, 9]);
    sketch.fillUprightDisc('navy', [side * 6, 24], [-1, 1], 2.5);
  });
  sketch.paintBitmap(
    [-6, 21],
    [
      '..nnn...nnn..',
      '.nnwn...nwnn.',
      '.nnnn...nnnn.',
      '.nnn.....nnn.',
      '.............',
      'kk.........kk',
    ],
  );
  sketch.extrudeBitmap([-2, 17], [6, 6], ['wnnnw', 'wwnww', 'wnwnw', '.www.']);

  sketch.fillBox('navy', [-8, 7, -1], [-6, 10, 5]);
  sketch.fillBox('navy', [6, 8, -1], [9, 10, 3]);
  sketch.fillBox(
    createStripes(['green', 'green', 'green', 'lime'], 1),
    [10, 1, 2],
    [11, 21, 3],
  );
  sketch.extrudeBitmap(
    [9, 26],
    [2, 2],
    ['....gg', '..gggg', '..ggg.', '.gg...', '.gg...'],
  );
  sketch.extrudeBitmap([12, 16], [3, 3], ['.ggg', 'ggg.', 'g...']);
}
