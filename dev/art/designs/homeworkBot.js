export function drawHomeworkBot(sketch) {
  sketch.fillBox('teal', [-4, 5, -2], [4, 12, 2]);
  sketch.fillBox('darkGrey', [-1, 13, -1], [1, 13, 1]);
  sketch.fillBox('teal', [-5, 14, -3], [5, 22, 3]);
  sketch.fillBox('darkGrey', [0, 23, 0], [0, 24, 0]);
  sketch.fillEllipsoid('red', [0, 25, 0], [1.8, 1.2, 1.8]);
  [-1, 1].forEach(side => {
    sketch.fillBox('orange', [side, 0, -2], [side * 4, 1, 3]);
    sketch.fillBox('lightGrey', [side * 2, 2, -1], [side * 3, 4, 1]);
    sketch.fillBox('orange', [side * 6, 16, -1], [side * 6, 19, 1]);
    sketch.fillBox('orange', [side * 5, 10, -1], [side * 6, 12, 1]);
  });
  sketch.fillBox('lightGrey', [6, 7, -1], [7, 10, 0]);
  sketch.fillBox('yellow', [6, 5, -1], [7, 6, 1]);
  sketch.fillBox('lightGrey', [-8, 10, 0], [-7, 11, 2]);

  // The pencil in its right hand.
  sketch.fillBox(
    (x, y) => (y < 9 ? 'pink' : y < 17 ? 'yellow' : 'tan'),
    [-9, 7, 3],
    [-8, 17, 4],
  );
  sketch.fillBox('navy', [-8, 18, 4]);

  sketch.paintFront(
    [-4, 21],
    [
      'nnnnnnnnn',
      'nyynnnyyn',
      'nyynnnyyn',
      'nnnnnnnnn',
      'nnwnnnwnn',
      'nnnwwwnnn',
      ' nnnnnnn ',
    ],
    { n: 'navy', y: 'yellow', w: 'white' },
  );
  sketch.paintFront([-2, 11], ['wwwww', 'wrwbw', 'wwwww', 'wooow', 'wwwww'], {
    w: 'white',
    r: 'red',
    b: 'blue',
    o: 'orange',
  });
}
