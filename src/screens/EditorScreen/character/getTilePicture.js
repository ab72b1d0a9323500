import {
  applyPart,
  clearSlots,
  getSlot,
} from '../../../modeling/character/editing/characterChanges';

/** The crop of each kind's tiles, and the slots whose accessories would hide the part. */
const PICTURES_BY_KIND = {
  body: { crop: 'figure', hiddenSlots: ['head', 'back', 'hand'] },
  head: { crop: 'face', hiddenSlots: ['head', 'eyes', 'hand'] },
  hair: { crop: 'head', hiddenSlots: ['head', 'back', 'hand'] },
  outfit: { crop: 'outfit', hiddenSlots: ['back', 'hand'] },
  accessories: { hiddenSlots: ['head', 'eyes', 'back', 'hand'] },
};
const CROPS_BY_SLOT = {
  eyes: 'face',
  head: 'hat',
  hearingAid: 'portrait',
  wheelchair: 'figure',
  back: 'figure',
  hand: 'figure',
};

/** Returns `CharacterPicture`'s props for a tile: the user's own character, with that part. */
export function getTilePicture(character, kind, partId) {
  const { crop, hiddenSlots } = PICTURES_BY_KIND[kind];
  return {
    character: applyPart(clearSlots(character, hiddenSlots), kind, partId),
    crop: crop ?? CROPS_BY_SLOT[getSlot(partId)],
  };
}
