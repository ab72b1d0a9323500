import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import {
  createAccount,
  expect,
  getButton,
  openAppSignedIn,
  openSettings,
  publishSampleDesign,
  requestApi,
  selectTab,
  submitSignInForm,
  test,
} from './support';
import { openAppAsStudent } from './support/classAccounts';
import {
  createClass,
  createTeacher,
  joinClass,
  updateClass,
} from './support/classes';
import { sendLike } from './support/notifications';
import {
  listDeviceTraces,
  openAccountDeletion,
  openDataDownload,
  submitDeletionPassword,
} from './support/privacy';
import {
  getAlertsSwitch,
  listDisplayedTitles,
  pressFirstMessage,
} from './support/push';
import { publishToClass } from './support/teaching';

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

test('a minor has push only while the teacher enables it', async ({ page }) => {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  const classmate = await joinClass(schoolClass, { displayName: 'Brave Fox' });
  const designId = await publishToClass(student, schoolClass, 'moon-rocket', {
    title: 'Moon rocket',
  });
  await openAppAsStudent(page, student);
  await openSettings(page);
  await expect(getAlertsSwitch(page)).toBeDisabled();
  await expect(
    requestApi('PUT', '/me/push-token', {
      account: student,
      body: { token: 'a-device-push-token' },
    }),
  ).rejects.toThrow('push_not_allowed');

  await updateClass(teacher, schoolClass, { isPushEnabled: true });
  await expect(getAlertsSwitch(page)).toBeEnabled();
  await expect(getAlertsSwitch(page)).not.toBeChecked();
  await Promise.all([
    page.waitForResponse(
      response =>
        response.url().endsWith('/me/push-token') &&
        response.request().method() === 'PUT' &&
        response.ok(),
    ),
    getAlertsSwitch(page).tap(),
  ]);
  await sendLike(classmate, designId);
  await expect
    .poll(() => listDisplayedTitles(page), { timeout: JOB_TIMEOUT_MS })
    .toEqual([`${classmate.user.displayName} liked Moon rocket`]);
  await pressFirstMessage(page);
  await expect(
    page.getByRole('heading', { name: 'Moon rocket' }),
  ).toBeVisible();

  await getButton(page, 'Back').tap();
  await updateClass(teacher, schoolClass, { isPushEnabled: false });
  await expect(getAlertsSwitch(page)).toBeDisabled();
  await expect(getAlertsSwitch(page)).not.toBeChecked();
});
