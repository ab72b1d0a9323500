/** The seeded class's answers to its assignments, in variants of different quality. */
import { PALETTE_SIZE } from '../../../src/modeling/voxel/palette';
import {
  decodeVoxelRuns,
  encodeVoxelRuns,
} from '../../../src/modeling/voxel/voxelRuns';
import { EXAMPLES_BY_SLUG } from '../../challenges/examples';
import { replayStrokes } from '../../challenges/replayStrokes';
import { getSolutionStrokes } from '../../challenges/solutions';
import { assignments } from '../../seed/class.json';
import { drawCenteredGrid } from '../starters';

/** The palette starts with four greys, which a colour shift leaves alone. */
const GREY_COUNT = 4;

function shiftColors(grid, offset) {
  const hueCount = PALETTE_SIZE - GREY_COUNT;
  const shiftIndex = index =>
    index <= GREY_COUNT
      ? index
      : GREY_COUNT + 1 + ((index - GREY_COUNT - 1 + offset) % hueCount);
  return decodeVoxelRuns(
    encodeVoxelRuns(grid).map(([index, length]) => [shiftIndex(index), length]),
  );
}

const buildSolution = slug => replayStrokes(getSolutionStrokes(slug)).grid;

function buildUnfinished(slug) {
  const strokes = getSolutionStrokes(slug);
  return replayStrokes(strokes.slice(0, Math.ceil(strokes.length / 3))).grid;
}

function addLoosePart(grid) {
  const { min, max } = grid.getBounds();
  grid.setVoxel(min[0], max[1] + 1, min[2], 7);
  return grid;
}

const BUILDERS_BY_VARIANT = {
  detailed: slug =>
    shiftColors(drawCenteredGrid(EXAMPLES_BY_SLUG[slug].drawIllustration), 6),
  plain: buildSolution,
  recolored: slug => shiftColors(buildSolution(slug), 4),
  loose: slug => addLoosePart(shiftColors(buildSolution(slug), 8)),
  unfinished: slug => shiftColors(buildUnfinished(slug), 2),
};

/** A function that returns each model's grid, by `<slug>.<variant>`. */
export const CLASS_WORK = Object.fromEntries(
  assignments.flatMap(({ slug }) =>
    Object.entries(BUILDERS_BY_VARIANT).map(([variant, buildGrid]) => [
      `${slug}.${variant}`,
      () => buildGrid(slug),
    ]),
  ),
);
