import path from 'node:path';

import getPort from 'get-port';

import { findChromium } from '../../../e2e/support/chromium.js';
import { CommandError } from './command.mjs';
import { ARTIFACTS_DIRECTORY } from './paths.mjs';
import { runProcess } from './processes.mjs';
import {
  migrateDatabase,
  prepareServer,
  seedDatabase,
  startApi,
  startMailSink,
  startWorker,
} from './server.mjs';
import { buildStaticPreview, serveStaticPreview } from './staticPreview.mjs';

const HOST = '127.0.0.1';

function checkChromium() {
  try {
    findChromium();
  } catch (error) {
    throw new CommandError(error.message);
  }
}

async function startServers(projectName) {
  const previewPort = await getPort({ host: HOST });
  const previewUrl = `http://${HOST}:${previewPort}`;
  const server = await prepareServer(projectName, {
    corsOrigins: [previewUrl],
  });
  await migrateDatabase(server);
  await seedDatabase(server);

  console.log(
    'Building the preview bundle. The first build takes a few minutes.',
  );
  const previewDirectory = path.join(server.stateDirectory, 'preview');
  await buildStaticPreview(previewDirectory);
  await serveStaticPreview(previewDirectory, previewPort);

  const getLogPath = name =>
    path.join(ARTIFACTS_DIRECTORY, 'logs', `${projectName}-${name}.log`);
  const apiPort = await getPort({ host: HOST });
  startMailSink(server, { logPath: getLogPath('mail') });
  startWorker(server, { logPath: getLogPath('worker') });
  await startApi(server, {
    host: HOST,
    port: apiPort,
    logPath: getLogPath('api'),
  });
  return {
    // e2e/support/xp.js runs a script against this server's database.
    ...server.env,
    E2E_MAIL_LOG_PATH: getLogPath('mail'),
    E2E_PREVIEW_URL: previewUrl,
    E2E_API_URL: `http://${HOST}:${apiPort}`,
  };
}

/**
 * Runs a project of `playwright.config.js` against servers of its own, or against the running
 * ones that E2E_PREVIEW_URL and E2E_API_URL name.
 * @param {'e2e' | 'screenshots'} projectName
 * @param {string[]} args File filters and options for `playwright test`.
 */
export async function runPlaywright(projectName, args) {
  checkChromium();
  const { E2E_PREVIEW_URL, E2E_API_URL } = process.env;
  if (Boolean(E2E_PREVIEW_URL) !== Boolean(E2E_API_URL)) {
    throw new CommandError(
      'Set both E2E_PREVIEW_URL and E2E_API_URL, or neither.',
    );
  }
  const env = E2E_PREVIEW_URL ? {} : await startServers(projectName);
  await runProcess(
    'playwright',
    ['test', `--project=${projectName}`, ...args],
    {
      env,
      stdio: 'inherit',
    },
  );
}
