import { COLOR_CHOICES } from '../../src/modeling/character/catalog';
import { createEmptyScene } from '../../src/modeling/scene';

/** Returns a Character scene. `colorIds` are the ids of the editor's swatches. */
export function createCharacterScene(partIds, colorIds) {
  const colors = Object.entries(colorIds).map(([kind, colorId]) => [
    kind,
    COLOR_CHOICES[kind].find(({ id }) => id === colorId).hex,
  ]);
  return {
    ...createEmptyScene('character'),
    partIds,
    colors: Object.fromEntries(colors),
  };
}
