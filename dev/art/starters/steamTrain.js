function drawWheel(sketch, x, radius) {
  const center = [x, Math.floor(radius)];
  [-5, 5].forEach(z => {
    sketch.fillUprightDisc('red', center, [z, z], radius);
    sketch.fillUprightDisc('yellow', center, [z, z], 1);
  });
}

export function drawSteamTrain(sketch) {
  const getBoilerColor = x => (x === 1 || x === 6 ? 'yellow' : 'blue');
  const fillBoiler = (color, minX, maxX, radius) =>
    sketch.fillRegion(
      color,
      [minX, 5, -4],
      [maxX, 13, 4],
      (x, y, z) => Math.hypot(y - 9, z) <= radius,
    );
  sketch.fillBox('navy', [-13, 2, -4], [11, 5, 4]);
  fillBoiler(getBoilerColor, -3, 9, 4.3);
  fillBoiler('darkGrey', 10, 11, 3.7);
  fillBoiler('yellow', 12, 12, 1.5);
  [0, 1, 2, 3].forEach(step =>
    sketch.fillBox(
      'red',
      [11 + step, 0, step - 4],
      [11 + step, 4 - step, 4 - step],
    ),
  );

  sketch.fillBox('blue', [-12, 6, -4], [-4, 17, 4]);
  sketch.fillBox('yellow', [-11, 11, -4], [-5, 16, 4]);
  sketch.fillBox('skyBlue', [-10, 12, -4], [-6, 15, 4]);
  sketch.fillBox('skyBlue', [-4, 14, -3], [-4, 16, 3]);
  sketch.fillBox('red', [-13, 18, -5], [-3, 18, 5]);
  sketch.fillBox('red', [-13, 19, -3], [-3, 19, 3]);

  sketch.fillDiscs('yellow', [1, 13, 0], [1.5, 1.5, 1]);
  sketch.fillDiscs('navy', [7, 13, 0], [1.5, 1.5, 1.5, 1.5, 2.3]);
  sketch.fillDiscs('red', [7, 18, 0], [2.9]);
  sketch.fillRoundedBox('white', [5, 19, -1], [8, 22, 1], 1);
  sketch.fillRoundedBox('white', [1, 21, -2], [6, 25, 2], 1);

  drawWheel(sketch, -8, 4.5);
  drawWheel(sketch, 0, 2.5);
  drawWheel(sketch, 6, 2.5);
  [-6, 6].forEach(z => sketch.fillBox('lightGrey', [-8, 2, z], [6, 2, z]));
}
