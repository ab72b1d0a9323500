import { getCharacterBounds } from '../../modeling/character/measureCharacter';
import { SceneError } from '../../modeling/scene';
import { measurePositions, mergeBounds } from '../../modeling/solid/bounds';
import { createDisplayParts } from '../../modeling/solid/createDisplayParts';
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

const STEPS_BY_MODULE = {
  *blocker({ voxelRuns, palette }) {
    const grid = decodeVoxelRuns(voxelRuns);
    const element = <VoxelModel grid={grid} palette={palette} />;
    return { bounds: grid.getBounds(), element, grid };
  },

  *shaper({ nodes }) {
    const parts = yield* createDisplayParts(nodes);
    const bounds = mergeBounds(
      parts.map(({ mesh, matrix }) =>
        measurePositions(mesh.positions, matrix.elements),
      ),
    );
    return { bounds, element: <SolidParts parts={parts} /> };
  },

  *character(scene) {
    const element = <CharacterModel character={scene} isAnimated={false} />;
    return { bounds: getCharacterBounds(scene), element };
  },
};

/**
 * @returns {Generator<number, DisplayModel>} for `runSteps`
 * @throws {SceneError} if the scene has nothing to draw
 */
export function* createDisplayModel(scene) {
  const model = yield* STEPS_BY_MODULE[scene.module](scene);
  if (!model.bounds) {
    throw new SceneError(
      'scene_invalid',
      `${scene.module} scene must not be empty`,
    );
  }
  return model;
}
