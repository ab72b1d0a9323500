import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import {
  createAccount,
  expect,
  getButton,
  openAppSignedIn,
  publishSampleDesign,
  requestApi,
  selectTab,
  submitSignInForm,
  test,
} from './support';
import {
  listDeviceTraces,
  openAccountDeletion,
  openDataDownload,
  submitDeletionPassword,
} from './support/privacy';

const JOB_TIMEOUT_MS = 20_000;

test('a maker downloads their data', async ({ page }) => {
  const account = await createAccount();
  await publishSampleDesign(account, 'moon-rocket', { title: 'Moon rocket' });
  await openAppSignedIn(page, account);
  await openDataDownload(page);

  await getButton(page, 'Pack the data').tap();
  await getButton(page, 'Save or share').waitFor({ timeout: JOB_TIMEOUT_MS });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save or share').tap(),
  ]);

  const files = unzipSync(await readFile(await download.path()));
  const readSection = name => JSON.parse(strFromU8(files[`data/${name}.json`]));
  expect(readSection('account')).toMatchObject([{ email: account.email }]);
  expect(readSection('design-versions')).toMatchObject([
    { title: 'Moon rocket' },
  ]);
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^scenes\/.+\.json$/),
      expect.stringMatching(/^pictures\/.+\.png$/),
    ]),
  );
});

test('a maker deletes their account, from the server and the device', async ({
  page,
}) => {
  const [account, viewer] = await Promise.all([
    createAccount(),
    createAccount(),
  ]);
  const designId = await publishSampleDesign(account, 'moon-rocket', {
    title: 'Moon rocket',
  });
  const fetchDesign = () =>
    requestApi('GET', `/gallery/${designId}`, { account: viewer });
  const listTraces = () => listDeviceTraces(page, account.user.id);
  await openAppSignedIn(page, account);
  await selectTab(page, 'Workshop');
  await expect
    .poll(listTraces)
    .toContainEqual(expect.stringMatching(/designs\/.+\.json$/));
  await openAccountDeletion(page);
  await getButton(page, 'Continue').tap();

  await submitDeletionPassword(page, 'not my password');
  await expect(page.getByText('Nothing was deleted.')).toBeVisible();
  await expect(fetchDesign()).resolves.toMatchObject({ id: designId });

  await submitDeletionPassword(page, account.password);
  await expect(page.getByText('Your account is deleted')).toBeVisible({
    timeout: JOB_TIMEOUT_MS,
  });
  await expect(fetchDesign()).rejects.toThrow('returned 404');
  await expect.poll(listTraces).toEqual([]);

  await getButton(page, 'Done').tap();
  await submitSignInForm(page, account);
  await expect(page.getByText("don't match")).toBeVisible();
});
