import { listCirclePoints } from '../../art/ShaperSketch';

export function drawChessQueen(sketch) {
  sketch.addCylinder('purple', [0, 3, 0], [34, 6, 34]);
  sketch.addTorus('yellow', [0, 8, 0], [31, 7, 31]);
  sketch.addCone('purple', [0, 29, 0], [26, 46, 26]);
  sketch.addTorus('yellow', [0, 36, 0], [18, 5, 18]);
  sketch.addCylinder('purple', [0, 36, 0], [11, 10, 11]);
  sketch.addCone('purple', [0, 42, 0], [24, 24, 24], [180, 0, 0]);
  sketch.addSphere('pink', [0, 55, 0], 14);
  listCirclePoints(6, 10).forEach(({ x, z }) =>
    sketch.addSphere('yellow', [x, 55, z], 6),
  );
  sketch.addSphere('yellow', [0, 64, 0], 6);
}
