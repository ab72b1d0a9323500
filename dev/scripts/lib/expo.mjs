import path from 'node:path';

import { runProcess } from './processes.mjs';

export const PREVIEW_ENTRY_FILE = 'dev/preview/index.js';
export const PREVIEW_PUBLIC_DIRECTORY = 'dev/preview/public';

/** Keeps Expo's command line from contacting its services, opening windows or editing files. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Writes a production bundle, its source map and its assets into `outputDirectory`. */
export async function buildBundle({
  platform,
  entryFile,
  outputDirectory,
  env,
}) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  await runProcess(
    'expo',
    [
      'export:embed',
      ...['--platform', platform],
      ...['--entry-file', entryFile],
      ...['--dev', 'false'],
      ...['--minify', 'false'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', sourceMapPath],
      ...['--assets-dest', outputDirectory],
    ],
    { env: { ...EXPO_ENVIRONMENT, ...env } },
  );
  return { bundlePath, sourceMapPath };
}
