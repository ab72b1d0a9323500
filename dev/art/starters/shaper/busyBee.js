import { FORWARD, listCirclePoints, SIDES } from '../../ShaperSketch';

export function drawBusyBee(sketch) {
  sketch.addCylinder('green', [0, 2, 0], [30, 4, 30]);
  listCirclePoints(8, 22).forEach(({ x, z, angleDeg }) =>
    sketch.addSphere('pink', [x, 4, z], [18, 8, 28], [0, angleDeg, 0]),
  );
  sketch.addSphere('orange', [0, 7, 0], [28, 12, 28]);
  sketch.addSphere('yellow', [0, 27, -2], [34, 33, 48]);
  [
    [-11, 33],
    [2, 35.5],
  ].forEach(([z, size]) =>
    sketch.addTorus('navy', [0, 27, z], [size, 9, size], FORWARD),
  );
  sketch.addCone('navy', [0, 27, -29], [7, 10, 7], [-90, 0, 0]);
  sketch.addEyes([0, 32, 17], 13, 10);
  sketch.addSphere('navy', [0, 23, 20.5], [7, 3, 3]);
  SIDES.forEach(side => {
    sketch.addSphere('pink', [side * 10, 24, 15], 6);
    sketch.addSphere(
      'skyBlue',
      [side * 15, 50, -6],
      [16, 28, 5],
      [0, 0, -side * 45],
    );
    sketch.addSphere(
      'white',
      [side * 18, 42, -12],
      [11, 22, 4],
      [0, 0, -side * 60],
    );
    sketch.addCylinder(
      'navy',
      [side * 5, 45, 10],
      [2, 14, 2],
      [0, 0, -side * 15],
    );
    sketch.addSphere('navy', [side * 7, 52, 10], 5);
  });
}
