const SPRINKLE_COLORS = ['yellow', 'skyBlue', 'white', 'purple'];

function getCaseColor(x, y, z) {
  const pleatIndex = Math.round((Math.atan2(x, z) * 10) / Math.PI);
  return pleatIndex % 2 === 0 ? 'teal' : 'white';
}

function getIcingColor(x, y, z) {
  const hash = Math.abs(x * 31 + z * 17 + y * 47 + x * z * 7);
  return hash % 13 === 0
    ? SPRINKLE_COLORS[hash % SPRINKLE_COLORS.length]
    : 'pink';
}

export function drawCupcake(sketch) {
  sketch.fillDiscs(
    getCaseColor,
    [0, 0, 0],
    [6.5, 6.5, 6.5, 7.5, 7.5, 7.5, 8.5, 8.5],
  );
  sketch.fillDiscs('brown', [0, 8, 0], [9.3, 9.3]);
  sketch.fillDiscs(
    getIcingColor,
    [0, 10, 0],
    [9.5, 9.5, 8.5, 7.3, 7.3, 6.4, 4.6, 4.6, 3.6],
  );
  sketch.fillDiscs('white', [0, 19, 0], [3.2]);
  sketch.fillRoundedBox('red', [-2, 20, -2], [2, 24, 2], 1);
  sketch.fillBox('white', [-1, 23, 2]);
  sketch.fillBox('green', [0, 25, 0], [0, 27, 0]);
  sketch.fillBox('green', [1, 27, 0], [2, 27, 0]);
}
