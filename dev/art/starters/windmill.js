const HUB_Y = 18;

/** Draws one sail and its three copies, each a quarter turn further about the hub. */
function drawSails(sketch) {
  [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ].forEach(([cosine, sine]) => {
    const toCell = (along, across) => [
      along * cosine - across * sine,
      HUB_Y + along * sine + across * cosine,
      7,
    ];
    sketch.fillBox('brown', toCell(0, 0), toCell(11, 0));
    for (let along = 3; along <= 11; along++) {
      sketch.fillBox(
        along % 3 === 1 ? 'skyBlue' : 'white',
        toCell(along, 1),
        toCell(along, 3),
      );
    }
  });
  sketch.fillBox('yellow', [-1, HUB_Y - 1, 3], [1, HUB_Y + 1, 8]);
}

export function drawWindmill(sketch) {
  sketch.fillRoundedBox('lime', [-11, 0, -8], [11, 0, 11], 4);
  sketch.fillRoundedBox('lightGrey', [-6, 1, -6], [6, 2, 6], 2);
  for (let y = 3; y <= 19; y++) {
    const halfWidth = y < 11 ? 5 : 4;
    sketch.fillRoundedBox(
      'red',
      [-halfWidth, y, -halfWidth],
      [halfWidth, y, halfWidth],
      1,
    );
  }
  sketch.fillRoundedBox('white', [-6, 10, -6], [6, 10, 6], 2);
  sketch.fillDiscs('navy', [0, 20, 0], [5.7, 5.2, 4.5, 3.6, 2.3, 1]);
  sketch.extrudeBitmap(
    [-2, 6],
    [6, 6],
    ['.www.', 'wbbbw', 'wbbbw', 'wbbyw', 'wbbbw', 'wbbbw'],
  );
  [
    [5, 5],
    [4, 14],
  ].forEach(([x, y]) => {
    sketch.fillBox('white', [x, y - 1, -2], [x, y + 3, 2]);
    sketch.fillBox('skyBlue', [x, y, -1], [x, y + 2, 1]);
  });
  drawSails(sketch);

  sketch.fillBox('tan', [-1, 0, 7], [1, 0, 11]);
  [
    ['pink', -7, 8],
    ['yellow', -9, 4],
    ['purple', 5, 9],
    ['yellow', 9, 6],
    ['pink', 9, 0],
  ].forEach(([color, x, z]) => {
    sketch.fillBox('green', [x, 1, z], [x, 2, z]);
    sketch.fillCylinder(color, [x, 3, z], 1, 1);
  });
}
