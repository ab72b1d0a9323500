import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { createCredentials, requestApi } from './api';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/**
 * Creates a moderator with `flask create-moderator` and signs in through the API.
 * Returns `{ email, password, token, user }`. Like `grantXp`, it needs the server's environment
 * variables.
 */
export async function createModerator({ displayName = 'Morgan' } = {}) {
  const credentials = createCredentials();
  const command = promisify(execFile)(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    [
      '-m',
      'flask',
      '--app=shapeshore',
      'create-moderator',
      credentials.email,
      `--display-name=${displayName}`,
      '--birth-year=1985',
      '--time-zone=Europe/London',
      '--password-stdin',
    ],
    { cwd: SERVER_DIRECTORY },
  );
  command.child.stdin.end(credentials.password);
  await command;
  const session = await requestApi('POST', '/auth/login', {
    body: credentials,
  });
  return { ...credentials, ...session };
}

/** Reports a design or a comment as `account`. */
export function reportItem(account, targetType, targetId, reason = 'unkind') {
  const body = { targetType, targetId, reason };
  return requestApi('POST', '/reports', { account, body });
}
