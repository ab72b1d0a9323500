import fc from 'fast-check';

import {
  expectValidDraft,
  sizeArbitrary,
} from '../../../../dev/fakes/mazeArbitraries';
import { MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import { listCells } from '../../grid';
import {
  addCoin,
  addWall,
  countContent,
  createBlankLayout,
  resizeLayout,
} from '../layoutEdits';

const createBlank = size => createBlankLayout({ ...size, theme: 'castle' });

test('growing and shrinking back restores the maze', () => {
  const grown = resizeLayout(MAZE_LAYOUT, { width: 12, height: 9 });
  expect(countContent(grown)).toBe(countContent(MAZE_LAYOUT));
  expect(resizeLayout(grown, { width: 5, height: 5 })).toEqual(MAZE_LAYOUT);
});

test('shrinking crops empty rows and columns before it crops content', () => {
  const blank = createBlank({ width: 15, height: 15 });
  const layout = addCoin(addWall(blank, { x: 9, y: 10 }), { x: 13, y: 14 });
  expect(resizeLayout(layout, { width: 5, height: 5 })).toMatchObject({
    cells: `1${'0'.repeat(24)}`,
    coins: [{ x: 4, y: 4 }],
    start: { x: 0, y: 4 },
    exit: { x: 4, y: 0 },
  });
});

test('a blank maze keeps its start and exit in the corners', () => {
  const size = { width: 25, height: 20 };
  expect(resizeLayout(createBlank({ width: 9, height: 9 }), size)).toEqual(
    createBlank(size),
  );
});

test('any resize of a maze that is all walls leaves a valid draft', () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (size, newSize) => {
      const layout = listCells(size).reduce(addWall, createBlank(size));
      expectValidDraft(resizeLayout(layout, newSize));
    }),
    { seed: 7 },
  );
});
