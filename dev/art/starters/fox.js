export function drawFox(sketch) {
  sketch.fillRoundedBox('green', [-9, 0, -8], [13, 0, 8], 4);
  sketch.fillRoundedBox('orange', [-4, 0, -5], [4, 12, 2], 1);
  sketch.extrudeBitmap(
    [-3, 11],
    [3, 3],
    ['wwwwwww', 'wwwwwww', '.wwwww.', '..www..', '...w...'],
  );
  sketch.fillRoundedBox('orange', [-6, 12, -4], [6, 21, 4], 1);
  sketch.paintBitmap(
    [-6, 18],
    [
      '..nw.....nw..',
      'w.nn.....nn.w',
      'wwnn.....nnww',
      'wwwww...wwwww',
      'wwwwwwwwwwwww',
      'wwwwwwwwwwwww',
      'wwwwwwwwwwwww',
    ],
  );
  sketch.fillBox('white', [-2, 13, 5], [2, 14, 6]);
  sketch.fillBox('orange', [-1, 15, 5], [1, 15, 6]);
  sketch.fillBox('navy', [-1, 14, 7], [1, 15, 7]);
  sketch.extrudeBitmap(
    [-6, 26],
    [0, 1],
    [
      '.n.........n.',
      'nnn.......nnn',
      'owoo.....oowo',
      'owwoo...oowwo',
      'owwoo...oowwo',
      'ooooo...ooooo',
    ],
  );
  [-1, 1].forEach(side => {
    sketch.fillBox('white', [side * 6, 13, -1], [side * 7, 15, 3]);
    sketch.fillBox('orange', [side * 2, 3, 2], [side * 3, 7, 3]);
    sketch.fillBox('navy', [side * 2, 1, 2], [side * 3, 3, 4]);
    sketch.fillBox('orange', [side * 4, 1, -4], [side * 5, 5, 0]);
    sketch.fillBox('navy', [side * 5, 1, 0], [side * 6, 1, 2]);
  });

  sketch.fillBox('orange', [3, 1, -6], [9, 4, -3]);
  sketch.fillDiscs(
    (x, y) => (y >= 12 ? 'white' : 'orange'),
    [10, 2, -4],
    [1.5, 2.3, 2.9, 3.3, 3.3, 3.3, 3.3, 3.3, 3.3, 2.9, 2.9, 2.3, 2.3, 1.5, 1],
  );
  sketch.fillBox('white', [9, 1, 4], [9, 2, 4]);
  sketch.fillDiscs('red', [9, 3, 4], [1.5, 1]);
}
