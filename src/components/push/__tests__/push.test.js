import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeSocketServer } from '../../../../dev/fakes/createFakeSocketServer';
import { createMemoryPlatform } from '../../../../dev/fakes/createMemoryPlatform';
import { FakePushService } from '../../../../dev/fakes/FakePushService';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { acquireCelebrationHold } from '../../../hooks/useCelebrationHold';
import { SignOutButton } from '../../SignOutButton';
import { PushListener } from '../PushListener';
import { PushSetting } from '../PushSetting';

const getSwitch = () => screen.getByRole('switch', { name: 'Alerts' });
const toggleSwitch = () => act(async () => fireEvent.press(getSwitch()));

function SettingsScreen() {
  return (
    <>
      <PushSetting />
      <SignOutButton />
    </>
  );
}

async function renderPush(userFields) {
  const push = new FakePushService();
  const { createSocket, emitChange } = createFakeSocketServer();
  const { user, fakeApi, navigation } = await renderWithNavigation({
    user: userFields,
    platform: createMemoryPlatform({ createSocket, push }),
    screens: { Account: SettingsScreen },
    overlay: <PushListener />,
  });
  const { database } = fakeApi;
  return {
    push,
    user,
    database,
    navigation,
    emitChange,
    message: {
      id: 'message',
      userId: user.id,
      title: 'Hello',
      body: null,
      target: { name: 'Friends' },
    },
    getRouteName: () => navigation.getCurrentRoute().name,
    async sendNotification() {
      const notification = database.addNotification();
      await act(async () => emitChange('notification', notification.id));
      return notification;
    },
  };
}

test('nothing is registered or displayed before the opt-in', async () => {
  const { push, database, sendNotification } = await renderPush();

  await sendNotification();

  expect(database.pushTokensByUserId.size).toBe(0);
  expect(push.displayedMessages).toEqual([]);
});

test('opting in stores the token, and opting out deletes it', async () => {
  const { push, user, database } = await renderPush();

  await toggleSwitch();
  await waitFor(() =>
    expect(database.pushTokensByUserId.get(user.id)).toBe(push.token),
  );
  await toggleSwitch();

  await waitFor(() => expect(database.pushTokensByUserId.size).toBe(0));
});

test('a denied permission is explained and leaves the switch off', async () => {
  const { push } = await renderPush();
  push.isPermissionGranted = false;

  await toggleSwitch();

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText('Open device settings')).toBeOnTheScreen();
});

test('a minor cannot opt in until the server allows it', async () => {
  await renderPush({ isMinor: true });

  expect(getSwitch()).toBeDisabled();
});

test('a socket notification is displayed, and a tap opens its design', async () => {
  const { push, navigation, sendNotification } = await renderPush();
  await toggleSwitch();

  const { designId } = await sendNotification();
  await waitFor(() => expect(push.displayedMessages).toHaveLength(1));
  const [message] = push.displayedMessages;
  await act(async () => push.pressMessage(message));

  expect(message.title).toMatch(/ liked Moon rocket$/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SharedDesign',
    params: { designId },
  });
});

test('a withdrawn class permission removes displayed messages', async () => {
  const { push, user, database, message, emitChange } = await renderPush();
  await toggleSwitch();
  await act(async () => push.emitMessages([message]));
  expect(push.displayedMessages).toEqual([message]);

  database.addUser({ ...user, isPushAllowed: false });
  await act(async () => emitChange('membership', null));

  await waitFor(() => expect(push.displayedMessages).toEqual([]));
});

test('sign-out removes displayed messages and disables display', async () => {
  const { push, message } = await renderPush();
  await toggleSwitch();
  await act(async () => push.emitMessages([message]));

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() =>
    expect(push).toMatchObject({ isEnabled: false, displayedMessages: [] }),
  );
});

test("a tap on another user's message opens nothing", async () => {
  const { push, message, getRouteName } = await renderPush();

  await act(async () => push.pressMessage({ ...message, userId: 'other' }));

  expect(getRouteName()).toBe('Account');
});

test('a tap waits until a sheet has closed', async () => {
  const { push, message, getRouteName } = await renderPush();
  let releaseHold;
  act(() => {
    releaseHold = acquireCelebrationHold();
  });

  await act(async () => push.pressMessage(message));
  expect(getRouteName()).toBe('Account');
  await act(async () => releaseHold());

  expect(getRouteName()).toBe('Friends');
});

test('a tap waits until the editor has closed', async () => {
  const { push, message, navigation, getRouteName } = await renderPush();
  act(() => navigation.navigate('Editor'));

  await act(async () => push.pressMessage(message));
  expect(getRouteName()).toBe('Editor');
  await act(async () => navigation.goBack());

  expect(getRouteName()).toBe('Friends');
});
