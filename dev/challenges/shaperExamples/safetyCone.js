export function drawSafetyCone(sketch) {
  sketch.addCube('navy', [0, 2, 0], [42, 4, 42]);
  sketch.addCone('orange', [0, 29, 0], [32, 52, 32]);
  sketch.addTorus('white', [0, 18, 0], [27, 7, 27]);
  sketch.addTorus('white', [0, 32, 0], [18, 6, 18]);
  sketch.addSphere('yellow', [0, 52, 0], 11);
}
