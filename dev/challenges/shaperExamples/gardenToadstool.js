import { listCirclePoints } from '../../art/ShaperSketch';

export function drawGardenToadstool(sketch) {
  sketch.addCylinder('lime', [0, 2, 0], [54, 4, 54]);
  sketch.addSphere('white', [0, 19, 0], [25, 36, 25]);
  sketch.addSphere('red', [0, 38, 0], [50, 26, 50]);
  listCirclePoints(5, 15, 15).forEach(({ x, z }) =>
    sketch.addSphere('white', [x, 46, z], [10, 7, 10]),
  );
  sketch.addSphere('brown', [2, 9, 10], [10, 16, 6]);
  sketch.addCylinder('white', [20, 8, 8], [5, 10, 5]);
  sketch.addSphere('orange', [20, 14, 8], [15, 8, 15]);
}
