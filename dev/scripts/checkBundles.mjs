import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { CommandError, runCommand } from './lib/command.mjs';
import { evaluateBundle } from './lib/evaluateBundle.mjs';
import { buildBundle } from './lib/expo.mjs';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './lib/paths.mjs';
import { runProcess } from './lib/processes.mjs';

const PLATFORMS = ['android', 'ios'];

/** The bundle is never run against a server, but a release build requires an address. */
const API_URL = 'https://api.shapeshore.invalid';

const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|node_modules\/(react-dom|react-native-web))\//;

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function checkSources(platform, sources) {
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new CommandError(
      `The ${platform} bundle contains development modules: ${forbiddenSources.join(
        ', ',
      )}`,
    );
  }
}

async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  await runProcess(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return (await stat(bytecodePath)).size;
}

async function checkBundle(platform) {
  const outputDirectory = path.join(DATA_DIRECTORY, 'bundles', platform);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  console.log(`Building the ${platform} release bundle.`);
  const { bundlePath, sourceMapPath } = await buildBundle({
    platform,
    entryFile: 'index.js',
    outputDirectory,
    env: { EXPO_PUBLIC_API_URL: API_URL },
  });
  const sourceMap = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  checkSources(platform, sourceMap.sources);
  const bytecodeBytes = await compileBytecode(bundlePath);
  const source = await readFile(bundlePath, 'utf8');
  const appModuleCount = evaluateBundle({
    platform,
    bundlePath,
    source,
    sourceMap,
  });

  const megabytes = (bytecodeBytes / 1e6).toFixed(1);
  console.log(
    `PASS ${platform}: ${megabytes} MB of bytecode, ${appModuleCount} app modules loaded, one subtraction correct`,
  );
}

runCommand(async () => {
  const requestedPlatforms = process.argv.slice(2);
  for (const platform of requestedPlatforms.length > 0
    ? requestedPlatforms
    : PLATFORMS) {
    await checkBundle(platform);
  }
});
