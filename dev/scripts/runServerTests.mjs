import { availableParallelism } from 'node:os';

import { runCommand } from './lib/command.mjs';
import { runPythonModule } from './lib/python.mjs';
import { prepareServer } from './lib/server.mjs';

const MAX_WORKER_COUNT = 4;

runCommand(async () => {
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const env = {};
  for (let index = 0; index < workerCount; index++) {
    const server = await prepareServer(`test${index}`);
    env[`DATABASE_URL_gw${index}`] = server.env.DATABASE_URL;
    env[`REDIS_URL_gw${index}`] = server.env.REDIS_URL;
  }
  // Some files build a large scenario once, so a file stays on one worker.
  const options = [`--numprocesses=${workerCount}`, '--dist=loadfile'];
  await runPythonModule(['pytest', ...options, ...process.argv.slice(2)], {
    env,
    stdio: 'inherit',
  });
});
