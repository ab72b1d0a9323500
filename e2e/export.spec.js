import {
  createCheckerboardGrid,
  createGridFromCells,
  createLetterFGrid,
  createScene,
} from '../dev/modeling/sampleGrids';
import { expect, goOffline, test } from './support';
import {
  closeEditor,
  getButton,
  openDesign,
  startNewDesign,
} from './support/editor';
import {
  closeExportSheet,
  downloadStl,
  getSizeField,
  openExportSheet,
  openExportSheetForScene,
} from './support/export';

const LETTER_F_SCENE = createScene(createLetterFGrid());

test('a typed size is exported without leaving the field first', async ({
  page,
  account,
}) => {
  await openExportSheetForScene(
    page,
    account,
    "Robin's F / 2?",
    LETTER_F_SCENE,
  );

  await getSizeField(page).fill('12,5 mm');
  await expect(page.getByLabel('Width 7.5 mm')).toBeVisible();

  expect(await downloadStl(page)).toMatchObject({
    fileName: 'Robins-F-2-12.5mm.stl',
    defects: [],
    sizeMm: [7.5, 2.5, 12.5],
  });
});

test('an invalid size is refused until it is corrected', async ({
  page,
  account,
}) => {
  await openExportSheetForScene(page, account, 'Letter F', LETTER_F_SCENE);

  await getSizeField(page).fill('0');
  await getButton(page, 'Export STL').tap();
  await expect(page.getByText('Type a size from 1 to 1000 mm')).toBeVisible();
  await expect(getButton(page, 'Share again')).toBeHidden();

  await getSizeField(page).fill('50');
  expect((await downloadStl(page)).sizeMm).toEqual([30, 10, 50]);
});

test('the size is saved with the design, and exports after an offline cold start', async ({
  page,
  account,
}) => {
  await openExportSheetForScene(page, account, 'Letter F', LETTER_F_SCENE);
  await getSizeField(page).fill('80');
  await closeExportSheet(page);
  await closeEditor(page);

  await goOffline(page);
  await page.reload();
  await openDesign(page, 'Letter F');
  await openExportSheet(page);

  await expect(getSizeField(page)).toHaveValue('80');
  expect((await downloadStl(page)).sizeMm).toEqual([48, 16, 80]);
});

test('loose parts and a thin side are warned about, and the file can be shared twice', async ({
  page,
  account,
}) => {
  const grid = createGridFromCells([30, 31, 34].map(x => [x, 0, 32]));
  await openExportSheetForScene(page, account, 'Two parts', createScene(grid));

  await expect(page.getByText('Loose parts')).toBeVisible();
  await expect(page.getByText('Very thin')).toBeVisible();

  const stl = await downloadStl(page);
  expect(stl).toMatchObject({ defects: [], volume: expect.closeTo(3) });
  expect(await downloadStl(page, 'Share again')).toEqual(stl);
});

test('a file of several chunks arrives watertight', async ({
  page,
  account,
}) => {
  await openExportSheetForScene(
    page,
    account,
    'Lattice',
    createScene(createCheckerboardGrid(14)),
  );

  expect((await downloadStl(page)).defects).toEqual([]);
});

test('an empty design says why it cannot be exported', async ({
  signedInPage: page,
}) => {
  await startNewDesign(page);
  await openExportSheet(page);

  await expect(page.getByText('Nothing to print yet')).toBeVisible();
  await expect(getButton(page, 'Export STL')).toBeHidden();

  await getButton(page, 'Keep building').tap();
  await expect(page.getByText('Nothing to print yet')).toBeHidden();
});
