import {
  createAccount,
  createUniqueWord,
  expect,
  getButton,
  getField,
  getGalleryCard,
  goOffline,
  goOnline,
  hideSharedDesign,
  openAppSignedIn,
  publishSampleDesign,
  requestApi,
  searchGallery,
  selectTab,
  test,
  waitUntilCached,
} from './support';
import {
  getGalleryOffset,
  publishNumberedDesigns,
  scrollGallery,
} from './support/gallery';

const getCards = page => page.getByRole('button', { name: /^Open .+ by / });
const getHeart = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^(Like|Unlike) ${title},`) });

/** Scrolls to the last card, and returns every card's number in the order of their positions. */
async function readCardNumbers(page, lastTitle) {
  const numbersByPosition = new Map();
  await expect(async () => {
    const cells = await getCards(page).evaluateAll(buttons =>
      buttons.map(button => {
        const { scrollTop } = button.closest('[data-testid="gallery-grid"]');
        const { x, y } = button.getBoundingClientRect();
        const position = Math.round((y + scrollTop) / 10) * 1000 + x;
        return [position, Number(/ (\d+) by /.exec(button.ariaLabel)[1])];
      }),
    );
    cells.forEach(cell => numbersByPosition.set(...cell));
    await scrollGallery(page, (await getGalleryOffset(page)) + 400);
    expect([...numbersByPosition.values()]).toContain(1);
  }).toPass({ intervals: [150], timeout: 30_000 });
  await expect(getGalleryCard(page, lastTitle)).toBeVisible();
  return [...numbersByPosition]
    .sort(([first], [second]) => first - second)
    .map(([, number]) => number);
}

test('search ignores case and accents, finds tags, and takes wildcards as text', async ({
  signedInPage: page,
}) => {
  const author = await createAccount({ displayName: 'Sunny Fox' });
  const word = createUniqueWord();
  const tag = createUniqueWord();
  await publishSampleDesign(author, 'tiny-house', { title: `Café ${word}` });
  await publishSampleDesign(author, 'bath-duck', {
    title: `Creme ${word}`,
    tags: [tag],
  });
  const search = getField(page, 'Search titles and tags');

  await searchGallery(page, `  CAFE ${word.toUpperCase()} `);
  await expect(getCards(page)).toHaveText([/^Café/]);
  await search.fill(`crème ${word}`);
  await expect(getCards(page)).toHaveText([/^Creme/]);
  await search.fill(`${word}%_'"<b>`);
  await expect(page.getByText('Nothing found')).toBeVisible();
  await search.fill(`#${tag}`);
  await expect(getCards(page)).toHaveText([/^Creme/]);

  await getButton(page, 'Clear search').tap();
  await expect(page.getByRole('tab', { name: 'Featured' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await page.getByRole('checkbox', { name: /^#/ }).first().tap();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test('a scrolled list neither moves nor repeats a card while another maker publishes', async ({
  page,
  account,
}) => {
  const author = await createAccount({ displayName: 'Sunny Fox' });
  const word = createUniqueWord();
  const designIds = await publishNumberedDesigns(author, word, 29);
  const publishNumber = number =>
    publishSampleDesign(author, 'bath-duck', { title: `${word} ${number}` });
  await openAppSignedIn(page, account);
  await searchGallery(page, word);
  await expect(getGalleryCard(page, `${word} 29`)).toBeVisible();

  await publishNumber(30);
  await expect(getGalleryCard(page, `${word} 30`)).toBeInViewport();

  await scrollGallery(page, 200);
  const visibleCard = getGalleryCard(page, `${word} 26`);
  const cardBox = await visibleCard.boundingBox();
  await publishNumber(31);
  await expect(getButton(page, 'New designs')).toBeVisible();
  expect(await visibleCard.boundingBox()).toEqual(cardBox);
  expect(await readCardNumbers(page, `${word} 1`)).toEqual(
    Array.from({ length: 30 }, (_, index) => 30 - index),
  );

  const cursorUrls = [];
  page.on('request', request => {
    if (/\/gallery\?.*cursor=/.test(request.url())) {
      cursorUrls.push(request.url());
    }
  });
  await hideSharedDesign(author, designIds[1]);
  await expect(getGalleryCard(page, `${word} 2`)).toHaveCount(0);

  // A tap scrolls a partly covered card into view.
  await getGalleryCard(page, `${word} 5`).evaluate(card =>
    card.scrollIntoView({ block: 'center' }),
  );
  const offset = await getGalleryOffset(page);
  await selectTab(page, 'Popular');
  await page.getByRole('tab', { name: 'New' }).tap();
  expect(await getGalleryOffset(page)).toBe(offset);
  await getGalleryCard(page, `${word} 5`).tap();
  await getButton(page, 'Back').tap();
  await expect(getGalleryCard(page, `${word} 5`)).toBeInViewport();
  expect(await getGalleryOffset(page)).toBe(offset);
  expect(cursorUrls).toEqual([]);

  await getButton(page, 'New designs').tap();
  await expect(getGalleryCard(page, `${word} 31`)).toBeInViewport();
  await expect(getButton(page, 'New designs')).toHaveCount(0);
});

test('a like is stored and shown on the maker page, from which the maker can be blocked', async ({
  signedInPage: page,
  account,
}) => {
  const author = await createAccount({ displayName: 'Sunny Fox' });
  const title = `Rocket ${createUniqueWord()}`;
  const designId = await publishSampleDesign(author, 'moon-rocket', { title });
  await searchGallery(page, title);
  await expect(getCards(page)).toHaveCount(1);

  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    await getHeart(page, title).tap();
  }
  await expect(getButton(page, `Unlike ${title}, 1 like`)).toBeVisible();
  await expect
    .poll(() => requestApi('GET', `/gallery/${designId}`, { account }))
    .toMatchObject({ isLiked: true, likeCount: 1 });

  await getGalleryCard(page, title).tap();
  await getButton(page, 'See designs by Sunny Fox').tap();
  await expect(page.getByText('1 shared')).toBeVisible();
  await expect(getButton(page, `Unlike ${title}, 1 like`)).toBeVisible();
  await getButton(page, 'Block Sunny Fox').tap();
  await page.getByRole('dialog').getByRole('button', { name: /block/i }).tap();
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('an offline cold start shows the last page with its thumbnails and disabled likes', async ({
  page,
  account,
}) => {
  const author = await createAccount({ displayName: 'Sunny Fox' });
  const title = `Castle ${createUniqueWord()}`;
  await publishSampleDesign(author, 'cloud-castle', { title });
  const thumbnail = getGalleryCard(page, title).getByTestId(
    'gallery-thumbnail',
  );
  await openAppSignedIn(page, account);
  await getButton(page, 'Visit Gallery').tap();
  await selectTab(page, 'New');
  await expect(thumbnail).toBeVisible();
  await waitUntilCached(page, title);

  await goOffline(page);
  await page.reload();
  await selectTab(page, 'Gallery');
  await selectTab(page, 'New');
  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(thumbnail.locator('img')).toHaveJSProperty('complete', true);
  await expect(getHeart(page, title)).toBeDisabled();

  await goOnline(page);
  await expect(getHeart(page, title)).toBeEnabled();
});
