import { expect, requestApi, test } from '../support';
import {
  closeEditor,
  getSizeChip,
  placeBlocks,
  saveDesign,
  startNewDesign,
  TEN_CELLS,
} from '../support/editor';

test('saving ten blocks puts a draft in the Workshop and pays 10 XP', async ({
  signedInPage: page,
  account,
}) => {
  await expect(page.getByText('0 / 100 XP', { exact: true })).toBeVisible();
  await startNewDesign(page);

  await placeBlocks(page, TEN_CELLS);
  await expect(getSizeChip(page)).toHaveText('5 × 2 × 1 mm');
  await saveDesign(page);
  await expect(page.getByText(/\+10 XP for/)).toBeVisible();

  await closeEditor(page);
  const card = page.getByTestId('design-card');
  await expect(card).toContainText('My design 1');
  await expect(card).toContainText('Draft');
  await page.getByRole('tab', { name: 'World' }).tap();
  await expect(page.getByText('10 / 100 XP', { exact: true })).toBeVisible();

  const { designs } = await requestApi('GET', '/designs/changes', { account });
  expect(designs).toMatchObject([{ status: 'draft' }]);
  const scene = await requestApi('GET', `/media/${designs[0].sceneFileKey}`, {
    account,
  });
  const voxelCount = scene.voxelRuns
    .filter(([colorIndex]) => colorIndex !== 0)
    .reduce((total, [, length]) => total + length, 0);
  expect(voxelCount).toBe(10);
});
