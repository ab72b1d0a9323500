import { getCharacterBounds } from '../../modeling/character/measureCharacter';
import { SceneError } from '../../modeling/scene';
import {
  createDisplayParts,
  createUncutParts,
  measureDisplayParts,
} from '../../modeling/solid/createDisplayParts';
import { findExceededDisplayLimit } from '../../modeling/solid/displayLimits';
import { decodeVoxelRuns } from '../../modeling/voxel/voxelRuns';
import { CharacterModel } from './CharacterModel';
import { SolidParts } from './SolidParts';
import { VoxelModel } from './VoxelModel';

/**
 * A scene of any module, ready to draw in a viewer or a thumbnail.
 *
 * @typedef {object} DisplayModel
 * @property {{ min: number[], max: number[] }} bounds
 * @property {import('react').ReactElement} element The content of a `Viewport`.
 * @property {object} [grid] Blocker only.
 */

function createBlockerModel({ voxelRuns, palette }) {
  const grid = decodeVoxelRuns(voxelRuns);
  const element = <VoxelModel grid={grid} palette={palette} />;
  return { bounds: grid.getBounds(), element, grid };
}

function* createShaperModel({ nodes }, { canSkipCuts }) {
  const limitCode = yield* findExceededDisplayLimit(nodes);
  if (limitCode && !(canSkipCuts && limitCode === 'too_many_cut_triangles')) {
    throw new SceneError(
      'scene_too_complex',
      `nodes must be within the display limits, got ${limitCode}`,
    );
  }
  // This also caches the meshes that createDisplayParts would build in a single step.
  const uncutParts = yield* createUncutParts(nodes);
  const parts = limitCode ? uncutParts : yield* createDisplayParts(nodes);
  return {
    bounds: measureDisplayParts(parts),
    element: <SolidParts parts={parts} />,
  };
}

function createCharacterModel(scene) {
  const element = <CharacterModel character={scene} />;
  return { bounds: getCharacterBounds(scene), element };
}

function* createModuleModel(scene, options) {
  switch (scene.module) {
    case 'shaper':
      return yield* createShaperModel(scene, options);
    case 'character':
      return createCharacterModel(scene);
    default:
      return createBlockerModel(scene);
  }
}

/**
 * @param {boolean} [options.canSkipCuts] Draws the solids uncut if cutting would take too long.
 * @returns {Generator<number, DisplayModel>} for `runSteps`
 * @throws {SceneError} if the scene has nothing to draw, or too much
 */
export function* createDisplayModel(scene, { canSkipCuts = false } = {}) {
  const model = yield* createModuleModel(scene, { canSkipCuts });
  if (!model.bounds) {
    throw new SceneError(
      'scene_invalid',
      `${scene.module} scene must not be empty`,
    );
  }
  return model;
}
