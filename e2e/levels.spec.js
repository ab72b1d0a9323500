import {
  expect,
  getButton,
  goOffline,
  grantXp,
  listServerDesigns,
  openAppSignedIn,
  openProfile,
  openLevels,
  requestApi,
  test,
  uploadSampleDesign,
} from './support';
import { drawStroke, startNewDesign } from './support/editor';

/** Longer than the delay before a celebration opens. */
const CELEBRATION_TIMEOUT_MS = 2500;

function getCelebration(page) {
  return page.getByTestId('level-up');
}

/** The app refetches the user whenever it comes to the foreground. */
async function refreshUser(page) {
  const response = page.waitForResponse(/\/me$/);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await response;
}

/** True once the Lottie player has drawn at least one pixel. */
function hasDrawnPixels(canvas) {
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  return data.some(Boolean);
}

test('a level-up is celebrated once, across a reload, and See it leads to the World', async ({
  page,
  account,
}) => {
  await grantXp(account, 100);
  await openAppSignedIn(page, account);
  const celebration = getCelebration(page);

  await expect(celebration.getByText('Level 2!')).toBeVisible();
  await expect(celebration.getByText('Puppy', { exact: true })).toBeVisible();
  await getButton(page, 'See it').tap();
  await expect(celebration).toBeHidden();
  await expect
    .poll(() => requestApi('GET', '/me', { account }))
    .toMatchObject({ celebratedLevel: 2 });

  await page.reload();
  await expect(page.getByText('0 / 200 XP', { exact: true })).toBeVisible();
  await page.waitForTimeout(CELEBRATION_TIMEOUT_MS);
  await expect(celebration).toBeHidden();
});

test('several levels share one celebration, and Try it opens the new tool', async ({
  page,
  account,
}) => {
  await grantXp(account, 1000);
  await openAppSignedIn(page, account);
  const celebration = getCelebration(page);

  await expect(celebration.getByText('Level 5!')).toBeVisible();
  // One reward for each of four levels, and the accessories of levels 2 and 4.
  await expect(celebration.getByRole('radio')).toHaveCount(6);
  await getButton(page, 'Try it').tap();

  await expect(page.getByLabel('Mirror', { exact: true })).toBeChecked();
  await expect(celebration).toBeHidden();
});

test('the celebration waits for a stroke to end, and See it keeps the stroke', async ({
  signedInPage: page,
  account,
}) => {
  await startNewDesign(page);
  await drawStroke(page, [29, 0, 32], [33, 0, 32], {
    async beforeRelease() {
      await grantXp(account, 100);
      await refreshUser(page);
      await page.waitForTimeout(CELEBRATION_TIMEOUT_MS);
      await expect(getCelebration(page)).toBeHidden();
    },
  });
  await getButton(page, 'See it').tap();

  await expect(page.getByRole('tab', { name: 'World' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect
    .poll(() => listServerDesigns(account))
    .toMatchObject([{ title: 'My design 1' }]);
});

test('the celebration is animated after an offline cold start', async ({
  page,
  account,
}) => {
  await openAppSignedIn(page, account);
  // The sheet holds the celebration back until the device is offline.
  await openProfile(page);
  await getButton(page, 'Change your hero').tap();
  await grantXp(account, 100);
  await refreshUser(page);
  await expect(page.getByText('200 XP to level 3')).toBeAttached();
  await page.waitForTimeout(CELEBRATION_TIMEOUT_MS);
  await expect(getCelebration(page)).toBeHidden();

  await goOffline(page);
  await page.reload();

  const canvas = getCelebration(page).locator('canvas');
  await expect.poll(() => canvas.evaluate(hasDrawnPixels)).toBe(true);
});

test('the path, the profile and the history show earned XP', async ({
  page,
  account,
}) => {
  await grantXp(account, 6700, { isCelebrated: true });
  await uploadSampleDesign(account, 'moon-rocket', 'Moon rocket');
  await openAppSignedIn(page, account);

  await openLevels(page);
  await expect(page.getByLabel('You are on level 12')).toBeInViewport();
  await expect(
    getButton(page, 'Level 13, Submarine, 1,090 XP to go'),
  ).toBeInViewport();

  await getButton(page, 'Back').tap();
  await openProfile(page);
  await expect(getButton(page, 'First Design badge, Earned')).toBeVisible();
  await getButton(page, 'XP earned: 6,710').tap();
  await expect(page.getByText('Moon rocket').last()).toBeVisible();
  await expect(
    page.getByText('4 more new designs can earn XP today.'),
  ).toBeVisible();
});
