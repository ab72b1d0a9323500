import {
  API_URL,
  captureScreenshot,
  createAccount,
  createModerator,
  getButton,
  goOffline,
  openAppSignedIn,
  publishSampleDesign,
  reportItem,
  test,
} from '../support';
import { findQueueItem, openModerationQueue } from '../support/moderationQueue';
import {
  refuseSockets,
  sendComment,
  sendDecision,
} from '../support/notifications';
import { captureAllSizes, holdThenFailRequests } from '../support/screenshots';

const COMMENT_BODY = 'Mine is much better than this one. You should give up.';

test('the queue and its decisions', async ({ page, account }) => {
  const [moderator, author, reporter] = await Promise.all([
    createModerator(),
    createAccount({ displayName: 'Captain Marvellous Maker' }),
    createAccount(),
  ]);
  const designId = await publishSampleDesign(author, 'homework-bot', {
    title: 'Robot of doom',
    description: 'It comes out at night and eats all your homework.',
    tags: ['robot', 'spooky'],
  });
  const commentId = await sendComment(
    await createAccount({ displayName: 'Swift Panda' }),
    designId,
    COMMENT_BODY,
  );
  await reportItem(reporter, 'comment', commentId, 'unkind');
  await reportItem(author, 'comment', commentId, 'unkind');
  await reportItem(reporter, 'design', designId, 'scary');
  await reportItem(account, 'design', designId, 'copied');

  // Keeps the queue outdated, for the "already decided" state.
  await refuseSockets(page);
  await openAppSignedIn(page, moderator);
  await getButton(page, /^Moderation, \d+ waiting/).waitFor();
  await captureAllSizes(page, 'world', 'moderator');
  await openModerationQueue(page);
  await findQueueItem(page, 'eats all your homework');
  await captureAllSizes(page, 'moderation', 'default');

  const design = await findQueueItem(page, 'eats all your homework');
  await getButton(design, 'See Robot of doom in 3D').tap();
  await page.getByLabel(/^3D view/).waitFor();
  await captureAllSizes(page, 'moderation', 'viewer');
  await getButton(page, 'Back').tap();

  await getButton(
    await findQueueItem(page, 'eats all your homework'),
    'Remove',
  ).tap();
  await captureScreenshot(page, 'moderation', 'confirm-removal');
  await sendDecision(moderator, 'design', designId, 'dismiss');
  await getButton(page, 'Yes, remove it').tap();
  await page.getByText(/already dealt with/).waitFor();
  await captureScreenshot(page, 'moderation', 'already-decided');
  await goOffline(page);
  await page
    .getByRole('alert')
    .filter({ hasText: 'already dealt with' })
    .waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'moderation', 'offline');
  await sendDecision(moderator, 'comment', commentId, 'remove');
});

test('an empty queue', async ({ page }) => {
  // Tests share one queue, which other tests fill.
  await page.route(`${API_URL}/moderation/*`, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { items: [], nextCursor: null, waitingCount: 0 },
    }),
  );
  await openAppSignedIn(page, await createModerator());
  await openModerationQueue(page);
  await page.getByText('All clear').waitFor();
  await captureScreenshot(page, 'moderation', 'empty');
});

test('the queue loading, then an error', async ({ page }) => {
  const failRequests = await holdThenFailRequests(
    page,
    `${API_URL}/moderation/*`,
  );
  await openAppSignedIn(page, await createModerator());
  await openModerationQueue(page);
  await captureScreenshot(page, 'moderation', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'moderation', 'error');
  await page.unrouteAll();
  await goOffline(page);
  await page.getByText('Connect to the internet to see them.').waitFor();
  await captureScreenshot(page, 'moderation', 'offline-first-visit');
});
