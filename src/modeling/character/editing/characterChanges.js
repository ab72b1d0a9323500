import { COLOR_CHOICES, findPart, PART_CATALOG } from '../catalog';

/**
 * @typedef {object} Character The fields of a Character scene. It is never mutated.
 * @property {{ body: string, head: string, hair: string, outfit: string, accessories: string[] }} partIds
 * @property {{ skin: string, hair: string, outfit: string }} colors
 */

const ACCESSORY_PROBABILITY = 0.35;
const UNSLOTTED_ACCESSORY_PROBABILITY = 0.1;

export const getSlot = accessoryId =>
  findPart('accessories', accessoryId).slot ?? accessoryId;

export const isPartUnlocked = (part, level) => level >= (part.minLevel ?? 1);

export function hasPart({ partIds }, kind, partId) {
  return kind === 'accessories'
    ? partIds.accessories.includes(partId)
    : partIds[kind] === partId;
}

function replacePartIds(character, changes) {
  return { ...character, partIds: { ...character.partIds, ...changes } };
}

/** Returns `character` without the accessories whose slot is in `slots`. */
export function clearSlots(character, slots) {
  return replacePartIds(character, {
    accessories: character.partIds.accessories.filter(
      accessoryId => !slots.includes(getSlot(accessoryId)),
    ),
  });
}

/** Returns `character` with the part, which replaces the one of its kind or slot. */
export function applyPart(character, kind, partId) {
  if (kind !== 'accessories') {
    return replacePartIds(character, { [kind]: partId });
  }
  const { accessories } = clearSlots(character, [getSlot(partId)]).partIds;
  return replacePartIds(character, { accessories: [...accessories, partId] });
}

export function applyColor(character, kind, hex) {
  return { ...character, colors: { ...character.colors, [kind]: hex } };
}

/** Returns a character of parts that are unlocked at `level`. `random` returns [0, 1). */
export function createRandomCharacter(level, random = Math.random) {
  const pickItem = items => items[Math.floor(random() * items.length)];
  const listUnlockedIds = kind =>
    PART_CATALOG[kind]
      .filter(part => isPartUnlocked(part, level))
      .map(part => part.id);
  const accessoryIds = listUnlockedIds('accessories');
  const accessories = [...new Set(accessoryIds.map(getSlot))]
    .filter(
      slot =>
        random() <
        (accessoryIds.includes(slot)
          ? UNSLOTTED_ACCESSORY_PROBABILITY
          : ACCESSORY_PROBABILITY),
    )
    .map(slot => pickItem(accessoryIds.filter(id => getSlot(id) === slot)));
  return {
    partIds: {
      body: pickItem(listUnlockedIds('body')),
      head: pickItem(listUnlockedIds('head')),
      hair: pickItem(listUnlockedIds('hair')),
      outfit: pickItem(listUnlockedIds('outfit')),
      accessories,
    },
    colors: {
      skin: pickItem(COLOR_CHOICES.skin).hex,
      hair: pickItem(COLOR_CHOICES.hair).hex,
      outfit: pickItem(COLOR_CHOICES.outfit).hex,
    },
  };
}

/** Returns a string that is equal for two characters exactly when they look the same. */
export function getCharacterKey({ partIds, colors }) {
  const { body, head, hair, outfit, accessories } = partIds;
  const { skin, hair: hairColor, outfit: outfitColor } = colors;
  return [body, head, hair, outfit, skin, hairColor, outfitColor]
    .concat([...accessories].sort())
    .join();
}
