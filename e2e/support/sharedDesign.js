import { randomUUID } from 'node:crypto';

import { requestApi } from './api';
import { getGalleryCard, searchGallery } from './gallery';
import { getButton, getField } from './screens';

/** Finds a shared design by its unique title and opens it, starting from any tab. */
export async function openSharedDesign(page, title) {
  await searchGallery(page, title);
  await getGalleryCard(page, title).tap();
  await page.getByRole('heading', { name: title, exact: true }).waitFor();
}

export function getComment(page, text) {
  return page.getByTestId('comment').filter({ hasText: text });
}

/** The heading of the comments, whose name is their count. */
export function getCommentCount(page, count) {
  const name = count === 1 ? '1 comment' : `${count} comments`;
  return page.getByRole('heading', { name, exact: true });
}

/** Opens the comment field of an account that has not yet accepted the community rules. */
export async function startFirstComment(page, body) {
  await getButton(page, 'Write a comment').tap();
  await getButton(page, 'I promise').tap();
  await getField(page, 'Your comment').fill(body);
}

export async function selectCommentOption(page, text, optionName) {
  await getComment(page, text)
    .getByRole('button', { name: /^Options/ })
    .tap();
  await getButton(page, optionName).tap();
}

/** Completes the report sheet, which must be open. */
export async function submitReport(page, reasonName) {
  await page.getByRole('radio', { name: reasonName }).tap();
  await getButton(page, 'Send report').tap();
  await getButton(page, 'Done').tap();
}

/** Comments through the API. `content` is `{ body }` or `{ presetId }`. */
export function addComment(account, designId, content) {
  return requestApi('PUT', `/gallery/${designId}/comments/${randomUUID()}`, {
    account,
    body: content,
  });
}

/** Remixes through the API, and returns the new draft's id. */
export async function createRemix(account, originalId) {
  const designId = randomUUID();
  const body = { mutationId: randomUUID(), designId };
  await requestApi('POST', `/gallery/${originalId}/remix`, { account, body });
  return designId;
}
