import { expect, getButton, getField, test } from '../support';
import { getTitledButton } from '../support/assignments';
import {
  fetchChallenges,
  uploadChallengeDesign,
} from '../support/challengeData';
import { openAppAsStudent } from '../support/classAccounts';
import { createClass, createTeacher, joinClass } from '../support/classes';
import { waitForEditor } from '../support/editor';
import { openReflection } from '../support/goals';
import {
  getStudentRow,
  openClassDashboard,
  tapButtons,
} from '../support/teaching';

test("a teacher assigns today's challenge and sees the student's submission", async ({
  page: studentPage,
  openDevice,
}) => {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const student = await joinClass(schoolClass);
  await joinClass(schoolClass, { displayName: 'Sunny Fox' });
  const { today } = await fetchChallenges(student);
  const teacherPage = await openDevice(teacher);
  const studentRow = getStudentRow(teacherPage, 'Brave Otter');

  await openClassDashboard(teacherPage);
  await tapButtons(
    teacherPage,
    'Assign a challenge',
    'Assign today’s challenge',
  );
  await teacherPage.getByRole('radio', { name: 'Tomorrow' }).tap();
  await teacherPage.getByRole('button', { name: /^Assign for / }).tap();
  await expect(studentRow).toContainText('Not started');

  // The design is uploaded, because the editor that today's challenge needs depends on the date.
  const { classChallenges } = await fetchChallenges(student);
  await uploadChallengeDesign(student, classChallenges[0], { isSolved: true });
  await expect(studentRow).toContainText('In progress');

  await openAppAsStudent(studentPage, student);
  await expect(getButton(studentPage, 'Notifications, 1 new')).toBeVisible();
  await getButton(
    studentPage,
    `Finish today's challenge: ${today.title}`,
  ).tap();
  await waitForEditor(studentPage);
  await openReflection(studentPage);
  await getButton(studentPage, 'Hand it in').tap();

  await expect(studentRow).toContainText('Submitted');
  await expect(getStudentRow(teacherPage, 'Sunny Fox')).toContainText(
    'Not started',
  );
  await getTitledButton(teacherPage, today.title).tap();
  await getTitledButton(
    teacherPage.getByTestId('status-group-submitted'),
    'Brave Otter',
  ).tap();
  await expect(
    teacherPage.getByTestId('submission-viewer').locator('canvas'),
  ).toBeVisible();

  await getButton(teacherPage, 'Send feedback').tap();
  await getField(teacherPage, 'Your message').fill('A strong start!');
  await getButton(teacherPage, 'Send').tap();
  await getButton(studentPage, 'More challenges').tap();
  await getTitledButton(studentPage, today.title).tap();
  await expect(studentPage.getByTestId('feedback')).toContainText(
    'A strong start!',
  );
});
