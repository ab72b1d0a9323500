import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(
  new URL('../../..', import.meta.url),
);
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Git-ignored state: uploaded media, the beat schedule and build output. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
export const ARTIFACTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts');
