const ARM_COUNT = 8;
/** [distance from the axis, y] along an arm, which curls upward at its tip. */
const ARM_PROFILE = [
  [3, 4],
  [6, 2],
  [8, 0],
  [11, 0],
];

function drawArm(sketch, angle) {
  const toCell = ([distance, y]) => [
    Math.round(Math.sin(angle) * distance) - 1,
    y,
    Math.round(Math.cos(angle) * distance) - 1,
  ];
  sketch.fillPolyline('purple', ARM_PROFILE.map(toCell), [3, 3, 3]);
  const [x, , z] = toCell([12, 0]);
  sketch.fillBox('purple', [x, 1, z], [x + 2, 3, z + 2]);
  sketch.fillBox('pink', [x, 4, z], [x + 2, 4, z + 2]);
}

export function drawOctopus(sketch) {
  for (let index = 0; index < ARM_COUNT; index++) {
    drawArm(sketch, ((index + 0.5) * 2 * Math.PI) / ARM_COUNT);
  }
  sketch.fillRoundedBox('purple', [-7, 4, -6], [7, 18, 6], 2);
  sketch.paintBitmap(
    [-5, 14],
    [
      '.www...www.',
      '.wnn...nnw.',
      '.wnn...nnw.',
      '.www...www.',
      'kk.......kk',
      '...n...n...',
      '....nnn....',
    ],
  );
  sketch.fillBox('pink', [7, 13, -2], [7, 14, -1]);
  sketch.fillBox('pink', [7, 10, 1], [7, 11, 2]);
  sketch.fillDiscs('blue', [0, 19, 0], [4.5]);
  sketch.fillDiscs('white', [0, 20, 0], [4.5, 5.4, 3.2]);
  sketch.fillBox('red', [-1, 23, -1], [1, 23, 1]);
}
