import accounts from '../../dev/seed/accounts.json';
import {
  API_URL,
  captureScreenshot,
  expect,
  goOffline,
  openAppSignedIn,
  test,
} from '../support';
import {
  closeEditor,
  placeBlocks,
  saveDesign,
  waitForEditor,
} from '../support/editor';

const experiencedMaker = accounts.find(account => account.ownsSampleDesigns);
const isDesignListUrl = url =>
  url.href.startsWith(API_URL) && url.pathname.includes('/designs');

const getCard = (page, name) => page.getByRole('button', { name });

async function captureWorld(page, state) {
  await page.getByTestId('world-viewport').locator('canvas').waitFor();
  await captureScreenshot(page, 'world', state);
}

// Reduced motion holds the scene at its first frame, so that pictures are repeatable.
test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('new maker', async ({ signedInPage: page }) => {
  await expect(getCard(page, /Make your first design/)).toBeVisible();
  await captureWorld(page, 'new-maker');
});

test('latest design at three screen sizes', async ({ page }) => {
  await openAppSignedIn(page, experiencedMaker);
  await expect(
    getCard(page, /Keep building/).getByTestId('design-thumbnail'),
  ).toBeVisible();
  await captureWorld(page, 'latest-design');
  await page.setViewportSize({ width: 360, height: 640 });
  await captureWorld(page, 'small-phone');
  await page.setViewportSize({ width: 820, height: 1180 });
  await captureWorld(page, 'tablet');
});

test('loading, then a failed download', async ({ page, account }) => {
  const heldRoutes = [];
  await page.route(isDesignListUrl, route => heldRoutes.push(route));
  await openAppSignedIn(page, account);
  await expect(
    page.getByTestId('world-viewport').getByLabel('Loading'),
  ).toBeVisible();
  await captureWorld(page, 'loading');

  await Promise.allSettled(heldRoutes.map(route => route.abort()));
  await expect(getCard(page, /Make a new design/)).toBeVisible();
  await captureWorld(page, 'download-failed');
});

test('offline with pending XP', async ({ signedInPage: page }) => {
  await expect(getCard(page, /Make your first design/)).toBeVisible();
  await goOffline(page);
  await getCard(page, /Make your first design/).tap();
  await waitForEditor(page);
  await placeBlocks(page);
  await saveDesign(page);
  await closeEditor(page);
  await page.getByTestId('design-thumbnail').first().waitFor();
  await page.getByRole('tab', { name: 'World' }).tap();
  await expect(
    page.getByTestId('world-viewport').getByText('+10 XP on its way'),
  ).toBeVisible();
  await captureWorld(page, 'offline-pending-xp');
});
