import { findPart } from '../../modeling/character/catalog';
import {
  DEFAULT_HEROES,
  resolveHeroIndex,
} from '../viewport/hero/defaultHeroes';

function hasKnownParts({ partIds }) {
  return (
    ['body', 'head', 'hair', 'outfit'].every(kind =>
      findPart(kind, partIds[kind]),
    ) && partIds.accessories.every(partId => findPart('accessories', partId))
  );
}

/** Returns `hero`, or the default hero if it is null or has a part from a newer app version. */
export function resolveHero(hero, defaultHeroIndex) {
  return hero && hasKnownParts(hero)
    ? hero
    : DEFAULT_HEROES[resolveHeroIndex(defaultHeroIndex)];
}
