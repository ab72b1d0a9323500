import { listCirclePoints } from '../../ShaperSketch';

export function drawSprinkleDoughnut(sketch) {
  sketch.addCylinder('skyBlue', [0, 1.5, 0], [84, 3, 84]);
  sketch.addTorus('tan', [0, 12, 0], [70, 21, 70]);
  sketch.addTorus('pink', [0, 16, 0], [68, 19, 68]);
  const colors = ['white', 'yellow', 'blue', 'lime', 'purple'];
  [
    [12, 23, 24.6],
    [15, 28, 24.9],
  ].forEach(([count, radius, y], ringIndex) =>
    listCirclePoints(count, radius, ringIndex * 12).forEach(
      ({ x, z, angleDeg }, index) =>
        sketch.addSphere(
          colors[(index + ringIndex) % colors.length],
          [x, y + 0.4, z],
          [6, 2.6, 2.6],
          [0, (angleDeg * 3 + index * 45) % 360, 0],
        ),
    ),
  );
}
