import { runCommand } from './lib/command.mjs';
import { runPythonModule } from './lib/python.mjs';
import { prepareServer } from './lib/server.mjs';

runCommand(async () => {
  const { env } = await prepareServer('test');
  await runPythonModule(['pytest', ...process.argv.slice(2)], {
    env,
    stdio: 'inherit',
  });
});
