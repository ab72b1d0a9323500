import { EMPTY } from '../VoxelSketch';

const FLOOR_Y = 2;

function drawTower(sketch, [x, z], { halfWidth, topY, roofColor }) {
  const drawSquare = (color, extent, fromY, toY) =>
    sketch.fillBox(
      color,
      [x - extent, fromY, z - extent],
      [x + extent, toY, z + extent],
    );
  drawSquare('white', halfWidth, FLOOR_Y, topY);
  for (let tier = 0; tier <= halfWidth + 1; tier++) {
    drawSquare(
      roofColor,
      halfWidth + 1 - tier,
      topY + Math.max(1, tier * 2),
      topY + tier * 2 + 1,
    );
  }
  sketch.fillBox(
    'navy',
    [x, topY - 3, z + halfWidth],
    [x, topY - 2, z + halfWidth],
  );
  sketch.fillBox(
    'navy',
    [x + halfWidth, topY - 3, z],
    [x + halfWidth, topY - 2, z],
  );
}

export function drawCloudCastle(sketch) {
  sketch.fillRoundedBox('skyBlue', [-10, 0, -10], [10, 1, 10], 2);
  [
    [-5, 8],
    [5, 8],
    [8, 2],
    [8, -3],
    [-8, 2],
    [-8, -3],
    [0, -8],
  ].forEach(([x, z]) =>
    sketch.fillRoundedBox(
      'white',
      [x - 2, 1, z - 2],
      [x + 2, 3 + (z > 0 ? 0 : 1), z + 2],
      1,
    ),
  );
  sketch.fillBox(
    (x, y, z) => (y === 9 && (x + z) % 2 === 0 ? EMPTY : 'lightGrey'),
    [-7, FLOOR_Y, -7],
    [7, 9, 7],
  );
  sketch.fillBox(EMPTY, [-6, 8, -6], [6, 9, 6]);
  [
    [-7, -7],
    [-7, 7],
    [7, -7],
    [7, 7],
  ].forEach(center =>
    drawTower(sketch, center, { halfWidth: 1, topY: 11, roofColor: 'purple' }),
  );
  drawTower(sketch, [0, 0], { halfWidth: 3, topY: 14, roofColor: 'pink' });
  sketch.fillBox('yellow', [0, 23, 0], [0, 25, 0]);
  sketch.fillBox('red', [1, 24, 0], [3, 25, 0]);
  sketch.fillRegion(
    'brown',
    [-2, FLOOR_Y, 7],
    [2, 6, 7],
    (x, y) => Math.abs(x) + y < 8,
  );
  sketch.fillBox('tan', [-1, 0, 8], [1, 1, 10]);
}
