import fc from 'fast-check';

import {
  getCellIndex,
  isOpen,
  MAX_COIN_COUNT,
  MAX_SIDE_LENGTH,
  MIN_SIDE_LENGTH,
} from '../../src/maze/grid';

const sideLengthArbitrary = fc.integer({
  min: MIN_SIDE_LENGTH,
  max: MAX_SIDE_LENGTH,
});

export const sizeArbitrary = fc.record(
  { width: sideLengthArbitrary, height: sideLengthArbitrary },
  { noNullPrototype: true },
);

/** Asserts the server's rules for the layout of a draft. */
export function expectValidDraft(layout) {
  const { width, height, cells, start, exit, coins } = layout;
  const markers = [start, exit, ...coins];
  expect(cells).toMatch(new RegExp(`^[01]{${width * height}}$`));
  expect(coins.length).toBeLessThanOrEqual(MAX_COIN_COUNT);
  expect(markers.filter(cell => !isOpen(layout, cell))).toEqual([]);
  expect(new Set(markers.map(cell => getCellIndex(layout, cell))).size).toBe(
    markers.length,
  );
}
