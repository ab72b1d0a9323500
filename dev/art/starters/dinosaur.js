export function drawDinosaur(sketch) {
  sketch.fillRoundedBox('green', [-4, 4, -5], [4, 14, 3], 1);
  sketch.fillBox('lime', [-2, 5, 3], [2, 13, 4]);
  [0, 1, 2, 3, 4].forEach(segment => {
    const halfWidth = Math.max(0, 3 - segment);
    const z = -6 - 2 * segment;
    const top = [10, 8, 7, 7, 9][segment];
    sketch.fillBox(
      'green',
      [-halfWidth, 4 + Math.floor(segment / 2), z],
      [halfWidth, top, z - 1],
    );
    sketch.fillBox('orange', [0, top + 1, z], [0, top + 2, z]);
  });

  sketch.fillRoundedBox('green', [-5, 17, -3], [5, 25, 5], 1);
  sketch.fillRoundedBox('green', [-4, 18, 4], [4, 22, 11], 1);
  sketch.fillBox('green', [-4, 14, -2], [4, 17, 3]);
  sketch.fillBox('lime', [-3, 14, 3], [3, 15, 9]);
  sketch.fillBox('red', [-2, 15, 4], [2, 15, 8]);
  sketch.fillBox('red', [-3, 16, 3], [3, 17, 3]);
  [-3, -1, 1, 3].forEach(x =>
    sketch.fillBox('white', [x, 17, 10], [x, 18, 10]),
  );
  [-2, 1].forEach(z => sketch.fillBox('orange', [0, 26, z], [0, 27, z + 1]));
  sketch.fillBox('orange', [0, 21, -4], [0, 23, -5]);
  sketch.fillBox('orange', [0, 13, -4], [0, 16, -5]);

  [-1, 1].forEach(side => {
    sketch.fillBox('green', [side * 3, 3, -3], [side * 6, 8, 1]);
    sketch.fillBox('green', [side * 3, 0, -2], [side * 5, 3, 0]);
    sketch.fillBox('green', [side * 2, 0, -3], [side * 6, 1, 4]);
    [2, 4, 6].forEach(x => sketch.fillBox('white', [side * x, 0, 5]));
    sketch.fillBox('green', [side * 4, 11, 2], [side * 5, 12, 6]);
    sketch.fillBox('white', [side * 4, 10, 6], [side * 5, 10, 6]);
    sketch.fillBox('white', [side * 3, 22, 3], [side * 5, 25, 5]);
    sketch.fillBox('navy', [side * 4, 23, 4], [side * 5, 24, 5]);
    sketch.fillBox('navy', [side * 2, 22, 9]);
    [6, 8].forEach(z => sketch.fillBox('white', [side * 3, 17, z]));
    sketch.fillBox('lime', [side * 6, 6, -2], [side * 6, 7, -1]);
    sketch.fillBox('lime', [side * 5, 19, -1], [side * 5, 20, 0]);
  });
}
