import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  COLOR_CHOICES,
  PART_CATALOG,
} from '../../../../modeling/character/catalog';
import { createEmptyScene } from '../../../../modeling/scene';
import { strings } from '../../../../translations';
import {
  advanceTime,
  DESIGN_ID,
  pressButton,
  renderStack,
  reportEditorLayout,
} from '../../__tests__/renderEditor';

beforeEach(() => jest.useFakeTimers());

async function renderEditor({ user, storedPartIds } = {}) {
  const result = await renderStack({ user });
  if (storedPartIds) {
    const scene = createEmptyScene('character');
    Object.assign(scene.partIds, storedPartIds);
    await act(() =>
      result.services.library.saveDesign({
        id: DESIGN_ID,
        module: 'character',
        scene,
      }),
    );
  }
  await result.openEditor({
    module: 'character',
    isNew: !storedPartIds,
    title: 'Zed',
  });
  reportEditorLayout();
  return result;
}

const chooseOptions = (...names) =>
  names.forEach(name => fireEvent.press(screen.getByRole('radio', { name })));

async function saveScene(services) {
  pressButton('Save');
  await advanceTime(0);
  return (await services.library.readScene(DESIGN_ID)).scene;
}

test('every part and colour has a name', () => {
  const { parts, colors } = strings.character;
  const unnamedParts = Object.entries(PART_CATALOG).flatMap(([kind, entries]) =>
    entries.filter(({ id }) => !parts[kind][id]),
  );
  const unnamedColors = [...COLOR_CHOICES.hair, ...COLOR_CHOICES.outfit].filter(
    ({ id }) => !colors[id],
  );
  expect([...unnamedParts, ...unnamedColors]).toEqual([]);
});

test('the chosen parts and colours are saved', async () => {
  const { services } = await renderEditor();
  chooseOptions('Tall', 'Hair', 'Headscarf', 'Violet', 'Extras');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Wheelchair' }));

  expect(await saveScene(services)).toMatchObject({
    partIds: { body: 'tall', hair: 'headscarf', accessories: ['wheelchair'] },
    colors: { hair: '#8E62E8' },
  });
});

test('an untouched character leaves no design', async () => {
  const { services } = await renderEditor();
  chooseOptions('Hair');
  await advanceTime(10000);
  pressButton('Back');
  await advanceTime(1000);

  expect(services.listDesigns()).toEqual([]);
});

test('Save stores an untouched character', async () => {
  const { services } = await renderEditor();
  expect(await saveScene(services)).toMatchObject(
    createEmptyScene('character'),
  );
});

test('"Set as my hero" saves an untouched character and sets it', async () => {
  const { fakeApi, user } = await renderEditor();
  pressButton('Set as my hero');
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'My hero' })).toBeOnTheScreen();
  expect(fakeApi.database.users.get(user.id).heroDesignId).toBe(DESIGN_ID);
});

test('"Set as my hero" sets nothing if the save fails', async () => {
  const { services } = await renderEditor();
  jest
    .spyOn(services.library, 'saveDesign')
    .mockRejectedValue(new Error('ENOSPC'));
  pressButton('Set as my hero');
  await advanceTime(0);

  expect(screen.getByText(/couldn't set your hero/)).toBeOnTheScreen();
  expect(services.heroChoice.getPendingId()).toBeNull();
});

test('"Surprise me" is one undo step', async () => {
  const { services } = await renderEditor();
  pressButton('Surprise me');
  const initialScene = createEmptyScene('character');
  expect(await saveScene(services)).not.toMatchObject(initialScene);

  pressButton('Undo');
  expect(await saveScene(services)).toMatchObject(initialScene);
});

test('a locked accessory names its level and is not put on', async () => {
  await renderEditor();
  chooseOptions('Extras');
  pressButton(/^Crown/);

  expect(screen.getByText(strings.editor.unlocksAtLevel(12))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('an accessory is offered from its level', async () => {
  await renderEditor({ user: { level: 12 } });
  chooseOptions('Extras');
  expect(screen.getByRole('checkbox', { name: 'Crown' })).not.toBeChecked();
});

test('a locked accessory that came with a design stays on', async () => {
  await renderEditor({ storedPartIds: { accessories: ['crown'] } });
  chooseOptions('Extras');
  expect(screen.getByRole('checkbox', { name: 'Crown' })).toBeChecked();
});

test('has the view cube of the editor shell', async () => {
  await renderEditor();

  expect(
    screen.getByLabelText(strings.editor.camera.viewCube),
  ).toBeOnTheScreen();
});
