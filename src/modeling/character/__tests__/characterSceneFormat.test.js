import { createCharacterScene } from '../../../../dev/modeling/sampleCharacters';
import { parseScene, serializeScene } from '../../scene';

test('a character with an accessory in every slot survives a round trip', () => {
  const scene = createCharacterScene({
    accessories: [
      'glasses',
      'hearingAid',
      'wheelchair',
      'crown',
      'cape',
      'wand',
    ],
  });
  expect(parseScene(serializeScene(scene))).toEqual(scene);
});

test.each([
  [{ hair: 'mohawk' }, /partIds\.hair must be one of/],
  [{ body: undefined }, /partIds\.body must be one of/],
  [{ accessories: 'cap' }, /partIds\.accessories must be an array/],
  [{ accessories: ['cap', 'sword'] }, /partIds\.accessories\[1\]/],
  [{ accessories: ['cap', 'crown'] }, /one per slot/],
  [{ accessories: ['wheelchair', 'wheelchair'] }, /unique/],
])('partIds with %j is refused', (partIds, expectedMessage) => {
  expect(() => serializeScene(createCharacterScene(partIds))).toThrow(
    expectedMessage,
  );
});

test.each([
  [{ partIds: null }, /partIds must be an object/],
  [{ colors: [] }, /colors must be an object/],
  [{ colors: { skin: 'red' } }, /colors\.skin must be a #RRGGBB colour/],
])('a scene with %j is refused', (fields, expectedMessage) => {
  expect(() =>
    serializeScene({ ...createCharacterScene(), ...fields }),
  ).toThrow(expectedMessage);
});
