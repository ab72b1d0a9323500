import { getSlot } from '../../modeling/character/editing/characterChanges';
import { findPart } from '../../modeling/character/catalog';

/**
 * The parts that are rendered into one picture, or into a front and a back picture.
 *
 * @typedef {object} HeroLayer
 * @property {string} name Unique to the shapes that the layer shows.
 * @property {'body' | 'head' | 'hair' | 'accessories'} kind
 * @property {string} [partId] Set for an accessory.
 * @property {boolean} isOnHead Its position is relative to the head, and not to the feet.
 */

const HEAD_SLOTS = ['eyes', 'hearingAid', 'head'];

/** Identifies where the head, back and hands are. A wheelchair is part of the body's layer. */
export function getStanceName({ body, accessories }) {
  return accessories.includes('wheelchair') ? `${body}-seated` : body;
}

function listAccessoryLayers(partIds, slot) {
  const isOnHead = HEAD_SLOTS.includes(slot);
  const variant = isOnHead ? partIds.hair : getStanceName(partIds);
  return partIds.accessories
    .filter(partId => getSlot(partId) === slot)
    .map(partId => ({
      name: slot === 'eyes' ? partId : `${partId}-${variant}`,
      kind: 'accessories',
      partId,
      isOnHead,
    }));
}

/** @returns {HeroLayer[]} the layers of a character, from the bottom up */
export function listHeroLayers(partIds) {
  const isHairCovered = partIds.accessories.some(
    partId => findPart('accessories', partId).coversHair,
  );
  return [
    {
      name: `body-${getStanceName(partIds)}-${partIds.outfit}`,
      kind: 'body',
      isOnHead: false,
    },
    ...listAccessoryLayers(partIds, 'back'),
    { name: `head-${partIds.head}`, kind: 'head', isOnHead: true },
    {
      name: `hair-${partIds.hair}${isHairCovered ? '-covered' : ''}`,
      kind: 'hair',
      isOnHead: true,
    },
    ...HEAD_SLOTS.flatMap(slot => listAccessoryLayers(partIds, slot)),
    ...listAccessoryLayers(partIds, 'hand'),
  ];
}
