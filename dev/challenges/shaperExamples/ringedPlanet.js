export function drawRingedPlanet(sketch) {
  sketch.addCylinder('navy', [0, 3, 0], [46, 6, 46]);
  sketch.addCone('lightGrey', [0, 17, 0], [14, 24, 14]);
  sketch.addSphere('orange', [0, 42, 0], 38);
  sketch.addTorus('yellow', [0, 42, 0], [48, 4, 48], [15, 0, 15]);
  sketch.addTorus('pink', [0, 42, 0], [62, 4, 62], [15, 0, 15]);
  sketch.addCylinder('lightGrey', [15, 11, 8], [3, 14, 3]);
  sketch.addSphere('skyBlue', [15, 19, 8], 10);
  sketch.addSphere('purple', [-12, 8, 11], 8);
}
