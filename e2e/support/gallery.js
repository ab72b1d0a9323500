import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { requestApi } from './api';
import { uploadSampleDesign } from './designs';
import { getField, selectTab } from './screens';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../dev/seed/designs');
const SAMPLE_NAMES = [
  'moon-rocket',
  'cloud-castle',
  'bath-duck',
  'homework-bot',
  'tiny-house',
  'desk-cactus',
];
const UNIQUE_WORD_LETTERS = 'bdghjlmqrvwz';

/** A word that no other test uses. It has no digit or vowel, so the text filter passes it. */
export function createUniqueWord() {
  const pickLetter = () =>
    UNIQUE_WORD_LETTERS[Math.floor(Math.random() * UNIQUE_WORD_LETTERS.length)];
  return Array.from({ length: 9 }, pickLetter).join('');
}

export async function uploadSampleCover(account, sampleName) {
  const bytes = await readFile(
    path.join(SAMPLE_DIRECTORY, `${sampleName}.png`),
  );
  const form = new FormData();
  form.set('kind', 'thumbnail');
  form.set('file', new Blob([bytes], { type: 'image/png' }), 'cover.png');
  const media = await requestApi('POST', '/media', { account, body: form });
  return media.key;
}

/** Publishes an uploaded design under a sample's picture. `fields` join the share request. */
export async function publishDesign(account, designId, sampleName, fields) {
  await requestApi('PUT', `/designs/${designId}/share`, {
    account,
    body: {
      mutationId: randomUUID(),
      description: '',
      tags: [],
      visibility: 'public',
      allowRemix: true,
      coverKey: await uploadSampleCover(account, sampleName),
      ...fields,
    },
  });
}

/** Uploads and publishes a design of `dev/seed/designs`, and returns its id. */
export async function publishSampleDesign(account, sampleName, fields = {}) {
  const { title = `Model ${createUniqueWord()}` } = fields;
  const designId = await uploadSampleDesign(account, sampleName, title);
  await publishDesign(account, designId, sampleName, { ...fields, title });
  return designId;
}

export function hideSharedDesign(account, designId) {
  return requestApi('POST', `/designs/${designId}/hide`, {
    account,
    body: { mutationId: randomUUID() },
  });
}

/** The button that opens a card. The Gallery's other tabs stay mounted, but have no roles. */
export function getGalleryCard(page, title) {
  return page.getByRole('button', { name: `Open ${title} by ` });
}

/** Searches every shared design, starting from any tab. */
export async function searchGallery(page, searchText) {
  await selectTab(page, 'Gallery');
  await getField(page, 'Search titles and tags').fill(searchText);
}

const getVisibleGrid = page =>
  page.locator('[data-testid="gallery-grid"]:not([aria-hidden="true"] *)');

/** Scrolls the grid that is on screen. `Infinity` reaches the end of its loaded cards. */
export function scrollGallery(page, offset) {
  return getVisibleGrid(page).evaluate((grid, top) => {
    grid.scrollTop = Math.min(top, grid.scrollHeight);
  }, offset);
}

export function getGalleryOffset(page) {
  return getVisibleGrid(page).evaluate(grid => grid.scrollTop);
}

/** Publishes `count` samples, titled "<prefix> 1" and up, so that the highest is the newest. */
export async function publishNumberedDesigns(account, prefix, count) {
  const designIds = [];
  for (let number = 1; number <= count; number += 1) {
    const sampleName = SAMPLE_NAMES[number % SAMPLE_NAMES.length];
    const title = `${prefix} ${number}`;
    designIds.push(await publishSampleDesign(account, sampleName, { title }));
  }
  return designIds;
}
