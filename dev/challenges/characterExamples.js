import { createCharacterScene } from '../art/createCharacterScene';

/** Each Character template's solution, which is also its illustration. */
export const CHARACTER_EXAMPLES_BY_SLUG = {
  'space-explorer': createCharacterScene(
    {
      body: 'standard',
      head: 'starry',
      hair: 'puffs',
      outfit: 'spacesuit',
      accessories: ['backpack'],
    },
    { skin: 'tone8', hair: 'black', outfit: 'orange' },
  ),
  'team-mascot': createCharacterScene(
    {
      body: 'standard',
      head: 'laughing',
      hair: 'spikes',
      outfit: 'footballKit',
      accessories: ['cap'],
    },
    { skin: 'tone10', hair: 'black', outfit: 'green' },
  ),
  'bedtime-superhero': createCharacterScene(
    {
      body: 'strong',
      head: 'determined',
      hair: 'curls',
      outfit: 'superhero',
      accessories: ['cape'],
    },
    { skin: 'tone9', hair: 'black', outfit: 'red' },
  ),
  'young-scientist': createCharacterScene(
    {
      body: 'standard',
      head: 'lashes',
      hair: 'headscarf',
      outfit: 'labCoat',
      accessories: ['glasses'],
    },
    { skin: 'tone6', hair: 'violet', outfit: 'teal' },
  ),
  'dinosaur-guide': createCharacterScene(
    {
      body: 'round',
      head: 'laughing',
      hair: 'bob',
      outfit: 'dinosaur',
      accessories: ['backpack'],
    },
    { skin: 'tone2', hair: 'auburn', outfit: 'lime' },
  ),
  'art-club-helper': createCharacterScene(
    {
      body: 'standard',
      head: 'freckles',
      hair: 'plaits',
      outfit: 'dungarees',
      accessories: ['paintbrush', 'flower'],
    },
    { skin: 'tone1', hair: 'ginger', outfit: 'yellow' },
  ),
  'storybook-magician': createCharacterScene(
    {
      body: 'standard',
      head: 'wink',
      hair: 'long',
      outfit: 'tunic',
      accessories: ['wand', 'cape', 'glasses'],
    },
    { skin: 'tone5', hair: 'silver', outfit: 'violet' },
  ),
  'woodland-explorer': createCharacterScene(
    {
      body: 'standard',
      head: 'plain',
      hair: 'patka',
      outfit: 'dungarees',
      accessories: ['backpack', 'sunglasses'],
    },
    { skin: 'tone6', hair: 'navy', outfit: 'orange' },
  ),
  'gentle-giant': createCharacterScene(
    {
      body: 'tall',
      head: 'determined',
      hair: 'afro',
      outfit: 'knight',
      accessories: ['cape', 'flower'],
    },
    { skin: 'tone2', hair: 'ginger', outfit: 'blue' },
  ),
  'sports-star': createCharacterScene(
    {
      body: 'strong',
      head: 'laughing',
      hair: 'ponytail',
      outfit: 'footballKit',
      accessories: ['wheelchair', 'headphones', 'sunglasses'],
    },
    { skin: 'tone7', hair: 'black', outfit: 'red' },
  ),
};
