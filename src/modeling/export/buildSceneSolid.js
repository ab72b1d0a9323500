import { buildCharacterSolid } from '../character/buildCharacterSolid';
import { buildShaperSolid } from '../solid/buildShaperSolid';

const SOLID_BUILDERS = {
  character: buildCharacterSolid,
  shaper: scene => buildShaperSolid(scene.nodes),
};

/**
 * Builds the printable solid of a scene that is not made of voxels, at scale 1.
 * @returns {Generator<number, import('../solid/evaluateExpression').Solid>}
 */
export function buildSceneSolid(scene) {
  return SOLID_BUILDERS[scene.module](scene);
}
