export function drawSpinningTop(sketch) {
  sketch.addCone('red', [0, 10, 0], [44, 20, 44], [180, 0, 0]);
  sketch.addTorus('yellow', [0, 21, 0], [50, 8, 50]);
  sketch.addSphere('blue', [0, 22, 0], [40, 16, 40]);
  sketch.addCylinder('white', [0, 34, 0], [6, 16, 6]);
  sketch.addSphere('red', [0, 42, 0], 10);
}
