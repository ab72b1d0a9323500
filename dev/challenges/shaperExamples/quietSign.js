import { SIDES } from '../../art/ShaperSketch';

export function drawQuietSign(sketch) {
  sketch.addCube('purple', [0, 3, 0], [76, 6, 30]);
  sketch.addCube('teal', [0, 24, -4], [64, 38, 6]);
  sketch.addText('white', 'Shh!', [0, 24, 0], 20);
  sketch.addSphere('orange', [0, 46, -4], [26, 22, 16]);
  sketch.addEyes([0, 49, 2], 10, 7);
  SIDES.forEach(side => {
    sketch.addCone('orange', [side * 8, 58, -4], 9, [0, 0, -side * 30]);
    sketch.addSphere('orange', [side * 16, 42, -1], 8);
  });
}
