import {
  createAccount,
  expect,
  getButton,
  getField,
  goOffline,
  goOnline,
  listServerDesigns,
  openAppSignedIn,
  requestApi,
  selectDesignOption,
  selectTab,
  test,
  uploadSampleDesign,
} from './support';
import {
  closeEditor,
  placeBlocks,
  startNewDesign,
  TEN_CELLS,
} from './support/editor';
import {
  acceptRules,
  closeShareSheet,
  countSharedVoxels,
  getWorkshopCard,
  submitShareForm,
  waitForCovers,
} from './support/sharing';

const TITLE = 'My design 1';
const FILTER_MESSAGE = 'Please change some words and try again';

async function fetchDesign(account) {
  const [design] = await listServerDesigns(account);
  return design;
}

async function startSharingTwoBlocks(page) {
  await startNewDesign(page);
  await placeBlocks(page, TEN_CELLS.slice(0, 2));
  await getButton(page, 'Share').tap();
  await acceptRules(page);
}

async function startSharingSample(page, account) {
  const designId = await uploadSampleDesign(
    account,
    'tiny-house',
    'Tiny house',
  );
  await openAppSignedIn(page, account);
  await selectTab(page, 'Workshop');
  await selectDesignOption(page, 'Tiny house', 'Share');
  await acceptRules(page);
  return designId;
}

test('publishes the typed fields and the chosen cover', async ({
  page,
  account,
}) => {
  const designId = await startSharingSample(page, account);
  const sources = await page
    .getByTestId('cover-picture')
    .locator('img')
    .evaluateAll(images => images.map(image => image.src));
  expect(new Set(sources).size).toBe(4);

  await page.getByRole('radio', { name: 'From behind' }).tap();
  await getField(page, 'Tell us about it').fill('  Très cosy 🏠 ');
  await getField(page, 'Tags').pressSequentially('#Home, SEA side #home #cosy');
  await page.getByRole('switch', { name: 'Let others remix it' }).tap();
  await submitShareForm(page, 'Holiday house');
  await getButton(page, 'See in Gallery').tap();
  await expect(
    page.getByRole('heading', { name: 'Holiday house' }),
  ).toBeVisible();

  const sharedDesign = await requestApi('GET', `/gallery/${designId}`, {
    account,
  });
  expect(sharedDesign).toMatchObject({
    title: 'Holiday house',
    description: 'Très cosy 🏠',
    tags: ['home', 'sea side', 'cosy'],
    allowRemix: false,
  });
  expect(sharedDesign.thumbnailPath).toMatch(/^\/media\//);
  expect(sharedDesign.thumbnailPath).not.toBe(
    `/media/${(await fetchDesign(account)).thumbnailKey}`,
  );
});

test('later edits stay private until an update, which keeps likes', async ({
  signedInPage: page,
  account,
}) => {
  const viewer = await createAccount();
  await startSharingTwoBlocks(page);
  await submitShareForm(page, 'Little wall');
  await closeShareSheet(page);
  const { id } = await fetchDesign(account);
  await requestApi('PUT', `/gallery/${id}/like`, { account: viewer });

  await placeBlocks(page, TEN_CELLS.slice(7, 8));
  await closeEditor(page);
  await expect
    .poll(() => fetchDesign(account))
    .toMatchObject({ share: { hasUnsharedChanges: true } });
  expect(await countSharedVoxels(viewer, id)).toBe(2);

  await selectDesignOption(page, TITLE, 'Update shared version');
  await expect(getField(page, 'Title')).toHaveValue('Little wall');
  await waitForCovers(page);
  await getButton(page, 'Update').tap();
  await getButton(page, 'See in Gallery').waitFor();
  expect(await countSharedVoxels(viewer, id)).toBe(3);
  expect(
    await requestApi('GET', `/gallery/${id}`, { account: viewer }),
  ).toMatchObject({ likeCount: 1 });
});

test('hides a design and shares it again', async ({ page, account }) => {
  const viewer = await createAccount();
  const designId = await startSharingSample(page, account);
  const fetchAsViewer = () =>
    requestApi('GET', `/gallery/${designId}`, { account: viewer });
  const card = getWorkshopCard(page, 'Tiny house');
  await submitShareForm(page, 'Holiday house');
  await closeShareSheet(page);
  await expect(card).toContainText('Shared');

  await selectDesignOption(page, 'Tiny house', 'Hide');
  await expect(card).toContainText('Hidden');
  await expect(fetchAsViewer()).rejects.toThrow('404');

  await selectDesignOption(page, 'Tiny house', 'Share again');
  await expect(card).toContainText('Shared');
  expect(await fetchAsViewer()).toMatchObject({ title: 'Holiday house' });
});

test('an offline publish shares the design as it was then', async ({
  signedInPage: page,
  account,
}) => {
  await selectTab(page, 'Workshop');
  await goOffline(page);
  await startSharingTwoBlocks(page);
  await submitShareForm(page, 'Little wall');
  await expect(page.getByText('Ready to share!')).toBeVisible();
  await closeShareSheet(page);
  await placeBlocks(page, TEN_CELLS.slice(7, 8));
  await closeEditor(page);
  await expect(getWorkshopCard(page, TITLE)).toContainText('Waiting');

  await goOnline(page);
  await expect(getWorkshopCard(page, TITLE)).toContainText('Shared', {
    timeout: 30_000,
  });
  await expect
    .poll(() => fetchDesign(account))
    .toMatchObject({ share: { hasUnsharedChanges: true } });
  expect(
    await countSharedVoxels(account, (await fetchDesign(account)).id),
  ).toBe(2);
});

test('refused words stay in their field, also after closing the sheet', async ({
  page,
  account,
}) => {
  await startSharingSample(page, account);
  const description = getField(page, 'Tell us about it');
  await description.fill('Write to robin@example.com');
  await submitShareForm(page, 'Holiday house');
  await expect(page.getByText(FILTER_MESSAGE, { exact: true })).toBeVisible();
  await expect(description).toHaveAttribute('aria-invalid', 'true');
  expect(await fetchDesign(account)).toMatchObject({ status: 'draft' });

  await closeShareSheet(page, 'Close');
  await selectDesignOption(page, 'Tiny house', 'Share');
  await expect(description).toHaveValue('Write to robin@example.com');
  await expect(description).toHaveAttribute('aria-invalid', 'true');
  await description.fill('A cosy home');
  await expect(description).toHaveAttribute('aria-invalid', 'false');
  await getButton(page, 'Share to Gallery').tap();
  await getButton(page, 'See in Gallery').waitFor();
});
