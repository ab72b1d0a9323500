import vectors from '../../../server/tests/maze_vectors.json';
import { getNeighbor, isOpen } from '../grid';
import { findShortestPath, findUnreachableCoins } from '../solver';

test.each(vectors.solver)('solves $name', vector => {
  const { layout } = vector;
  const unreachableCoins = findUnreachableCoins(layout);

  expect(findShortestPath(layout)?.length ?? null).toBe(vector.pathLength);
  expect(layout.coins.map(coin => !unreachableCoins.includes(coin))).toEqual(
    vector.areCoinsReachable,
  );
});

test.each(vectors.solver.filter(({ pathLength }) => pathLength))(
  'the path of $name crosses open cells and ends at the exit',
  ({ layout }) => {
    let cell = layout.start;
    for (const direction of findShortestPath(layout)) {
      cell = getNeighbor(cell, direction);
      expect(isOpen(layout, cell)).toBe(true);
    }
    expect(cell).toEqual(layout.exit);
  },
);
