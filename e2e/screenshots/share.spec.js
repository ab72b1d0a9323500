import {
  captureScreenshot,
  createModerator,
  expect,
  getButton,
  getField,
  goOffline,
  hideSharedDesign,
  openAppSignedIn,
  publishSampleDesign,
  requestApi,
  selectDesignOption,
  selectTab,
  test,
  uploadSampleDesign,
} from '../support';
import {
  closeEditor,
  openDesign,
  placeBlocks,
  startNewDesign,
} from '../support/editor';
import {
  acceptRules,
  closeShareSheet,
  getWorkshopCard,
  waitForCovers,
} from '../support/sharing';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

async function captureBothSizes(page, state) {
  await captureScreenshot(page, 'share', state);
  await page.setViewportSize(SMALL_PHONE);
  await captureScreenshot(page, 'share', `${state}-small-phone`);
  await page.setViewportSize(PHONE);
}

async function openWorkshop(page, account) {
  await openAppSignedIn(page, account);
  await selectTab(page, 'Workshop');
}

test('the share sheet', async ({ page, account }) => {
  await uploadSampleDesign(account, 'tiny-house', 'Tiny house');
  await openWorkshop(page, account);
  await getButton(page, 'Options for Tiny house').tap();
  await captureScreenshot(page, 'share', 'options-draft');
  await getButton(page, 'Share').tap();
  await getButton(page, 'I promise').waitFor();
  await captureBothSizes(page, 'rules');
  await acceptRules(page);
  await page.getByRole('radio', { name: 'From the left' }).tap();
  await captureBothSizes(page, 'form');

  await getField(page, 'Title').fill('Hi');
  await getField(page, 'Tags').fill('#Cosy, HOME, x');
  await getButton(page, 'Share to Gallery').tap();
  await captureScreenshot(page, 'share', 'invalid');
  await getField(page, 'Title').fill('Holiday house');
  await getField(page, 'Tags').fill('');
  await getField(page, 'Tell us about it').fill('See www.example.com');
  await getButton(page, 'Share to Gallery').tap();
  await page.getByText('Please change some words and try again').waitFor();
  await captureScreenshot(page, 'share', 'filter');
  await page.setViewportSize(SMALL_PHONE);
  await getField(page, 'Title').scrollIntoViewIfNeeded();
  await getButton(page, 'Share to Gallery').tap();
  await expect(
    page.getByText('Please change some words and try again'),
  ).toBeInViewport();
  await captureScreenshot(page, 'share', 'filter-small-phone');
  await page.setViewportSize(PHONE);
  await getField(page, 'Tell us about it').fill('A cosy home by the sea.');
  await getButton(page, 'Read the community rules').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'share', 'form-end');
  await getButton(page, 'Share to Gallery').tap();
  await getButton(page, 'See in Gallery').waitFor();
  await captureBothSizes(page, 'success');
});

test('the editor', async ({ signedInPage: page }) => {
  await startNewDesign(page);
  await getButton(page, 'Share').tap();
  await getButton(page, 'Keep building').waitFor();
  await captureScreenshot(page, 'share', 'empty');
  await closeShareSheet(page, 'Keep building');
  await placeBlocks(page);
  await goOffline(page);
  await getButton(page, 'Share').tap();
  await acceptRules(page);
  await getButton(page, 'Share to Gallery').tap();
  await getButton(page, 'Done').waitFor();
  await captureScreenshot(page, 'share', 'queued');
  await closeShareSheet(page);
  await captureBothSizes(page, 'editor-header');
  await closeEditor(page);
  await getButton(page, 'Options for My design 1').tap();
  await captureScreenshot(page, 'share', 'options-waiting');
});

test('the Workshop', async ({ page, account }) => {
  const publishSample = (sampleName, title) =>
    publishSampleDesign(account, sampleName, { title });
  const removedId = await publishSample('homework-bot', 'Homework bot');
  await requestApi('POST', '/moderation/decisions', {
    account: await createModerator(),
    body: { targetType: 'design', targetId: removedId, action: 'remove' },
  });
  await hideSharedDesign(
    account,
    await publishSample('bath-duck', 'Bath duck'),
  );
  await publishSample('moon-rocket', 'Moon rocket');
  await uploadSampleDesign(account, 'desk-cactus', 'Desk cactus');
  await openWorkshop(page, account);
  await expect(page.getByTestId('design-thumbnail')).toHaveCount(4, {
    timeout: 60_000,
  });
  await captureBothSizes(page, 'workshop');

  for (const [state, title] of [
    ['removed', 'Homework bot'],
    ['hidden', 'Bath duck'],
    ['shared', 'Moon rocket'],
  ]) {
    await getButton(page, `Options for ${title}`).tap();
    await captureBothSizes(page, `options-${state}`);
    await closeShareSheet(page, 'Close');
  }
  await selectDesignOption(page, 'Moon rocket', 'Delete');
  await getButton(page, 'Keep it').waitFor();
  await captureScreenshot(page, 'share', 'confirm-delete');
  await closeShareSheet(page, 'Keep it');
  await openDesign(page, 'Homework bot');
  await getButton(page, 'Share').tap();
  await getButton(page, 'OK').waitFor();
  await captureScreenshot(page, 'share', 'removed');
});

test('an update that is refused later', async ({ signedInPage: page }) => {
  await startNewDesign(page);
  await placeBlocks(page, [[31, 0, 31]]);
  await getButton(page, 'Share').tap();
  await acceptRules(page);
  await getButton(page, 'Share to Gallery').tap();
  await closeShareSheet(page);
  await placeBlocks(page, [[33, 0, 33]]);
  await closeEditor(page);
  await getButton(page, 'Options for My design 1').tap();
  await captureScreenshot(page, 'share', 'options-changed');
  await getButton(page, 'Update shared version').tap();
  await waitForCovers(page);
  await captureScreenshot(page, 'share', 'update');
  await getField(page, 'Title').fill('www.example.com');
  await getButton(page, 'Update').tap();
  await page.getByText('Please change some words and try again').waitFor();
  await closeShareSheet(page, 'Close');
  await getWorkshopCard(page, 'My design 1').getByText('Try again').tap();
  await captureBothSizes(page, 'options-refused');
});

test('a failed cover capture and a slow server', async ({ page, account }) => {
  await page.addInitScript(() => {
    window.OffscreenCanvas.prototype.convertToBlob = () =>
      Promise.reject(new Error('the capture failed'));
  });
  await page.route(/\/share$/, () => {});
  await uploadSampleDesign(account, 'tiny-house', 'Tiny house');
  await openWorkshop(page, account);
  await selectDesignOption(page, 'Tiny house', 'Share');
  await getButton(page, 'I promise').tap();
  await page.getByText('This is how your card will look').waitFor();
  await captureScreenshot(page, 'share', 'no-covers');
  await getButton(page, 'Share to Gallery').tap();
  await captureScreenshot(page, 'share', 'sending');
});

test('hiding while offline', async ({ page, account }) => {
  await publishSampleDesign(account, 'moon-rocket', { title: 'Moon rocket' });
  await openWorkshop(page, account);
  await page.getByTestId('design-thumbnail').waitFor();
  await goOffline(page);
  await selectDesignOption(page, 'Moon rocket', 'Hide');
  await getWorkshopCard(page, 'Moon rocket').getByText('Hiding').waitFor();
  await captureScreenshot(page, 'share', 'hiding');
});
