import { listCirclePoints } from '../../ShaperSketch';

export function drawHotAirBalloon(sketch) {
  sketch.addCylinder('brown', [0, 7, 0], [20, 14, 20]);
  sketch.addTorus('tan', [0, 14, 0], [24, 5, 24]);
  listCirclePoints(4, 9, 45).forEach(({ x, z }) =>
    sketch.addCylinder('white', [x, 23, z], [2, 18, 2]),
  );
  sketch.addTorus('blue', [0, 32, 0], [24, 5, 24]);
  sketch.addCone('red', [0, 36, 0], [42, 36, 42], [180, 0, 0]);
  const colors = ['red', 'orange', 'yellow', 'lime', 'skyBlue', 'purple'];
  listCirclePoints(12, 11).forEach(({ x, z, angleDeg }, index) =>
    sketch.addSphere(
      colors[index % colors.length],
      [x, 64, z],
      [30, 58, 40],
      [0, angleDeg, 0],
    ),
  );
  sketch.addSphere('white', [0, 90, 0], [26, 10, 26]);
  listCirclePoints(4, 11).forEach(({ x, z }) =>
    sketch.addSphere('tan', [x, 8, z], [5, 7, 5]),
  );
}
