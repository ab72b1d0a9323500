function fillLayer(sketch, color, [bottom, top], radius) {
  sketch.fillCylinder(color, [0, bottom, 0], radius, top - bottom + 1);
}

export function drawBurger(sketch) {
  sketch.fillDiscs('orange', [0, 0, 0], [8.5, 9.5]);
  fillLayer(sketch, 'tan', [2, 2], 9.5);
  fillLayer(sketch, 'brown', [3, 6], 10.3);
  sketch.fillRegion(
    'yellow',
    [-11, 7, -11],
    [11, 7, 11],
    (x, y, z) => Math.abs(x) + Math.abs(z) <= 14 && Math.hypot(x, z) <= 11.3,
  );
  sketch.fillRegion(
    'yellow',
    [-11, 5, -11],
    [11, 6, 11],
    (x, y, z) =>
      Math.hypot(x, z) > 10.3 &&
      Math.min(Math.abs(x), Math.abs(z)) <= y - 4 &&
      sketch.hasVoxel(x, 7, z),
  );
  fillLayer(sketch, 'red', [8, 9], 9.5);
  sketch.fillRegion(
    'lime',
    [-12, 10, -12],
    [12, 10, 12],
    (x, y, z) => Math.hypot(x, z) <= 10.4 + Math.sin(9 * Math.atan2(x, z)),
  );
  fillLayer(sketch, 'tan', [11, 11], 9.5);
  sketch.fillDiscs(
    (x, y, z) =>
      y >= 14 && (x + 30) % 3 === 0 && (z + 2 * x + 60) % 4 === 0
        ? 'white'
        : 'orange',
    [0, 12, 0],
    [9.5, 9.5, 9.3, 8.5, 7.3, 5.4],
  );
  sketch.fillBox('tan', [0, 18, 0], [0, 25, 0]);
  sketch.extrudeBitmap([1, 25], [0, 0], ['bbbbb', 'bwwb.', 'bbbbb']);
}
