import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';

import { buildSync } from 'esbuild';

const repositoryRoot = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Loads app modules, whose imports have no file extensions and so do not resolve in Node.
 * @param {string[]} modulePaths relative to the repository's root
 * @returns {object} the exports of all of them
 */
export function importBundled(modulePaths) {
  const { outputFiles } = buildSync({
    stdin: {
      contents: modulePaths
        .map(modulePath => `export * from './${modulePath}';`)
        .join('\n'),
      resolveDir: repositoryRoot,
    },
    bundle: true,
    format: 'cjs',
    write: false,
  });
  const module = { exports: {} };
  compileFunction(outputFiles[0].text, ['module'])(module);
  return module.exports;
}
