export function drawAeroplane(sketch) {
  const getWingColor = x =>
    [9, 10, 13].includes(Math.abs(x)) ? 'white' : 'yellow';
  sketch.fillRoundedBox('red', [-3, 4, -4], [3, 10, 9], 1);
  sketch.fillRoundedBox('red', [-2, 6, -9], [2, 10, -3], 1);
  sketch.fillBox('red', [-1, 8, -14], [1, 10, -8]);
  sketch.fillRoundedBox(getWingColor, [-6, 10, -14], [6, 10, -11], 1);
  [0, 1, 2, 3, 4].forEach(row =>
    sketch.fillBox(
      row % 2 === 0 ? 'red' : 'white',
      [0, 11 + row, -14],
      [0, 11 + row, -9 - row],
    ),
  );
  [5, 15].forEach(y =>
    sketch.fillRoundedBox(getWingColor, [-15, y, 1], [15, y, 6], 1),
  );
  [-1, 1].forEach(side => {
    [2, 5].forEach(z =>
      sketch.fillBox('brown', [side * 11, 6, z], [side * 11, 14, z]),
    );
    sketch.fillBox('brown', [side * 2, 11, 4], [side * 2, 14, 4]);
    sketch.fillBox('white', [side * 3, 7, -3], [side * 3, 7, 8]);
    sketch.fillBox('darkGrey', [side * 3, 2, 5], [side * 3, 4, 6]);
    sketch.fillRegion(
      'navy',
      [side * 4.5 - 0.5, 0, 4],
      [side * 4.5 + 0.5, 3, 7],
      (x, y, z) => Math.hypot(y - 1.5, z - 5.5) < 2,
    );
    sketch.fillBox('lightGrey', [side * 5, 1, 5], [side * 5, 2, 6]);
  });
  sketch.fillBox('darkGrey', [0, 2, -7], [0, 6, -6]);
  sketch.fillBox('navy', [-1, 0, -7], [1, 1, -6]);
  sketch.fillBox('skyBlue', [-1, 11, -3], [1, 12, 1]);

  sketch.fillUprightDisc('lightGrey', [0, 7], [10, 10], 2.9);
  sketch.extrudeBitmap(
    [-5, 12],
    [11, 11],
    [
      '....nn.....',
      '....nn.....',
      '....nn.....',
      '.....n.....',
      '....yyy.nnn',
      'nnnnyyynnnn',
      'nnn.yyy....',
      '.....n.....',
      '.....nn....',
      '.....nn....',
      '.....nn....',
    ],
  );
  sketch.fillBox('yellow', [0, 7, 12]);
}
