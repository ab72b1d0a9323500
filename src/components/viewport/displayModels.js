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

function createBlockerModel({ voxelRuns, palette }) {
  const grid = decodeVoxelRuns(voxelRuns);
  const element = <VoxelModel grid={grid} palette={palette} />;
  return { bounds: grid.getBounds(), element, grid };
}

function* createShaperModel({ nodes }) {
  const parts = yield* createDisplayParts(nodes);
  const bounds = mergeBounds(
    parts.map(({ mesh, matrix }) =>
      measurePositions(mesh.positions, matrix.elements),
    ),
  );
  return { bounds, element: <SolidParts parts={parts} /> };
}

function createCharacterModel(scene) {
  const element = <CharacterModel character={scene} />;
  return { bounds: getCharacterBounds(scene), element };
}

function* createModuleModel(scene) {
  switch (scene.module) {
    case 'shaper':
      return yield* createShaperModel(scene);
    case 'character':
      return createCharacterModel(scene);
    default:
      return createBlockerModel(scene);
  }
}

/**
 * @returns {Generator<number, DisplayModel>} for `runSteps`
 * @throws {SceneError} if the scene has nothing to draw
 */
export function* createDisplayModel(scene) {
  const model = yield* createModuleModel(scene);
  if (!model.bounds) {
    throw new SceneError(
      'scene_invalid',
      `${scene.module} scene must not be empty`,
    );
  }
  return model;
}
