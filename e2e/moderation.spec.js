import {
  createAccount,
  createModerator,
  createUniqueWord,
  expect,
  getButton,
  openAppSignedIn,
  publishSampleDesign,
  reportItem,
  requestApi,
  test,
} from './support';
import { findQueueItem, openModerationQueue } from './support/moderationQueue';
import {
  refuseSockets,
  sendComment,
  sendDecision,
} from './support/notifications';

async function reportNewDesign(author) {
  const title = `Castle ${createUniqueWord()}`;
  const designId = await publishSampleDesign(author, 'cloud-castle', { title });
  await reportItem(await createAccount(), 'design', designId, 'scary');
  return { title, designId };
}

async function openQueue(page) {
  const moderator = await createModerator();
  await openAppSignedIn(page, moderator);
  await openModerationQueue(page);
  return moderator;
}

test('a report arrives live, is previewed in 3D and is removed', async ({
  page,
  account,
}) => {
  await openQueue(page);
  const { title, designId } = await reportNewDesign(account);
  await reportItem(await createAccount(), 'design', designId, 'scary');

  const item = await findQueueItem(page, title);
  await expect(item).toContainText('Design · 2 reports');
  await expect(item).toContainText('Scary × 2');
  await getButton(item, `See ${title} in 3D`).tap();
  await expect(page.getByLabel(/^3D view/)).toBeVisible();
  await getButton(page, 'Back').tap();

  await getButton(await findQueueItem(page, title), 'Remove').tap();
  await getButton(page, 'Yes, remove it').tap();
  await expect(page.getByText('Removed for everyone')).toBeVisible();
  await expect(item).toHaveCount(0);
  await expect(
    requestApi('GET', `/gallery/${designId}`, { account }),
  ).rejects.toThrow('404');
});

test('a dismissed comment stays on its design', async ({ page, account }) => {
  const designId = await publishSampleDesign(account, 'bath-duck');
  const body = `A bit wobbly ${createUniqueWord()}`;
  const commentId = await sendComment(await createAccount(), designId, body);
  await reportItem(await createAccount(), 'comment', commentId);
  await openQueue(page);

  const item = await findQueueItem(page, body);
  await getButton(item, 'Dismiss').tap();

  await expect(page.getByText('Report dismissed')).toBeVisible();
  await expect(item).toHaveCount(0);
  expect(
    await requestApi('GET', `/gallery/${designId}/comments`, { account }),
  ).toMatchObject({ comments: [{ id: commentId }] });
});

test('a removal from an outdated queue changes nothing', async ({
  page,
  account,
}) => {
  const { title, designId } = await reportNewDesign(account);
  await refuseSockets(page);
  const moderator = await openQueue(page);
  await getButton(await findQueueItem(page, title), 'Remove').tap();
  await sendDecision(moderator, 'design', designId, 'dismiss');

  await getButton(page, 'Yes, remove it').tap();

  await expect(page.getByText(/already dealt with/)).toBeVisible();
  expect(
    await requestApi('GET', `/gallery/${designId}`, { account }),
  ).toMatchObject({ title });
});
