import { fireEvent, screen } from '@testing-library/react-native';
import { FriendsScreen } from '..';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderWithSocket } from '../../../../dev/fakes/renderWithSocket';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const CODE_LABEL = 'Your friend’s code';

function renderFriends(fields) {
  return renderWithSocket({
    screens: { Friends: FriendsScreen },
    setUpApi: ({ database }) =>
      database.addFriend({ displayName: 'Leo', ...fields }),
  });
}

const findButton = name => screen.findByRole('button', { name });

async function submitCode(typedText) {
  await pressButtons('Add by code');
  fireEvent.changeText(await screen.findByLabelText(CODE_LABEL), typedText);
  await pressButtons('Ask to be friends');
}

test('shows the user’s code beside an empty state', async () => {
  await renderFriends({ listName: null });
  expect(
    await screen.findByText('Racing is better together'),
  ).toBeOnTheScreen();
  expect(screen.getByText('ABCD 2345')).toBeOnTheScreen();
});

test('a code in lower case with spaces sends a request', async () => {
  await renderFriends({ listName: null, friendCode: 'PQRS6789' });
  await submitCode(' pqrs 6789');
  expect(await findButton('Cancel your request to Leo')).toBeOnTheScreen();
});

test.each([
  ['PQRS', 'A friend code has 8 letters and numbers.'],
  ['ZZZZZZZZ', "We can't find a maker with that code."],
])('the code %s is refused and stays in its field', async (code, message) => {
  await renderFriends();
  await submitCode(code);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue(code);
});

test.each([
  ['incoming', 'Accept Leo', 'Remove Leo'],
  ['classmates', 'Ask Leo to be friends', 'Cancel your request to Leo'],
])('in %s, "%s" moves the row', async (listName, action, expected) => {
  await renderFriends({ listName });
  await pressButtons(action);
  expect(await findButton(expected)).toBeOnTheScreen();
});

test.each([
  ['incoming', ['Say no to Leo']],
  ['outgoing', ['Cancel your request to Leo']],
  ['friends', ['Remove Leo', 'Remove friend']],
])('in %s, %j deletes the row', async (listName, actions) => {
  await renderFriends({ listName });
  await pressButtons(...actions);
  expect(
    await screen.findByText('Racing is better together'),
  ).toBeOnTheScreen();
});

test('a socket event shows a new request', async () => {
  const { fakeApi, emitChange } = await renderFriends();
  await findButton('Remove Leo');
  fakeApi.database.addFriend({ listName: 'incoming', displayName: 'Zoë' });
  await emitChange('friends', null);
  expect(
    await screen.findByRole(
      'button',
      { name: 'Accept Zoë' },
      { timeout: 2000 },
    ),
  ).toBeOnTheScreen();
});
