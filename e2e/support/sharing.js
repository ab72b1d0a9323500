import { expect } from '@playwright/test';

import { requestApi } from './api';
import { getButton, getField } from './screens';

const COVER_TIMEOUT_MS = 30_000;

export async function waitForCovers(page) {
  await expect(page.getByTestId('cover-picture')).toHaveCount(4, {
    timeout: COVER_TIMEOUT_MS,
  });
}

/** Accepts the rules on a share sheet that a new account has just opened. */
export async function acceptRules(page) {
  await getButton(page, 'I promise').tap();
  await waitForCovers(page);
}

export async function submitShareForm(page, title) {
  await getField(page, 'Title').fill(title);
  await getButton(page, 'Share to Gallery').tap();
}

export async function closeShareSheet(page, buttonName = 'Done') {
  await getButton(page, buttonName).tap();
  await getButton(page, 'Close').waitFor({ state: 'detached' });
}

export function getWorkshopCard(page, title) {
  return page.getByTestId('design-card').filter({ hasText: title });
}

/** Resolves with the number of blocks that the gallery shows for a design. */
export async function countSharedVoxels(account, designId) {
  const { scenePath } = await requestApi('GET', `/gallery/${designId}`, {
    account,
  });
  const { voxelRuns } = await requestApi('GET', scenePath, { account });
  return voxelRuns
    .filter(([colorIndex]) => colorIndex !== 0)
    .reduce((total, [, length]) => total + length, 0);
}
