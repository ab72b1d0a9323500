import { listCirclePoints } from '../../art/ShaperSketch';

export function drawWaterTower(sketch) {
  listCirclePoints(4, 24, 45).forEach(({ x, z }) => {
    sketch.addCube('darkGrey', [x, 2, z], [11, 4, 11]);
    sketch.addCylinder('red', [x, 28, z], [5, 52, 5]);
  });
  listCirclePoints(4, 17).forEach(({ x, z, angleDeg }) =>
    [45, -45].forEach(tilt =>
      sketch.addCylinder('white', [x, 28, z], [3, 48, 3], [0, angleDeg, tilt]),
    ),
  );
  sketch.addCylinder('yellow', [0, 54, 0], [58, 4, 58]);
  sketch.addCylinder('skyBlue', [0, 70, 0], [46, 30, 46]);
  [62, 78].forEach(y => sketch.addTorus('blue', [0, y, 0], [49, 4, 49]));
  sketch.addCone('red', [0, 93, 0], [56, 18, 56]);
  sketch.addSphere('yellow', [0, 102, 0], 7);
}
