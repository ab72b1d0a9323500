import fc from 'fast-check';

import { createNoiseGrid } from './sampleGrids';

export const PROPERTY_SEED = 20270111;

/** Options for `createNoiseGrid`: a small cube that often crosses a chunk's or the grid's border. */
export const noiseOptionsArbitrary = fc
  .integer({ min: 2, max: 7 })
  .chain(size => {
    const coordinate = fc.constantFrom(0, 14, 29, 46, 64 - size);
    return fc.record({
      seed: fc.nat(100000),
      size: fc.constant(size),
      origin: fc.tuple(coordinate, coordinate, coordinate),
      density: fc.constantFrom(0.15, 0.35, 0.5, 0.7, 0.9, 1),
      colorCount: fc.constantFrom(1, 2, 16),
    });
  });

/** Asserts `checkGrid(grid, extraValue)` for seeded random grids that are not empty. */
export function assertForRandomGrids(
  checkGrid,
  { runCount = 60, extraArbitrary = fc.constant() } = {},
) {
  fc.assert(
    fc.property(
      noiseOptionsArbitrary,
      extraArbitrary,
      (options, extraValue) => {
        const grid = createNoiseGrid(options);
        fc.pre(grid.voxelCount > 0);
        checkGrid(grid, extraValue);
      },
    ),
    { seed: PROPERTY_SEED, numRuns: runCount },
  );
}
