import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from './lib/command.mjs';
import { EXPO_ENVIRONMENT, PREVIEW_PUBLIC_DIRECTORY } from './lib/expo.mjs';
import { findLanHost, requireFreePort } from './lib/network.mjs';
import { ROOT_DIRECTORY } from './lib/paths.mjs';
import {
  startService,
  superviseServices,
  waitUntilReady,
} from './lib/processes.mjs';
import {
  migrateDatabase,
  prepareServer,
  seedDatabase,
  startApi,
  startBeat,
  startMailSink,
  startWorker,
} from './lib/server.mjs';

async function startMetro({ port, apiUrl }) {
  const service = startService(
    'metro',
    'expo',
    ['start', '--port', String(port)],
    {
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_FOLDER: PREVIEW_PUBLIC_DIRECTORY,
      },
    },
  );
  await waitUntilReady(service, `http://127.0.0.1:${port}/status`);
  return service;
}

async function printSummary({ lanHost, metroPort, apiUrl }) {
  const accountsPath = path.join(ROOT_DIRECTORY, 'dev/seed/accounts.json');
  const accounts = JSON.parse(await readFile(accountsPath, 'utf8'));
  const lines = [
    'Shapeshore is running. The first page load bundles the app and can take a few minutes.',
    '',
    `  Preview  http://localhost:${metroPort}/`,
    `  API      ${apiUrl}`,
    `  Metro    http://${lanHost}:${metroPort} (for a phone on this network)`,
    '',
    'Test logins:',
    ...accounts.map(
      ({ email, password, loginCode, pictureIds, label }) =>
        `  ${email ?? loginCode}  ${
          password ?? pictureIds.join(', ')
        }  (${label})`,
    ),
    '',
    'Press Ctrl-C to stop.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

runCommand(async () => {
  const apiPort = await requireFreePort('API_PORT', 5000);
  const metroPort = await requireFreePort('METRO_PORT', 8081);
  const lanHost = findLanHost();
  const apiUrl = `http://${lanHost}:${apiPort}`;
  const corsOrigins = ['localhost', '127.0.0.1', lanHost].map(
    host => `http://${host}:${metroPort}`,
  );

  const server = await prepareServer('development', { corsOrigins });
  console.log('Migrating and seeding the development database.');
  await migrateDatabase(server);
  await seedDatabase(server);

  const services = await Promise.all([
    startApi(server, { host: '0.0.0.0', port: apiPort, shouldReload: true }),
    startMetro({ port: metroPort, apiUrl }),
    startWorker(server),
    startBeat(server),
    startMailSink(server),
  ]);
  await printSummary({ lanHost, metroPort, apiUrl });
  await superviseServices(services);
});
