import { createStripes } from '../../challenges/IllustrationSketch';

export function drawSnowman(sketch) {
  sketch.fillRoundedBox('skyBlue', [-11, 0, -8], [11, 0, 9], 5);
  sketch.fillRoundedBox('white', [-7, 0, -6], [7, 12, 6], 3);
  sketch.fillRoundedBox('white', [-5, 13, -4], [5, 22, 5], 1);
  sketch.paintBitmap(
    [-4, 20],
    [
      '..n...n..',
      '..n...n..',
      'k.......k',
      '.n.....n.',
      '..n...n..',
      '...nnn...',
    ],
  );
  sketch.fillBox('orange', [0, 17, 6], [0, 18, 7]);
  sketch.fillBox('orange', [0, 17, 8], [0, 17, 9]);
  [4, 6, 8].forEach(y => sketch.fillBox('navy', [0, y, 7]));
  sketch.fillRoundedBox('green', [-6, 12, -5], [6, 13, 6], 2);
  sketch.fillBox(createStripes(['green', 'lime'], 1, 2), [3, 6, 5], [4, 12, 7]);
  sketch.fillRoundedBox('navy', [-6, 23, -5], [6, 23, 6], 2);
  sketch.fillRoundedBox('red', [-4, 24, -3], [4, 25, 4], 1);
  [26, 27, 28, 29].forEach(y =>
    sketch.fillRoundedBox('navy', [-4, y, -3], [4, y, 4], 1),
  );
  [-1, 1].forEach(side => {
    sketch.fillBox('brown', [side * 6, 9, 0], [side * 10, 9, 1]);
    sketch.fillBox('brown', [side * 10, 9, 0], [side * 10, 12, 1]);
    sketch.fillBox('red', [side * 10, 12, 0], [side * 12, 15, 1]);
    sketch.fillBox('red', [side * 9, 13, 0], [side * 9, 13, 1]);
  });
}
