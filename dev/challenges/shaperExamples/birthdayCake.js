import { listCirclePoints, SIDES } from '../../art/ShaperSketch';

export function drawBirthdayCake(sketch) {
  sketch.addCylinder('skyBlue', [0, 1.5, 0], [66, 3, 66]);
  sketch.addCylinder('pink', [0, 12, 0], [54, 20, 54]);
  sketch.addTorus('white', [0, 21, 0], [58, 7, 58]);
  sketch.addCylinder('yellow', [0, 30, 0], [36, 18, 36]);
  sketch.addTorus('white', [0, 38, 0], [39, 6, 39]);
  listCirclePoints(8, 23).forEach(({ x, z }) =>
    sketch.addSphere('red', [x, 26, z], 6),
  );
  sketch.addText('purple', '8', [0, 48, 0], 20);
  SIDES.forEach(side => {
    sketch.addCylinder('blue', [side * 13, 46, 0], [3, 14, 3]);
    sketch.addSphere('orange', [side * 13, 55, 0], [4, 7, 4]);
  });
}
