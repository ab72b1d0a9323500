import { SIDES } from '../../art/ShaperSketch';

export function drawBabyGiraffe(sketch) {
  SIDES.forEach(end =>
    SIDES.forEach(side => {
      sketch.addCylinder('yellow', [side * 8, 18, end * 12], [7, 32, 7]);
      sketch.addCylinder('brown', [side * 8, 2, end * 12], [9, 4, 9]);
    }),
  );
  sketch.addSphere('yellow', [0, 38, 0], [28, 24, 42]);
  sketch.addCylinder('yellow', [0, 58, 15], [11, 40, 11], [15, 0, 0]);
  sketch.addSphere('yellow', [0, 80, 22], [20, 18, 22]);
  sketch.addSphere('tan', [0, 77, 31], [15, 11, 13]);
  sketch.addEyes([0, 84, 29], 10, 6);
  SIDES.forEach(side => {
    sketch.addSphere(
      'yellow',
      [side * 12, 84, 19],
      [11, 5, 4],
      [0, 0, side * 15],
    );
    sketch.addSphere('brown', [side * 4, 91, 20], [4, 11, 4]);
    sketch.addSphere('orange', [side * 11, 41, 5], [6, 9, 9]);
    sketch.addSphere('orange', [side * 10, 38, -9], [7, 8, 8]);
  });
  [54, 64].forEach(y => sketch.addSphere('orange', [3, y, y / 4 + 2], 7));
}
