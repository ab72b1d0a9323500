import { FORWARD, LEFTWARD } from '../../art/ShaperSketch';

export function drawDeepSeaSubmarine(sketch) {
  sketch.addSphere('yellow', [0, 18, 0], [72, 36, 32]);
  sketch.addCylinder('orange', [0, 38, 0], [22, 14, 16]);
  sketch.addCylinder('lightGrey', [3, 50, 0], [4, 14, 4]);
  sketch.addCylinder('lightGrey', [6, 57, 0], [6, 11, 6], LEFTWARD);
  [-1, 0, 1].forEach(step => {
    const z = 15 - Math.abs(step) * 2;
    sketch.addTorus('red', [step * 16, 21, z], [14, 5, 14], FORWARD);
    sketch.addSphere('skyBlue', [step * 16, 21, z], [10, 10, 6]);
  });
  sketch.addCone('orange', [-38, 18, 0], [14, 14, 14], [0, 0, -90]);
  [45, -45].forEach(angle =>
    sketch.addSphere('red', [-45, 18, 0], [4, 28, 8], [angle, 0, 0]),
  );
}
