import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { requestApi } from './api';
import { uploadSampleDesign } from './designs';
import { expect } from './fixtures';
import { uploadSampleCover } from './gallery';
import { getButton } from './screens';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Opens a competition for one test. Like `grantXp`, it needs the server's environment variables. */
export async function createOpenCompetition(account) {
  const { stdout } = await promisify(execFile)(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['dev/seed/open_competition.py'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY },
    },
  );
  return requestApi('GET', `/competitions/${stdout.trim()}`, { account });
}

export async function uploadPicturedDesign(account, sample, title) {
  const designId = await uploadSampleDesign(account, sample, title);
  const thumbnailKey = await uploadSampleCover(account, sample);
  await requestApi('PUT', `/designs/${designId}/thumbnail`, {
    account,
    body: { revision: 1, thumbnailKey },
  });
  return designId;
}

export async function enterSampleDesign(account, competition, sample, title) {
  const designId = await uploadPicturedDesign(account, sample, title);
  const route = `/competitions/${competition.id}/entry`;
  const body = { designId, title };
  return (await requestApi('PUT', route, { account, body })).entry;
}

export function sendPlacement(moderator, { id, version }, placement) {
  return requestApi('PUT', `/moderation/competition-entries/${id}/placement`, {
    account: moderator,
    body: { placement, version },
  });
}

export async function openCompetitions(page) {
  await getButton(page, 'Visit Competitions').tap();
}

export async function openModeratorCompetitions(page) {
  await getButton(page, /^Moderation/).tap();
  await getButton(page, 'Manage competitions').tap();
}

/** Opens `competition` from its row in the list of months. */
export async function openMonth(page, { theme, month }) {
  const row = getButton(
    page,
    new RegExp(`^${theme}, \\w+ ${month.slice(0, 4)}`),
  );
  // FlashList mounts only the rows near the viewport.
  await expect(async () => {
    await page.getByTestId('competition-list').evaluate(list => {
      list.scrollTop += list.clientHeight / 2;
    });
    await expect(row).toBeVisible({ timeout: 300 });
  }).toPass();
  await row.tap();
}

/** Closes entries from the competition's screen, as a moderator. */
export async function closeEntries(page) {
  await getButton(page, 'Edit competition').tap();
  await getButton(page, 'Close entries now').tap();
  await getButton(page, 'Yes, close them').tap();
  await getButton(page, 'Announce results').waitFor();
}
