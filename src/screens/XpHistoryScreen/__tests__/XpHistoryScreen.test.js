import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { XpHistoryScreen } from '..';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const USER_ID = randomUUID();

function renderHistory({ entries = [], firstSaveCount = 0, pageSize = 50 }) {
  const fakeApi = createFakeApi();
  entries.forEach(entry => fakeApi.database.addXpEntry(USER_ID, entry));
  fakeApi.database.getProgress(USER_ID).firstSaveCount = firstSaveCount;
  fakeApi.database.pageSize = pageSize;
  return renderWithNavigation({
    screens: { XpHistory: XpHistoryScreen },
    fakeApi,
    user: { id: USER_ID },
  });
}

test('names the source of each entry, or its reason if it has none', async () => {
  await renderHistory({
    entries: [
      { reason: 'challenge', amount: 100, sourceTitle: 'A bookend' },
      { sourceTitle: null },
    ],
  });

  expect(await screen.findByText('A bookend')).toBeOnTheScreen();
  expect(screen.getByText('+100 XP')).toBeOnTheScreen();
  expect(screen.getByText('New design')).toBeOnTheScreen();
});

test.each([
  [0, /^Your first 5 new designs/],
  [2, /^3 more new designs/],
  [4, /^1 more new design /],
  [5, /New designs earn XP again tomorrow/],
])('explains the cap after %i first saves', async (firstSaveCount, message) => {
  await renderHistory({ entries: [{}], firstSaveCount });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("offline, an earlier day's cap is not shown as today's", async () => {
  const { platform } = await renderHistory({
    entries: [{ createdAt: '2020-01-06T12:00:00Z' }],
    firstSaveCount: 5,
  });
  await screen.findByText('5 of 5');

  act(() => platform.setReachable(false));

  expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
});

test('loads earlier entries', async () => {
  await renderHistory({
    entries: [{ sourceTitle: 'Older' }, { sourceTitle: 'Newer' }],
    pageSize: 1,
  });
  fireEvent.press(
    await screen.findByRole('button', { name: 'Load earlier XP' }),
  );

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

test('an empty history leads to the challenges', async () => {
  const { navigation } = await renderHistory({});
  fireEvent.press(
    await screen.findByRole('button', { name: 'Find a challenge' }),
  );

  expect(navigation.getCurrentRoute().name).toBe('Challenges');
});
