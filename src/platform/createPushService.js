/** @import { PushService } from '../services/push/PushService' */
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { colors } from '../theme';
import { strings } from '../translations';

const TOKEN_KEY = 'push/deviceToken';
const CHANNEL_ID = 'activity';

/** Android renders a title and a body as HTML. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    : text;
}

function createNotification(message) {
  return {
    id: message.id,
    title: escapeText(message.title),
    ...(message.body && { body: escapeText(message.body) }),
    data: { message: JSON.stringify(message) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.primary,
      visibility: AndroidVisibility.SECRET,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
    ios: { foregroundPresentationOptions: { sound: false, badge: false } },
  };
}

/**
 * Local notifications through notifee. With no push vendor, the token is a random id of this
 * installation. Call it at start-up, because notifee needs its background handler by then.
 *
 * @returns {PushService}
 */
export function createPushService(keyValueStore) {
  const listeners = new Set();
  let isEnabled = false;
  // A tap that starts the app arrives before any listener.
  let pendingEvent = null;

  function emitPress(notification) {
    if (typeof notification?.data?.message === 'string') {
      const message = JSON.parse(notification.data.message);
      const event = { message, isPressed: true };
      pendingEvent = listeners.size === 0 ? event : null;
      listeners.forEach(listener => listener(event));
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  async function emitInitialPress() {
    emitPress((await notifee.getInitialNotification())?.notification);
  }

  async function loadToken() {
    const token = (await keyValueStore.getItem(TOKEN_KEY)) ?? createUuid();
    await keyValueStore.setItem(TOKEN_KEY, token);
    return token;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // On iOS, the tap that started the app is a foreground event.
  if (Platform.OS === 'android') {
    // After a failure, the app opens on its first screen.
    emitInitialPress().catch(() => {});
  }

  return {
    async register({ shouldPrompt }) {
      const { authorizationStatus } = await (shouldPrompt
        ? notifee.requestPermission({ sound: false, badge: false })
        : notifee.getNotificationSettings());
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED
        ? loadToken()
        : null;
    },

    onMessage(listener) {
      listeners.add(listener);
      if (pendingEvent) {
        listener(pendingEvent);
        pendingEvent = null;
      }
      return () => listeners.delete(listener);
    },

    async setEnabled(newIsEnabled) {
      isEnabled = newIsEnabled;
      if (!isEnabled) {
        await notifee.cancelAllNotifications();
      }
    },

    async displayMessage(message) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: strings.settings.push.channel,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.SECRET,
        vibration: false,
      });
      if (isEnabled) {
        await notifee.displayNotification(createNotification(message));
      }
    },
  };
}
