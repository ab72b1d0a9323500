/** @import { PushService } from '../../src/services/push/PushService' */

/**
 * A notification tray in memory. Beyond the interface, tests get `displayedMessages`,
 * `isPermissionGranted`, `emitMessages` and `pressMessage`.
 *
 * @implements {PushService}
 */
export class FakePushService {
  token = `fake-push-token-${Math.random().toString(36).slice(2)}`;
  isPermissionGranted = true;
  isEnabled = false;
  displayedMessages = [];
  listeners = new Set();

  async register() {
    return this.isPermissionGranted ? this.token : null;
  }

  onMessage(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async setEnabled(isEnabled) {
    this.isEnabled = isEnabled;
    if (!isEnabled) {
      this.displayedMessages = [];
    }
  }

  async displayMessage(message) {
    if (this.isEnabled) {
      this.removeMessage(message.id);
      this.displayedMessages.push(message);
    }
  }

  /** Delivers scripted messages in order, as a push vendor would. */
  emitMessages(messages) {
    for (const message of this.isEnabled ? messages : []) {
      this.displayMessage(message);
      this.listeners.forEach(listener =>
        listener({ message, isPressed: false }),
      );
    }
  }

  pressMessage(message) {
    this.removeMessage(message.id);
    this.listeners.forEach(listener => listener({ message, isPressed: true }));
  }

  removeMessage(messageId) {
    this.displayedMessages = this.displayedMessages.filter(
      ({ id }) => id !== messageId,
    );
  }
}
