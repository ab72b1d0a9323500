import {
  createAccount,
  createUniqueWord,
  expect,
  getButton,
  goOffline,
  goOnline,
  openAppSignedIn,
  publishSampleDesign,
  requestApi,
  test,
} from './support';
import {
  openNotifications,
  refuseSockets,
  sendComment,
  sendLike,
  sendRemix,
} from './support/notifications';

// More than one page.
const REMIX_COUNT = 24;

async function publishRocket(account) {
  const title = `Rocket ${createUniqueWord()}`;
  const designId = await publishSampleDesign(account, 'moon-rocket', { title });
  return { title, designId };
}

const getRow = (page, sentence) => getButton(page, new RegExp(`^${sentence},`));

test('likes arrive with no reload, are grouped, and open the design', async ({
  page,
  account,
}) => {
  const { title, designId } = await publishRocket(account);
  const [leo, zoe, maya] = await Promise.all(
    ['Leo', 'Zoë', 'Maya'].map(displayName => createAccount({ displayName })),
  );
  await openAppSignedIn(page, account);
  await expect(getButton(page, 'Notifications')).toBeVisible();

  await sendLike(leo, designId);
  await expect(getButton(page, 'Notifications, 1 new')).toBeVisible();
  await openNotifications(page);
  await expect(getRow(page, `Leo liked ${title}`)).toContainText('New');

  await sendLike(zoe, designId);
  await expect(getRow(page, `Zoë and Leo liked ${title}`)).toBeVisible();
  await sendLike(maya, designId);
  await getRow(page, `Maya and 2 others liked ${title}`).tap();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('with the socket refused, the screen loads and clears the bell', async ({
  page,
  account,
}) => {
  const { title, designId } = await publishRocket(account);
  await refuseSockets(page);
  await openAppSignedIn(page, account);
  await expect(getButton(page, 'Notifications')).toBeVisible();
  const maya = await createAccount({ displayName: 'Maya' });
  await sendComment(maya, designId, 'Those fins are brilliant');

  const readResponse = page.waitForResponse(
    response =>
      response.url().endsWith('/notifications/read') &&
      response.request().method() === 'POST',
  );
  await openNotifications(page);
  const row = getRow(page, `Maya commented on ${title}`);
  await expect(row).toContainText('Those fins are brilliant');
  await readResponse;
  await expect(row).toContainText('New');

  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Notifications')).toBeVisible();
  await openNotifications(page);
  await expect(row).not.toContainText('New');
});

test('after an outage, missed and new events both arrive', async ({
  page,
  account,
}) => {
  const { designId } = await publishRocket(account);
  const maya = await createAccount({ displayName: 'Maya' });
  await openAppSignedIn(page, account);
  await expect(getButton(page, 'Notifications')).toBeVisible();

  await goOffline(page);
  await sendLike(maya, designId);
  await goOnline(page);
  await expect(getButton(page, 'Notifications, 1 new')).toBeVisible();
  await sendComment(maya, designId, 'Ready for lift-off');
  await expect(getButton(page, 'Notifications, 2 new')).toBeVisible();
});

test('rows are marked as read as they scroll into view, across pages', async ({
  page,
  account,
}) => {
  const { designId, title } = await publishRocket(account);
  const maya = await createAccount({ displayName: 'Maya' });
  await sendLike(maya, designId);
  for (let index = 0; index < REMIX_COUNT; index += 1) {
    await sendRemix(maya, designId);
  }
  const fetchUnreadCount = async () =>
    (await requestApi('GET', '/notifications/unread-count', { account }))
      .unreadCount;
  await openAppSignedIn(page, account);
  await openNotifications(page);
  await expect.poll(fetchUnreadCount).toBeLessThan(REMIX_COUNT);
  expect(await fetchUnreadCount()).toBeGreaterThan(REMIX_COUNT / 2);

  await expect(async () => {
    await page
      .getByTestId('notification-list')
      .evaluate(list => list.scrollBy({ top: 400 }));
    expect(await fetchUnreadCount()).toBe(0);
  }).toPass({ intervals: [1000], timeout: 30_000 });
  await expect(getRow(page, `Maya liked ${title}`)).toBeInViewport();
});
