/**
 * The default heroes, indexed by a user's `defaultHeroIndex`. Each has the `partIds`
 * and `colors` of a Character scene.
 */
export const DEFAULT_HEROES = [
  {
    partIds: {
      body: 'standard',
      head: 'lashes',
      hair: 'puffs',
      outfit: 'hoodie',
      accessories: [],
    },
    colors: { skin: '#B9774A', hair: '#35213F', outfit: '#FF8433' },
  },
  {
    partIds: {
      body: 'standard',
      head: 'freckles',
      hair: 'swept',
      outfit: 'dungarees',
      accessories: ['glasses'],
    },
    colors: { skin: '#FFD2B0', hair: '#E8692A', outfit: '#1FB39E' },
  },
  {
    partIds: {
      body: 'standard',
      head: 'lashes',
      hair: 'headscarf',
      outfit: 'tunic',
      accessories: ['flower'],
    },
    colors: { skin: '#DDA271', hair: '#8E62E8', outfit: '#FFC933' },
  },
  {
    partIds: {
      body: 'standard',
      head: 'plain',
      hair: 'curls',
      outfit: 'spacesuit',
      accessories: ['headphones'],
    },
    colors: { skin: '#935B38', hair: '#271B2E', outfit: '#F4474F' },
  },
  {
    partIds: {
      body: 'standard',
      head: 'lashes',
      hair: 'bob',
      outfit: 'pinafore',
      accessories: ['catEars'],
    },
    colors: { skin: '#F9D0A4', hair: '#2B2C55', outfit: '#FF6FAE' },
  },
  {
    partIds: {
      body: 'standard',
      head: 'plain',
      hair: 'spikes',
      outfit: 'superhero',
      accessories: ['goggles', 'cape'],
    },
    colors: { skin: '#E3AC7E', hair: '#6B3D22', outfit: '#2B7DE9' },
  },
];

/** Maps an index that this version has no hero for, or a missing one, to hero 0. */
export function resolveHeroIndex(heroIndex) {
  return DEFAULT_HEROES[heroIndex] ? heroIndex : 0;
}
