import {
  API_URL,
  expect,
  getButton,
  goOffline,
  goOnline,
  listServerDesigns,
  listServerTitles,
  openAppSignedIn,
  refuseDesignSaves,
  renameDesign,
  selectDesignOption,
  selectTab,
  test,
  uploadSampleDesign,
} from './support';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

function getCardThumbnail(page) {
  return page.getByTestId('design-card').getByTestId('design-thumbnail');
}

async function getThumbnailKey(account) {
  const [design] = await listServerDesigns(account);
  return design.thumbnailKey;
}

test.beforeEach(async ({ page, account }) => {
  await uploadSampleDesign(account, 'moon-rocket', 'Rocket');
  await openAppSignedIn(page, account);
  await selectTab(page, 'Workshop');
  await getCardThumbnail(page).waitFor();
});

test('a captured 512 × 512 thumbnail reaches the server', async ({
  account,
}) => {
  await expect.poll(() => getThumbnailKey(account)).not.toBeNull();

  const response = await fetch(
    `${API_URL}/media/${await getThumbnailKey(account)}`,
    {
      headers: { Authorization: `Bearer ${account.token}` },
    },
  );
  const png = Buffer.from(await response.arrayBuffer());
  expect([
    png.readUInt32BE(PNG_WIDTH_OFFSET),
    png.readUInt32BE(PNG_HEIGHT_OFFSET),
  ]).toEqual([512, 512]);
  // A blank picture of this size compresses to under 3 kB.
  expect(png.length).toBeGreaterThan(10_000);
});

test('a second device shows the renamed and duplicated designs', async ({
  page,
  account,
  openDevice,
}) => {
  await renameDesign(page, 'Rocket', '  Fusée 🚀 ');
  await selectDesignOption(page, 'Fusée 🚀', 'Duplicate');
  await expect
    .poll(() => listServerTitles(account))
    .toEqual(['Fusée 🚀', 'Fusée 🚀 copy']);

  const secondPage = await openDevice(account);
  await selectTab(secondPage, 'Workshop');

  await expect(getButton(secondPage, 'Open Fusée 🚀')).toBeVisible();
  await expect(getButton(secondPage, 'Open Fusée 🚀 copy')).toBeVisible();
  await expect(getCardThumbnail(secondPage)).toHaveCount(2);
});

test('a confirmed delete removes the design from the device and the server', async ({
  page,
  account,
}) => {
  await selectDesignOption(page, 'Rocket', 'Delete');
  await page.getByText('Delete this design?').waitFor();
  await getButton(page, 'Delete').tap();

  await expect(
    page.getByRole('heading', { name: 'Make your first design' }),
  ).toBeVisible();
  await expect.poll(() => listServerTitles(account)).toEqual([]);
});

test('a change made after an offline cold start uploads on reconnect', async ({
  page,
  account,
}) => {
  await goOffline(page);
  await page.reload();
  await selectTab(page, 'Workshop');
  await expect(
    page.getByText('Your work is safe on this device.'),
  ).toBeVisible();
  await expect(getCardThumbnail(page)).toBeVisible();
  await renameDesign(page, 'Rocket', 'Mars rocket');
  await expect(
    page.getByRole('img', { name: 'Waiting to upload' }),
  ).toBeVisible();

  await goOnline(page);

  await expect.poll(() => listServerTitles(account)).toEqual(['Mars rocket']);
  await expect(
    page.getByRole('img', { name: 'Waiting to upload' }),
  ).toBeHidden();
});

test('a refused upload shows a retry chip that uploads it', async ({
  page,
  account,
}) => {
  const allowSaves = await refuseDesignSaves(page);
  await renameDesign(page, 'Rocket', 'Mars rocket');
  const retryChip = getButton(page, 'Retry upload of Mars rocket');
  await retryChip.waitFor();
  await allowSaves();

  await retryChip.tap();

  await expect.poll(() => listServerTitles(account)).toEqual(['Mars rocket']);
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
});

test("a retry that is refused again shows the server's message", async ({
  page,
}) => {
  await refuseDesignSaves(page);
  await renameDesign(page, 'Rocket', 'Mars rocket');

  await getButton(page, 'Retry upload of Mars rocket').tap();

  await expect(page.getByText('Your Workshop is full.')).toBeVisible();
});
