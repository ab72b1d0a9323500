export function drawIceCreamModel(sketch) {
  sketch.addCone('tan', [0, 20, 0], [26, 40, 26], [180, 0, 0]);
  sketch.addTorus('tan', [0, 39, 0], [30, 7, 30]);
  sketch.addSphere('pink', [-6, 48, 3], 23);
  sketch.addSphere('teal', [7, 48, 0], 23);
  sketch.addSphere('white', [0, 61, 0], 22);
  sketch.addSphere('red', [0, 74, 0], 8);
  sketch.addCube('brown', [10, 69, 0], [4, 22, 4], [0, 0, -30]);
}
