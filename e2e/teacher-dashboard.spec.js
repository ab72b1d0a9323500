import { readFile } from 'node:fs/promises';

import {
  expect,
  getButton,
  getField,
  openAppSignedIn,
  requestApi,
  selectTab,
  test,
} from './support';
import { createTeacher, joinClass, requestMembership } from './support/classes';
import { getStudentRow, publishToClass, tapButtons } from './support/teaching';

test('a teacher creates a class, approves, labels, hides, restores and prints', async ({
  page,
  account,
}) => {
  const teacher = await createTeacher();
  await openAppSignedIn(page, teacher);
  await tapButtons(page, 'My classes', 'New class');
  await getField(page, 'Class name').fill('Year 4 <b>Otters</b>');
  await getButton(page, 'Create class').tap();
  await expect(page.getByText('No students yet')).toBeVisible();

  const joinCode = await page.getByTestId('join-code').innerText();
  const student = await joinClass({ joinCode });
  const [schoolClass] = student.user.classes;
  await requestMembership(account, { joinCode });
  await getButton(page, 'Approve Robin').tap();
  await expect(getStudentRow(page, 'Robin')).toBeVisible();

  await publishToClass(student, schoolClass, 'bath-duck', { title: 'Duck' });
  const listClassGallery = async () =>
    (await requestApi('GET', '/gallery?tab=class', { account })).designs;
  await getStudentRow(page, 'Brave Otter').tap();
  await tapButtons(page, 'Student options', 'Private label');
  await getField(page, 'Label').fill('Zoë K.');
  await getButton(page, 'Save label').tap();
  await expect(page.getByRole('heading', { name: 'Zoë K.' })).toBeVisible();

  await selectTab(page, 'Posts');
  await getButton(page, 'Hide').tap();
  await expect(getButton(page, 'Restore')).toBeVisible();
  expect(await listClassGallery()).toEqual([]);
  await getButton(page, 'Restore').tap();
  await expect(getButton(page, 'Hide')).toBeVisible();
  expect(await listClassGallery()).toMatchObject([{ title: 'Duck' }]);

  const downloadEvent = page.waitForEvent('download');
  await tapButtons(page, 'Back', 'Class settings', 'Print sign-in cards');
  const content = await readFile(await (await downloadEvent).path());
  expect(content.subarray(0, 5).toString()).toBe('%PDF-');
});
