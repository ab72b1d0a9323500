import { serializeScene } from '../../../src/modeling/scene';
import { buildScenePicture } from '../buildScenePicture';
import { STARTER_DIRECTORY } from '../starters';
import { SOLID_STARTER_SCENES } from '../starters/solidScenes';

/** Each writes a starter design's scene file and its thumbnail. */
export const SOLID_STARTER_ARTWORKS = Object.entries(SOLID_STARTER_SCENES).map(
  ([name, scene]) => ({
    name,
    directory: STARTER_DIRECTORY,
    width: 512,
    height: 512,
    build: () => ({
      ...buildScenePicture(scene),
      sceneText: serializeScene(scene),
    }),
  }),
);
