import { getXpAtLevel } from '../../src/config/levelRewards';
import {
  API_URL,
  captureScreenshot,
  expect,
  getButton,
  goOffline,
  grantXp,
  openAppSignedIn,
  selectTab,
  test,
} from '../support';
import {
  completeChallenge,
  fetchChallenges,
  uploadChallengeDesign,
} from '../support/challengeData';
import {
  closeEditor,
  LEVEL_8_ACCOUNT,
  placeBlocks,
  saveDesign,
  startNewDesign,
} from '../support/editor';

const isCardDataUrl = url =>
  url.href.startsWith(API_URL) && /\/(designs|challenges)/.test(url.pathname);

const getCard = (page, name) => page.getByRole('button', { name });

async function captureWorld(page, state) {
  await page.getByTestId('world-viewport').locator('canvas').waitFor();
  await captureScreenshot(page, 'world', state);
}

// Reduced motion holds the scene at its first frame, so that pictures are repeatable.
test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('new maker at three screen sizes', async ({ signedInPage: page }) => {
  await getCard(page, /^Today's challenge/)
    .getByTestId('challenge-illustration')
    .waitFor();
  await captureWorld(page, 'new-maker');
  await page.setViewportSize({ width: 360, height: 640 });
  await captureWorld(page, 'small-phone');
  await page.setViewportSize({ width: 820, height: 1180 });
  await captureWorld(page, 'tablet');
});

test('experienced maker', async ({ page }) => {
  await openAppSignedIn(page, LEVEL_8_ACCOUNT);
  await getCard(page, /challenge: |^Keep building/).waitFor();
  await captureWorld(page, 'experienced-maker');
});

test('challenge in progress', async ({ page, account }) => {
  const { today } = await fetchChallenges(account);
  await uploadChallengeDesign(account, today);
  await openAppSignedIn(page, account);
  await getCard(page, /^Finish today's challenge/).waitFor();
  await captureWorld(page, 'challenge-in-progress');
});

test('latest design after the challenge', async ({ page, account }) => {
  const { today } = await fetchChallenges(account);
  await completeChallenge(account, today);
  await openAppSignedIn(page, account);
  await selectTab(page, 'Workshop');
  await page
    .getByTestId('design-card')
    .getByTestId('design-thumbnail')
    .waitFor();
  await selectTab(page, 'World');
  await getButton(page, `Keep building: ${today.title}`).waitFor();
  await captureWorld(page, 'latest-design');
});

test('loading, then a failed download', async ({ page, account }) => {
  const heldRoutes = [];
  await page.route(isCardDataUrl, route => heldRoutes.push(route));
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
  await expect(getCard(page, /^Today's challenge/)).toBeVisible();
  await goOffline(page);
  await startNewDesign(page);
  await placeBlocks(page);
  await saveDesign(page);
  await closeEditor(page);
  await page.getByTestId('design-thumbnail').first().waitFor();
  await selectTab(page, 'World');
  await expect(
    page.getByTestId('world-viewport').getByText('+10 XP on its way'),
  ).toBeVisible();
  await captureWorld(page, 'offline-pending-xp');
});

for (const level of [4, 11, 20]) {
  test(`decorations at level ${level}`, async ({ page, account }) => {
    await grantXp(account, getXpAtLevel(level), { isCelebrated: true });
    await openAppSignedIn(page, account);
    await expect(
      page
        .getByTestId('world-viewport')
        .getByText(`Level ${level}`, { exact: true }),
    ).toBeVisible();
    await captureWorld(page, `level-${level}`);
    await page.setViewportSize({ width: 360, height: 640 });
    await captureWorld(page, `level-${level}-small-phone`);
  });
}
