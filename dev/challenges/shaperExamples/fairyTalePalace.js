import { FORWARD, SIDES } from '../../art/ShaperSketch';

export function drawFairyTalePalace(sketch) {
  sketch.addCube('lime', [0, 2, 0], [84, 4, 60]);
  sketch.addCube('white', [0, 18, 0], [56, 30, 32]);
  SIDES.forEach(side => {
    SIDES.forEach(end => {
      sketch.addCylinder('pink', [side * 28, 23, end * 16], [17, 40, 17]);
      sketch.addCone('purple', [side * 28, 52, end * 16], [23, 20, 23]);
    });
    sketch.addSphere('navy', [side * 28, 33, 24], [5, 9, 3]);
  });
  sketch.addCylinder('pink', [0, 48, 0], [22, 34, 22]);
  sketch.addCone('blue', [0, 77, 0], [29, 26, 29]);
  sketch.addSphere('yellow', [0, 90, 0], 6);
  sketch.addSphere('navy', [0, 53, 10], [7, 12, 4]);
  sketch.addCube('brown', [0, 10, 16], [16, 14, 4]);
  sketch.addCylinder('brown', [0, 17, 16], [16, 4, 16], FORWARD);
  sketch.addCube('tan', [0, 4, 23], [16, 2, 14]);
}
