/** Props that several illustrations share. Each stands on y = 0, centred on x = z = 0. */

export function drawSeedling(sketch) {
  sketch.extrudeBitmap(
    [-3, 5],
    [0, 1],
    ['ii...ii', 'iii.iii', '.iigii.', '...g...', '...g...', '...g...'],
  );
}

/** The spine faces the front. */
export function drawBook(sketch, color, height, depth = 9) {
  sketch.fillBox(color, [-1, 0, 1 - depth], [1, height - 1, 0]);
  sketch.fillBox('white', [0, height - 1, 1 - depth], [0, height - 1, -1]);
  [2, height - 3].forEach(y => sketch.fillBox('white', [-1, y, 0], [1, y, 0]));
}

/** The axle runs along z. */
export function drawWheel(sketch, radius, hubColor, thickness = 2) {
  const center = [0, Math.floor(radius)];
  sketch.fillUprightDisc('navy', center, [0, thickness - 1], radius);
  sketch.fillUprightDisc(hubColor, center, [0, thickness - 1], radius - 1.9);
}

export function drawWater(sketch, radiusX, radiusZ) {
  const getColor = (x, y, z) =>
    z % 3 === 0 && (x + 2 * z + 99) % 11 < 3 ? 'white' : 'skyBlue';
  sketch.fillEllipsoid(getColor, [0, 0, 0], [radiusX, 0.5, radiusZ]);
}
