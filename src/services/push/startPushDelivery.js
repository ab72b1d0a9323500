import { isRefusal } from '../../api/ApiError';
import { fetchNotifications } from '../../api/notifications';
import { putPushToken } from '../../api/settings';
import {
  describeNotification,
  isSupportedType,
} from '../notifications/describeNotification';
import { getNotificationTarget } from '../notifications/notificationTargets';
import { createRetryingTask } from '../sync/retryingTask';

function createMessage(userId, notification) {
  const { sentenceParts, detail } = describeNotification(notification);
  return {
    id: notification.id,
    userId,
    title: sentenceParts.join(''),
    body: detail,
    target: getNotificationTarget(notification) ?? { name: 'Notifications' },
  };
}

/**
 * Stores the device token with the session, and displays each notification that the socket
 * announces, until the returned function is called. `onRevoked` reports a withdrawn permission.
 */
export function startPushDelivery({ push, realtime, services, onRevoked }) {
  const { client, userId } = services;
  let isStopped = false;

  const registration = createRetryingTask(async () => {
    const token = await push.register({ shouldPrompt: false });
    if (isStopped) {
      return;
    }
    if (!token) {
      onRevoked();
      return;
    }
    await putPushToken(client, token).catch(error => {
      // After a refusal, the next GET /me stops the delivery.
      if (!isRefusal(error)) {
        throw error;
      }
    });
  });

  /** Reads the list, because it applies blocks, reports and the age rules. */
  async function displayNotification(notificationId) {
    const { notifications } = await fetchNotifications(client);
    const notification = notifications.find(({ id }) => id === notificationId);
    if (
      !isStopped &&
      notification?.isRead === false &&
      isSupportedType(notification)
    ) {
      await push.displayMessage(createMessage(userId, notification));
    }
  }

  const unsubscribe = realtime.subscribeToChanges(({ type, id }) => {
    if (type === 'notification' && id) {
      // Best effort: the notifications screen lists it regardless.
      displayNotification(id).catch(() => {});
    }
  });
  push.setEnabled(true);
  registration.enable();
  registration.run();

  return () => {
    isStopped = true;
    unsubscribe();
    registration.disable();
    push.setEnabled(false);
  };
}
