import { EventEmitter } from 'node:events';

/**
 * A Socket.IO server and its clients in memory. Hand `createSocket` to `createMemoryPlatform`.
 *
 * - `connectError`, while it is set, fails every connection attempt.
 * - `sockets` lists the clients, each with its `token`, `attemptCount` and subscribed `designIds`.
 * - `emitChange(type, id)` reaches connected clients; a `design` event reaches only subscribers.
 * - `dropConnections()` disconnects them.
 */
export function createFakeSocketServer() {
  function createSocket(token) {
    const events = new EventEmitter();
    let isConnecting = false;

    function finishAttempt() {
      if (isConnecting) {
        isConnecting = false;
        socket.connected = !server.connectError;
        if (socket.connected) {
          events.emit('connect');
        } else {
          events.emit('connect_error', server.connectError);
        }
      }
    }

    const socket = {
      token,
      events,
      connected: false,
      attemptCount: 0,
      designIds: new Set(),
      on: (name, listener) => events.on(name, listener),
      off: () => events.removeAllListeners(),
      connect() {
        socket.attemptCount += 1;
        isConnecting = true;
        Promise.resolve().then(finishAttempt);
      },
      disconnect() {
        isConnecting = false;
        if (socket.connected) {
          socket.connected = false;
          socket.designIds.clear();
          events.emit('disconnect');
        }
      },
      emit(name, { designId }, acknowledge) {
        socket.designIds[name === 'subscribe' ? 'add' : 'delete'](designId);
        Promise.resolve().then(acknowledge);
      },
    };
    server.sockets.push(socket);
    return socket;
  }

  const server = {
    createSocket,
    sockets: [],
    connectError: null,
    emitChange(type, id = null) {
      server.sockets
        .filter(({ connected }) => connected)
        .filter(({ designIds }) => type !== 'design' || designIds.has(id))
        .forEach(({ events }) => events.emit('change', { type, id }));
    },
    dropConnections: () =>
      server.sockets.forEach(socket => socket.disconnect()),
  };
  return server;
}
