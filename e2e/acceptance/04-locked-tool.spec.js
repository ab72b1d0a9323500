import { expect, test } from '../support';
import {
  getButton,
  getSizeChip,
  placeBlocks,
  startNewDesign,
} from '../support/editor';

test('at level 1, the mirror tool says that it unlocks at level 5', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  const mirrorButton = getButton(page, 'Mirror, locked until level 5');
  await expect(mirrorButton).toContainText('Level 5');

  await mirrorButton.tap();

  await expect(page.getByText('Unlocks at level 5')).toBeVisible();
  await placeBlocks(page, [[29, 0, 32]]);
  await expect(getSizeChip(page)).toHaveText('1 × 1 × 1 mm');
});
