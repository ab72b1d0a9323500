import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import {
  API_URL,
  captureAllSizes,
  captureScreenshot,
  createAccount,
  getButton,
  getField,
  getGalleryCard,
  goOffline,
  holdThenFailRequests,
  listServerDesigns,
  openAppSignedIn,
  reportItem,
  requestApi,
  selectTab,
  test,
  uploadSampleDesign,
} from '../support';
import { completeChallenge, fetchChallenges } from '../support/challengeData';
import {
  createClass,
  createTeacher,
  joinClass,
  requestMembership,
  updateClass,
  updateStudent,
} from '../support/classes';
import { openNotifications } from '../support/notifications';
import {
  addSampleThumbnail,
  closeSheet,
  getStudentRow,
  openClassDashboard,
  publishToClass,
  sendPresetComment,
  tapButtons,
} from '../support/teaching';

const STUDENTS = [
  ['Brave Otter', 'Amira K.'],
  ['Sunny Fox', 'Ben'],
  ['Swift Panda', ''],
  ['Calm Tiger', 'Christopher-James Featherstonehaugh'],
  ['Jolly Puffin', 'Zoë'],
  ['Dazzling Hedgehog', ''],
];
const FAILED_LOGIN_LIMIT = 5;

async function createLabelledClass(studentCount) {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher, 'Year 4 Makers');
  const students = await Promise.all(
    STUDENTS.slice(0, studentCount).map(async ([displayName, label], index) => {
      const student = await joinClass(schoolClass, {
        displayName,
        defaultHeroIndex: index,
      });
      await updateStudent(teacher, schoolClass, student, { label });
      return student;
    }),
  );
  return { teacher, schoolClass, students };
}

async function delayLogin({ user }) {
  const body = {
    loginCode: user.loginCode,
    pictureIds: ['apple', 'boat', 'duck'],
  };
  for (let attempt = 0; attempt < FAILED_LOGIN_LIMIT; attempt++) {
    await requestApi('POST', '/auth/class-login', { body }).catch(() => {});
  }
}

test('the first class', async ({ page }) => {
  const teacher = await createTeacher();
  await openAppSignedIn(page, teacher);
  await captureScreenshot(page, 'world', 'teacher');
  await getButton(page, 'My classes').tap();
  await page.getByText('Start your first class').waitFor();
  await captureAllSizes(page, 'classes', 'empty');
  await tapButtons(page, 'New class', 'Create class');
  await captureScreenshot(page, 'classes', 'name-missing');
  await getField(page, 'Class name').fill('Year 4 Makers');
  await getButton(page, 'Create class').tap();
  await page.getByText('No students yet').waitFor();
  await captureAllSizes(page, 'class', 'empty');
  await getButton(page, 'Show the join code').tap();
  await captureScreenshot(page, 'join-code', 'empty');
  await tapButtons(page, 'Close', 'Class settings');
  await captureScreenshot(page, 'class', 'settings');
  await getButton(page, 'Reports').tap();
  await page.getByText('All clear').waitFor();
  await captureScreenshot(page, 'class-reports', 'empty');
  await tapButtons(page, 'Back', 'Class settings', 'Join code and joining');
  await getButton(page, 'Close joining').waitFor();
  await captureScreenshot(page, 'class', 'joining');
  await tapButtons(page, 'Close joining', 'Make a new code');
  await getButton(page, 'Keep this code').waitFor();
  await captureScreenshot(page, 'class', 'confirm-new-code');
  await tapButtons(page, 'Keep this code', 'Show on the board');
  await captureScreenshot(page, 'join-code', 'closed');
  await tapButtons(page, 'Close', 'Class settings', 'Archive class');
  await getButton(page, 'Keep it').waitFor();
  await captureScreenshot(page, 'class', 'confirm-archive');
  await getButton(page, 'Yes, archive it').tap();
  await getButton(page, 'Restore class').waitFor();
  await captureScreenshot(page, 'class', 'archived');

  await createClass(teacher, 'Lunchtime 3D printing club for Years 5-6');
  await updateClass(teacher, await createClass(teacher, 'Year 3 Robins'), {
    isJoiningOpen: false,
  });
  await page.reload();
  await getButton(page, 'My classes').tap();
  await page.getByText('Year 3 Robins').waitFor();
  await captureAllSizes(page, 'classes', 'default');
});

test('the student table', async ({ page }) => {
  const { teacher, schoolClass, students } = await createLabelledClass(6);
  const { today, past } = await fetchChallenges(teacher);
  await Promise.all([
    completeChallenge(students[0], today),
    completeChallenge(students[1], today).then(() =>
      completeChallenge(students[1], past[0]),
    ),
    delayLogin(students[4]),
  ]);
  const { todayTemplateId } = await requestApi('GET', '/lesson-library', {
    account: teacher,
  });
  await requestApi(
    'PUT',
    `/classes/${schoolClass.id}/assignments/${randomUUID()}`,
    {
      account: teacher,
      body: {
        templateId: todayTemplateId,
        dueDate: dayjs().add(4, 'day').format('YYYY-MM-DD'),
      },
    },
  );
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await getStudentRow(page, 'Submitted').first().waitFor();
  await captureAllSizes(page, 'class', 'default');

  await getButton(page, 'Show on the board').tap();
  await captureAllSizes(page, 'join-code', 'default');
  const phoneViewport = page.viewportSize();
  await page.setViewportSize({ width: 1180, height: 820 });
  await captureScreenshot(page, 'join-code', 'default-landscape');
  await page.setViewportSize(phoneViewport);
  await getButton(page, 'Close').tap();

  const designId = await publishToClass(
    students[0],
    schoolClass,
    'homework-bot',
    {
      title: 'Robot of doom',
      description: 'It eats all your homework.',
    },
  );
  const commentId = await sendPresetComment(students[2], designId, 'how_made');
  await reportItem(students[1], 'design', designId, 'scary');
  await reportItem(students[0], 'comment', commentId, 'unkind');
  await requestMembership(
    await createAccount({ displayName: 'Captain Marvellous Maker' }),
    schoolClass,
  );
  await page.getByText('1 waiting to join').waitFor();
  await captureAllSizes(page, 'class', 'needs-attention');
  await getButton(page, '2 reports to look at').tap();
  await captureAllSizes(page, 'class-reports', 'default');
  await getButton(page, 'Back').tap();
  await goOffline(page);
  await page.getByText('Showing what this device saw last.').waitFor();
  await captureScreenshot(page, 'class', 'offline');
});

test("a student's page", async ({ page }) => {
  const { teacher, schoolClass, students } = await createLabelledClass(2);
  const [student, classmate] = students;
  const { today } = await fetchChallenges(teacher);
  await completeChallenge(student, today, {
    reflection: {
      presetIds: ['tried_again', 'proud'],
      text: '',
    },
  });
  const [submittedDesign] = await listServerDesigns(student);
  await addSampleThumbnail(student, submittedDesign.id, 'tiny-house');
  const draftId = await uploadSampleDesign(student, 'desk-cactus', 'Cactus');
  await addSampleThumbnail(student, draftId, 'desk-cactus');
  const postId = await publishToClass(student, schoolClass, 'cloud-castle', {
    title: 'Cloud castle',
    description: 'A home for a dragon.',
  });
  await addSampleThumbnail(student, postId, 'cloud-castle');
  const duckId = await publishToClass(classmate, schoolClass, 'bath-duck', {
    title: 'Bath duck',
  });
  await sendPresetComment(student, duckId, 'great_colours');

  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await getStudentRow(page, 'Amira K.').tap();
  await getButton(page, 'See Cactus in 3D').waitFor();
  await captureAllSizes(page, 'student', 'designs');
  await getButton(page, 'See Cactus in 3D').tap();
  await page.getByLabel(/^3D view/).waitFor();
  await captureScreenshot(page, 'student', 'viewer');
  await getButton(page, 'Back').tap();
  await selectTab(page, 'Handed in');
  await page.getByTestId('student-submission').waitFor();
  await captureAllSizes(page, 'student', 'submissions');
  await selectTab(page, 'Posts');
  await getButton(page, 'Hide').tap();
  await getButton(page, 'Restore').waitFor();
  await captureScreenshot(page, 'student', 'post-hidden');
  await selectTab(page, 'Comments');
  await page.getByTestId('student-comment').waitFor();
  await captureScreenshot(page, 'student', 'comments');

  await tapButtons(page, 'Back', 'Back');
  await selectTab(page, 'Gallery');
  await selectTab(page, 'Class');
  await getGalleryCard(page, 'Bath duck').tap();
  await getButton(page, 'Teacher options').tap();
  await captureScreenshot(page, 'shared-design', 'teacher-options');
  await getButton(page, 'Hide this post').tap();
  await getButton(page, 'Leave it').waitFor();
  await captureScreenshot(page, 'shared-design', 'teacher-confirm-hide');
});

test("a student's options", async ({ page }) => {
  const { teacher, students } = await createLabelledClass(1);
  await delayLogin(students[0]);
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await getStudentRow(page, 'Amira K.').tap();
  for (const [state, tabName, emptyTitle] of [
    ['no-submissions', 'Handed in', 'Nothing handed in yet'],
    ['no-posts', 'Posts', 'No posts yet'],
    ['no-comments', 'Comments', 'No comments yet'],
    ['no-designs', 'Designs', 'No designs yet'],
  ]) {
    await selectTab(page, tabName);
    await page.getByText(emptyTitle).waitFor();
    await captureScreenshot(page, 'student', state);
  }
  await getButton(page, 'Help signing in').tap();
  await captureAllSizes(page, 'student', 'sign-in-help');
  await tapButtons(page, 'Let them try now', 'Choose new pictures');
  await captureScreenshot(page, 'student', 'confirm-new-pictures');
  await closeSheet(page);
  await getButton(page, 'Student options').tap();
  await captureScreenshot(page, 'student', 'options');
  await getButton(page, 'Private label').tap();
  await getButton(page, 'Save label').waitFor();
  await captureScreenshot(page, 'student', 'label');
  await closeSheet(page);
  await tapButtons(page, 'Student options', 'Remove from class');
  await getButton(page, 'Keep in class').waitFor();
  await captureScreenshot(page, 'student', 'confirm-removal');
  await getButton(page, 'Yes, remove').tap();
  await page.getByText('No longer in this class').waitFor();
  await captureScreenshot(page, 'student', 'removed');
});

test('the table loading, then an error', async ({ page }) => {
  const { teacher } = await createLabelledClass(1);
  const failRequests = await holdThenFailRequests(
    page,
    `${API_URL}/classes/*/students`,
  );
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await captureScreenshot(page, 'class', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'class', 'error');
  await page.unrouteAll();
  await goOffline(page);
  await tapButtons(page, 'Class settings', 'All classes');
  await page.getByRole('heading', { name: 'Classes' }).waitFor();
  await page.getByText('Connect to the internet to see it.').waitFor();
  await captureScreenshot(page, 'classes', 'offline-first-visit');
});

test("a student's list and the reports loading, then an error", async ({
  page,
}) => {
  const { teacher } = await createLabelledClass(1);
  const failDesigns = await holdThenFailRequests(
    page,
    `${API_URL}/classes/*/students/*/designs*`,
  );
  const failReports = await holdThenFailRequests(
    page,
    `${API_URL}/classes/*/reports*`,
  );
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await tapButtons(page, 'Class settings', 'Reports');
  await page.getByRole('heading', { name: 'Reports' }).waitFor();
  await captureScreenshot(page, 'class-reports', 'loading');
  failReports();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'class-reports', 'error');
  await getButton(page, 'Back').tap();
  await getStudentRow(page, 'Amira K.').tap();
  await captureScreenshot(page, 'student', 'loading');
  failDesigns();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'student', 'error');
});

test('a second teacher, and class notifications', async ({ page }) => {
  const [{ students }, { teacher, schoolClass, students: ownStudents }] =
    await Promise.all([createLabelledClass(3), createLabelledClass(2)]);
  await requestMembership(students[2], schoolClass);
  await requestMembership(
    ownStudents[0],
    await createClass(await createTeacher()),
  );
  await requestMembership(
    await createAccount({ displayName: 'Captain Marvellous Maker' }),
    schoolClass,
  );
  await updateStudent(teacher, schoolClass, students[2], { status: 'active' });
  await openAppSignedIn(page, teacher);
  await openNotifications(page);
  await page.getByText('asked to join').first().waitFor();
  await captureScreenshot(page, 'notifications', 'teacher');
  await getButton(page, 'Back').tap();
  await openClassDashboard(page);
  await getStudentRow(page, 'Swift Panda').tap();
  await getButton(page, 'Help signing in').tap();
  await page.getByText('first teacher looks after').waitFor();
  await captureScreenshot(page, 'student', 'sign-in-help-second-teacher');
});
