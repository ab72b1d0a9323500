const SHELL_CENTER = [-3, 11];
const SPIRAL_PITCH = 4.5;

function getSpiralPhase(x, y) {
  const [offsetX, offsetY] = [x - SHELL_CENTER[0], y - SHELL_CENTER[1]];
  const turns =
    Math.hypot(offsetX, offsetY) / SPIRAL_PITCH +
    Math.atan2(offsetY, offsetX) / (2 * Math.PI);
  return (turns + 1) % 1;
}

export function drawSnail(sketch) {
  sketch.fillRoundedBox('green', [-15, 0, -7], [15, 0, 8], 5);
  sketch.fillRoundedBox('yellow', [-14, 1, -2], [0, 2, 2], 2);
  sketch.fillRoundedBox('yellow', [-10, 0, -4], [11, 4, 4], 1);
  sketch.fillBox('yellow', [7, 4, -2], [11, 9, 3]);
  sketch.fillRoundedBox('yellow', [6, 8, -2], [14, 15, 5], 1);
  sketch.paintBitmap([7, 12], ['kn...nk', '..nnn..']);
  [7, 12].forEach(x => {
    sketch.fillBox('yellow', [x, 15, 2], [x + 1, 18, 3]);
    sketch.extrudeBitmap([x - 1, 22], [2, 4], ['wwww', 'wwww', 'wwww', 'wwww']);
    sketch.fillBox('navy', [x, 20, 4], [x + 1, 21, 4]);
  });

  const getShellColor = (x, y) =>
    getSpiralPhase(x, y) < 0.36 ? 'purple' : 'pink';
  sketch.fillUprightDisc('purple', SHELL_CENTER, [-3, 3], 8.6);
  sketch.fillUprightDisc(getShellColor, SHELL_CENTER, [-4, 4], 7.7);
}
