import {
  API_URL,
  captureScreenshot,
  createAccount,
  createModerator,
  createUniqueWord,
  expect,
  getButton,
  getField,
  getGalleryCard,
  goOffline,
  hideSharedDesign,
  holdThenFailRequests,
  openAppSignedIn,
  openSettings,
  publishSampleDesign,
  requestApi,
  searchGallery,
  test,
} from '../support';
import {
  fetchChallenges,
  uploadChallengeDesign,
} from '../support/challengeData';
import { publishDesign } from '../support/gallery';
import {
  addComment,
  createRemix,
  getComment,
  selectCommentOption,
} from '../support/sharedDesign';

const PHONE = { width: 390, height: 844 };
const OTHER_SIZES = {
  'small-phone': { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const SERVER_FAILURE = { status: 500, headers: CORS_HEADERS, json: {} };

const capture = (page, state) =>
  captureScreenshot(page, 'shared-design', state);

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
}

async function createMaker(displayName, defaultHeroIndex) {
  const account = await createAccount({ displayName });
  await requestApi('PATCH', '/me', { account, body: { defaultHeroIndex } });
  return account;
}

/** Publishes "Cloud castle". Its unique tag finds it among other tests' designs. */
async function publishCastle({ hasComments = true, ...fields } = {}) {
  const [owner, panda, tiger] = await Promise.all([
    createMaker('Sunny Fox', 1),
    createMaker('Swift Panda', 2),
    createMaker('Calm Tiger', 4),
  ]);
  const tag = createUniqueWord();
  const title = 'Cloud castle';
  const id = await publishSampleDesign(owner, 'cloud-castle', {
    title,
    tags: ['castle', 'fantasy', tag],
    ...fields,
  });
  if (hasComments) {
    await addComment(tiger, id, {
      body: 'قلعة جميلة جداً! أحب الأبراج البنفسجية والسقف الوردي كثيراً',
    });
    await addComment(tiger, id, { presetId: 'how_made' });
    await addComment(owner, id, { body: 'One tower at a time!' });
    await addComment(panda, id, { presetId: 'great_colours' });
    for (const account of [panda, tiger]) {
      await requestApi('PUT', `/gallery/${id}/like`, { account });
    }
  }
  return { id, title, tag, owner, panda, tiger };
}

async function openCard(page, account, { title, tag }) {
  await openAppSignedIn(page, account);
  await searchGallery(page, tag);
  // Featured has a seeded design of the same title until the search moves to New.
  await page.getByRole('tab', { name: 'New', selected: true }).waitFor();
  await getGalleryCard(page, title).tap();
}

async function waitForModel(page) {
  await page.getByTestId('design-viewer').last().waitFor();
  await expect(page.getByTestId('viewer-thumbnail')).toBeHidden();
}

async function closeSheet(page) {
  await getButton(page, 'Close').tap();
  await getButton(page, 'Close').waitFor({ state: 'detached' });
}

const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView());

test('detail, sizes and offline', async ({ page, account }) => {
  await openCard(page, account, await publishCastle());
  await waitForModel(page);
  await getButton(page, 'Like Cloud castle, 2 likes').tap();
  await capture(page, 'default');
  for (const [name, size] of Object.entries(OTHER_SIZES)) {
    await page.setViewportSize(size);
    await capture(page, name);
  }
  await page.setViewportSize(PHONE);
  await scrollToTop(page.getByRole('heading', { name: '4 comments' }));
  await capture(page, 'comments');
  await goOffline(page);
  await scrollToTop(page.getByRole('heading', { name: 'Cloud castle' }));
  await page.getByText(/will be back when/).waitFor();
  await capture(page, 'offline');
});

test('writing, reporting and blocking', async ({ page, account }) => {
  await openCard(page, account, await publishCastle());
  await waitForModel(page);
  await getButton(page, 'Write a comment').tap();
  await capture(page, 'rules');
  await getButton(page, 'I promise').tap();
  await getField(page, 'Your comment').fill('Email me at sam@example.com');
  await capture(page, 'writing');
  await getButton(page, 'Send').tap();
  // The height that a small phone has left above its keyboard.
  await page.setViewportSize({ width: 360, height: 340 });
  await expect(page.getByText('Please change some words')).toBeInViewport({
    ratio: 1,
  });
  await capture(page, 'filtered-above-keyboard');
  await page.setViewportSize(OTHER_SIZES['small-phone']);
  await closeSheet(page);

  await getButton(page, 'Report or block').tap();
  await capture(page, 'options');
  await closeSheet(page);
  await scrollToTop(page.getByRole('heading', { name: '4 comments' }));
  await selectCommentOption(page, 'Great colours!', 'Report comment');
  await page.getByRole('radio', { name: "It's unkind" }).tap();
  await capture(page, 'report-small-phone');
  await page.setViewportSize(PHONE);
  await capture(page, 'report');
  await getButton(page, 'Send report').tap();
  await getButton(page, 'Done').waitFor();
  await capture(page, 'report-thanks');
  await closeSheet(page);
  await selectCommentOption(page, 'How did you', 'Block Calm Tiger');
  await getButton(page, 'Block').waitFor();
  await capture(page, 'block');
});

test('owner, challenge and remix credit', async ({ page }) => {
  const [owner, remixer] = await Promise.all([
    createMaker('Sunny Fox', 1),
    createMaker('Swift Panda', 2),
  ]);
  const { today } = await fetchChallenges(owner);
  const id = await uploadChallengeDesign(owner, today);
  const design = {
    title: 'My tiny house with a very long name',
    tag: createUniqueWord(),
  };
  await publishDesign(owner, id, 'tiny-house', {
    title: design.title,
    tags: [design.tag],
    description: 'It took three tries to make it stand up by itself.',
  });
  await publishDesign(remixer, await createRemix(remixer, id), 'tiny-house', {
    title: 'Holiday house',
    allowRemix: false,
  });
  await addComment(remixer, id, { presetId: 'clever_idea' });

  await openCard(page, owner, design);
  await waitForModel(page);
  await capture(page, 'owner');
  await scrollToTop(page.getByRole('button', { name: /^Made for/ }));
  await getGalleryCard(page, 'Holiday house').waitFor();
  await capture(page, 'remixes');
  await getComment(page, 'Clever idea!')
    .getByRole('button', { name: /^Options/ })
    .tap();
  await capture(page, 'comment-options');
  await getButton(page, 'Delete comment').tap();
  await getButton(page, 'Keep it').waitFor();
  await capture(page, 'delete-comment');
  await closeSheet(page);
  await getGalleryCard(page, 'Holiday house').tap();
  await page.getByText(/No comments yet/).waitFor();
  await capture(page, 'remix-credit');
});

test('moderator', async ({ page }) => {
  const [moderator, design] = await Promise.all([
    createModerator(),
    publishCastle({ hasComments: false }),
  ]);
  await openCard(page, moderator, design);
  await waitForModel(page);
  await getButton(page, 'Moderate').tap();
  await capture(page, 'moderator-options');
  await getButton(page, 'Add to Featured').tap();
  await page.getByText('Added to Featured').waitFor();
  await capture(page, 'featured');
  await getButton(page, 'Moderate').tap();
  await getButton(page, 'Remove design').tap();
  await getButton(page, 'Keep it').waitFor();
  await capture(page, 'confirm-remove');
  await getButton(page, 'Remove').tap();
  await page.getByText('Design removed').waitFor();
});

test('loading and failures', async ({ page, account }) => {
  const design = await publishCastle({ hasComments: false });
  const detailUrl = `${API_URL}/gallery/${design.id}`;
  const { scenePath } = await requestApi('GET', `/gallery/${design.id}`, {
    account,
  });
  const detailReply = createDeferred();
  const sceneReply = createDeferred();
  await page.route(detailUrl, async route =>
    route.fulfill(await detailReply.promise),
  );
  await page.route(`${API_URL}${scenePath}`, async route =>
    route.fulfill(await sceneReply.promise),
  );
  await page.route(`${detailUrl}/comments*`, route =>
    route.fulfill(SERVER_FAILURE),
  );

  await openCard(page, account, design);
  await capture(page, 'loading');
  detailReply.resolve(SERVER_FAILURE);
  await page.getByText("This design didn't load").waitFor();
  await capture(page, 'error');
  await page.unroute(detailUrl);
  await page
    .getByText('Loading 3D')
    .or(getButton(page, 'Try again'))
    .first()
    .tap();
  await page.getByText("The comments didn't load.").waitFor();
  await capture(page, 'scene-loading-comments-failed');
  sceneReply.resolve({ headers: CORS_HEADERS, json: { formatVersion: 99 } });
  await page.getByText(/^Update Shapeshore/).waitFor();
  await capture(page, 'newer-scene');
  await hideSharedDesign(design.owner, design.id);
  await getButton(page, 'Explore the gallery').waitFor();
  await capture(page, 'unavailable');
});

test('blocked makers', async ({ page, account }) => {
  const makers = await Promise.all([
    createMaker('Calm Tiger', 4),
    createMaker('Swift Panda', 2),
  ]);
  for (const { user } of makers) {
    await requestApi('PUT', `/makers/${user.id}/block`, { account });
  }
  await openAppSignedIn(page, account);
  await openSettings(page);
  await getButton(page, 'Blocked makers').tap();
  await getButton(page, 'Unblock Calm Tiger').waitFor();
  await captureScreenshot(page, 'blocked-makers', 'default');
  await getButton(page, 'Unblock Calm Tiger').tap();
  await getButton(page, 'Unblock Swift Panda').tap();
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreenshot(page, 'blocked-makers', 'empty');
});

test('blocked makers that do not load', async ({ page, account }) => {
  const failRequests = await holdThenFailRequests(page, /\/me\/blocks/);
  await openAppSignedIn(page, account);
  await openSettings(page);
  await getButton(page, 'Blocked makers').tap();
  await captureScreenshot(page, 'blocked-makers', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'blocked-makers', 'error');
  await page.unrouteAll();
  await goOffline(page);
  await getButton(page, 'Try again').tap();
  await page.getByText(/internet|online/).waitFor();
  await captureScreenshot(page, 'blocked-makers', 'offline');
});

test('presets only, a damaged scene and the rate limit', async ({
  page,
  account,
}) => {
  const design = await publishCastle({ hasComments: false });
  const detail = await requestApi('GET', `/gallery/${design.id}`, { account });
  const permissions = { ...detail.permissions, commentMode: 'preset' };
  const answerWith = (path, reply) =>
    page.route(`${API_URL}${path}`, route =>
      route.fulfill({ headers: CORS_HEADERS, ...reply }),
    );
  await answerWith(`/gallery/${design.id}`, {
    json: { ...detail, permissions },
  });
  await answerWith(detail.scenePath, { json: { formatVersion: 1 } });
  await answerWith(`/gallery/${design.id}/comments/*`, {
    status: 429,
    json: {
      code: 'rate_limited',
      message: 'That is a lot of comments! Wait a minute.',
    },
  });
  await openCard(page, account, design);
  await page.getByText("This design can't be shown in 3D.").waitFor();
  await capture(page, 'presets-only-damaged-scene');
  await page.getByRole('button', { name: /Great colours!/ }).tap();
  await page.getByText('That is a lot of comments!').waitFor();
  await capture(page, 'rate-limited');
});
