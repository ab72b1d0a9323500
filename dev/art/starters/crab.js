export function drawCrab(sketch) {
  sketch.fillRoundedBox('tan', [-14, 0, -7], [14, 0, 9], 5);
  sketch.fillRoundedBox('red', [-7, 1, -5], [7, 9, 5], 2);
  sketch.paintBitmap([-5, 7], ['kk.......kk', '..n.....n..', '...nnnnn...']);
  [-1, 1].forEach(side => {
    sketch.fillBox('red', [side * 2, 9, 2], [side * 3, 12, 3]);
    sketch.fillBox('white', [side, 12, 1], [side * 4, 15, 4]);
    sketch.fillBox('navy', [side * 2, 13, 4], [side * 3, 14, 4]);
    [-3, 0, 3].forEach(z => {
      sketch.fillBox('orange', [side * 7, 3, z], [side * 10, 4, z]);
      sketch.fillBox('orange', [side * 10, 1, z], [side * 11, 3, z]);
    });
    sketch.fillBox('red', [side * 6, 6, 1], [side * 11, 7, 2]);
    sketch.fillBox('red', [side * 10, 7, 1], [side * 11, 10, 2]);
    sketch.extrudeBitmap(
      [side * 10.5 - 3.5, 18],
      [0, 2],
      [
        '..o..o..',
        '.oo..oo.',
        'rrr..rrr',
        'rrr..rrr',
        'rrr..rrr',
        'rrrrrrrr',
        '.rrrrrr.',
        '..rrrr..',
      ],
    );
  });
  sketch.extrudeFloorBitmap(
    [5, 5],
    [1, 1],
    ['..t..', 'ttttt', '.ttt.', '.t.t.'],
  );
  sketch.fillDiscs('pink', [-7, 1, 7], [1.5, 1]);
}
