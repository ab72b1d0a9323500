import { Image } from 'react-native';
import { images } from '../../../assets';
import { CharacterPicture } from '../../../components/hero/CharacterPicture';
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
  accessories: { hiddenSlots: ['head', 'eyes', 'back', 'hand', 'wheelchair'] },
};
const CROPS_BY_SLOT = { eyes: 'face', head: 'hat' };

/** Shows `character` with the part, or the part alone if a front view would hide it. */
export function PartPicture({ character, kind, partId, size }) {
  const source = kind === 'accessories' && images.accessoryTiles[partId];
  if (source) {
    return <Image source={source} style={{ width: size, height: size }} />;
  }
  const { crop, hiddenSlots } = PICTURES_BY_KIND[kind];
  return (
    <CharacterPicture
      character={applyPart(clearSlots(character, hiddenSlots), kind, partId)}
      crop={crop ?? CROPS_BY_SLOT[getSlot(partId)] ?? 'outfit'}
      size={size}
    />
  );
}
