import { FORWARD, SIDES } from '../../art/ShaperSketch';

export function drawRacingCar(sketch) {
  sketch.addSphere('red', [0, 12, 0], [80, 17, 27]);
  SIDES.forEach(end => {
    sketch.addCylinder('lightGrey', [end * 22, 9, 0], [8, 42, 8], FORWARD);
    SIDES.forEach(side =>
      sketch.addCylinder(
        'navy',
        [end * 22, 9, side * 16],
        [18, 8, 18],
        FORWARD,
      ),
    );
  });
  sketch.addSphere('yellow', [-3, 23, 0], 14);
  sketch.addSphere('skyBlue', [1, 24, 0], [9, 6, 11]);
  sketch.addCube('white', [-31, 20, 0], [4, 14, 8]);
  sketch.addCube('blue', [-32, 27, 0], [12, 3, 34]);
  sketch.addCube('blue', [36, 9, 0], [9, 3, 32]);
  sketch.addText('white', '7', [0, 12, 12.5], 9);
}
