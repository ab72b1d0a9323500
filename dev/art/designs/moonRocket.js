export function drawMoonRocket(sketch) {
  const getHullColor = (x, y) =>
    y === 6 || y === 7 || y >= 19 ? 'red' : 'white';
  sketch.fillDiscs(
    (x, y) => (y === 0 ? 'yellow' : 'orange'),
    [0, 0, 0],
    [1.5, 2.3],
  );
  sketch.fillDiscs('darkGrey', [0, 2, 0], [3.2]);
  sketch.fillDiscs(getHullColor, [0, 3, 0], [3.7, 3.7]);
  sketch.fillCylinder(getHullColor, [0, 5, 0], 4.6, 13);
  sketch.fillDiscs(
    getHullColor,
    [0, 18, 0],
    [4.6, 4.2, 3.7, 3.2, 2.3, 2.3, 1.5, 1],
  );
  sketch.fillBox('yellow', [0, 26, 0], [0, 27, 0]);

  // Each fin column is [distance from the axis, bottom, top].
  [
    [4, 3, 9],
    [5, 2, 9],
    [6, 1, 8],
    [7, 0, 6],
    [8, 0, 4],
  ].forEach(([distance, bottom, top]) =>
    [
      [1, 0],
      [-1, 0],
      [0, 1],
      [0, -1],
    ].forEach(([x, z]) =>
      sketch.fillBox(
        'red',
        [x * distance, bottom, z * distance],
        [x * distance, top, z * distance],
      ),
    ),
  );
  sketch.fillRegion(
    'lightGrey',
    [-9, 0, -9],
    [9, 0, 9],
    (x, y, z) => Math.hypot(x, z) <= 8.9 && !sketch.hasVoxel(x, y, z),
  );
  [
    [3, 5],
    [5, -4],
    [-5, 3],
  ].forEach(([x, z]) =>
    sketch.fillBox('darkGrey', [x, 0, z], [x + 1, 0, z + 1]),
  );
  sketch.paintFront([-2, 16], [' bbb ', 'bwssb', 'bsssb', 'bsssb', ' bbb '], {
    b: 'blue',
    s: 'skyBlue',
    w: 'white',
  });
}
