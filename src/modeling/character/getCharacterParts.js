import { findPart } from './catalog';
import { ACCESSORIES } from './parts/accessories';
import { BODIES } from './parts/bodies';
import { HAIRSTYLES } from './parts/hair';
import { HEADS } from './parts/heads';
import { OUTFITS } from './parts/outfits';

const PARTS_BY_KIND = {
  body: BODIES,
  head: HEADS,
  hair: HAIRSTYLES,
  outfit: OUTFITS,
  accessories: ACCESSORIES,
};

function getPart(kind, partId) {
  const parts = PARTS_BY_KIND[kind];
  if (!parts[partId]) {
    throw new RangeError(
      `partIds.${kind} must be one of [${Object.keys(parts)}], got ${partId}`,
    );
  }
  return { ...findPart(kind, partId), ...parts[partId] };
}

/** Returns each part's catalogue entry merged with its shapes, in the structure of `partIds`. */
export function getCharacterParts(partIds) {
  return {
    body: getPart('body', partIds.body),
    head: getPart('head', partIds.head),
    hair: getPart('hair', partIds.hair),
    outfit: getPart('outfit', partIds.outfit),
    accessories: partIds.accessories.map(partId =>
      getPart('accessories', partId),
    ),
  };
}
