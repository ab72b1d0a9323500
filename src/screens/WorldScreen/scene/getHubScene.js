import {
  DEFAULT_HEROES,
  resolveHeroIndex,
} from '../../../components/viewport/hero/defaultHeroes';
import { buildHubScene, buildIsland } from './buildHubScene';

let island = null;
let cachedScene = null;
let cachedCharacter = null;

/** Builds the island once per app run, and the hero only when `heroIndex` changes. */
export function getHubScene(heroIndex) {
  const character = DEFAULT_HEROES[resolveHeroIndex(heroIndex)];
  if (character !== cachedCharacter) {
    island = island ?? buildIsland();
    cachedScene = buildHubScene(island, character);
    cachedCharacter = character;
  }
  return cachedScene;
}
