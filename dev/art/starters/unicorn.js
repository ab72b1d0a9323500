const MANE = [
  '.......kkkkk.',
  '.....kkkkkkkk',
  '....kkpp...kk',
  '...kkpp......',
  '...kpps......',
  '..kkpss......',
  '..kppss......',
  '..kpsst......',
  '.kkpsst......',
  '.kppstt......',
  'kkpsstt......',
  'kppstty......',
  'kpsstyy......',
];
const TAIL = [
  '..kkk..',
  '.kkppk.',
  'kkpsspp',
  'kppstss',
  'kpsst..',
  'kpsty..',
  'kpsty..',
  'kpsty..',
  '.psty..',
  '..st...',
];

/** Stands along x, with its head at +X, so that the thumbnail shows its profile. */
export function drawUnicorn(sketch) {
  sketch.fillRoundedBox('skyBlue', [-13, 0, -7], [12, 0, 7], 4);
  sketch.fillRoundedBox('white', [-9, 6, -3], [6, 13, 3], 1);
  sketch.fillBox('white', [2, 13, -2], [6, 19, 2]);
  sketch.fillRoundedBox('white', [2, 17, -3], [10, 24, 3], 1);
  sketch.fillRoundedBox('white', [9, 17, -2], [14, 21, 2], 1);
  sketch.fillRoundedBox('pink', [13, 17, -2], [15, 21, 2], 1);
  sketch.extrudeBitmap([-4, 26], [-1, 1], MANE);
  sketch.extrudeBitmap([-15, 15], [-1, 1], TAIL);
  [-1, 1].forEach(side => {
    [-8, 3].forEach(x => {
      sketch.fillBox('white', [x, 3, side], [x + 2, 7, side * 3]);
      sketch.fillBox('purple', [x, 1, side], [x + 2, 2, side * 3]);
    });
    const z = side * 3;
    sketch.extrudeBitmap([5, 22], [z, z], ['.nnw', '..nn', '..nn', 'kk..']);
    sketch.extrudeBitmap(
      [-7, 12],
      [z, z],
      ['kk.kk', 'kkkkk', '.kkk.', '..k..'],
    );
    sketch.extrudeBitmap(
      [3, 27],
      [side * 2, side * 2],
      ['w.', 'wk', 'wk', 'ww'],
    );
  });
  sketch.fillBox('yellow', [8, 25, -1], [10, 26, 1]);
  sketch.extrudeBitmap([9, 31], [0, 0], ['..y', '.oo', '.yy', 'oo.', 'yy.']);
}
