import { createEmptyScene, serializeScene } from '../../../scene';
import { findPart } from '../../catalog';
import { createRandomCharacter } from '../characterChanges';
import { CharacterDocument } from '../CharacterDocument';

const createDocument = fields =>
  new CharacterDocument({ ...createEmptyScene('character'), ...fields });

function chooseAccessories(...accessoryIds) {
  const document = createDocument();
  accessoryIds.forEach(id => document.choosePart('accessories', id));
  return document.toScene().partIds.accessories;
}

function createRandomCharacters(level) {
  let state = 1;
  const random = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
  return Array.from({ length: 300 }, () =>
    createRandomCharacter(level, random),
  );
}

test('each choice is one undo step', () => {
  const document = createDocument();
  const { colors } = document.toScene();
  document.choosePart('hair', 'afro');
  document.chooseColor('hair', '#FF6FAE');

  document.undo();
  expect(document.toScene()).toMatchObject({
    partIds: { hair: 'afro' },
    colors,
  });
  document.redo();
  expect(document.toScene().colors.hair).toBe('#FF6FAE');
});

test('choosing the current part changes nothing', () => {
  const document = createDocument();
  document.choosePart('body', document.toScene().partIds.body);
  expect(document.getVersion()).toBe(0);
});

test('an accessory replaces only the one in its slot', () => {
  expect(chooseAccessories('glasses', 'cap', 'wheelchair', 'crown')).toEqual([
    'glasses',
    'wheelchair',
    'crown',
  ]);
});

test('choosing a worn accessory removes it', () => {
  expect(chooseAccessories('hearingAid', 'cape', 'hearingAid')).toEqual([
    'cape',
  ]);
});

test('the scene keeps unknown fields and the export scale', () => {
  const document = createDocument({ note: 'kept' });
  document.setExportScale(2);
  expect(document.toScene()).toMatchObject({ note: 'kept', exportScale: 2 });
});

test('random characters are valid scenes', () => {
  for (const character of createRandomCharacters(20)) {
    const scene = { ...createEmptyScene('character'), ...character };
    expect(() => serializeScene(scene)).not.toThrow();
  }
});

test.each([
  [1, false],
  [20, true],
])('random characters at level %i use level rewards: %s', (level, expected) => {
  const hasReward = createRandomCharacters(level)
    .flatMap(character => character.partIds.accessories)
    .some(id => findPart('accessories', id).minLevel > 1);
  expect(hasReward).toBe(expected);
});
