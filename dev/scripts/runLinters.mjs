import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { generateApiFiles } from './lib/apiSchema.mjs';
import { CommandError, formatError, runCommand } from './lib/command.mjs';
import { ROOT_DIRECTORY } from './lib/paths.mjs';
import { runProcess } from './lib/processes.mjs';
import { runPythonModule } from './lib/python.mjs';
import { migrateDatabase, prepareServer, runFlask } from './lib/server.mjs';

function runRuff(args) {
  return runPythonModule([
    'ruff',
    ...args,
    '--config',
    'pyproject.toml',
    '.',
    '../dev',
    '../bench',
  ]);
}

async function checkApiDrift(server) {
  for (const [filePath, expectedContent] of await generateApiFiles(server)) {
    if ((await readFile(filePath, 'utf8')) !== expectedContent) {
      const relativePath = path.relative(ROOT_DIRECTORY, filePath);
      throw new CommandError(
        `${relativePath} differs from the routes. Run: npm run api:generate`,
      );
    }
  }
}

async function checkMigrationDrift(server) {
  await migrateDatabase(server);
  await runFlask(server, ['db', 'check']);
}

const CHECKS = {
  ESLint: () =>
    runProcess('eslint', ['--max-warnings=0', '--ext=.js,.mjs', '.']),
  Prettier: () => runProcess('prettier', ['--check', '.']),
  'Ruff rules': () => runRuff(['check']),
  'Ruff format': () => runRuff(['format', '--check']),
  mypy: () => runPythonModule(['mypy']),
  'API schema': checkApiDrift,
  Migrations: checkMigrationDrift,
};

runCommand(async () => {
  const server = await prepareServer('schema');
  const failedNames = [];
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck(server);
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n${formatError(error)}\n`);
      failedNames.push(name);
    }
  }
  if (failedNames.length > 0) {
    throw new CommandError(`Failed checks: ${failedNames.join(', ')}.`);
  }
});
