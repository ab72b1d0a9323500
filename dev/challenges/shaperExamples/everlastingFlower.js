import { listCirclePoints, SIDES } from '../../art/ShaperSketch';

export function drawEverlastingFlower(sketch) {
  sketch.addCylinder('orange', [0, 10, 0], [30, 20, 30]);
  sketch.addTorus('orange', [0, 20, 0], [36, 7, 36]);
  sketch.addSphere('brown', [0, 20, 0], [28, 6, 28]);
  sketch.addCylinder('green', [0, 40, 0], [4, 42, 4]);
  SIDES.forEach(side =>
    sketch.addSphere('lime', [side * 9, 33, 0], [20, 8, 4], [0, 0, side * 30]),
  );
  listCirclePoints(8, 14).forEach(({ x, z, angleDeg }) =>
    sketch.addSphere('pink', [x, 64 + z, 1], [11, 18, 5], [0, 0, -angleDeg]),
  );
  sketch.addSphere('yellow', [0, 64, 2], [17, 17, 10]);
}
