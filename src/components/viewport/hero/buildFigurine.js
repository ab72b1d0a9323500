import { Group } from 'three';
import {
  addBase,
  FIGURE_TRANSFORM,
} from '../../../modeling/character/figurine';
import { buildMesh } from '../shapes/ShapeBatch';
import { buildHero } from './buildHero';

/** Fine enough for a character that fills the screen. */
const CLOSE_UP_DETAIL = 2;

/** Returns the `root` of a character on its base, in millimetres, and the `hero` to pose. */
export function buildFigurine(character, { detail = CLOSE_UP_DETAIL } = {}) {
  const hero = buildHero(character, { detail });
  hero.root.position.fromArray(FIGURE_TRANSFORM.position);
  hero.root.scale.setScalar(FIGURE_TRANSFORM.scale);
  return {
    root: new Group().add(buildMesh(addBase, { detail }), hero.root),
    hero,
  };
}
