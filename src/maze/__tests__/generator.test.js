import fc from 'fast-check';
import { MathUtils } from 'three';

import {
  expectValidDraft,
  sizeArbitrary,
} from '../../../dev/fakes/mazeArbitraries';
import { generateMaze } from '../generator';
import { isOpen, listCells } from '../grid';
import {
  findReachableCells,
  findShortestPath,
  findUnreachableCoins,
} from '../solver';

function generateSeeded(size, seed) {
  MathUtils.seededRandom(seed);
  return generateMaze({ ...size, theme: 'space' }, () =>
    MathUtils.seededRandom(),
  );
}

function assertForGeneratedMazes(checkLayout) {
  fc.assert(
    fc.property(sizeArbitrary, fc.nat(), (size, seed) => {
      checkLayout(generateSeeded(size, seed), size);
    }),
    { seed: 7, numRuns: 300 },
  );
}

test('every generated maze is solvable, with every coin in reach', () => {
  assertForGeneratedMazes(layout => {
    expect(findShortestPath(layout).length).toBeGreaterThanOrEqual(8);
    expect(findUnreachableCoins(layout)).toEqual([]);
  });
});

test('every generated maze is a valid draft of the requested size, without sealed cells', () => {
  assertForGeneratedMazes((layout, size) => {
    expectValidDraft(layout);
    expect(layout).toMatchObject({ ...size, theme: 'space' });
    expect(findReachableCells(layout)).toHaveLength(
      listCells(layout).filter(cell => isOpen(layout, cell)).length,
    );
  });
});

test('the seed determines the maze', () => {
  const size = { width: 11, height: 12 };
  expect(generateSeeded(size, 1)).toEqual(generateSeeded(size, 1));
  expect(generateSeeded(size, 1)).not.toEqual(generateSeeded(size, 2));
});
