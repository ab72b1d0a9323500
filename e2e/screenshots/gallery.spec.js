import {
  API_URL,
  captureScreenshot,
  createAccount,
  expect,
  getButton,
  getField,
  getGalleryCard,
  goOffline,
  openAppSignedIn,
  openProfile,
  publishSampleDesign,
  requestApi,
  selectTab,
  test,
} from '../support';
import {
  completeChallenge,
  fetchChallenges,
  uploadChallengeDesign,
} from '../support/challengeData';
import {
  publishDesign,
  publishNumberedDesigns,
  scrollGallery,
} from '../support/gallery';
import { captureAllSizes, holdThenFailRequests } from '../support/screenshots';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const EMPTY_PAGE = { designs: [], nextCursor: null };
const SERVER_FAILURE = { code: 'internal_error', message: 'Sorry.' };
const SAMPLES = [
  ['Calm Tiger', 'desk-cactus', 'Desk cactus'],
  ['Brave Otter', 'tiny-house', 'Tiny house'],
  ['Swift Panda', 'homework-bot', 'The homework robot that never gets tired'],
  ['Alexandra the Marvellous', 'bath-duck', 'Bath duck'],
  ['Sunny Fox', 'cloud-castle', 'Cloud castle'],
  ['Brave Otter', 'moon-rocket', 'Moon rocket'],
];

const isListUrl = url => url.href.startsWith(`${API_URL}/gallery?`);
const isNextPageUrl = url => isListUrl(url) && url.searchParams.has('cursor');
const isMakerUrl = url => url.href.startsWith(`${API_URL}/makers/`);
const getText = (page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

function serveReply(page, isUrl, json, status = 200) {
  return page.route(isUrl, route =>
    route.fulfill({ status, headers: CORS_HEADERS, json }),
  );
}

async function waitForThumbnails(page, count) {
  const cards = page.getByRole('button', { name: /^Open .+ by / });
  await cards
    .getByTestId('gallery-thumbnail')
    .nth(count - 1)
    .waitFor();
}

test('gallery: tabs, search and offline', async ({ page, account }) => {
  for (const [displayName, sampleName, title] of SAMPLES) {
    const author = await createAccount({ displayName });
    const designId = await publishSampleDesign(author, sampleName, { title });
    if (title.length % 2 === 0) {
      await requestApi('PUT', `/gallery/${designId}/like`, { account });
    }
  }
  await openAppSignedIn(page, account);
  await selectTab(page, 'Gallery');
  await waitForThumbnails(page, 6);
  await captureAllSizes(page, 'gallery', 'featured');
  await page.getByRole('checkbox', { name: /^#/ }).nth(1).tap();
  await captureScreenshot(page, 'gallery', 'tag');
  await page.getByRole('checkbox', { checked: true }).tap();
  await selectTab(page, 'Popular');
  await waitForThumbnails(page, 1);
  await captureScreenshot(page, 'gallery', 'popular');
  await selectTab(page, 'New');
  await waitForThumbnails(page, 6);
  await captureScreenshot(page, 'gallery', 'new');

  const search = getField(page, 'Search titles and tags');
  await search.fill('castle');
  await expect(getGalleryCard(page, 'Bath duck')).toHaveCount(0);
  await waitForThumbnails(page, 1);
  await captureScreenshot(page, 'gallery', 'search');
  await search.fill('flying teapot');
  await getText(page, 'Nothing found').waitFor();
  await captureAllSizes(page, 'gallery', 'no-results');

  await goOffline(page);
  await search.fill('dragon');
  await getText(page, "You're offline").waitFor();
  await captureScreenshot(page, 'gallery', 'offline-uncached');
  await getButton(page, 'Clear search').tap();
  await captureScreenshot(page, 'gallery', 'offline');
});

test('gallery: loading, empty and failures', async ({ page, account }) => {
  const author = await createAccount({ displayName: 'Sunny Fox' });
  await publishNumberedDesigns(author, 'My model', 25);
  const failRequests = await holdThenFailRequests(page, isListUrl);
  await openAppSignedIn(page, account);
  await selectTab(page, 'Gallery');
  await captureScreenshot(page, 'gallery', 'loading');
  failRequests();
  await selectTab(page, 'Popular');
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'gallery', 'error');
  await serveReply(page, isListUrl, EMPTY_PAGE);
  await selectTab(page, 'New');
  await getText(page, 'Be the first to share').waitFor();
  await captureScreenshot(page, 'gallery', 'empty');
  await selectTab(page, 'Popular');
  await getButton(page, 'See new designs').waitFor();
  await captureScreenshot(page, 'gallery', 'empty-popular');

  await page.route(isListUrl, route => route.continue());
  await serveReply(page, isNextPageUrl, SERVER_FAILURE, 500);
  await selectTab(page, 'New');
  await waitForThumbnails(page, 6);
  await scrollGallery(page, 300);
  await publishSampleDesign(author, 'bath-duck', { title: 'Bath duck' });
  await getButton(page, 'New designs').waitFor();
  await captureScreenshot(page, 'gallery', 'new-designs');
  await expect(async () => {
    await scrollGallery(page, Infinity);
    await expect(getButton(page, 'Try again')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreenshot(page, 'gallery', 'next-page-failed');
});

test('gallery: maker page', async ({ signedInPage: page }) => {
  const author = await createAccount({ displayName: 'Sunny Fox' });
  for (const [, sampleName, title] of SAMPLES) {
    await publishSampleDesign(author, sampleName, { title });
  }
  const makerLink = getButton(page, 'See designs by Sunny Fox');
  async function reopenMaker() {
    await getButton(page, 'Back').tap();
    await makerLink.tap();
  }
  await selectTab(page, 'Gallery');
  await selectTab(page, 'New');
  const failRequests = await holdThenFailRequests(page, isMakerUrl);
  await getButton(page, 'Open Moon rocket by Sunny Fox').first().tap();

  await makerLink.tap();
  await captureScreenshot(page, 'maker', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'maker', 'error');
  await page.unroute(isMakerUrl);
  await reopenMaker();
  await waitForThumbnails(page, 4);
  await captureAllSizes(page, 'maker', 'designs');

  await serveReply(page, isListUrl, EMPTY_PAGE);
  await page.route(isMakerUrl, async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), sharedCount: 0 };
    await route.fulfill({ response, json });
  });
  await reopenMaker();
  await getText(page, 'Nothing shared yet').waitFor();
  await captureAllSizes(page, 'maker', 'empty');
  await serveReply(page, isMakerUrl, { code: 'not_found', message: '' }, 404);
  await reopenMaker();
  await getButton(page, 'Go to Gallery').waitFor();
  await captureScreenshot(page, 'maker', 'not-found');
});

test('gallery: strips', async ({ page, account }) => {
  const { past } = await fetchChallenges(account);
  for (const [displayName, sampleName, title] of SAMPLES.slice(3)) {
    await publishSampleDesign(account, sampleName, { title });
    const author = await createAccount({ displayName });
    const designId = await uploadChallengeDesign(author, past[0]);
    await publishDesign(author, designId, sampleName, { title });
  }
  await completeChallenge(account, past[0]);
  await openAppSignedIn(page, account);
  await openProfile(page);
  await waitForThumbnails(page, 3);
  await captureScreenshot(page, 'profile', 'shared-designs');

  await getButton(page, 'Back').tap();
  await selectTab(page, 'Challenges');
  await page.getByTestId('challenge-row').first().tap();
  await page
    .getByRole('heading', { name: 'How others answered' })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await waitForThumbnails(page, 3);
  await captureScreenshot(page, 'challenge', 'other-answers');
});
