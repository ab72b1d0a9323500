import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { createEmptyScene } from '../../../modeling/scene';
import { WorldScreen } from '..';

const DESIGN_ID = '5b1f0c52-7d0e-4c0b-9d55-3f2a6e8b1a10';
const mockNavigate = jest.fn();

jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ navigate: mockNavigate }),
  // Keeps the GL canvas unmounted.
  useIsFocused: () => false,
}));

async function renderWorld(options) {
  const result = await renderWithProviders(<WorldScreen />, options);
  fireEvent(screen.getByTestId('world-viewport'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 758 } },
  });
  fireEvent(screen.getByTestId('island-frame'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 127, width: 390, height: 515 } },
  });
  return result;
}

async function saveDesign(services) {
  const scene = { ...createEmptyScene('blocker'), voxelRuns: [[3, 10]] };
  await act(async () => {
    await services.library.saveDesign(
      { id: DESIGN_ID, module: 'blocker', title: 'Bridge', scene },
      { shouldUpload: true },
    );
    await services.waitUntilIdle();
  });
}

beforeEach(() => mockNavigate.mockClear());

test('shows the level and the XP into it', async () => {
  await renderWorld({
    user: { level: 4, xp: 850, xpIntoLevel: 250, xpForNextLevel: 400 },
  });
  expect(screen.getByText('Level 4')).toBeOnTheScreen();
  expect(screen.getByText('250 / 400 XP')).toBeOnTheScreen();
});

test('the level bar opens the account', async () => {
  await renderWorld();
  fireEvent.press(
    screen.getByRole('button', { name: /^Level 1, 0 \/ 100 XP/ }),
  );
  expect(mockNavigate).toHaveBeenCalledWith('Account');
});

test('only a zone with a route has a button', async () => {
  await renderWorld();
  fireEvent.press(screen.getByRole('button', { name: /^Visit / }));
  expect(mockNavigate).toHaveBeenCalledWith('Workshop');
});

test('a user with no design is led to a new Blocker design', async () => {
  await renderWorld();
  fireEvent.press(
    screen.getByRole('button', { name: /Make your first design/ }),
  );
  expect(mockNavigate).toHaveBeenLastCalledWith(
    'Editor',
    expect.objectContaining({ module: 'blocker', isNew: true }),
  );
});

test('a user with a design is led back to it', async () => {
  const { getServices } = await renderWorld();
  await saveDesign(getServices());
  fireEvent.press(
    screen.getByRole('button', { name: 'Keep building: Bridge' }),
  );
  expect(mockNavigate).toHaveBeenLastCalledWith(
    'Editor',
    expect.objectContaining({ designId: DESIGN_ID, isNew: false }),
  );
});

test('XP earned offline is pending and is left out of the total', async () => {
  const { getServices, fakeApi } = await renderWorld();
  fakeApi.isOffline = true;
  await saveDesign(getServices());
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('+10 XP on its way')).toBeOnTheScreen();
  expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
});
