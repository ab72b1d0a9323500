import { PART_CATALOG } from '../../src/modeling/character/catalog';
import { CharacterRig } from '../../src/modeling/character/CharacterRig';
import { getCharacterParts } from '../../src/modeling/character/getCharacterParts';
import { createEmptyScene } from '../../src/modeling/scene';

export function createCharacterScene(partIds) {
  const scene = createEmptyScene('character');
  return { ...scene, partIds: { ...scene.partIds, ...partIds } };
}

/** Lists the ids of the accessories that exclude each other, slot by slot. */
export function listAccessoryGroups() {
  const groups = {};
  PART_CATALOG.accessories.forEach(({ id, slot = id }) => {
    groups[slot] = [...(groups[slot] ?? []), id];
  });
  return Object.values(groups);
}

/** Returns `{ name, scene }` for as few characters as use every part: one for each hairstyle. */
export function listCharacterSamples() {
  return PART_CATALOG.hair.map((hair, index) => {
    const pickId = kind =>
      PART_CATALOG[kind][index % PART_CATALOG[kind].length].id;
    const partIds = {
      body: pickId('body'),
      head: pickId('head'),
      hair: hair.id,
      outfit: pickId('outfit'),
      // Each slot is empty once per cycle, which shows the parts that its accessories hide.
      accessories: listAccessoryGroups().flatMap(
        partIdsInSlot =>
          partIdsInSlot[index % (partIdsInSlot.length + 1)] ?? [],
      ),
    };
    return {
      name: Object.values(partIds).flat().join(' '),
      scene: createCharacterScene(partIds),
    };
  });
}

function countTriangles(partIds) {
  const { colors } = createEmptyScene('character');
  return new CharacterRig(getCharacterParts(partIds), colors).countTriangles(1);
}

function pickHeaviest(candidates) {
  return candidates.reduce((heaviest, partIds) =>
    countTriangles(partIds) > countTriangles(heaviest) ? partIds : heaviest,
  );
}

/** Picks the part with the most triangles for each kind and each slot in turn. */
export function createHeaviestCharacter() {
  const bareParts = ['body', 'head', 'hair', 'outfit'].reduce(
    (partIds, kind) =>
      pickHeaviest(
        PART_CATALOG[kind].map(({ id }) => ({ ...partIds, [kind]: id })),
      ),
    createEmptyScene('character').partIds,
  );
  return createCharacterScene(
    listAccessoryGroups().reduce(
      (partIds, group) =>
        pickHeaviest(
          group.map(id => ({
            ...partIds,
            accessories: [...partIds.accessories, id],
          })),
        ),
      bareParts,
    ),
  );
}
