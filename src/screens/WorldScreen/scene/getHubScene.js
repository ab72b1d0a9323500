import { getDecorationIds } from '../../../config/levelRewards';
import { getCharacterKey } from '../../../modeling/character/editing/characterChanges';
import { buildHubScene, buildIsland } from './buildHubScene';
import { buildDecorations } from './decorations';

let island = null;
let cachedScene = null;
let cachedKey = null;

/** Builds the island once per app run, and the rest when the hero or the decorations change. */
export function getHubScene(character, level = 1) {
  const decorationIds = getDecorationIds(level);
  const key = `${getCharacterKey(character)}:${decorationIds}`;
  if (key !== cachedKey) {
    island = island ?? buildIsland();
    cachedScene = buildHubScene(
      [island, buildDecorations(decorationIds)],
      character,
    );
    cachedKey = key;
  }
  return cachedScene;
}
