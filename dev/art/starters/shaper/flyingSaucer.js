import { listCirclePoints, SIDES } from '../../ShaperSketch';

export function drawFlyingSaucer(sketch) {
  sketch.addSphere('purple', [0, 24, 0], [76, 18, 76]);
  sketch.addTorus('lightGrey', [0, 23, 0], [84, 7, 84]);
  listCirclePoints(12, 37).forEach(({ x, z }, index) =>
    sketch.addSphere(index % 2 ? 'yellow' : 'pink', [x, 26, z], 6),
  );
  sketch.addTorus('skyBlue', [0, 33, 0], [40, 7, 40]);
  sketch.addSphere('lime', [0, 44, 0], [30, 28, 28]);
  sketch.addEyes([0, 48, 11], 12, 10);
  sketch.addSphere('navy', [0, 40, 12.5], [9, 4, 4]);
  SIDES.forEach(side => {
    sketch.addCylinder(
      'lime',
      [side * 9, 60, 0],
      [3, 14, 3],
      [0, 0, -side * 15],
    );
    sketch.addSphere('pink', [side * 11, 67, 0], 7);
    sketch.addSphere('lime', [side * 13, 37, 11], 8);
  });
  listCirclePoints(3, 22, 60).forEach(({ x, z }) => {
    sketch.addCylinder('darkGrey', [x, 11, z], [5, 18, 5]);
    sketch.addCylinder('yellow', [x, 2, z], [15, 4, 15]);
  });
}
