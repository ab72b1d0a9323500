import { concatenateSurfaces } from '../solid/surfaces';
import { unionMeshes } from '../solid/unionMeshes';
import { listPrintShapes } from './listPrintShapes';

/** The print check and the export that follows it share one union. */
let lastResult = { key: null, solid: null };

/** Overlapping curls enclose specks of air, which would trap resin or show as extra parts. */
function fillCavities(solid) {
  const shells = solid.shells.filter(({ volume }) => volume > 0);
  return {
    ...solid,
    ...concatenateSurfaces(shells),
    shells,
    volume: shells.reduce((sum, { volume }) => sum + volume, 0),
  };
}

/**
 * Joins a character and its base into one solid, in scene millimetres at scale 1.
 * @returns {Generator<number, import('../solid/evaluateExpression').Solid>}
 */
export function* buildCharacterSolid(character) {
  const key = JSON.stringify(character.partIds);
  if (key !== lastResult.key) {
    const solid = yield* unionMeshes(listPrintShapes(character));
    lastResult = { key, solid: fillCavities(solid) };
  }
  return lastResult.solid;
}
