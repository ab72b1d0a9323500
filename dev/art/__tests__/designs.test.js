import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findLooseParts } from '../../../src/modeling/export';
import { parseScene } from '../../../src/modeling/scene';
import { GRID_SIZE } from '../../../src/modeling/voxel/gridLayout';
import { encodeVoxelRuns } from '../../../src/modeling/voxel/voxelRuns';
import { SEED_DESIGNS } from '../designs';
import { drawGrid } from '../VoxelSketch';

describe.each(Object.entries(SEED_DESIGNS))('%s', (slug, drawDesign) => {
  const grid = drawGrid(drawDesign);

  test('is one piece', () => {
    expect(findLooseParts(grid).connectedComponentCount).toBe(1);
  });

  test('stands on the centre of the floor', () => {
    const { min, max } = grid.getBounds();
    expect(min[1]).toBe(0);
    [0, 2].forEach(axis =>
      expect(
        Math.abs(min[axis] + max[axis] - GRID_SIZE) / 2,
      ).toBeLessThanOrEqual(1.5),
    );
  });

  test('matches its committed scene file', () => {
    const text = readFileSync(
      path.join(__dirname, `../../seed/designs/${slug}.json`),
      'utf8',
    );
    expect(parseScene(text).voxelRuns).toEqual(encodeVoxelRuns(grid));
  });
});

test('an unknown colour name is refused', () => {
  expect(() => drawGrid(sketch => sketch.fillBox('mauve', [0, 0, 0]))).toThrow(
    /got mauve/,
  );
});
