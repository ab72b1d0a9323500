import { readFile } from 'node:fs/promises';

import { expect } from './fixtures';

/** Waits until the development SMTP sink has printed a reset code for `email`. */
export async function waitForResetCode(email) {
  async function readCode() {
    const log = await readFile(process.env.E2E_MAIL_LOG_PATH, 'utf8');
    const message = log.split(`To: ${email}`)[1];
    return message?.match(/ {4}([0-9A-Z]{8})\s/)?.[1];
  }
  await expect.poll(readCode).toBeDefined();
  return readCode();
}
