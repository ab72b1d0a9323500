const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60000;

/** Exponential backoff. The jitter keeps a classroom of devices from retrying at once. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(
    MAX_DELAY_MS,
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `execute` on demand, one run at a time, and again with backoff after it rejects. */
export function createRetryingTask(execute) {
  let isEnabled = false;
  let isRunRequested = false;
  let activeRun = null;
  let retryTimer = null;
  let failureCount = 0;

  async function runWhileRequested() {
    let lastError = null;
    while (isEnabled && isRunRequested) {
      isRunRequested = false;
      try {
        await execute();
        lastError = null;
        failureCount = 0;
      } catch (error) {
        lastError = error;
        failureCount += 1;
      }
    }
    activeRun = null;
    if (lastError && isEnabled) {
      retryTimer = setTimeout(run, getRetryDelayMs(failureCount));
    }
    return lastError;
  }

  /** Runs now, or after the active run. Resolves with the last run's error or null. */
  function run() {
    clearTimeout(retryTimer);
    isRunRequested = true;
    activeRun = activeRun ?? Promise.resolve().then(runWhileRequested);
    return activeRun;
  }

  return {
    run,
    getActiveRun: () => activeRun,
    resetBackoff() {
      failureCount = 0;
    },
    enable() {
      isEnabled = true;
    },
    disable() {
      isEnabled = false;
      clearTimeout(retryTimer);
    },
  };
}
