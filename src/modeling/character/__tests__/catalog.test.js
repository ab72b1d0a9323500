import serverParts from '../../../../server/shapeshore/scenes/character_parts.json';
import { findPart, PART_CATALOG } from '../catalog';

test('the server validates against the same part ids and slots', () => {
  const { accessories, ...singleParts } = PART_CATALOG;
  expect(serverParts).toEqual({
    ...Object.fromEntries(
      Object.entries(singleParts).map(([kind, parts]) => [
        kind,
        parts.map(part => part.id),
      ]),
    ),
    accessories: Object.fromEntries(
      accessories.map(({ id, slot }) => [id, slot ?? null]),
    ),
  });
});

test.each([
  ['accessories', 'glasses'],
  ['accessories', 'hearingAid'],
  ['accessories', 'wheelchair'],
  ['hair', 'headscarf'],
  ['hair', 'patka'],
])('%s %s has no level lock', (kind, partId) => {
  expect(findPart(kind, partId)).not.toHaveProperty('minLevel');
});
