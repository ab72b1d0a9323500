import {
  API_URL,
  captureAllSizes,
  captureScreenshot,
  getButton,
  getField,
  goOffline,
  holdThenFailRequests,
  openAppSignedIn,
  requestApi,
  selectTab,
  test,
} from '../support';
import {
  assignTemplate,
  assignUnit,
  fetchAssignedChallenge,
  getTitledButton,
  sendFeedback,
} from '../support/assignments';
import {
  completeChallenge,
  uploadChallengeDesign,
} from '../support/challengeData';
import { openAppAsStudent } from '../support/classAccounts';
import {
  createClass,
  createTeacher,
  joinClass,
  updateStudent,
} from '../support/classes';
import { openSeededClass } from '../support/insights';
import { openNotifications } from '../support/notifications';
import { closeSheet, openClassDashboard } from '../support/teaching';

const STUDENT_NAMES = ['Brave Otter', 'Sunny Fox', 'Swift Panda', 'Calm Tiger'];
const FEEDBACK = 'Your wide road keeps the cars safe. Could you add a rail?';

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate(element => element.scrollIntoView());
}

async function createEmptyClass() {
  const teacher = await createTeacher();
  return { teacher, schoolClass: await createClass(teacher) };
}

/** Two students have submitted the bridge, one is building it and one has not started. */
async function createBusyClass() {
  const { teacher, schoolClass } = await createEmptyClass();
  const students = await Promise.all(
    STUDENT_NAMES.map((displayName, defaultHeroIndex) =>
      joinClass(schoolClass, { displayName, defaultHeroIndex }),
    ),
  );
  const bridge = await assignTemplate(
    teacher,
    schoolClass,
    'toy-car-bridge',
    2,
  );
  await assignUnit(teacher, schoolClass, 'designing-for-others', 4);
  const challenge = await fetchAssignedChallenge(students[0], bridge);
  await Promise.all([
    completeChallenge(students[0], challenge, {
      reflection: { presetIds: ['tried_again', 'helps_person'], text: '' },
    }),
    completeChallenge(students[1], challenge, { hasStar: true }),
    uploadChallengeDesign(students[2], challenge),
    updateStudent(teacher, schoolClass, students[3], {
      label: 'Alexandria Featherstonehaugh-Okonkwo',
    }),
  ]);
  await sendFeedback(teacher, schoolClass, bridge, students[0], FEEDBACK);
  return { teacher, schoolClass, students, bridge };
}

async function openAssignmentsTab(page, teacher) {
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await selectTab(page, 'Assignments');
}

test('assigning', async ({ page }) => {
  const { teacher } = await createEmptyClass();
  await openAssignmentsTab(page, teacher);
  await captureAllSizes(page, 'assignments', 'empty');
  await getButton(page, 'Assign a challenge').tap();
  await getButton(page, 'Assign today’s challenge').waitFor();
  await captureAllSizes(page, 'assign', 'library');
  await getButton(page, 'Assign today’s challenge').tap();
  await captureAllSizes(page, 'assign', 'due-date');
  await closeSheet(page);

  await getTitledButton(page, 'Strong and stable').tap();
  await captureAllSizes(page, 'unit', 'lessons');
  await getButton(page, 'Assign all six lessons').tap();
  await captureScreenshot(page, 'unit', 'due-date');
  await closeSheet(page);
});

test('a lesson plan', async ({ page }) => {
  const { teacher } = await createEmptyClass();
  await openAssignmentsTab(page, teacher);
  await getButton(page, 'Assign a challenge').tap();
  await page.getByRole('checkbox', { name: 'Easy' }).tap();
  await scrollToHeading(page, 'All challenges');
  await captureScreenshot(page, 'assign', 'filtered');
  await getTitledButton(page, 'A bridge for a toy car').tap();
  await captureAllSizes(page, 'lesson-plan', 'objective');
  await scrollToHeading(page, 'The lesson in 45 minutes');
  await captureAllSizes(page, 'lesson-plan', 'outline');
  await scrollToHeading(page, 'Rubric');
  await captureScreenshot(page, 'lesson-plan', 'rubric');
  await goOffline(page);
  await getButton(page, 'Assign').tap();
  await page.getByRole('button', { name: /^Assign for / }).tap();
  await page.getByText(/didn't go through/).waitFor();
  await captureScreenshot(page, 'assign', 'offline');
});

test('following an assignment', async ({ page }) => {
  const { teacher } = await createBusyClass();
  await openAssignmentsTab(page, teacher);
  await page.getByRole('heading', { name: 'Open now' }).waitFor();
  await captureAllSizes(page, 'assignments', 'list');
  await getTitledButton(page, 'A bridge for a toy car').tap();
  const screen = page.getByTestId('assignment-screen');
  await captureAllSizes(page, 'assignment', 'groups');
  await getButton(page, 'Withdraw the assignment').tap();
  await captureScreenshot(page, 'assignment', 'withdraw');
  await closeSheet(page);

  await getTitledButton(screen, 'Brave Otter').tap();
  await page.getByTestId('submission-viewer').locator('canvas').waitFor();
  await captureAllSizes(page, 'student-work', 'submitted');
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 1180, height: 820 });
  await captureScreenshot(page, 'student-work', 'submitted-landscape');
  await page.setViewportSize(viewport);
  await getButton(page, 'Previous student').tap();
  await captureScreenshot(page, 'student-work', 'in-progress');
  await getButton(page, 'Send feedback').tap();
  await getField(page, 'Your message').fill('Look at www.example.com');
  await getButton(page, 'Send').tap();
  await page.getByText('Please change some words and try again').waitFor();
  await captureAllSizes(page, 'student-work', 'feedback');
  await closeSheet(page);
  await getButton(page, 'Back').last().tap();
  await goOffline(page);
  await captureScreenshot(page, 'assignment', 'offline');
});

test('late work in the seeded class', async ({ page }) => {
  await openSeededClass(page);
  await selectTab(page, 'Assignments');
  await scrollToHeading(page, 'Past the due date');
  await captureAllSizes(page, 'assignments', 'past-due');
  await page
    .getByRole('button', { name: /\d late/ })
    .first()
    .tap();
  await scrollToHeading(page, /^Late/);
  await captureAllSizes(page, 'assignment', 'late');
});

test('an assignment without data', async ({ page }) => {
  const { teacher, schoolClass } = await createEmptyClass();
  const { id } = await assignTemplate(teacher, schoolClass, 'key-tag', -1);
  await openAssignmentsTab(page, teacher);
  await getTitledButton(page, 'Find Grandad’s keys').tap();
  await captureScreenshot(page, 'assignment', 'no-students');

  const failRequests = await holdThenFailRequests(
    page,
    `${API_URL}/lesson-library`,
  );
  await getButton(page, 'Lesson plan').tap();
  await captureScreenshot(page, 'lesson-plan', 'loading');
  failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'lesson-plan', 'error');

  await getButton(page, 'Back').last().tap();
  await requestApi('DELETE', `/classes/${schoolClass.id}/assignments/${id}`, {
    account: teacher,
  });
  await getButton(page, 'Go back').waitFor();
  await captureScreenshot(page, 'assignment', 'withdrawn');
});

test("a student's assignments", async ({ page }) => {
  const { students } = await createBusyClass();
  await openAppAsStudent(page, students[0]);
  await page.getByRole('button', { name: /^Due / }).waitFor();
  await captureScreenshot(page, 'world', 'assignment');
  await openNotifications(page);
  await captureScreenshot(page, 'notifications', 'assignments');
  await page.getByRole('button', { name: /sent you a note/ }).tap();
  await page.getByTestId('feedback').waitFor();
  await captureScreenshot(page, 'challenge', 'feedback');
  await getButton(page, 'Back').last().tap();
  await getButton(page, 'Back').last().tap();
  await selectTab(page, 'Challenges');
  await captureAllSizes(page, 'challenges', 'assigned');
  await getButton(page, 'Show 3 more').tap();
  await getTitledButton(page, 'Tidy the art table').tap();
  await captureScreenshot(page, 'challenge', 'assigned');
});
