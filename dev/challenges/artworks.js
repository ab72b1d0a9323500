import { Group } from 'three';
import { ChunkMeshes } from '../../src/components/viewport/ChunkMeshes';
import { createVoxelHull } from '../../src/components/viewport/convexHulls';
import { createThumbnailCamera } from '../../src/components/viewport/createThumbnailCamera';
import { createVoxelMaterial } from '../../src/components/viewport/createVoxelMaterial';
import { DEFAULT_PALETTE } from '../../src/modeling/voxel/palette';
import { buildScenePicture } from '../art/buildScenePicture';
import { EXAMPLES_BY_SLUG } from './examples';
import { IllustrationSketch } from './IllustrationSketch';
import { createSolutionScene, SOLID_SLUGS } from './solutions';

function buildIllustration(drawIllustration) {
  const sketch = new IllustrationSketch();
  drawIllustration(sketch);
  const root = new Group();
  const material = createVoxelMaterial(DEFAULT_PALETTE);
  new ChunkMeshes(root, sketch.grid, material).remeshDirtyChunks();
  return { root, camera: createThumbnailCamera(createVoxelHull(sketch.grid)) };
}

/** The `library/` prefix is part of each name, so that it works as a filter of `art:render`. */
function defineIllustration(slug, build) {
  return {
    name: `library/${slug}`,
    directory: 'server/shapeshore/challenges',
    width: 640,
    height: 640,
    paletteQuality: 60,
    build,
  };
}

export const CHALLENGE_ARTWORKS = [
  ...Object.entries(EXAMPLES_BY_SLUG).map(([slug, { drawIllustration }]) =>
    defineIllustration(slug, () => buildIllustration(drawIllustration)),
  ),
  ...SOLID_SLUGS.map(slug =>
    defineIllustration(slug, () =>
      buildScenePicture(createSolutionScene(slug)),
    ),
  ),
];
