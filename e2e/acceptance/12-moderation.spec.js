import {
  createAccount,
  createModerator,
  createUniqueWord,
  expect,
  getButton,
  publishSampleDesign,
  test,
} from '../support';
import { findQueueItem, openModerationQueue } from '../support/moderationQueue';
import {
  getComment,
  getCommentCount,
  openSharedDesign,
  selectCommentOption,
  startFirstComment,
  submitReport,
} from '../support/sharedDesign';

test('a reported comment that a moderator removes disappears for everyone', async ({
  openDevice,
}) => {
  const [owner, commenter, reporter, moderator] = await Promise.all([
    createAccount({ displayName: 'Maya' }),
    createAccount({ displayName: 'Sam' }),
    createAccount({ displayName: 'Robin' }),
    createModerator(),
  ]);
  const title = `Rocket ${createUniqueWord()}`;
  const body = `Mine is much better ${createUniqueWord()}`;
  await publishSampleDesign(owner, 'moon-rocket', { title });
  const pages = [];
  for (const account of [owner, commenter, reporter]) {
    const page = await openDevice(account);
    await openSharedDesign(page, title);
    pages.push(page);
  }
  const [ownerPage, commenterPage, reporterPage] = pages;

  await startFirstComment(commenterPage, body);
  await getButton(commenterPage, 'Send').tap();
  for (const page of pages) {
    await expect(getComment(page, body)).toBeVisible();
    await expect(getCommentCount(page, 1)).toBeVisible();
  }

  await selectCommentOption(reporterPage, body, 'Report comment');
  await submitReport(reporterPage, "It's unkind");
  await expect(getComment(reporterPage, body)).toHaveCount(0);
  await expect(getComment(ownerPage, body)).toBeVisible();

  const moderatorPage = await openDevice(moderator);
  await openModerationQueue(moderatorPage);
  const item = await findQueueItem(moderatorPage, body);
  await getButton(item, 'Remove').tap();
  await getButton(moderatorPage, 'Yes, remove it').tap();

  await expect(item).toHaveCount(0);
  for (const page of pages) {
    await expect(getComment(page, body)).toHaveCount(0);
    await expect(getCommentCount(page, 0)).toBeVisible();
  }
});
