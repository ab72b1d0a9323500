const TRIM_X_VALUES = [-9, -5, 5, 9];

export function drawTreasureChest(sketch) {
  sketch.fillRoundedBox('tan', [-13, 0, -9], [13, 0, 11], 5);
  sketch.fillBox(
    (x, y) =>
      y === 1 || y === 9 || TRIM_X_VALUES.includes(x) ? 'darkGrey' : 'brown',
    [-9, 1, -5],
    [9, 9, 5],
  );

  // The open lid is half of a cylinder along x, hinged at the back.
  const getLidRadius = (y, z) => Math.hypot(y - 15, z + 5);
  sketch.fillRegion(
    (x, y, z) => (z === -5 || TRIM_X_VALUES.includes(x) ? 'darkGrey' : 'brown'),
    [-9, 9, -10],
    [9, 21, -5],
    (x, y, z) => getLidRadius(y, z) <= 6.4,
  );
  sketch.fillBox('empty', [-8, 11, -5], [8, 20, -5]);
  sketch.fillBox('red', [-8, 11, -6], [8, 20, -6]);
  sketch.fillBox('yellow', [-1, 20, -5], [1, 22, -4]);

  sketch.fillRegion(
    'yellow',
    [-8, 9, -4],
    [8, 13, 4],
    (x, y, z) =>
      y <=
      13 -
        Math.hypot(x / 2.4, z / 1.5) +
        ((x * x + 3 * z + 30) % 5 === 0 ? 1 : 0),
  );
  sketch.extrudeBitmap(
    [-2, 17],
    [-1, 0],
    ['.sws.', 'sssst', '.sst.', '..t..', '.yyy.'],
  );
  [
    ['red', -6, 11, 1],
    ['green', 5, 11, 1],
    ['purple', 0, 11, 3],
    ['pink', 5, 11, -3],
  ].forEach(([color, x, y, z]) =>
    sketch.fillBox(color, [x, y - 1, z], [x + 1, y + 1, z + 1]),
  );
  sketch.extrudeBitmap([-2, 8], [6, 6], ['yyyyy', 'yynyy', 'yynyy', '.yyy.']);
  sketch.fillCylinder('yellow', [7, 1, 8], 1.5, 2);
  sketch.fillCylinder('yellow', [3, 1, 9], 1, 1);
  sketch.extrudeFloorBitmap(
    [-9, 6],
    [1, 1],
    ['..o..', 'ooooo', '.ooo.', '.o.o.'],
  );
}
