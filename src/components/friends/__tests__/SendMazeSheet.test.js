import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { SendMazeSheet } from '../SendMazeSheet';

const SEND_OPERATION = 'PUT /maze-challenges/{id}';
const TIME_MS = 12_480;
let fakeApi;

function renderSheet(friendNames = ['Leo']) {
  fakeApi = createFakeApi();
  const maze = fakeApi.database.addMaze();
  friendNames.forEach(displayName =>
    fakeApi.database.addFriend({ displayName }),
  );
  function Host() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <SendMazeSheet
        maze={maze}
        timeMs={TIME_MS}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    );
  }
  return renderWithNavigation({ screens: { Games: Host }, fakeApi });
}

async function typeTarget(typedText) {
  fireEvent.changeText(await screen.findByLabelText('Time to beat'), typedText);
}

async function sendChallenge() {
  await pressButtons('Send challenge');
  await waitFor(() =>
    expect(screen.queryByText('Send to a friend')).not.toBeOnTheScreen(),
  );
  return fakeApi.listRequests(SEND_OPERATION).at(-1);
}

test('the target defaults to the exact time', async () => {
  await renderSheet();
  expect((await sendChallenge()).body.targetMs).toBe(TIME_MS);
});

test.each([
  ['30', 30_000],
  ['9,5', 9500],
])(
  'a typed target of %s seconds is sent as %d ms',
  async (typedText, expected) => {
    await renderSheet();
    await typeTarget(typedText);
    expect((await sendChallenge()).body.targetMs).toBe(expected);
  },
);

test.each([
  ['One second more', 13_000],
  ['One second less', 12_000],
])('"%s" moves to a whole second', async (name, expected) => {
  await renderSheet();
  await pressButtons(name);
  expect((await sendChallenge()).body.targetMs).toBe(expected);
});

test.each(['', '0', '-4', '1e3', '3601'])(
  'a target of "%s" is refused',
  async typedText => {
    await renderSheet();
    await typeTarget(typedText);
    await pressButtons('Send challenge');
    expect(await screen.findByText(/^Type a time/)).toBeOnTheScreen();
  },
);

test('one of several friends must be picked', async () => {
  await renderSheet(['Leo', 'Zoë']);
  await pressButtons('Send challenge');
  await screen.findByText('Pick a friend to race.');
  fireEvent.press(screen.getByRole('radio', { name: 'Zoë' }));
  expect((await sendChallenge()).reply.body.friend.displayName).toBe('Zoë');
});

test('a retry after a lost reply reuses the id', async () => {
  await renderSheet();
  fakeApi.overrideOnce(SEND_OPERATION, () => null);
  await pressButtons('Send challenge');
  await screen.findByText(/internet|connect|reach/i);
  const { params } = await sendChallenge();
  expect(
    fakeApi.listRequests(SEND_OPERATION).map(request => request.params),
  ).toEqual([params, params]);
});

test('with no friends, it leads to the Friends screen', async () => {
  const { navigation } = await renderSheet([]);
  await pressButtons('Add a friend');
  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe('Friends'),
  );
});
