import { FLAT, SIDES } from '../../art/ShaperSketch';

export function drawNameKeyring(sketch) {
  sketch.addCube('blue', [0, 2, 0], [36, 4, 22]);
  SIDES.forEach(side =>
    sketch.addCylinder('blue', [side * 18, 2, 0], [22, 4, 22]),
  );
  sketch.addTorus('orange', [-33, 2.5, 0], [17, 5, 17]);
  sketch.addText('yellow', 'SAM', [0, 5, 0], 13, FLAT);
  sketch.addSphere('pink', [24, 4, 0], 5);
}
