import { FORWARD, listCirclePoints } from '../../ShaperSketch';

export function drawSpottyTeapot(sketch) {
  sketch.addCylinder('white', [0, 3, 0], [34, 6, 34]);
  sketch.addSphere('teal', [0, 24, 0], [52, 44, 52]);
  sketch.addTorus('yellow', [0, 43, 0], [32, 6, 32]);
  sketch.addSphere('pink', [0, 45, 0], [26, 13, 26]);
  sketch.addSphere('yellow', [0, 54, 0], 9);
  sketch.addTorus('pink', [-28, 26, 0], [30, 7, 30], FORWARD);
  sketch.addCone('teal', [32, 31, 0], [17, 34, 17], [0, 0, -45]);
  sketch.addTorus('yellow', [40, 39, 0], [10, 5, 10], [0, 0, -45]);
  sketch.addCylinder('teal', [38, 37, 0], [7, 6, 7], [0, 0, -45]);
  [
    [17, 23, 0],
    [31, 23, 22.5],
  ].forEach(([y, radius, startDeg]) =>
    listCirclePoints(8, radius + 0.6, startDeg).forEach(({ x, z, angleDeg }) =>
      sketch.addSphere('white', [x, y, z], [8, 8, 5], [0, angleDeg, 0]),
    ),
  );
}
