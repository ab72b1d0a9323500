import { getRetryDelayMs } from '../sync/retryingTask';

// A server that accepts and then drops each connection must not reset the backoff.
const STABLE_CONNECTION_MS = 10000;

/** Keeps `socket` connected between `open` and `close`, with jittered exponential backoff. */
export function createConnection(socket) {
  let isOpen = false;
  let failureCount = 0;
  let retryTimer = null;
  let stabilityTimer = null;

  function connect() {
    clearTimeout(retryTimer);
    retryTimer = null;
    socket.connect();
  }

  function scheduleRetry() {
    clearTimeout(stabilityTimer);
    if (isOpen && retryTimer === null) {
      failureCount += 1;
      retryTimer = setTimeout(connect, getRetryDelayMs(failureCount));
    }
  }

  socket.on('connect', () => {
    stabilityTimer = setTimeout(() => {
      failureCount = 0;
    }, STABLE_CONNECTION_MS);
  });
  socket.on('connect_error', scheduleRetry);
  socket.on('disconnect', scheduleRetry);

  return {
    open() {
      if (!isOpen) {
        isOpen = true;
        failureCount = 0;
        connect();
      }
    },
    close() {
      isOpen = false;
      clearTimeout(retryTimer);
      retryTimer = null;
      socket.disconnect();
    },
    /** Skips the remaining backoff delay, if a retry is scheduled. */
    retryNow() {
      if (retryTimer !== null) {
        connect();
      }
    },
  };
}
