import { Vector3 } from 'three';
import { buildHero } from '../../../src/components/viewport/hero/buildHero';
import { DEFAULT_HEROES } from '../../../src/components/viewport/hero/defaultHeroes';
import {
  applyHeroPose,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { createSoftDiscs } from '../../../src/components/viewport/shapes/createSoftDiscs';
import { frameObject, STILL_DETAIL } from '../frameObject';

const DIRECTORY = 'src/assets/heroes';

// Fixed frames keep every hero at the same scale.
const FULL_LENGTH_POINTS = [
  new Vector3(-1.25, -0.25, 0),
  new Vector3(1.25, 3.4, 0),
];
const PORTRAIT_POINTS = [new Vector3(-1.15, 1, 0), new Vector3(1.15, 3.3, 0)];

function buildFullLength(character, size) {
  const hero = buildHero(character, { detail: STILL_DETAIL });
  applyHeroPose(hero, WAVING_POSE);
  hero.root.add(
    createSoftDiscs([{ position: [0, 0, 0], radius: 0.95, opacity: 0.16 }], {
      detail: STILL_DETAIL,
    }),
  );
  return frameObject(hero.root, size, {
    direction: [-0.16, 0.17, 1],
    points: FULL_LENGTH_POINTS,
  });
}

function buildPortrait(character, size) {
  const { root } = buildHero(character, { detail: STILL_DETAIL });
  return frameObject(root, size, {
    direction: [-0.2, 0.08, 1],
    fill: 1,
    points: PORTRAIT_POINTS,
  });
}

export const HERO_ARTWORKS = DEFAULT_HEROES.flatMap((character, index) => [
  {
    name: `hero-${index}`,
    directory: DIRECTORY,
    width: 440,
    height: 600,
    build: size => buildFullLength(character, size),
  },
  {
    name: `hero-${index}-portrait`,
    directory: DIRECTORY,
    width: 288,
    height: 288,
    build: size => buildPortrait(character, size),
  },
]);
