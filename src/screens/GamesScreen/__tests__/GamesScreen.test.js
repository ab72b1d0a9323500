import { fireEvent, screen } from '@testing-library/react-native';
import { GamesScreen } from '..';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

let fakeApi;

const renderGames = options =>
  renderWithNavigation({
    screens: { Games: GamesScreen },
    fakeApi,
    ...options,
  });

function addChallenge(fields) {
  const { database } = fakeApi;
  return database.addMazeChallenge(database.addMaze({ myBestMs: 25_000 }), {
    friend: database.addFriend({ displayName: 'Leo' }),
    ...fields,
  });
}

async function renderChallenges() {
  const result = await renderGames();
  fireEvent.press(screen.getByRole('tab', { name: /^Friends’ Challenges/ }));
  return result;
}

beforeEach(() => {
  fakeApi = createFakeApi();
});

test('a card gives its rating, plays and best time, and opens the run', async () => {
  const { id } = fakeApi.database.addMaze({
    ratingAverage: 4.46,
    playCount: 21,
    bestMs: 72_480,
  });
  const { navigation } = await renderGames();
  await pressButtons(/4\.5 out of 5 stars, 21 plays, best time 1:12\.4$/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'MazeRun',
    params: { mazeId: id },
  });
});

test('the end of the grid loads the next page', async () => {
  fakeApi.database.pageSize = 1;
  ['First', 'Second'].forEach(title => fakeApi.database.addMaze({ title }));
  await renderGames();
  fireEvent(await screen.findByText('First'), 'endReached');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('an under-13 has only Featured and Class', async () => {
  await renderGames({ user: { isMinor: true } });
  await screen.findByText('More mazes are on their way');
  expect(screen.getAllByRole('radio')).toEqual(
    ['Featured', 'Class'].map(name => screen.getByRole('radio', { name })),
  );
});

test('an empty Hardest explains its rule', async () => {
  await renderGames();
  fireEvent.press(screen.getByRole('radio', { name: 'Hardest' }));
  expect(await screen.findByText(/needs 20 plays/)).toBeOnTheScreen();
});

test('Build a maze opens the builder', async () => {
  const { navigation } = await renderGames();
  await pressButtons('Build a maze');
  expect(navigation.getCurrentRoute().name).toBe('MazeBuilder');
});

test('an offline start shows the last cards', async () => {
  fakeApi.database.addMaze({ title: 'Moon Dash' });
  const { platform, unmount } = await renderGames();
  await screen.findByText('Moon Dash');
  unmount();

  fakeApi.isOffline = true;
  await renderGames({ platform, user: null });
  expect(await screen.findByText(/mazes you saw last/)).toBeOnTheScreen();
  expect(screen.getByText('Moon Dash')).toBeOnTheScreen();
});

test('a waiting challenge is counted, and opens its race', async () => {
  const { id, maze } = addChallenge();
  const { navigation } = await renderChallenges();
  await screen.findByRole('tab', { name: 'Friends’ Challenges, 1 waiting' });
  await pressButtons(/^Race/);
  expect(navigation.getCurrentRoute().params).toEqual({
    mazeId: maze.id,
    mazeChallengeId: id,
  });
});

test.each([
  ['You beat Leo!', { status: 'beaten', resultMs: 25_000 }],
  ['Leo is still ahead', { status: 'played', resultMs: 31_000 }],
  ['You challenged Leo', { isIncoming: false }],
  ['Leo beat you', { isIncoming: false, status: 'beaten', resultMs: 25_000 }],
  ['0:30.040', { status: 'played', resultMs: 30_040 }],
])('a challenge reads "%s"', async (expected, fields) => {
  addChallenge(fields);
  await renderChallenges();
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a rematch sends the user’s best time to the same friend', async () => {
  fakeApi.database.addFriend({ displayName: 'Amy' });
  const { friend } = addChallenge({ status: 'beaten', resultMs: 25_000 });
  await renderChallenges();
  await pressButtons(/^Rematch/, 'Send challenge');
  await screen.findByText('You challenged Leo');
  const [{ body }] = fakeApi.listRequests('PUT /maze-challenges/{id}');
  expect(body).toMatchObject({ toUserId: friend.id, targetMs: 25_000 });
});
