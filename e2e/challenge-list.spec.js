import {
  expect,
  getButton,
  goOffline,
  openAppSignedIn,
  selectTab,
  test,
} from './support';
import {
  completeChallenge,
  fetchChallenges,
  uploadChallengeDesign,
} from './support/challengeData';
import { waitForEditor } from './support/editor';

const MAX_TAPS_BEFORE_BUILDING = 3;

const getRows = page => page.getByTestId('challenge-row');

/** Counts the touches that the page receives from now on. Returns a function that reads the count. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('touchstart', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}

async function expectEditorFor(page, challenge) {
  await waitForEditor(page, { shouldSkipGuide: false });
  await expect(
    page.getByText(challenge.title).filter({ visible: true }).first(),
  ).toBeVisible();
}

test("building starts within three taps of the World's card, past three design steps", async ({
  signedInPage: page,
  account,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const { today } = await fetchChallenges(account);
  const getTapCount = await countTaps(page);

  await getButton(page, `Today's challenge: ${today.title}`).tap();
  await expect(page.getByText(today.person.quote)).toBeInViewport();
  await getButton(page, 'How can I help?').tap();
  await expect(page.getByText(today.problem)).toBeInViewport();
  await getButton(page, today.ideas[1].label).tap();

  await expectEditorFor(page, today);
  expect(await getTapCount()).toBe(MAX_TAPS_BEFORE_BUILDING);
});

test("a past challenge starts within three taps, with the child's own idea", async ({
  signedInPage: page,
  account,
}) => {
  const { past } = await fetchChallenges(account);
  await getButton(page, 'Visit Challenges').tap();
  const getTapCount = await countTaps(page);

  await getRows(page).filter({ hasText: past[0].title }).tap();
  await getButton(page, 'How can I help?').tap();
  await getButton(page, 'My own idea').tap();

  await expectEditorFor(page, past[0]);
  expect(await getTapCount()).toBe(MAX_TAPS_BEFORE_BUILDING);
});

test('a challenge in progress continues with one tap', async ({
  page,
  account,
}) => {
  const { today } = await fetchChallenges(account);
  await uploadChallengeDesign(account, today);
  await openAppSignedIn(page, account);
  await getButton(page, `Finish today's challenge: ${today.title}`).tap();
  await expectEditorFor(page, today);
});

test('a completed challenge is counted, filtered and shown, also offline', async ({
  page,
  account,
}) => {
  const { past } = await fetchChallenges(account);
  await completeChallenge(account, past[2], {
    hasStar: true,
    reflection: { presetIds: [], text: 'The roof was tricky.' },
  });
  await openAppSignedIn(page, account);
  await selectTab(page, 'Challenges');
  await expect(page.getByText('1 done')).toBeVisible();

  await goOffline(page);
  await page.getByRole('radio', { name: 'Done' }).tap();
  await expect(getRows(page).filter({ visible: true })).toHaveCount(1);
  await getRows(page).filter({ hasText: past[2].title }).tap();
  await expect(page.getByText('You earned a star!')).toBeVisible();
  await expect(page.getByText('The roof was tricky.')).toBeVisible();
});
