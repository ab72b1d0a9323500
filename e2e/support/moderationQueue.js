import { expect } from './fixtures';

const SCROLL_STEP_PX = 500;

/** Opens the queue from the World, as a moderator. */
export async function openModerationQueue(page) {
  await page.getByRole('button', { name: /^Moderation/ }).tap();
  await page.getByRole('button', { name: 'Reports', exact: true }).tap();
  await page.getByRole('heading', { name: 'Reports', exact: true }).waitFor();
}

/** Scrolls to the card that contains `text`. Other tests' reports may precede it. */
export async function findQueueItem(page, text) {
  const item = page.getByTestId('moderation-item').filter({ hasText: text });
  await expect(async () => {
    if ((await item.count()) === 0) {
      await page
        .getByTestId('moderation-queue')
        .evaluate((queue, top) => queue.scrollBy({ top }), SCROLL_STEP_PX);
    }
    expect(await item.count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 30_000 });
  await item.scrollIntoViewIfNeeded();
  return item;
}
