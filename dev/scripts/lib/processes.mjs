import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { execa } from 'execa';

import { addCleanup, CommandError } from './command.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';

const STOP_TIMEOUT_MS = 8_000;
const READY_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

const DEFAULT_OPTIONS = {
  cwd: ROOT_DIRECTORY,
  preferLocal: true,
  localDir: ROOT_DIRECTORY,
};

/** Runs a program to completion. Its output is shown only if it fails, unless `stdio` is given. */
export function runProcess(file, args, options = {}) {
  const subprocess = execa(file, args, {
    ...DEFAULT_OPTIONS,
    all: true,
    ...options,
  });
  addCleanup(async () => {
    subprocess.kill('SIGINT');
    await subprocess.catch(() => {});
  });
  return subprocess;
}

function signalProcessGroup(groupId, signal) {
  try {
    process.kill(-groupId, signal);
  } catch (error) {
    // macOS answers EPERM for a group that holds only exited processes.
    if (error.code !== 'ESRCH' && error.code !== 'EPERM') {
      throw error;
    }
  }
}

/**
 * Starts a long-running program in its own process group, so that stopping it also stops its
 * workers and reloaders. Its output goes to `logPath`, or else to the terminal with a prefix.
 * @returns {{ name: string, logPath?: string, exited: Promise<unknown> }}
 */
export function startService(name, file, args, { logPath, ...options } = {}) {
  const subprocess = execa(file, args, {
    ...DEFAULT_OPTIONS,
    all: true,
    buffer: false,
    detached: true,
    reject: false,
    stdin: 'ignore',
    ...options,
  });
  const exited = new Promise(resolve =>
    subprocess.once('exit', resolve).once('error', resolve),
  );
  addCleanup(async () => {
    signalProcessGroup(subprocess.pid, 'SIGTERM');
    await Promise.race([exited, sleep(STOP_TIMEOUT_MS)]);
    signalProcessGroup(subprocess.pid, 'SIGKILL');
  });
  if (logPath) {
    mkdirSync(path.dirname(logPath), { recursive: true });
    subprocess.all.pipe(createWriteStream(logPath));
  } else {
    createInterface({ input: subprocess.all }).on('line', line =>
      console.log(`[${name}] ${line}`),
    );
  }
  return { name, logPath, exited };
}

/** Never resolves: rejects as soon as one of the services exits. */
export function superviseServices(services) {
  return Promise.race(
    services.map(async ({ name, logPath, exited }) => {
      await exited;
      throw new CommandError(
        `The ${name} process exited. See ${logPath ?? 'its output above'}.`,
      );
    }),
  );
}

async function pollUrl(url) {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new CommandError(
    `${url} did not answer within ${READY_TIMEOUT_MS / 1000} s.`,
  );
}

/** Resolves once `url` answers with a 2xx status. Rejects if `service` exits first. */
export async function waitUntilReady(service, url) {
  await Promise.race([pollUrl(url), superviseServices([service])]);
}
