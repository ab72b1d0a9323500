export function drawRingToss(sketch) {
  sketch.addCube('green', [0, 3, 0], [90, 6, 40]);
  ['red', 'yellow', 'blue'].forEach((color, index) => {
    const x = (index - 1) * 30;
    const height = index === 1 ? 46 : 30;
    sketch.addCylinder('white', [x, 4 + height / 2, 0], [6, height, 6]);
    sketch.addSphere(color, [x, 5 + height, 0], 12);
    sketch.addTorus(color, [x, 8, 0], [26, 6, 26]);
  });
  sketch.addTorus('pink', [0, 13, 0], [24, 6, 24]);
}
