import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { NotificationsScreen } from '..';
import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createFakeActor } from '../../../../dev/fakes/fakeInboxRoutes';
import { renderWithSocket } from '../../../../dev/fakes/renderWithSocket';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const READ_OPERATION = 'POST /notifications/read';
const ACTORS = ['Maya', 'Leo', 'Zoë'].map(name => createFakeActor(name));
const CLASS_FIELDS = {
  designId: null,
  designTitle: null,
  classId: 'otters',
  className: 'Otters',
};

/** `notifications` are newest first. */
function renderNotifications(notifications, setUpApi) {
  return renderWithSocket({
    screens: { Notifications: NotificationsScreen },
    setUpApi(fakeApi) {
      [...notifications].reverse().forEach(fakeApi.database.addNotification);
      setUpApi?.(fakeApi);
    },
  });
}

function showRows(indices) {
  const { onViewableItemsChanged } =
    screen.getByTestId('notification-list').props;
  return act(async () =>
    onViewableItemsChanged({
      viewableItems: indices.map(index => ({ index })),
    }),
  );
}

const listReadIds = fakeApi =>
  fakeApi.listRequests(READ_OPERATION).map(({ body }) => body.ids);

test.each([
  ['Maya liked Moon rocket', {}],
  ['Maya and Leo liked Moon rocket', { actors: ACTORS.slice(0, 2) }],
  ['Maya and 2 others liked Moon rocket', { actors: ACTORS }],
  ['Maya and 40 others liked Moon rocket', { actors: ACTORS, actorCount: 41 }],
  ['Maya commented on Moon rocket', { type: 'comment', commentBody: 'Wow' }],
  ['“Wow”', { type: 'comment', commentBody: 'Wow' }],
  ['Maya remixed Moon rocket', { type: 'remix' }],
  ['Moon rocket is in Featured!', { type: 'featured', actors: [] }],
  ['Moon rocket was taken out of the gallery', { type: 'removed', actors: [] }],
  [
    'Your comment was taken down',
    { type: 'removed', actors: [], commentBody: 'Ugh' },
  ],
  ['Your teacher has hidden Moon rocket for now', { type: 'hidden' }],
  [
    'Your teacher has hidden your comment',
    { type: 'hidden', commentBody: 'Wow' },
  ],
  ['Moon rocket is back in the gallery!', { type: 'restored' }],
  ['Maya joined Otters', { type: 'student_joined', ...CLASS_FIELDS }],
  [
    'Maya from Otters joined another teacher’s class',
    { type: 'student_joined_elsewhere', ...CLASS_FIELDS },
  ],
  ['Maya asked to join Otters', { type: 'join_requested', ...CLASS_FIELDS }],
  ['Welcome to Otters!', { type: 'join_approved', ...CLASS_FIELDS }],
])('shows "%s"', async (expectedText, notification) => {
  await renderNotifications([notification]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [-180, '3 hours ago'],
  [10, 'Just now'],
])('a time offset of %d minutes shows "%s"', async (minutes, expectedText) => {
  const createdAt = dayjs().add(minutes, 'minute').toISOString();
  await renderNotifications([{ createdAt }]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('leaves out a type from a newer server', async () => {
  await renderNotifications([{ type: 'maze_sent' }, {}]);
  expect(await screen.findAllByText(/^Maya .* Moon rocket/)).toHaveLength(1);
});

test('a tap opens the design', async () => {
  const { navigation } = await renderNotifications([{ designId: 'rocket' }]);
  fireEvent.press(await screen.findByRole('button', { name: /^Maya liked/ }));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SharedDesign',
    params: { designId: 'rocket' },
  });
});

test.each([
  ['student_joined', { name: 'Class', params: { classId: 'otters' } }],
  [
    'student_joined_elsewhere',
    { name: 'Class', params: { classId: 'otters' } },
  ],
  ['join_requested', { name: 'Class', params: { classId: 'otters' } }],
  ['join_approved', { name: 'Gallery', params: { tab: 'class' } }],
  ['assignment', { name: 'Challenge', params: { challengeId: 'bridge' } }],
])('a tap on %s opens %j', async (type, expectedRoute) => {
  const challenge =
    type === 'assignment'
      ? {
          id: 'bridge',
          title: 'Otters’ bridge',
          illustrationPath: '/bridge.png',
        }
      : null;
  const { navigation } = await renderNotifications([
    { type, challenge, ...CLASS_FIELDS },
  ]);
  const row = await screen.findByRole('button', { name: /Otters/ });
  await act(async () => fireEvent.press(row));
  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('a tap on a removed design opens the Workshop', async () => {
  const { navigation } = await renderNotifications([
    { type: 'removed', actors: [], designId: null },
  ]);
  fireEvent.press(await screen.findByRole('button', { name: /^Moon rocket/ }));
  expect(navigation.getCurrentRoute().name).toBe('Workshop');
});

test('marks visible unread rows once, and keeps their label', async () => {
  const { fakeApi } = await renderNotifications([
    { id: 'visible' },
    { isRead: true },
    { id: 'below' },
  ]);
  await showRows([0, 1]);
  await showRows([0]);

  expect(listReadIds(fakeApi)).toEqual([['visible']]);
  expect(screen.getAllByText('New')).toHaveLength(2);
});

test('repeats a failed read request at the next scroll', async () => {
  const { fakeApi } = await renderNotifications([{ id: 'first' }]);
  fakeApi.overrideOnce(READ_OPERATION, () => createErrorReply(500, 'internal'));
  await showRows([0]);
  await showRows([0]);
  expect(listReadIds(fakeApi)).toEqual([['first'], ['first']]);
});

test('marks nothing while another screen covers the list', async () => {
  const { fakeApi, navigation, emitChange } = await renderNotifications([
    { isRead: true },
  ]);
  await showRows([0]);
  act(() => navigation.navigate('SharedDesign', { designId: 'rocket' }));
  fakeApi.database.addNotification({ id: 'unseen', type: 'remix' });
  await emitChange('notification');
  await screen.findByText(/remixed/, { includeHiddenElements: true });
  expect(listReadIds(fakeApi)).toEqual([]);

  await act(async () => navigation.goBack());
  expect(listReadIds(fakeApi)).toEqual([['unseen']]);
});

test('an event replaces the empty state', async () => {
  const { fakeApi, emitChange } = await renderNotifications([]);
  expect(await screen.findByText('All quiet on the shore')).toBeOnTheScreen();
  fakeApi.database.addNotification();
  await emitChange('notification');
  expect(await screen.findByText('Maya liked Moon rocket')).toBeOnTheScreen();
});

test('loads the next page, and drops it on leaving', async () => {
  const { navigation } = await renderNotifications(
    [{}, { designTitle: 'Bath duck' }],
    fakeApi => {
      fakeApi.database.pageSize = 1;
    },
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Show older' }));
  expect(await screen.findByText('Maya liked Bath duck')).toBeOnTheScreen();

  await act(async () => navigation.goBack());
  await act(async () => navigation.navigate('Notifications'));
  expect(screen.getByText('Maya liked Moon rocket')).toBeOnTheScreen();
  expect(screen.queryByText('Maya liked Bath duck')).toBeNull();
});

test('an error offers a retry', async () => {
  let removeOverride;
  await renderNotifications([{}], fakeApi => {
    removeOverride = fakeApi.override('GET /notifications', () =>
      createErrorReply(400, 'bad_request'),
    );
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  removeOverride();
  fireEvent.press(retryButton);
  expect(await screen.findByText('Maya liked Moon rocket')).toBeOnTheScreen();
});

test('offline, keeps the list and marks it after reconnecting', async () => {
  const { platform, fakeApi } = await renderNotifications([{ id: 'first' }]);
  act(() => platform.setReachable(false));
  await showRows([0]);
  expect(screen.getByText(/back online/)).toBeOnTheScreen();
  expect(screen.getByText('Maya liked Moon rocket')).toBeOnTheScreen();
  expect(listReadIds(fakeApi)).toEqual([]);

  await act(async () => platform.setReachable(true));
  expect(listReadIds(fakeApi)).toEqual([['first']]);
});
