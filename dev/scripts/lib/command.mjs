import { constants } from 'node:os';

import { ExecaError } from 'execa';

/** A fault that the developer can fix. Its message is one line that says how. */
export class CommandError extends Error {}

const cleanups = [];
let cleanupPromise = null;

/** Registers work to do when the command ends for any reason. The last registered runs first. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

async function runCleanups() {
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()();
    } catch (error) {
      console.error(`Cleanup failed: ${error.message}`);
    }
  }
}

async function exitCommand(exitCode) {
  cleanupPromise ??= runCleanups();
  await cleanupPromise;
  process.exit(exitCode);
}

/** Returns the text to print for an error: a stack trace only if the error is unexpected. */
export function formatError(error) {
  if (error instanceof CommandError) {
    return error.message;
  }
  if (error instanceof ExecaError) {
    return [error.all, error.shortMessage].filter(Boolean).join('\n');
  }
  return error.stack ?? String(error);
}

/** Runs a script's main function, then the cleanups, also after a failure or a signal. */
export async function runCommand(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitCommand(128 + constants.signals[signal]));
  }
  try {
    await main();
    await exitCommand(0);
  } catch (error) {
    // An error during cleanup is only the effect of stopping a child process.
    if (!cleanupPromise) {
      console.error(formatError(error));
      await exitCommand(1);
    }
  }
}
