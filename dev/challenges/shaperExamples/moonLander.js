import { listCirclePoints } from '../../art/ShaperSketch';

export function drawMoonLander(sketch) {
  sketch.addCylinder('yellow', [0, 28, 0], [42, 16, 42]);
  sketch.addSphere('white', [0, 43, 0], 36);
  sketch.addTorus('blue', [0, 36, 0], [44, 5, 44]);
  sketch.addTorus('red', [0, 47, 16], [17, 5, 17], [75, 0, 0]);
  sketch.addSphere('skyBlue', [0, 47, 15], [12, 12, 8]);
  sketch.addCone('darkGrey', [0, 17, 0], [20, 18, 20]);
  listCirclePoints(4, 1).forEach(({ x, z, angleDeg }) => {
    sketch.addCylinder(
      'lightGrey',
      [x * 26, 14, z * 26],
      [4, 28, 4],
      [0, angleDeg - 90, 30],
    );
    sketch.addCylinder('red', [x * 33, 2, z * 33], [15, 4, 15]);
  });
  sketch.addCylinder('lightGrey', [0, 64, 0], [3, 12, 3]);
  sketch.addCone('orange', [0, 70, 0], [16, 7, 16], [180, 0, 0]);
}
