import {
  API_URL,
  captureScreenshot,
  createAccount,
  createModerator,
  getButton,
  goOffline,
  openAppSignedIn,
  publishSampleDesign,
  requestApi,
  test,
} from '../support';
import {
  openNotifications,
  sendComment,
  sendDecision,
  sendLike,
  sendRemix,
} from '../support/notifications';
import { captureAllSizes, holdThenFailRequests } from '../support/screenshots';

const MAKER_NAMES = ['Sunny Fox', 'Captain Marvellous Maker', 'Maya'];

async function createMakers() {
  return Promise.all(
    MAKER_NAMES.map(async (displayName, index) => {
      const account = await createAccount({ displayName });
      const body = { defaultHeroIndex: index + 1 };
      await requestApi('PATCH', '/me', { account, body });
      return account;
    }),
  );
}

test('every type of notification', async ({ page, account }) => {
  const [moderator, makers] = await Promise.all([
    createModerator(),
    createMakers(),
  ]);
  const [fox, captain, maya] = makers;
  const publish = (sampleName, title) =>
    publishSampleDesign(account, sampleName, { title });
  const rocketId = await publish('moon-rocket', 'Moon rocket');
  const duckId = await publish('bath-duck', 'Bath duck');
  const robotId = await publish('homework-bot', 'Homework bot');

  await sendLike(fox, duckId);
  await sendDecision(moderator, 'design', robotId, 'remove');
  await sendRemix(captain, duckId);
  const { version } = await requestApi('GET', `/gallery/${rocketId}`, {
    account,
  });
  await requestApi('PUT', `/moderation/designs/${rocketId}/feature`, {
    body: { version },
    account: moderator,
  });
  const { notifications } = await requestApi('GET', '/notifications', {
    account,
  });
  const ids = notifications.map(({ id }) => id);
  await requestApi('POST', '/notifications/read', { account, body: { ids } });
  await sendComment(
    fox,
    duckId,
    'I love the little wings! How did you make the beak so round? Mine always looks square.',
  );
  for (const maker of [fox, captain, maya]) {
    await sendLike(maker, rocketId);
  }

  await openAppSignedIn(page, account);
  await getButton(page, 'Notifications, 2 new').waitFor();
  await captureScreenshot(page, 'world', 'unread-notifications');
  await openNotifications(page);
  await page.getByText('Maya and 2 others').waitFor();
  await captureAllSizes(page, 'notifications', 'default');
  await goOffline(page);
  await captureScreenshot(page, 'notifications', 'offline');
  await requestApi('DELETE', `/moderation/designs/${rocketId}/feature`, {
    account: moderator,
  });
});

test('no notifications', async ({ signedInPage: page }) => {
  await openNotifications(page);
  await page.getByText('All quiet on the shore').waitFor();
  await captureAllSizes(page, 'notifications', 'empty');
});

test('notifications loading, then an error', async ({ page, account }) => {
  const failRequests = await holdThenFailRequests(
    page,
    `${API_URL}/notifications*`,
  );
  await openAppSignedIn(page, account);
  await openNotifications(page);
  await captureScreenshot(page, 'notifications', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'notifications', 'error');
  await page.unrouteAll();
  await goOffline(page);
  await page.getByText('Connect to the internet to see them.').waitFor();
  await captureScreenshot(page, 'notifications', 'offline-first-visit');
});
