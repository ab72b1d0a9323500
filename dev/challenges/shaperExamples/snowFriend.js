import { FORWARD, SIDES } from '../../art/ShaperSketch';

export function drawSnowFriend(sketch) {
  sketch.addCylinder('skyBlue', [0, 2, 0], [46, 4, 46]);
  sketch.addSphere('white', [0, 17, 0], 32);
  sketch.addSphere('white', [0, 37, 0], 24);
  sketch.addSphere('white', [0, 53, 0], 19);
  sketch.addTorus('red', [0, 46, 0], [23, 6, 23]);
  sketch.addCone('orange', [0, 52, 12], [4, 10, 4], FORWARD);
  sketch.addCone('purple', [0, 68, 0], [17, 18, 17]);
  sketch.addSphere('yellow', [0, 77, 0], 6);
  SIDES.forEach(side => {
    sketch.addSphere('navy', [side * 4, 55, 8], 3);
    sketch.addCylinder(
      'brown',
      [side * 16, 41, 0],
      [3, 16, 3],
      [0, 0, -side * 60],
    );
  });
}
