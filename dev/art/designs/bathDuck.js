export function drawBathDuck(sketch) {
  sketch.fillRoundedBox('skyBlue', [-7, 0, -8], [7, 0, 7], 3);
  sketch.fillRoundedBox('yellow', [-5, 0, -7], [5, 7, 5], 2);
  sketch.fillBox('yellow', [-2, 6, -8], [2, 8, -5]);
  sketch.fillBox('yellow', [-1, 8, -9], [1, 10, -7]);
  sketch.fillRoundedBox('yellow', [-4, 8, -1], [4, 15, 6], 1);
  sketch.fillBox('yellow', [-2, 7, 0], [2, 8, 4]);
  sketch.fillBox('yellow', [0, 16, 2], [0, 16, 4]);
  sketch.fillBox('yellow', [0, 17, 2]);
  sketch.fillBox('orange', [-2, 10, 7], [2, 10, 9]);
  sketch.fillBox('orange', [-1, 11, 7], [1, 11, 8]);
  sketch.paintFront([-3, 13], [' n   n ', ' n   n ', 'p     p'], {
    n: 'navy',
    p: 'pink',
  });
  [-1, 1].forEach(side => {
    [0, 1, 2].forEach(row =>
      sketch.fillBox(
        'yellow',
        [side * 6, 3 + row, -3 - row],
        [side * 6, 3 + row, 2],
      ),
    );
    sketch.fillBox('white', [side * 4, 0, 6], [side * 5, 0, 6]);
    sketch.fillBox('white', [side * 7, 0, -2], [side * 7, 0, 1]);
  });
}
