import { EMPTY } from '../../art/VoxelSketch';
import { placePath, repeatStrokes } from '../strokes';

export const SOLUTION_STROKES = [
  placePath('orange', [
    [-4, 0, -2],
    [-4, 0, 2],
  ]),
  placePath('orange', [
    [3, 0, -2],
    [3, 0, 2],
  ]),
  placePath('purple', [
    [-4, 1, 0],
    [3, 1, 0],
  ]),
  ...repeatStrokes(2, 8, y => [
    placePath('purple', [[-4, y, 0]]),
    placePath('purple', [[3, y, 0]]),
  ]),
  placePath('pink', [
    [-4, 9, 0],
    [3, 9, 0],
  ]),
];

export function drawIllustration(sketch) {
  [-9, 7].forEach(x => sketch.fillBox('orange', [x, 0, -6], [x + 2, 1, 6]));
  sketch.fillBox('purple', [-12, 2, -1], [12, 23, 1]);
  sketch.fillBox(EMPTY, [-9, 5, 1], [9, 20, 1]);
  sketch.fillBox('skyBlue', [-9, 5, 0], [9, 20, 0]);
  sketch.extrudeBitmap(
    [-9, 19],
    [0, 0],
    [
      '..yyy.......www....',
      '.yyyyy.....wwwww...',
      '.yyyyy.............',
      '..yyy...r..........',
      '.......rrr.....g...',
      '......rrrrr...ggg..',
      '.....rrrrrrr.ggggg.',
      '....rrrrrrrrr.ggg..',
      '.....wwwwwww...m...',
      '.....wbbwoow...m...',
      '.....wbbwoow...m...',
      'iiiiiwwwwoowiiimiii',
      'iiiiiiiiiaaiiiiiiii',
      'iikiiiiiiaaiiiikiii',
      'iiiiiiiiiaaiiiiiiii',
    ],
  );
  [-13, 9].forEach(x =>
    [6, 24].forEach(y =>
      sketch.extrudeBitmap(
        [x, y],
        [2, 2],
        ['.kkk.', 'kkykk', 'kyyyk', 'kkykk', '.kkk.'],
      ),
    ),
  );
  [-5, 0, 5].forEach(x =>
    [3, 22].forEach(y => sketch.fillBox('yellow', [x, y, 1])),
  );
}
