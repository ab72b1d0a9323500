import { createStripes } from '../../challenges/IllustrationSketch';

export function drawPenguin(sketch) {
  sketch.fillRoundedBox('skyBlue', [-10, 0, -7], [10, 1, 10], 4);
  sketch.fillRoundedBox('navy', [-6, 2, -4], [6, 12, 5], 1);
  sketch.fillRoundedBox('navy', [-6, 12, -4], [6, 22, 5], 1);
  sketch.paintBitmap(
    [-5, 20],
    [
      '.www...www.',
      'wwwww.wwwww',
      'wwnwwwwwnww',
      'wwnwwwwwnww',
      'kkwwwwwwwkk',
      'wwwwwwwwwww',
      '.wwwwwwwww.',
    ],
  );
  sketch.fillBox('white', [-4, 4, 5], [4, 11, 5]);
  sketch.fillBox('white', [-3, 3, 5], [3, 9, 6]);
  sketch.fillBox('orange', [-1, 16, 6], [1, 16, 8]);
  sketch.fillBox('orange', [-1, 15, 6], [1, 15, 6]);
  [-1, 1].forEach(side => {
    sketch.fillBox('orange', [side * 2, 2, 4], [side * 5, 2, 8]);
    [0, 1, 2].forEach(step =>
      sketch.fillBox(
        'navy',
        [side * (7 + step), 11 - 2 * step, -1],
        [side * (7 + step), 7 - step, 2],
      ),
    );
    sketch.fillBox('white', [side * 7, 1, 4], [side * 9, 1, 6]);
  });

  sketch.fillRoundedBox('red', [-7, 12, -5], [7, 13, 6], 2);
  sketch.fillBox(createStripes(['red', 'yellow'], 1, 2), [3, 6, 6], [5, 12, 7]);
  sketch.fillRoundedBox('yellow', [-6, 22, -4], [6, 23, 5], 2);
  sketch.fillRoundedBox('teal', [-5, 24, -3], [5, 25, 4], 2);
  sketch.fillRoundedBox('teal', [-3, 26, -2], [3, 26, 3], 1);
  sketch.fillBox('red', [-1, 27, -1], [1, 29, 1]);
}
