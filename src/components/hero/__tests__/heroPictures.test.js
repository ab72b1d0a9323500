import { existsSync } from 'node:fs';
import path from 'node:path';

import { listLayerSamples } from '../../../../dev/art/heroLayers/listLayerSamples';
import manifest from '../../../assets/heroes/manifest.json';
import { HERO_IMAGE_LOADERS } from '../../../assets/heroes/sources';
import { DEFAULT_HEROES } from '../../viewport/hero/defaultHeroes';
import { listHeroImages } from '../listHeroImages';
import { resolveHero } from '../resolveHero';

const LAYER_DIRECTORY = path.join(__dirname, '../../../assets/heroes/layers');
const [HERO] = DEFAULT_HEROES;

const createHero = partIds => ({
  ...HERO,
  partIds: { ...HERO.partIds, ...partIds },
});

test('every part of the catalogue has been rendered', () => {
  const missingNames = listLayerSamples()
    .map(({ name }) => name)
    .filter(name => !name.startsWith('hair-bald'))
    .filter(
      name =>
        !manifest.pictures[`${name}-front`] &&
        !manifest.pictures[`${name}-back`],
    );
  expect(missingNames).toEqual([]);
});

test('every image of the manifest has a loader and a file', () => {
  const imageNames = Object.entries(manifest.pictures).flatMap(
    ([name, { tints }]) => [...tints, 'shade'].map(plane => `${name}-${plane}`),
  );
  expect(Object.keys(HERO_IMAGE_LOADERS)).toEqual(imageNames);
  expect(
    imageNames.filter(
      name => !existsSync(path.join(LAYER_DIRECTORY, `${name}.png`)),
    ),
  ).toEqual([]);
});

test("masks take the character's colours, and shade images take none", () => {
  const tintsByName = Object.fromEntries(
    listHeroImages(HERO).map(image => [image.name, image.tintColor]),
  );
  expect(tintsByName).toMatchObject({
    'body-standard-hoodie-front-outfit': HERO.colors.outfit,
    'head-lashes-front-skin': HERO.colors.skin,
    'hair-puffs-front-hair': HERO.colors.hair,
    'hair-puffs-front-shade': undefined,
  });
});

test('long hair is drawn behind the body and in front of the head', () => {
  const pictureNames = listHeroImages(createHero({ hair: 'long' }))
    .map(image => image.name)
    .filter(name => name.endsWith('-shade'));
  expect(pictureNames).toEqual([
    'hair-long-back-shade',
    'body-standard-hoodie-front-shade',
    'head-lashes-front-shade',
    'hair-long-front-shade',
  ]);
});

test('a hero with a part from a newer version falls back to the default', () => {
  const hero = createHero({ accessories: ['monocle'] });
  expect(resolveHero(hero, 2)).toBe(DEFAULT_HEROES[2]);
});

test('an unknown default index falls back to the first hero', () => {
  expect(resolveHero(null, 99)).toBe(DEFAULT_HEROES[0]);
});
