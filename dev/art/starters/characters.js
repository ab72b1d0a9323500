import { createCharacterScene } from '../createCharacterScene';

/** The scene of each Character starter design, by slug. */
export const CHARACTER_STARTER_SCENES = {
  'star-wizard': createCharacterScene(
    {
      body: 'standard',
      head: 'starry',
      hair: 'long',
      outfit: 'tunic',
      accessories: ['wizardHat', 'wand', 'cape'],
    },
    { skin: 'tone4', hair: 'pink', outfit: 'violet' },
  ),
  'pirate-captain': createCharacterScene(
    {
      body: 'strong',
      head: 'wink',
      hair: 'locs',
      outfit: 'tunic',
      accessories: ['pirateHat', 'hearingAid'],
    },
    { skin: 'tone9', hair: 'black', outfit: 'red' },
  ),
  'rocket-racer': createCharacterScene(
    {
      body: 'standard',
      head: 'determined',
      hair: 'spikes',
      outfit: 'spacesuit',
      accessories: ['wheelchair', 'goggles'],
    },
    { skin: 'tone2', hair: 'blue', outfit: 'orange' },
  ),
  'garden-fairy': createCharacterScene(
    {
      body: 'small',
      head: 'laughing',
      hair: 'puffs',
      outfit: 'pinafore',
      accessories: ['wings', 'flower', 'wand'],
    },
    { skin: 'tone7', hair: 'darkBrown', outfit: 'lime' },
  ),
};
