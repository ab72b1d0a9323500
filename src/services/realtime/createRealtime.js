import { getMeQueryKey } from '../../api/me';
import { createChangeHandlers } from './createChangeHandlers';
import { createConnection } from './createConnection';
import { createInvalidator } from './createInvalidator';

/**
 * The signed-in user's one socket. It only prompts refetches, so every screen works without it,
 * and a platform without `createSocket` has none.
 */
export function createRealtime({ platform, queryClient }) {
  const subscriberCountsByDesignId = new Map();
  const { invalidateKey, cancelPending } = createInvalidator(queryClient);
  const changeListeners = new Set();
  let isInBackground = false;
  let active = null;

  function emitSubscribe(designId) {
    if (active?.socket.connected) {
      const { socket, handlers } = active;
      // The design may have changed between the screen's request and the subscription.
      socket.emit('subscribe', { designId }, () => handlers.design(designId));
    }
  }

  function stop() {
    active?.connection.close();
    active?.socket.off();
    active?.unsubscribeFromNetwork();
    active = null;
    cancelPending();
  }

  function start(services, token) {
    stop();
    const socket = platform.createSocket?.(token);
    if (!socket) {
      return;
    }
    const connection = createConnection(socket);
    const handlers = createChangeHandlers({
      services,
      queryClient,
      invalidateKey,
    });
    socket.on('change', change => {
      handlers[change.type]?.(change.id);
      changeListeners.forEach(listener => listener(change));
    });
    let hasConnected = false;
    socket.on('connect', () => {
      // The server forgets subscriptions, and replays no event.
      subscriberCountsByDesignId.forEach((_, designId) =>
        emitSubscribe(designId),
      );
      invalidateKey([services.userId, 'notifications']);
      invalidateKey([services.userId, 'classes']);
      handlers.moderation();
      handlers.friends();
      handlers.gallery(null);
      handlers.own_design();
      // The session's start has just requested the user and the challenges.
      if (hasConnected) {
        handlers.membership();
      }
      hasConnected = true;
    });
    socket.on('connect_error', error => {
      // A 401 from the API is what ends a session.
      if (error.message === 'unauthorized') {
        invalidateKey(getMeQueryKey(services.userId));
      }
    });
    active = {
      socket,
      connection,
      handlers,
      unsubscribeFromNetwork: platform.network.subscribe(
        isReachable => isReachable && connection.retryNow(),
      ),
    };
    if (!isInBackground) {
      connection.open();
    }
  }

  function setIsInBackground(newIsInBackground) {
    isInBackground = newIsInBackground;
    if (isInBackground) {
      active?.connection.close();
    } else {
      active?.connection.open();
    }
  }

  /** Keeps the design's detail and comments current, until the returned function is called. */
  function subscribeToDesign(designId) {
    const previousCount = subscriberCountsByDesignId.get(designId) ?? 0;
    subscriberCountsByDesignId.set(designId, previousCount + 1);
    if (previousCount === 0) {
      emitSubscribe(designId);
    }
    return () => {
      const remainingCount = subscriberCountsByDesignId.get(designId) - 1;
      if (remainingCount > 0) {
        subscriberCountsByDesignId.set(designId, remainingCount);
        return;
      }
      subscriberCountsByDesignId.delete(designId);
      if (active?.socket.connected) {
        active.socket.emit('unsubscribe', { designId });
      }
    };
  }

  /** Reports each `{ type, id }` event, until the returned function is called. */
  function subscribeToChanges(listener) {
    changeListeners.add(listener);
    return () => changeListeners.delete(listener);
  }

  return {
    start,
    stop,
    setIsInBackground,
    subscribeToDesign,
    subscribeToChanges,
  };
}
