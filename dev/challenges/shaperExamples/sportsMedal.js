import { FLAT, SIDES } from '../../art/ShaperSketch';

export function drawSportsMedal(sketch) {
  sketch.addCylinder('orange', [0, 2, 0], [44, 4, 44]);
  sketch.addTorus('yellow', [0, 3, 0], [48, 6, 48]);
  sketch.addText('white', '1st', [0, 5, 0], 13, FLAT);
  sketch.addTorus('yellow', [0, 2, -27], [14, 4, 14]);
  SIDES.forEach(side =>
    sketch.addCube(
      side < 0 ? 'red' : 'blue',
      [side * 8, 1.5, -44],
      [11, 3, 28],
      [0, -side * 30, 0],
    ),
  );
}
