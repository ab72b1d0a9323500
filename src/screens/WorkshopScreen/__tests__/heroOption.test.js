import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { createEmptyScene } from '../../../modeling/scene';
import { WorkshopScreen } from '../index';

jest.mock('../../../components/thumbnails/SceneCapture', () => ({
  SceneCapture: () => null,
}));

const DESIGN_ID = '7b0f6f0e-5d0a-4c58-9a53-0d6f4f1c2a11';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    // In steps, because each transition starts from the render that follows the previous one.
    for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
      await act(() => jest.advanceTimersByTimeAsync(400));
    }
  }
}

async function openOptions(module) {
  const result = await renderWithNavigation({
    screens: { Workshop: WorkshopScreen },
  });
  const scene = createEmptyScene(module);
  await act(() =>
    result
      .getServices()
      .library.saveDesign({ id: DESIGN_ID, module, title: 'Zed', scene }),
  );
  await pressButtons('Options for Zed');
  return result;
}

test("a character's options set it as the hero", async () => {
  const { fakeApi, user } = await openOptions('character');
  await pressButtons('Set as my hero');
  expect(fakeApi.database.users.get(user.id).heroDesignId).toBe(DESIGN_ID);
});

test("deleting the hero's design warns first", async () => {
  await openOptions('character');
  await pressButtons('Set as my hero', 'Options for Zed', 'Delete');
  expect(screen.getByText(/ready-made hero will take/)).toBeOnTheScreen();
});

test('another module has no hero option', async () => {
  await openOptions('blocker');
  expect(screen.queryByRole('button', { name: 'Set as my hero' })).toBeNull();
});
