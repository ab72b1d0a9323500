/** Prints a JSON object with the scene of each challenge illustration, by slug. */
import { importBundled } from '../modeling/importBundled.mjs';

const EXPORT_SCALE = 3;

const {
  createEmptyScene,
  drawCenteredGrid,
  encodeVoxelRuns,
  EXAMPLES_BY_SLUG,
} = importBundled([
  'src/modeling/scene',
  'src/modeling/voxel/voxelRuns',
  'dev/art/starters',
  'dev/challenges/examples',
]);

const entries = Object.entries(EXAMPLES_BY_SLUG).map(
  ([slug, { drawIllustration }]) => [
    slug,
    {
      ...createEmptyScene('blocker'),
      exportScale: EXPORT_SCALE,
      voxelRuns: encodeVoxelRuns(drawCenteredGrid(drawIllustration)),
    },
  ],
);
console.log(JSON.stringify(Object.fromEntries(entries)));
