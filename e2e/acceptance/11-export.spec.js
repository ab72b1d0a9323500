import { expect, test } from '../support';
import { placeBlocks, startNewDesign } from '../support/editor';
import {
  downloadStl,
  dragSizeSlider,
  getSizeField,
  openExportSheet,
} from '../support/export';

test('a model set to 300 mm shows a size warning, and its STL file still saves', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  await placeBlocks(page);
  await openExportSheet(page);
  await expect(getSizeField(page)).toHaveValue('5');

  await dragSizeSlider(page, 0.1, 1);

  await expect(getSizeField(page)).toHaveValue('300');
  await expect(page.getByText('over 250 mm may not fit')).toBeVisible();

  const stl = await downloadStl(page);
  expect(stl.fileName).toMatch(/-300mm\.stl$/);
  expect(stl.defects).toEqual([]);
  expect(stl.sizeMm).toEqual([300, 120, 60]);
  expect(stl.volume).toBeCloseTo(10 * 60 ** 3);
});
