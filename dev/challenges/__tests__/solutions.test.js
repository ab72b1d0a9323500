import { getToolMinLevel } from '../../../src/config/toolUnlocks';
import { evaluateCriteria } from '../../../src/modeling/criteria';
import { getSceneBoundsMm } from '../../../src/modeling/scene';
import { GRID_SIZE } from '../../../src/modeling/voxel/gridLayout';
import { PALETTE_SIZE } from '../../../src/modeling/voxel/palette';
import { decodeVoxelRuns } from '../../../src/modeling/voxel/voxelRuns';
import { createGrid } from '../../modeling/sampleGrids';
import { readTemplateEntries } from '../readTemplates';
import { listStrokeCells } from '../replayStrokes';
import { createSolutionScene, getSolutionStrokes } from '../solutions';

const MAX_STROKES_BY_DIFFICULTY = { easy: 25, medium: 50, hard: 100 };
const MAX_CELLS_PER_STROKE = 30;
const MIN_PRINT_SIZE_MM = 30;
const MAX_PRINT_SIZE_MM = 250;

const templateEntries = readTemplateEntries().filter(
  ([, { module }]) => module === 'blocker',
);
const edgeLengths = Array.from(
  { length: GRID_SIZE - 1 },
  (_, index) => index + 2,
);
const createPlainCube = edgeLength => createGrid(() => 1, edgeLength);
const createPaintedCube = edgeLength =>
  createGrid((x, y, z) => ((x + 2 * y + 4 * z) % PALETTE_SIZE) + 1, edgeLength);
const plainCubes = edgeLengths.map(createPlainCube);
const paintedCubes = edgeLengths.map(createPaintedCube);

const meetsCriteria = (criteria, grid) =>
  evaluateCriteria(criteria, grid).every(result => result.isMet);

describe.each(templateEntries)('%s', (slug, template) => {
  const { criteria, difficulty, exportScale } = template;
  const listPassingEdgeLengths = cubes =>
    edgeLengths.filter((_, index) => meetsCriteria(criteria, cubes[index]));

  test('the solution meets every measured criterion', () => {
    const grid = decodeVoxelRuns(createSolutionScene(slug).voxelRuns);
    expect(evaluateCriteria(criteria, grid)).toEqual(
      criteria
        .filter(criterion => criterion.rule)
        .map(({ id }) => ({ id, isMet: true, shortfall: null })),
    );
  });

  test('the solution is within the stroke limit', () => {
    expect(getSolutionStrokes(slug).length).toBeLessThanOrEqual(
      MAX_STROKES_BY_DIFFICULTY[difficulty],
    );
  });

  test('each stroke is a short drag with a level-1 tool', () => {
    expect(
      getSolutionStrokes(slug).filter(
        stroke =>
          getToolMinLevel(stroke.toolId) > 1 ||
          listStrokeCells(stroke).length > MAX_CELLS_PER_STROKE,
      ),
    ).toEqual([]);
  });

  test('the solution fits a printer at exportScale', () => {
    const bounds = getSceneBoundsMm({
      ...createSolutionScene(slug),
      exportScale,
    });
    const longestSide = Math.max(...Object.values(bounds));
    expect(longestSide).toBeGreaterThanOrEqual(MIN_PRINT_SIZE_MM);
    expect(longestSide).toBeLessThanOrEqual(MAX_PRINT_SIZE_MM);
  });

  test('a single voxel fails', () => {
    expect(meetsCriteria(criteria, createPlainCube(1))).toBe(false);
  });

  test('a plain solid cube of any size fails', () => {
    expect(listPassingEdgeLengths(plainCubes)).toEqual([]);
  });

  test('a painted solid cube of any size fails', () => {
    expect(listPassingEdgeLengths(paintedCubes)).toEqual([]);
  });
});

test('at least two easy templates need no more than 12 strokes', () => {
  const shortEntries = templateEntries.filter(
    ([slug, { difficulty }]) =>
      difficulty === 'easy' && getSolutionStrokes(slug).length <= 12,
  );
  expect(shortEntries.length).toBeGreaterThanOrEqual(2);
});

test('an unknown slug is refused', () => {
  expect(() => createSolutionScene('teapot')).toThrow(/got teapot/);
});
