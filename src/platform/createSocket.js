import { io } from 'socket.io-client';

/**
 * A Socket.IO client that is not yet connected. It does not reconnect by itself, because
 * `createConnection` also retries after a refusal, which Socket.IO treats as final.
 */
export function createSocket(apiBaseUrl, token) {
  // Socket.IO would read a path in the URL as a namespace.
  const [, origin, basePath] = /^(\w+:\/\/[^/]+)(.*?)\/?$/.exec(apiBaseUrl);
  return io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
}
