export function drawDeskCactus(sketch) {
  const getSkinColor = (x, y, z) =>
    y % 3 === 0 && (x + y + z) % 4 === 0 && z < 3 ? 'lime' : 'green';
  sketch.fillDiscs(
    (x, y) => (y === 2 ? 'white' : 'orange'),
    [0, 0, 0],
    [4.6, 4.6, 4.6, 4.6, 4.6, 5.9, 5.9],
  );
  sketch.fillCylinder('brown', [0, 6, 0], 4.6, 1);
  sketch.fillRoundedBox(getSkinColor, [-3, 6, -2], [3, 20, 3], 1);
  [
    [-1, 10],
    [1, 12],
  ].forEach(([side, y]) => {
    sketch.fillBox('green', [side * 4, y, -1], [side * 7, y + 1, 1]);
    sketch.fillBox(getSkinColor, [side * 6, y + 1, -1], [side * 8, y + 5, 1]);
    sketch.fillBox('green', [side * 7, y + 6, 0]);
  });
  sketch.paintFront([-2, 17], [' n n ', 'p   p', 'n   n', ' nnn '], {
    n: 'navy',
    p: 'pink',
  });
  sketch.fillDiscs('pink', [0, 21, 0], [1, 2]);
  sketch.fillBox('yellow', [0, 22, 0], [0, 23, 0]);
}
