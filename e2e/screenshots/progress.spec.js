import {
  captureAllSizes,
  captureScreenshot,
  createAccount,
  getButton,
  goOffline,
  grantXp,
  openAppSignedIn,
  openProfile,
  openLevels,
  test,
  uploadSampleDesign,
} from '../support';
import {
  closeEditor,
  LEVEL_8_ACCOUNT,
  placeBlocks,
  saveDesign,
  startNewDesign,
  TEN_CELLS,
} from '../support/editor';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const LONG_NAME = 'Captain Marvellous Maker';
const PROGRESS_URL = /\/me\/(badges|submissions|xp-history)/;

/** Signs in a new maker who has `xp`. Options go to `grantXp`. */
async function openWithXp(page, xp, options) {
  const account = await createAccount({ displayName: LONG_NAME });
  await grantXp(account, xp, options);
  await openAppSignedIn(page, account);
}

async function openHistory(page) {
  await getButton(page, /^XP earned/).tap();
  await page.getByRole('heading', { name: 'XP history' }).waitFor();
}

test('level-up with a decoration', async ({ page }) => {
  await openWithXp(page, 100);
  await page.getByTestId('level-up').waitFor();
  await captureScreenshot(page, 'level-up', 'decoration');
  await page.setViewportSize(SMALL_PHONE);
  await captureScreenshot(page, 'level-up', 'decoration-small-phone');
});

test('level-up by several levels, with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWithXp(page, 2800);
  await page.getByTestId('level-up').waitFor();
  await captureAllSizes(page, 'level-up', 'several-levels');
  await page.getByRole('radio', { name: 'Hole cutter' }).tap();
  await captureScreenshot(page, 'level-up', 'tool-without-editor');
});

test('level-up in the editor', async ({ page, account }) => {
  await grantXp(account, 990, { isCelebrated: true });
  await openAppSignedIn(page, account);
  await startNewDesign(page);
  await placeBlocks(page, TEN_CELLS.slice(0, 2));
  await saveDesign(page);
  await page.getByTestId('level-up').waitFor();
  await captureScreenshot(page, 'level-up', 'tool');
  await getButton(page, 'Try it').tap();
  await page.getByText(/^New badges?:/).waitFor();
  await captureScreenshot(page, 'level-up', 'badge-toast');
});

test('above level 20', async ({ page, account }) => {
  await grantXp(account, 21000, { isCelebrated: true });
  await grantXp(account, 2600);
  await openAppSignedIn(page, account);
  await page.getByTestId('level-up').waitFor();
  await captureScreenshot(page, 'level-up', 'no-reward');
  await getButton(page, 'Keep going').tap();
  await openLevels(page);
  await captureScreenshot(page, 'levels', 'above-20');
});

test('level path', async ({ page }) => {
  await openWithXp(page, 850, { isCelebrated: true });
  await openLevels(page);
  await captureAllSizes(page, 'levels', 'default');
  await getButton(page, /^Level 5, Mirror/).tap();
  await captureScreenshot(page, 'levels', 'locked-reward');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Level 4, Block Builder/).tap();
  await captureScreenshot(page, 'levels', 'unlocked-reward');
});

test('profile and history of a level 8 maker', async ({ page }) => {
  await openAppSignedIn(page, LEVEL_8_ACCOUNT);
  await openProfile(page);
  await getButton(page, /won a star$/)
    .first()
    .waitFor();
  await captureAllSizes(page, 'profile', 'default');
  await getButton(page, /^Challenge Champion badge/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'profile', 'badges');
  await getButton(page, /^Challenge Champion badge/).tap();
  await captureScreenshot(page, 'profile', 'badge-in-progress');
  await getButton(page, 'Close').tap();
  await getButton(page, /^First Star badge/).tap();
  await captureScreenshot(page, 'profile', 'badge-earned');
  await getButton(page, 'Close').tap();
  await openHistory(page);
  await page.getByText('New designs today').waitFor();
  await captureAllSizes(page, 'xp-history', 'default');
});

test('new maker', async ({ page }) => {
  await openAppSignedIn(page, await createAccount({ displayName: LONG_NAME }));
  await openLevels(page);
  await captureScreenshot(page, 'levels', 'level-1');
  await getButton(page, 'Back').tap();
  await openProfile(page);
  await getButton(page, 'Find a challenge').waitFor();
  await captureScreenshot(page, 'profile', 'empty');
  await page.setViewportSize(SMALL_PHONE);
  await captureScreenshot(page, 'profile', 'empty-small-phone');
  await page.setViewportSize(PHONE);
  await getButton(page, 'Change your hero').tap();
  await captureScreenshot(page, 'profile', 'choose-hero');
  await getButton(page, 'Done').tap();
  await openHistory(page);
  await page.getByText('Your XP story starts here').waitFor();
  await captureScreenshot(page, 'xp-history', 'empty');
});

test('daily cap', async ({ page, account }) => {
  const titles = ['Rocket', 'Duck', 'Castle', 'Cactus', 'W'.repeat(40)];
  for (const title of titles) {
    await uploadSampleDesign(account, 'moon-rocket', title);
  }
  await openAppSignedIn(page, account);
  await openProfile(page);
  await openHistory(page);
  await page.getByText(/^What a busy day/).waitFor();
  await captureScreenshot(page, 'xp-history', 'cap-reached');
});

test('offline with pending XP', async ({ page, account }) => {
  await uploadSampleDesign(account, 'moon-rocket', 'Moon rocket');
  await openAppSignedIn(page, account);
  await openProfile(page);
  await openHistory(page);
  await page.getByText('New designs today').waitFor();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await goOffline(page);
  await startNewDesign(page);
  await placeBlocks(page, TEN_CELLS.slice(0, 1));
  await closeEditor(page);
  await openLevels(page);
  await captureScreenshot(page, 'levels', 'offline');
  await getButton(page, 'Back').tap();
  await openProfile(page);
  await captureScreenshot(page, 'profile', 'offline');
  await openHistory(page);
  await captureScreenshot(page, 'xp-history', 'offline');
});

test('loading, then an error', async ({ page, account }) => {
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(PROGRESS_URL, async route => {
    await failure;
    await route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Please try again.' },
    });
  });
  await openAppSignedIn(page, account);
  await openProfile(page);
  await captureScreenshot(page, 'profile', 'loading');
  await openHistory(page);
  await captureScreenshot(page, 'xp-history', 'loading');
  failRequests();
  await page.getByText('We couldn’t load your XP').waitFor();
  await captureScreenshot(page, 'xp-history', 'error');
  await getButton(page, 'Back').tap();
  await captureScreenshot(page, 'profile', 'error');
  await goOffline(page);
  await page.reload();
  await openProfile(page);
  await captureScreenshot(page, 'profile', 'offline-first-visit');
  await openHistory(page);
  await captureScreenshot(page, 'xp-history', 'offline-first-visit');
});
