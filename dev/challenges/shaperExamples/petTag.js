import { FLAT } from '../../art/ShaperSketch';

export function drawPetTag(sketch) {
  sketch.addCylinder('teal', [0, 2, 0], [30, 4, 30]);
  sketch.addTorus('yellow', [0, 2, -17], [11, 4, 11]);
  sketch.addText('white', 'Pip', [0, 4.5, 4], 11, FLAT);
  [-1, 0, 1].forEach(step =>
    sketch.addSphere('pink', [step * 6, 4, -9 + Math.abs(step) * 2], 5),
  );
}
