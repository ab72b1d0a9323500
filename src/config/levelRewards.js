import { PART_CATALOG } from '../modeling/character/catalog';
import { TOOL_UNLOCKS } from './toolUnlocks';

/**
 * @typedef {object} LevelReward
 * @property {number} level
 * @property {'title' | 'decoration' | 'tool' | 'accessory'} type
 * @property {string} id key into `strings.rewards` and `images.rewards`
 * @property {string} [module] tools only: the design module whose editor has the tool
 */

const TOOL_MODULES = {
  mirror: 'blocker',
  subtract: 'shaper',
  boxFill: 'blocker',
};

const TOOL_REWARDS = TOOL_UNLOCKS.map(({ toolId, minLevel }) => ({
  level: minLevel,
  type: 'tool',
  id: toolId,
  module: TOOL_MODULES[toolId],
}));

const COSMETIC_REWARDS = [
  { level: 1, type: 'title', id: 'newMaker' },
  { level: 2, type: 'decoration', id: 'puppy' },
  { level: 3, type: 'decoration', id: 'rainbow' },
  { level: 4, type: 'title', id: 'blockBuilder' },
  { level: 7, type: 'decoration', id: 'dolphin' },
  { level: 9, type: 'decoration', id: 'rocket' },
  { level: 10, type: 'decoration', id: 'dragon' },
  { level: 11, type: 'decoration', id: 'fountain' },
  { level: 12, type: 'title', id: 'cleverInventor' },
  { level: 13, type: 'decoration', id: 'submarine' },
  { level: 14, type: 'decoration', id: 'ferrisWheel' },
  { level: 15, type: 'title', id: 'aceEngineer' },
  { level: 16, type: 'decoration', id: 'penguin' },
  { level: 17, type: 'decoration', id: 'flyingSaucer' },
  { level: 18, type: 'title', id: 'designWizard' },
  { level: 19, type: 'decoration', id: 'dinosaur' },
  { level: 20, type: 'title', id: 'islandLegend' },
];

/** @type {LevelReward[]} one for each of the levels 1 to 20, in ascending order */
export const LEVEL_REWARDS = [...COSMETIC_REWARDS, ...TOOL_REWARDS].sort(
  (first, second) => first.level - second.level,
);

/** @type {LevelReward[]} the Character accessories that some levels give as a second reward */
export const BONUS_REWARDS = PART_CATALOG.accessories
  .filter(({ minLevel }) => minLevel)
  .map(({ id, minLevel }) => ({ level: minLevel, type: 'accessory', id }));

/** Returns the rewards, bonuses last, above `fromLevel`, up to and including `toLevel`. */
export function getRewardsBetween(fromLevel, toLevel) {
  return [...LEVEL_REWARDS, ...BONUS_REWARDS].filter(
    ({ level }) => level > fromLevel && level <= toLevel,
  );
}

function getEarnedIds(type, level) {
  return getRewardsBetween(0, level)
    .filter(reward => reward.type === type)
    .map(reward => reward.id);
}

/** Returns the highest title earned at `level`. */
export function getTitleId(level) {
  return getEarnedIds('title', level).pop();
}

export function getDecorationIds(level) {
  return getEarnedIds('decoration', level);
}

/** Returns the total XP at which `level` starts. */
export function getXpAtLevel(level) {
  return 50 * level * (level - 1);
}
