import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { convertFont, FONT_INPUT_PATHS } from '../geometry/convertFont.mjs';
import {
  convertManifold,
  MANIFOLD_INPUT_PATHS,
} from '../geometry/convertManifold.mjs';
import { runCommand } from './lib/command.mjs';
import { ROOT_DIRECTORY } from './lib/paths.mjs';

const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'src/modeling/solid/generated',
);
// Neither Jest's Babel transform nor ESLint selects the .cjs extension.
const MANIFOLD_PATH = path.join(OUTPUT_DIRECTORY, 'manifold.cjs');
const FONT_PATH = path.join(OUTPUT_DIRECTORY, 'font.json');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');

function hashInputs() {
  const hash = createHash('sha256');
  for (const inputPath of [
    fileURLToPath(import.meta.url),
    ...MANIFOLD_INPUT_PATHS,
    ...FONT_INPUT_PATHS,
  ]) {
    hash.update(readFileSync(inputPath));
  }
  return hash.digest('hex');
}

/** A running Metro must never read a partly written module. */
function writeAtomically(filePath, text) {
  writeFileSync(`${filePath}.tmp`, text);
  renameSync(`${filePath}.tmp`, filePath);
}

runCommand(async () => {
  const inputHash = hashInputs();
  if (
    [MANIFOLD_PATH, FONT_PATH, HASH_PATH].every(existsSync) &&
    readFileSync(HASH_PATH, 'utf8') === inputHash
  ) {
    return;
  }
  console.log('Converting Manifold and the 3D font.');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeAtomically(MANIFOLD_PATH, await convertManifold());
  const createManifoldModule = createRequire(import.meta.url)(MANIFOLD_PATH);
  writeAtomically(
    FONT_PATH,
    JSON.stringify(convertFont(createManifoldModule())),
  );
  writeFileSync(HASH_PATH, inputHash);
});
