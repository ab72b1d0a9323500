import { act, fireEvent, screen } from '@testing-library/react-native';
import { WorldScreen } from '..';
import { renderWithSocket } from '../../../../dev/fakes/renderWithSocket';

function renderWorld({ unreadCount = 0, user } = {}) {
  return renderWithSocket({
    screens: { World: WorldScreen },
    user,
    setUpApi({ database }) {
      Array.from({ length: unreadCount }, () => database.addNotification());
      database.addQueueItem();
    },
  });
}

const findButton = name => screen.findByRole('button', { name });

test('the bell opens the notifications', async () => {
  const { navigation } = await renderWorld();
  fireEvent.press(await findButton('Notifications'));
  expect(navigation.getCurrentRoute().name).toBe('Notifications');
});

test.each([
  [3, '3'],
  [120, '99+'],
])('%d unread notifications show as %s', async (unreadCount, expectedText) => {
  await renderWorld({ unreadCount });
  expect(
    await findButton(`Notifications, ${unreadCount} new`),
  ).toContainElement(screen.getByText(expectedText));
});

test('an event updates the unread count', async () => {
  const { fakeApi, emitChange } = await renderWorld();
  fakeApi.database.addNotification();
  await emitChange('notification');
  expect(await findButton('Notifications, 1 new')).toBeOnTheScreen();
});

test('without an event, the count updates on return to the World', async () => {
  const { fakeApi, navigation } = await renderWorld();
  await act(async () => navigation.navigate('Levels'));
  fakeApi.database.addNotification();
  await act(async () => navigation.goBack());
  expect(await findButton('Notifications, 1 new')).toBeOnTheScreen();
});

test('a moderator sees the waiting count and opens the queue', async () => {
  const { navigation } = await renderWorld({ user: { role: 'moderator' } });
  fireEvent.press(await findButton('Moderation, 1 waiting'));
  expect(navigation.getCurrentRoute().name).toBe('Admin');
});

test('a maker has no moderation button, and requests no count', async () => {
  const { fakeApi } = await renderWorld();
  expect(screen.queryByRole('button', { name: /^Moderation/ })).toBeNull();
  expect(fakeApi.listRequests('GET /moderation/summary')).toEqual([]);
});

test.each([
  [[], 'Classes'],
  [['first'], 'Class'],
  [['first', 'second'], 'Classes'],
])('a teacher of %j goes to %s', async (classIds, expectedRouteName) => {
  const classes = classIds.map(id => ({ id, name: id, status: 'active' }));
  const { navigation } = await renderWorld({
    user: { role: 'teacher', classes },
  });
  fireEvent.press(await findButton('My classes'));
  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});
