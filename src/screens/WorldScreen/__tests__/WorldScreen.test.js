import { act, fireEvent, screen } from '@testing-library/react-native';
import { saveChallengeDesign } from '../../../../dev/fakes/challengeSetup';
import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { createEmptyScene } from '../../../modeling/scene';
import { WorldScreen } from '..';

const DESIGN_ID = '5b1f0c52-7d0e-4c0b-9d55-3f2a6e8b1a10';
const USER_ID = '0c9a3c1e-52b7-4f0a-8d55-6e1f2a7b9c10';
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

test('the level bar opens the levels', async () => {
  await renderWorld();
  fireEvent.press(
    screen.getByRole('button', { name: /^Level 1, 0 \/ 100 XP/ }),
  );
  expect(mockNavigate).toHaveBeenCalledWith('Levels');
});

test('the avatar opens the profile', async () => {
  await renderWorld();
  fireEvent.press(
    screen.getByRole('button', { name: 'Your profile and settings' }),
  );
  expect(mockNavigate).toHaveBeenCalledWith('Profile');
});

test('only a zone with a route has a button', async () => {
  await renderWorld();
  expect(
    screen.getAllByRole('button', { name: /^Visit |^Make your hero$/ }),
  ).toHaveLength(6);
});

test.each([
  ['Challenges', 'Challenges'],
  ['Workshop', 'Workshop'],
  ['Gallery', 'Gallery'],
  ['Game Zone', 'Games'],
])('the %s zone opens the %s tab', async (zoneName, routeName) => {
  await renderWorld();
  fireEvent.press(screen.getByRole('button', { name: `Visit ${zoneName}` }));
  expect(mockNavigate).toHaveBeenCalledWith(routeName);
});

test('the Hero zone invites a user with a default hero to make one', async () => {
  await renderWorld();
  fireEvent.press(screen.getByRole('button', { name: 'Make your hero' }));
  expect(mockNavigate).toHaveBeenCalledWith(
    'Editor',
    expect.objectContaining({ module: 'character', isNew: true }),
  );
});

test('the Hero zone opens the profile once a hero is set', async () => {
  const services = (await renderWorld()).getServices();
  const scene = createEmptyScene('character');
  await act(async () => {
    await services.library.saveDesign({
      id: DESIGN_ID,
      module: 'character',
      scene,
    });
    await services.heroChoice.setHero(DESIGN_ID);
    await services.waitUntilIdle();
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Visit Hero' }));
  expect(mockNavigate).toHaveBeenCalledWith('Profile');
});

test("the card shows today's challenge with its XP, and opens it", async () => {
  const fakeApi = createFakeApi();
  const { id } = fakeApi.database.addChallenge({ title: 'A mug' });
  await renderWorld({ fakeApi });
  expect(screen.getByText('+50 XP')).toBeOnTheScreen();
  fireEvent.press(
    screen.getByRole('button', { name: "Today's challenge: A mug" }),
  );
  expect(mockNavigate).toHaveBeenCalledWith('Challenge', { challengeId: id });
});

test("today's challenge in progress reopens its design", async () => {
  const fakeApi = createFakeApi();
  const challenge = fakeApi.database.addChallenge();
  const { getServices } = await renderWorld({ fakeApi });
  const designId = await saveChallengeDesign(getServices(), challenge);
  fireEvent.press(screen.getByRole('button', { name: /^Finish today's/ }));
  expect(mockNavigate).toHaveBeenLastCalledWith(
    'Editor',
    expect.objectContaining({ designId, challengeId: challenge.id }),
  );
});

test('with no challenge and no design, the card starts a Blocker design', async () => {
  const fakeApi = createFakeApi();
  fakeApi.override('GET /challenges', () =>
    createErrorReply(422, 'validation_failed'),
  );
  await renderWorld({ fakeApi });
  fireEvent.press(
    screen.getByRole('button', { name: /Make your first design/ }),
  );
  expect(mockNavigate).toHaveBeenLastCalledWith(
    'Editor',
    expect.objectContaining({ module: 'blocker', isNew: true }),
  );
});

test("once today's challenge is done, the card leads to the latest design", async () => {
  const fakeApi = createFakeApi();
  fakeApi.database.addSubmission(USER_ID, fakeApi.database.addChallenge());
  const { getServices } = await renderWorld({ fakeApi, user: { id: USER_ID } });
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
