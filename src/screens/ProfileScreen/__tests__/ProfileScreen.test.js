import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ProfileScreen } from '..';
import { createFakeBadges } from '../../../../dev/fakes/challengeFixtures';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { createEmptyScene } from '../../../modeling/scene';

const USER_ID = randomUUID();
let fakeApi;

function renderProfile(user) {
  return renderWithNavigation({
    screens: { Profile: ProfileScreen },
    fakeApi,
    user: { id: USER_ID, ...user },
  });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

beforeEach(() => {
  fakeApi = createFakeApi();
});

test('shows the highest title earned', async () => {
  await renderProfile({ level: 13 });

  expect(screen.getByText('Clever Inventor')).toBeOnTheScreen();
});

test('counts stars and opens a completed challenge', async () => {
  const { database } = fakeApi;
  const bridge = database.addChallenge({ title: 'A bridge' });
  database.addSubmission(USER_ID, bridge, { hasStar: true });
  database.addSubmission(USER_ID, database.addChallenge(), { hasStar: false });
  const { navigation } = await renderProfile();

  expect(await screen.findByLabelText('Stars: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Challenges: 2')).toBeOnTheScreen();
  fireEvent.press(await findButton('A bridge, won a star'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Challenge',
    params: { challengeId: bridge.id },
  });
});

test('lists earned badges first, and says how to earn one', async () => {
  fakeApi.database.getProgress(USER_ID).badges = {
    rainbow: { progress: 3 },
    first_star: { progress: 1, awardedAt: '2027-01-05T12:00:00Z' },
  };
  await renderProfile();
  const [firstBadge] = await screen.findAllByRole('button', {
    name: / badge, /,
  });

  expect(firstBadge).toHaveAccessibleName('First Star badge, Earned');
  fireEvent.press(await findButton('Rainbow Maker badge, 3 of 8'));
  expect(screen.getByText('Use 8 colours in one design.')).toBeOnTheScreen();
});

test('leaves out a badge that the app does not know', async () => {
  const unknownBadge = { id: 'maze', progress: 0, target: 1, awardedAt: null };
  fakeApi.override('GET /me/badges', () => ({
    body: { badges: [...createFakeBadges(), unknownBadge] },
  }));
  await renderProfile();

  expect(
    await screen.findByText(`0 of ${createFakeBadges().length}`),
  ).toBeOnTheScreen();
});

test('a failed section has a retry, and its totals are not shown as zero', async () => {
  const removeOverride = fakeApi.override('GET /me/submissions', () => ({
    status: 400,
    body: { code: 'bad_request', message: 'No.' },
  }));
  await renderProfile();
  const retryButton = await findButton('Try again');
  expect(screen.getByLabelText('Stars: –')).toBeOnTheScreen();

  removeOverride();
  fireEvent.press(retryButton);

  expect(await findButton('Find a challenge')).toBeOnTheScreen();
});

test('a default hero replaces a designed one', async () => {
  const { library, heroChoice, waitUntilIdle } = (
    await renderProfile()
  ).getServices();
  const id = '7b0f6f0e-5d0a-4c58-9a53-0d6f4f1c2a11';
  const scene = createEmptyScene('character');
  await act(async () => {
    await library.saveDesign({ id, module: 'character', scene });
    await heroChoice.setHero(id);
    await waitUntilIdle();
  });
  fireEvent.press(await findButton('Change your hero'));
  expect(await findButton('Edit my hero')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Hero 1' })).not.toBeChecked();

  fireEvent.press(screen.getByRole('radio', { name: 'Hero 1' }));

  expect(await findButton('Make my hero')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Hero 1' })).toBeChecked();
});

test('the hero opens the picker, which saves the choice', async () => {
  await renderProfile();
  fireEvent.press(await findButton('Change your hero'));
  fireEvent.press(screen.getByRole('radio', { name: 'Hero 4' }));

  await waitFor(() =>
    expect(screen.getByRole('radio', { name: 'Hero 4' })).toBeChecked(),
  );
  expect(fakeApi.database.users.get(USER_ID).defaultHeroIndex).toBe(3);
});

test('shows the friend code and friends, and leads to the requests', async () => {
  fakeApi.database.addFriend({ displayName: 'Leo' });
  fakeApi.database.addFriend({ listName: 'incoming' });
  const { navigation } = await renderProfile();

  await screen.findByText('Leo');
  expect(screen.getByText('ABCD 2345')).toBeOnTheScreen();
  expect(screen.getByText('1 request')).toBeOnTheScreen();
  fireEvent.press(await findButton('See all friends'));
  expect(navigation.getCurrentRoute().name).toBe('Friends');
});
