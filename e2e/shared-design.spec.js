import {
  createAccount,
  createUniqueWord,
  dragFinger,
  expect,
  getButton,
  getField,
  getGalleryCard,
  getPoint,
  hideSharedDesign,
  listServerDesigns,
  openSettings,
  pinchFingers,
  publishSampleDesign,
  selectTab,
  test as baseTest,
} from './support';
import { closeEditor, waitForEditor } from './support/editor';
import { publishDesign } from './support/gallery';
import {
  addComment,
  getComment,
  getCommentCount,
  openSharedDesign,
  selectCommentOption,
  startFirstComment,
  submitReport,
} from './support/sharedDesign';

const test = baseTest.extend({
  /** A design by Maya, open on `page`. */
  design: async ({ signedInPage }, provide) => {
    const owner = await createAccount({ displayName: 'Maya' });
    const title = `Castle ${createUniqueWord()}`;
    const id = await publishSampleDesign(owner, 'cloud-castle', { title });
    await openSharedDesign(signedInPage, title);
    await provide({ id, title, owner });
  },
});

/** Counts WebGL draw calls from now on. Returns a function that reads and resets the count. */
async function countDrawCalls(page) {
  await page.evaluate(() => {
    const { prototype } = window.WebGL2RenderingContext;
    const { drawElements } = prototype;
    window.drawCallCount = 0;
    prototype.drawElements = function countDrawCall(...parameters) {
      window.drawCallCount += 1;
      drawElements.apply(this, parameters);
    };
  });
  return () =>
    page.evaluate(() => {
      const { drawCallCount } = window;
      window.drawCallCount = 0;
      return drawCallCount;
    });
}

test('the viewer turns and zooms without scrolling, and draws nothing while idle', async ({
  page,
  design,
}) => {
  const viewer = page.getByTestId('design-viewer');
  const heading = page.getByRole('heading', { name: design.title });
  const center = await getPoint(viewer);
  await expect(page.getByTestId('viewer-thumbnail')).toHaveCount(0);
  const takeDrawCallCount = await countDrawCalls(page);
  const headingBox = await heading.boundingBox();

  await dragFinger(page, center, { x: center.x + 90, y: center.y - 60 });
  await expect(getButton(page, 'Show the whole model')).toBeVisible();
  const turnedPicture = await viewer.screenshot();
  await pinchFingers(page, center, 80, 160);

  expect((await viewer.screenshot()).equals(turnedPicture)).toBe(false);
  expect(await heading.boundingBox()).toEqual(headingBox);
  expect(await takeDrawCallCount()).toBeGreaterThan(0);
  await expect.poll(takeDrawCallCount).toBe(0);
  await page.waitForTimeout(500);
  expect(await takeDrawCallCount()).toBe(0);
});

test('a comment is filtered, corrected, posted and deleted', async ({
  page,
  design,
}) => {
  const body = 'قلعة جميلة 🏰 <b>100%</b>';
  await addComment(design.owner, design.id, { presetId: 'love_it' });
  await getButton(page, 'Say “Great colours!”').tap();
  await expect(getCommentCount(page, 2)).toBeVisible();

  await startFirstComment(page, 'Write to me at sam@example.com');
  await getButton(page, 'Send').tap();
  await expect(
    page.getByText('Please change some words and try again'),
  ).toBeVisible();
  await expect(getField(page, 'Your comment')).toHaveValue(
    'Write to me at sam@example.com',
  );

  await getField(page, 'Your comment').fill(body);
  await getButton(page, 'Send').tap();
  await expect(getComment(page, body)).toBeInViewport();
  await expect(getCommentCount(page, 3)).toBeVisible();

  await selectCommentOption(page, body, 'Delete comment');
  await getButton(page, 'Delete').tap();
  await expect(getComment(page, body)).toHaveCount(0);
  await expect(getCommentCount(page, 2)).toBeVisible();
});

test('a remix opens in the editor and is credited in both directions', async ({
  page,
  account,
  design,
}) => {
  await getButton(page, 'Remix').tap();
  await waitForEditor(page);
  await closeEditor(page);
  const [remix] = await listServerDesigns(account);
  const title = `Tower ${createUniqueWord()}`;
  await publishDesign(account, remix.id, 'cloud-castle', { title });

  await openSharedDesign(page, title);
  await getButton(page, `Remix of ${design.title} by Maya`).tap();

  await expect(page.getByRole('heading', { name: '1 remix' })).toBeVisible();
  await expect(getGalleryCard(page, title)).toBeVisible();
});

test('a blocked maker leaves the gallery until they are unblocked', async ({
  page,
  design,
}) => {
  await getButton(page, 'Report or block').tap();
  await getButton(page, 'Block Maya').tap();
  await getButton(page, 'Block').tap();
  await expect(getField(page, 'Search titles and tags')).toBeVisible();
  await expect(getGalleryCard(page, design.title)).toHaveCount(0);

  await openSettings(page);
  await getButton(page, 'Blocked makers').tap();
  await getButton(page, 'Unblock Maya').tap();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await selectTab(page, 'Gallery');

  await expect(getGalleryCard(page, design.title)).toBeVisible();
});

test('a reported design leaves the gallery', async ({ page, design }) => {
  await getButton(page, 'Report or block').tap();
  await getButton(page, 'Report design').tap();
  await submitReport(page, "It's scary");

  await expect(getField(page, 'Search titles and tags')).toBeVisible();
  await expect(getGalleryCard(page, design.title)).toHaveCount(0);
});

test('a design that is hidden while open says so', async ({ page, design }) => {
  await hideSharedDesign(design.owner, design.id);

  await expect(page.getByText("This design isn't here any more")).toBeVisible();
  await getButton(page, 'Explore the gallery').tap();
  await expect(getField(page, 'Search titles and tags')).toBeVisible();
  await expect(getGalleryCard(page, design.title)).toHaveCount(0);
});
