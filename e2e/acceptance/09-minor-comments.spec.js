import { expect, getButton, selectTab, test } from '../support';
import { openAppAsStudent } from '../support/classAccounts';
import { createClass, createTeacher, joinClass } from '../support/classes';
import { getGalleryCard, publishSampleDesign } from '../support/gallery';
import { addComment, getComment } from '../support/sharedDesign';

test('an under-13 in a class is offered only preset comments', async ({
  page,
  openDevice,
}) => {
  const title = 'Moon rocket';
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const author = await joinClass(schoolClass, { displayName: 'Sunny Koala' });
  const student = await joinClass(schoolClass);
  const [teacherPage] = await Promise.all([
    openDevice(teacher),
    openAppAsStudent(page, student),
  ]);
  for (const devicePage of [page, teacherPage]) {
    await selectTab(devicePage, 'Gallery');
    await selectTab(devicePage, 'Class');
  }
  await expect(page.getByText('Nothing from your class yet')).toBeVisible();

  const designId = await publishSampleDesign(author, 'moon-rocket', {
    title,
    visibility: 'class',
  });
  await getGalleryCard(page, title).tap();
  await page.getByRole('button', { name: /Great colours!/ }).tap();

  await expect(getComment(page, 'Great colours!')).toBeVisible();
  await expect(getButton(page, 'Write a comment')).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(
    addComment(student, designId, { body: 'Hello there' }),
  ).rejects.toThrow(/returned 403/);

  await getGalleryCard(teacherPage, title).tap();
  await expect(getComment(teacherPage, 'Great colours!')).toBeVisible();
  await expect(getButton(teacherPage, 'Write a comment')).toBeVisible();
});
