import { FORWARD, SIDES } from '../../art/ShaperSketch';

export function drawOwlPaperweight(sketch) {
  sketch.addCube('blue', [0, 4, 0], [50, 8, 40]);
  sketch.addCube('white', [1, 4, 1], [50, 4, 40]);
  sketch.addSphere('brown', [0, 28, 0], [38, 46, 34]);
  sketch.addSphere('tan', [0, 23, 9], [26, 26, 20]);
  sketch.addEyes([0, 38, 11], 15, 14);
  sketch.addCone('orange', [0, 31, 19], [6, 8, 6], FORWARD);
  SIDES.forEach(side => {
    sketch.addCone(
      'brown',
      [side * 12, 51, 0],
      [11, 14, 11],
      [0, 0, -side * 30],
    );
    sketch.addSphere('orange', [side * 18, 26, 0], [9, 28, 20]);
    sketch.addSphere('yellow', [side * 7, 9, 13], [9, 5, 11]);
  });
}
