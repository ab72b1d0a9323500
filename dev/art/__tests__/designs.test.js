import { readFileSync } from 'node:fs';
import path from 'node:path';
import { checkSolidStability } from '../../../src/modeling/criteria/solidStability';
import {
  buildSceneSolid,
  findLooseParts,
  runAllSteps,
} from '../../../src/modeling/export';
import { getSceneBoundsMm, parseScene } from '../../../src/modeling/scene';
import { GRID_SIZE } from '../../../src/modeling/voxel/gridLayout';
import { encodeVoxelRuns } from '../../../src/modeling/voxel/voxelRuns';
import { SEED_DESIGNS } from '../designs';
import { SEED_REMIXES } from '../designs/remixes';
import {
  drawCenteredGrid,
  STARTER_DESIGNS,
  STARTER_DIRECTORY,
} from '../starters';
import { SOLID_STARTER_SCENES } from '../starters/solidScenes';
import { drawGrid } from '../VoxelSketch';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../..');

function listCases(designs, directory, createGrid) {
  return Object.entries(designs).map(([slug, drawDesign]) => [
    `${directory}/${slug}.json`,
    createGrid(drawDesign),
  ]);
}

function readRepositoryFile(relativePath) {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, relativePath), 'utf8');
}

function readStarterScene(slug) {
  return parseScene(readRepositoryFile(`${STARTER_DIRECTORY}/${slug}.json`));
}

const manifest = JSON.parse(
  readRepositoryFile(`${STARTER_DIRECTORY}/../manifest.json`),
);

describe.each([
  ...listCases(SEED_DESIGNS, 'dev/seed/designs', drawGrid),
  ...listCases(SEED_REMIXES, 'dev/seed/remixes', drawCenteredGrid),
  ...listCases(STARTER_DESIGNS, STARTER_DIRECTORY, drawCenteredGrid),
])('%s', (scenePath, grid) => {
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
    const text = readRepositoryFile(scenePath);
    expect(parseScene(text).voxelRuns).toEqual(encodeVoxelRuns(grid));
  });
});

describe.each(Object.entries(SOLID_STARTER_SCENES))('%s', (slug, scene) => {
  test('is one piece that stands', () => {
    const solid = runAllSteps(buildSceneSolid(scene));
    expect(solid.connectedComponentCount).toBe(1);
    expect(checkSolidStability(solid)).toBeNull();
  });

  test('matches its committed scene file', () => {
    expect(readStarterScene(slug)).toEqual(scene);
  });
});

test('the manifest lists exactly the starter designs', () => {
  expect(manifest.map(({ slug }) => slug).sort()).toEqual(
    Object.keys({ ...STARTER_DESIGNS, ...SOLID_STARTER_SCENES }).sort(),
  );
});

test.each(manifest)(
  'the manifest has the size of $slug',
  ({ slug, boundsMm }) => {
    const { x, y, z } = getSceneBoundsMm(readStarterScene(slug));
    expect(boundsMm).toEqual({
      x: expect.closeTo(x, 0),
      y: expect.closeTo(y, 0),
      z: expect.closeTo(z, 0),
    });
  },
);

test('an unknown colour name is refused', () => {
  expect(() => drawGrid(sketch => sketch.fillBox('mauve', [0, 0, 0]))).toThrow(
    /got mauve/,
  );
});
