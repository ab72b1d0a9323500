import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateApiFiles } from './lib/apiSchema.mjs';
import { runCommand } from './lib/command.mjs';
import { ROOT_DIRECTORY } from './lib/paths.mjs';
import { prepareServer } from './lib/server.mjs';

runCommand(async () => {
  const server = await prepareServer('schema');
  for (const [filePath, content] of await generateApiFiles(server)) {
    await writeFile(filePath, content);
    console.log(`Wrote ${path.relative(ROOT_DIRECTORY, filePath)}`);
  }
});
