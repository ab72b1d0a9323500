/** Props that several illustrations share. Each stands on y = 0, centred on x = z = 0. */
import { EMPTY } from '../art/VoxelSketch';

export function drawFlower(sketch, petalColor, stemHeight = 3) {
  sketch.fillBox('green', [0, 0, 0], [0, stemHeight, 0]);
  sketch.fillBox(petalColor, [-1, stemHeight + 1, 0], [1, stemHeight + 1, 0]);
  sketch.fillBox(petalColor, [0, stemHeight, 0], [0, stemHeight + 2, 0]);
  sketch.fillBox('yellow', [0, stemHeight + 1, 0]);
}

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

export function drawMoonSurface(sketch, radius, craters) {
  sketch.fillDiscs('lightGrey', [0, 0, 0], [radius, radius - 1]);
  craters.forEach(([x, z, craterRadius]) => {
    sketch.fillCylinder('white', [x, 1, z], craterRadius + 1, 2);
    sketch.fillCylinder(EMPTY, [x, 2, z], craterRadius, 1);
    sketch.fillCylinder('darkGrey', [x, 1, z], craterRadius, 1);
  });
}

export function drawWater(sketch, radiusX, radiusZ) {
  const getColor = (x, y, z) =>
    z % 3 === 0 && (x + 2 * z + 99) % 11 < 3 ? 'white' : 'skyBlue';
  sketch.fillEllipsoid(getColor, [0, 0, 0], [radiusX, 0.5, radiusZ]);
}

export function drawToadstool(sketch) {
  sketch.fillBox('white', [0, 0, 0], [0, 2, 0]);
  sketch.fillDiscs('red', [0, 3, 0], [2.3, 1.5]);
  sketch.fillBox('white', [1, 4, 1]);
  sketch.fillBox('white', [-1, 3, 2]);
}
