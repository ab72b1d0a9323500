import {
  API_URL,
  captureAllSizes,
  captureScreenshot,
  expect,
  getButton,
  goOffline,
  openAppSignedIn,
  openProfile,
  selectTab,
  test,
} from '../support';
import {
  completeChallenge,
  fetchChallenges,
  uploadChallengeDesign,
} from '../support/challengeData';
import { waitForEditor } from '../support/editor';
import { openReflection } from '../support/goals';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const isListUrl = url => url.href.startsWith(`${API_URL}/challenges?`);
const getRow = (page, { title }) =>
  page.getByTestId('challenge-row').filter({ hasText: title });

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

async function openChallenges(page, account) {
  await openAppSignedIn(page, account);
  await selectTab(page, 'Challenges');
}

function waitForToday(page) {
  return page
    .getByTestId('today-card')
    .getByTestId('challenge-illustration')
    .waitFor();
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

function scrollToFilters(page) {
  return scrollToTop(page.getByRole('heading', { name: 'More to try' }));
}

/** Gives today's challenge the longest of each text in the library. */
async function serveLongestTexts(page, account) {
  const list = await fetchChallenges(account);
  const challenges = [list.today, ...list.past];
  const findLongest = getValue =>
    challenges
      .map(getValue)
      .sort((a, b) => JSON.stringify(b).length - JSON.stringify(a).length)[0];
  const today = {
    ...list.today,
    title: findLongest(({ title }) => title),
    brief: findLongest(({ brief }) => brief),
    problem: findLongest(({ problem }) => problem),
    criteria: findLongest(({ criteria }) => criteria),
    ideas: findLongest(({ ideas }) => ideas),
    person: findLongest(({ person }) => person),
  };
  await page.route(isListUrl, route =>
    route.fulfill({
      headers: CORS_HEADERS,
      json: { ...list, today },
    }),
  );
}

test('new maker', async ({ page, account }) => {
  await openChallenges(page, account);
  await waitForToday(page);
  await captureAllSizes(page, 'challenges', 'today');
  await page.getByRole('radio', { name: 'Done' }).tap();
  await scrollToFilters(page);
  await captureScreenshot(page, 'challenges', 'empty-filter');
  await getButton(page, 'Think like a designer').tap();
  await captureAllSizes(page, 'design-thinking', 'first-steps');
  await getButton(page, 'Try a challenge').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'design-thinking', 'last-steps');
});

test('steps with the longest texts', async ({ page, account }) => {
  await serveLongestTexts(page, account);
  await openChallenges(page, account);
  await waitForToday(page);
  await getButton(page, 'Start designing').tap();
  await captureAllSizes(page, 'challenge', 'empathise');
  await getButton(page, 'For teachers and parents').tap();
  await scrollToTop(getButton(page, 'For teachers and parents'));
  await captureScreenshot(page, 'challenge', 'teaching-notes');
  await getButton(page, 'How can I help?').tap();
  await captureAllSizes(page, 'challenge', 'define-and-ideate');
});

test('started and completed challenges', async ({ page, account }) => {
  const { today, past } = await fetchChallenges(account);
  await uploadChallengeDesign(account, today);
  await uploadChallengeDesign(account, past[0]);
  await completeChallenge(account, past[1], {
    hasStar: true,
    reflection: {
      presetIds: ['proud', 'tried_again'],
      text: 'It fell over at first, so I made the bottom wider.',
    },
  });
  await completeChallenge(account, past[2]);
  await openChallenges(page, account);
  await getButton(page, 'Keep building').waitFor();
  await waitForToday(page);
  await captureScreenshot(page, 'challenges', 'today-in-progress');
  await scrollToFilters(page);
  await captureAllSizes(page, 'challenges', 'past');

  await getRow(page, past[0]).getByRole('button').first().tap();
  await captureScreenshot(page, 'challenge', 'in-progress');
  await getButton(page, 'Back').tap();
  await getRow(page, past[2]).tap();
  await captureScreenshot(page, 'challenge', 'done');
  await getButton(page, 'Back').tap();
  await getRow(page, past[1]).tap();
  await page
    .getByTestId('challenge-screen')
    .getByTestId('design-thumbnail')
    .waitFor();
  await captureAllSizes(page, 'challenge', 'starred');
  await getButton(page, 'For teachers and parents').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'challenge', 'reflection');
});

test("today's challenge starred, then offline", async ({ page, account }) => {
  const { today } = await fetchChallenges(account);
  await completeChallenge(account, today, { hasStar: true });
  await openChallenges(page, account);
  await waitForToday(page);
  await captureScreenshot(page, 'challenges', 'today-starred');
  await goOffline(page);
  await page.getByText('You can still build these.').waitFor();
  await captureScreenshot(page, 'challenges', 'offline');
});

test('loading, an error, and offline with no cache', async ({
  page,
  account,
}) => {
  const heldRoutes = [];
  await page.route(isListUrl, route => heldRoutes.push(route));
  await openChallenges(page, account);
  const screen = page.getByTestId('challenges-screen');
  await expect(screen.getByLabel('Loading')).toBeVisible();
  await captureScreenshot(page, 'challenges', 'loading');

  await Promise.allSettled(
    heldRoutes.map(route =>
      route.fulfill({
        status: 500,
        headers: CORS_HEADERS,
        json: { code: 'internal_error', message: 'Please try again.' },
      }),
    ),
  );
  await screen.getByText("The challenges couldn't be loaded").waitFor();
  await captureScreenshot(page, 'challenges', 'error');

  await goOffline(page);
  await screen.getByText("You're offline").waitFor();
  await captureScreenshot(page, 'challenges', 'offline-no-cache');
});

test('queued and refused submissions', async ({ page, account }) => {
  const { past } = await fetchChallenges(account);
  const [challenge] = past;
  await uploadChallengeDesign(account, challenge, { isSolved: true });
  const heldRoutes = [];
  await page.route(/\/submission$/, route => heldRoutes.push(route));
  await openChallenges(page, account);
  await getButton(page, `Keep building ${challenge.title}`).tap();
  await waitForEditor(page);
  await openReflection(page);
  await getButton(page, 'Hand it in').tap();
  await getButton(page, 'More challenges').tap();

  await getRow(page, challenge).getByText('Waiting to upload').waitFor();
  await scrollToFilters(page);
  await captureScreenshot(page, 'challenges', 'waiting-to-upload');
  await getRow(page, challenge).tap();
  await captureScreenshot(page, 'challenge', 'waiting-to-upload');

  const refuse = route =>
    route.fulfill({
      status: 409,
      headers: CORS_HEADERS,
      json: {
        code: 'design_already_submitted',
        message: 'That design was handed in for another challenge.',
      },
    });
  await page.route(/\/submission$/, refuse);
  await Promise.allSettled(heldRoutes.map(refuse));
  await page
    .getByTestId('challenge-screen')
    .getByText("This couldn't be handed in")
    .waitFor();
  await captureScreenshot(page, 'challenge', 'not-handed-in');
  await getButton(page, 'Back').tap();
  await scrollToFilters(page);
  await captureAllSizes(page, 'challenges', 'not-handed-in');
});

test('a challenge that is not cached', async ({ page, account }) => {
  const { today } = await fetchChallenges(account);
  await completeChallenge(account, today);
  await page.route(isListUrl, route => route.abort());
  const heldRoutes = [];
  const challengeUrl = `${API_URL}/challenges/${today.id}`;
  await page.route(challengeUrl, route => heldRoutes.push(route));
  await openAppSignedIn(page, account);
  await openProfile(page);
  await page.getByRole('button', { name: today.title }).last().tap();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await captureScreenshot(page, 'challenge', 'loading');

  await heldRoutes[0].abort();
  await page.getByText("This challenge couldn't be loaded").waitFor();
  await captureScreenshot(page, 'challenge', 'error');

  const reportMissing = route =>
    route.fulfill({
      status: 404,
      headers: CORS_HEADERS,
      json: { code: 'not_found', message: "That isn't here." },
    });
  await page.route(challengeUrl, reportMissing);
  await Promise.allSettled(heldRoutes.slice(1).map(reportMissing));
  await page.getByText("This challenge isn't here").waitFor();
  await captureScreenshot(page, 'challenge', 'missing');
});
