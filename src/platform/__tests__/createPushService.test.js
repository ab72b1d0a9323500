import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createMemoryPlatform } from '../../../dev/fakes/createMemoryPlatform';
import { createPushService } from '../createPushService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE = {
  id: 'message',
  userId: 'user',
  title: 'Robin liked <b>Fish & chips</b>',
  body: null,
  target: { name: 'Friends' },
};

const createService = () =>
  createPushService(createMemoryPlatform().keyValueStore);

async function displayMessage(service) {
  await service.setEnabled(true);
  await service.displayMessage(MESSAGE);
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('the token is stable, and only an opt-in prompts', async () => {
  const service = createService();

  const token = await service.register({ shouldPrompt: true });

  expect(token).toHaveLength(36);
  expect(await service.register({ shouldPrompt: false })).toBe(token);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('a denied permission gives no token', async () => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await createService().register({ shouldPrompt: true })).toBeNull();
});

test('disabling clears the tray and stops display', async () => {
  const service = createService();

  await service.setEnabled(false);
  await service.displayMessage(MESSAGE);

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('Android text is escaped', async () => {
  const service = createService();
  jest.replaceProperty(Platform, 'OS', 'android');

  const { title } = await displayMessage(service);

  expect(title).toBe('Robin liked &#60;b&#62;Fish &#38; chips&#60;/b&#62;');
});

test('a tap before the first listener is delivered to it', async () => {
  const service = createService();
  const notification = await displayMessage(service);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const listener = jest.fn();

  await handleEvent({ type: EventType.PRESS, detail: { notification } });
  service.onMessage(listener);

  expect(listener.mock.calls).toEqual([
    [{ message: MESSAGE, isPressed: true }],
  ]);
});
