/**
 * @typedef {object} CatalogPart
 * @property {string} id stored in scene files, so it is permanent
 * @property {number} [minLevel] the level from which the editor offers the part
 * @property {'eyes' | 'head' | 'back' | 'hand'} [slot] a character wears one accessory per slot
 * @property {boolean} [coversHair] the hairstyle is drawn without its top
 */

const toParts = partIds => partIds.map(id => ({ id }));

/** @type {Record<'body' | 'head' | 'hair' | 'outfit' | 'accessories', CatalogPart[]>} */
export const PART_CATALOG = {
  body: toParts(['standard', 'small', 'tall', 'round', 'strong']),
  head: toParts([
    'plain',
    'lashes',
    'freckles',
    'wink',
    'laughing',
    'determined',
    'starry',
    'whiskers',
  ]),
  hair: toParts([
    'swept',
    'puffs',
    'curls',
    'bob',
    'spikes',
    'ponytail',
    'afro',
    'long',
    'plaits',
    'locs',
    'buzz',
    'headscarf',
    'patka',
    'bald',
  ]),
  outfit: toParts([
    'hoodie',
    'dungarees',
    'tunic',
    'pinafore',
    'spacesuit',
    'superhero',
    'footballKit',
    'labCoat',
    'knight',
    'dinosaur',
  ]),
  accessories: [
    { id: 'glasses', slot: 'eyes' },
    { id: 'sunglasses', slot: 'eyes' },
    { id: 'hearingAid' },
    { id: 'wheelchair' },
    { id: 'cap', slot: 'head', coversHair: true },
    { id: 'headphones', slot: 'head' },
    { id: 'catEars', slot: 'head' },
    { id: 'goggles', slot: 'head' },
    { id: 'flower', slot: 'head' },
    { id: 'cape', slot: 'back' },
    { id: 'backpack', slot: 'back' },
    { id: 'wand', slot: 'hand' },
    { id: 'paintbrush', slot: 'hand' },
    { id: 'pirateHat', slot: 'head', coversHair: true, minLevel: 2 },
    { id: 'wings', slot: 'back', minLevel: 4 },
    { id: 'wizardHat', slot: 'head', coversHair: true, minLevel: 7 },
    { id: 'jetpack', slot: 'back', minLevel: 9 },
    { id: 'crown', slot: 'head', coversHair: true, minLevel: 12 },
  ],
};

const toChoices = hexById =>
  Object.entries(hexById).map(([id, hex]) => ({ id, hex }));

/** The editor's swatches. A scene may hold any colour. The headscarf and the patka take `hair`. */
export const COLOR_CHOICES = {
  skin: toChoices({
    tone1: '#FFDFC4',
    tone2: '#FFD2B0',
    tone3: '#F9D0A4',
    tone4: '#E3AC7E',
    tone5: '#DDA271',
    tone6: '#C98D5A',
    tone7: '#B9774A',
    tone8: '#935B38',
    tone9: '#77472C',
    tone10: '#5C3724',
  }),
  hair: toChoices({
    black: '#271B2E',
    darkBrown: '#45291F',
    brown: '#6B3D22',
    auburn: '#A5432A',
    ginger: '#E8692A',
    blond: '#F2B63D',
    silver: '#D5D9EA',
    pink: '#FF6FAE',
    violet: '#8E62E8',
    blue: '#2B7DE9',
    navy: '#2B2C55',
    teal: '#1FB39E',
  }),
  outfit: toChoices({
    red: '#F4474F',
    orange: '#FF8433',
    yellow: '#FFC933',
    lime: '#8FD13F',
    green: '#2FB36B',
    teal: '#1FB39E',
    sky: '#5BBEF7',
    blue: '#2B7DE9',
    violet: '#8E62E8',
    pink: '#FF6FAE',
    navy: '#353B6B',
    silver: '#D5D9EA',
  }),
};

/** @returns {CatalogPart | undefined} */
export function findPart(kind, partId) {
  return PART_CATALOG[kind].find(part => part.id === partId);
}
