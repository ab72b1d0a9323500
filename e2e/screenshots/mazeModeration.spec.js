import {
  captureAllSizes,
  captureScreenshot,
  createModerator,
  getButton,
  openAppSignedIn,
  reportItem,
  requestApi,
  test,
} from '../support';
import { openAppAsStudent } from '../support/classAccounts';
import { createClass, createTeacher, joinClass } from '../support/classes';
import { createPublishedMaze, listMazes, startMazeRun } from '../support/mazes';
import { findQueueItem, openModerationQueue } from '../support/moderationQueue';
import { sendDecision } from '../support/notifications';
import { getStudentRow, openClassDashboard } from '../support/teaching';

/** A student's two class mazes, of which a classmate has reported the first. */
async function createReportedMaze(
  reportedTitle = 'Nobody will ever escape from this one',
) {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const author = await joinClass(schoolClass);
  const reporter = await joinClass(schoolClass, { displayName: 'Sunny Fox' });
  const [, first, second] = await listMazes(author, 'featured');
  const publishMaze = (title, { layout }) =>
    createPublishedMaze(author, { title, layout, visibility: 'class' });
  const otherMaze = await publishMaze('Moon walk', first);
  const maze = await publishMaze(reportedTitle, second);
  await startMazeRun(reporter, maze);
  await reportItem(reporter, 'maze', maze.id, 'scary');
  return { teacher, schoolClass, author, maze, otherMaze };
}

test("a teacher's view of mazes", async ({ page }) => {
  const { teacher } = await createReportedMaze();
  await openAppSignedIn(page, teacher);
  await openClassDashboard(page);
  await getButton(page, /report to look at/).tap();
  await getButton(page, 'Hide').waitFor();
  await captureScreenshot(page, 'class-reports', 'maze');
  await getButton(page, 'Hide').tap();
  await page.getByText('Hidden from the class').waitFor();
  await page.getByText('Hidden from the class').waitFor({ state: 'hidden' });
  await getButton(page, 'Back').tap();

  await getStudentRow(page, 'Brave Otter').tap();
  await page.getByRole('tab', { name: 'Mazes' }).tap();
  await page.getByTestId('student-maze').first().waitFor();
  await captureAllSizes(page, 'student', 'mazes');
  await getButton(page, 'Back').tap();
  await getStudentRow(page, 'Sunny Fox').tap();
  await page.getByRole('tab', { name: 'Mazes' }).tap();
  await page.getByText('No mazes yet').waitFor();
  await captureScreenshot(page, 'student', 'mazes-empty');
});

test("a maze in the moderator's queue", async ({ page }) => {
  const [moderator, { maze }] = await Promise.all([
    createModerator(),
    createReportedMaze('Dungeon of doom'),
  ]);
  await openAppSignedIn(page, moderator);
  await openModerationQueue(page);
  await findQueueItem(page, 'Dungeon of doom');
  await captureScreenshot(page, 'moderation', 'maze');
  await sendDecision(moderator, 'maze', maze.id, 'dismiss');
});

test("a maze's owner is notified", async ({ page }) => {
  const [moderator, { teacher, schoolClass, author, maze, otherMaze }] =
    await Promise.all([createModerator(), createReportedMaze()]);
  await sendDecision(moderator, 'maze', maze.id, 'remove');
  const route = `/classes/${schoolClass.id}/hidden-mazes/${otherMaze.id}`;
  await requestApi('PUT', route, { account: teacher });
  await openAppAsStudent(page, author);
  await getButton(page, /^Notifications/).tap();
  await page.getByTestId('maze-thumbnail').first().waitFor();
  await captureScreenshot(page, 'notifications', 'mazes');
});
