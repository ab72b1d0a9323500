import {
  API_URL,
  captureScreenshot,
  expect,
  getButton,
  getField,
  goOffline,
  openAppSignedIn,
  test,
} from '../support';
import {
  fetchChallenges,
  uploadChallengeDesign,
} from '../support/challengeData';
import { openDesign, startNewDesign } from '../support/editor';
import {
  buildSolution,
  checkJudgedGoals,
  drawStrokes,
  findSolvableChallenges,
  getGoalsCard,
  openReflection,
  startChallenge,
} from '../support/goals';

const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 1024, height: 768 };
const SUBMISSION_URL_PATTERN = /\/challenges\/[^/]+\/submission$/;

function captureState(page, state) {
  return captureScreenshot(page, 'goals', state);
}

async function closeSheet(page) {
  await getButton(page, 'Close').tap();
  await expect(getButton(page, 'Close')).toBeHidden();
}

/** Opens a sample model as the design of a hard challenge, which has five goals. */
async function openHardChallenge(page, account) {
  const { past } = await fetchChallenges(account);
  const challenge = past.find(
    ({ difficulty, module }) => difficulty === 'hard' && module === 'blocker',
  );
  await uploadChallengeDesign(account, challenge);
  await openAppSignedIn(page, account);
  await openDesign(page, challenge.title);
  await getGoalsCard(page).waitFor();
}

test('goals: from an empty design to a star', async ({
  signedInPage: page,
  account,
}) => {
  const [challenge] = await findSolvableChallenges(account);
  await startChallenge(page, challenge);
  await captureState(page, 'empty');
  await getButton(page, 'Brief and hint').tap();
  await captureState(page, 'brief');
  await closeSheet(page);
  await getButton(page, 'Hand in').tap();
  await captureState(page, 'test-empty');
  await closeSheet(page);

  await drawStrokes(page, challenge.strokes.slice(0, 1));
  await captureState(page, 'building');
  await drawStrokes(page, challenge.strokes.slice(1));
  await checkJudgedGoals(page, challenge);
  await captureState(page, 'all-met');
  await getButton(page, 'Hand in').tap();
  await captureState(page, 'test-all-met');
  await getButton(page, 'It works!').tap();
  await page.getByRole('checkbox', { name: "I'm proud of it" }).tap();
  await captureState(page, 'reflection');
  await getButton(page, 'Hand it in').tap();
  await getButton(page, 'More challenges').waitFor();
  await captureState(page, 'result-star');
  await closeSheet(page);
  await captureState(page, 'handed-in');
});

test('goals: a small phone with five goals, and a refusal', async ({
  page,
  account,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await openHardChallenge(page, account);
  await captureState(page, 'small-collapsed');
  await getGoalsCard(page)
    .getByRole('button', { name: /^Goals/ })
    .tap();
  await captureState(page, 'small-expanded');
  await getGoalsCard(page)
    .getByRole('button', { name: /^Goals/ })
    .tap();
  await getButton(page, 'Hand in').tap();
  await captureState(page, 'small-test-unmet');
  await getButton(page, 'Hand in anyway').tap();
  const field = getField(page, 'Tell us more, if you like');
  await field.fill('It was hard to make the roof. '.repeat(7));
  await captureState(page, 'small-reflection-too-long');
  await field.fill('It was hard to make the roof.');

  let releaseReply;
  const replyRelease = new Promise(resolve => {
    releaseReply = resolve;
  });
  await page.route(SUBMISSION_URL_PATTERN, async route => {
    await replyRelease;
    await route.fulfill({
      status: 409,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        code: 'challenge_not_open',
        message: "This challenge isn't open yet. Come back on its day!",
      },
    });
  });
  await getButton(page, 'Hand it in').tap();
  await captureState(page, 'small-sending');
  releaseReply();
  await page.getByRole('heading', { name: 'Not handed in yet' }).waitFor();
  await captureState(page, 'small-refused');
  await closeSheet(page);
  await captureState(page, 'small-after-refusal');

  await page.unroute(SUBMISSION_URL_PATTERN);
  await openReflection(page);
  await getButton(page, 'Hand it in').tap();
  await getButton(page, 'More challenges').waitFor();
  await captureState(page, 'small-result-done');
});

test('goals: offline', async ({ signedInPage: page, account }) => {
  const [challenge] = await findSolvableChallenges(account);
  await page.setViewportSize(SMALL_PHONE);
  await startChallenge(page, challenge);
  await goOffline(page);
  await buildSolution(page, challenge);
  await captureState(page, 'offline-all-met');
  await openReflection(page);
  await getButton(page, 'Hand it in').tap();
  await getButton(page, 'More challenges').waitFor();
  await captureState(page, 'offline-result');
  await closeSheet(page);
  await captureState(page, 'offline-pending');
});

test('goals: a tablet', async ({ page, account }) => {
  await page.setViewportSize(TABLET);
  await openHardChallenge(page, account);
  await captureState(page, 'tablet');
  await getButton(page, 'Hand in').tap();
  await captureState(page, 'tablet-test');
});

test('goals: a challenge that cannot be loaded', async ({ page, account }) => {
  const { today } = await fetchChallenges(account);
  await uploadChallengeDesign(account, today);
  await page.route(
    url => url.href.startsWith(`${API_URL}/challenges`),
    route =>
      route.fulfill({
        status: 404,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'not_found', message: "We couldn't find that." },
      }),
  );
  await openAppSignedIn(page, account);
  await openDesign(page, today.title);
  await page.getByText("Your goals can't be loaded").waitFor();
  await captureState(page, 'unavailable');
});

test('goals: a padlock', async ({ signedInPage: page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await startNewDesign(page);
  await getButton(page, 'Mirror, locked until level 5').tap();
  await captureState(page, 'padlock');
});
