import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ModerationScreen } from '..';
import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import { renderWithSocket } from '../../../../dev/fakes/renderWithSocket';
import { ToastHost } from '../../../components/ToastHost';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const DECISION_OPERATION = 'POST /moderation/decisions';
const TIMEOUT = { timeout: 5000 };

function renderQueue(items) {
  return renderWithSocket({
    screens: { Moderation: ModerationScreen },
    overlay: <ToastHost />,
    user: { role: 'moderator' },
    setUpApi: ({ database }) => items.forEach(database.addQueueItem),
  });
}

const getButton = name => screen.getAllByRole('button', { name })[0];
const listDecisions = fakeApi =>
  fakeApi.listRequests(DECISION_OPERATION).map(({ body }) => body);

test("shows a design's text, author, reasons and counts", async () => {
  await renderQueue([
    {
      design: { description: 'Not very nice', tags: ['space', 'mean'] },
      reportCount: 3,
      reasons: [
        { reason: 'unkind', count: 2 },
        { reason: 'personal_info', count: 1 },
      ],
    },
  ]);
  for (const expectedText of [
    '1 waiting',
    'Design · 3 reports',
    'Moon rocket',
    'Sam',
    'Not very nice',
    '#space #mean',
    'Unkind × 2',
    'Private details',
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('shows a maze with its title and picture', async () => {
  const maze = { id: null, title: 'Twisty Garden', layout: MAZE_LAYOUT };
  await renderQueue([{ targetType: 'maze', design: null, maze }]);
  expect(screen.getByText('Maze · 1 report')).toBeOnTheScreen();
  expect(screen.getByText('Twisty Garden')).toBeOnTheScreen();
  expect(screen.getByTestId('maze-thumbnail')).toBeOnTheScreen();
});

test('shows a comment with its design, also once that is no longer shared', async () => {
  await renderQueue([
    { targetType: 'comment', commentBody: 'So boring', design: { id: null } },
  ]);
  expect(screen.getByText('So boring')).toBeOnTheScreen();
  expect(screen.getByText('Moon rocket')).toBeOnTheScreen();
});

test('the thumbnail opens the reported scene', async () => {
  const design = { scenePath: '/media/reported' };
  const { navigation } = await renderQueue([{ design }]);
  fireEvent.press(getButton('See Moon rocket in 3D'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ReportedDesign',
    params: { design },
  });
});

test('Dismiss sends the reportId and empties the queue', async () => {
  const { fakeApi } = await renderQueue([{ targetId: 'a', reportId: 'b' }]);
  fireEvent.press(getButton('Dismiss'));
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(listDecisions(fakeApi)).toEqual([
    { targetType: 'design', targetId: 'a', reportId: 'b', action: 'dismiss' },
  ]);
});

test('Remove waits for a confirmation', async () => {
  const { fakeApi } = await renderQueue([{}]);
  fireEvent.press(getButton('Remove'));
  const confirmButton = await screen.findByRole('button', {
    name: 'Yes, remove it',
  });
  expect(listDecisions(fakeApi)).toEqual([]);

  fireEvent.press(confirmButton);
  await screen.findByText('All clear', {}, TIMEOUT);
  expect(listDecisions(fakeApi)).toMatchObject([{ action: 'remove' }]);
});

test('a cancelled removal sends nothing', async () => {
  const { fakeApi } = await renderQueue([{}]);
  fireEvent.press(getButton('Remove'));
  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
  await waitFor(
    () => expect(screen.queryByText('Not now')).not.toBeOnTheScreen(),
    TIMEOUT,
  );
  expect(listDecisions(fakeApi)).toEqual([]);
});

test('says when another moderator has already decided', async () => {
  const { fakeApi } = await renderQueue([{}]);
  fakeApi.override(DECISION_OPERATION, (request, runRoute) => {
    runRoute();
    return { body: { outcome: 'already_decided' } };
  });
  fireEvent.press(getButton('Dismiss'));
  expect(await screen.findByText(/already dealt with/)).toBeOnTheScreen();
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('a failed decision keeps the item', async () => {
  const { fakeApi } = await renderQueue([{}]);
  fakeApi.override(DECISION_OPERATION, () => createErrorReply(500, 'internal'));
  fireEvent.press(getButton('Dismiss'));
  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  expect(getButton('Dismiss')).toBeEnabled();
});

test('ignores taps for a moment after the next card has moved up', async () => {
  await renderQueue([{}, { design: { title: 'Bath duck' } }]);
  fireEvent.press(getButton('Dismiss'));
  await waitFor(() => expect(screen.queryByText('Moon rocket')).toBeNull());
  expect(getButton('Dismiss')).toBeDisabled();
  await waitFor(() => expect(getButton('Dismiss')).toBeEnabled(), TIMEOUT);
});

test('an event adds a new report', async () => {
  const { fakeApi, emitChange } = await renderQueue([]);
  fakeApi.database.addQueueItem();
  await emitChange('moderation');
  expect(await screen.findByText('Moon rocket')).toBeOnTheScreen();
  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
});

test('offline, decisions are disabled', async () => {
  const { platform } = await renderQueue([{}]);
  act(() => platform.setReachable(false));
  expect(getButton('Dismiss')).toBeDisabled();
  expect(getButton('Remove')).toBeDisabled();
  await act(async () => platform.setReachable(true));
});
