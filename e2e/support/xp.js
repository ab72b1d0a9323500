import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { requestApi } from './api';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/**
 * Adds XP to an account's ledger, refreshes `account.user` and returns it. Today's first-save cap
 * stays unused. The app celebrates any level gained, unless `isCelebrated` is true.
 *
 * It needs the server's environment variables. `npm run test:e2e` sets them for its own server;
 * export them when E2E_API_URL names a running one.
 */
export async function grantXp(account, amount, { isCelebrated = false } = {}) {
  await promisify(execFile)(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['dev/seed/grant_xp.py', account.email, String(amount)],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY },
    },
  );
  account.user = await requestApi('GET', '/me', { account });
  if (isCelebrated) {
    const body = { celebratedLevel: account.user.level };
    account.user = await requestApi('PATCH', '/me', { account, body });
  }
  return account.user;
}
