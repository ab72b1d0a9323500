import { listHeroLayers } from '../../../src/components/hero/heroLayers';
import { PART_CATALOG } from '../../../src/modeling/character/catalog';
import { characterSceneFormat } from '../../../src/modeling/character/characterSceneFormat';

const listIds = kind => PART_CATALOG[kind].map(part => part.id);

function listSamplePartIds() {
  const { partIds } = characterSceneFormat.createEmptyFields();
  const accessoryIds = listIds('accessories').filter(id => id !== 'wheelchair');
  const stances = listIds('body').flatMap(body => [
    { ...partIds, body },
    { ...partIds, body, accessories: ['wheelchair'] },
  ]);
  const hairstyles = listIds('hair').map(hair => ({ ...partIds, hair }));
  return [
    ...listIds('head').map(head => ({ ...partIds, head })),
    ...hairstyles,
    ...stances.flatMap(stance =>
      listIds('outfit').map(outfit => ({ ...stance, outfit })),
    ),
    ...[...hairstyles, ...stances].flatMap(sample =>
      accessoryIds.map(id => ({
        ...sample,
        accessories: [...sample.accessories, id],
      })),
    ),
  ];
}

/** Returns every layer that a character can have, each with the `partIds` of one that has it. */
export function listLayerSamples() {
  const samplesByName = new Map();
  for (const partIds of listSamplePartIds()) {
    for (const layer of listHeroLayers(partIds)) {
      if (!samplesByName.has(layer.name)) {
        samplesByName.set(layer.name, { ...layer, partIds });
      }
    }
  }
  return [...samplesByName.values()];
}
