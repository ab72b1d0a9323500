import { readFile } from 'node:fs/promises';

import seededAccounts from '../../dev/seed/accounts.json';
import { openAppSignedIn } from './app';
import { getTitledButton } from './assignments';
import { getButton } from './screens';
import { openClassDashboard } from './teaching';

/** Tests share this class, so they must not change it. */
export async function openSeededClass(page) {
  await openAppSignedIn(
    page,
    seededAccounts.find(({ role }) => role === 'teacher'),
  );
  await openClassDashboard(page);
}

/** From the Insights tab. */
export async function openPrintSheet(page, assignmentTitle) {
  await getTitledButton(page, assignmentTitle).tap();
  await getButton(page, 'Print files').tap();
  await getButton(page, 'Make ZIP').tap({ trial: true });
}

/** Taps the button, and returns the file that the preview downloads in place of sharing it. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).tap(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
