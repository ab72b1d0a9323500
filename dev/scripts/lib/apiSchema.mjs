import { readFile } from 'node:fs/promises';
import path from 'node:path';

import openapiTypescript, {
  astToString,
  COMMENT_HEADER,
} from 'openapi-typescript';

import { ROOT_DIRECTORY } from './paths.mjs';
import { runFlask } from './server.mjs';

/** Returns the expected content of each generated API file, keyed by its absolute path. */
export async function generateApiFiles(server) {
  const temporaryPath = path.join(server.stateDirectory, 'openapi.json');
  await runFlask(server, ['openapi', 'write', '--format=json', temporaryPath]);
  const specification = await readFile(temporaryPath, 'utf8');
  const types = astToString(await openapiTypescript(JSON.parse(specification)));
  return new Map([
    [path.join(ROOT_DIRECTORY, 'server/openapi.json'), specification],
    [
      path.join(ROOT_DIRECTORY, 'src/api/schema.d.ts'),
      `${COMMENT_HEADER}${types}`,
    ],
  ]);
}
