/* eslint-env node */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const LIBRARY_DIRECTORY = path.resolve(
  __dirname,
  '../../server/shapeshore/challenges/library',
);

/** Returns a [file name without extension, template] pair for each file of the server's library. */
export function readTemplateEntries() {
  return readdirSync(LIBRARY_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(LIBRARY_DIRECTORY, fileName), 'utf8')),
    ]);
}
