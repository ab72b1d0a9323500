import {
  DEFAULT_HEROES,
  resolveHeroIndex,
} from '../../../components/viewport/hero/defaultHeroes';
import { getDecorationIds } from '../../../config/levelRewards';
import { buildHubScene, buildIsland } from './buildHubScene';
import { buildDecorations } from './decorations';

let island = null;
let cachedScene = null;
let cachedKey = null;

/** Builds the island once per app run, and the rest when the hero or the decorations change. */
export function getHubScene(heroIndex, level = 1) {
  const resolvedIndex = resolveHeroIndex(heroIndex);
  const decorationIds = getDecorationIds(level);
  const key = `${resolvedIndex}:${decorationIds}`;
  if (key !== cachedKey) {
    island = island ?? buildIsland();
    cachedScene = buildHubScene(
      [island, buildDecorations(decorationIds)],
      DEFAULT_HEROES[resolvedIndex],
    );
    cachedKey = key;
  }
  return cachedScene;
}
