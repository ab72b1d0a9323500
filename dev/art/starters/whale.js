function getSkinColor(x, y, z) {
  return y <= 4 && z > -4 ? 'white' : 'blue';
}

export function drawWhale(sketch) {
  sketch.fillRoundedBox('teal', [-11, 0, -14], [11, 0, 12], 6);
  sketch.fillRoundedBox(getSkinColor, [-7, 0, -6], [7, 13, 9], 2);
  sketch.fillRoundedBox('blue', [-4, 1, -10], [4, 9, -4], 1);
  sketch.fillRoundedBox('blue', [-2, 3, -13], [2, 10, -9], 1);
  sketch.extrudeBitmap(
    [-7, 18],
    [-13, -12],
    [
      'bb...........bb',
      'bbbbb.....bbbbb',
      'bbbbbbb.bbbbbbb',
      '.bbbbbbbbbbbbb.',
      '..bbbbbbbbbbb..',
      '.....bbbbb.....',
      '......bbb......',
      '......bbb......',
      '......bbb......',
    ],
  );
  sketch.paintBitmap(
    [-5, 10],
    ['.wn.....wn.', '.nn.....nn.', '.nn.....nn.', 'kk.n...n.kk', '....nnn....'],
  );
  [-1, 1].forEach(side => {
    sketch.fillBox('blue', [side * 8, 3, 0], [side * 8, 5, 4]);
    sketch.fillBox('blue', [side * 9, 1, -1], [side * 10, 3, 3]);
    sketch.fillBox('white', [side * 9, 0, 6], [side * 9, 0, 8]);
    sketch.fillBox('white', [side * 2, 0, 11], [side * 4, 0, 11]);
  });
  sketch.extrudeBitmap(
    [-5, 21],
    [3, 4],
    [
      '..ww...ww..',
      '.wsss.sssw.',
      'ws.sssss.sw',
      's...sss...s',
      '....sss....',
      '.....s.....',
      '.....s.....',
      '.....s.....',
    ],
  );
}
