import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import getPort from 'get-port';

import { addCleanup } from './command.mjs';
import { DATA_DIRECTORY, SERVER_DIRECTORY } from './paths.mjs';
import { runProcess, startService, waitUntilReady } from './processes.mjs';
import {
  checkPythonPackages,
  PYTHON_PATH,
  runPythonModule,
} from './python.mjs';
import { prepareDatabase, prepareRedisIndex } from './stores.mjs';

/** Each command has its own database, Redis index and state directory. */
const PROFILES = {
  development: { redisIndex: 10, isTemporary: false },
  test0: { redisIndex: 11, isTemporary: true },
  test1: { redisIndex: 9, isTemporary: true },
  test2: { redisIndex: 8, isTemporary: true },
  test3: { redisIndex: 7, isTemporary: true },
  e2e: { redisIndex: 12, isTemporary: true },
  screenshots: { redisIndex: 13, isTemporary: true },
  schema: { redisIndex: 14, isTemporary: true },
  benchSmall: { redisIndex: 15, isTemporary: true },
  benchLarge: { redisIndex: 15, isTemporary: true },
};

const FLASK_ARGUMENTS = ['flask', '--app', 'shapeshore'];
const CELERY_ARGUMENTS = ['celery', '--quiet', '--app', 'shapeshore.worker'];

/** Returns the random hex string stored in `filePath`, which the first call creates. */
async function loadRandomValue(filePath, byteCount) {
  if (!existsSync(filePath)) {
    await writeFile(filePath, randomBytes(byteCount).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFile(filePath, 'utf8');
}

/**
 * Checks the server's prerequisites and creates the profile's stores. The database is not migrated.
 * @param {keyof typeof PROFILES} profileName
 * @returns {Promise<{ env: Record<string, string>, stateDirectory: string }>}
 */
export async function prepareServer(profileName, { corsOrigins = [] } = {}) {
  const { redisIndex, isTemporary } = PROFILES[profileName];
  await checkPythonPackages();

  const stateDirectory = path.join(
    DATA_DIRECTORY,
    isTemporary ? `${profileName}-${process.pid}` : profileName,
  );
  const mediaDirectory = path.join(stateDirectory, 'media');
  await mkdir(mediaDirectory, { recursive: true });
  if (isTemporary) {
    addCleanup(() => rm(stateDirectory, { recursive: true, force: true }));
  }

  // Rows refer to files in the media directory, so each state directory has its own database.
  const databaseId = await loadRandomValue(
    path.join(stateDirectory, 'database-id'),
    4,
  );
  const databaseUrl = await prepareDatabase(
    `shapeshore_${profileName}_${databaseId}`,
    { isTemporary },
  );
  const redisUrl = await prepareRedisIndex(redisIndex, { isTemporary });

  const env = {
    CORS_ORIGINS: corsOrigins.join(','),
    DATABASE_URL: databaseUrl,
    MAIL_SENDER: 'Shapeshore <hello@example.com>',
    MEDIA_DIRECTORY: mediaDirectory,
    PYTHONUNBUFFERED: '1',
    REDIS_URL: redisUrl,
    // The development API listens on the LAN, so its secret is never a committed constant.
    SECRET_KEY: await loadRandomValue(
      path.join(stateDirectory, 'secret-key'),
      32,
    ),
    SMTP_URL: `smtp://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`,
  };
  return { env, stateDirectory };
}

export function runFlask(server, args) {
  return runPythonModule([...FLASK_ARGUMENTS, ...args], { env: server.env });
}

export async function migrateDatabase(server) {
  await runFlask(server, ['db', 'upgrade']);
}

export async function seedDatabase(server) {
  await runProcess(PYTHON_PATH, ['dev/seed/seed_database.py'], {
    env: { ...server.env, PYTHONPATH: SERVER_DIRECTORY },
  });
}

function startPythonService(name, server, args, options) {
  return startService(name, PYTHON_PATH, ['-m', ...args], {
    cwd: SERVER_DIRECTORY,
    env: server.env,
    ...options,
  });
}

/** Starts the API and waits until it answers. The debugger stays off: it can execute code. */
export async function startApi(
  server,
  { host, port, shouldReload = false, logPath },
) {
  const reloadFlag = shouldReload ? '--reload' : '--no-reload';
  const args = [
    'run',
    `--host=${host}`,
    `--port=${port}`,
    '--no-debugger',
    reloadFlag,
  ];
  const service = startPythonService(
    'api',
    server,
    [...FLASK_ARGUMENTS, ...args],
    { logPath },
  );
  await waitUntilReady(service, `http://127.0.0.1:${port}/health`);
  return service;
}

export function startWorker(server, { logPath } = {}) {
  const args = [...CELERY_ARGUMENTS, 'worker', '--pool=solo'];
  return startPythonService('worker', server, args, { logPath });
}

export function startMailSink(server, { logPath } = {}) {
  return startService('mail', PYTHON_PATH, ['dev/mail/smtp_sink.py'], {
    env: server.env,
    logPath,
  });
}

export function startBeat(server) {
  const schedulePath = path.join(server.stateDirectory, 'beat-schedule');
  const args = [...CELERY_ARGUMENTS, 'beat', `--schedule=${schedulePath}`];
  return startPythonService('beat', server, args);
}
