import { SIDES } from '../../ShaperSketch';

export function drawLuckyLadybird(sketch) {
  sketch.addCylinder('lime', [0, 1.5, 2], [70, 3, 84]);
  sketch.addSphere('navy', [0, 17, -4], [40, 31, 48]);
  sketch.addSphere('navy', [0, 15, 22], [26, 23, 22]);
  sketch.addEyes([0, 18, 30], 11, 9);
  sketch.addSphere('pink', [0, 11, 31.5], [7, 3, 3]);
  SIDES.forEach(side => {
    sketch.addSphere('red', [side * 7, 19, -5], [34, 30, 46]);
    [
      [10, 32, 3],
      [10, 32, -12],
      [20, 25, -4],
      [17, 22, 10],
      [17, 22, -20],
    ].forEach(([x, y, z]) =>
      sketch.addSphere('navy', [side * (x - 0.6), y - 1, z], 8),
    );
    [-16, -3, 10].forEach(z =>
      sketch.addSphere(
        'navy',
        [side * 20, 5, z],
        [18, 6, 6],
        [0, 0, -side * 15],
      ),
    );
    sketch.addCylinder(
      'navy',
      [side * 7, 30, 23],
      [2, 14, 2],
      [0, 0, -side * 15],
    );
    sketch.addSphere('yellow', [side * 9, 37, 23], 6);
  });
}
