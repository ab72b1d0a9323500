import {
  captureScreenshot,
  expect,
  getButton,
  getField,
  goOffline,
  openAppSignedIn,
  refuseDesignSaves,
  renameDesign,
  selectDesignOption,
  selectTab,
  test,
  uploadSampleDesign,
} from '../support';

const CHANGES_URL_PATTERN = /\/designs\/changes/;
const TITLES_BY_SAMPLE = {
  'homework-bot': 'The homework bot who never ever sleeps',
  'bath-duck': 'Bath duck',
  'desk-cactus': 'Desk cactus',
  'cloud-castle': 'Cloud castle',
  'tiny-house': 'Tiny house',
  'moon-rocket': 'Rocket',
};

async function openWorkshop(page, account) {
  await openAppSignedIn(page, account);
  await selectTab(page, 'Workshop');
}

async function openFullWorkshop(page, account) {
  for (const [sampleName, title] of Object.entries(TITLES_BY_SAMPLE)) {
    await uploadSampleDesign(account, sampleName, title);
  }
  await openWorkshop(page, account);
  await expect(
    page.getByTestId('design-card').getByTestId('design-thumbnail'),
  ).toHaveCount(6, { timeout: 60_000 });
}

test('empty', async ({ page, account }) => {
  await openWorkshop(page, account);
  await getButton(page, 'Start building').waitFor();
  await captureScreenshot(page, 'workshop', 'empty');
});

test('loading', async ({ page, account }) => {
  await page.route(CHANGES_URL_PATTERN, () => {});
  await openWorkshop(page, account);
  await captureScreenshot(page, 'workshop', 'loading');
});

test('error', async ({ page, account }) => {
  await page.route(CHANGES_URL_PATTERN, route => route.abort());
  await openWorkshop(page, account);
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'workshop', 'error');
});

test('designs and their sheets', async ({ page, account }) => {
  await openFullWorkshop(page, account);
  await captureScreenshot(page, 'workshop', 'designs');
  await getButton(page, 'Options for Rocket').tap();
  await captureScreenshot(page, 'workshop', 'options');
  await getButton(page, 'Rename').tap();
  await getField(page, 'Design name').fill('');
  await getButton(page, 'Save name').tap();
  await captureScreenshot(page, 'workshop', 'rename');
  await getButton(page, 'Close').tap();
  await selectDesignOption(page, 'Rocket', 'Delete');
  await getButton(page, 'Keep it').waitFor();
  await captureScreenshot(page, 'workshop', 'confirm-delete');
  await getButton(page, 'Keep it').tap();
  await page.setViewportSize({ width: 820, height: 1180 });
  await getButton(page, 'Options for Rocket').tap();
  await captureScreenshot(page, 'workshop', 'tablet');
});

test('failed and waiting uploads', async ({ page, account }) => {
  await openFullWorkshop(page, account);
  await refuseDesignSaves(page);
  await renameDesign(page, 'Rocket', 'Moon rocket');
  await getButton(page, 'Retry upload of Moon rocket').waitFor();
  await goOffline(page);
  await page.unrouteAll();
  await renameDesign(page, 'Tiny house', 'Holiday house');
  await captureScreenshot(page, 'workshop', 'offline');
  await page.setViewportSize({ width: 360, height: 640 });
  await captureScreenshot(page, 'workshop', 'small-phone');
  await getButton(page, 'Options for Moon rocket').tap();
  await captureScreenshot(page, 'workshop', 'upload-failed');
});
